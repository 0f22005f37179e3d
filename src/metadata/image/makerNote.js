import { decodeLatin1, decodeUntaggedText } from '../bytes';
import { createSliceReader } from '../subReaders';
import { readDirectory, readFirstDirectory } from './tiffDirectory';
import { Tag } from './tiffTags';

const SIGNATURE_BYTES = 16;
const MAX_TEXT_BYTES = 128;
const MAX_VALUE_GAP_BYTES = 16;

async function readText(directory, tag) {
  const bytes = await directory
    ?.getValueReader(tag)
    ?.readBytes(0, MAX_TEXT_BYTES);
  if (!bytes) {
    return null;
  }
  const end = bytes.includes(0) ? bytes.indexOf(0) : bytes.length;
  const text = decodeUntaggedText(bytes.subarray(0, end)).trim();
  // Cameras fill an unused field with zeros, dashes or "NO-LENS".
  const isUnused = /^([0-]*|N\/A|NO-LENS)$/.test(text);
  return /^[ -~\xa0-\uffff]+$/.test(text) && !isUnused ? text : null;
}

/**
 * Reads a directory whose offsets count from the TIFF header. An editor that
 * moves the note invalidates them, which shows as a first value that does not
 * follow the directory; such a note gives null.
 */
async function readAbsoluteDirectory(tiff, offset) {
  const directory = await readDirectory(tiff, offset);
  const valueOffsets = directory
    .listTags()
    .map(directory.getField)
    .filter(field => field && !field.isInline)
    .map(field => field.offset);
  const gap = Math.min(...valueOffsets) - directory.end;
  return gap >= 0 && gap <= MAX_VALUE_GAP_BYTES ? directory : null;
}

function formatCanonSerialNumber(number, cameraModel) {
  // The D30 packs its number differently.
  if (!number || /EOS D30\b/.test(cameraModel)) {
    return null;
  }
  return String(number).padStart(/EOS-1D/.test(cameraModel) ? 6 : 10, '0');
}

async function readCanonNote({ tiff, offset, cameraModel }) {
  const directory = await readAbsoluteDirectory(tiff, offset);
  return {
    ownerName: await readText(directory, 0x0009),
    serialNumber: formatCanonSerialNumber(
      await directory?.readNumber(0x000c),
      cameraModel,
    ),
    lensModel: await readText(directory, 0x0095),
  };
}

async function readNikonNote({ tiff, offset }) {
  const directory = await readFirstDirectory(
    createSliceReader(tiff.reader, offset + 10),
  );
  return {
    serialNumber:
      (await readText(directory, 0x001d)) ??
      (await readText(directory, 0x00a0))?.replace(/^NO= */, ''),
    isoSpeed: (await directory.readNumbers(0x0002))[1],
  };
}

/** Reads a directory whose offsets count from the note, which states its own byte order. */
function readRelativeDirectory(
  { tiff, offset, signature },
  byteOrderOffset,
  directoryOffset,
) {
  return readDirectory(
    {
      reader: createSliceReader(tiff.reader, offset),
      isLittleEndian: signature.startsWith('II', byteOrderOffset),
    },
    directoryOffset,
  );
}

function readOlympusDirectory(note) {
  return note.signature.startsWith('OLYMPUS')
    ? readRelativeDirectory(note, 8, 12)
    : readRelativeDirectory(note, 12, 16);
}

/** The field is either a pointer or, in older cameras, the directory itself. */
function readOlympusSubdirectory(directory, tag) {
  const field = directory.getField(tag);
  return field?.isInline === false
    ? readDirectory(directory.tiff, field.offset)
    : directory.readSubdirectory(tag);
}

async function readOlympusNote(note) {
  const directory = await readOlympusDirectory(note);
  const equipment = await readOlympusSubdirectory(directory, 0x2010);
  return {
    serialNumber: await readText(equipment, 0x0101),
    lensSerialNumber: await readText(equipment, 0x0202),
    lensModel: await readText(equipment, 0x0203),
  };
}

async function readPanasonicNote({ tiff, offset }) {
  const directory = await readAbsoluteDirectory(tiff, offset + 12);
  return {
    lensModel: await readText(directory, 0x0051),
    lensSerialNumber: await readText(directory, 0x0052),
  };
}

async function readPentaxNote({ tiff, offset, signature }) {
  const directory = await readAbsoluteDirectory(
    { ...tiff, isLittleEndian: signature.startsWith('II', 4) },
    offset + 6,
  );
  return { serialNumber: await readText(directory, 0x0229) };
}

async function readRelativePentaxNote(note) {
  const directory = await readRelativeDirectory(note, 8, 10);
  return { serialNumber: await readText(directory, 0x0229) };
}

const NOTE_READERS = [
  ['Nikon\0\x02', readNikonNote],
  ['OLYMPUS\0', readOlympusNote],
  ['OM SYSTEM\0', readOlympusNote],
  ['Panasonic\0', readPanasonicNote],
  ['AOC\0', readPentaxNote],
  ['PENTAX \0', readRelativePentaxNote],
];

/** Resolves to `{ tiff, offset, signature }`, or to null if there is no maker note. */
async function findNote(exifDirectory) {
  const field = exifDirectory.getField(Tag.MAKER_NOTE);
  if (!field) {
    return null;
  }
  const { tiff } = exifDirectory;
  const signature = decodeLatin1(
    await tiff.reader.readBytes(field.offset, SIGNATURE_BYTES),
  );
  return { tiff, offset: field.offset, signature };
}

/** Reads the owner, serial numbers and lens that older cameras keep outside standard EXIF. */
export async function readMakerNote(
  exifDirectory,
  { cameraMake, cameraModel },
) {
  const note = await findNote(exifDirectory);
  if (!note) {
    return {};
  }
  // Canon's note has no signature.
  const readNote =
    cameraMake === 'Canon'
      ? readCanonNote
      : NOTE_READERS.find(([prefix]) => note.signature.startsWith(prefix))?.[1];
  return readNote ? readNote({ ...note, cameraModel }) : {};
}

/** Resolves to the crop in the maker note of an ORF, or to null for any other note. */
export async function readOlympusCropSize(exifDirectory) {
  const note = await findNote(exifDirectory);
  if (!/^(OLYMP|OM SYSTEM)/.test(note?.signature)) {
    return null;
  }
  // The offsets of the older "OLYMP" note count from the TIFF header.
  const directory = note.signature.startsWith('OLYMP\0')
    ? await readDirectory(note.tiff, note.offset + 8)
    : await readOlympusDirectory(note);
  // The ImageProcessing directory, or RawInfo in older cameras.
  const rawSettings =
    (await readOlympusSubdirectory(directory, 0x2040)) ??
    (await readOlympusSubdirectory(directory, 0x3000));
  return {
    pixelWidth: await rawSettings.readNumber(0x0614),
    pixelHeight: await rawSettings.readNumber(0x0615),
  };
}
