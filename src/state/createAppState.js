import { createCatalogueActions } from './catalogueActions';
import { cleanUpAfterStart } from './cleanup';
import { createEditActions } from './editActions';
import { createRepository } from './repository';
import { createScanAction } from './scanAction';
import { mergeSettings } from './settings';

/**
 * Loads the settings and the catalogue index, and returns `{ store, actions }`.
 * `store` holds `{ settings, catalogues, contentById, loadError }`. An action
 * whose write fails throws, and leaves the state as it was.
 */
export function createAppState(services) {
  const repository = createRepository(services);
  const { store } = repository;
  const context = { services, repository, runningScans: new Map() };
  const catalogueActions = createCatalogueActions(context);

  cleanUpAfterStart(context);

  return {
    store,
    actions: {
      ...catalogueActions,
      ...createEditActions(context),
      scanCatalogue: createScanAction(context, catalogueActions.openCatalogue),
      updateSettings: patch =>
        repository.commitSettings(
          mergeSettings(store.getState().settings, patch),
        ),
    },
  };
}
