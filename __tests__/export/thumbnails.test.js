import { getThumbnailName } from '../../src/catalogue/thumbnails';
import {
  countThumbnailEntries,
  MAX_THUMBNAIL_COUNT,
} from '../../src/export/exportThumbnails';
import { createError, ErrorCode } from '../../src/runtime/errors';
import {
  createCatalogue,
  createFileEntry,
  createNumberedEntries,
  createPhotoFakes,
  runExport,
  SOURCE_PATH,
  THUMBNAIL_OPTIONS,
} from '../../test/exportFixtures';
import {
  readCsvRows,
  readXlsxAttributes,
  readXlsxImages,
  readXlsxRows,
} from '../../test/readExport';

const SHEET_PATH = 'xl/worksheets/sheet1.xml';
const EMU_PER_PIXEL = 9525;
const PHOTOS = createNumberedEntries(3, 'jpg');
const DOCUMENT = createFileEntry('notes.txt');

function exportPhotos(entries, request) {
  return runExport({
    format: 'xlsx',
    entries,
    fakes: createPhotoFakes(entries),
    options: THUMBNAIL_OPTIONS,
    ...request,
  });
}

const readImageRows = bytes =>
  readXlsxImages(bytes).map(image => image.from.row);

describe('layout', () => {
  test('puts a Thumbnail column before the others', async () => {
    const { bytes } = await exportPhotos([PHOTOS[0]]);
    expect(await readXlsxRows(bytes)).toEqual([
      ['Thumbnail', 'Name'],
      [null, 'file-0.jpg'],
    ]);
  });

  test("anchors each image to the first cell of its file's row", async () => {
    const { bytes, disk } = await exportPhotos([
      PHOTOS[1],
      DOCUMENT,
      PHOTOS[0],
    ]);
    const createImage = (entry, row) => ({
      editAs: 'twoCell',
      from: { column: 0, row },
      to: { column: 0, row },
      bytes: disk.readFile(entry.uri),
    });
    expect(readXlsxImages(bytes)).toMatchObject([
      createImage(PHOTOS[1], 1),
      createImage(PHOTOS[0], 3),
    ]);
  });

  describe.each([64, 128])('at %d px', thumbnailSize => {
    const options = { includeThumbnails: true, thumbnailSize };

    test("keeps the thumbnail's size and aspect ratio", async () => {
      const { bytes } = await exportPhotos([PHOTOS[0]], { options });
      const [{ from, to }] = readXlsxImages(bytes);
      expect([
        (to.columnOffset - from.columnOffset) / EMU_PER_PIXEL,
        (to.rowOffset - from.rowOffset) / EMU_PER_PIXEL,
      ]).toEqual([thumbnailSize, thumbnailSize * 0.75]);
    });

    test('makes every row and the first column fit a thumbnail', async () => {
      const { bytes } = await exportPhotos([PHOTOS[0], DOCUMENT], { options });
      const [, ...rows] = readXlsxAttributes(bytes, SHEET_PATH, 'row');
      const [column] = readXlsxAttributes(bytes, SHEET_PATH, 'col');
      const cellSize = thumbnailSize + 8;
      expect(rows.map(row => row.ht / 0.75)).toEqual([cellSize, cellSize]);
      expect(column.width * 7).toBeGreaterThanOrEqual(cellSize);
    });
  });

  test("repeats the size in the picture's transform, which Quick Look reads", async () => {
    const { bytes } = await exportPhotos([PHOTOS[0]]);
    expect(
      readXlsxAttributes(bytes, 'xl/drawings/drawing1.xml', 'a:ext'),
    ).toContainEqual({
      cx: String(128 * EMU_PER_PIXEL),
      cy: String(96 * EMU_PER_PIXEL),
    });
  });

  test.each([
    ['the option is off', PHOTOS, { options: { includeThumbnails: false } }],
    ['no row is an image', [DOCUMENT], {}],
  ])('has no Thumbnail column when %s', async (_, entries, request) => {
    const { bytes } = await exportPhotos(entries, request);
    expect((await readXlsxRows(bytes))[0]).toEqual(['Name']);
  });

  test('CSV ignores the option', async () => {
    const { bytes } = await exportPhotos([PHOTOS[0]], { format: 'csv' });
    expect(readCsvRows(bytes)).toEqual([['Name'], ['file-0.jpg']]);
  });
});

