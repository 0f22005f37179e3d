import { joinBytes } from '../../../test/fixtures/image/binary';
import { buildJpeg } from '../../../test/fixtures/image/containers';
import { readFixture } from '../../../test/fixtures/image/readFixture';
import {
  buildDirectory,
  buildTiff,
  createPositionedBytes,
  createSubdirectory,
} from '../../../test/fixtures/image/tiff';

function readExifFields(fields, Make) {
  const exif = buildTiff({ Make, ExifIFD: createSubdirectory(fields) });
  return readFixture(buildJpeg({ exif }));
}

const createAbsoluteNote = (signature, fields, shift = 0) =>
  createPositionedBytes(offset =>
    joinBytes(
      signature,
      buildDirectory(fields, offset + signature.length + shift),
    ),
  );
const buildRelativeNote = (signature, fields) =>
  joinBytes(signature, buildDirectory(fields, signature.length));
const equipment = {
  0x2010: createSubdirectory({
    0x101: 'BHP1',
    0x202: 'ABG2',
    0x203: 'M.12-40mm',
  }),
};
const olympusValues = {
  serialNumber: 'BHP1',
  lensSerialNumber: 'ABG2',
  lensModel: 'M.12-40mm',
};

test.each([
  [
    'NIKON',
    joinBytes('Nikon\0\x02\x10\0\0', buildTiff({ 0x1d: '0031415' })),
    { serialNumber: '0031415' },
  ],
  ['OLYMPUS', buildRelativeNote('OLYMPUS\0MM\x03\0', equipment), olympusValues],
  [
    'OM Digital',
    buildRelativeNote('OM SYSTEM\0\0\0MM\x04\0', equipment),
    olympusValues,
  ],
  [
    'Panasonic',
    createAbsoluteNote('Panasonic\0\0\0', {
      0x51: 'LUMIX G 20',
      0x52: '0912',
    }),
    { lensModel: 'LUMIX G 20', lensSerialNumber: '0912' },
  ],
  [
    'PENTAX',
    createAbsoluteNote('AOC\0MM', { 0x229: '7356770' }),
    { serialNumber: '7356770' },
  ],
  [
    'RICOH',
    buildRelativeNote('PENTAX \0MM', { 0x229: '7356770' }),
    { serialNumber: '7356770' },
  ],
])('reads the note of %s', async (make, MakerNote, expected) => {
  expect(await readExifFields({ MakerNote }, make)).toMatchObject(expected);
});

test('gives way to standard EXIF', async () => {
  const MakerNote = createAbsoluteNote('', { 0x95: 'From the note' });
  expect(
    (await readExifFields({ MakerNote, LensModel: 'Standard' }, 'Canon'))
      .lensModel,
  ).toBe('Standard');
});

test('ignores a note that an editor has moved', async () => {
  const MakerNote = createAbsoluteNote('', { 0x95: 'EF50mm f/1.8' }, 20);
  const metadata = await readExifFields(
    { MakerNote, LensMake: 'Text that follows the maker note' },
    'Canon',
  );
  expect(metadata).not.toHaveProperty('lensModel');
});
