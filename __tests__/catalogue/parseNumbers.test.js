import { getColumn } from '../../src/catalogue/columns';
import { parseCellInput } from '../../src/catalogue/parseCellInput';
import { REGIONS } from '../../test/catalogueFixtures';

const parseInput = (columnKey, text, region = 'uk') =>
  parseCellInput(text, getColumn(columnKey), {
    dateFormat: 'D MMM YYYY',
    region: REGIONS[region],
  });

test('text is kept exactly as typed', () => {
  expect(parseInput('title', ' 007 =É\n')).toEqual({ value: ' 007 =É\n' });
});

test.each(['title', 'pageCount', 'sizeBytes', 'modifiedAt'])(
  'white space blanks %s',
  columnKey => {
    expect(parseInput(columnKey, ' \u00a0\t')).toEqual({ value: null });
  },
);

test.each([
  ['pageCount', '  12 ', 12],
  ['pageCount', '+007', 7],
  ['pageCount', '12.0', 12],
  ['pageCount', '-0', 0],
  ['pageCount', '12,34,567', 1234567],
  ['pageCount', '١٢', 12],
  ['pageCount', '１２', 12],
  ['pageCount', '\u200e12', 12],
  ['trackNumber', '3/12', 3],
  ['audioBitRate', '320 kbps', 320],
  ['audioSampleRate', '44.1 kHz', 44100],
  ['pixelWidth', '1920px', 1920],
  ['isoSpeed', 'ISO 400', 400],
  ['fNumber', 'f/2.8', 2.8],
  ['fNumber', '.95', 0.95],
  ['fNumber', '2.', 2],
  ['focalLength', '50 mm', 50],
  ['sizeBytes', '2.5 MB', 2500000],
  ['sizeBytes', '2,5mb', 2500000],
  ['sizeBytes', '1.005 KB', 1005],
  ['sizeBytes', '1,500 KB', 1500000],
  ['sizeBytes', '2 GiB', 2147483648],
  ['sizeBytes', '1,024', 1024],
  ['durationSeconds', '3:25', 205],
  ['durationSeconds', '90:00', 5400],
  ['durationSeconds', '1:02:03.5', 3723.5],
  ['durationSeconds', '205.25', 205.25],
  ['durationSeconds', '3.25 s', 3.25],
  ['durationSeconds', '1h 2m 3s', 3723],
  ['durationSeconds', '1.5 hours', 5400],
  ['durationSeconds', '3 min 25 sec', 205],
  ['latitude', '\u221233.86', -33.86],
  ['latitude', '48,858', 48.858],
  ['latitude', '48.85837009999999', 48.85837],
  ['latitude', '33.86° S', -33.86],
  ['latitude', '48°51′30″N', 48.858333],
  ['longitude', 'W 122.5', -122.5],
])('%s accepts "%s"', (columnKey, text, value) => {
  expect(parseInput(columnKey, text)).toEqual({ value });
});

test.each([
  ['uk', '1,234', 1234],
  ['uk', '1.234', 1.234],
  ['uk', '1.234,5', 1234.5],
  ['germany', '1.234', 1234],
  ['germany', '1,234', 1.234],
  ['germany', '2.5', 2.5],
  ['germany', '0.125', 0.125],
  ['france', '1 234,5', 1234.5],
  ['switzerland', "1'234.5", 1234.5],
  ['egypt', '١٬٢٣٤٫٥', 1234.5],
  ['egypt', '1٫234', 1.234],
])('in %s "%s" is %d', (region, text, value) => {
  expect(parseInput('widthDpi', text, region)).toEqual({ value });
});

test.each([
  ['uk', 'audioSampleRate', '44.100'],
  ['uk', 'sizeBytes', '1.000 bytes'],
  ['germany', 'pageCount', '1,000'],
  ['france', 'widthDpi', '1.200'],
  ['switzerland', 'sizeBytes', '1,500 MB'],
])('in %s, %s "%s" is ambiguous', (region, columnKey, text) => {
  expect(parseInput(columnKey, text, region)).toEqual({
    errorCode: 'ambiguousNumber',
  });
});

test.each([
  ['pageCount', 'twelve', 'invalidInteger'],
  ['pageCount', '12abc', 'invalidInteger'],
  ['pageCount', '1.5', 'invalidInteger'],
  ['pageCount', '1 2', 'invalidInteger'],
  ['pageCount', '1e3', 'invalidInteger'],
  ['pageCount', '0x10', 'invalidInteger'],
  ['pageCount', '1 constructor', 'invalidInteger'],
  ['pageCount', '1'.repeat(100000), 'invalidInteger'],
  ['fNumber', '.', 'invalidNumber'],
  ['fNumber', '1.2.3', 'invalidNumber'],
  ['fNumber', 'Infinity', 'invalidNumber'],
  ['latitude', '12 E', 'invalidNumber'],
  ['latitude', '-12 S', 'invalidNumber'],
  ['latitude', '48.8, 2.3', 'invalidNumber'],
  ['sizeBytes', '2.5', 'invalidSize'],
  ['sizeBytes', '5 miles', 'invalidSize'],
  ['sizeBytes', 'MB', 'invalidSize'],
  ['durationSeconds', '3:75', 'invalidDuration'],
  ['durationSeconds', '1:75:00', 'invalidDuration'],
  ['durationSeconds', '3.25', 'invalidDuration'],
  ['durationSeconds', '3:', 'invalidDuration'],
  ['pageCount', '-1', 'outOfRange'],
  ['pageCount', '9007199254740993', 'outOfRange'],
  ['sizeBytes', '-2 MB', 'outOfRange'],
  ['releaseYear', '20266', 'outOfRange'],
  ['latitude', '90.1', 'outOfRange'],
  ['longitude', '181 W', 'outOfRange'],
])('%s refuses invalid input %#', (columnKey, text, errorCode) => {
  expect(parseInput(columnKey, text)).toEqual({ errorCode });
});
