import { formatLocalTimestamp } from './localTime';
import { createTextStream } from './textStream';

const BYTE_ORDER_MARK = '\ufeff';
const LINE_END = '\r\n';
const FORMULA_PREFIXES = new Set(['=', '+', '-', '@', '\t', '\r']);

function createTextFormatter(delimiter) {
  const quotingPattern = new RegExp(`[${delimiter}"\\r\\n]`);
  return value => {
    const text = FORMULA_PREFIXES.has(value[0]) ? `'${value}` : value;
    return quotingPattern.test(text) ? `"${text.replace(/"/g, '""')}"` : text;
  };
}

/** Returns the function that turns a non-null value of `column` into its CSV field. */
export function createCsvFormatter(column, { csvDelimiter }, region) {
  const decimalMark = csvDelimiter === ';' ? region.decimalSeparator : '.';
  const formatText = createTextFormatter(csvDelimiter);
  const formatNumber = value => String(value).replace('.', decimalMark);
  if (column.format === 'duration') {
    return seconds => formatNumber(Math.round(seconds * 1000) / 1000);
  }
  switch (column.type) {
    case 'text':
      return formatText;
    case 'date':
      return column.format === 'wallClock' ? formatText : formatLocalTimestamp;
    default:
      return formatNumber;
  }
}

/** Writes `table` as CSV. docs/export-formats.md defines the dialect. */
export async function writeCsv(output, { table, settings, region }) {
  const { columns, rows, getValue } = table;
  const delimiter = settings.csvDelimiter;
  const formatText = createTextFormatter(delimiter);
  const formatters = columns.map(column =>
    createCsvFormatter(column, settings, region),
  );
  const stream = createTextStream(output.writeBytes);

  function writeRecord(fields) {
    // Readers skip an empty line, so a single blank field is quoted.
    stream.writeText((fields.join(delimiter) || '""') + LINE_END);
  }

  stream.writeText(BYTE_ORDER_MARK);
  writeRecord(columns.map(column => formatText(column.label)));
  await output.forEachRow(rows, row =>
    writeRecord(
      columns.map((column, columnIndex) => {
        const value = getValue(row, column);
        return value === null ? '' : formatters[columnIndex](value);
      }),
    ),
  );
  stream.end();
}
