// The changes that the conditions make to the sample library.

const CHANGED_AT = Date.UTC(2026, 11, 28, 17, 42, 10);
const ARCHIVE_FILE_COUNT = 50001;
const TIME_LAPSE_IMAGE_COUNT = 2100;
const MINUTE_MS = 60000;

const SOURCE_PATHS_BY_ADDED_PATH = {
  'Pictures/Lisbon/IMG_2140.jpg': 'Pictures/Dolomites/DSCF0412.jpg',
  'Pictures/Lisbon/IMG_2141.jpg': 'Pictures/Dolomites/DSCF0431.jpg',
  'Documents/Invoice_2023 copy.pdf': 'Documents/Invoice_2023.pdf',
};
const MODIFIED_PATHS = [
  'Pictures/Lisbon/IMG_2044.jpg',
  'Documents/Packing list.txt',
];
const DELETED_PATHS = [
  'Pictures/Lisbon/IMG_2052.jpg',
  'Documents/Meter readings.csv',
];
const CORRUPT_PATH = 'Pictures/Lisbon/IMG_2058.jpg';
const TIME_LAPSE_SOURCE_PATH = 'Pictures/Lisbon';

export const UNREADABLE_SAMPLE_NAMES = [
  'IMG_2047.jpg',
  'DSCF0431.jpg',
  'Tenancy agreement.pdf',
  '02 Low Tide.mp3',
];

const padIndex = (index, length) => String(index).padStart(length, '0');

function addFiles(volume) {
  for (const [path, sourcePath] of Object.entries(SOURCE_PATHS_BY_ADDED_PATH)) {
    volume.setNode(path, {
      ...volume.getNode(sourcePath),
      modifiedAt: CHANGED_AT,
      createdAt: CHANGED_AT,
    });
  }
}

function modifyFiles(volume) {
  const suffix = 'Travel adapter\n';
  for (const path of MODIFIED_PATHS) {
    const node = volume.getNode(path);
    volume.setNode(path, {
      ...node,
      sizeBytes: node.sizeBytes + suffix.length,
      modifiedAt: CHANGED_AT,
      loadBlob: async () => new Blob([await node.loadBlob(), suffix]),
    });
  }
}

function deleteFiles(volume) {
  DELETED_PATHS.forEach(volume.removeNode);
}

function corruptFile(volume) {
  const node = volume.getNode(CORRUPT_PATH);
  volume.setNode(CORRUPT_PATH, {
    ...node,
    async loadBlob() {
      const bytes = new Uint8Array(await (await node.loadBlob()).arrayBuffer());
      bytes[bytes.length - 100] ^= 1;
      return new Blob([bytes]);
    },
  });
}

/** Implements the part of Blob that reading needs. A real Blob costs a call to another process per read. */
function createMemoryBlob(bytes) {
  return {
    size: bytes.length,
    slice: (start, end) => createMemoryBlob(bytes.slice(start, end)),
    arrayBuffer: async () => bytes.buffer,
  };
}

function addArchive(volume) {
  for (let index = 1; index <= ARCHIVE_FILE_COUNT; index++) {
    const text = `Record ${index}\n`.repeat(1 + (index % 97));
    volume.setNode(`Archive/Record ${padIndex(index, 5)}.txt`, {
      type: 'file',
      sizeBytes: text.length,
      modifiedAt: CHANGED_AT - (ARCHIVE_FILE_COUNT - index) * 37 * MINUTE_MS,
      loadBlob: async () => createMemoryBlob(new TextEncoder().encode(text)),
    });
  }
}

function addTimeLapse(volume) {
  const imageNodes = volume
    .getChildPaths(TIME_LAPSE_SOURCE_PATH)
    .filter(path => path.endsWith('.jpg'))
    .map(volume.getNode);
  for (let index = 1; index <= TIME_LAPSE_IMAGE_COUNT; index++) {
    volume.setNode(`Time-lapse/FRAME_${padIndex(index, 4)}.jpg`, {
      ...imageNodes[index % imageNodes.length],
      modifiedAt: CHANGED_AT - (TIME_LAPSE_IMAGE_COUNT - index) * MINUTE_MS,
    });
  }
}

/** Each function changes a volume that holds the sample library. */
export const CHANGES_BY_CONDITION = {
  hasManyFiles: addArchive,
  hasManyImages: addTimeLapse,
  hasAddedFiles: addFiles,
  hasModifiedFiles: modifyFiles,
  hasDeletedFiles: deleteFiles,
  hasCorruptFile: corruptFile,
};
