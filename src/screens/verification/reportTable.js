import { getColumn } from '../../catalogue/columns';

const VALUE_READERS = {
  status: (result, text) => text.statuses[result.status],
  relativePath: result => result.relativePath,
  detail: (result, text) => text.describeResult(result),
  copyPath: result => result.copyEntry?.relativePath,
  sizeBytes: result => result.entry?.sizeBytes,
  copySizeBytes: result => result.copyEntry?.sizeBytes,
  sha256: result => result.sha256,
  copySha256: result => result.copySha256,
};

/** The table that `exportTable` writes for a verification. `text` is `strings.verification`. */
export function createReportTable({ name, description, results, text }) {
  return {
    name,
    description,
    rows: results,
    columns: Object.entries(text.reportColumns).map(([key, label]) => ({
      ...getColumn(/sizeBytes/i.test(key) ? 'sizeBytes' : 'comments'),
      key,
      label,
    })),
    getValue: (result, column) =>
      VALUE_READERS[column.key](result, text) ?? null,
  };
}
