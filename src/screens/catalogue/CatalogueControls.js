import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { getTotalSize } from '../../catalogue/summary';
import { useApp } from '../../common/AppContext';
import { useCatalogueView } from '../../common/CatalogueViewContext';
import { IconButton } from '../../common/components/Button';
import { Notice } from '../../common/components/Notice';
import { Sheet } from '../../common/components/Sheet';
import { useShowSheet } from '../../common/components/SheetProvider';
import { Caption, Text } from '../../common/components/Text';
import { useFontScale } from '../../common/hooks/useFontScale';
import { layoutStyles, spacing } from '../../common/theme';
import { FilterChips } from './filters/FilterChips';
import { SearchField } from './filters/SearchField';
import { SortSheet } from './SortSheet';
import { useNotices } from './useNotices';

const MIN_WIDE_WIDTH = 640;
const MIN_TALL_HEIGHT = 520;
const MAX_INLINE_NOTICE_COUNT = 2;

function NoticesSheet({ notices, onClose }) {
  const { strings } = useApp();
  const closeBefore = action => ({
    ...action,
    onPress() {
      onClose();
      action.onPress();
    },
  });
  return (
    <Sheet title={strings.catalogue.noticesTitle} onClose={onClose}>
      {notices.map(({ action, ...notice }) => (
        <Notice
          key={notice.message}
          {...notice}
          action={action && closeBefore(action)}
        />
      ))}
    </Sheet>
  );
}

/** Search, filters, notices and the row count. On a short screen the notices move into a sheet to leave room for rows. */
export function CatalogueControls({
  catalogue,
  content,
  entries,
  scanActions,
  onSort,
  onViewModeChange,
}) {
  const { strings, formatter } = useApp();
  const showSheet = useShowSheet();
  const { width, height } = useWindowDimensions();
  const fontScale = useFontScale();
  const { filter, duplicates } = useCatalogueView();
  const notices = useNotices(catalogue, content, scanActions);
  const totalSize = useMemo(
    () =>
      entries.length === catalogue.rowCount
        ? catalogue.totalSizeBytes
        : getTotalSize(entries, content.edits),
    [catalogue, entries, content.edits],
  );
  const isWide = width >= MIN_WIDE_WIDTH * fontScale;
  const inlineNotices = notices.slice(
    0,
    height >= MIN_TALL_HEIGHT * fontScale ? MAX_INLINE_NOTICE_COUNT : 0,
  );
  const isTileView = catalogue.viewMode === 'tiles';

  function showNotices() {
    showSheet(closeSheet => (
      <NoticesSheet notices={notices} onClose={closeSheet} />
    ));
  }

  async function chooseSort() {
    const sort = await showSheet(closeSheet => (
      <SortSheet catalogue={catalogue} onClose={closeSheet} />
    ));
    if (sort !== undefined) {
      onSort(sort);
    }
  }

  return (
    <View style={styles.controls}>
      <View style={isWide && styles.wideFilters}>
        <View style={isWide ? styles.wideSearch : styles.search}>
          <SearchField />
        </View>
        <View style={layoutStyles.shrink}>
          <FilterChips catalogue={catalogue} />
        </View>
      </View>
      {inlineNotices.map(notice => (
        <View key={notice.message} style={styles.notice}>
          <Notice {...notice} />
        </View>
      ))}
      <View style={styles.countRow}>
        <View style={styles.counts}>
          <Text aria-live="polite" variant="captionStrong">
            {strings.catalogue.formatShown(entries.length, catalogue.rowCount)}
          </Text>
          {totalSize > 0 && (
            <Caption>{formatter.formatSize(totalSize)}</Caption>
          )}
        </View>
        {notices.length > inlineNotices.length && (
          <IconButton
            icon="alert-circle"
            color={notices[0].tone}
            label={strings.catalogue.noticesTitle}
            onPress={showNotices}
          />
        )}
        <IconButton
          icon="sort-variant"
          label={strings.sort.title}
          disabled={duplicates !== null}
          onPress={chooseSort}
        />
        <IconButton
          icon={isTileView ? 'table-large' : 'view-grid-outline'}
          label={
            isTileView
              ? strings.catalogue.showTable
              : strings.catalogue.showTiles
          }
          disabled={duplicates !== null || filter.hasWarning}
          onPress={() => onViewModeChange(isTileView ? 'table' : 'tiles')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { paddingTop: spacing.md },
  wideFilters: { flexDirection: 'row', alignItems: 'center' },
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  wideSearch: { flex: 1, minWidth: 260, paddingLeft: spacing.lg },
  notice: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  countRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  counts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
  },
});
