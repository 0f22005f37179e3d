import { getCellValue, getEntryKind } from './cellValues';

const LARGEST_ITEM_COUNT = 5;

const compareSizesDescending = (first, second) =>
  second.sizeBytes - first.sizeBytes;

/** Calls `visitFile(entry, entryEdits, kind)` for each row whose kind is not 'directory'. */
function forEachFile(entries, edits, visitFile) {
  const hasEdits = edits.size > 0;
  entries.forEach(entry => {
    const entryEdits = hasEdits ? edits.get(entry.key) : undefined;
    const kind = getEntryKind(entry, entryEdits);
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
    totalSizeBytes += getCellValue(entry, entryEdits, 'sizeBytes') ?? 0;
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
    const sizeBytes = getCellValue(entry, entryEdits, 'sizeBytes') ?? 0;
    fileCount += 1;
    totalSizeBytes += sizeBytes;
    pageCount += getCellValue(entry, entryEdits, 'pageCount') ?? 0;
    durationSeconds += getCellValue(entry, entryEdits, 'durationSeconds') ?? 0;
    addFileToGroup(totalsByKind, kind, sizeBytes);
    trackLargestFiles(largestFiles, entry, sizeBytes);

    const modifiedAt = getCellValue(entry, entryEdits, 'modifiedAt');
    if (modifiedAt !== null) {
      earliestModifiedAt = Math.min(earliestModifiedAt ?? Infinity, modifiedAt);
      latestModifiedAt = Math.max(latestModifiedAt ?? -Infinity, modifiedAt);
    }

    const path = getCellValue(entry, entryEdits, 'relativePath') ?? '';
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
