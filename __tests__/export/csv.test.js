import { COLUMN_KEYS, COLUMNS } from '../../src/catalogue/columns';
import {
  createFileEntry,
  createTitledEntries,
  runExport,
} from '../../test/exportFixtures';
import { readCsvRows } from '../../test/readExport';

const SEMICOLON = { csvDelimiter: ';' };
const DECIMAL_COMMA = { decimalSeparator: ',', groupingSeparator: '.' };

async function exportCsvText(request) {
  const { bytes } = await runExport({ format: 'csv', ...request });
  return new TextDecoder().decode(bytes);
}

/** Resolves to the raw text of the only data field. */
async function exportField(columnKey, value, request) {
  const text = await exportCsvText({
    entries: [
      createFileEntry('a.txt', {
        [columnKey]: value,
        metadata: { [columnKey]: value },
      }),
    ],
    columnKeys: [columnKey],
    ...request,
  });
  return text.slice(text.indexOf('\r\n') + 2, -2);
}

describe('structure', () => {
  test('starts with a UTF-8 byte-order mark', async () => {
    const { bytes } = await runExport({ format: 'csv', entries: [] });
    expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  });

  test('ends every record with CRLF', async () => {
    const entries = [createFileEntry('a.txt'), createFileEntry('b.txt')];
    expect(await exportCsvText({ entries })).toBe('Name\r\na.txt\r\nb.txt\r\n');
  });

  test('uses the labels of all 55 columns as the header', async () => {
    const request = { format: 'csv', entries: [], columnKeys: COLUMN_KEYS };
    const { bytes } = await runExport(request);
    expect(readCsvRows(bytes)).toEqual([COLUMNS.map(column => column.label)]);
  });

  test('separates fields with the semicolon setting', async () => {
    const text = await exportCsvText({
      entries: [createFileEntry('a.txt')],
      columnKeys: ['name', 'sizeBytes'],
      settings: SEMICOLON,
    });
    expect(text).toBe('Name;Size\r\na.txt;3\r\n');
  });

  test('keeps the record of a single blank field', async () => {
    const text = await exportCsvText({
      entries: createTitledEntries([undefined]),
      columnKeys: ['title'],
    });
    expect(text).toBe('Title\r\n""\r\n');
  });
});

describe('text', () => {
  test.each([
    ['a,"b".txt', '"a,""b"".txt"'],
    ['a,b', '"a,b"'],
    ['a\nb', '"a\nb"'],
    ['a\rb', '"a\rb"'],
    ['a;b c', 'a;b c'],
  ])('writes %j as %j with the comma', async (name, expected) => {
    expect(await exportField('name', name)).toBe(expected);
  });

  test.each([
    ['a;b', '"a;b"'],
    ['a,b', 'a,b'],
  ])('writes %j as %j with the semicolon', async (name, expected) => {
    const request = { settings: SEMICOLON };
    expect(await exportField('name', name, request)).toBe(expected);
  });

  test.each([
    ['=1+1', "'=1+1"],
    ['+1', "'+1"],
    ['-5.txt', "'-5.txt"],
    ['@SUM(A1)', "'@SUM(A1)"],
    ['\ta', "'\ta"],
    ['\ra', '"\'\ra"'],
    ['=SUM(1,2)', '"\'=SUM(1,2)"'],
  ])('prefixes %j with an apostrophe', async (name, expected) => {
    expect(await exportField('name', name)).toBe(expected);
  });

  test('does not shorten long text', async () => {
    const comments = 'a'.repeat(40000);
    expect(await exportField('comments', comments)).toBe(comments);
  });
});

describe('numbers', () => {
  test('writes a negative number without an apostrophe', async () => {
    expect(await exportField('latitude', -33.856784)).toBe('-33.856784');
  });

  test('writes zero as a value', async () => {
    expect(await exportField('sizeBytes', 0)).toBe('0');
  });

  test('writes a size in ungrouped bytes whatever the size unit', async () => {
    const request = { settings: { sizeUnit: 'human' } };
    expect(await exportField('sizeBytes', 2500000, request)).toBe('2500000');
  });

  test.each([
    [205, '205'],
    [205.5, '205.5'],
    [205.12349, '205.123'],
  ])('writes a duration of %d seconds as %s', async (seconds, expected) => {
    expect(await exportField('durationSeconds', seconds)).toBe(expected);
  });

  test.each([
    ['the comma', { region: DECIMAL_COMMA }, '2.8'],
    ['the semicolon in a decimal-point region', { settings: SEMICOLON }, '2.8'],
    [
      'the semicolon in a decimal-comma region',
      { settings: SEMICOLON, region: DECIMAL_COMMA },
      '2,8',
    ],
  ])('chooses the decimal mark for %s', async (_, request, expected) => {
    expect(await exportField('fNumber', 2.8, request)).toBe(expected);
  });

  test('leaves a point in text alone in a decimal-comma region', async () => {
    const request = { settings: SEMICOLON, region: DECIMAL_COMMA };
    expect(await exportField('documentVersion', '1.7', request)).toBe('1.7');
  });
});
