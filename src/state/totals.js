// The fields of the catalogue record that derive from its content.
import {
  CELL_READERS,
  getEntryEdits,
  getEntryKind,
} from '../catalogue/cellValues';
import { isRemoved } from '../catalogue/entry';
import { hasThumbnail } from '../catalogue/thumbnails';
import { forEachInSteps } from '../runtime/steps';

const ADD = 1;
const SUBTRACT = -1;
const readSize = CELL_READERS.sizeBytes;

export const EMPTY_TOTALS = Object.freeze({
  rowCount: 0,
  removedCount: 0,
  totalSizeBytes: 0,
  kindCounts: {},
  warningCount: 0,
  hashConflictCount: 0,
  isLocationRedacted: false,
  coverEntry: null,
});

function copyCounts(totals) {
  return {
    rowCount: totals.rowCount,
    removedCount: totals.removedCount,
    totalSizeBytes: totals.totalSizeBytes,
    kindCounts: { ...totals.kindCounts },
    warningCount: totals.warningCount,
    hashConflictCount: totals.hashConflictCount,
  };
}

/** Adds `entry`, as edited in `content`, to `counts`, or subtracts it. */
function countEntry(counts, content, entry, sign) {
  if (isRemoved(content, entry)) {
    counts.removedCount += sign;
    return;
  }
  const entryEdits = getEntryEdits(content.edits, entry);
  const kind = getEntryKind(entry, entryEdits);
  const { kindCounts } = counts;
  counts.rowCount += sign;
  kindCounts[kind] = (kindCounts[kind] ?? 0) + sign;
  if (kindCounts[kind] === 0) {
    delete kindCounts[kind];
  }
  if (kind !== 'directory') {
    counts.totalSizeBytes += sign * (readSize(entry, entryEdits) ?? 0);
  }
  counts.warningCount += entry.errorCode === null ? 0 : sign;
  counts.hashConflictCount += entry.conflictingHashes === null ? 0 : sign;
}

/** Returns the counts of `totals` after a change to only the entries of `entryKeys`. */
export function updateCounts(totals, previousContent, content, entryKeys) {
  const counts = copyCounts(totals);
  new Set(entryKeys).forEach(entryKey => {
    const entry = content.entriesByKey.get(entryKey);
    if (entry !== undefined) {
      const previousEntry = previousContent.entriesByKey.get(entryKey);
      countEntry(counts, previousContent, previousEntry, SUBTRACT);
      countEntry(counts, content, entry, ADD);
    }
  });
  return counts;
}

function createCoverEntry(entry) {
  const { key, uri, kind, sizeBytes, modifiedAt, readStatus } = entry;
  return { key, uri, kind, sizeBytes, modifiedAt, readStatus };
}

/** Returns the totals that are not counts, and so cannot be updated entry by entry. */
export function* findMediaFields(content) {
  let isLocationRedacted = false;
  let firstImage = null;
  yield* forEachInSteps(content.entries, entry => {
    isLocationRedacted ||=
      entry.isLocationRedacted && !isRemoved(content, entry);
    if (
      entry.kind === 'image' &&
      (firstImage === null || entry.relativePath < firstImage.relativePath) &&
      hasThumbnail(entry) &&
      !isRemoved(content, entry)
    ) {
      firstImage = entry;
    }
  });
  return {
    isLocationRedacted,
    coverEntry: firstImage && createCoverEntry(firstImage),
  };
}

export function* computeTotals(content) {
  const counts = copyCounts(EMPTY_TOTALS);
  yield* forEachInSteps(content.entries, entry =>
    countEntry(counts, content, entry, ADD),
  );
  return { ...counts, ...(yield* findMediaFields(content)) };
}
