import { useMemo } from 'react';
import { useApp } from '../../common/AppContext';
import { countMissingHashes } from '../../common/cellText';
import { Notice } from '../../common/components/Notice';

/** States what the file will lack, before it is written. */
export function ExportNotices({ catalogue, entries, columns, hasThumbnails }) {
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
    entries.length === 0 && text.noRows,
    catalogue.partialReason !== null && text.partialList,
    warningCount > 0 && text.formatUnreadable(warningCount),
    missingHashCount > 0 && text.formatMissingHashes(missingHashCount),
    hasThumbnails && catalogue.status === 'error' && text.sourceUnreachable,
  ];
  return messages
    .filter(Boolean)
    .map(message => <Notice key={message} message={message} />);
}
