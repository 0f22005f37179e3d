import { readBlock } from '../subReaders';
import { parseCaptureTime } from './captureTime';
import { decodeFields } from './tagDecoder';
import { Tag } from './tiffTags';

const UNDEFINED_TYPE = 7;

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
