import { GENERAL_NUMBER_FORMAT } from './cellFormats';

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
  const styleAttributes = new Map(
    Array.from(styleIdsByNumberFormat, ([numberFormat, styleId]) => [
      numberFormat,
      ` s="${styleId}"`,
    ]),
  );
  if (!thumbnailLayout) {
    // This style only centres the cell vertically, and time grows with XML size.
    styleAttributes.set(GENERAL_NUMBER_FORMAT, '');
  }
  const filledColumns = sheetColumns
    .map((sheetColumn, columnIndex) => ({
      ...sheetColumn,
      letters: getColumnLetters(firstColumnIndex + columnIndex),
    }))
    .filter(sheetColumn => sheetColumn.contentWidth > 0);

  return (row, rowIndex) => {
    const rowNumber = String(rowIndex + 2);
    let cells = '';
    filledColumns.forEach(({ column, cellFormat, letters }) => {
      const value = getValue(row, column);
      if (value === null) {
        return;
      }
      const style = styleAttributes.get(cellFormat.getNumberFormat(value));
      const cellValue = cellFormat.toCellValue(value);
      cells +=
        typeof cellValue === 'string'
          ? `<c r="${letters}${rowNumber}"${style} t="s"><v>${getStringIndex(cellValue)}</v></c>`
          : `<c r="${letters}${rowNumber}"${style}><v>${cellValue}</v></c>`;
    });
    return `<row r="${rowNumber}"${heightAttributes}>${cells}</row>`;
  };
}
