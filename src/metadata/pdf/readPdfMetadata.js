import { fillBlanks, tryParse } from '../values';
import { readCrossReferences } from './crossReferences';
import { openDocument } from './document';
import { readText } from './objects';
import { recoverCrossReferences } from './recovery';
import { decodeTextString } from './text';

const HEADER_BYTES = 1024;
const COLUMN_KEYS_BY_INFO_KEY = {
  Title: 'title',
  Author: 'authors',
  Subject: 'comments',
  Keywords: 'tags',
  Creator: 'creatorApplication',
  Producer: 'processingSoftware',
};

/** Offsets in a PDF count from its header, which junk may precede. */
function skipLeadingBytes(rangeReader, byteCount) {
  return {
    sizeBytes: rangeReader.sizeBytes - byteCount,
    readBytes: (offset, length) =>
      rangeReader.readBytes(offset + byteCount, length),
  };
}

async function readCatalog(pdf, metadata) {
  const catalog = await pdf.getObject(pdf.trailer, 'Root');
  // An incremental update cannot rewrite the header, so it raises the version here.
  const version = await pdf.getValue(catalog, 'Version');
  if (/^\d\.\d$/.test(version) && !(metadata.documentVersion >= version)) {
    metadata.documentVersion = version;
  }
  const pageTree = await pdf.getObject(catalog, 'Pages');
  fillBlanks(metadata, { pageCount: await pdf.getValue(pageTree, 'Count') });
  return catalog;
}

async function readInformation(pdf, metadata) {
  const information = await pdf.getObject(pdf.trailer, 'Info');
  for (const [infoKey, columnKey] of Object.entries(COLUMN_KEYS_BY_INFO_KEY)) {
    const bytes = await tryParse(() =>
      pdf.getStringBytes(information, infoKey),
    );
    fillBlanks(metadata, { [columnKey]: bytes && decodeTextString(bytes) });
  }
  return information;
}

/** Resolves to whether the catalog and the information dictionary were where `readIndex` located them. */
async function readDocument(rangeReader, metadata, readIndex) {
  const pdf = await openDocument(rangeReader, await readIndex(rangeReader));
  const information = await tryParse(() => readInformation(pdf, metadata));
  const catalog = await readCatalog(pdf, metadata);
  return (
    information !== undefined &&
    catalog !== undefined &&
    pdf.trailer.value.has('Root')
  );
}

export async function readPdfMetadata(fileReader, metadata) {
  const header = await readText(fileReader, 0, HEADER_BYTES);
  const headerMatch = /%PDF-(\d\.\d)?/.exec(header);
  fillBlanks(metadata, { documentVersion: headerMatch[1] });
  const rangeReader = skipLeadingBytes(fileReader, headerMatch.index);
  const isIntact = await tryParse(() =>
    readDocument(rangeReader, metadata, readCrossReferences),
  );
  if (!isIntact) {
    await readDocument(rangeReader, metadata, recoverCrossReferences);
  }
}
