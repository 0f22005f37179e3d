// Reads the hashes that a copy check or a duplicate search needs, and stores none.
import { VerificationReason } from '../catalogue/verificationReasons';
import { forEachConcurrently } from '../runtime/concurrency';
import { isCancellation, throwIfAborted } from '../runtime/errors';
import { raceWithAbort } from '../runtime/raceWithAbort';
import { forEachInSteps, runStepsInTimeSlices } from '../runtime/steps';
import { checkMediaRedaction, isRedactable } from './mediaAccess';
import { HASH_CONCURRENCY } from './sourceAccess';

/** The hash of a file that has changed since the scan does not describe its entry. */
function hasChangedSinceScan(entry, stat) {
  return ['sizeBytes', 'modifiedAt'].some(
    field => entry[field] !== null && entry[field] !== stat[field],
  );
}

/** Returns a function that resolves to `{ sha256 }` or `{ failure }` for a file, and rejects only on abort. */
function createHashReader({ services, catalogue, signal }, isRedacting) {
  const { fileSystem, sourcePicker } = services;
  let directoryAccess = null;

  function restoreEntryAccess(entry) {
    if (catalogue.sourceType !== 'directory') {
      return sourcePicker.restoreAccess(entry.uri);
    }
    directoryAccess ??= sourcePicker.restoreAccess(catalogue.sourceUri);
    return directoryAccess;
  }

  return async ({ entry, isCopy }) => {
    if (isRedacting && isRedactable(entry)) {
      return { failure: VerificationReason.MEDIA_ACCESS_REFUSED };
    }
    try {
      if (!isCopy) {
        await restoreEntryAccess(entry);
        if (hasChangedSinceScan(entry, await fileSystem.statFile(entry.uri))) {
          return { failure: VerificationReason.SOURCE_CHANGED };
        }
      }
      const options = { algorithms: ['sha256'], signal };
      const { sha256 } = await fileSystem.computeHashes(entry.uri, options);
      return { sha256 };
    } catch {
      throwIfAborted(signal);
      return {
        failure: isCopy
          ? VerificationReason.COPY_UNREADABLE
          : VerificationReason.SOURCE_UNREADABLE,
      };
    }
  };
}

function* collectEntries(sequences) {
  const entries = [];
  let totalBytes = 0;
  yield* forEachInSteps(sequences, sequence =>
    sequence.forEach(({ entry }) => {
      entries.push(entry);
      totalBytes += entry.sizeBytes ?? 0;
    }),
  );
  return { entries, totalBytes };
}

async function hashSequences(sequences, options) {
  const { services, signal, progress, confirmMediaAccess } = options;
  const { entries, totalBytes } = await runStepsInTimeSlices(
    collectEntries(sequences),
    signal,
  );
  const isRedacting = await checkMediaRedaction({
    photoPermission: services.photoPermission,
    entries,
    confirmMediaAccess,
  });
  const readHash = createHashReader(options, isRedacting);

  progress.startPhase('hashing', { totalCount: entries.length, totalBytes });
  await forEachConcurrently(
    sequences,
    { concurrency: HASH_CONCURRENCY, signal },
    async sequence => {
      let hasFailed = false;
      for (const file of sequence) {
        if (!hasFailed) {
          progress.startFile(file.entry);
          const outcome = await readHash(file);
          // After an abort the caller is already reading the files.
          throwIfAborted(signal);
          Object.assign(file, outcome);
          hasFailed = file.failure !== null;
        }
        progress.completeFile(file.entry);
      }
    },
  );
}

/**
 * Sets `sha256` or `failure` on each `{ entry, isCopy, sha256, failure }` in the
 * arrays of `sequences`. A failure skips the rest of its sequence. After an abort
 * it resolves at once, with the failure CANCELLED on the unfinished sequences.
 *
 * `options` is `{ services, catalogue, signal, progress, confirmMediaAccess }`.
 */
export async function hashFiles(sequences, options) {
  const { signal } = options;
  try {
    throwIfAborted(signal);
    await raceWithAbort(hashSequences(sequences, options), signal);
  } catch (error) {
    if (!isCancellation(error)) {
      throw error;
    }
    for (const sequence of sequences) {
      const file = sequence.find(({ sha256 }) => sha256 === null);
      if (file !== undefined) {
        file.failure ??= VerificationReason.CANCELLED;
      }
    }
  }
}
