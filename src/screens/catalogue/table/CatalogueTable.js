import { useMemo, useState } from 'react';
import { Animated, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getVisibleColumns } from '../../../catalogue/columnLayout';
import { useSettings } from '../../../common/AppContext';
import { useFontScale } from '../../../common/hooks/useFontScale';
import { createStylesHook, HAS_NATIVE_DRIVER } from '../../../common/theme';
import { FixedRowList } from '../FixedRowList';
import { TableHeader } from './TableHeader';
import { createTableLayout, getMountedCells, SCROLL_STEP } from './tableLayout';
import { TableRow } from './TableRow';

function useTableLayout({ columnOrder, hiddenColumns }) {
  const insets = useSafeAreaInsets();
  const viewportWidth =
    useWindowDimensions().width - insets.left - insets.right;
  const fontScale = useFontScale();
  const { sizeUnit } = useSettings();
  return useMemo(() => {
    const columns = getVisibleColumns({ columnOrder, hiddenColumns }).filter(
      column => column.key !== 'name',
    );
    return createTableLayout({ columns, viewportWidth, fontScale, sizeUnit });
  }, [columnOrder, hiddenColumns, viewportWidth, fontScale, sizeUnit]);
}

/** One horizontal scroller holds the header and the rows. Name cells move with its offset, so they appear fixed. */
export function CatalogueTable({
  catalogue,
  entries,
  edits,
  thumbnailGroupId,
  selectedKeys,
  onPressEntry,
  onSort,
}) {
  const styles = useStyles();
  const layout = useTableLayout(catalogue);
  const [scrollOffset] = useState(() => new Animated.Value(0));
  const [scrollStepIndex, setScrollStepIndex] = useState(0);
  const cells = useMemo(
    () => getMountedCells(layout, scrollStepIndex),
    [layout, scrollStepIndex],
  );
  const stickyStyle = useMemo(
    () => ({
      width: layout.nameWidth,
      // The offset can be left past the end when columns are hidden.
      transform: [
        {
          translateX: scrollOffset.interpolate({
            inputRange: [0, layout.maxScrollOffset],
            outputRange: [0, layout.maxScrollOffset],
            extrapolate: 'clamp',
          }),
        },
      ],
    }),
    [layout, scrollOffset],
  );
  const handleScroll = useMemo(
    () =>
      Animated.event(
        [{ nativeEvent: { contentOffset: { x: scrollOffset } } }],
        {
          useNativeDriver: HAS_NATIVE_DRIVER,
          listener: ({ nativeEvent }) =>
            setScrollStepIndex(
              Math.floor(nativeEvent.contentOffset.x / SCROLL_STEP),
            ),
        },
      ),
    [scrollOffset],
  );

  return (
    <Animated.ScrollView
      testID="table"
      horizontal
      bounces={false}
      overScrollMode="never"
      scrollEventThrottle={1}
      keyboardShouldPersistTaps="handled"
      style={styles.table}
      onScroll={handleScroll}
    >
      <View style={{ width: layout.width }}>
        <TableHeader
          layout={layout}
          stickyStyle={stickyStyle}
          sort={catalogue.sort}
          onSort={onSort}
        />
        <FixedRowList
          testID="table-rows"
          entries={entries}
          sort={catalogue.sort}
          rowHeight={layout.rowHeight}
          initialNumToRender={12}
          renderItem={({ item }) => (
            <TableRow
              entry={item}
              entryEdits={edits.get(item.key)}
              layout={layout}
              cells={cells}
              stickyStyle={stickyStyle}
              thumbnailGroupId={thumbnailGroupId}
              isSelected={selectedKeys?.has(item.key)}
              onPress={onPressEntry}
            />
          )}
        />
      </View>
    </Animated.ScrollView>
  );
}

const useStyles = createStylesHook(colors => ({
  table: { flex: 1, backgroundColor: colors.surface },
}));
