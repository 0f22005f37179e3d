import { Component } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useApp } from '../AppContext';
import { createStylesHook } from '../theme';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

function ErrorFallback({ onReset }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { strings } = useApp();
  return (
    <View style={[styles.screen, { paddingBottom: insets.bottom }]}>
      <View style={[styles.statusBar, { height: insets.top }]} />
      <EmptyState
        badgeIcon="exclamation-thick"
        tone="error"
        {...strings.unexpectedError}
      >
        <Button label={strings.common.backToLists} onPress={onReset} />
      </EmptyState>
    </View>
  );
}

/** Replaces a screen that failed to render. Resetting remounts the stack at Home. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    return this.state.hasError ? (
      <ErrorFallback onReset={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}

const useStyles = createStylesHook(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  statusBar: { backgroundColor: colors.header },
}));
