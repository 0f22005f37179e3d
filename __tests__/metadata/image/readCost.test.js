import {
  encodeUint,
  encodeUint32,
  joinBytes,
} from '../../../test/fixtures/image/binary';
import { buildIccProfile } from '../../../test/fixtures/image/blocks';
import {
  buildJpeg,
  buildPng,
  buildPngChunk,
  buildWebp,
} from '../../../test/fixtures/image/containers';
import { buildHeifParts } from '../../../test/fixtures/image/heif';
import {
  measureRead,
  measureSparseRead,
} from '../../../test/fixtures/image/readFixture';
import {
  CAMERA_FIELDS,
  CAMERA_METADATA,
} from '../../../test/fixtures/image/samples';
import { buildDirectory, buildTiff } from '../../../test/fixtures/image/tiff';

const MEBIBYTE = 1024 * 1024;
const exif = buildTiff(CAMERA_FIELDS);

const measureWithTail = (header, offset, tail) =>
  measureSparseRead(
    [
      [0, header],
      [offset, tail],
    ],
    offset + tail.length,
  );
const measurePng = pixelChunkSizes =>
  measureRead(
    buildPng({
      pixelChunkSizes,
      trailingChunks: [buildPngChunk('eXIf', exif)],
    }),
  );

const CASES = {
  'a 12 MB JPEG with a 60 KB thumbnail': () =>
    measureSparseRead(
      [[0, buildJpeg({ exif: joinBytes(exif, Buffer.alloc(60000)) })]],
      12 * MEBIBYTE,
    ),
  'a HEIC with EXIF past 4 GB': () => {
    const dataOffset = 2 ** 32 + 100;
    const { header, data } = buildHeifParts({ exif, dataOffset });
    return measureWithTail(header, dataOffset, data);
  },
  'a 200 MB TIFF with its directory last': () => {
    const offset = 200 * MEBIBYTE;
    return measureWithTail(
      joinBytes('MM\0*', encodeUint32(offset)),
      offset,
      buildDirectory(CAMERA_FIELDS, offset),
    );
  },
  'a TIFF with a 2 MB profile': () =>
    measureRead(
      buildTiff({
        ...CAMERA_FIELDS,
        Icc: buildIccProfile('Press', 2 * MEBIBYTE),
      }),
    ),
  'a PNG with EXIF after 1,000 pixel chunks': () =>
    measurePng(Array(1000).fill(8192)),
  'a PNG with EXIF after one 8 MB pixel chunk': () =>
    measurePng([8 * MEBIBYTE]),
  'a WebP with EXIF after 1,000 frames': () =>
    measureRead(
      buildWebp([
        ...Array(1000).fill(['ANMF', Buffer.alloc(5000)]),
        ['EXIF', exif],
      ]),
    ),
};

test.each(Object.keys(CASES))(
  '%s takes at most 3 reads and 64 KB',
  async name => {
    const { metadata, readCount, byteCount } = await CASES[name]();
    expect(metadata).toMatchObject(CAMERA_METADATA);
    expect(readCount).toBeLessThanOrEqual(3);
    expect(byteCount).toBeLessThanOrEqual(64 * 1024);
  },
);

test('reads a BigTIFF directory past 4 GB', async () => {
  const offset = 2 ** 33;
  const header = joinBytes('MM\0+\0\x08\0\0', encodeUint(offset, 8));
  const fields = {
    ImageWidth: 90000,
    ImageLength: 70000,
    Software: 'Mosaic builder',
  };
  const { metadata } = await measureWithTail(
    header,
    offset,
    buildDirectory(fields, offset, { isBigTiff: true }),
  );
  expect(metadata).toMatchObject({
    pixelWidth: 90000,
    pixelHeight: 70000,
    processingSoftware: 'Mosaic builder',
  });
});

test.each([
  ['JPEG', joinBytes('\xff\xd8\xff\xe0\0\x02')],
  ['PNG', buildPng().subarray(0, 33)],
  ['WebP', buildWebp([])],
  ['HEIC', buildHeifParts().header.subarray(0, 24)],
])(
  'gives up early on a %s whose download left 1 GB of zeros',
  async (_, header) => {
    const { byteCount } = await measureSparseRead(
      [[0, header]],
      1024 * MEBIBYTE,
    );
    expect(byteCount).toBeLessThanOrEqual(256 * 1024);
  },
);
