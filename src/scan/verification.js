import { compareEntries } from '../catalogue/compareEntries';
import { composeText } from '../catalogue/foldText';
import { filterInSteps, runStepsInTimeSlices } from '../catalogue/steps';
import {
  VERIFICATION_STATUSES,
  VerificationReason,
} from '../catalogue/verificationReasons';
import { forEachConcurrently } from '../runtime/concurrency';
import { ErrorCode } from '../runtime/errors';
import { isInsideAny, listEntries } from './listEntries';
import { listPickedFiles } from './listPickedFiles';
import { createProgress } from './progress';
import { hashFiles } from './verificationHashing';

export { VERIFICATION_STATUSES, VerificationReason };

const REASONS_BY_STOP_REASON = {
  cancelled: VerificationReason.CANCELLED,
  limit: VerificationReason.LIMIT_REACHED,
  sourceLost: VerificationReason.COPY_UNREADABLE,
};

function isPartial({ status, partialReason }) {
  return status === 'error' ? Boolean(partialReason) : status !== 'ready';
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
      includeSubdirectories: catalogue.includeSubdirectories,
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
async function forEachFileIdentity(fileSystem, entries, visitIdentity) {
  const fileEntries = await runStepsInTimeSlices(
    filterInSteps(entries, entry => !entry.isDirectory),
  );
  await forEachConcurrently(
    fileEntries,
    { concurrency: 1 },
    async ({ uri }) => {
      // A file whose access has lapsed has no identity, and cannot be hashed either.
      const identity = await fileSystem.getFileIdentity?.(uri).catch(() => uri);
      visitIdentity(identity ?? uri);
    },
  );
}

async function isOwnSourceOf(options, copyEntries) {
  const { services, catalogue, content, source } = options;
  if (source === null || source.uri === catalogue.sourceUri) {
    return true;
  }
  const { fileSystem } = services;
  const listIdentities = new Set();
  let hasSharedFile = false;
  await forEachFileIdentity(fileSystem, content.entries, identity =>
    listIdentities.add(identity),
  );
  await forEachFileIdentity(fileSystem, copyEntries, identity => {
    hasSharedFile ||= listIdentities.has(identity);
  });
  return hasSharedFile;
}

/** Returns a function that gives `reason` for an entry below a directory that `entries` could not list, and otherwise `fallbackReason`. */
function createGapFinder(entries, reason, fallbackReason) {
  const unlistedPaths = new Set(
    entries
      .filter(entry => entry.isDirectory && entry.errorCode !== null)
      .map(entry => composeText(entry.relativePath)),
  );
  return entry =>
    isInsideAny(composeText(entry.relativePath), unlistedPaths)
      ? reason
      : fallbackReason;
}

/** Keeps a file from being compared with itself: a row without a stored hash gets none. */
function excludeSourceFiles(sequences) {
  return sequences.filter(([firstFile]) => {
    if (!firstFile.isCopy) {
      firstFile.failure = VerificationReason.NO_STORED_HASH;
    }
    return firstFile.isCopy;
  });
}

function hasSkippedSubdirectories({ catalogue, content, source }, copyEntries) {
  const isDirectoryListed = source !== null || catalogue.sourceUri !== null;
  if (catalogue.includeSubdirectories || !isDirectoryListed) {
    return false;
  }
  // A kind filter hides the directory rows that would tell.
  return (
    catalogue.kindFilter !== 'all' ||
    [content.entries, copyEntries].some(entries =>
      entries.some(entry => entry.isDirectory),
    )
  );
}

function countStatuses(results) {
  const counts = Object.fromEntries(
    VERIFICATION_STATUSES.map(status => [status, 0]),
  );
  results.forEach(result => {
    counts[result.status] += 1;
  });
  return counts;
}

async function runVerification(options) {
  const { catalogue, content, progress } = options;
  const { entries, removedKeys } = content;
  progress.startPhase('listing');
  const { entries: copyEntries, stopReason } = await listCopy(options);
  progress.update({ foundCount: copyEntries.length });

  const isOwnSource = await isOwnSourceOf(options, copyEntries);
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
    getCopyGapReason: createGapFinder(
      copyEntries,
      VerificationReason.COPY_UNREADABLE,
      REASONS_BY_STOP_REASON[stopReason] ?? null,
    ),
    getListGapReason: createGapFinder(
      entries,
      VerificationReason.SOURCE_UNREADABLE,
      isPartialList ? VerificationReason.PARTIAL_LIST : null,
    ),
  });

  const removedEntries = await runStepsInTimeSlices(
    filterInSteps(entries, entry => removedKeys.has(entry.key)),
  );
  const counts = countStatuses(results);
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
      removedCount: removedEntries.length,
      isPartialList,
      isCancelled:
        stopReason === 'cancelled' ||
        results.some(result => result.reason === VerificationReason.CANCELLED),
      isLimitReached: stopReason === 'limit',
    },
  };
}

/**
 * Compares the list with the picked directory `source`, or with its own source
 * if that is null. Changes neither. A directory that holds any of the list's
 * own files counts as its own source. Resolves, also after an abort, to:
 * - `results`: `{ status, reason, relativePath, entry, copyEntry, sha256,
 *   copySha256 }` for each file, in path order, with null for an absent side.
 * - `counts`: the number of results for each of VERIFICATION_STATUSES.
 * - `isComplete`: nothing is unchecked and the list is not partial.
 * - `isSuccessful`: complete, with at least one file and every file identical.
 * - `isOwnSource`, and `exclusions`, which names what was left out.
 *
 * Rejects if the directory itself cannot be listed.
 */
export async function verifyCopy({
  source = null,
  onProgress = () => {},
  ...options
}) {
  const progress = createProgress(onProgress);
  try {
    return await runVerification({ ...options, source, progress });
  } finally {
    progress.stop();
  }
}
