import { compareEntries } from '../catalogue/compareEntries';
import { isRemoved } from '../catalogue/entry';
import { composeText } from '../catalogue/foldText';
import { isInsideAny } from '../catalogue/paths';
import {
  VERIFICATION_STATUSES,
  VerificationReason,
} from '../catalogue/verificationReasons';
import { forEachConcurrently } from '../runtime/concurrency';
import { ErrorCode, isCancellation } from '../runtime/errors';
import { raceWithAbort } from '../runtime/raceWithAbort';
import {
  countInSteps,
  filterInSteps,
  forEachInSteps,
  runStepsInTimeSlices,
} from '../runtime/steps';
import { hashFiles } from './hashFiles';
import { listEntries } from './listEntries';
import { listPickedFiles } from './listPickedFiles';
import { runWithProgress } from './progress';

const REASONS_BY_STOP_REASON = {
  cancelled: VerificationReason.CANCELLED,
  limit: VerificationReason.LIMIT_REACHED,
  sourceLost: VerificationReason.COPY_UNREADABLE,
};

function isPartial({ status, partialReason }) {
  return status === 'error' ? Boolean(partialReason) : status !== 'ready';
}

/** Picked files have no directory of their own, so their copies may be at any depth. */
function shouldListSubdirectories({ includeSubdirectories, sourceType }) {
  return includeSubdirectories || sourceType !== 'directory';
}

/** Resolves to `{ entries, stopReason }`. */
async function listCopy({
  services,
  catalogue,
  content,
  source,
  signal,
  progress,
}) {
  const uri = source?.uri ?? catalogue.sourceUri;
  if (uri !== null) {
    await services.sourcePicker.restoreAccess(uri);
    return listEntries({
      fileSystem: services.fileSystem,
      uri,
      includeSubdirectories: shouldListSubdirectories(catalogue),
      kindFilter: catalogue.kindFilter,
      signal,
      onProgress: progress.update,
    });
  }
  const { entries, stopReason } = await listPickedFiles({
    services,
    files: content.entries,
    signal,
    onProgress: progress.update,
  });
  return {
    entries: entries.filter(entry => entry.errorCode !== ErrorCode.NOT_FOUND),
    stopReason,
  };
}

/** On a phone one file has a different URI under each pick, but a single identity. */
function forEachFileIdentity({ services, signal }, entries, visitIdentity) {
  const { fileSystem } = services;
  return forEachConcurrently(
    entries,
    { concurrency: 1, signal },
    async ({ uri, isDirectory }) => {
      if (!isDirectory) {
        // A file whose access has lapsed has no identity, and cannot be hashed either.
        const identity = await fileSystem
          .getFileIdentity?.(uri)
          .catch(() => uri);
        visitIdentity(identity ?? uri);
      }
    },
  );
}

async function hasSharedFile(options, copyEntries) {
  const catalogueIdentities = new Set();
  let isShared = false;
  await forEachFileIdentity(options, options.content.entries, identity =>
    catalogueIdentities.add(identity),
  );
  await forEachFileIdentity(options, copyEntries, identity => {
    isShared ||= catalogueIdentities.has(identity);
  });
  return isShared;
}

async function checkOwnSource(options, copyEntries) {
  const { catalogue, source, signal } = options;
  if (source === null || source.uri === catalogue.sourceUri) {
    return true;
  }
  try {
    return await raceWithAbort(hasSharedFile(options, copyEntries), signal);
  } catch (error) {
    if (!isCancellation(error)) {
      throw error;
    }
    // Nothing is hashed after an abort, so no file is compared with itself.
    return false;
  }
}

/** Returns a function that gives `reason` for an entry below a directory that `entries` could not list, and otherwise `fallbackReason`. */
function* createOmissionFinder(entries, reason, fallbackReason) {
  const unlistedDirectories = yield* filterInSteps(
    entries,
    entry => entry.isDirectory && entry.errorCode !== null,
  );
  const unlistedPaths = new Set(
    unlistedDirectories.map(entry => composeText(entry.relativePath)),
  );
  return entry =>
    isInsideAny(composeText(entry.relativePath), unlistedPaths)
      ? reason
      : fallbackReason;
}

