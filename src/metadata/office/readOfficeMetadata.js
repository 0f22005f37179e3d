import { decodeLatin1, decodeUtf16, decodeUtf8 } from '../bytes';
import { fillBlanks, tryParse } from '../values';
import { listChildElements, parseXml } from '../xml';
import { openZip } from './zipDirectory';

const ODF_META_NAME = 'meta.xml';
const CONTENT_TYPES_NAME = '[content_types].xml';
const RELATIONSHIPS_NAME = '_rels/.rels';
const SLIDE_NAME_PATTERN = /^ppt\/slides\/[^/]+\.xml$/;

async function readRootElement(zip, name) {
  const bytes = await zip.readEntry(name);
  const isUtf16 = bytes[0] === 0xff || bytes[0] === 0xfe;
  const text = isUtf16
    ? decodeUtf16(bytes, bytes[0] === 0xff)
    : decodeUtf8(bytes);
  return parseXml(text.trim()).documentElement;
}

/** Gives access to the child elements of `parent` by local name. */
function indexChildren(parent) {
  const elements = listChildElements(parent);
  const listElements = name =>
    elements.filter(element => element.localName === name);
  const listTexts = name =>
    listElements(name).map(element => element.textContent);
  return {
    listElements,
    listTexts,
    getText: name => listTexts(name)[0]?.trim() || null,
  };
}

/** Reads a property part from its default name, or else through the package relationships. */
async function readPropertyPart(zip, defaultName, relationshipType) {
  let name = defaultName;
  if (!zip.names.includes(name)) {
    const relationship = listChildElements(
      await readRootElement(zip, RELATIONSHIPS_NAME),
    ).find(element => relationshipType.test(element.getAttribute('Type')));
    name = relationship
      ?.getAttribute('Target')
      .replace(/^\//, '')
      .toLowerCase();
  }
  return name ? indexChildren(await readRootElement(zip, name)) : null;
}

async function readOpenXmlProperties(zip, metadata) {
  const core = await tryParse(() =>
    readPropertyPart(zip, 'docprops/core.xml', /\/core-properties$/),
  );
  const app = await tryParse(() =>
    readPropertyPart(zip, 'docprops/app.xml', /\/extended-?properties$/i),
  );
  fillBlanks(metadata, {
    title: core?.getText('title'),
    authors: core?.getText('creator')?.split(';'),
    tags: core?.getText('keywords')?.split(/[;,]/),
    comments: core?.getText('description'),
    documentVersion: core?.getText('version'),
    creatorApplication: app?.getText('Application'),
    // Programs other than PowerPoint omit the Slides property or leave it stale.
    pageCount:
      zip.names.filter(name => SLIDE_NAME_PATTERN.test(name)).length ||
      Number(app?.getText('Pages')),
  });
}

async function readOpenDocumentProperties(zip, metadata) {
  const root = await readRootElement(zip, ODF_META_NAME);
  const meta = indexChildren(indexChildren(root).listElements('meta')[0]);
  const [statistics] = meta.listElements('document-statistic');
  fillBlanks(metadata, {
    title: meta.getText('title'),
    // ODF's `creator` is whoever saved the document last.
    authors: meta.getText('initial-creator') ?? meta.getText('creator'),
    tags: meta.listTexts('keyword'),
    comments: meta.getText('description'),
    creatorApplication: meta.getText('generator'),
    pageCount: Number(statistics?.getAttribute('meta:page-count')),
  });
}

/** An ODF presentation records no slide count, so its slides are counted. */
async function countOpenDocumentSlides(zip) {
  const mimeType = decodeLatin1(await zip.readEntry('mimetype'));
  if (!mimeType.includes('presentation')) {
    return null;
  }
  const content = decodeUtf8(await zip.readEntry('content.xml'));
  const isComplete = content.includes('</office:presentation>');
  return isComplete ? content.match(/<draw:page[\s>/]/g)?.length : null;
}

/** Reads the properties of an Office Open XML or OpenDocument file. Other archives give none. */
export async function readOfficeMetadata(rangeReader, metadata) {
  const zip = await openZip(rangeReader);
  if (zip.names.includes(CONTENT_TYPES_NAME)) {
    await readOpenXmlProperties(zip, metadata);
  } else if (zip.names.includes(ODF_META_NAME)) {
    await tryParse(() => readOpenDocumentProperties(zip, metadata));
    fillBlanks(metadata, { pageCount: await countOpenDocumentSlides(zip) });
  }
}
