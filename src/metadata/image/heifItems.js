import { createError, ErrorCode } from '../../runtime/errors';
import { createDataView, decodeLatin1 } from '../bytes';
import {
  concatenateReaders,
  createMemoryReader,
  createSliceReader,
} from '../subReaders';
import { splitBoxes } from './boxes';

const FULL_BOX_HEADER_BYTES = 4;
const MAX_EXTENT_COUNT = 64;
const ITEM_DATA_CONSTRUCTION_METHOD = 1;

/** Reads big-endian unsigned fields in sequence. Reading past the end throws a RangeError. */
function createCursor(bytes) {
  const view = createDataView(bytes);
  let offset = 0;
  return {
    readUint(byteCount) {
      let value = 0;
      for (let index = 0; index < byteCount; index++) {
        value = value * 256 + view.getUint8(offset++);
      }
      return value;
    },
    getRemainingBytes: () => bytes.subarray(offset),
  };
}

function openFullBox(payload) {
  const cursor = createCursor(payload);
  return { version: cursor.readUint(1), flags: cursor.readUint(3), ...cursor };
}

/** iinf: `{ id, type, text }` per item, where `text` holds its name and content type. */
async function parseItems(payload) {
  const box = openFullBox(payload);
  box.readUint(box.version === 0 ? 2 : 4);
  const children = await splitBoxes(box.getRemainingBytes());
  return children.map(({ payload: entryPayload }) => {
    const entry = openFullBox(entryPayload);
    const id = entry.readUint(entry.version > 2 ? 4 : 2);
    // Skips the protection index.
    const text = decodeLatin1(entry.getRemainingBytes(), 2);
    return { id, type: text.slice(0, 4), text: text.slice(4) };
  });
}

/** iref: `{ type, fromId, toIds }` per reference. */
async function parseReferences(payload) {
  const box = openFullBox(payload);
  const idSize = box.version === 0 ? 2 : 4;
  const children = await splitBoxes(box.getRemainingBytes());
  return children.map(({ type, payload: bytes }) => {
    const { readUint } = createCursor(bytes);
    const fromId = readUint(idSize);
    const toIds = Array.from({ length: readUint(2) }, () => readUint(idSize));
    return { type, fromId, toIds };
  });
}

/** iprp: the property boxes of each item id, in the order that they apply. */
async function parseProperties(payload) {
  const boxes = await splitBoxes(payload);
  const properties = await splitBoxes(
    boxes.find(box => box.type === 'ipco').payload,
  );
  const propertiesById = new Map();
  for (const associationBox of boxes.filter(box => box.type === 'ipma')) {
    const { version, flags, readUint } = openFullBox(associationBox.payload);
    const [indexSize, indexMask] = flags & 1 ? [2, 0x7fff] : [1, 0x7f];
    for (let remaining = readUint(4); remaining > 0; remaining--) {
      const id = readUint(version === 0 ? 2 : 4);
      const itemProperties = [];
      for (let count = readUint(1); count > 0; count--) {
        itemProperties.push(properties[(readUint(indexSize) & indexMask) - 1]);
      }
      propertiesById.set(id, itemProperties.filter(Boolean));
    }
  }
  return propertiesById;
}

/** iloc: the construction method and extents of one item, or null. */
function findLocation(payload, itemId) {
  const { version, readUint } = openFullBox(payload);
  const sizes = readUint(2);
  const idSize = version < 2 ? 2 : 4;
  for (let remaining = readUint(idSize); remaining > 0; remaining--) {
    const id = readUint(idSize);
    const method = version > 0 ? readUint(2) & 0xf : 0;
    readUint(2); // data_reference_index
    const baseOffset = readUint((sizes >> 4) & 0xf);
    const extentCount = readUint(2);
    if (extentCount > MAX_EXTENT_COUNT) {
      throw createError(
        ErrorCode.LIMIT_EXCEEDED,
        `findLocation: extentCount ${extentCount} exceeds ${MAX_EXTENT_COUNT}`,
      );
    }
    const extents = [];
    while (extents.length < extentCount) {
      readUint(version > 0 ? sizes & 0xf : 0); // extent_index
      const offset = baseOffset + readUint(sizes >> 12);
      extents.push({
        offset,
        length: readUint((sizes >> 8) & 0xf) || Infinity,
      });
    }
    if (id === itemId) {
      return { method, extents };
    }
  }
  return null;
}

/** Parses the item tables in the payload of a HEIF `meta` box. */
export async function parseItemTables(metaPayload, fileReader) {
  const boxes = await splitBoxes(metaPayload.subarray(FULL_BOX_HEADER_BYTES));
  const getPayload = type => boxes.find(box => box.type === type)?.payload;
  const primaryBox = openFullBox(getPayload('pitm'));
  const propertiesById = await parseProperties(getPayload('iprp'));
  return {
    primaryId: primaryBox.readUint(primaryBox.version === 0 ? 2 : 4),
    items: await parseItems(getPayload('iinf')),
    references: getPayload('iref')
      ? await parseReferences(getPayload('iref'))
      : [],
    getProperties: id => propertiesById.get(id) ?? [],
    createItemReader(id) {
      const { method, extents } = findLocation(getPayload('iloc'), id);
      const source =
        method === ITEM_DATA_CONSTRUCTION_METHOD
          ? createMemoryReader(getPayload('idat'))
          : fileReader;
      return concatenateReaders(
        extents.map(({ offset, length }) =>
          createSliceReader(source, offset, length),
        ),
      );
    },
  };
}
