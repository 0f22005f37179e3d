import { useMemo } from 'react';
import { useApp } from '../../common/AppContext';
import { countMissingHashes } from '../../common/cellText';
import { Notice } from '../../common/components/Notice';

const hasRepeatedPaths = entries =>
  new Set(entries.map(entry => entry.relativePath)).size < entries.length;

/** States what the file will lack, before it is written. */
export function ExportNotices({
  catalogue,
  entries,
  columns,
  isChecksumFile,
  hasThumbnails,
}) {
  const text = useApp().strings.export;
  const hasHashColumn = columns.some(column => column.group === 'hash');
  const missingHashCount = useMemo(
    () => (hasHashColumn ? countMissingHashes(entries) : 0),
    [entries, hasHashColumn],
  );
  const warningCount = useMemo(
    () => entries.filter(entry => entry.errorCode !== null).length,
    [entries],
  );
  const messages = [
    entries.length === 0 &&
      (catalogue.rowCount === 0 ? text.emptyList : text.noRows),
    isChecksumFile &&
      catalogue.sourceType !== 'directory' &&
      hasRepeatedPaths(entries) &&
      text.repeatedPaths,
    catalogue.partialReason !== null && text.partialList,
    warningCount > 0 && text.formatUnreadable(warningCount),
    missingHashCount > 0 && text.formatMissingHashes(missingHashCount),
    hasHashColumn &&
      catalogue.hashConflictCount > 0 &&
      text.formatHashConflicts(catalogue.hashConflictCount),
    hasThumbnails && catalogue.status === 'error' && text.sourceUnreachable,
  ];
  return messages
    .filter(Boolean)
    .map(message => <Notice key={message} message={message} />);
}
