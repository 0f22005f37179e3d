import { StyleSheet, View } from 'react-native';
import { layoutStyles, spacing } from '../theme';
import { Card } from './Card';
import { Caption, Text } from './Text';

/** Shows `statistics`, each `{ value, label }`, side by side. */
export function StatisticsCard({ statistics }) {
  return (
    <Card>
      <View style={styles.row}>
        {statistics.map(({ value, label }) => (
          <View key={label} accessible style={styles.statistic}>
            <Text variant="heading" color="heading" style={styles.value}>
              {value}
            </Text>
            <Caption style={layoutStyles.centeredText}>{label}</Caption>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingVertical: spacing.lg,
    paddingHorizontal: spacing.sm,
  },
  statistic: {
    flexGrow: 1,
    minWidth: 56,
    maxWidth: '100%',
    alignItems: 'center',
    gap: 2,
  },
  value: { fontVariant: ['tabular-nums'] },
});
