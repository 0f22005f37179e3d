import { useApp } from '../../common/AppContext';
import { useCatalogueView } from '../../common/CatalogueViewContext';
import { Button } from '../../common/components/Button';
import { EmptyState } from '../../common/components/EmptyState';
import { useRestoreRemoved } from './useRestoreRemoved';

/** Says why no row is shown, and offers the way out. */
export function NoRowsState({ catalogue, content, scanActions }) {
  const { strings } = useApp();
  const { clearFilters } = useCatalogueView();
  const restoreRemoved = useRestoreRemoved(catalogue, content);
  const text = strings.noRows;

  if (catalogue.rowCount > 0) {
    return (
      <EmptyState badgeIcon="magnify" {...text.noMatch}>
        <Button
          variant="secondary"
          label={text.clearFilters}
          onPress={clearFilters}
        />
      </EmptyState>
    );
  }
  if (catalogue.removedCount > 0) {
    return (
      <EmptyState badgeIcon="trash-can-outline" {...text.allRemoved}>
        <Button
          variant="secondary"
          label={strings.deleteMode.formatRestore(catalogue.removedCount)}
          onPress={restoreRemoved}
        />
      </EmptyState>
    );
  }
  if (catalogue.status !== 'ready') {
    return <EmptyState badgeIcon="pause" tone="warning" {...text.notScanned} />;
  }

  const canIncludeSubdirectories =
    catalogue.sourceType === 'directory' && !catalogue.includeSubdirectories;
  const hasKindFilter = catalogue.kindFilter !== 'all';
  return (
    <EmptyState
      badgeIcon="folder-search-outline"
      {...(hasKindFilter ? text.noFilesOfKind : text.emptySource)}
    >
      {canIncludeSubdirectories && hasKindFilter && (
        <Button
          variant="secondary"
          label={strings.newCatalogue.includeSubdirectories}
          onPress={scanActions.includeSubdirectories}
        />
      )}
      {hasKindFilter ? (
        <Button
          variant="secondary"
          label={text.listAllKinds}
          onPress={scanActions.includeAllKinds}
        />
      ) : (
        <Button
          variant="secondary"
          label={text.pickAnother}
          onPress={scanActions.reconnect}
        />
      )}
    </EmptyState>
  );
}
