import fc from 'fast-check';
import { generateContent } from '../../benchmarks/support/generateEntries';
import {
  DEFAULT_SORT,
  EMPTY_FILTER,
  prepareQuery,
  queryEntries,
} from '../../src/catalogue/query';
import { yieldToEventLoop } from '../../src/runtime/timeSlicer';
import {
  createScannedEntry,
  createContent,
  getPaths,
  PROPERTY_OPTIONS,
} from '../../test/catalogueFixtures';

const TITLE_SORT = { columnKey: 'title', isDescending: false };

function queryWithoutCaches(content, filter, sort) {
  return queryEntries(
    { ...content, entries: [...content.entries] },
    filter,
    sort,
  );
}

function applyEdit(content, key, entryEdits) {
  const edits = new Map(content.edits);
  if (entryEdits === null) {
    edits.delete(key);
  } else {
    edits.set(key, entryEdits);
  }
  return { ...content, edits };
}

/** Makes every time slice expire at once. */
function useFastClock() {
  let time = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => (time += 1000));
}

afterEach(() => jest.restoreAllMocks());

test('after any edits a cached query equals a fresh one', () => {
  const nameArbitrary = fc.constantFrom(
    'a',
    'A',
    'á',
    'a b',
    '0',
    '2',
    '02',
    '10',
  );
  const pathArbitrary = fc
    .array(nameArbitrary, { minLength: 1, maxLength: 3 })
    .map(names => names.join('/'));
  const rowsArbitrary = fc.uniqueArray(
    fc
      .tuple(pathArbitrary, fc.constantFrom('', '/'))
      .map(parts => createScannedEntry(parts.join(''))),
    { selector: row => row.key, minLength: 1, maxLength: 30, size: 'max' },
  );
  const entryEditsArbitrary = fc.record(
    {
      name: fc.option(nameArbitrary),
      relativePath: fc.option(
        fc.oneof(pathArbitrary, fc.constantFrom('/a', 'a/', 'a//2')),
      ),
      title: fc.option(nameArbitrary),
      sizeBytes: fc.option(fc.nat(200)),
    },
    { requiredKeys: [] },
  );
  const stepArbitrary = fc.record({
    rowNumber: fc.nat(),
    entryEdits: fc.option(entryEditsArbitrary),
    searchText: fc.constantFrom('', 'b', '2'),
    minSizeBytes: fc.constantFrom(null, 100),
    columnKey: fc.constantFrom('relativePath', 'name', 'title', 'sizeBytes'),
    isDescending: fc.boolean(),
  });

  fc.assert(
    fc.property(rowsArbitrary, fc.array(stepArbitrary), (rows, steps) => {
      let content = createContent(rows);
      for (const {
        rowNumber,
        entryEdits,
        columnKey,
        isDescending,
        ...fields
      } of steps) {
        content = applyEdit(
          content,
          rows[rowNumber % rows.length].key,
          entryEdits,
        );
        const query = [
          { ...EMPTY_FILTER, ...fields },
          { columnKey, isDescending },
        ];
        expect(getPaths(queryEntries(content, ...query))).toEqual(
          getPaths(queryWithoutCaches(content, ...query)),
        );
      }
    }),
    PROPERTY_OPTIONS,
  );
});

test('a query follows edits to many rows at once', () => {
  const content = generateContent(200);
  queryEntries(content, EMPTY_FILTER, TITLE_SORT);
  const edits = new Map(
    content.entries.map((entry, index) => [
      entry.key,
      { title: `Item ${index}` },
    ]),
  );
  expect(queryEntries({ ...content, edits }, EMPTY_FILTER, TITLE_SORT)).toEqual(
    content.entries,
  );
});

test('after an edit, a prepared query does not read most rows again', async () => {
  const content = generateContent(1000);
  await prepareQuery(content, TITLE_SORT);
  const readKeys = new Set();
  for (const entry of content.entries) {
    const { metadata } = entry;
    Object.defineProperty(entry, 'metadata', {
      get() {
        readKeys.add(entry.key);
        return metadata;
      },
    });
  }
  const editedContent = applyEdit(content, content.entries[0].key, {
    title: 'Xyzzy',
  });
  const filter = { ...EMPTY_FILTER, searchText: 'xyzzy' };
  expect(queryEntries(editedContent, filter, TITLE_SORT)).toHaveLength(1);
  expect(readKeys.size).toBeLessThan(20);
});

test.each([1, 8, 16, 40])(
  'a query made after %i time slices of prepareQuery corrupts no cache',
  async sliceCount => {
    const content = generateContent(2000);
    const editedContent = applyEdit(content, content.entries[0].key, {
      title: '0',
    });
    useFastClock();
    const preparation = prepareQuery(content, TITLE_SORT);
    for (let sliceIndex = 0; sliceIndex < sliceCount; sliceIndex++) {
      await yieldToEventLoop();
    }
    queryEntries(editedContent, EMPTY_FILTER, TITLE_SORT);
    await preparation;
    for (const queriedContent of [content, editedContent]) {
      expect(
        getPaths(queryEntries(queriedContent, EMPTY_FILTER, TITLE_SORT)),
      ).toEqual(
        getPaths(queryWithoutCaches(queriedContent, EMPTY_FILTER, TITLE_SORT)),
      );
    }
  },
);

test('prepareQuery lets a timer abort it', async () => {
  const controller = new AbortController();
  useFastClock();
  setTimeout(() => controller.abort(), 0);
  await expect(
    prepareQuery(generateContent(2000), DEFAULT_SORT, controller.signal),
  ).rejects.toMatchObject({ code: 'cancelled' });
});
