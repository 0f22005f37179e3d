import { getColumn } from '../../src/catalogue/columns';
import { parseCellInput } from '../../src/catalogue/parseCellInput';
import { REGIONS } from '../../test/catalogueFixtures';

const parseInput = (columnKey, text, dateFormat = 'D MMM YYYY') =>
  parseCellInput(text, getColumn(columnKey), {
    dateFormat,
    region: REGIONS.uk,
  });

test.each([
  ' 2026-09-02 ',
  '2026/9/2',
  '20260902',
  '2 Sep 2026',
  '02-SEP-2026',
  '2nd September 2026',
  '2. Sept. 2026',
  'Sep 2, 2026',
  'september 2nd 2026',
])('"%s" is accepted under any date format', text => {
  expect(parseInput('capturedAt', text, 'MM/DD/YYYY')).toEqual({
    value: '2026-09-02T00:00:00',
  });
});

test.each([
  ['2026-09-12T14:03:09', '14:03:09'],
  ['2026-09-12T14:03:09.250Z', '14:03:09+00:00'],
  ['2026-09-12T14:03:09-0330', '14:03:09-03:30'],
  ['2026-09-12 14:03 +09', '14:03:00+09:00'],
  ['20260912T140309', '14:03:09'],
  ['2026:09:12 14:03:09', '14:03:09'],
  ['12 Sep 2026, 14.03', '14:03:00'],
  ['12 Sep 2026 at 2:03\u202fPM', '14:03:00'],
  ['12 Sep 2026 2pm', '14:00:00'],
  ['12 Sep 2026 12:30 a.m.', '00:30:00'],
  ['12 Sep 2026 12:30 PM', '12:30:00'],
])('the time of "%s" is %s', (text, expectedTime) => {
  expect(parseInput('capturedAt', text)).toEqual({
    value: `2026-09-12T${expectedTime}`,
  });
});

test.each([
  ['DD/MM/YYYY', '3/4/2026', '2026-04-03'],
  ['DD.MM.YYYY', '03/04/2026', '2026-04-03'],
  ['DD.MM.YYYY', '3. 4. 2026', '2026-04-03'],
  ['MM/DD/YYYY', '03-04-2026', '2026-03-04'],
  ['YYYY-MM-DD', '25/04/2026', '2026-04-25'],
  ['YYYY-MM-DD', '04/25/2026', '2026-04-25'],
  ['D MMM YYYY', '04/04/2026', '2026-04-04'],
  ['D MMM YYYY', '03.04.2026', '2026-04-03'],
  ['YYYY-MM-DD', '03.04.2026', '2026-04-03'],
])('under %s, "%s" is %s', (dateFormat, text, expectedDay) => {
  expect(parseInput('capturedAt', text, dateFormat)).toEqual({
    value: `${expectedDay}T00:00:00`,
  });
});

test.each([
  ['D MMM YYYY', '03/04/2026'],
  ['YYYY-MM-DD', '03/04/2026'],
  ['MM/DD/YYYY', '03.04.2026'],
  ['MMM D, YYYY', '03.04.2026'],
  ['DD/MM/YYYY', '03/04/26'],
  ['D MMM YYYY', '3 Apr 26'],
])('under %s, "%s" is ambiguous', (dateFormat, text) => {
  expect(parseInput('modifiedAt', text, dateFormat)).toEqual({
    errorCode: 'ambiguousDate',
  });
});

test.each([
  'yesterday',
  '2026',
  '202611',
  '12 Sep',
  '12 Sep 202',
  '12 Sepia 2026',
  '2026-02-29',
  '2026-13-01',
  '25/04/2026',
  '2026-09-12 14',
  '2026-09-12 24:00',
  '2026-09-12 14:60',
  '2026-09-12 14:03 pm',
  '2026-09-12 14:03 +25:00',
  '2026-09-12 soon',
])('under MM/DD/YYYY, "%s" is invalid', text => {
  expect(parseInput('modifiedAt', text, 'MM/DD/YYYY')).toEqual({
    errorCode: 'invalidDate',
  });
});

test('a year before 1000 is out of range', () => {
  expect(parseInput('modifiedAt', '0026-09-12')).toEqual({
    errorCode: 'outOfRange',
  });
});

test('a file date without an offset is local time', () => {
  expect(parseInput('modifiedAt', '12 Sep 2026 14:03')).toEqual({
    value: new Date(2026, 8, 12, 14, 3).getTime(),
  });
});

test('a file date with an offset is that instant', () => {
  expect(parseInput('modifiedAt', '2026-09-12T14:03:09+09:00')).toEqual({
    value: Date.UTC(2026, 8, 12, 5, 3, 9),
  });
});
