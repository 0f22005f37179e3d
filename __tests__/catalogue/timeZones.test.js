// Jest cannot change its own time zone, so each expression runs in a child process.
import { execFileSync } from 'node:child_process';
import { buildSync } from 'esbuild';

const SCRIPT = `
  import { getColumn } from '../../src/catalogue/columns';
  import { createFormatter } from '../../src/catalogue/formatter';
  import { parseCellInput } from '../../src/catalogue/parseCellInput';
  import { DEFAULT_SORT, EMPTY_FILTER, queryEntries } from '../../src/catalogue/query';
  import { createScannedEntry, createContent, getPaths, REGIONS } from '../../test/catalogueFixtures';

  const preferences = { dateFormat: 'YYYY-MM-DD', region: REGIONS.uk };
  const formatter = createFormatter(preferences, preferences.region);
  const parseInput = (key, text) => parseCellInput(text, getColumn(key), preferences);
  const operations = {
    parseInput,
    formatAndParse(key, value) {
      const input = formatter.formatInput(value, getColumn(key));
      return { cell: formatter.formatCell(value, getColumn(key)), input, ...parseInput(key, input) };
    },
    filterByDay(day, times) {
      const rows = times.map(time => createScannedEntry(time, { modifiedAt: Date.parse(time) }));
      const filter = { ...EMPTY_FILTER, modifiedFrom: Date.parse(day), modifiedTo: Date.parse(day) };
      return getPaths(queryEntries(createContent(rows), filter, DEFAULT_SORT));
    },
  };
  const [name, ...parameters] = JSON.parse(process.argv[2]);
  console.log(JSON.stringify(operations[name](...parameters)));`;

const bundle = buildSync({
  stdin: { contents: SCRIPT, resolveDir: __dirname },
  bundle: true,
  write: false,
}).outputFiles[0].text;

function callInTimeZone(timeZone, ...call) {
  const output = execFileSync(process.execPath, ['-', JSON.stringify(call)], {
    input: bundle,
    env: { TZ: timeZone },
  });
  return JSON.parse(output);
}

test.each([
  ['UTC', '2026-09-12T23:30:00Z', '2026-09-12 23:30:00'],
  ['Asia/Kathmandu', '2026-09-12T23:30:00Z', '2026-09-13 05:15:00'],
  ['Pacific/Pago_Pago', '2026-09-12T03:00:00Z', '2026-09-11 16:00:00'],
  // The first and second pass through an hour that repeats.
  ['Europe/London', '2026-10-25T00:30:00Z', '2026-10-25 01:30:00'],
  ['Europe/London', '2026-10-25T01:30:00Z', '2026-10-25 01:30:00 +00:00'],
  ['America/New_York', '2026-11-01T06:30:00Z', '2026-11-01 01:30:00 -05:00'],
])(
  'in %s the file date %s shows as %s and parses back',
  (zone, instant, input) => {
    const value = Date.parse(instant);
    expect(callInTimeZone(zone, 'formatAndParse', 'modifiedAt', value)).toEqual(
      {
        cell: input.slice(0, 10),
        input,
        value,
      },
    );
  },
);

test.each([
  ['Pacific/Kiritimati', '2026-09-12T23:59:59'],
  // Times that daylight saving skips in these zones.
  ['Europe/London', '2026-03-29T01:30:00'],
  ['America/New_York', '2026-03-08T02:30:00'],
  ['Pacific/Apia', '2011-12-30T12:00:00'],
])('in %s the date taken %s does not shift', (zone, value) => {
  expect(callInTimeZone(zone, 'formatAndParse', 'capturedAt', value)).toEqual({
    cell: value.slice(0, 10),
    input: value.replace('T', ' '),
    value,
  });
});

test.each([
  ['Europe/London', '2026-03-29 01:30'],
  ['Pacific/Apia', '2011-12-30 12:00'],
])('in %s the skipped time %s is refused as a file date', (zone, text) => {
  expect(callInTimeZone(zone, 'parseInput', 'modifiedAt', text)).toEqual({
    errorCode: 'invalidDate',
  });
});

test('a day whose midnight is skipped starts at its first instant', () => {
  expect(
    callInTimeZone(
      'America/Santiago',
      'parseInput',
      'modifiedAt',
      '2026-09-06',
    ),
  ).toEqual({ value: Date.parse('2026-09-06T01:00:00-03:00') });
});

test.each([
  ['Asia/Tokyo', '2026-09-12T00:00:00+09:00', 24],
  ['Europe/London', '2026-03-29T00:00:00+00:00', 23],
  ['America/New_York', '2026-11-01T00:00:00-04:00', 25],
])(
  'in %s a date range covers the local day from %s, of %i hours',
  (zone, start, hourCount) => {
    const dayLength = hourCount * 3600000;
    const [before, first, noon, last, after] = [
      -1,
      0,
      dayLength / 2,
      dayLength - 1,
      dayLength,
    ].map(offset => new Date(Date.parse(start) + offset).toISOString());
    expect(
      callInTimeZone(zone, 'filterByDay', noon, [before, first, last, after]),
    ).toEqual([first, last]);
  },
);
