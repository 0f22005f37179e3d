import { deflateSync } from 'node:zlib';
import sharp from 'sharp';
import { MAX_INFLATED_BYTES } from '../../../src/metadata/limits';
import {
  buildBox,
  encodeUint32,
  joinBytes,
} from '../../../test/fixtures/image/binary';
import {
  buildIccProfile,
  buildXmpTitle,
} from '../../../test/fixtures/image/blocks';
import {
  buildBmp,
  buildJfifSegment,
  buildJpeg,
  buildPng,
  buildPngChunk,
  buildWebp,
} from '../../../test/fixtures/image/containers';
import { buildHeif } from '../../../test/fixtures/image/heif';
import { readFixture } from '../../../test/fixtures/image/readFixture';
import { buildTiff } from '../../../test/fixtures/image/tiff';

const exif = buildTiff({ Make: 'Acme' });

describe('files written by real encoders', () => {
  const createImage = channels =>
    sharp({
      create: {
        width: 40,
        height: 30,
        channels,
        background: { r: 200, g: 80, b: 20, alpha: 0 },
      },
    });

  test.each([
    ['jpeg', { progressive: true }, 3, 'No'],
    ['png', {}, 3, 'No'],
    ['png', {}, 4, 'Yes'],
    ['png', { palette: true }, 4, 'Yes'],
    ['webp', {}, 3, 'No'],
    ['webp', {}, 4, 'Yes'],
    ['webp', { lossless: true }, 3, 'No'],
    ['webp', { lossless: true }, 4, 'Yes'],
    ['avif', {}, 3, 'No'],
    ['avif', {}, 4, 'Yes'],
    ['gif', {}, 4, 'Yes'],
    ['tiff', {}, 3, 'No'],
    ['tiff', { compression: 'lzw' }, 4, 'Yes'],
    ['tiff', { bigtiff: true }, 3, 'No'],
  ])(
    '%s %j with %i channels has alpha: %s',
    async (format, options, channels, hasAlpha) => {
      const bytes = await createImage(channels)
        .toFormat(format, options)
        .toBuffer();
      expect(await readFixture(bytes)).toMatchObject({
        pixelWidth: 40,
        pixelHeight: 30,
        colorSpace: 'RGB',
        hasAlpha,
      });
    },
  );

  test.each([
    ['jpeg', 'b-w', 'Gray'],
    ['jpeg', 'cmyk', 'CMYK'],
    ['png', 'b-w', 'Gray'],
    ['tiff', 'b-w', 'Gray'],
    ['tiff', 'cmyk', 'CMYK'],
    ['tiff', 'lab', 'Lab'],
  ])('%s in %s has colour space %s', async (format, space, expected) => {
    const options = { compression: 'lzw' };
    const bytes = await createImage(3)
      .toColourspace(space)
      .toFormat(format, options)
      .toBuffer();
    expect((await readFixture(bytes)).colorSpace).toBe(expected);
  });

  test.each(['jpeg', 'png', 'webp', 'avif'])(
    '%s gives its EXIF, XMP and ICC profile',
    async format => {
      const bytes = await createImage(3)
        .withExif({ IFD0: { Make: 'Acme' } })
        .withXmp(buildXmpTitle('Été').toString())
        .withIccProfile('p3')
        .toFormat(format)
        .toBuffer();
      expect(await readFixture(bytes)).toMatchObject({
        cameraMake: 'Acme',
        title: 'Été',
        colorProfile: expect.stringContaining('P3'),
      });
    },
  );
});

test('JPEG: skips fill bytes and stray data between segments', async () => {
  const segments = [buildJfifSegment(1, 72), joinBytes('\0\0stray\xff\xff')];
  expect(await readFixture(buildJpeg({ segments, exif }))).toMatchObject({
    cameraMake: 'Acme',
    pixelWidth: 96,
  });
});

test('WebP: accepts an EXIF chunk that keeps the JPEG prefix', async () => {
  const bytes = buildWebp([['EXIF', joinBytes('Exif\0\0', exif)]]);
  expect((await readFixture(bytes)).cameraMake).toBe('Acme');
});

