import { StyleSheet, View } from 'react-native';
import { radius, spacing, useColors } from '../theme';
import { Text } from './Text';

/** `tone` is info, success, warning or error. */
export function Badge({ label, tone = 'info' }) {
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: colors[`${tone}Surface`] }]}>
      <Text variant="smallStrong" color={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.pill,
  },
});
