import { memo } from 'react';
import { Animated, Pressable, View } from 'react-native';
import { useApp } from '../../../common/AppContext';
import { getCellText, getEntryName } from '../../../common/cellText';
import { FileName } from '../../../common/components/FileName';
import { ChoiceIcon } from '../../../common/components/ListRow';
import { Text } from '../../../common/components/Text';
import { Thumbnail } from '../../../common/components/Thumbnail';
import { createStylesHook, spacing } from '../../../common/theme';
import { getEntryAccessibility } from '../entryAccessibility';
import { EntryMarks, getMarkLabels } from '../EntryMarks';

/** The row is the only pressable, because Android can lose taps on a view that the native driver has moved. */
export const TableRow = memo(function EntryRow({
  entry,
  entryEdits,
  layout,
  cells,
  stickyStyle,
  thumbnailGroupId,
  isSelected,
  onPress,
}) {
  const styles = useStyles();
  const { formatter, strings } = useApp();
  const name = getEntryName(entry, entryEdits);
  const cellTexts = cells.map(({ column }) =>
    getCellText(entry, entryEdits, column, formatter),
  );
  const markLabels = getMarkLabels(entry, entryEdits, strings);
  const texts = [name, ...cellTexts, ...markLabels];
  const iconCount = markLabels.length + (isSelected === undefined ? 0 : 1);

  return (
    <Pressable
      {...getEntryAccessibility({ texts, isSelected })}
      onPress={() => onPress(entry.key)}
    >
      {({ pressed }) => {
        const surfaceStyle =
          pressed || isSelected ? styles.activeSurface : styles.surface;
        return (
          <View
            style={[styles.row, surfaceStyle, { height: layout.rowHeight }]}
          >
            <Animated.View style={[styles.nameCell, surfaceStyle, stickyStyle]}>
              {isSelected !== undefined && (
                <ChoiceIcon isSelected={isSelected} />
              )}
              <Thumbnail catalogueId={thumbnailGroupId} entry={entry} />
              <FileName
                name={name}
                variant="label"
                lineLength={layout.getNameLineLength(iconCount)}
              />
              <EntryMarks entry={entry} entryEdits={entryEdits} />
            </Animated.View>
            <View style={{ width: cells[0]?.left }} />
            {cells.map(({ column, width }, index) => (
              <Text
                key={column.key}
                variant="cell"
                color={
                  entryEdits?.[column.key] === undefined
                    ? 'secondaryText'
                    : 'link'
                }
                numberOfLines={1}
                ellipsizeMode={
                  column.key === 'relativePath' ? 'middle' : 'tail'
                }
                style={[
                  styles.cell,
                  column.isNumeric && styles.numericCell,
                  { width },
                ]}
              >
                {cellTexts[index]}
              </Text>
            ))}
          </View>
        );
      }}
    </Pressable>
  );
});

const useStyles = createStylesHook(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  surface: { backgroundColor: colors.surface },
  activeSurface: { backgroundColor: colors.editedSurface },
  nameCell: {
    zIndex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderRightWidth: 1,
    borderRightColor: colors.divider,
    pointerEvents: 'none',
  },
  cell: { paddingHorizontal: spacing.sm + 2 },
  numericCell: { textAlign: 'right' },
}));
