import { COLUMN_KEYS } from '../src/catalogue/columns';
import { createEntry } from '../src/catalogue/entry';
import { exportCatalogue } from '../src/export/exportCatalogue';
import { createFakeServices } from './fakes/fakeServices';
import { getMemoryUri } from './fakes/memoryFileSystem';

export const SOURCE_PATH = 'Source';

export const DEFAULT_SETTINGS = {
  dateFormat: 'D MMM YYYY',
  sizeUnit: 'bytes',
  csvDelimiter: ',',
};

export const THUMBNAIL_OPTIONS = {
  includeThumbnails: true,
  thumbnailSize: 128,
};

/** Names and values that spreadsheets are known to misread. */
export const SPECIAL_TEXTS = [
  'a,"b".txt',
  'a;b',
  'first\nsecond',
  'first\r\nsecond',
  'Icon\r',
  '=1+1',
  '+44 20',
  '-5.txt',
  '@home',
  '\tindented',
  '007',
  '1E5',
  '2026-09-12',
  'TRUE',
  "'quoted",
  ' edge spaces ',
  'two  spaces',
  '_x0041_',
  '_x005F_x0041_',
  '_x0041_x0042_',
  '_x0041\u0001',
  'icon_x2_dark.png',
  '<b>&amp;</b>]]>',
  '$& $1',
  'bell\u0007 escape\u001b',
  '📷 👨‍👩‍👧',
  'שלום עולם.txt',
  '\u202eمرحبا',
  'Cafe\u0301',
  '写真',
];

export function createFileEntry(relativePath, fields) {
  const stat = {
    uri: getMemoryUri(`${SOURCE_PATH}/${relativePath}`),
    name: relativePath.split('/').pop(),
    type: 'file',
    mimeType: null,
    sizeBytes: 3,
    modifiedAt: null,
    createdAt: null,
  };
  return { ...createEntry(stat, relativePath), readStatus: 'read', ...fields };
}

export function createTitledEntries(titles) {
  return titles.map((title, index) =>
    createFileEntry(`${index}.txt`, { metadata: { title } }),
  );
}

export function createNumberedEntries(count, extension = 'txt') {
  return Array.from({ length: count }, (_, index) =>
    createFileEntry(`file-${index}.${extension}`),
  );
}

/** Returns fakes whose source holds a distinct stand-in for a JPEG file per entry. */
export function createPhotoFakes(entries) {
  const fakes = createFakeServices();
  for (const { relativePath } of entries) {
    const content = new TextEncoder().encode(relativePath);
    fakes.disk.writeFile(
      `${SOURCE_PATH}/${relativePath}`,
      Uint8Array.of(0xff, 0xd8, ...content),
    );
  }
  return fakes;
}

export function createCatalogue(columnKeys, fields) {
  const hiddenColumns = COLUMN_KEYS.filter(key => !columnKeys.includes(key));
  return {
    id: 'catalogue-1',
    name: 'Holiday',
    sourceType: 'directory',
    sourceUri: getMemoryUri(SOURCE_PATH),
    sourceLabel: 'Pictures / Holiday',
    status: 'ready',
    scannedAt: Date.UTC(2026, 8, 12, 12),
    columnOrder: [...columnKeys, ...hiddenColumns],
    hiddenColumns,
    ...fields,
  };
}

/** Exports over in-memory services. Resolves to the `job`, the saved `bytes` and the fakes. */
export async function runExport({
  format,
  entries,
  columnKeys = ['name'],
  edits = new Map(),
  catalogue,
  settings,
  region,
  options,
  fakes = createFakeServices(),
  signal,
  onProgress,
}) {
  const { services, device } = fakes;
  const job = await exportCatalogue({
    services: { ...services, region: { ...services.region, ...region } },
    catalogue: createCatalogue(columnKeys, catalogue),
    entries,
    edits,
    settings: { ...DEFAULT_SETTINGS, ...settings },
    options: { format, ...options },
    signal,
    onProgress,
  });
  return { ...fakes, job, bytes: device.savedFiles.at(-1)?.bytes };
}
