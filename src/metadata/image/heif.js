import { createDataView, decodeLatin1 } from '../bytes';
import {
  createMemoryReader,
  createSliceReader,
  readBlock,
} from '../subReaders';
import { tryParse } from '../values';
import { findBox } from './boxes';
import { parseItemTables } from './heifItems';

const ALPHA_URN_PATTERN = /auxiliary:alpha|hevc:2015:auxid:1\0/;
const XMP_CONTENT_TYPE = 'application/rdf+xml';

const findPayload = (properties, type) =>
  properties.find(property => property.type === type)?.payload;

/** Applies the crop and rotation properties. HEIF decoders ignore the EXIF orientation. */
function readDisplaySize(properties) {
  const view = createDataView(findPayload(properties, 'ispe'));
  let size = [view.getUint32(4), view.getUint32(8)];
  for (const { type, payload } of properties) {
    if (type === 'clap') {
      const crop = createDataView(payload);
      size = [0, 8].map(
        offset => crop.getUint32(offset) / crop.getUint32(offset + 4),
      );
    } else if (type === 'irot' && payload[0] & 1) {
      size.reverse();
    }
  }
  return { pixelWidth: size[0], pixelHeight: size[1] };
}

function readColorSpace(properties) {
  const hevcConfiguration = findPayload(properties, 'hvcC');
  const av1Configuration = findPayload(properties, 'av1C');
  if (hevcConfiguration) {
    const chromaFormat = hevcConfiguration[16] & 3;
    return chromaFormat === 0 ? 'Gray' : 'RGB';
  }
  if (av1Configuration) {
    const isMonochrome = av1Configuration[2] & 0x10;
    return isMonochrome ? 'Gray' : 'RGB';
  }
  return null;
}

function hasAlphaItem({ references, getProperties }, imageIds) {
  return references.some(({ type, fromId, toIds }) => {
    const auxiliaryType =
      type === 'auxl' && findPayload(getProperties(fromId), 'auxC');
    return (
      auxiliaryType &&
      toIds.some(id => imageIds.includes(id)) &&
      ALPHA_URN_PATTERN.test(decodeLatin1(auxiliaryType))
    );
  });
}

/** Finds a metadata item of the primary image; gain and depth maps have their own. */
function findMetadataItem({ items, references, primaryId }, isMatch) {
  return items.filter(isMatch).find(item => {
    const reference = references.find(
      ({ type, fromId }) => type === 'cdsc' && fromId === item.id,
    );
    return !reference || reference.toIds.includes(primaryId);
  });
}

/** Reads the primary image of a HEIC, HEIF or AVIF file. */
export async function readHeif(reader, image) {
  const metaPayload = await readBlock(await findBox(reader, 'meta'));
  const tables = await parseItemTables(metaPayload, reader);
  const { primaryId, references, getProperties } = tables;
  // A grid has no codec properties of its own; its first tile stands for it.
  const tileId = references.find(
    ({ type, fromId }) => type === 'dimg' && fromId === primaryId,
  )?.toIds[0];
  const properties = [...getProperties(primaryId), ...getProperties(tileId)];
  image.isTransposed = false;
  image.values = {
    ...(await tryParse(() => readDisplaySize(getProperties(primaryId)))),
    colorSpace: readColorSpace(properties),
    hasAlpha: hasAlphaItem(tables, [primaryId, tileId]) ? 'Yes' : 'No',
  };

  const profile = properties.find(
    ({ type, payload }) =>
      type === 'colr' && ['prof', 'rICC'].includes(decodeLatin1(payload, 0, 4)),
  );
  image.icc = profile && createMemoryReader(profile.payload.subarray(4));
  const xmpItem = findMetadataItem(
    tables,
    ({ type, text }) => type === 'mime' && text.includes(XMP_CONTENT_TYPE),
  );
  image.xmp = xmpItem && tables.createItemReader(xmpItem.id);
  const exifItem = findMetadataItem(tables, ({ type }) => type === 'Exif');
  if (exifItem) {
    const itemReader = tables.createItemReader(exifItem.id);
    const headerOffset = createDataView(
      await itemReader.readBytes(0, 4),
    ).getUint32(0);
    image.exif = createSliceReader(itemReader, 4 + headerOffset);
  }
}
