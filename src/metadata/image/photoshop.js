import { createDataView, decodeLatin1 } from '../bytes';
import { createSliceReader } from '../subReaders';

const IPTC_DATASET_MARKER = 0x1c;
const RESOURCE_SIGNATURE_PATTERN = /^(8BIM|PHUT|AgHg|DCSR|MeSa)$/;
// The signature, the id, the longest name and the length.
const MAX_RESOURCE_HEADER_BYTES = 4 + 2 + 256 + 4;
const BLOCK_NAMES_BY_RESOURCE_ID = {
  0x0404: 'iptc',
  0x040f: 'icc',
  0x0422: 'exif',
  0x0424: 'xmp',
};

const PSD_HEADER_BYTES = 26;
const COLOR_SPACES_BY_MODE = {
  0: 'Gray',
  1: 'Gray',
  2: 'RGB',
  3: 'RGB',
  4: 'CMYK',
  9: 'Lab',
};

/** Sets the blocks that `image` still lacks from a list of Photoshop image resources. */
export async function readPhotoshopResources(reader, image) {
  let offset = 0;
  while (offset < reader.sizeBytes) {
    const bytes = await reader.readBytes(offset, MAX_RESOURCE_HEADER_BYTES);
    if (offset === 0 && bytes[0] === IPTC_DATASET_MARKER) {
      // A PNG "iptc" profile may hold the datasets without resource headers.
      image.iptc ??= reader;
    }
    if (!RESOURCE_SIGNATURE_PATTERN.test(decodeLatin1(bytes, 0, 4))) {
      return;
    }
    const view = createDataView(bytes);
    const paddedNameBytes = (bytes[6] + 2) & ~1;
    const length = view.getUint32(6 + paddedNameBytes);
    const start = offset + 6 + paddedNameBytes + 4;
    const blockName = BLOCK_NAMES_BY_RESOURCE_ID[view.getUint16(4)];
    if (blockName && start + length <= reader.sizeBytes) {
      image[blockName] ??= createSliceReader(reader, start, length);
    }
    offset = start + length + (length % 2);
  }
}

export async function readPsd(reader, image) {
  const header = createDataView(
    await reader.readBytes(0, PSD_HEADER_BYTES + 4),
  );
  image.values = {
    pixelHeight: header.getUint32(14),
    pixelWidth: header.getUint32(18),
    colorSpace: COLOR_SPACES_BY_MODE[header.getUint16(24)],
  };
  const paletteBytes = header.getUint32(PSD_HEADER_BYTES);
  const offset = PSD_HEADER_BYTES + 4 + paletteBytes;
  const length = createDataView(await reader.readBytes(offset, 4)).getUint32(0);
  image.photoshop = createSliceReader(reader, offset + 4, length);
}
