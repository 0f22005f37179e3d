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

async function readOlympusNote({ tiff, offset, signature }) {
  const directoryOffset = signature.startsWith('OLYMPUS') ? 12 : 16;
  const directory = await readDirectory(
    {
      reader: createSliceReader(tiff.reader, offset),
      isLittleEndian: signature.startsWith('II', directoryOffset - 4),
    },
    directoryOffset,
  );
  const equipment = await directory.readSubdirectory(0x2010);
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

async function readRelativePentaxNote({ tiff, offset, signature }) {
  const directory = await readDirectory(
    {
      reader: createSliceReader(tiff.reader, offset),
      isLittleEndian: signature.startsWith('II', 8),
    },
    10,
  );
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

/** Reads the owner, serial numbers and lens that older cameras keep outside standard EXIF. */
export async function readMakerNote(
  exifDirectory,
  { cameraMake, cameraModel },
) {
  const field = exifDirectory.getField(Tag.MAKER_NOTE);
  if (!field) {
    return {};
  }
  const { tiff } = exifDirectory;
  const { offset } = field;
  const signature = decodeLatin1(
    await tiff.reader.readBytes(offset, SIGNATURE_BYTES),
  );
  // Canon's note has no signature.
  const readNote =
    cameraMake === 'Canon'
      ? readCanonNote
      : NOTE_READERS.find(([prefix]) => signature.startsWith(prefix))?.[1];
  return readNote ? readNote({ tiff, offset, signature, cameraModel }) : {};
}
