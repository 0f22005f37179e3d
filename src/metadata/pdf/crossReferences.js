// Locates objects through cross-reference tables and streams (ISO 32000, 7.5).
// A location is `{ offset }`, `{ streamNumbers }` for an object in an object
// stream, or null for a free object. Only the entries asked for are decoded.
import { parseUnsigned } from '../bytes';
import { decodeStream } from './filters';
import {
  readDirectObject,
  readIndirectObject,
  readStreamBytes,
  readText,
} from './objects';
import { createSyntaxError } from './syntax';

// Leaves room for the padding that some transfers append.
const TAIL_BYTES = 8192;
const LINE_BYTES = 96;
// The standard's entry has 20 bytes, but some writers end it with 1 or 3, not 2.
const SUBSECTION_PATTERN = /^(\s*(\d+) +(\d+)\s+)(\d{10} \d{5} [nf]\s*)?/;
const TABLE_ENTRY_PATTERN = /^(\d{10}) \d{5} ([nf])/;
const MAX_FIELD_BYTES = 8;
const EntryType = { UNCOMPRESSED: 1, COMPRESSED: 2 };

function findSubsection(subsections, objectNumber) {
  return subsections.find(
    ({ firstNumber, count }) =>
      objectNumber >= firstNumber && objectNumber < firstNumber + count,
  );
}

function getEntryOffset({ firstNumber, offset, entryBytes }, objectNumber) {
  return offset + (objectNumber - firstNumber) * entryBytes;
}

async function readTableSection(rangeReader, firstSubsectionOffset) {
  const subsections = [];
  let offset = firstSubsectionOffset;
  let line = await readText(rangeReader, offset, LINE_BYTES);
  while (!/^\s*trailer/.test(line)) {
    const match = SUBSECTION_PATTERN.exec(line);
    if (match === null) {
      throw createSyntaxError(`no xref subsection at offset ${offset}`);
    }
    const [, header, firstNumber, count, firstEntry = ''] = match;
    const subsection = {
      firstNumber: Number(firstNumber),
      count: Number(count),
      offset: offset + header.length,
      entryBytes: firstEntry.length,
    };
    subsections.push(subsection);
    offset = subsection.offset + subsection.count * subsection.entryBytes;
    line = await readText(rangeReader, offset, LINE_BYTES);
  }
  const trailerOffset = offset + line.indexOf('trailer') + 'trailer'.length;
  const { value: trailer } = await readDirectObject(rangeReader, trailerOffset);

  async function findLocation(objectNumber) {
    const subsection = findSubsection(subsections, objectNumber);
    if (subsection === undefined) {
      return undefined;
    }
    const entryOffset = getEntryOffset(subsection, objectNumber);
    const entry = TABLE_ENTRY_PATTERN.exec(
      await readText(rangeReader, entryOffset, subsection.entryBytes),
    );
    if (entry === null) {
      throw createSyntaxError(`no xref entry at offset ${entryOffset}`);
    }
    if (entry[2] === 'n') {
      return { offset: Number(entry[1]) };
    }
    // A hybrid file marks the objects of its XRefStm as free in the table.
    return trailer.has('XRefStm') ? undefined : null;
  }

  return { trailer, findLocation };
}

function listStreamSubsections(trailer, fieldWidths) {
  const entryBytes = fieldWidths[0] + fieldWidths[1] + fieldWidths[2];
  const index = trailer.get('Index') ?? [0, trailer.get('Size')];
  const subsections = [];
  for (
    let pairIndex = 0, offset = 0;
    pairIndex < index.length;
    pairIndex += 2
  ) {
    const [firstNumber, count] = index.slice(pairIndex, pairIndex + 2);
    subsections.push({ firstNumber, count, offset, entryBytes });
    offset += count * entryBytes;
  }
  return subsections;
}

function parseStreamEntry(bytes, entryOffset, fieldWidths) {
  const [typeWidth, locationWidth] = fieldWidths;
  const readField = (offset, width) =>
    parseUnsigned(bytes.subarray(offset, offset + width));
  const type =
    typeWidth === 0
      ? EntryType.UNCOMPRESSED
      : readField(entryOffset, typeWidth);
  const field = readField(entryOffset + typeWidth, locationWidth);
  if (type === EntryType.UNCOMPRESSED) {
    return { offset: field };
  }
  return type === EntryType.COMPRESSED ? { streamNumbers: [field] } : null;
}

async function readStreamSection(rangeReader, offset) {
  const { value: trailer, streamOffset } = await readIndirectObject(
    rangeReader,
    offset,
  );
  const fieldWidths = trailer.get('W');
  if (!fieldWidths?.every(width => width >= 0 && width <= MAX_FIELD_BYTES)) {
    throw createSyntaxError(`invalid W [${fieldWidths}] at offset ${offset}`);
  }
  const subsections = listStreamSubsections(trailer, fieldWidths);
  let bytes;

  async function findLocation(objectNumber) {
    const subsection = findSubsection(subsections, objectNumber);
    if (subsection === undefined) {
      return undefined;
    }
    bytes ??= decodeStream(
      await readStreamBytes(rangeReader, streamOffset, trailer.get('Length')),
      trailer.get('Filter'),
      trailer.get('DecodeParms'),
    );
    const entryOffset = getEntryOffset(subsection, objectNumber);
    return parseStreamEntry(bytes, entryOffset, fieldWidths);
  }

  return { trailer, findLocation };
}

async function readSection(rangeReader, offset) {
  const keyword = /^\s*xref/.exec(
    await readText(rangeReader, offset, LINE_BYTES),
  );
  return keyword === null
    ? readStreamSection(rangeReader, offset)
    : readTableSection(rangeReader, offset + keyword[0].length);
}

async function readStartOffset(rangeReader) {
  const tailOffset = Math.max(0, rangeReader.sizeBytes - TAIL_BYTES);
  const tail = await readText(rangeReader, tailOffset, TAIL_BYTES);
  const match = /startxref\s*(\d+)/.exec(
    tail.slice(tail.lastIndexOf('startxref')),
  );
  if (match === null) {
    throw createSyntaxError(`no startxref after offset ${tailOffset}`);
  }
  return Number(match[1]);
}

/**
 * Resolves to `{ trailer, findLocation(objectNumber) }` for the latest revision.
 * An older section is read only when the newer ones lack an object.
 */
export async function readCrossReferences(rangeReader) {
  const sectionOffsets = [await readStartOffset(rangeReader)];
  const sections = [];

  async function getSection(index) {
    if (index === sections.length) {
      const section = await readSection(rangeReader, sectionOffsets[index]);
      sections.push(section);
      for (const key of ['XRefStm', 'Prev']) {
        const offset = section.trailer.get(key);
        if (offset > 0 && !sectionOffsets.includes(offset)) {
          sectionOffsets.push(offset);
        }
      }
    }
    return sections[index];
  }

  async function findLocation(objectNumber) {
    for (let index = 0; index < sectionOffsets.length; index++) {
      const section = await getSection(index);
      const location = await section.findLocation(objectNumber);
      if (location !== undefined) {
        return location;
      }
    }
    return null;
  }

  return { trailer: (await getSection(0)).trailer, findLocation };
}
