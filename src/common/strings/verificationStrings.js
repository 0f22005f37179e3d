import { KIND_LABELS } from '../../catalogue/kinds';
import { VerificationReason } from '../../catalogue/verificationReasons';

const STATUSES = {
  identical: 'Identical',
  changed: 'Changed',
  moved: 'Moved',
  missing: 'Missing',
  new: 'New',
  unchecked: 'Not checked',
};
const STATUS_DETAILS = {
  identical: 'Same SHA-256',
  missing: 'Not in the copy',
  new: 'Only in the copy',
};
const REASON_DETAILS = {
  [VerificationReason.CONTENT_DIFFERS]: 'Same size, different content',
  [VerificationReason.CANCELLED]: 'Check cancelled',
  [VerificationReason.LIMIT_REACHED]: 'Past the row limit',
  [VerificationReason.COPY_UNREADABLE]: 'Could not be read in the copy',
  [VerificationReason.SOURCE_UNREADABLE]: 'The original could not be read',
  [VerificationReason.SOURCE_CHANGED]:
    'The original changed after the scan; rescan first',
  [VerificationReason.NO_STORED_HASH]: 'The list has no hash to compare with',
  [VerificationReason.PARTIAL_LIST]: 'The list is partial',
  [VerificationReason.MEDIA_ACCESS_REFUSED]: 'Photo access is off',
  [VerificationReason.SYMBOLIC_LINK]: 'A link, which is not followed',
  [VerificationReason.UNDECIDED]: 'May match a file that could not be checked',
};

export function createVerificationStrings({
  formatCount,
  formatInteger,
  formatSize,
}) {
  function describeSizes(sizeBytes, copySizeBytes) {
    if (formatSize(sizeBytes) !== formatSize(copySizeBytes)) {
      return `${formatSize(sizeBytes)} in the list, ${formatSize(copySizeBytes)} in the copy`;
    }
    const difference = formatCount(Math.abs(sizeBytes - copySizeBytes), 'byte');
    return `${difference} ${copySizeBytes < sizeBytes ? 'smaller' : 'larger'} in the copy`;
  }

  function describeResult({ status, reason, entry, copyEntry }) {
    if (status === 'moved') {
      return `Now at ${copyEntry.relativePath}`;
    }
    if (reason === VerificationReason.SIZE_DIFFERS) {
      return describeSizes(entry.sizeBytes, copyEntry.sizeBytes);
    }
    return REASON_DETAILS[reason] ?? STATUS_DETAILS[status];
  }

  function getVerdict({ results, counts, isComplete, isSuccessful }) {
    const problemCount = counts.changed + counts.missing;
    const message = [
      `${formatInteger(counts.identical)} of ${formatCount(results.length, 'file')} identical by SHA-256.`,
      counts.unchecked > 0 && `${formatInteger(counts.unchecked)} not checked.`,
    ]
      .filter(Boolean)
      .join(' ');
    if (isSuccessful) {
      return { tone: 'success', title: 'Every file is identical', message };
    }
    if (problemCount > 0) {
      return {
        tone: 'warning',
        title: `${formatCount(problemCount, 'file needs', 'files need')} a look`,
        message,
      };
    }
    if (!isComplete) {
      return { tone: 'warning', title: 'The check is incomplete', message };
    }
    return results.length === 0
      ? {
          tone: 'info',
          title: 'No files to check',
          message: 'Neither the list nor the copy has any files.',
        }
      : { tone: 'info', title: 'Nothing is changed or missing', message };
  }

  /** Returns null when nothing was left out. */
  function formatExclusions(exclusions) {
    const parts = [
      exclusions.subdirectories && 'files in subfolders',
      exclusions.kindFilter !== 'all' &&
        `every kind but ${KIND_LABELS[exclusions.kindFilter]}`,
      exclusions.removedCount > 0 &&
        formatCount(exclusions.removedCount, 'removed row'),
      exclusions.isPartialList && 'what the partial list lacks',
      exclusions.isLimitReached && 'files past the row limit',
      exclusions.isCancelled && 'what remained when you cancelled',
    ].filter(Boolean);
    return parts.length === 0 ? null : `Left out: ${parts.join('; ')}.`;
  }

  return {
    verification: {
      title: 'Check a copy',
      cancelNote: 'Files checked so far are reported.',
      checkOwnSource: 'Check the original files',
      computeHashes: 'Compute hashes',
      computeHashesNote:
        'With hashes in the list, you can also check the original files for damage later.',
      exportReport: 'Export report',
      failedTitle: 'The folder could not be checked',
      filterLabel: 'Results to show',
      introduction: {
        title: 'Is your copy complete?',
        message:
          'FileTally compares a folder with this list, byte for byte, and shows what is changed, moved or missing.',
      },
      ownSourceNote: 'Checking the originals finds damage since the scan.',
      phases: {
        listing: 'Looking through the copy',
        hashing: 'Comparing files',
      },
      pickCopy: 'Pick the copy’s folder',
      reportColumns: {
        status: 'Result',
        relativePath: 'Path',
        detail: 'Detail',
        copyPath: 'Path in copy',
        sizeBytes: 'Size',
        copySizeBytes: 'Size in copy',
        sha256: 'SHA-256',
        copySha256: 'SHA-256 of copy',
      },
      statuses: STATUSES,
      stopPrompt: {
        title: 'Stop checking?',
        message: 'Files checked so far are reported.',
        confirmLabel: 'Stop',
        cancelLabel: 'Keep checking',
      },
      describeResult,
      formatExclusions,
      getVerdict,
      formatFilter: (filter, count) =>
        `${STATUSES[filter] ?? 'Problems'} ${formatInteger(count)}`,
      formatReportName: (name, isComplete) =>
        `${name} check${isComplete ? '' : ' (incomplete)'}`,
      formatSubtitle: (name, copyLabel = 'its own source') =>
        `${name} against ${copyLabel}`,
    },
  };
}
