import {
  COLUMN_KEYS,
  COLUMNS,
  getColumn,
  getGroupColumnKeys,
} from '../../src/catalogue/columns';

test('defines 55 columns with distinct keys and labels', () => {
  expect(COLUMNS).toHaveLength(55);
  expect(new Set(COLUMN_KEYS).size).toBe(55);
  expect(new Set(COLUMNS.map(column => column.label)).size).toBe(55);
});

test('the exif group has 19 columns', () => {
  expect(getGroupColumnKeys('exif')).toHaveLength(19);
});

test('only total pixels and the hashes are read-only', () => {
  const readOnlyColumns = COLUMNS.filter(column => column.isReadOnly);
  expect(readOnlyColumns.map(column => column.key)).toEqual([
    'totalPixels',
    'md5',
    'sha256',
  ]);
});

test.each([
  ['sizeBytes', true],
  ['pageCount', true],
  ['latitude', true],
  ['modifiedAt', false],
  ['serialNumber', false],
])('isNumeric of %s is %s', (columnKey, isNumeric) => {
  expect(getColumn(columnKey).isNumeric).toBe(isNumeric);
});
