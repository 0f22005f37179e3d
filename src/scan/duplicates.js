import { isRegularFile, isRemoved } from '../catalogue/entry';
import { sortIndexes } from '../catalogue/mergeSort';
import { sortByPath } from '../catalogue/pathOrder';
import { throwIfAborted } from '../runtime/errors';
import {
  countInSteps,
  filterInSteps,
  forEachInSteps,
  groupInSteps,
  mapInSteps,
  runStepsInTimeSlices,
} from '../runtime/steps';
import { hashFiles } from './hashFiles';
import { runWithProgress } from './progress';

const isUnhashed = file => file.sha256 === null;
const getWastedBytes = group => group.sizeBytes * (group.entries.length - 1);

function createFile(entry) {
  // A conflicting hash is that of the file's latest content.
  const sha256 = entry.conflictingHashes?.sha256 ?? entry.sha256;
  return { entry, isCopy: false, sha256, failure: null };
}

/** Returns the files whose size another file shares, and the number whose size is unknown. */
function* findCandidates(content) {
  const entries = yield* filterInSteps(
    content.entries,
    entry =>
      isRegularFile(entry) &&
      entry.sizeBytes !== 0 &&
      !isRemoved(content, entry),
  );
  const entriesBySize = yield* groupInSteps(entries, entry => entry.sizeBytes);
  const candidates = yield* filterInSteps(
    entries,
    entry => entriesBySize.get(entry.sizeBytes)?.length > 1,
  );
  const files = yield* mapInSteps(candidates, createFile);
  return {
    files,
    sequences: yield* mapInSteps(
      yield* filterInSteps(files, isUnhashed),
      file => [file],
    ),
    unknownSizeCount: yield* countInSteps(
      entries,
      entry => entry.sizeBytes === null,
    ),
  };
}

function* groupDuplicates(files) {
  const order = yield* sortByPath({
    entries: yield* mapInSteps(files, file => file.entry),
    edits: new Map(),
  });
  const filesByHash = yield* groupInSteps(
    yield* mapInSteps(order, index => files[index]),
    file => file.sha256,
  );
  const groups = [];
  yield* forEachInSteps(Array.from(filesByHash.values()), equalFiles => {
    if (equalFiles.length > 1) {
      const { sha256, entry } = equalFiles[0];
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
 * Finds the entries of identical content, from scanned values, without removed
 * entries and empty files. Hashes only the files that share a size and have no
 * stored hash. Rejects with CANCELLED on abort. Resolves to:
 * - `groups`: `{ sha256, sizeBytes, entries }`, most wasted space first.
 * - `wastedBytes`: the size of all but one file of each group.
 * - `uncheckedCount`: the files that might be duplicates but could not be hashed.
 */
export async function findDuplicates({ content, onProgress, ...options }) {
  const { signal } = options;
  const { files, sequences, unknownSizeCount } = await runStepsInTimeSlices(
    findCandidates(content),
    signal,
  );
  await runWithProgress(onProgress, progress =>
    hashFiles(sequences, { ...options, progress }),
  );
  throwIfAborted(signal);

  const groups = await runStepsInTimeSlices(groupDuplicates(files), signal);
  return {
    groups,
    wastedBytes: groups.reduce(
      (total, group) => total + getWastedBytes(group),
      0,
    ),
    uncheckedCount: unknownSizeCount + files.filter(isUnhashed).length,
  };
}
