import { ErrorCode } from '../runtime/errors';
import { runStepsInTimeSlices } from '../runtime/steps';
import { getSourceUris, restoreSourceAccess } from '../scan/sourceAccess';
import { createCatalogueRecord, createRecordPatch } from './catalogueRecord';
import { completeDeletion, tryReleaseUnusedAccess } from './cleanup';
import { readContent } from './content';
import { mergePickedFiles } from './pickedFiles';
import { computeTotals } from './totals';

/** Actions on whole catalogues. `runningScans` maps an id to `{ promise, abort }`. */
export function createCatalogueActions(context) {
  const { services, repository, runningScans } = context;
  const { store } = repository;
  const pendingOpens = new Map();

  function createCatalogue(options) {
    const { source } = options;
    const catalogue = createCatalogueRecord(options);
    const { catalogues } = store.getState();
    const pendingDeletions = repository.getPendingDeletions();
    if (source.type !== 'directory') {
      // Listed for deletion until the record exists, so a failure leaves no orphaned store.
      repository.writeIndex(catalogues, [
        ...pendingDeletions,
        { id: catalogue.id, uris: getSourceUris(source) },
      ]);
      repository
        .getStorage(catalogue.id)
        .writePickedFiles(mergePickedFiles([], source.files));
    }
    const updatedCatalogues = [catalogue, ...catalogues];
    repository.writeIndex(updatedCatalogues, pendingDeletions);
    store.setState({ catalogues: updatedCatalogues });
    return catalogue;
  }

  function updateCatalogue(id, changes) {
    const patch = createRecordPatch(repository.getCatalogue(id), changes);
    repository.commitCatalogue(id, patch);
  }

  async function loadContent(id) {
    const catalogue = repository.getCatalogue(id);
    const content = await readContent(repository.getStorage(id), catalogue);
    // An interruption between two writes leaves the totals behind the content.
    const totals = await runStepsInTimeSlices(computeTotals(content));
    const areTotalsCurrent = Object.keys(totals).every(
      field =>
        JSON.stringify(totals[field]) === JSON.stringify(catalogue[field]),
    );
    if (areTotalsCurrent) {
      repository.publishContent(id, content);
    } else {
      repository.publishCatalogue(id, totals, content);
    }
    return content;
  }

  async function openCatalogue(id) {
    const content = repository.findContent(id);
    if (content !== undefined) {
      return content;
    }
    if (!pendingOpens.has(id)) {
      pendingOpens.set(
        id,
        loadContent(id).finally(() => pendingOpens.delete(id)),
      );
    }
    return pendingOpens.get(id);
  }

  /** A running scan needs the content, and leaves it open. */
  function closeCatalogue(id) {
    if (!runningScans.has(id)) {
      repository.unloadContent(id);
    }
  }

  function readSourceUris(id) {
    try {
      return getSourceUris(repository.getSource(id));
    } catch {
      // A damaged catalogue can still be deleted.
      return [];
    }
  }

  async function deleteCatalogue(id) {
    const scan = runningScans.get(id);
    scan?.abort();
    await Promise.allSettled([scan?.promise, pendingOpens.get(id)]);
    if (repository.findCatalogue(id) === undefined) {
      return;
    }
    const deletion = { id, uris: readSourceUris(id) };
    const catalogues = store
      .getState()
      .catalogues.filter(catalogue => catalogue.id !== id);
    try {
      repository.writeIndex(catalogues, [
        ...repository.getPendingDeletions(),
        deletion,
      ]);
    } catch (error) {
      if (error.code !== ErrorCode.DISK_FULL) {
        throw error;
      }
      // Deleting is how the user frees space. completeDeletion then writes the index.
      repository.deleteStorage(id);
    }
    store.setState({ catalogues });
    repository.unloadContent(id);
    await completeDeletion(context, deletion);
  }

  /** Releases a pick that never became a catalogue. `replacement` is the pick that the user made instead. */
  function discardSource(source, { replacement } = {}) {
    const keptUris = new Set(replacement ? getSourceUris(replacement) : []);
    const uris = getSourceUris(source).filter(uri => !keptUris.has(uri));
    return tryReleaseUnusedAccess(context, uris);
  }

  async function checkSourceAccess(id) {
    const source = repository.getSource(id);
    const isReachable = await restoreSourceAccess(services, source);
    const catalogue = repository.findCatalogue(id);
    if (catalogue === undefined || runningScans.has(id)) {
      return isReachable;
    }
    // Temporary access is expected to end, and the thumbnails are already stored.
    const isLapseExpected = source.files?.every(file => file.isAccessTemporary);
    if (isReachable && catalogue.status === 'error') {
      const status = catalogue.partialReason === null ? 'ready' : 'partial';
      repository.publishCatalogue(id, { status });
    } else if (!isReachable && !isLapseExpected) {
      repository.publishCatalogue(id, { status: 'error' });
    }
    return isReachable;
  }

  return {
    createCatalogue,
    updateCatalogue,
    openCatalogue,
    closeCatalogue,
    deleteCatalogue,
    discardSource,
    checkSourceAccess,
  };
}
