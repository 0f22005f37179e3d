import { getColumn } from '../../src/catalogue/columns';
import { createFormatter, DATE_FORMATS } from '../../src/catalogue/formatter';
import { REGIONS } from '../../test/catalogueFixtures';

const LOCAL_TIME = new Date(2026, 8, 2, 14, 3, 9).getTime();

function createTestFormatter({ region = 'uk', ...settings } = {}) {
  return createFormatter(
    { dateFormat: 'D MMM YYYY', sizeUnit: 'human', ...settings },
    REGIONS[region],
  );
}

describe('formatCell', () => {
  test.each([
    ['title', null, ''],
    ['sizeBytes', null, ''],
    ['serialNumber', '007', '007'],
    ['modifiedAt', LOCAL_TIME, '2 Sep 2026'],
    ['capturedAt', '2026-09-12T23:59:59-11:00', '12 Sep 2026'],
    ['sizeBytes', 2456789, '2.5 MB'],
    ['durationSeconds', 205.4, '3:25'],
    ['audioSampleRate', 44100, '44,100'],
    ['pageCount', 0, '0'],
    ['releaseYear', 1999, '1999'],
    ['isoSpeed', 12800, '12800'],
    ['longitude', -151.215297, '-151.215297'],
    ['fNumber', 1.7999999523, '1.8'],
  ])('shows %s %j as "%s"', (columnKey, value, expectedText) => {
    const { formatCell } = createTestFormatter();
    expect(formatCell(value, getColumn(columnKey))).toBe(expectedText);
  });

  test.each([
    ['germany', '1.234,5'],
    ['france', '1\u202f234,5'],
    ['switzerland', '1’234.5'],
  ])('uses the separators of %s', (region, expectedText) => {
    const { formatCell } = createTestFormatter({ region });
    expect(formatCell(1234.5, getColumn('widthDpi'))).toBe(expectedText);
  });
});

describe('formatInput', () => {
  test.each([
    ['title', null, ''],
    ['modifiedAt', LOCAL_TIME, '2 Sep 2026 14:03:09'],
    ['capturedAt', '2026-09-12T14:03:09', '12 Sep 2026 14:03:09'],
    [
      'capturedAt',
      '2026-09-12T14:03:09.5+09:00',
      '12 Sep 2026 14:03:09 +09:00',
    ],
    ['sizeBytes', 2456789, '2,456,789 bytes'],
    ['durationSeconds', 205.04, '3:25.04'],
    ['durationSeconds', 59.9999, '1:00'],
    ['audioSampleRate', 44100, '44100'],
    ['totalPixels', 12000000, '12,000,000'],
  ])('shows %s %j as "%s"', (columnKey, value, expectedText) => {
    const { formatInput } = createTestFormatter();
    expect(formatInput(value, getColumn(columnKey))).toBe(expectedText);
  });
});

test.each([
  [0, '0 bytes'],
  [1, '1 byte'],
  [999, '999 bytes'],
  [1000, '1 KB'],
  [12345, '12.3 KB'],
  [845200, '845 KB'],
  [999999, '1 MB'],
  [4700000000, '4.7 GB'],
])('formatSize shows %i bytes as %s', (bytes, expectedText) => {
  expect(createTestFormatter().formatSize(bytes)).toBe(expectedText);
});

test('formatSize shows exact bytes when that unit is chosen', () => {
  const { formatSize } = createTestFormatter({ sizeUnit: 'bytes' });
  expect(formatSize(2456789)).toBe('2,456,789 bytes');
});

test.each([
  [0, '0:00'],
  [59.6, '1:00'],
  [3723, '1:02:03'],
  [360000, '100:00:00'],
])('formatDuration shows %d seconds as %s', (seconds, expectedText) => {
  expect(createTestFormatter().formatDuration(seconds)).toBe(expectedText);
});

test('formatDate follows each date format', () => {
  const texts = DATE_FORMATS.map(dateFormat =>
    createTestFormatter({ dateFormat }).formatDate(LOCAL_TIME),
  );
  expect(texts).toEqual([
    '2 Sep 2026',
    'Sep 2, 2026',
    '02/09/2026',
    '09/02/2026',
    '02.09.2026',
    '2026-09-02',
  ]);
});

test.each([
  ['uk', '14:03'],
  ['us', '2:03 PM'],
])('formatTime follows the clock of region %s', (region, expectedText) => {
  expect(createTestFormatter({ region }).formatTime(LOCAL_TIME)).toBe(
    expectedText,
  );
});
