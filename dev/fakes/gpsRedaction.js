const EXIF_SEGMENT_MARKER = 0xffe1;
const SCAN_SEGMENT_MARKER = 0xffda;
const EXIF_SIGNATURE = 0x45786966;
const TIFF_HEADER_OFFSET = 10;
const LITTLE_ENDIAN_MARK = 0x4949;
const IFD_ENTRY_SIZE = 12;
const GPS_POINTER_TAG = 0x8825;
const COORDINATE_TAGS = [2, 4];
const COORDINATE_SIZE = 24;

function findTiffOffset(view) {
  let offset = 2;
  while (offset + TIFF_HEADER_OFFSET < view.byteLength) {
    const marker = view.getUint16(offset);
    if (marker === SCAN_SEGMENT_MARKER) {
      break;
    }
    if (
      marker === EXIF_SEGMENT_MARKER &&
      view.getUint32(offset + 4) === EXIF_SIGNATURE
    ) {
      return offset + TIFF_HEADER_OFFSET;
    }
    offset += 2 + view.getUint16(offset + 2);
  }
  return null;
}

/** Returns each entry's 32-bit value field by tag. */
function readIfd(tiffView, ifdOffset, isLittleEndian) {
  const valuesByTag = new Map();
  const entryCount = tiffView.getUint16(ifdOffset, isLittleEndian);
  for (let index = 0; index < entryCount; index++) {
    const entryOffset = ifdOffset + 2 + index * IFD_ENTRY_SIZE;
    valuesByTag.set(
      tiffView.getUint16(entryOffset, isLittleEndian),
      tiffView.getUint32(entryOffset + 8, isLittleEndian),
    );
  }
  return valuesByTag;
}

/** Zeroes a JPEG file's GPS coordinates, as Android does for an app without media location access. */
export async function redactGpsCoordinates(jpegBlob) {
  const buffer = await jpegBlob.arrayBuffer();
  const tiffOffset = findTiffOffset(new DataView(buffer));
  if (tiffOffset === null) {
    return jpegBlob;
  }
  const tiffView = new DataView(buffer, tiffOffset);
  const isLittleEndian = tiffView.getUint16(0) === LITTLE_ENDIAN_MARK;
  const firstIfdOffset = tiffView.getUint32(4, isLittleEndian);
  const gpsIfdOffset = readIfd(tiffView, firstIfdOffset, isLittleEndian).get(
    GPS_POINTER_TAG,
  );
  if (gpsIfdOffset === undefined) {
    return jpegBlob;
  }
  readIfd(tiffView, gpsIfdOffset, isLittleEndian).forEach((offset, tag) => {
    if (COORDINATE_TAGS.includes(tag)) {
      new Uint8Array(buffer, tiffOffset + offset, COORDINATE_SIZE).fill(0);
    }
  });
  return new Blob([buffer]);
}
