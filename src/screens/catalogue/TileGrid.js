import { memo } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getColumn } from '../../catalogue/columns';
import { useApp } from '../../common/AppContext';
import { getCellText, getEntryName } from '../../common/cellText';
import { FileName } from '../../common/components/FileName';
import { ChoiceIcon } from '../../common/components/ListRow';
import { Text } from '../../common/components/Text';
import { Thumbnail } from '../../common/components/Thumbnail';
import { useFontScale } from '../../common/hooks/useFontScale';
import {
  createStylesHook,
  layoutStyles,
  radius,
  spacing,
} from '../../common/theme';
import { getEntryAccessibility } from './entryAccessibility';
import { EntryMarks, getMarkLabels } from './EntryMarks';
import { FixedRowList } from './FixedRowList';

const MIN_TILE_WIDTH = 104;
const MIN_TABLET_TILE_WIDTH = 140;
const MIN_TABLET_SIDE = 600;
const TILE_GAP = spacing.sm;
const CAPTION_HEIGHT = 34;

const Tile = memo(function EntryTile({
  entry,
  entryEdits,
  width,
  height,
  thumbnailGroupId,
  isSelected,
  onPress,
}) {
  const styles = useStyles();
  const { formatter, strings } = useApp();
  const name = getEntryName(entry, entryEdits);
  const detail = getCellText(
    entry,
    entryEdits,
    getColumn(entry.isDirectory ? 'kind' : 'sizeBytes'),
    formatter,
  );
  return (
    <Pressable
      {...getEntryAccessibility({
        texts: [name, detail, ...getMarkLabels(entry, entryEdits, strings)],
        isSelected,
      })}
      style={({ pressed }) => [
        styles.tile,
        { width, height },
        (pressed || isSelected) && styles.activeTile,
      ]}
      onPress={() => onPress(entry.key)}
    >
      <Thumbnail
        catalogueId={thumbnailGroupId}
        entry={entry}
        size={width}
        style={styles.picture}
      />
      <View style={styles.caption}>
        <FileName name={name} variant="small" />
        <View style={layoutStyles.row}>
          <Text
            variant="small"
            color="secondaryText"
            numberOfLines={1}
            style={layoutStyles.fill}
          >
            {detail}
          </Text>
          <EntryMarks entry={entry} entryEdits={entryEdits} />
        </View>
      </View>
      {isSelected !== undefined && (
        <View style={styles.checkbox}>
          <ChoiceIcon isSelected={isSelected} />
        </View>
      )}
    </Pressable>
  );
});

export function TileGrid({
  catalogue,
  entries,
  edits,
  thumbnailGroupId,
  selectedKeys,
  onPressEntry,
}) {
  const styles = useStyles();
  const dimensions = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const fontScale = useFontScale();
  const isTablet =
    Math.min(dimensions.width, dimensions.height) >= MIN_TABLET_SIDE;
  const minTileWidth =
    (isTablet ? MIN_TABLET_TILE_WIDTH : MIN_TILE_WIDTH) * Math.sqrt(fontScale);
  const rowWidth =
    dimensions.width - insets.left - insets.right - 2 * spacing.lg + TILE_GAP;
  const columnCount = Math.max(
    Math.floor(rowWidth / (minTileWidth + TILE_GAP)),
    2,
  );
  const width = rowWidth / columnCount - TILE_GAP;
  const height = Math.round(
    width * 0.9 + CAPTION_HEIGHT * fontScale + spacing.lg,
  );
  const rowHeight = height + TILE_GAP;

  return (
    <FixedRowList
      // FlatList cannot change numColumns while mounted.
      key={columnCount}
      entries={entries}
      sort={catalogue.sort}
      rowHeight={rowHeight}
      numColumns={columnCount}
      initialNumToRender={4}
      columnWrapperStyle={styles.row}
      renderItem={({ item }) => (
        <Tile
          entry={item}
          entryEdits={edits.get(item.key)}
          width={width}
          height={height}
          thumbnailGroupId={thumbnailGroupId}
          isSelected={selectedKeys?.has(item.key)}
          onPress={onPressEntry}
        />
      )}
    />
  );
}

const useStyles = createStylesHook(colors => ({
  row: {
    gap: TILE_GAP,
    paddingHorizontal: spacing.lg,
    paddingBottom: TILE_GAP,
  },
  tile: {
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  activeTile: { backgroundColor: colors.selection },
  picture: { flex: 1, height: 'auto', borderRadius: 0 },
  caption: { gap: 2, padding: spacing.sm },
  checkbox: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
}));
