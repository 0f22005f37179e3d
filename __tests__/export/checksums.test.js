import { getChecksumEntries } from '../../src/export/checksumWriter';
import { createFileEntry, runExport } from '../../test/exportFixtures';

const HASH = 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad';

const createHashedEntry = path => createFileEntry(path, { sha256: HASH });

async function exportChecksums(entries, request) {
  const { bytes } = await runExport({ format: 'sha256', entries, ...request });
  return Buffer.from(bytes).toString();
}

test('writes one line of hash and path per file, without a byte-order mark', async () => {
  const entries = ['a.txt', 'Café/b c.txt'].map(createHashedEntry);
  expect(await exportChecksums(entries)).toBe(
    `${HASH}  a.txt\n${HASH}  Café/b c.txt\n`,
  );
});

test.each([
  ['a\\b', `\\${HASH}  a\\\\b\n`],
  ['a\nb', `\\${HASH}  a\\nb\n`],
  ['Icon\r', `\\${HASH}  Icon\\r\n`],
  ['-', `${HASH}  ./-\n`],
  ['=1+1', `${HASH}  =1+1\n`],
])('writes the path %j as sha256sum expects', async (path, expected) => {
  expect(await exportChecksums([createHashedEntry(path)])).toBe(expected);
});

test('uses the scanned path of an edited row', async () => {
  const edits = new Map([['a.txt', { relativePath: 'b.txt', name: 'b.txt' }]]);
  expect(await exportChecksums([createHashedEntry('a.txt')], { edits })).toBe(
    `${HASH}  a.txt\n`,
  );
});

test('leaves out entries without a hash', () => {
  const hashedEntry = createHashedEntry('a.txt');
  expect(getChecksumEntries([createFileEntry('b.txt'), hashedEntry])).toEqual([
    hashedEntry,
  ]);
});

test('counts only the lines written', async () => {
  const entries = [createFileEntry('b.txt'), createHashedEntry('a.txt')];
  const { job } = await runExport({ format: 'sha256', entries });
  expect(job.rowCount).toBe(1);
});
