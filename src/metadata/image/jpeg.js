import { createDataView, decodeLatin1 } from '../bytes';
import { concatenateReaders, createSliceReader } from '../subReaders';
import { tryParse } from '../values';

const Marker = {
  APP0: 0xe0,
  APP1: 0xe1,
  APP2: 0xe2,
  APP13: 0xed,
  START_OF_SCAN: 0xda,
  END_OF_IMAGE: 0xd9,
};
const START_OF_FRAME_MARKERS = [
  0xc0, 0xc1, 0xc2, 0xc3, 0xc5, 0xc6, 0xc7, 0xc9, 0xca, 0xcb, 0xcd, 0xce, 0xcf,
];
const COLOR_SPACES_BY_COMPONENT_COUNT = { 1: 'Gray', 3: 'RGB', 4: 'CMYK' };
const DPI_FACTORS_BY_JFIF_UNIT = { 1: 1, 2: 2.54 };

const XMP_SIGNATURE = 'http://ns.adobe.com/xap/1.0/\0';
const ICC_SIGNATURE = 'ICC_PROFILE\0';
const PHOTOSHOP_SIGNATURE = 'Photoshop 3.0\0';
const SEGMENT_HEADER_BYTES = 4;
const PEEK_BYTES = 40;
// Bounds the search for the next marker in a file that is blank past its start.
const MAX_SKIP_COUNT = 1024;

/** Tells a marker with a length field from fill bytes, stray data and standalone markers. */
function isSegmentStart(bytes) {
  const marker = bytes[1];
  const isStandalone = marker >= 0xd0 && marker <= 0xd8;
  return bytes[0] === 0xff && marker >= 0xc0 && marker < 0xff && !isStandalone;
}

function readFrameHeader(payload, { values }) {
  const view = createDataView(payload);
  values.pixelHeight ??= view.getUint16(1);
  values.pixelWidth ??= view.getUint16(3);
  values.colorSpace ??= COLOR_SPACES_BY_COMPONENT_COUNT[payload[5]];
  values.hasAlpha = 'No';
}

function readJfifDensity(payload, { values }) {
  const view = createDataView(payload);
  const factor = DPI_FACTORS_BY_JFIF_UNIT[payload[7]];
  values.widthDpi ??= view.getUint16(8) * factor;
  values.heightDpi ??= view.getUint16(10) * factor;
}

/** Walks the segments before the first scan, reading only their first bytes. */
export async function readJpeg(reader, image) {
  const iccChunks = [];
  const photoshopChunks = [];
  let skipCount = 0;
  let offset = 2;
  while (
    offset + SEGMENT_HEADER_BYTES <= reader.sizeBytes &&
    skipCount < MAX_SKIP_COUNT
  ) {
    const bytes = await reader.readBytes(offset, PEEK_BYTES);
    if (!isSegmentStart(bytes)) {
      const nextIndex = bytes.indexOf(0xff, 1);
      offset += nextIndex === -1 ? PEEK_BYTES : nextIndex;
      skipCount++;
      continue;
    }
    const marker = bytes[1];
    if (marker === Marker.START_OF_SCAN || marker === Marker.END_OF_IMAGE) {
      return;
    }
    const payload = bytes.subarray(SEGMENT_HEADER_BYTES);
    const payloadStart = offset + SEGMENT_HEADER_BYTES;
    const payloadLength = Math.max(((bytes[2] << 8) | bytes[3]) - 2, 0);
    const hasSignature = text => decodeLatin1(payload, 0, text.length) === text;
    const sliceFrom = start =>
      createSliceReader(reader, payloadStart + start, payloadLength - start);

    if (START_OF_FRAME_MARKERS.includes(marker)) {
      readFrameHeader(payload, image);
    } else if (marker === Marker.APP0 && hasSignature('JFIF\0')) {
      readJfifDensity(payload, image);
    } else if (marker === Marker.APP1 && hasSignature('Exif\0')) {
      image.exif ??= sliceFrom(6);
    } else if (marker === Marker.APP1 && hasSignature(XMP_SIGNATURE)) {
      image.xmp ??= sliceFrom(XMP_SIGNATURE.length);
    } else if (marker === Marker.APP2 && hasSignature(ICC_SIGNATURE)) {
      const sequenceNumber = payload[ICC_SIGNATURE.length];
      iccChunks[sequenceNumber] ??= sliceFrom(ICC_SIGNATURE.length + 2);
      image.icc = concatenateReaders(iccChunks.filter(Boolean));
    } else if (marker === Marker.APP13 && hasSignature(PHOTOSHOP_SIGNATURE)) {
      photoshopChunks.push(sliceFrom(PHOTOSHOP_SIGNATURE.length));
      image.photoshop = concatenateReaders(photoshopChunks);
    }
    offset = payloadStart + payloadLength;
  }
}

/** Resolves to the values and blocks of a JPEG inside a raw file, as far as it is readable. */
export async function readEmbeddedJpeg(reader) {
  const image = { values: {} };
  await tryParse(() => readJpeg(reader, image));
  return image;
}
