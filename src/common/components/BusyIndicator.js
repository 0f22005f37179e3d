import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { spacing, useColors } from '../theme';
import { Caption } from './Text';

const DELAY_MS = 500;

/** Stays blank for half a second, so that quick work does not flash a spinner. */
export function BusyIndicator({ label }) {
  const colors = useColors();
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    isVisible && (
      <View style={styles.container}>
        <View aria-hidden>
          <ActivityIndicator size="large" color={colors.accent} />
        </View>
        <Caption>{label}</Caption>
      </View>
    )
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
});
