import fs from 'node:fs/promises';
import path from 'node:path';
import { createDocuments } from './documents';
import { TRACKS, VIDEO } from './mediaFiles';
import { createPhotos } from './photos';

// A sample file is `{ path, bytes, modifiedAt }`, with an optional `createdAt`.

const EMPTY_DIRECTORY = {
  path: 'Scans',
  type: 'directory',
  modifiedAt: Date.parse('2026-11-02T09:15:40Z'),
  createdAt: Date.parse('2026-11-02T09:15:40Z'),
};
const COPIED_AT = Date.parse('2026-10-18T19:26:03Z');
const SOURCE_PATHS_BY_DUPLICATE_PATH = {
  'Pictures/Favourites/Tram.jpg': 'Pictures/Lisbon/IMG_2044.jpg',
  'Pictures/Favourites/Bridge at sunset.jpg': 'Pictures/Lisbon/IMG_2058.jpg',
  'Pictures/Favourites/Mountain lake.jpg': 'Pictures/Dolomites/DSCF0412.jpg',
  'Documents/Tax/Invoice_2023 (1).pdf': 'Documents/Invoice_2023.pdf',
};

function readMediaFiles(mediaDirectory) {
  return Promise.all(
    [...TRACKS, VIDEO].map(async file => ({
      path: file.path,
      bytes: await fs.readFile(path.join(mediaDirectory, file.mediaName)),
      modifiedAt: Date.parse(file.modifiedAt),
    })),
  );
}

function createDuplicates(files) {
  return Object.entries(SOURCE_PATHS_BY_DUPLICATE_PATH).map(
    ([duplicatePath, sourcePath]) => ({
      ...files.find(file => file.path === sourcePath),
      path: duplicatePath,
      createdAt: COPIED_AT,
    }),
  );
}

/** Copies Pictures/Lisbon with one file missing, one truncated, one altered in place and one extra. */
function createBackup(files) {
  const copies = files
    .filter(file => file.path.startsWith('Pictures/Lisbon/'))
    .filter(file => !file.path.endsWith('IMG_2071.jpg'))
    .map(file => ({
      ...file,
      path: file.path.replace('Pictures/', 'Backup/'),
      bytes: Buffer.from(file.bytes),
      createdAt: COPIED_AT,
    }));
  const findCopy = name => copies.find(file => file.path.endsWith(name));

  const truncatedCopy = findCopy('IMG_2063.jpg');
  truncatedCopy.bytes = truncatedCopy.bytes.subarray(0, 32768);
  const alteredBytes = findCopy('IMG_2047.jpg').bytes;
  alteredBytes[alteredBytes.length - 100] ^= 1;

  const extraFile = {
    path: 'Backup/Lisbon/Backup log.txt',
    bytes: Buffer.from('18 October 2026: copied Pictures/Lisbon.\n'),
    modifiedAt: COPIED_AT,
  };
  return [...copies, extraFile];
}

/** Writes `files/` and `manifest.json`, which lists each file and the empty directory. */
export async function writeLibrary(outputDirectory, mediaDirectory) {
  const originals = [
    ...(await createPhotos()),
    ...(await createDocuments()),
    ...(await readMediaFiles(mediaDirectory)),
  ];
  const files = [
    ...originals,
    ...createDuplicates(originals),
    ...createBackup(originals),
  ];

  const filesDirectory = path.join(outputDirectory, 'files');
  for (const file of files) {
    const filePath = path.join(filesDirectory, file.path);
    await fs.mkdir(path.dirname(filePath), { recursive: true });
    await fs.writeFile(filePath, file.bytes);
    await fs.utimes(filePath, new Date(), new Date(file.modifiedAt));
  }
  await fs.mkdir(path.join(filesDirectory, EMPTY_DIRECTORY.path));

  const records = files.map(file => ({
    path: file.path,
    type: 'file',
    sizeBytes: file.bytes.length,
    modifiedAt: file.modifiedAt,
    createdAt: file.createdAt ?? file.modifiedAt,
  }));
  await fs.writeFile(
    path.join(outputDirectory, 'manifest.json'),
    JSON.stringify([...records, EMPTY_DIRECTORY]),
  );
}
