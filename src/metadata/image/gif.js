import { createDataView, decodeLatin1 } from '../bytes';
import { concatenateReaders, createSliceReader } from '../subReaders';

const HEADER_BYTES = 13;
const EXTENSION_INTRODUCER = 0x21;
const IMAGE_SEPARATOR = 0x2c;
const GRAPHIC_CONTROL_LABEL = 0xf9;
// The introducer, the label, and the sub-block that names an application.
const APPLICATION_HEADER_BYTES = 14;

/** Resolves to readers of the sub-blocks that start at `start`, and the offset after them. */
async function listSubBlocks(reader, start) {
  const subBlocks = [];
  let offset = start;
  for (;;) {
    const [length] = await reader.readBytes(offset, 1);
    if (!length) {
      return { subBlocks, end: offset + 1 };
    }
    subBlocks.push(createSliceReader(reader, offset + 1, length));
    offset += 1 + length;
  }
}

/** Reads the header and the extensions before the first frame. */
export async function readGif(reader, image) {
  const view = createDataView(await reader.readBytes(0, HEADER_BYTES));
  image.values = {
    pixelWidth: view.getUint16(6, true),
    pixelHeight: view.getUint16(8, true),
    colorSpace: 'RGB',
  };
  const flags = view.getUint8(10);
  const paletteBytes = flags & 0x80 ? 3 << ((flags & 7) + 1) : 0;
  let offset = HEADER_BYTES + paletteBytes;
  let isTransparent = false;
  let bytes = await reader.readBytes(offset, APPLICATION_HEADER_BYTES);
  while (bytes[0] === EXTENSION_INTRODUCER) {
    const { subBlocks, end } = await listSubBlocks(reader, offset + 2);
    const applicationName = decodeLatin1(bytes, 3);
    if (bytes[1] === GRAPHIC_CONTROL_LABEL) {
      isTransparent = (bytes[3] & 1) === 1;
    } else if (applicationName === 'XMP DataXMP') {
      // The packet is stored whole; its trailer makes it pass for sub-blocks.
      const start = offset + APPLICATION_HEADER_BYTES;
      image.xmp = createSliceReader(reader, start, end - start);
    } else if (applicationName === 'ICCRGBG1012') {
      image.icc = concatenateReaders(subBlocks.slice(1));
    }
    offset = end;
    bytes = await reader.readBytes(offset, APPLICATION_HEADER_BYTES);
  }
  if (bytes[0] === IMAGE_SEPARATOR) {
    image.values.hasAlpha = isTransparent ? 'Yes' : 'No';
  }
}
