import { runSteps } from '../runtime/steps';
import { scanSource } from '../scan/scanSource';
import { getSourceUris } from '../scan/sourceAccess';
import { tryReleaseUnusedAccess } from './cleanup';
import { readContent } from './content';
import { mergePickedFiles } from './pickedFiles';
import {
  createThumbnailOptions,
  removeStaleThumbnails,
} from './scanThumbnails';
import { createScanWriter } from './scanWriter';
import { computeTotals } from './totals';

/** The index is rewritten on each edit, so it holds only as many paths as a notice can name. */
const MAX_UNFINISHED_PATHS = 20;

/** Returns the `scanSource` options for scanning `storedSource` together with a new pick. */
function combineSources(storedSource, pickedSource, mode) {
  if (pickedSource === undefined) {
    return { source: storedSource };
  }
  const isDirectory = storedSource.type === 'directory';
  if (
    isDirectory !== (pickedSource.type === 'directory') ||
    (isDirectory && mode === 'add')
  ) {
    throw new TypeError(
      `mode ${mode} cannot combine source types ${storedSource.type} and ${pickedSource.type}`,
    );
  }
  if (isDirectory) {
    return { source: pickedSource };
  }
  const pickedUris = new Set(getSourceUris(pickedSource));
  const otherUris = getSourceUris(storedSource).filter(
    uri => !pickedUris.has(uri),
  );
  return {
    source: {
      type: storedSource.type,
      files: mergePickedFiles(storedSource.files, pickedSource.files),
    },
    supersededUris: new Set(mode === 'reconnect' ? otherUris : []),
  };
}

function createResultPatch(catalogue, result) {
  const { status, partialReason, unfinishedPaths } = result;
  if (!result.isApplied) {
    return { status: catalogue.status };
  }
  // `partialReason` outlasts an error, and applies again when the source returns.
  if (status === 'error') {
    return { status };
  }
  const now = Date.now();
  return {
    status,
    partialReason,
    unfinishedPaths: [...unfinishedPaths].sort().slice(0, MAX_UNFINISHED_PATHS),
    unfinishedCount: unfinishedPaths.length,
    scannedAt: now,
    updatedAt: now,
  };
}

function createSummary(catalogue, result) {
  const { status, partialReason, warningCount, hashConflictCount } = catalogue;
  const { addedCount, changedCount, missingPaths } = result;
  return {
    status,
    partialReason,
    addedCount,
    changedCount,
    missingCount: missingPaths.length,
    missingPaths,
    warningCount,
    hashConflictCount,
    isDropDeclined: result.isDropDeclined,
    isApplied: result.isApplied,
  };
}

/** Returns `scanCatalogue(id, options)`. docs/storage.md describes the modes. */
export function createScanAction(context, openCatalogue) {
  const { services, repository, runningScans } = context;

  /** After a failed write, shows what a restart would show. */
  async function publishSavedState(id) {
    const content = await readContent(
      repository.getStorage(id),
      repository.getCatalogue(id),
    ).catch(() => repository.findContent(id));
    repository.publishCatalogue(
      id,
      {
        ...runSteps(computeTotals(content)),
        status: 'partial',
        partialReason: 'interrupted',
      },
      content,
    );
  }

  async function scanAndSave(id, storedSource, options) {
    const { mode, source: pickedSource } = options;
    const previous = await openCatalogue(id);
    const catalogue = repository.getCatalogue(id);
    const sourceOptions = combineSources(storedSource, pickedSource, mode);
    const { source } = sourceOptions;
    const isSourceNew = pickedSource !== undefined;
    const writer = createScanWriter(repository, id, source, isSourceNew);

    repository.commitCatalogue(id, { status: 'scanning' });
    let result;
    try {
      result = await scanSource({
        ...options,
        ...sourceOptions,
        ...createThumbnailOptions(services, id, source),
        services,
        previous,
        includeSubdirectories: catalogue.includeSubdirectories,
        kindFilter: catalogue.kindFilter,
        includeHashes: catalogue.includeHashes,
        onListed: writer.saveListing,
        onEntryChanged: writer.saveEntry,
      });
      const patch = createResultPatch(catalogue, result);
      if (result.isApplied) {
        await writer.saveResult(result, patch);
      } else {
        repository.commitCatalogue(id, patch);
      }
    } catch (error) {
      await publishSavedState(id);
      throw error;
    }

    const content = repository.findContent(id);
    if (content.entries !== previous.entries) {
      const { entriesByKey } = content;
      await removeStaleThumbnails(services, id, previous.entries, entriesByKey);
    }
    return createSummary(repository.getCatalogue(id), result);
  }

  async function runScan(id, options) {
    const storedSource = repository.getSource(id);
    try {
      return await scanAndSave(id, storedSource, options);
    } finally {
      if (options.source !== undefined) {
        const uris = [storedSource, options.source].flatMap(getSourceUris);
        await tryReleaseUnusedAccess(context, uris);
      }
    }
  }

  function startScan(id, { mode = 'continue', source, signal, ...callbacks }) {
    const controller = new AbortController();
    const listeners = new Set();
    const takesSource = mode === 'reconnect' || mode === 'add';
    if (signal?.aborted) {
      controller.abort();
    }
    const promise = runScan(id, {
      ...callbacks,
      mode,
      source: takesSource ? source : undefined,
      signal: controller.signal,
      onProgress: progress => listeners.forEach(listener => listener(progress)),
    }).finally(() => runningScans.delete(id));
    return { promise, listeners, abort: () => controller.abort() };
  }

  return function scanCatalogue(id, options = {}) {
    if (!runningScans.has(id)) {
      runningScans.set(id, startScan(id, options));
    }
    // A second caller joins: it gets the progress, and its signal cancels too.
    const { promise, listeners, abort } = runningScans.get(id);
    const { signal, onProgress } = options;
    if (onProgress !== undefined) {
      listeners.add(onProgress);
    }
    signal?.addEventListener('abort', abort);
    return promise.finally(() => signal?.removeEventListener('abort', abort));
  };
}
