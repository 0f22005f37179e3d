// Jest cannot change its own time zone, so each export runs in a child process.
import { execFileSync } from 'node:child_process';
import { build } from 'esbuild';
import { createFileEntry } from '../../test/exportFixtures';
import { LOCAL_TIMES_BY_ZONE } from '../../test/exportTimeZones';
import { readCsvRecords, readXlsxRecords } from '../../test/readExport';

const EXPORT_SCRIPT = `
  import { runExport } from '../../test/exportFixtures';
  runExport(JSON.parse(process.env.EXPORT_REQUEST)).then(({ bytes }) =>
    process.stdout.write(bytes),
  );`;
const CAPTURE_TIMES = [
  '2026-09-12T14:03:09',
  '2026-09-12T14:03:09+09:00',
  // Skipped by daylight saving in London and in New York.
  '2026-03-29T01:30:00',
  '2026-03-08T02:30:00',
];

let bundle;

beforeAll(async () => {
  const { outputFiles } = await build({
    stdin: { contents: EXPORT_SCRIPT, resolveDir: __dirname },
    bundle: true,
    platform: 'node',
    write: false,
  });
  bundle = outputFiles[0].text;
});

function exportInTimeZone(timeZone, request) {
  return execFileSync(process.execPath, ['--input-type=commonjs'], {
    input: bundle,
    env: { TZ: timeZone, EXPORT_REQUEST: JSON.stringify(request) },
  });
}

const toCellDate = localTime => new Date(`${localTime.slice(0, 19)}Z`);

describe.each(Object.entries(LOCAL_TIMES_BY_ZONE))(
  'in %s',
  (timeZone, localTimesByInstant) => {
    const localTimes = Object.values(localTimesByInstant);
    const fileDateRequest = {
      columnKeys: ['modifiedAt'],
      entries: Object.keys(localTimesByInstant).map(instant =>
        createFileEntry('a.txt', { modifiedAt: Date.parse(instant) }),
      ),
    };
    const captureRequest = {
      columnKeys: ['capturedAt'],
      entries: CAPTURE_TIMES.map(capturedAt =>
        createFileEntry('a.jpg', { metadata: { capturedAt } }),
      ),
    };

    async function exportColumn(format, request) {
      const bytes = exportInTimeZone(timeZone, { format, ...request });
      const readRecords = format === 'csv' ? readCsvRecords : readXlsxRecords;
      return (await readRecords(bytes)).flatMap(Object.values);
    }

    test('CSV has file dates in local time with the offset', async () => {
      expect(await exportColumn('csv', fileDateRequest)).toEqual(localTimes);
    });

    test('Excel has file dates as date cells in local time', async () => {
      expect(await exportColumn('xlsx', fileDateRequest)).toEqual(
        localTimes.map(toCellDate),
      );
    });

    test('CSV has Date taken as recorded', async () => {
      expect(await exportColumn('csv', captureRequest)).toEqual(CAPTURE_TIMES);
    });

    test("Excel has Date taken in the camera's time", async () => {
      expect(await exportColumn('xlsx', captureRequest)).toEqual(
        CAPTURE_TIMES.map(toCellDate),
      );
    });
  },
);
