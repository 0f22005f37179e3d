import { createDataView, decodeLatin1 } from '../bytes';
import { createSliceReader } from '../subReaders';

const FILE_HEADER_BYTES = 14;
const HeaderBytes = { CORE: 12, INFO: 40, V3: 56, OS2: 64, V5: 124 };
const METERS_PER_INCH = 0.0254;
const EMBEDDED_PROFILE_TYPE = 'DEBM';

export async function readBmp(reader, image) {
  const bytes = await reader.readBytes(FILE_HEADER_BYTES, HeaderBytes.V5);
  const view = createDataView(bytes);
  const headerBytes = view.getUint32(0, true);
  const isCoreHeader = headerBytes === HeaderBytes.CORE;
  const values = {
    pixelWidth: isCoreHeader ? view.getUint16(4, true) : view.getInt32(4, true),
    // A negative height marks rows stored top-down.
    pixelHeight: isCoreHeader
      ? view.getUint16(6, true)
      : Math.abs(view.getInt32(8, true)),
    colorSpace: 'RGB',
  };
  image.values = values;
  if (headerBytes >= HeaderBytes.INFO) {
    values.widthDpi = view.getInt32(24, true) * METERS_PER_INCH;
    values.heightDpi = view.getInt32(28, true) * METERS_PER_INCH;
  }
  const hasAlphaMask =
    headerBytes >= HeaderBytes.V3 &&
    headerBytes !== HeaderBytes.OS2 &&
    [16, 32].includes(view.getUint16(14, true)) &&
    view.getUint32(52, true) !== 0;
  values.hasAlpha = hasAlphaMask ? 'Yes' : 'No';
  if (
    headerBytes === HeaderBytes.V5 &&
    decodeLatin1(bytes, 56, 60) === EMBEDDED_PROFILE_TYPE
  ) {
    const start = FILE_HEADER_BYTES + view.getUint32(112, true);
    image.icc = createSliceReader(reader, start, view.getUint32(116, true));
  }
}
