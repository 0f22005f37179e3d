import { getTotalSize, summarizeEntries } from '../../src/catalogue/summary';
import { createScannedEntry, getPaths } from '../../test/catalogueFixtures';

const NO_EDITS = new Map();
const ENTRIES = [
  createScannedEntry('Docs/', { modifiedAt: 1 }),
  createScannedEntry('Docs/a.pdf', {
    sizeBytes: 10,
    modifiedAt: 500,
    metadata: { pageCount: 3 },
  }),
  createScannedEntry('Docs/Old/b.pdf', {
    sizeBytes: 20,
    modifiedAt: 100,
    metadata: { pageCount: 4 },
  }),
  createScannedEntry('Music/c.mp3', {
    sizeBytes: 50,
    modifiedAt: 900,
    metadata: { durationSeconds: 60.5 },
  }),
  createScannedEntry('unreadable.mp3', { sizeBytes: null }),
];

test('counts files and directories apart', () => {
  expect(summarizeEntries(ENTRIES, NO_EDITS)).toMatchObject({
    fileCount: 4,
    directoryCount: 1,
  });
});

test('totals size, pages and duration', () => {
  expect(summarizeEntries(ENTRIES, NO_EDITS)).toMatchObject({
    totalSizeBytes: 80,
    pageCount: 7,
    durationSeconds: 60.5,
  });
});

test('lists the kinds present, largest first', () => {
  expect(summarizeEntries(ENTRIES, NO_EDITS).kinds).toEqual([
    { kind: 'audio', count: 2, sizeBytes: 50 },
    { kind: 'pdf', count: 2, sizeBytes: 30 },
  ]);
});

test('the date range covers the files only', () => {
  expect(summarizeEntries(ENTRIES, NO_EDITS)).toMatchObject({
    earliestModifiedAt: 100,
    latestModifiedAt: 900,
  });
});

test('a top-level directory includes everything below it', () => {
  expect(summarizeEntries(ENTRIES, NO_EDITS).largestDirectories).toEqual([
    { relativePath: 'Music', sizeBytes: 50, fileCount: 1 },
    { relativePath: 'Docs', sizeBytes: 30, fileCount: 2 },
  ]);
});

test('lists the five largest files', () => {
  const entries = [3, 9, 1, 7, 5, 8, 2].map(sizeBytes =>
    createScannedEntry(`${sizeBytes}`, { sizeBytes }),
  );
  const { largestEntries } = summarizeEntries(entries, NO_EDITS);
  expect(getPaths(largestEntries)).toEqual(['9', '8', '7', '5', '3']);
});

test('edited values drive the summary', () => {
  const edits = new Map([
    ['Docs/a.pdf', { sizeBytes: 1000, kind: 'Images', pageCount: null }],
  ]);
  const summary = summarizeEntries(ENTRIES, edits);
  expect(summary).toMatchObject({ totalSizeBytes: 1070, pageCount: 4 });
  expect(summary.kinds[0]).toEqual({
    kind: 'image',
    count: 1,
    sizeBytes: 1000,
  });
});

test('no rows give zero totals and no dates', () => {
  expect(summarizeEntries([], NO_EDITS)).toMatchObject({
    fileCount: 0,
    totalSizeBytes: 0,
    kinds: [],
    earliestModifiedAt: null,
    largestEntries: [],
  });
});

test('getTotalSize follows edits', () => {
  const edits = new Map([['Music/c.mp3', { sizeBytes: null }]]);
  expect(getTotalSize(ENTRIES, edits)).toBe(30);
});
