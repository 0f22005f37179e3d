import { decodeLatin1, decodeUntaggedText, decodeUtf16 } from '../bytes';
import { tryParse } from '../values';
import {
  convertToDegrees,
  describeFlash,
  getCoordinates,
} from './cameraValues';
import { parseCaptureTime } from './captureTime';
import { decodeFields } from './tagDecoder';
import { Tag } from './tiffTags';

/** The fields that are read, under ExifReader's names. */
const TAGS_BY_NAME = {
  ImageDescription: 0x010e,
  Make: 0x010f,
  Model: 0x0110,
  Orientation: 0x0112,
  XResolution: 0x011a,
  YResolution: 0x011b,
  ResolutionUnit: 0x0128,
  Software: 0x0131,
  Artist: 0x013b,
  Copyright: 0x8298,
  FNumber: 0x829d,
  ISOSpeedRatings: 0x8827,
  RecommendedExposureIndex: 0x8832,
  ISOSpeed: 0x8833,
  DateTimeOriginal: 0x9003,
  OffsetTimeOriginal: 0x9011,
  Flash: 0x9209,
  FocalLength: 0x920a,
  UserComment: 0x9286,
  XPTitle: 0x9c9b,
  XPComment: 0x9c9c,
  XPAuthor: 0x9c9d,
  XPKeywords: 0x9c9e,
  CameraOwnerName: 0xa430,
  BodySerialNumber: 0xa431,
  LensMake: 0xa433,
  LensModel: 0xa434,
  LensSerialNumber: 0xa435,
  CameraSerialNumber: 0xc62f,
};
const TAGS = Object.values(TAGS_BY_NAME);
// The latitude and longitude, each with its hemisphere.
const GPS_TAGS = [1, 2, 3, 4];
const MAX_FIELD_BYTES = 64 * 1024;
const SATURATED_ISO = 65535;
const DPI_FACTORS_BY_UNIT = { 2: 1, 3: 2.54 };
const DEFAULT_RESOLUTION_UNIT = 2;

const ORIENTATION_LABELS = {
  1: 'Normal',
  2: 'Mirrored',
  3: 'Rotated 180°',
  4: 'Mirrored, rotated 180°',
  5: 'Mirrored, rotated 90° left',
  6: 'Rotated 90° right',
  7: 'Mirrored, rotated 90° right',
  8: 'Rotated 90° left',
};
const TRANSPOSING_ORIENTATIONS = [5, 6, 7, 8];

/** Reads each tag from the first directory that has it; writers misplace tags. */
async function readFields(directories, tags) {
  const fields = [];
  for (const tag of tags) {
    for (const directory of directories) {
      const field = directory?.getField(tag);
      if (field && field.length <= MAX_FIELD_BYTES) {
        const { reader } = directory.tiff;
        field.bytes = await reader.readBytes(field.offset, field.length);
        fields.push(field);
        break;
      }
    }
  }
  return fields;
}

/** Text ends at its first NUL; cameras leave stale bytes after it. */
const truncateAtNul = text => text.split('\0', 1)[0];

function isLittleEndianText(bytes, defaultValue) {
  const byteOrderMark = (bytes[0] << 8) | bytes[1];
  if (byteOrderMark === 0xfffe || byteOrderMark === 0xfeff) {
    return byteOrderMark === 0xfffe;
  }
  // Windows writes little-endian text into big-endian blocks. The zero high
  // bytes of Latin letters, digits and spaces show the real order.
  let littleEndianScore = 0;
  for (let index = 0; index + 1 < bytes.length; index += 2) {
    littleEndianScore +=
      Number(bytes[index + 1] === 0) - Number(bytes[index] === 0);
  }
  return littleEndianScore === 0 ? defaultValue : littleEndianScore > 0;
}

/** The first eight bytes name the encoding. Cameras also store binary data here. */
function decodeUserComment(bytes, isLittleEndian) {
  const encoding = truncateAtNul(decodeLatin1(bytes, 0, 8))
    .trim()
    .toUpperCase();
  const textBytes = bytes.subarray(8);
  if (encoding === 'JIS') {
    return null;
  }
  const text = truncateAtNul(
    encoding === 'UNICODE'
      ? decodeUtf16(textBytes, isLittleEndianText(textBytes, isLittleEndian))
      : decodeUntaggedText(
          ['ASCII', ''].includes(encoding) ? textBytes : bytes,
        ),
  );
  // eslint-disable-next-line no-control-regex
  return /[\x01-\x08\x0e-\x1f]/.test(text) ? null : text.trim() || null;
}

