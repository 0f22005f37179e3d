import ExcelJS from 'exceljs';
import { COLUMN_KEYS, COLUMNS } from '../../src/catalogue/columns';
import { DATE_FORMATS } from '../../src/catalogue/formatter';
import {
  createFileEntry,
  createNumberedEntries,
  createTitledEntries,
  runExport,
} from '../../test/exportFixtures';
import {
  readFrozenRowCount,
  readXlsxAttributes,
  readXlsxParts,
  readXlsxRows,
} from '../../test/readExport';

const SHEET_PATH = 'xl/worksheets/sheet1.xml';
const CAPTURED_AT = '2026-09-12T14:03:09';

async function exportBytes(request) {
  return (await runExport({ format: 'xlsx', entries: [], ...request })).bytes;
}

async function exportWorkbook(request) {
  return new ExcelJS.Workbook().xlsx.load(await exportBytes(request));
}

function createCellRequest(columnKey, value) {
  const fields = { [columnKey]: value, metadata: { [columnKey]: value } };
  return {
    entries: [createFileEntry('a.txt', fields)],
    columnKeys: [columnKey],
  };
}

async function exportCell(columnKey, value, request) {
  const workbook = await exportWorkbook({
    ...createCellRequest(columnKey, value),
    ...request,
  });
  return workbook.worksheets[0].getCell('A2');
}

async function exportTitle(title) {
  const bytes = await exportBytes(createCellRequest('title', title));
  return (await readXlsxRows(bytes))[1][0];
}

async function exportTitleWidth(titles) {
  const workbook = await exportWorkbook({
    entries: createTitledEntries(titles),
    columnKeys: ['title'],
  });
  return workbook.worksheets[0].getColumn(1).width;
}

describe('header', () => {
  test('holds the labels of all 55 columns', async () => {
    const bytes = await exportBytes({ columnKeys: COLUMN_KEYS });
    expect(await readXlsxRows(bytes)).toEqual([
      COLUMNS.map(column => column.label),
    ]);
  });

  test('is bold', async () => {
    const workbook = await exportWorkbook();
    expect(workbook.worksheets[0].getCell('A1').font.bold).toBe(true);
  });

  test('is frozen', async () => {
    expect(readFrozenRowCount(await exportBytes())).toBe(1);
  });

  test('has an autofilter over every row and column', async () => {
    const bytes = await exportBytes({
      entries: createNumberedEntries(3),
      columnKeys: COLUMN_KEYS,
    });
    expect(readXlsxAttributes(bytes, SHEET_PATH, 'autoFilter')).toEqual([
      { ref: 'A1:BC4' },
    ]);
  });
});

describe('column width', () => {
  test('fits the longest value, wherever it is', async () => {
    const titles = [...Array(3000).fill('a'), 'a'.repeat(40)];
    const width = await exportTitleWidth(titles);
    expect(width).toBeGreaterThan(40);
    expect(width).toBeLessThan(50);
  });

  test('counts an East Asian character twice', async () => {
    expect(await exportTitleWidth(['写'.repeat(20)])).toBeGreaterThan(40);
  });

  test('stops at 80', async () => {
    expect(await exportTitleWidth(['a'.repeat(500)])).toBe(80);
  });
});

describe('text', () => {
  test.each(['007', '1E5', '=1+1', '+1', '-5.txt', '@a'])(
    '%j is a text cell',
    async title => {
      const cell = await exportCell('title', title);
      expect(cell).toMatchObject({
        type: ExcelJS.ValueType.String,
        value: title,
        numFmt: '@',
      });
    },
  );

  test.each([
    ['a\u0001b', '<t>a_x0001_b</t>'],
    ['a\rb', '<t>a_x000D_b</t>'],
    ['a\ud800', '<t>a_xD800_</t>'],
    ['a\uffff', '<t>a_xFFFF_</t>'],
    ['_x0041_', '<t>_x005F_x0041_</t>'],
    ['IMG_x.jpg', '<t>IMG_x.jpg</t>'],
    [' a', '<t xml:space="preserve"> a</t>'],
    ['a ', '<t xml:space="preserve">a </t>'],
    ['a\nb', '<t xml:space="preserve">a\nb</t>'],
    ['😀', '<t>😀</t>'],
  ])('%j is stored as %j', async (title, expected) => {
    const parts = readXlsxParts(
      await exportBytes(createCellRequest('title', title)),
    );
    expect(new TextDecoder().decode(parts['xl/sharedStrings.xml'])).toContain(
      expected,
    );
  });

  test('of 32,767 characters is kept whole', async () => {
    const title = 'a'.repeat(32767);
    expect(await exportTitle(title)).toBe(title);
  });

  test('of 32,768 characters is cut with an ellipsis', async () => {
    expect(await exportTitle('a'.repeat(32768))).toBe(`${'a'.repeat(32766)}…`);
  });

  test('is not cut inside an emoji', async () => {
    const prefix = 'a'.repeat(32765);
    expect(await exportTitle(`${prefix}😀😀`)).toBe(`${prefix}…`);
  });
});

