import { generateEntries } from '../../benchmarks/support/generateEntries';
import { COLUMN_KEYS } from '../../src/catalogue/columns';
import {
  createFileEntry,
  createTitledEntries,
  SPECIAL_TEXTS,
  THUMBNAIL_OPTIONS,
} from '../exportFixtures';
import { LOCAL_TIMES_BY_ZONE } from '../exportTimeZones';
import { readCsvRecords, readXlsxParts, readXlsxRecords } from '../readExport';
import runExportsOnNode from './export.entry';
import { runOnHermes } from './runOnHermes';

const entryPath = require.resolve('./export.entry');

const LARGE_REQUEST = {
  entries: [
    ...createTitledEntries([...SPECIAL_TEXTS, '\0\ud800a\udc00\uffff']),
    ...generateEntries(600, { includeHashes: true }),
  ],
  columnKeys: COLUMN_KEYS,
  options: THUMBNAIL_OPTIONS,
  settings: { sizeUnit: 'human' },
};

async function exportOnBothEngines(format) {
  const input = [{ ...LARGE_REQUEST, format }];
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  const [hermesBytes] = await runOnHermes({ entryPath, input, timeZone });
  const [nodeBytes] = await runExportsOnNode({ input });
  return { hermesBytes, nodeBytes };
}

const toByteString = bytes => Buffer.from(bytes).toString('latin1');

/** Leaves out the document properties, which hold the time of the export. */
function readContentParts(bytes) {
  return Object.entries(readXlsxParts(bytes))
    .filter(([path]) => path !== 'docProps/core.xml')
    .map(([path, partBytes]) => [path, toByteString(partBytes)]);
}

test.each(['csv', 'sha256'])('writes the same %s as Node', async format => {
  const { hermesBytes, nodeBytes } = await exportOnBothEngines(format);
  expect(toByteString(hermesBytes)).toBe(toByteString(nodeBytes));
});

test('writes the same workbook with thumbnails as Node', async () => {
  const { hermesBytes, nodeBytes } = await exportOnBothEngines('xlsx');
  expect(readContentParts(hermesBytes)).toEqual(readContentParts(nodeBytes));
});

test.each(Object.entries(LOCAL_TIMES_BY_ZONE))(
  'writes local times in %s',
  async (timeZone, localTimesByInstant) => {
    const entries = Object.keys(localTimesByInstant).map(instant =>
      createFileEntry('a.txt', { modifiedAt: Date.parse(instant) }),
    );
    const input = ['csv', 'xlsx'].map(format => ({
      format,
      entries,
      columnKeys: ['modifiedAt'],
    }));
    const [csv, xlsx] = await runOnHermes({ entryPath, input, timeZone });

    const localTimes = Object.values(localTimesByInstant);
    expect(readCsvRecords(csv).flatMap(Object.values)).toEqual(localTimes);
    expect((await readXlsxRecords(xlsx)).flatMap(Object.values)).toEqual(
      localTimes.map(localTime => new Date(`${localTime.slice(0, 19)}Z`)),
    );
  },
);