describe('PNG', () => {
  const readChunks = (...trailingChunks) =>
    readFixture(buildPng({ pixelChunkSizes: [8, 8, 8], trailingChunks }));

  test('converts pixels per metre to DPI', async () => {
    const chunk = buildPngChunk('pHYs', [11811, 5000].map(encodeUint32), 1);
    expect(await readChunks(chunk)).toMatchObject({
      widthDpi: 299.999,
      heightDpi: 127,
    });
  });

  test('reads plain, compressed and international text', async () => {
    const metadata = await readChunks(
      buildPngChunk('tEXt', 'Author\0Zoë'),
      buildPngChunk('zTXt', 'Software\0\0', deflateSync('Paint')),
      buildPngChunk('iTXt', 'Title\0\0\0ja\0\0', Buffer.from('東京')),
    );
    expect(metadata).toMatchObject({
      authors: 'Zoë',
      processingSoftware: 'Paint',
      title: '東京',
    });
  });

  test('does not mistake text for a pixel chunk', async () => {
    expect(
      (await readChunks(buildPngChunk('tEXt', 'Title\0THE CANDIDATE'))).title,
    ).toBe('THE CANDIDATE');
  });

  test('reads EXIF stored as hexadecimal text', async () => {
    const text = `\nexif profile\n  ${exif.length}\n${exif.toString('hex').replace(/.{20}/g, '$&\n')}\n`;
    expect(
      (await readChunks(buildPngChunk('tEXt', 'Raw profile type exif\0', text)))
        .cameraMake,
    ).toBe('Acme');
  });

  test('skips a chunk that inflates past the limit and reads the next', async () => {
    const profile = deflateSync(buildIccProfile('Huge', MAX_INFLATED_BYTES));
    const metadata = await readChunks(
      buildPngChunk('iCCP', 'icc\0\0', profile),
      buildPngChunk('eXIf', exif),
    );
    expect([metadata.colorProfile, metadata.cameraMake]).toEqual([
      undefined,
      'Acme',
    ]);
  });
});

describe('HEIF', () => {
  test('reads a file with a long brand list', async () => {
    const brands = [
      'heic',
      'MiHB',
      'MiHA',
      'heix',
      'MiHE',
      'MiPr',
      'miaf',
      'tmap',
      'MiAn',
      'unif',
      'mif1',
    ];
    expect(await readFixture(buildHeif({ exif, brands }))).toMatchObject({
      cameraMake: 'Acme',
      pixelWidth: 96,
    });
  });

  test('applies a rotation once when EXIF repeats it', async () => {
    const bytes = buildHeif({
      exif: buildTiff({ Orientation: 6 }),
      properties: [buildBox('irot', 3)],
    });
    expect(await readFixture(bytes)).toMatchObject({
      pixelWidth: 64,
      pixelHeight: 96,
    });
  });

  test('keeps the EXIF when the crop is damaged', async () => {
    const bytes = buildHeif({ exif, properties: [buildBox('clap')] });
    expect((await readFixture(bytes)).cameraMake).toBe('Acme');
  });

  test('applies the crop', async () => {
    const crop = buildBox(
      'clap',
      [95, 1, 126, 2, 0, 1, 0, 1].map(encodeUint32),
    );
    expect(await readFixture(buildHeif({ properties: [crop] }))).toMatchObject({
      pixelWidth: 95,
      pixelHeight: 63,
    });
  });

  test("takes the primary image's XMP, not the gain map's", async () => {
    const bytes = buildHeif({
      gainMapXmp: buildXmpTitle('Gain map'),
      xmp: buildXmpTitle('Primary'),
    });
    expect((await readFixture(bytes)).title).toBe('Primary');
  });
});

describe('BMP', () => {
  test('reads the height of a top-down bitmap', async () => {
    expect((await readFixture(buildBmp({ height: -64 }))).pixelHeight).toBe(64);
  });

  test('has alpha when the header has an alpha mask', async () => {
    const bytes = buildBmp({ headerBytes: 124, alphaMask: 0xff000000 });
    expect((await readFixture(bytes)).hasAlpha).toBe('Yes');
  });
});
