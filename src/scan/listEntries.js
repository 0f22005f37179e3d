import {
  createEntry,
  createUnreadableEntry,
  indexByKey,
} from '../catalogue/entry';
import { throwIfAborted } from '../runtime/errors';
import { raceWithAbort } from '../runtime/raceWithAbort';
import {
  forEachInSteps,
  groupInSteps,
  runStepsInTimeSlices,
} from '../runtime/steps';
import { createTimeSlicer } from '../runtime/timeSlicer';
import {
  FILE_SYSTEM_CONCURRENCY,
  getErrorCode,
  getStopReason,
  throwIfScanMustStop,
} from './sourceAccess';

export const ENTRY_LIMIT = 50000;

/** No file name contains NUL. */
const KEY_SEPARATOR = '\0';

export function getKeyPath(key) {
  return key.split(KEY_SEPARATOR)[0];
}

export function matchesKindFilter(entry, kindFilter) {
  return kindFilter === 'all' || entry.kind === kindFilter;
}

function compareNames(first, second) {
  return Number(first.name > second.name) - Number(first.name < second.name);
}

/** Cloud providers allow equal names in one directory. Such entries add their URI to the key. */
function* indexByUniqueKey(entries) {
  const entriesByKey = yield* indexByKey(entries);
  if (entriesByKey.size === entries.length) {
    return entriesByKey;
  }
  const groups = yield* groupInSteps(entries, entry => entry.relativePath);
  yield* forEachInSteps(entries, entry => {
    if (groups.get(entry.relativePath).length > 1) {
      entry.key = entry.relativePath + KEY_SEPARATOR + entry.uri;
    }
  });
  return yield* indexByKey(entries);
}

/**
 * Lists the directory `uri` depth first, without opening a file. Rejects only if
 * `uri` itself cannot be listed. Resolves to:
 * - `entries`: in no particular order. A subdirectory that cannot be listed is an
 *   unreadable entry under any `kindFilter`, so that the omission is visible.
 * - `entriesByKey`: a Map of the same entries.
 * - `failedPaths`: the relative paths of those subdirectories.
 * - `stopReason`: null, 'cancelled', 'limit' or 'sourceLost'.
 * - `unfinishedPaths`: the directories that the stop left incomplete; '' is `uri`.
 */
export async function listEntries({
  fileSystem,
  uri,
  includeSubdirectories = false,
  kindFilter = 'all',
  entryLimit = ENTRY_LIMIT,
  signal,
  onProgress = () => {},
}) {
  const timeSlicer = createTimeSlicer(signal);
  const entries = [];
  const failedPaths = [];
  const root = { uri, relativePath: '' };
  const directoryStack = [root];
  const unfinishedDirectories = new Set(directoryStack);

  /** Returns false if `entry` is past the limit. */
  function addEntry(entry) {
    if (entries.length === entryLimit) {
      return false;
    }
    entries.push(entry);
    return true;
  }

  async function addFailure(directory, error) {
    if (directory === root) {
      throw error;
    }
    await throwIfScanMustStop(fileSystem, [uri], error);
    failedPaths.push(directory.relativePath);
    Object.assign(
      directory,
      createUnreadableEntry(directory, getErrorCode(error)),
    );
    return matchesKindFilter(directory, kindFilter) || addEntry(directory);
  }

  async function addChildren(directory, stats) {
    const pathPrefix = directory === root ? '' : `${directory.relativePath}/`;
    const subdirectories = [];
    // Providers list in any order, and each scan must cut at the same entry.
    if (entries.length + stats.length > entryLimit) {
      stats.sort(compareNames);
    }
    for (const stat of stats) {
      // With long paths on Hermes, `+` doubles the longest pause of a scan.
      const entry = createEntry(stat, pathPrefix.concat(stat.name));
      if (matchesKindFilter(entry, kindFilter) && !addEntry(entry)) {
        return false;
      }
      if (entry.isDirectory && includeSubdirectories) {
        subdirectories.push(entry);
      }
      if (timeSlicer.isExpired()) {
        onProgress({ foundCount: entries.length, currentPath: pathPrefix });
        await timeSlicer.yieldControl();
      }
    }
    for (const subdirectory of subdirectories.sort(compareNames).reverse()) {
      directoryStack.push(subdirectory);
      unfinishedDirectories.add(subdirectory);
    }
    onProgress({ foundCount: entries.length, currentPath: pathPrefix });
    return true;
  }

  async function traverse() {
    while (directoryStack.length > 0) {
      throwIfAborted(signal);
      const batch = directoryStack.splice(-FILE_SYSTEM_CONCURRENCY).reverse();
      const results = await raceWithAbort(
        Promise.allSettled(
          batch.map(directory => fileSystem.listDirectory(directory.uri)),
        ),
        signal,
      );
      for (const [index, { status, value, reason }] of results.entries()) {
        const isWithinLimit = await (status === 'fulfilled'
          ? addChildren(batch[index], value)
          : addFailure(batch[index], reason));
        if (!isWithinLimit) {
          return 'limit';
        }
        unfinishedDirectories.delete(batch[index]);
      }
    }
    return null;
  }

  const stopReason = await traverse().catch(getStopReason);
  const entriesByKey = await runStepsInTimeSlices(indexByUniqueKey(entries));
  const unfinishedPaths = [...unfinishedDirectories].map(
    directory => directory.relativePath,
  );
  return { entries, entriesByKey, failedPaths, unfinishedPaths, stopReason };
}
