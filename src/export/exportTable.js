import { writeCsv } from './csvWriter';
import { runExportJob } from './exportJob';
import { createFileName } from './fileNames';
import { writeXlsx } from './xlsx/xlsxWriter';

const TABLE_WRITERS = { csv: writeCsv, xlsx: writeXlsx };

/**
 * Exports any table as 'csv' or 'xlsx' and resolves to the job (see exportJob.js).
 *
 * `table` is `{ name, description, columns, rows, getValue(row, column) }`, with
 * columns shaped like those of catalogue/columns.js. `fileName` defaults to the
 * table's name. `loadThumbnails(reportProgress)` adds a thumbnail column to a workbook.
 */
export function exportTable({
  services,
  table,
  settings,
  format,
  fileName = createFileName(table.name, format),
  loadThumbnails,
  signal,
  onProgress,
}) {
  return runExportJob(
    { services, fileName, format, signal, onProgress },
    async (output, reportProgress) => {
      const thumbnails = await loadThumbnails?.(reportProgress);
      reportProgress('writing', 0, table.rows.length);
      await TABLE_WRITERS[format](output, {
        table,
        settings,
        region: services.region,
        thumbnails,
      });
      return {
        rowCount: table.rows.length,
        failedThumbnailCount: thumbnails?.failedCount ?? 0,
      };
    },
  );
}
