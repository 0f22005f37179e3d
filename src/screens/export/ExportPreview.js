import { ScrollView, View } from 'react-native';
import { getCellValue } from '../../catalogue/cellValues';
import { hasThumbnail } from '../../catalogue/thumbnails';
import { useApp, useSettings } from '../../common/AppContext';
import { getColumnWidth } from '../../common/columnWidths';
import { Card } from '../../common/components/Card';
import { Text } from '../../common/components/Text';
import { Thumbnail } from '../../common/components/Thumbnail';
import { useFontScale } from '../../common/hooks/useFontScale';
import { createStylesHook, spacing } from '../../common/theme';
import { createCsvFormatter } from '../../export/csvWriter';

const PREVIEW_ROW_COUNT = 3;
const THUMBNAIL_SIZE = 40;
const ISO_DATE_WIDTH = 256;

export function ExportPreview({
  catalogueId,
  columns,
  entries,
  edits,
  format,
  hasThumbnails,
}) {
  const styles = useStyles();
  const { formatter, services } = useApp();
  const settings = useSettings();
  const isCsv = format === 'csv';
  const fontScale = useFontScale();
  const getWidth = column =>
    isCsv && column.type === 'date'
      ? ISO_DATE_WIDTH
      : getColumnWidth(column, isCsv ? 'bytes' : settings.sizeUnit);
  const getCellStyle = column => [
    styles.cell,
    column.isNumeric && styles.numericCell,
    { width: getWidth(column) * fontScale },
  ];

  /** A CSV file has plain bytes and ISO dates, and both formats leave a missing hash blank. */
  function getExportedText(entry, column) {
    const value = getCellValue(entry, edits.get(entry.key), column.key);
    return isCsv && value !== null
      ? createCsvFormatter(column, settings, services.region)(value)
      : formatter.formatCell(value, column);
  }

  return (
    <Card>
      <ScrollView horizontal focusable contentContainerStyle={styles.rows}>
        <View style={[styles.row, styles.headerRow]}>
          {hasThumbnails && <View style={styles.thumbnailCell} />}
          {columns.map(column => (
            <Text
              key={column.key}
              variant="captionStrong"
              color="heading"
              numberOfLines={1}
              style={getCellStyle(column)}
            >
              {column.label}
            </Text>
          ))}
        </View>
        {entries.slice(0, PREVIEW_ROW_COUNT).map(entry => (
          <View key={entry.key} style={[styles.row, styles.bodyRow]}>
            {hasThumbnails && (
              <View style={styles.thumbnailCell}>
                {entry.kind === 'image' && hasThumbnail(entry) && (
                  <Thumbnail
                    catalogueId={catalogueId}
                    entry={entry}
                    size={THUMBNAIL_SIZE}
                  />
                )}
              </View>
            )}
            {columns.map(column => (
              <Text
                key={column.key}
                variant="cell"
                numberOfLines={1}
                style={getCellStyle(column)}
              >
                {getExportedText(entry, column)}
              </Text>
            ))}
          </View>
        ))}
      </ScrollView>
    </Card>
  );
}

const useStyles = createStylesHook(colors => ({
  rows: { flexGrow: 1, flexDirection: 'column' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  headerRow: { backgroundColor: colors.selection },
  bodyRow: { borderTopWidth: 1, borderTopColor: colors.divider },
  cell: { padding: spacing.sm + 2 },
  numericCell: { textAlign: 'right' },
  thumbnailCell: {
    width: THUMBNAIL_SIZE + spacing.sm,
    paddingLeft: spacing.sm,
    paddingVertical: spacing.xs,
  },
}));
