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

function sortPaths(rows, sort, changes) {
  const content = createContent(rows, changes);
  return getPaths(
    queryEntries(content, EMPTY_FILTER, { ...DEFAULT_SORT, ...sort }),
  );
}

/** Returns rows named a, b, c… that hold `values` in one metadata column. */
function createEntriesWithValues(columnKey, values) {
  return values.map((value, index) =>
    createScannedEntry('abcdef'[index], { metadata: { [columnKey]: value } }),
  );
}

test.each([
  ['numbers by value', ['f0', 'f1', 'f2', 'f09', 'f10', 'f100']],
  ['each number of a name', ['v1.9', 'v1.10', 'v2.1']],
  [
    'numbers past 2^53',
    ['9007199254740992', '9007199254740993', '1'.repeat(60)],
  ],
  ['digits before letters', ['9', '10', 'a']],
  ['letters without regard to case', ['apple', 'Banana', 'cherry']],
  [
    'accented letters with their base',
    ['eagle', 'Éclair', 'ezra', 'Ørsted', 'zoo'],
  ],
  [
    'a directory directly before its contents',
    ['a/', 'a/2/', 'a/2/x', 'a/10', 'a b', 'a-b/', 'a-b/x', 'a.txt'],
  ],
  ['contents whose directories have no row', ['a/2/x', 'a/10/x', 'a b/x']],
  [
    'directories that differ only in case apart',
    ['Photos/', 'Photos/a', 'Photos/c', 'photos/', 'photos/b'],
  ],
])('the default order puts %s', (_, orderedPaths) => {
  expect(sortPaths([...orderedPaths].reverse())).toEqual(
    orderedPaths.map(path => path.replace(/\/$/, '')),
  );
});

test('the descending path order keeps directory contents together', () => {
  const rows = ['a/1', 'a b', 'a/2', 'b'];
  expect(sortPaths(rows, { isDescending: true })).toEqual([
    'b',
    'a b',
    'a/2',
    'a/1',
  ]);
});

test.each([
  ['title', ['Track 10', 'track 2', 'Étude']],
  ['latitude', [10, -2.5, -30]],
  [
    'capturedAt',
    ['2026-09-12T15:00:00+09:00', '2026-09-12T14:00:00', '2025-12-31T23:00:00'],
  ],
])('sorts %s by its type', (columnKey, descendingValues) => {
  const rows = createEntriesWithValues(columnKey, descendingValues);
  expect(sortPaths(rows, { columnKey })).toEqual(['c', 'b', 'a']);
});

test('sorts hashes character by character', () => {
  const rows = [
    createScannedEntry('a', { md5: '2fff' }),
    createScannedEntry('b', { md5: '10aa' }),
  ];
  expect(sortPaths(rows, { columnKey: 'md5' })).toEqual(['b', 'a']);
});

test.each([
  [false, ['d', 'b', 'a', 'c']],
  [true, ['b', 'd', 'a', 'c']],
])(
  'blanks come last when isDescending is %s',
  (isDescending, expectedPaths) => {
    const rows = createEntriesWithValues('pageCount', [
      undefined,
      5,
      undefined,
      0,
    ]);
    expect(sortPaths(rows, { columnKey: 'pageCount', isDescending })).toEqual(
      expectedPaths,
    );
  },
);

test('equal cells are in path order', () => {
  expect(
    sortPaths(['10.jpg', 'a.mp3', '2.jpg'], { columnKey: 'kind' }),
  ).toEqual(['a.mp3', '2.jpg', '10.jpg']);
});

test('an edited value sorts with the type of its column', () => {
  const rows = createEntriesWithValues('pageCount', [1, 9, 20]);
  const changes = { edits: { a: { pageCount: 10 } } };
  expect(sortPaths(rows, { columnKey: 'pageCount' }, changes)).toEqual([
    'b',
    'a',
    'c',
  ]);
});

test('an edited name does not move a row in the path order', () => {
  expect(sortPaths(['a', 'b'], {}, { edits: { a: { name: 'z' } } })).toEqual([
    'a',
    'b',
  ]);
});
