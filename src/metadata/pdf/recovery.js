// Rebuilds the cross-references of a truncated or badly edited file by searching
// for object headers, as PDF viewers do.
import { MAX_BLOCK_BYTES } from '../limits';
import { tryParse } from '../values';
import { readDirectObject, readIndirectObject, readText } from './objects';

const CHUNK_BYTES = 64 * 1024;
// Lets a marker that starts in one chunk end in the next.
const OVERLAP_BYTES = 64;
const MARKER_PATTERN =
  /\b(\d{1,10}) +\d{1,5} +obj\b|\/Type\s*\/(Catalog|ObjStm|XRef)\b|\btrailer\b/g;

/** Covers a file of up to MAX_BLOCK_BYTES, and both ends of a larger one. */
function listChunkOffsets(sizeBytes) {
  const chunkCount = Math.ceil(sizeBytes / CHUNK_BYTES);
  const searchedCount = Math.min(chunkCount, MAX_BLOCK_BYTES / CHUNK_BYTES);
  return Array.from({ length: searchedCount }, (_item, index) => {
    const skippedCount =
      index < searchedCount / 2 ? 0 : chunkCount - searchedCount;
    return (index + skippedCount) * CHUNK_BYTES;
  });
}

async function findMarkers(rangeReader) {
  const offsetsByNumber = new Map();
  const objectsByType = { Catalog: [], ObjStm: [], XRef: [] };
  const trailerOffsets = [];
  let currentObject = null;
  let searchedOffset = 0;
  for (const chunkOffset of listChunkOffsets(rangeReader.sizeBytes)) {
    const length = CHUNK_BYTES + OVERLAP_BYTES;
    const text = await readText(rangeReader, chunkOffset, length);
    for (const match of text.matchAll(MARKER_PATTERN)) {
      const [marker, objectNumber, type] = match;
      const offset = chunkOffset + match.index;
      if (offset < searchedOffset) {
        continue;
      }
      searchedOffset = offset + marker.length;
      if (objectNumber !== undefined) {
        currentObject = { objectNumber: Number(objectNumber), offset };
        offsetsByNumber.set(currentObject.objectNumber, offset);
      } else if (type === undefined) {
        trailerOffsets.push(searchedOffset);
      } else if (currentObject !== null) {
        objectsByType[type].push(currentObject);
      }
    }
  }
  return { offsetsByNumber, objectsByType, trailerOffsets };
}

/** Later entries replace earlier ones, as an incremental update's do. */
async function mergeTrailers(rangeReader, { objectsByType, trailerOffsets }) {
  const trailer = new Map([['Root', objectsByType.Catalog.at(-1)]]);
  const mergeObject = object =>
    object.value.forEach((value, key) => trailer.set(key, value));
  for (const { offset } of objectsByType.XRef) {
    await tryParse(() =>
      readIndirectObject(rangeReader, offset).then(mergeObject),
    );
  }
  for (const offset of trailerOffsets) {
    await tryParse(() =>
      readDirectObject(rangeReader, offset).then(mergeObject),
    );
  }
  return trailer;
}

/**
 * Resolves to the same interface as `readCrossReferences`. The search cannot see
 * into object streams, so their numbers are listed in `streamNumbers`, newest first.
 */
export async function recoverCrossReferences(rangeReader) {
  const markers = await findMarkers(rangeReader);
  const streamNumbers = markers.objectsByType.ObjStm.map(
    ({ objectNumber }) => objectNumber,
  ).reverse();
  return {
    trailer: await mergeTrailers(rangeReader, markers),
    async findLocation(objectNumber) {
      const offset = markers.offsetsByNumber.get(objectNumber);
      return offset === undefined ? { streamNumbers } : { offset };
    },
  };
}
