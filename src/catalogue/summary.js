import { CELL_READERS, getEntryKind } from './cellValues';

const LARGEST_ITEM_COUNT = 5;

const {
  durationSeconds: readDuration,
  modifiedAt: readModifiedAt,
  pageCount: readPageCount,
  relativePath: readPath,
  sizeBytes: readSize,
} = CELL_READERS;

const compareSizesDescending = (first, second) =>
  second.sizeBytes - first.sizeBytes;

/** Calls `visitFile(entry, entryEdits, kind)` for each entry whose kind is not 'directory'. */
function forEachFile(entries, edits, visitFile) {
  const hasEdits = edits.size > 0;
  entries.forEach(entry => {
    const entryEdits = hasEdits ? edits.get(entry.key) : undefined;
    const kind = entryEdits ? getEntryKind(entry, entryEdits) : entry.kind;
    if (kind !== 'directory') {
      visitFile(entry, entryEdits, kind);
    }
  });
}

function addFileToGroup(groups, groupKey, sizeBytes) {
  const group = groups.get(groupKey);
  if (group === undefined) {
    groups.set(groupKey, { count: 1, sizeBytes });
  } else {
    group.count += 1;
    group.sizeBytes += sizeBytes;
  }
}

/** Keeps the LARGEST_ITEM_COUNT largest files in `largestFiles`, largest first. */
function trackLargestFiles(largestFiles, entry, sizeBytes) {
  if (sizeBytes > (largestFiles[LARGEST_ITEM_COUNT - 1]?.sizeBytes ?? 0)) {
    largestFiles.push({ entry, sizeBytes });
    largestFiles.sort(compareSizesDescending).splice(LARGEST_ITEM_COUNT);
  }
}

/** Returns the total size in bytes of the files among `entries`. */
export function getTotalSize(entries, edits) {
  let totalSizeBytes = 0;
  forEachFile(entries, edits, (entry, entryEdits) => {
    totalSizeBytes += readSize(entry, entryEdits) ?? 0;
  });
  return totalSizeBytes;
}

/**
 * Totals the files among `entries`, with edited values. `kinds`,
 * `largestEntries` and `largestDirectories` are ordered largest first. The
 * directories are the source's direct children with everything below them, so
 * no file counts twice. The dates are null when no file has one.
 */
export function summarizeEntries(entries, edits) {
  const totalsByKind = new Map();
  const totalsByDirectory = new Map();
  const largestFiles = [];
  let fileCount = 0;
  let totalSizeBytes = 0;
  let pageCount = 0;
  let durationSeconds = 0;
  let earliestModifiedAt = null;
  let latestModifiedAt = null;

  forEachFile(entries, edits, (entry, entryEdits, kind) => {
    const sizeBytes = readSize(entry, entryEdits) ?? 0;
    fileCount += 1;
    totalSizeBytes += sizeBytes;
    pageCount += readPageCount(entry, entryEdits) ?? 0;
    durationSeconds += readDuration(entry, entryEdits) ?? 0;
    addFileToGroup(totalsByKind, kind, sizeBytes);
    trackLargestFiles(largestFiles, entry, sizeBytes);

    const modifiedAt = readModifiedAt(entry, entryEdits);
    if (modifiedAt !== null) {
      if (earliestModifiedAt === null || modifiedAt < earliestModifiedAt) {
        earliestModifiedAt = modifiedAt;
      }
      if (latestModifiedAt === null || modifiedAt > latestModifiedAt) {
        latestModifiedAt = modifiedAt;
      }
    }

    const path = readPath(entry, entryEdits) ?? '';
    const separatorIndex = path.indexOf('/');
    if (separatorIndex > 0) {
      const directoryPath = path.slice(0, separatorIndex);
      addFileToGroup(totalsByDirectory, directoryPath, sizeBytes);
    }
  });

  return {
    fileCount,
    directoryCount: entries.length - fileCount,
    totalSizeBytes,
    kinds: [...totalsByKind]
      .map(([kind, totals]) => ({ kind, ...totals }))
      .sort(compareSizesDescending),
    pageCount,
    durationSeconds,
    earliestModifiedAt,
    latestModifiedAt,
    largestEntries: largestFiles.map(file => file.entry),
    largestDirectories: [...totalsByDirectory]
      .map(([relativePath, { count, sizeBytes }]) => ({
        relativePath,
        sizeBytes,
        fileCount: count,
      }))
      .sort(compareSizesDescending)
      .slice(0, LARGEST_ITEM_COUNT),
  };
}
