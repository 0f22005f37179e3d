import fc from 'fast-check';
import { createEntry } from '../../src/catalogue/entry';
import { ErrorCode } from '../../src/runtime/errors';
import { createEntryStorage } from '../../src/storage/entryStorage';
import { createMemoryStoreFactory } from '../../test/fakes/memoryStore';

const SNAPSHOT_KEY = 'entries:id';

/** Converts each value to UTF-8 and back, as MMKV does. */
function createUtf8Store() {
  const store = createMemoryStoreFactory()('catalogue');
  return {
    ...store,
    setString: (key, value) =>
      store.setString(key, Buffer.from(value).toString()),
  };
}

async function openStorage(store) {
  const storage = createEntryStorage(store, 'id');
  return { storage, entries: [...(await storage.readEntries()).values()] };
}

async function saveEntries(entries) {
  const store = createUtf8Store();
  const { storage } = await openStorage(store);
  await storage.writeEntries(entries);
  return { store, storage };
}

function createFile(name, fields) {
  const stat = {
    uri: `content://provider/tree/root/document/root%2F${name}`,
    name,
    type: 'file',
    mimeType: null,
    sizeBytes: 3,
    modifiedAt: 1000,
    createdAt: null,
  };
  return { ...createEntry(stat, name), ...fields };
}

const createFiles = count =>
  Array.from({ length: count }, (_, index) => createFile(`${index}.txt`));

// prettier-ignore
const TEXT_FRAGMENTS = [
  'a', '/', '%2F', ',\n', '"', '\\', '\0', '\ud800', '\udc00', '📷', 'e\u0301', '__proto__', '0', ']',
];
const text = fc.string({ unit: fc.constantFrom(...TEXT_FRAGMENTS) });
const optionalInteger = fc.option(fc.nat());
const hash = fc.option(fc.constant('0123abcd'));

const arbitraryEntry = fc
  .record({
    uri: text,
    name: text,
    pathPrefix: text,
    keyField: fc.constantFrom('uri', 'relativePath', 'pathPrefix'),
    isDirectory: fc.boolean(),
    isSymbolicLink: fc.boolean(),
    kind: fc.constantFrom('directory', 'image', 'other'),
    sizeBytes: optionalInteger,
    modifiedAt: optionalInteger,
    createdAt: optionalInteger,
    metadata: fc.record(
      { title: text, isoSpeed: fc.nat(), latitude: fc.constant(-33.868819) },
      { requiredKeys: [] },
    ),
    md5: hash,
    sha256: hash,
    readStatus: fc.constantFrom('pending', 'read', 'unreadable'),
    errorCode: fc.constantFrom(null, ErrorCode.ACCESS_DENIED),
    conflictingHashes: fc.option(fc.record({ md5: hash, sha256: hash })),
    isHashCheckPending: fc.boolean(),
    isLocationRedacted: fc.boolean(),
  })
  .map(({ pathPrefix, keyField, ...fields }) => {
    const entry = { ...fields, relativePath: pathPrefix + fields.name };
    return { ...entry, key: entry[keyField] ?? pathPrefix };
  });

test('any entries survive the round trip exactly', () =>
  fc.assert(
    fc.asyncProperty(
      fc.uniqueArray(arbitraryEntry, { selector: entry => entry.key }),
      async entries => {
        const { store } = await saveEntries(entries);
        expect((await openStorage(store)).entries).toEqual(entries);
      },
    ),
    { seed: 1, numRuns: 300 },
  ));

test('every field of a new entry is stored', async () => {
  const { store } = await saveEntries([createFile('a.txt')]);
  expect((await openStorage(store)).entries).toStrictEqual([
    createFile('a.txt'),
  ]);
});

test('a snapshot of several blocks is one JSON value and keeps its order', async () => {
  const entries = createFiles(1201);
  const { store } = await saveEntries(entries);
  expect(JSON.parse(store.getString(SNAPSHOT_KEY))).toHaveLength(4);
  expect((await openStorage(store)).entries).toEqual(entries);
});

test('a URI prefix is stored once per block', async () => {
  const { store } = await saveEntries(createFiles(100));
  expect(store.getString(SNAPSHOT_KEY).match(/content:/g)).toHaveLength(1);
});

describe('checkpoints', () => {
  const readMd5Values = async store =>
    (await openStorage(store)).entries.map(entry => entry.md5);

  test('update entries in place, later ones last, across reopening', async () => {
    const { store, storage } = await saveEntries(createFiles(2));
    storage.appendCheckpoint([createFile('0.txt', { md5: 'first' })]);
    (await openStorage(store)).storage.appendCheckpoint([
      createFile('0.txt', { md5: 'second' }),
    ]);
    expect(await readMd5Values(store)).toEqual(['second', null]);
  });

  test('are removed, and the store trimmed, by the next snapshot', async () => {
    const { store, storage } = await saveEntries(createFiles(2));
    storage.appendCheckpoint(createFiles(1));
    const trimStore = jest.spyOn(store, 'trimStore');
    await storage.writeEntries(createFiles(2));
    expect(store.getString('checkpoint:0')).toBeUndefined();
    expect(trimStore).toHaveBeenCalled();
  });

  test('that outlive their snapshot are ignored', async () => {
    const { store, storage } = await saveEntries(createFiles(2));
    storage.appendCheckpoint([createFile('1.txt', { md5: 'outdated' })]);
    store.removeKey = () => {
      throw new Error('injected failure');
    };
    await storage.writeEntries(createFiles(1));
    expect(await readMd5Values(store)).toEqual([null]);
  });
});

test.each([
  ['empty', () => ''],
  ['not JSON', () => 'garbage'],
  ['cut inside a block', value => value.slice(0, -20)],
  ['cut after a block', value => `${value.split(',\n', 2).join(',\n')}]`],
  ['without a name', value => value.replace('"7.txt"', '7')],
])('a snapshot that is %s is reported as corrupt', async (_, damage) => {
  const { store } = await saveEntries(createFiles(600));
  store.setString(SNAPSHOT_KEY, damage(store.getString(SNAPSHOT_KEY)));
  await expect(openStorage(store)).rejects.toMatchObject({
    code: ErrorCode.DATA_CORRUPT,
  });
});
