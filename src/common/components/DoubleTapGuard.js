import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const GUARD_DURATION_MS = 400;

/** Ignores touches just after mounting, so the second tap of a double tap misses a control that appeared under it. */
export function DoubleTapGuard({ style, children }) {
  const [isGuarding, setIsGuarding] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsGuarding(false), GUARD_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View collapsable={false} style={[style, isGuarding && styles.guarded]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ guarded: { pointerEvents: 'none' } });