function readCoordinate(tags, name) {
  const hemisphere = tags[`${name}Ref`]?.computed;
  if (!/^[NSEW]/i.test(hemisphere ?? '')) {
    return NaN;
  }
  const rationals = tags[name]?.value;
  // A writer with no minutes or seconds may store them as 0/0.
  const parts = []
    .concat(tags[name]?.computed)
    .map((part, index) =>
      index > 0 && rationals[index][0] === 0 ? 0 : (part ?? NaN),
    );
  return convertToDegrees(parts, hemisphere);
}

/**
 * Reads EXIF from a first directory and its EXIF and GPS subdirectories.
 * Resolves to the cell `values`, and to whether the orientation swaps the axes.
 */
export async function readExif({ directory, exifDirectory, gpsDirectory }) {
  const { isLittleEndian } = directory.tiff;
  const fields = await readFields([directory, exifDirectory], TAGS);
  const gpsFields = await readFields([gpsDirectory], GPS_TAGS);
  const tags = decodeFields({ fields, gpsFields, isLittleEndian }).exif ?? {};

  const getBytes = name =>
    fields.find(field => field.tag === TAGS_BY_NAME[name])?.bytes;
  const getNumber = name => [].concat(tags[name]?.computed)[0];
  const listStrings = name =>
    []
      .concat(tags[name]?.computed)
      .map(part => (typeof part === 'string' ? part.trim() : ''));
  const getText = name => listStrings(name)[0] || null;
  const getWindowsText = name =>
    getBytes(name) && truncateAtNul(decodeUtf16(getBytes(name), true));

  const dpiFactor =
    DPI_FACTORS_BY_UNIT[getNumber('ResolutionUnit') ?? DEFAULT_RESOLUTION_UNIT];
  const isoSpeed = getNumber('ISOSpeedRatings');
  const orientation = getNumber('Orientation');
  const flash = getNumber('Flash');
  const userComment = getBytes('UserComment');
  const values = {
    cameraMake: getText('Make'),
    cameraModel: getText('Model'),
    imageDescription: getText('ImageDescription'),
    processingSoftware: getText('Software'),
    authors: getText('Artist') ?? getWindowsText('XPAuthor')?.split(';'),
    // The photographer's and the editor's notices, separated by a NUL.
    copyright: listStrings('Copyright').slice(0, 2),
    title: getWindowsText('XPTitle'),
    tags: getWindowsText('XPKeywords')?.split(';'),
    comments:
      (userComment && decodeUserComment(userComment, isLittleEndian)) ??
      getWindowsText('XPComment'),
    ownerName: getText('CameraOwnerName'),
    serialNumber: getText('BodySerialNumber') ?? getText('CameraSerialNumber'),
    lensMake: getText('LensMake'),
    lensModel: getText('LensModel'),
    lensSerialNumber: getText('LensSerialNumber'),
    capturedAt: parseCaptureTime(
      getText('DateTimeOriginal'),
      getText('OffsetTimeOriginal'),
    ),
    isoSpeed:
      isoSpeed && isoSpeed !== SATURATED_ISO
        ? isoSpeed
        : getNumber('ISOSpeed') || getNumber('RecommendedExposureIndex'),
    fNumber: getNumber('FNumber'),
    focalLength: getNumber('FocalLength'),
    flashStatus: Number.isInteger(flash) ? describeFlash(flash & 1) : null,
    orientation: ORIENTATION_LABELS[Number(orientation)],
    widthDpi: getNumber('XResolution') * dpiFactor,
    heightDpi: getNumber('YResolution') * dpiFactor,
    ...getCoordinates(
      readCoordinate(tags, 'GPSLatitude'),
      readCoordinate(tags, 'GPSLongitude'),
    ),
  };
  return {
    values,
    isTransposed: TRANSPOSING_ORIENTATIONS.includes(orientation),
  };
}

/** Follows a first directory's EXIF and GPS pointers. A damaged pointer loses only its directory. */
export async function readExifDirectories(directory) {
  return {
    directory,
    exifDirectory: await tryParse(() =>
      directory.readSubdirectory(Tag.EXIF_IFD),
    ),
    gpsDirectory: await tryParse(() => directory.readSubdirectory(Tag.GPS_IFD)),
  };
}
