import { decodeLatin1 } from '../bytes';
import { createSliceReader } from '../subReaders';
import { fillBlanks, tryParse } from '../values';
import { readCrossReferences } from './crossReferences';
import { openDocument } from './document';
import { readText } from './objects';
import { recoverCrossReferences } from './recovery';
import { decodeTextString } from './text';

const HEADER_BYTES = 1024;
const LINEARIZED_PAGE_COUNT_PATTERN = /\/Linearized\b[^>]*\/N\s+(\d+)[^>]*>>/;
const XMP_PROPERTY_PATTERN = /:(title|creator)\b/;
const COLUMN_KEYS_BY_INFO_KEY = {
  Title: 'title',
  Author: 'authors',
  Subject: 'comments',
  Keywords: 'tags',
  Creator: 'creatorApplication',
  Producer: 'processingSoftware',
};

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

async function readXmp(pdf, catalog, metadata) {
  const stream = await pdf.getObject(catalog, 'Metadata');
  if (!stream.streamOffset) {
    return;
  }
  const bytes = await pdf.readStream(stream);
  // Most packets only repeat the information dictionary, and XML is slow to parse.
  if (
    metadata.processingSoftware !== undefined &&
    !XMP_PROPERTY_PATTERN.test(decodeLatin1(bytes))
  ) {
    return;
  }
  const properties = require('../xmp').parseXmp(bytes);
  fillBlanks(metadata, {
    title: properties['dc:title'],
    authors: properties['dc:creator'],
    comments: properties['dc:description'],
    tags: properties['pdf:Keywords'] ?? properties['dc:subject'],
    creatorApplication: properties['xmp:CreatorTool'],
    processingSoftware: properties['pdf:Producer'],
  });
}

async function readCatalog(pdf, metadata) {
  const catalog = await pdf.getObject(pdf.trailer, 'Root');
  // An incremental update cannot rewrite the header, so it raises the version here.
  const version = await pdf.getValue(catalog, 'Version');
  if (/^\d\.\d$/.test(version) && !(metadata.documentVersion >= version)) {
    metadata.documentVersion = version;
  }
  // PDF 2.0 deprecates the information dictionary in favour of XMP.
  if (metadata.title === undefined && metadata.authors === undefined) {
    await tryParse(() => readXmp(pdf, catalog, metadata));
  }
  const pageTree = await pdf.getObject(catalog, 'Pages');
  fillBlanks(metadata, { pageCount: await pdf.getValue(pageTree, 'Count') });
}

/** Resolves to whether `crossReferences` located everything that can be read. */
async function readDocument(rangeReader, crossReferences, metadata) {
  const pdf = await openDocument(rangeReader, crossReferences);
  const information = await tryParse(() => readInformation(pdf, metadata));
  await readCatalog(pdf, metadata);
  return (
    information !== undefined &&
    (metadata.pageCount !== undefined || pdf.needsPassword)
  );
}

/** Fills `metadata` with a PDF's version, page count and document information. */
export async function readPdfMetadata(fileReader, metadata) {
  const header = await readText(fileReader, 0, HEADER_BYTES);
  const headerMatch = /%PDF-(\d\.\d)?/.exec(header);
  fillBlanks(metadata, { documentVersion: headerMatch[1] });
  // Offsets count from the header, which junk may precede.
  const rangeReader = createSliceReader(fileReader, headerMatch.index);
  for (const readIndex of [readCrossReferences, recoverCrossReferences]) {
    const isComplete = await tryParse(async () =>
      readDocument(rangeReader, await readIndex(rangeReader), metadata),
    );
    if (isComplete) {
      break;
    }
  }
  // Used only when the page tree is lost or encrypted, since an update leaves it stale.
  const linearizedCount = LINEARIZED_PAGE_COUNT_PATTERN.exec(header)?.[1];
  fillBlanks(metadata, { pageCount: Number(linearizedCount) });
}
