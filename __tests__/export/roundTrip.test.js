import fc from 'fast-check';
import {
  createTitledEntries,
  runExport,
  SPECIAL_TEXTS,
} from '../../test/exportFixtures';
import { readCsvRecords, readXlsxRecords } from '../../test/readExport';

const PROPERTY_OPTIONS = { seed: 20260912, numRuns: 40 };
const LONE_SURROGATE_TEXTS = ['\ud83d', 'a\udc00b', '\udc00\ud83d'];

const codeUnit = (min, max) =>
  fc.integer({ min, max }).map(unit => String.fromCharCode(unit));

const textArbitrary = fc.string({
  minLength: 1,
  unit: fc.oneof(
    fc.constantFrom(...SPECIAL_TEXTS),
    fc.constantFrom('_', '_x', '_x000D', '005F', '"', ',', ';', ' ', '\uffff'),
    codeUnit(0, 0x7f),
    codeUnit(0xd800, 0xdfff),
    fc.string({ unit: 'binary', maxLength: 3 }),
    fc.string({ unit: 'grapheme', maxLength: 3 }),
  ),
});
const titlesArbitrary = fc.array(
  textArbitrary.filter(text => text !== ''),
  { minLength: 20, maxLength: 60 },
);

function getExpectedCsvText(text) {
  const wellFormedText = text.toWellFormed();
  return /^[=+\-@\t\r]/.test(text) ? `'${wellFormedText}` : wellFormedText;
}

function exportTitles(titles, request) {
  return runExport({
    entries: createTitledEntries(titles),
    columnKeys: ['name', 'title', 'sizeBytes'],
    ...request,
  });
}

async function expectCsvRoundTrip(titles, csvDelimiter) {
  const request = { format: 'csv', settings: { csvDelimiter } };
  const { bytes } = await exportTitles(titles, request);
  const records = readCsvRecords(bytes, csvDelimiter);
  expect(records.map(record => record.Title)).toEqual(
    titles.map(getExpectedCsvText),
  );
}

async function expectXlsxRoundTrip(titles) {
  const { bytes } = await exportTitles(titles, { format: 'xlsx' });
  const records = await readXlsxRecords(bytes);
  expect(records.map(record => record.Title)).toEqual(titles);
}

describe.each([
  ['CSV with commas', titles => expectCsvRoundTrip(titles, ',')],
  ['CSV with semicolons', titles => expectCsvRoundTrip(titles, ';')],
  ['Excel', expectXlsxRoundTrip],
])('%s', (_, expectRoundTrip) => {
  test('preserves the special texts', () =>
    expectRoundTrip([...SPECIAL_TEXTS, ...LONE_SURROGATE_TEXTS]));

  test('preserves generated text', () =>
    fc.assert(
      fc.asyncProperty(titlesArbitrary, expectRoundTrip),
      PROPERTY_OPTIONS,
    ));

  test('preserves emoji across chunk boundaries', () => {
    // Random emoji do not compress, so the workbook also spans several chunks.
    const emoji = fc
      .integer({ min: 0x1f300, max: 0x1f6ff })
      .map(codePoint => String.fromCodePoint(codePoint));
    const titles = fc.sample(fc.string({ unit: emoji, minLength: 100 }), {
      ...PROPERTY_OPTIONS,
      numRuns: 2000,
    });
    return expectRoundTrip(titles);
  });
});
