import { useIsFocused, useNavigation } from '@react-navigation/native';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useApp } from '../AppContext';
import {
  createStylesHook,
  layoutStyles,
  MAX_FORM_WIDTH,
  MIN_TOUCH_SIZE,
  spacing,
} from '../theme';
import { IconButton } from './Button';
import { DoubleTapGuard } from './DoubleTapGuard';
import { Text } from './Text';
import { ToastOutlet } from './Toast';

export function HeaderButton(buttonProps) {
  return <IconButton color="onHeader" {...buttonProps} />;
}

function BackButton() {
  const { strings } = useApp();
  const navigation = useNavigation();
  return (
    <HeaderButton
      icon="chevron-left"
      label={strings.common.back}
      onPress={() => navigation.goBack()}
    />
  );
}

function Header({ title, subtitle, leading, actions, actionCount, insets }) {
  const styles = useStyles();
  // Equal sides keep the title centred.
  const sideStyle = { minWidth: actionCount * MIN_TOUCH_SIZE };
  return (
    <View
      style={[
        styles.header,
        {
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <View style={styles.headerContent}>
        <View style={[styles.headerSide, sideStyle]}>{leading}</View>
        <View style={styles.headerTitles}>
          <Text
            role="heading"
            variant="heading"
            color="onHeader"
            numberOfLines={1}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant="small" color="onHeaderSecondary" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        <View style={[styles.headerSide, styles.headerActions, sideStyle]}>
          {actions}
        </View>
      </View>
    </View>
  );
}

/** The frame of every screen: header, body, toast and a footer above the keyboard and the safe area. */
export function Screen({
  title,
  subtitle,
  leading = <BackButton />,
  actions,
  actionCount = 1,
  footer,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}
    >
      <Header {...{ title, subtitle, leading, actions, actionCount, insets }} />
      <View style={[layoutStyles.fill, sideInsets]}>
        {children}
        {isFocused && <ToastOutlet />}
      </View>
      <View
        style={[
          footer && styles.footer,
          sideInsets,
          { paddingBottom: insets.bottom },
        ]}
      >
        {footer && (
          <DoubleTapGuard style={styles.footerContent}>{footer}</DoubleTapGuard>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

/** A scrolling column of at most the form width. */
export function ScrollBody({ isCentered, children, ...scrollProps }) {
  const styles = useStyles();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        layoutStyles.form,
        styles.scrollContent,
        isCentered && styles.centeredContent,
      ]}
      {...scrollProps}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStylesHook(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { backgroundColor: colors.header },
  headerContent: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
  },
  headerSide: { flexDirection: 'row' },
  headerActions: { justifyContent: 'flex-end' },
  headerTitles: { flex: 1, alignItems: 'center' },
  footer: {
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  footerContent: {
    width: '100%',
    maxWidth: MAX_FORM_WIDTH,
    alignSelf: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  scrollContent: { gap: spacing.lg },
  centeredContent: { flexGrow: 1, justifyContent: 'center' },
}));
