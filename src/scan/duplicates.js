import { isRegularFile } from '../catalogue/entry';
import { sortIndexes } from '../catalogue/mergeSort';
import { groupItems } from '../catalogue/pairFiles';
import { sortByPath } from '../catalogue/pathOrder';
import { forEachInSteps, runStepsInTimeSlices } from '../catalogue/steps';
import { throwIfAborted } from '../runtime/errors';
import { createProgress } from './progress';
import { hashFiles } from './verificationHashing';

const getWastedBytes = group => group.sizeBytes * (group.entries.length - 1);

function createFile(entry) {
  // A conflicting hash is that of the file's latest content.
  const sha256 = entry.conflictingHashes?.sha256 ?? entry.sha256;
  return { entry, isCopy: false, sha256, failure: null };
}

/** Returns the `files` whose size another file shares, and the number whose size is unknown. */
function* findCandidates({ entries, removedKeys }) {
  const entriesBySize = yield* groupItems(entries, entry =>
    isRegularFile(entry) && entry.sizeBytes !== 0 && !removedKeys.has(entry.key)
      ? (entry.sizeBytes ?? 'unknown')
      : null,
  );
  const unknownSizeCount = entriesBySize.get('unknown')?.length ?? 0;
  entriesBySize.delete('unknown');

  const files = [];
  yield* forEachInSteps(Array.from(entriesBySize.values()), group => {
    if (group.length > 1) {
      group.forEach(entry => files.push(createFile(entry)));
    }
  });
  return { files, unknownSizeCount };
}

function* groupDuplicates(files) {
  const order = yield* sortByPath({
    entries: files.map(file => file.entry),
    edits: new Map(),
  });
  const filesByHash = yield* groupItems(
    order.map(index => files[index]),
    file => file.sha256,
  );
  const groups = [];
  yield* forEachInSteps(Array.from(filesByHash.values()), equalFiles => {
    if (equalFiles.length > 1) {
      const [{ sha256, entry }] = equalFiles;
      const entries = equalFiles.map(file => file.entry);
      groups.push({ sha256, sizeBytes: entry.sizeBytes, entries });
    }
  });
  const groupOrder = yield* sortIndexes(
    groups.map((_, index) => index),
    groups.map(group => -getWastedBytes(group)),
  );
  return groupOrder.map(index => groups[index]);
}

/**
 * Finds the rows of identical content, from scanned values, without removed
 * rows and empty files. Hashes only the files that share a size and have no
 * stored hash. Rejects with CANCELLED on abort. Resolves to:
 * - `groups`: `{ sha256, sizeBytes, entries }`, most wasted space first.
 * - `wastedBytes`: the size of all but one file of each group.
 * - `uncheckedCount`: the files that might be duplicates but could not be hashed.
 */
export async function findDuplicates({
  content,
  onProgress = () => {},
  ...options
}) {
  const { signal } = options;
  const { files, unknownSizeCount } = await runStepsInTimeSlices(
    findCandidates(content),
    signal,
  );
  const progress = createProgress(onProgress);
  const sequences = files
    .filter(file => file.sha256 === null)
    .map(file => [file]);
  await hashFiles(sequences, { ...options, progress }).finally(progress.stop);
  throwIfAborted(signal);

  const groups = await runStepsInTimeSlices(groupDuplicates(files), signal);
  return {
    groups,
    wastedBytes: groups.reduce(
      (total, group) => total + getWastedBytes(group),
      0,
    ),
    uncheckedCount:
      unknownSizeCount + files.filter(file => file.sha256 === null).length,
  };
}
