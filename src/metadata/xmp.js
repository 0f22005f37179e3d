import { decodeUtf16, decodeUtf8 } from './bytes';
import { listChildElements, parseXml } from './xml';

// Prefixes in a file are arbitrary, so properties are named by these.
const PREFIXES_BY_NAMESPACE = new Map([
  ['http://purl.org/dc/elements/1.1/', 'dc'],
  ['http://ns.adobe.com/xap/1.0/', 'xmp'],
  ['http://ns.adobe.com/tiff/1.0/', 'tiff'],
  ['http://ns.adobe.com/exif/1.0/', 'exif'],
  ['http://ns.adobe.com/exif/1.0/aux/', 'aux'],
  ['http://cipa.jp/exif/1.0/', 'exifEX'],
  ['http://ns.adobe.com/photoshop/1.0/', 'photoshop'],
  ['http://ns.adobe.com/pdf/1.3/', 'pdf'],
]);

// Photoshop's edit records, which can run to megabytes.
const EDIT_RECORD_ELEMENT_NAMES = [
  'photoshop:DocumentAncestors',
  'xmpMM:History',
];

function removeElement(text, name) {
  const endTag = `</${name}>`;
  const start = text.indexOf(`<${name}>`);
  const end = start === -1 ? -1 : text.indexOf(endTag, start);
  return end === -1
    ? text
    : text.slice(0, start) + text.slice(end + endTag.length);
}

/** Writers surround the root element with padding, NULs or leftovers of an older packet. */
function extractRootElement(text) {
  const match = /<([\w-]+:(?:xmpmeta|xapmeta|RDF))[\s>]/.exec(text);
  const endTag = `</${match[1]}>`;
  return text.slice(match.index, text.indexOf(endTag) + endTag.length);
}

function readPropertyValue(element) {
  const children = listChildElements(element);
  const container = children[0];
  switch (container?.localName) {
    case undefined:
      return element.attributes.length > 0 && !element.textContent.trim()
        ? readStructure(element)
        : element.textContent;
    case 'Bag':
    case 'Seq':
      return listChildElements(container).map(item => item.textContent);
    case 'Alt': {
      const items = listChildElements(container);
      const isDefault = item => item.getAttribute('xml:lang') === 'x-default';
      return (items.find(isDefault) ?? items[0])?.textContent;
    }
    default:
      return readStructure(
        container.localName === 'Description' ? container : element,
      );
  }
}

function readStructure(element) {
  return Object.fromEntries([
    ...Array.from(element.attributes, node => [node.localName, node.value]),
    ...listChildElements(element).map(node => [
      node.localName,
      node.textContent,
    ]),
  ]);
}

/**
 * Returns the top-level properties of an XMP packet by name, such as `dc:title`.
 * A value is a string, an array of strings, or an object for a structure.
 * Language alternatives give the default language.
 */
export function parseXmp(bytes) {
  const isUtf16 = bytes[0] === 0 || bytes[1] === 0;
  const text = isUtf16 ? decodeUtf16(bytes, bytes[1] === 0) : decodeUtf8(bytes);
  const root = parseXml(
    EDIT_RECORD_ELEMENT_NAMES.reduce(removeElement, extractRootElement(text)),
  ).documentElement;
  const rdfElement = [root, ...listChildElements(root)].find(
    element => element.localName === 'RDF',
  );
  const properties = {};
  for (const description of listChildElements(rdfElement)) {
    const nodes = [
      ...Array.from(description.attributes),
      ...listChildElements(description),
    ];
    for (const node of nodes) {
      const prefix = PREFIXES_BY_NAMESPACE.get(node.namespaceURI);
      if (prefix) {
        properties[`${prefix}:${node.localName}`] =
          node.nodeType === node.ELEMENT_NODE
            ? readPropertyValue(node)
            : node.value;
      }
    }
  }
  return properties;
}