/** Keeps a file from being compared with itself: an entry without a stored hash gets none. */
function excludeSourceFiles(sequences) {
  return sequences.filter(([firstFile]) => {
    if (!firstFile.isCopy) {
      firstFile.failure = VerificationReason.NO_STORED_HASH;
    }
    return firstFile.isCopy;
  });
}

function hasSkippedSubdirectories({ catalogue, content }, copyEntries) {
  if (shouldListSubdirectories(catalogue)) {
    return false;
  }
  // A kind filter hides the directory entries that would tell.
  return (
    catalogue.kindFilter !== 'all' ||
    [content.entries, copyEntries].some(entries =>
      entries.some(entry => entry.isDirectory),
    )
  );
}

function* countResults(results) {
  const counts = Object.fromEntries(
    VERIFICATION_STATUSES.map(status => [status, 0]),
  );
  let hasCancelledResult = false;
  yield* forEachInSteps(results, ({ status, reason }) => {
    counts[status] += 1;
    hasCancelledResult ||= reason === VerificationReason.CANCELLED;
  });
  return { counts, hasCancelledResult };
}

async function runVerification(options) {
  const { catalogue, content, progress } = options;
  const { entries, removedKeys } = content;
  progress.startPhase('listing');
  const { entries: copyEntries, stopReason } = await listCopy(options);
  progress.update({ foundCount: copyEntries.length });

  const isOwnSource = await checkOwnSource(options, copyEntries);
  const isPartialList = isPartial(catalogue);
  const results = await compareEntries({
    entries,
    copyEntries,
    removedKeys,
    hashFiles: sequences =>
      hashFiles(
        isOwnSource ? excludeSourceFiles(sequences) : sequences,
        options,
      ),
    getCopyOmissionReason: await runStepsInTimeSlices(
      createOmissionFinder(
        copyEntries,
        VerificationReason.COPY_UNREADABLE,
        REASONS_BY_STOP_REASON[stopReason] ?? null,
      ),
    ),
    getCatalogueOmissionReason: await runStepsInTimeSlices(
      createOmissionFinder(
        entries,
        VerificationReason.SOURCE_UNREADABLE,
        isPartialList ? VerificationReason.PARTIAL_LIST : null,
      ),
    ),
  });

  const removedCount = await runStepsInTimeSlices(
    countInSteps(entries, entry => isRemoved(content, entry)),
  );
  const { counts, hasCancelledResult } = await runStepsInTimeSlices(
    countResults(results),
  );
  const isComplete =
    counts.unchecked === 0 && stopReason === null && !isPartialList;
  return {
    results,
    counts,
    isComplete,
    isSuccessful:
      isComplete && results.length > 0 && counts.identical === results.length,
    isOwnSource,
    exclusions: {
      subdirectories: hasSkippedSubdirectories(options, copyEntries),
      kindFilter: catalogue.kindFilter,
      removedCount,
      isPartialList,
      isCancelled: stopReason === 'cancelled' || hasCancelledResult,
      isLimitReached: stopReason === 'limit',
    },
  };
}

/**
 * Compares the catalogue with the picked directory `source`, or with its own source
 * if that is null. Changes neither. A directory that holds any of the catalogue's
 * own files counts as its own source. Resolves, also after an abort, to:
 * - `results`: `{ status, reason, relativePath, entry, copyEntry, sha256,
 *   copySha256 }` for each file, in path order, with null for an absent side.
 * - `counts`: the number of results for each of VERIFICATION_STATUSES.
 * - `isComplete`: nothing is unchecked and the catalogue is not partial.
 * - `isSuccessful`: complete, with at least one file and every file identical.
 * - `isOwnSource`, and `exclusions`, which names what was left out.
 *
 * Rejects if the directory itself cannot be listed.
 */
export function verifyCopy({ source = null, onProgress, ...options }) {
  return runWithProgress(onProgress, progress =>
    runVerification({ ...options, source, progress }),
  );
}
