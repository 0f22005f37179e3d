import { getCellValue } from '../catalogue/cellValues';
import { getVisibleColumns } from '../catalogue/columnLayout';
import { getChecksumEntries, writeChecksums } from './checksumWriter';
import { runExportJob } from './exportJob';
import { exportTable } from './exportTable';
import { countThumbnailEntries, loadThumbnails } from './exportThumbnails';
import { getExportFileName } from './fileNames';
import { formatLocalTimestamp } from './localTime';

function describeCatalogue({ sourceLabel, scannedAt }, { timeZone }) {
  return [
    `Source: ${sourceLabel}`,
    scannedAt && `Scanned: ${formatLocalTimestamp(scannedAt)}`,
    `Time zone: ${timeZone}`,
  ]
    .filter(Boolean)
    .join('\n');
}

/**
 * Exports `entries`, in order, and resolves to the job (see exportJob.js).
 * `options` is `{ format, includeThumbnails, thumbnailSize }`, where `format`
 * is 'xlsx', 'csv' or 'sha256'.
 */
export function exportCatalogue({
  services,
  catalogue,
  entries,
  edits,
  settings,
  options: { format, includeThumbnails, thumbnailSize },
  signal,
  onProgress,
}) {
  const fileName = getExportFileName(catalogue, format);
  const request = { services, fileName, format, signal, onProgress };

  if (format === 'sha256') {
    return runExportJob(request, async (output, reportProgress) => {
      const checksumEntries = getChecksumEntries(entries);
      reportProgress('writing', 0, checksumEntries.length);
      await writeChecksums(output, checksumEntries);
      return { rowCount: checksumEntries.length };
    });
  }

  const hasThumbnails =
    format === 'xlsx' &&
    includeThumbnails &&
    countThumbnailEntries(entries) > 0;
  const loadEntryThumbnails = reportProgress =>
    loadThumbnails({
      services,
      catalogue,
      entries,
      thumbnailSize,
      signal,
      reportProgress,
    });

  return exportTable({
    ...request,
    settings,
    loadThumbnails: hasThumbnails ? loadEntryThumbnails : undefined,
    table: {
      name: catalogue.name,
      description: describeCatalogue(catalogue, services.region),
      columns: getVisibleColumns(catalogue),
      rows: entries,
      getValue: (entry, column) =>
        getCellValue(entry, edits.get(entry.key), column.key),
    },
  });
}