describe('numbers', () => {
  test.each([
    ['sizeBytes', 2500000, '#,##0'],
    ['sizeBytes', 0, '#,##0'],
    ['audioSampleRate', 44100, undefined],
    ['releaseYear', 1999, undefined],
    ['latitude', -33.856784, undefined],
  ])('%s %d is a number cell', async (columnKey, value, numberFormat) => {
    const cell = await exportCell(columnKey, value);
    expect([cell.value, cell.numFmt]).toEqual([value, numberFormat]);
  });

  test.each([
    [999, '0 "B"'],
    [1000, '0.0, "KB"'],
    [2500000, '0.0,, "MB"'],
    [4e9, '0.0,,, "GB"'],
    [4e15, '#,##0.0,,,, "TB"'],
  ])('%d bytes keep their value under the format %s', async (value, numFmt) => {
    const request = { settings: { sizeUnit: 'human' } };
    expect(await exportCell('sizeBytes', value, request)).toMatchObject({
      value,
      numFmt,
    });
  });

  test('a duration is a time cell', async () => {
    const cell = await exportCell('durationSeconds', 205);
    expect(cell.numFmt).toBe('[h]:mm:ss');
    expect(cell.value.toISOString()).toBe('1899-12-30T00:03:25.000Z');
  });
});

describe('dates', () => {
  const NUMBER_FORMATS = {
    'D MMM YYYY': 'd\\ mmm\\ yyyy\\ hh:mm:ss',
    'MMM D, YYYY': 'mmm\\ d\\,\\ yyyy\\ hh:mm:ss',
    'DD/MM/YYYY': 'dd\\/mm\\/yyyy\\ hh:mm:ss',
    'MM/DD/YYYY': 'mm\\/dd\\/yyyy\\ hh:mm:ss',
    'DD.MM.YYYY': 'dd\\.mm\\.yyyy\\ hh:mm:ss',
    'YYYY-MM-DD': 'yyyy\\-mm\\-dd\\ hh:mm:ss',
  };

  async function exportFormatCodes(request) {
    const bytes = await exportBytes({
      ...createCellRequest('capturedAt', CAPTURED_AT),
      ...request,
    });
    return readXlsxAttributes(bytes, 'xl/styles.xml', 'numFmt').map(
      numFmt => numFmt.formatCode,
    );
  }

  test.each(DATE_FORMATS)('use the setting %s', async dateFormat => {
    expect(await exportFormatCodes({ settings: { dateFormat } })).toEqual([
      NUMBER_FORMATS[dateFormat],
    ]);
  });

  test("use the region's 12-hour clock", async () => {
    const request = { region: { uses24HourClock: false } };
    expect(await exportFormatCodes(request)).toEqual([
      'd\\ mmm\\ yyyy\\ h:mm:ss AM/PM',
    ]);
  });

  test("before Excel's calendar become ISO 8601 text", async () => {
    const cell = await exportCell('capturedAt', '1888-10-14T10:00:00');
    expect(cell.value).toBe('1888-10-14T10:00:00');
  });
});

describe('workbook', () => {
  test('records the source, scan time and time zone', async () => {
    const scannedAt = Date.UTC(2026, 8, 12, 12);
    const workbook = await exportWorkbook({
      catalogue: { scannedAt },
      region: { timeZone: 'Europe/London' },
    });
    const [source, scanTime, timeZone] = workbook.description.split('\n');
    expect(source).toBe('Source: Pictures / Holiday');
    expect(Date.parse(scanTime.replace('Scanned: ', ''))).toBe(scannedAt);
    expect(timeZone).toBe('Time zone: Europe/London');
  });

  test.each([
    ['Holiday', 'Holiday'],
    ['a/b\\c?d*e[f]g:h', 'a_b_c_d_e_f_g_h'],
    ["'quoted'", 'quoted'],
    ['HISTORY', 'HISTORY_'],
    ["'", 'List'],
    ['a'.repeat(80), 'a'.repeat(31)],
    [`${'a'.repeat(30)}😀`, 'a'.repeat(30)],
    [`${'a'.repeat(30)}'s photos`, 'a'.repeat(30)],
    ['R&D <2026>', 'R&D <2026>'],
  ])('of the list %j has one sheet, %j', async (name, expected) => {
    const workbook = await exportWorkbook({ catalogue: { name } });
    expect(workbook.worksheets.map(sheet => sheet.name)).toEqual([expected]);
  });
});
