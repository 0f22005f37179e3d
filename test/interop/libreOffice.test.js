import { parse } from 'csv-parse/sync';
import { generateEntries } from '../../benchmarks/support/generateEntries';
import { COLUMN_KEYS } from '../../src/catalogue/columns';
import {
  createFileEntry,
  createTitledEntries,
  runExport,
  SPECIAL_TEXTS,
} from '../exportFixtures';
import { findElements, parseXml } from '../readExport';
import { createWorkDirectory } from './workDirectory';

// Comma, double quote, UTF-8, and cell content as displayed.
const DISPLAYED_CSV_FILTER =
  'csv:Text - txt - csv (StarCalc):44,34,76,1,,0,false,true,true';

const { convertFile, readFile, runCommand, writeFile } = createWorkDirectory();

async function exportFile(fileName, request) {
  const format = fileName.split('.').pop();
  writeFile(fileName, (await runExport({ format, ...request })).bytes);
}

/** Resolves to the data rows as LibreOffice displays them. */
async function exportDisplayedRows(fileName, request) {
  await exportFile(fileName, request);
  return parse(readFile(convertFile(fileName, DISPLAYED_CSV_FILTER))).slice(1);
}

/** Resolves to the type of each filled data cell, with 'formula' for a formula. */
async function exportCellTypes(fileName, request, ...flags) {
  await exportFile(fileName, request);
  const spreadsheet = parseXml(
    readFile(convertFile(fileName, 'fods', ...flags)),
  );
  return findElements(spreadsheet, 'table:table-row')
    .slice(1)
    .flatMap(row => findElements(row, 'table:table-cell'))
    .filter(cell => cell.hasAttribute('office:value-type'))
    .map(cell =>
      cell.hasAttribute('table:formula')
        ? 'formula'
        : cell.getAttribute('office:value-type'),
    );
}

describe('a workbook', () => {
  const textRequest = {
    entries: createTitledEntries(SPECIAL_TEXTS),
    columnKeys: ['title'],
  };
  const metadata = {
    capturedAt: '2026-09-02T14:00:00+09:00',
    durationSeconds: 90205,
    latitude: -33.856784,
    releaseYear: 1999,
  };
  const valueRequest = {
    entries: [createFileEntry('a.jpg', { sizeBytes: 2500000, metadata })],
    columnKeys: ['sizeBytes', ...Object.keys(metadata)],
  };

  test('displays special text exactly', async () => {
    const rows = await exportDisplayedRows('text.xlsx', textRequest);
    // LibreOffice holds a multi-line cell as paragraphs, and joins them with LF.
    expect(rows.flat()).toEqual(
      SPECIAL_TEXTS.map(text => text.replace('\r\n', '\n')),
    );
  });

  test('has only text cells for text', async () => {
    expect(await exportCellTypes('text.xlsx', textRequest)).toEqual(
      SPECIAL_TEXTS.map(() => 'string'),
    );
  });

  test('has number, date and time cells', async () => {
    expect(await exportCellTypes('values.xlsx', valueRequest)).toEqual([
      'float',
      'date',
      'time',
      'float',
      'float',
    ]);
  });

  test('displays values in their formats', async () => {
    expect(await exportDisplayedRows('values.xlsx', valueRequest)).toEqual([
      ['2,500,000', '2 Sep 2026 14:00:00', '25:03:25', '-33.856784', '1999'],
    ]);
  });

  test.each([
    ['MMM D, YYYY', 'Sep 2, 2026 2:00:00 PM'],
    ['DD/MM/YYYY', '02/09/2026 2:00:00 PM'],
    ['DD.MM.YYYY', '02.09.2026 2:00:00 PM'],
  ])('displays a date as %s on a 12-hour clock', async (dateFormat, text) => {
    const rows = await exportDisplayedRows('date.xlsx', {
      ...valueRequest,
      columnKeys: ['capturedAt'],
      settings: { dateFormat },
      region: { uses24HourClock: false },
    });
    expect(rows).toEqual([[text]]);
  });

  test('displays sizes in units', async () => {
    const rows = await exportDisplayedRows('sizes.xlsx', {
      entries: [0, 999, 1500, 2500000, 4e9, 1.2e12].map(sizeBytes =>
        createFileEntry('a.bin', { sizeBytes }),
      ),
      columnKeys: ['sizeBytes'],
      settings: { sizeUnit: 'human' },
    });
    expect(rows.join(', ')).toBe('0 B, 999 B, 1.5 KB, 2.5 MB, 4.0 GB, 1.2 TB');
  });

  describe('of 5,000 rows and 55 columns', () => {
    const entries = generateEntries(5000);

    beforeAll(() =>
      exportFile('large.xlsx', { entries, columnKeys: COLUMN_KEYS }),
    );

    test('opens with every row', () => {
      const csvPath = convertFile('large.xlsx', DISPLAYED_CSV_FILTER);
      const records = parse(readFile(csvPath), { columns: true });
      expect(records.map(record => record.Path)).toEqual(
        entries.map(entry => entry.relativePath),
      );
    });

    test('passes the checksums of unzip', () => {
      expect(runCommand('unzip', ['-tq', 'large.xlsx'])).toContain('No errors');
    });
  });

  test('with illegal XML characters in its text passes xmllint', async () => {
    const text = '\0\u000b\ud800\ufffe<&]]>';
    await exportFile('illegal.xlsx', {
      entries: createTitledEntries([...SPECIAL_TEXTS, text]),
      columnKeys: COLUMN_KEYS,
      catalogue: { name: text, sourceLabel: text },
    });
    runCommand('unzip', ['illegal.xlsx', '-d', 'parts']);
    const partPaths = runCommand('find', ['parts', '-type', 'f'])
      .trim()
      .split('\n');
    expect(partPaths).toContain('parts/xl/sharedStrings.xml');
    expect(runCommand('xmllint', ['--noout', ...partPaths])).toBe('');
  });
});

describe('a CSV file', () => {
  test('has no formula in text, and keeps a negative number', async () => {
    const metadata = { title: '=1+1', latitude: -33.856784 };
    const request = {
      entries: [createFileEntry('-5.txt', { metadata })],
      columnKeys: ['name', 'title', 'latitude'],
    };
    expect(
      await exportCellTypes('text.csv', request, '--infilter=CSV:44,34,76'),
    ).toEqual(['string', 'string', 'float']);
  });

  test('with semicolons has number cells in a German locale', async () => {
    const request = {
      entries: [createFileEntry('a,b.jpg', { metadata: { fNumber: 2.8 } })],
      columnKeys: ['name', 'fNumber'],
      settings: { csvDelimiter: ';' },
      region: { decimalSeparator: ',' },
    };
    const germanFilter = '--infilter=CSV:59,34,76,1,,1031';
    expect(await exportCellTypes('german.csv', request, germanFilter)).toEqual([
      'string',
      'float',
    ]);
  });
});
