// The two phases of a scan that open files: metadata, then hashes.
import { createUnreadableEntry } from '../catalogue/entry';
import { readMetadata } from '../metadata/readMetadata';
import { forEachConcurrently } from '../runtime/concurrency';
import { throwIfAborted } from '../runtime/errors';
import { filterInSteps, runStepsInTimeSlices } from '../runtime/steps';
import { checkMediaRedaction, isRedactable } from './mediaAccess';
import {
  FILE_SYSTEM_CONCURRENCY,
  getErrorCode,
  HASH_CONCURRENCY,
  throwIfScanMustStop,
} from './sourceAccess';

const HASH_ALGORITHMS = ['md5', 'sha256'];

function applyMetadata(entry, metadata, isLocationRedacted) {
  if (isLocationRedacted) {
    delete metadata.latitude;
    delete metadata.longitude;
  }
  return { ...entry, metadata, readStatus: 'read', isLocationRedacted };
}

/** An entry that still has a hash has kept its size and date, so a different hash may mean damage. */
function applyHashes(entry, { md5, sha256 }) {
  const isConflict = entry.sha256 !== null && entry.sha256 !== sha256;
  return {
    ...entry,
    ...(isConflict ? null : { md5, sha256 }),
    conflictingHashes: isConflict ? { md5, sha256 } : null,
    isHashCheckPending: false,
  };
}

function applyError(entry, errorCode) {
  return entry.readStatus === 'pending'
    ? createUnreadableEntry(entry, errorCode)
    : { ...entry, errorCode };
}

/**
 * Does the outstanding work on the entries at `reachableIndexes`, and replaces
 * each in `entries` as it completes. Rejects with an error for `getStopReason`,
 * or with the error of a callback.
 */
export async function readEntries({
  services: { fileSystem, photoPermission },
  entries,
  reachableIndexes,
  probeUris,
  mode,
  includeHashes,
  signal,
  progress,
  confirmMediaAccess,
  onEntryChanged,
  needsThumbnail,
  storeThumbnail,
}) {
  // Without a modification time, only reading shows whether a file has changed.
  const isUnread = entry =>
    entry.readStatus === 'pending' ||
    (mode === 'rescan' && entry.modifiedAt === null);
  const needsHashes = entry =>
    includeHashes &&
    entry.errorCode === null &&
    (entry.sha256 === null || entry.isHashCheckPending);
  const selectIndexes = predicate =>
    runStepsInTimeSlices(
      filterInSteps(reachableIndexes, index => predicate(entries[index])),
      signal,
    );

  const redactableIndexes = await selectIndexes(
    entry =>
      isRedactable(entry) &&
      (isUnread(entry) || needsHashes(entry) || entry.isLocationRedacted),
  );
  const isRedacting = await checkMediaRedaction({
    photoPermission,
    confirmMediaAccess,
    entries: redactableIndexes.map(index => entries[index]),
  });
  const isRedacted = entry => isRedacting && isRedactable(entry);
  const needsMetadata = entry =>
    isUnread(entry) || (entry.isLocationRedacted && !isRedacting);

  /** Replaces the entry at `index` by the result of `readEntry`, or records its failure. */
  async function updateEntry(index, readEntry) {
    const entry = entries[index];
    let updatedEntry;
    try {
      updatedEntry = await readEntry(entry);
    } catch (error) {
      await throwIfScanMustStop(fileSystem, probeUris, error);
      updatedEntry = applyError(entry, getErrorCode(error));
      progress.values.warningCount += 1;
    }
    // After an abort the scan has already returned `entries`.
    throwIfAborted(signal);
    entries[index] = updatedEntry;
    if (entry.readStatus === 'pending') {
      progress.values.readCount += 1;
    }
    onEntryChanged(updatedEntry);
  }

  async function runPhase(phase, indexes, concurrency, processIndex) {
    if (indexes.length === 0) {
      return;
    }
    progress.startPhase(phase, {
      totalCount: indexes.length,
      totalBytes: indexes.reduce(
        (total, index) => total + (entries[index].sizeBytes ?? 0),
        0,
      ),
    });
    await forEachConcurrently(indexes, { concurrency, signal }, async index => {
      const entry = entries[index];
      progress.startFile(entry);
      await processIndex(index);
      progress.completeFile(entry);
    });
  }

  async function readEntryMetadata(entry) {
    const { uri, name, sizeBytes } = entry;
    const request = { fileSystem, uri, name, sizeBytes, signal };
    return applyMetadata(entry, await readMetadata(request), isRedacted(entry));
  }

  async function hashEntry(entry) {
    if (isRedacted(entry)) {
      return { ...entry, isLocationRedacted: true };
    }
    const options = { algorithms: HASH_ALGORITHMS, signal };
    return applyHashes(
      entry,
      await fileSystem.computeHashes(entry.uri, options),
    );
  }

  await runPhase(
    'reading',
    await selectIndexes(entry => needsMetadata(entry) || needsThumbnail(entry)),
    FILE_SYSTEM_CONCURRENCY,
    async index => {
      if (needsMetadata(entries[index])) {
        await updateEntry(index, readEntryMetadata);
      }
      if (needsThumbnail(entries[index])) {
        await storeThumbnail(entries[index]);
      }
    },
  );
  await runPhase(
    'hashing',
    await selectIndexes(needsHashes),
    HASH_CONCURRENCY,
    index => updateEntry(index, hashEntry),
  );
}
