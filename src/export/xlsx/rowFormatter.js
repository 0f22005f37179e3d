import { TEXT_NUMBER_FORMAT } from './cellFormats';

function getColumnLetters(columnIndex) {
  const letter = String.fromCharCode(65 + (columnIndex % 26));
  return columnIndex < 26
    ? letter
    : getColumnLetters(Math.floor(columnIndex / 26) - 1) + letter;
}

/**
 * Returns `formatRow(row, rowIndex)`, which gives the `<row>` element of a data row.
 * With `thumbnailLayout` the cells start in column B, and every row has the same
 * height, because sorting in Excel moves pictures but not row heights.
 */
export function createRowFormatter({
  getValue,
  sheetColumns,
  styleIdsByNumberFormat,
  getStringIndex,
  thumbnailLayout,
}) {
  const firstColumnIndex = thumbnailLayout ? 1 : 0;
  const heightAttributes = thumbnailLayout
    ? ` ht="${thumbnailLayout.rowHeight}" customHeight="1"`
    : '';
  const textStyleId = styleIdsByNumberFormat.get(TEXT_NUMBER_FORMAT);
  const textAttributes = `" s="${textStyleId}" t="s"><v>`;
  const filledColumns = sheetColumns
    .map((sheetColumn, columnIndex) => ({
      ...sheetColumn,
      cellStart: `<c r="${getColumnLetters(firstColumnIndex + columnIndex)}`,
    }))
    .filter(sheetColumn => sheetColumn.contentWidth > 0);

  function formatContent(cellFormat, value) {
    const cellValue = cellFormat.toCellValue(value);
    if (typeof cellValue === 'string') {
      return textAttributes + getStringIndex(cellValue);
    }
    const numberFormat = cellFormat.getNumberFormat(value);
    return `" s="${styleIdsByNumberFormat.get(numberFormat)}"><v>${cellValue}`;
  }

  return (row, rowIndex) => {
    const rowNumber = String(rowIndex + 2);
    let cells = '';
    for (const { column, cellFormat, cellStart } of filledColumns) {
      const value = getValue(row, column);
      if (value !== null) {
        cells += `${cellStart}${rowNumber}${formatContent(cellFormat, value)}</v></c>`;
      }
    }
    return `<row r="${rowNumber}"${heightAttributes}>${cells}</row>`;
  };
}
