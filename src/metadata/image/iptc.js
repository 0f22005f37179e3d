import { createDataView, decodeLatin1 } from '../bytes';
import { createSliceReader, readBlock } from '../subReaders';
import { parseCaptureTime } from './captureTime';
import { decodeFields } from './tagDecoder';
import { Tag } from './tiffTags';

const DATASET_MARKER = 0x1c;
const IPTC_RESOURCE_ID = 0x0404;
const UNDEFINED_TYPE = 7;
// The signature, the id, the longest name and the length.
const MAX_RESOURCE_HEADER_BYTES = 4 + 2 + 256 + 4;

/** Finds the IPTC block among Photoshop image resources, or resolves to null. */
export async function findIptcResource(reader) {
  let offset = 0;
  while (offset < reader.sizeBytes) {
    const bytes = await reader.readBytes(offset, MAX_RESOURCE_HEADER_BYTES);
    if (offset === 0 && bytes[0] === DATASET_MARKER) {
      // A PNG "iptc" profile may hold the datasets without resource headers.
      return reader;
    }
    if (!/^(8BIM|PHUT|AgHg|DCSR|MeSa)$/.test(decodeLatin1(bytes, 0, 4))) {
      break;
    }
    const view = createDataView(bytes);
    const lengthOffset = 6 + ((bytes[6] + 2) & ~1);
    const length = view.getUint32(lengthOffset);
    const start = offset + lengthOffset + 4;
    if (view.getUint16(4) === IPTC_RESOURCE_ID) {
      return createSliceReader(reader, start, length);
    }
    offset = start + length + (length % 2);
  }
  return null;
}

export async function readIptcValues(reader) {
  const bytes = await readBlock(reader);
  const { iptc = {} } = decodeFields({
    fields: [
      { tag: Tag.IPTC, type: UNDEFINED_TYPE, count: bytes.length, bytes },
    ],
    isLittleEndian: false,
  });
  const listTexts = name =>
    [].concat(iptc[name] ?? []).map(dataset => dataset.description);
  return {
    title: listTexts('Object Name'),
    authors: listTexts('By-line'),
    tags: listTexts('Keywords'),
    imageDescription: listTexts('Caption/Abstract'),
    copyright: listTexts('Copyright Notice'),
    capturedAt: parseCaptureTime(
      `${listTexts('Date Created')[0]}T${listTexts('Time Created')[0]}`,
    ),
  };
}
