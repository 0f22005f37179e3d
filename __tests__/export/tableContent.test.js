import { getColumn } from '../../src/catalogue/columns';
import { exportTable } from '../../src/export/exportTable';
import {
  createFileEntry,
  DEFAULT_SETTINGS,
  runExport,
} from '../../test/exportFixtures';
import { createFakeServices } from '../../test/fakes/fakeServices';
import { readCsvRows, readXlsxRows } from '../../test/readExport';

describe.each([
  ['csv', readCsvRows, value => String(value ?? '')],
  ['xlsx', readXlsxRows, value => value],
])('%s', (format, readRows, toReadValue) => {
  async function expectRows(bytes, expectedRows) {
    expect(await readRows(bytes)).toEqual(
      expectedRows.map(row => row.map(toReadValue)),
    );
  }

  test('holds the visible columns in their order', async () => {
    const { bytes } = await runExport({
      format,
      entries: [createFileEntry('docs/a.txt')],
      columnKeys: ['sizeBytes', 'relativePath', 'kind'],
    });
    await expectRows(bytes, [
      ['Size', 'Path', 'Kind'],
      [3, 'docs/a.txt', 'Documents'],
    ]);
  });

  test('holds the given rows in their order', async () => {
    const entries = ['c', 'a', 'b'].map(name => createFileEntry(name));
    const { bytes } = await runExport({ format, entries });
    await expectRows(bytes, [['Name'], ['c'], ['a'], ['b']]);
  });

  test('holds edited values, and values derived from them', async () => {
    const metadata = { title: 'Final', pixelWidth: 4, pixelHeight: 3 };
    const { bytes } = await runExport({
      format,
      entries: [createFileEntry('a.jpg', { metadata })],
      edits: new Map([['a.jpg', { title: 'Draft', pixelWidth: 10 }]]),
      columnKeys: ['title', 'dimensions', 'totalPixels'],
    });
    await expectRows(bytes, [
      ['Title', 'Dimensions', 'Total pixels'],
      ['Draft', '10 × 3', 30],
    ]);
  });

  test('has a blank for a blanked cell and for a hash not computed', async () => {
    const { bytes } = await runExport({
      format,
      entries: [createFileEntry('a.txt')],
      edits: new Map([['a.txt', { sizeBytes: null }]]),
      catalogue: { includeHashes: true, status: 'partial' },
      columnKeys: ['sizeBytes', 'md5', 'name'],
    });
    await expectRows(bytes, [
      ['Size', 'MD5', 'Name'],
      [null, null, 'a.txt'],
    ]);
  });

  test('holds any table given to exportTable', async () => {
    const { services, device } = createFakeServices();
    const resultColumn = { key: 'result', label: 'Result', type: 'text' };
    await exportTable({
      services,
      format,
      settings: DEFAULT_SETTINGS,
      table: {
        name: 'Holiday: check',
        description: 'Copy: Backup',
        columns: [resultColumn, getColumn('sizeBytes')],
        rows: [{ result: 'Changed', sizeBytes: 5 }],
        getValue: (row, column) => row[column.key],
      },
    });
    const [{ fileName, bytes }] = device.savedFiles;
    expect(fileName).toBe(`Holiday_ check.${format}`);
    await expectRows(bytes, [
      ['Result', 'Size'],
      ['Changed', 5],
    ]);
  });
});