describe('selection', () => {
  test('counts readable images only', () => {
    const entries = [
      ...PHOTOS,
      DOCUMENT,
      createFileEntry('clip.mp4'),
      createFileEntry('link.jpg', { isSymbolicLink: true }),
      createFileEntry('locked.jpg', { readStatus: 'unreadable' }),
    ];
    expect(countThumbnailEntries(entries)).toBe(3);
  });

  test('embeds the first 2,000 images and still writes every row', async () => {
    const photos = createNumberedEntries(MAX_THUMBNAIL_COUNT + 1, 'jpg');
    const { bytes } = await exportPhotos([DOCUMENT, ...photos]);
    expect(readImageRows(bytes)).toEqual(
      Array.from({ length: 2000 }, (_, index) => index + 2),
    );
    expect(await readXlsxRows(bytes)).toHaveLength(2003);
  });
});

describe('source', () => {
  test('resizes the display thumbnail when the original is gone', async () => {
    const fakes = createPhotoFakes(PHOTOS);
    await fakes.services.thumbnailGenerator.createThumbnail({
      uri: PHOTOS[1].uri,
      groupId: createCatalogue([]).id,
      name: getThumbnailName(PHOTOS[1]),
    });
    fakes.disk.removePath(SOURCE_PATH);
    const { bytes } = await exportPhotos(PHOTOS, { fakes });
    expect(readImageRows(bytes)).toEqual([2]);
  });

  test.each([
    ['directory', [createCatalogue([]).sourceUri]],
    ['files', PHOTOS.map(entry => entry.uri)],
  ])('restores access to a %s source', async (sourceType, expectedUris) => {
    const fakes = createPhotoFakes(PHOTOS);
    const spy = jest.spyOn(fakes.services.sourcePicker, 'restoreAccess');
    await exportPhotos(PHOTOS, { fakes, catalogue: { sourceType } });
    expect(spy.mock.calls.flat()).toEqual(expectedUris);
  });

  test('counts an image that fails to decode and leaves its cell empty', async () => {
    const fakes = createPhotoFakes(PHOTOS);
    fakes.disk.writeFile(`${SOURCE_PATH}/file-1.jpg`, 'not an image');
    const { job, bytes } = await exportPhotos(PHOTOS, { fakes });
    expect(job).toMatchObject({ state: 'done', failedThumbnailCount: 1 });
    expect(readImageRows(bytes)).toEqual([1, 3]);
  });

  test('writes the rows when the source is unreachable', async () => {
    const fakes = createPhotoFakes(PHOTOS);
    fakes.disk.failPath(SOURCE_PATH);
    const { job, bytes } = await exportPhotos(PHOTOS, { fakes });
    expect(job).toMatchObject({ state: 'done', failedThumbnailCount: 3 });
    expect(await readXlsxRows(bytes)).toHaveLength(4);
  });
});

describe('job', () => {
  /** Exports PHOTOS, calling `onCreate` after each thumbnail. Also resolves to the thumbnails still stored. */
  async function exportAndFindThumbnails(onCreate, signal) {
    const fakes = createPhotoFakes(PHOTOS);
    const { thumbnailGenerator } = fakes.services;
    const { createThumbnail, findThumbnail } = thumbnailGenerator;
    const requests = [];
    thumbnailGenerator.createThumbnail = async request => {
      const thumbnail = await createThumbnail(request);
      requests.push(request);
      onCreate();
      return thumbnail;
    };
    const { job } = await exportPhotos(PHOTOS, { fakes, signal });
    const storedUris = await Promise.all(requests.map(findThumbnail));
    return { job, storedUris };
  }

  test('reports the thumbnails before the rows', async () => {
    const reports = [];
    await exportPhotos([...PHOTOS, DOCUMENT], {
      onProgress: report => reports.push(report),
    });
    const firstRowReport = reports.findIndex(
      ({ phase }) => phase === 'writing',
    );
    expect([reports[0], reports[firstRowReport - 1]]).toEqual([
      { phase: 'thumbnails', completedCount: 0, totalCount: 3 },
      { phase: 'thumbnails', completedCount: 3, totalCount: 3 },
    ]);
  });

  test('removes its thumbnails when done', async () => {
    expect(await exportAndFindThumbnails(() => {})).toMatchObject({
      job: { state: 'done' },
      storedUris: [null, null, null],
    });
  });

  test('removes its thumbnails when cancelled', async () => {
    const controller = new AbortController();
    expect(
      await exportAndFindThumbnails(
        () => controller.abort(),
        controller.signal,
      ),
    ).toMatchObject({
      job: { state: 'cancelled' },
      storedUris: [null, null, null],
    });
  });

  test('fails and removes its thumbnails when the disk is full', async () => {
    const result = await exportAndFindThumbnails(() => {
      throw createError(ErrorCode.DISK_FULL, 'injected diskFull');
    });
    expect(result).toMatchObject({
      job: { state: 'failed', errorCode: ErrorCode.DISK_FULL },
      storedUris: [null, null, null],
    });
  });
});
