import {
  DEFAULT_SORT,
  EMPTY_FILTER,
  queryEntries,
} from '../../src/catalogue/query';
import {
  createScannedEntry,
  createContent,
  getPaths,
} from '../../test/catalogueFixtures';

const getLocalTime = (day, hour) => new Date(2026, 8, day, hour).getTime();

const ENTRIES = [
  createScannedEntry('a.pdf', {
    sizeBytes: 10,
    modifiedAt: getLocalTime(1, 0),
  }),
  createScannedEntry('b.jpg', {
    sizeBytes: 20,
    modifiedAt: getLocalTime(2, 23),
  }),
  createScannedEntry('c.jpg', {
    sizeBytes: 30,
    modifiedAt: getLocalTime(3, 0),
  }),
  createScannedEntry('d.mp3', { sizeBytes: null, errorCode: 'accessDenied' }),
  createScannedEntry('e/'),
];

function filterPaths(rows, filter, changes) {
  const content = createContent(rows, changes);
  return getPaths(
    queryEntries(content, { ...EMPTY_FILTER, ...filter }, DEFAULT_SORT),
  );
}

describe('search', () => {
  test.each([
    ['Invoice_2023.pdf', 'invoice'],
    ['Invoice_2023.pdf', ' 2023  INVOICE '],
    ['Tax/2023/a.pdf', 'tax/2023'],
    ['Café.txt', 'CAFE'],
    ['cafe.txt', 'café'],
    ['Cafe\u0301s.txt', 'caf\u00e9s'],
    ['한글.txt'.normalize('NFD'), '한글'],
    ['Straße.txt', 'STRASSE'],
    ['Łódź Øresund.txt', 'lodz oresund'],
    ['İSTANBUL ılık.txt', 'istanbul ILIK'],
    ['ΟΔΌΣ.txt', 'οδος'],
    ['Отчёт Q1.txt', 'отчет q1'],
    ['ＡＢＣ.txt', 'abc'],
    ["Mum's.txt", 'mum’s'],
    ['שָׁלוֹם.txt', 'שלום'],
    ['x (1) [2]*.txt', '(1) [2]*'],
    ['🎉 party.txt', '🎉'],
  ])('finds "%s" by "%s"', (path, searchText) => {
    expect(filterPaths([path, 'zzz'], { searchText })).toEqual([path]);
  });

  test.each(['title', 'authors', 'tags'])('matches %s', columnKey => {
    const row = createScannedEntry('a', {
      metadata: { [columnKey]: 'Nocturne' },
    });
    expect(filterPaths([row, 'b'], { searchText: 'noct' })).toEqual(['a']);
  });

  test('does not match other columns', () => {
    const row = createScannedEntry('a', { metadata: { album: 'Nocturne' } });
    expect(filterPaths([row], { searchText: 'noct' })).toEqual([]);
  });

  test('needs every word', () => {
    expect(
      filterPaths(['one', 'one two', 'two'], { searchText: 'two one' }),
    ).toEqual(['one two']);
  });

  test('does not match across two rows or two cells', () => {
    const row = createScannedEntry('ab', { metadata: { title: 'cd' } });
    expect(filterPaths([row, 'ef'], { searchText: 'bc' })).toEqual([]);
    expect(filterPaths([row, 'ef'], { searchText: 'de' })).toEqual([]);
  });

  test('white space alone matches every row', () => {
    expect(filterPaths(['a', 'b'], { searchText: '  ' })).toEqual(['a', 'b']);
  });

  test('matches an edited value instead of the scanned one', () => {
    const rows = [createScannedEntry('a', { metadata: { title: 'Old' } })];
    const changes = { edits: { a: { title: 'Draft', name: 'Renamed' } } };
    expect(filterPaths(rows, { searchText: 'draft renamed' }, changes)).toEqual(
      ['a'],
    );
    expect(filterPaths(rows, { searchText: 'old' }, changes)).toEqual([]);
  });
});

test.each([
  ['nothing', {}, 'a.pdf b.jpg c.jpg d.mp3 e'],
  ['kinds', { kinds: ['pdf', 'directory'] }, 'a.pdf e'],
  [
    'an inclusive size range',
    { minSizeBytes: 20, maxSizeBytes: 30 },
    'b.jpg c.jpg',
  ],
  ['a maximum size, without blanks', { maxSizeBytes: 10 }, 'a.pdf'],
  [
    'a minimum size of 0, without blanks',
    { minSizeBytes: 0 },
    'a.pdf b.jpg c.jpg',
  ],
  [
    'dates, with both end days',
    { modifiedFrom: getLocalTime(1, 12), modifiedTo: getLocalTime(2, 12) },
    'a.pdf b.jpg',
  ],
  ['a first day only', { modifiedFrom: getLocalTime(3, 12) }, 'c.jpg'],
  ['warnings', { hasWarning: true }, 'd.mp3'],
  [
    'entry keys',
    { entryKeys: new Set(['c.jpg', 'a.pdf', 'gone']) },
    'a.pdf c.jpg',
  ],
  [
    'all active fields together',
    { searchText: '.', kinds: ['image'], maxSizeBytes: 25 },
    'b.jpg',
  ],
])('filters by %s', (_, filter, expectedPaths) => {
  expect(filterPaths(ENTRIES, filter).join(' ')).toBe(expectedPaths);
});

test.each([
  [{ kind: 'Video' }, { kinds: ['video'] }],
  [{ sizeBytes: 999 }, { minSizeBytes: 100 }],
  [{ modifiedAt: getLocalTime(20, 0) }, { modifiedFrom: getLocalTime(20, 9) }],
])('the edit %j drives the filter', (entryEdits, filter) => {
  const changes = { edits: { 'a.pdf': entryEdits } };
  expect(filterPaths(ENTRIES, filter, changes)).toEqual(['a.pdf']);
});

test('a removed row is never returned', () => {
  const filter = { entryKeys: new Set(['a.pdf', 'b.jpg']) };
  const changes = { removedKeys: ['a.pdf', 'gone'] };
  expect(filterPaths(ENTRIES, filter, changes)).toEqual(['b.jpg']);
});
