import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { prepareQuery } from '../../catalogue/query';
import { useApp } from '../../common/AppContext';
import {
  useCatalogueView,
  useShownEntries,
} from '../../common/CatalogueViewContext';
import { Screen } from '../../common/components/Screen';
import { useRunAction } from '../../common/components/Toast';
import { useScanActions } from '../../common/hooks/useScanActions';
import { CatalogueControls } from './CatalogueControls';
import { DuplicateList, WarningList } from './EntryLists';
import { NoRowsState } from './NoRowsState';
import { CatalogueTable } from './table/CatalogueTable';
import { TileGrid } from './TileGrid';
import { useDeleteMode } from './useDeleteMode';
import { useScanReport } from './useScanReport';
import { useScreenProps } from './useScreenProps';

function useEntryListComponent(viewMode) {
  const { filter, duplicates } = useCatalogueView();
  if (duplicates !== null) {
    return DuplicateList;
  }
  if (filter.hasWarning) {
    return WarningList;
  }
  return viewMode === 'tiles' ? TileGrid : CatalogueTable;
}

export function OpenCatalogue({
  catalogue,
  content,
  lastScan,
  thumbnailGroupId,
}) {
  const { actions } = useApp();
  const navigation = useNavigation();
  const runAction = useRunAction();
  const catalogueId = catalogue.id;
  const entries = useShownEntries(content, catalogue.sort);
  const deleteMode = useDeleteMode(catalogueId, entries);
  const scanActions = useScanActions(catalogue);
  const screenProps = useScreenProps({
    catalogue,
    content,
    entries,
    deleteMode,
    scanActions,
  });
  const EntryList = useEntryListComponent(catalogue.viewMode);
  useScanReport(lastScan, catalogue.kindFilter);

  const updateCatalogue = useCallback(
    patch => runAction(() => actions.updateCatalogue(catalogueId, patch)),
    [actions, catalogueId, runAction],
  );
  const changeSort = useCallback(
    async sort => {
      await prepareQuery(content, sort);
      await updateCatalogue({ sort });
    },
    [content, updateCatalogue],
  );
  const openEntry = useCallback(
    entryKey => navigation.navigate('RowEditor', { catalogueId, entryKey }),
    [navigation, catalogueId],
  );

  return (
    <Screen {...screenProps}>
      <CatalogueControls
        {...{ catalogue, content, entries, scanActions }}
        onSort={changeSort}
        onViewModeChange={viewMode => updateCatalogue({ viewMode })}
      />
      {entries.length === 0 ? (
        <NoRowsState
          catalogue={catalogue}
          content={content}
          scanActions={scanActions}
        />
      ) : (
        <EntryList
          catalogue={catalogue}
          entries={entries}
          edits={content.edits}
          removedKeys={content.removedKeys}
          thumbnailGroupId={thumbnailGroupId}
          selectedKeys={deleteMode.selectedKeys}
          onPressEntry={
            deleteMode.isActive ? deleteMode.toggleEntry : openEntry
          }
          onSort={changeSort}
        />
      )}
    </Screen>
  );
}
