import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';
import {
  createPresetLayout,
  findMatchingPreset,
  moveColumn,
  setColumnsVisible,
} from '../../catalogue/columnLayout';
import { getColumn, getGroupColumnKeys } from '../../catalogue/columns';
import { findSampleValues } from '../../catalogue/sampleValues';
import { useApp, useCatalogue, useContent } from '../../common/AppContext';
import { countMissingHashes } from '../../common/cellText';
import { TextButton } from '../../common/components/Button';
import { SectionTitle } from '../../common/components/Card';
import {
  HashesSwitch,
  PresetChips,
} from '../../common/components/ColumnOptions';
import { Notice } from '../../common/components/Notice';
import { Screen } from '../../common/components/Screen';
import { useConfirm } from '../../common/components/Sheet';
import { useRunAction } from '../../common/components/Toast';
import { useScanActions } from '../../common/hooks/useScanActions';
import { layoutStyles, spacing } from '../../common/theme';
import { ColumnRow, DRAG_DELAY_MS } from './ColumnRow';

export function ColumnsScreen({ route }) {
  const { catalogueId } = route.params;
  const { actions, strings, formatter } = useApp();
  const catalogue = useCatalogue(catalogueId);
  const content = useContent(catalogueId);
  const confirm = useConfirm();
  const { computeHashes } = useScanActions(catalogue);
  const runAction = useRunAction();
  const sampleValues = useMemo(() => findSampleValues(content), [content]);
  const missingHashCount = useMemo(
    () =>
      countMissingHashes(
        content.entries.filter(entry => !content.removedKeys.has(entry.key)),
      ),
    [content],
  );
  // A pan that waits for the long press leaves scrolling and the back swipe alone.
  const panGesture = useMemo(
    () => Gesture.Pan().activateAfterLongPress(DRAG_DELAY_MS + 20),
    [],
  );
  const text = strings.columns;
  const { columnOrder, hiddenColumns, includeHashes } = catalogue;
  const visibleKeys = columnOrder.filter(key => !hiddenColumns.includes(key));
  const emptyKeys = visibleKeys.filter(
    key => sampleValues[key] === undefined && key !== 'name',
  );

  const updateCatalogue = patch =>
    runAction(() => actions.updateCatalogue(catalogueId, patch));

  async function enableHashes(layout) {
    const isSaved = await updateCatalogue({ ...layout, includeHashes: true });
    if (
      isSaved &&
      missingHashCount > 0 &&
      (await confirm(text.getComputePrompt(missingHashCount)))
    ) {
      computeHashes();
    }
  }

  function disableHashes() {
    const hasOtherColumn = visibleKeys.some(
      key => getColumn(key).group !== 'hash',
    );
    const layout = hasOtherColumn
      ? setColumnsVisible(catalogue, getGroupColumnKeys('hash'), false)
      : null;
    updateCatalogue({ ...layout, includeHashes: false });
  }

  function selectPreset(preset) {
    const layout = createPresetLayout(preset, catalogue.kindFilter);
    (preset === 'checksums' && !includeHashes ? enableHashes : updateCatalogue)(
      layout,
    );
  }

  /** With reduced motion the list reports the drop before it has reset its drag state, which remounted rows would pick up. */
  function finishDrag({ from, to }) {
    requestAnimationFrame(() =>
      updateCatalogue(moveColumn(catalogue, from, to)),
    );
  }

  function getSampleText(column) {
    if (column.key === 'name' && hiddenColumns.includes('name')) {
      return text.nameHidden;
    }
    const value = sampleValues[column.key];
    if (value === undefined) {
      return column.group === 'hash' ? text.notComputed : text.noValues;
    }
    return formatter.formatCell(value, column);
  }

  const header = (
    <View style={styles.header}>
      <PresetChips
        value={findMatchingPreset(catalogue, catalogue.kindFilter)}
        onChange={selectPreset}
      />
      <HashesSwitch
        value={includeHashes}
        onValueChange={isOn => (isOn ? enableHashes() : disableHashes())}
      />
      {includeHashes && missingHashCount > 0 && (
        <Notice
          tone="info"
          message={text.formatMissingHashes(missingHashCount)}
          action={{ label: text.compute, onPress: computeHashes }}
        />
      )}
      <View style={styles.titleRow}>
        <SectionTitle>{text.reorderHint}</SectionTitle>
        <TextButton
          label={text.hideEmpty}
          disabled={
            emptyKeys.length === 0 || emptyKeys.length === visibleKeys.length
          }
          onPress={() =>
            updateCatalogue(setColumnsVisible(catalogue, emptyKeys, false))
          }
        />
      </View>
    </View>
  );

  function renderItem({ item: columnKey, index }) {
    const column = getColumn(columnKey);
    const isVisible = visibleKeys.includes(columnKey);
    return (
      <ColumnRow
        label={column.label}
        sampleText={getSampleText(column)}
        index={index}
        columnCount={columnOrder.length}
        isVisible={isVisible}
        isLocked={isVisible && visibleKeys.length === 1}
        onVisibilityChange={isOn =>
          updateCatalogue(setColumnsVisible(catalogue, [columnKey], isOn))
        }
        onMove={toIndex =>
          updateCatalogue(moveColumn(catalogue, index, toIndex))
        }
      />
    );
  }

  return (
    <Screen
      title={text.title}
      subtitle={strings.catalogue.formatShown(
        visibleKeys.length,
        columnOrder.length,
      )}
    >
      <ReorderableList
        data={columnOrder}
        // The index remounts every moved row, which clears its drag offset.
        keyExtractor={(columnKey, index) => `${index}:${columnKey}`}
        renderItem={renderItem}
        ListHeaderComponent={header}
        contentContainerStyle={layoutStyles.form}
        panGesture={panGesture}
        shouldUpdateActiveItem
        onReorder={finishDrag}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
