import { StyleSheet, View } from 'react-native';
import { getColumn } from '../../catalogue/columns';
import { useApp } from '../../common/AppContext';
import { getCellText, getEntryName } from '../../common/cellText';
import { Badge } from '../../common/components/Badge';
import { Card } from '../../common/components/Card';
import { Notice } from '../../common/components/Notice';
import { Caption, Text } from '../../common/components/Text';
import { Thumbnail } from '../../common/components/Thumbnail';
import { layoutStyles, spacing } from '../../common/theme';

const DETAIL_COLUMNS = [
  'kind',
  'sizeBytes',
  'dimensions',
  'durationSeconds',
].map(getColumn);

export function EntryHeader({ catalogueId, entry, entryEdits }) {
  const { strings, formatter } = useApp();
  const details = DETAIL_COLUMNS.map(column =>
    getCellText(entry, entryEdits, column, formatter),
  ).filter(Boolean);
  return (
    <View style={styles.header}>
      <Card>
        <View style={styles.content}>
          <Thumbnail catalogueId={catalogueId} entry={entry} size={72} />
          <View style={styles.texts}>
            <View style={layoutStyles.wrap}>
              <Text
                variant="subheading"
                numberOfLines={2}
                style={layoutStyles.shrink}
              >
                {getEntryName(entry, entryEdits)}
              </Text>
              {entryEdits !== undefined && (
                <Badge label={strings.rowEditor.edited} />
              )}
            </View>
            <Caption>{details.join(' · ')}</Caption>
          </View>
        </View>
      </Card>
      {entry.errorCode !== null && (
        <Notice message={strings.getWarningReason(entry)} />
      )}
      <Caption style={styles.note}>{strings.rowEditor.note}</Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  texts: { flex: 1, gap: spacing.xs },
  note: { paddingHorizontal: spacing.xs },
});
