import { decodeUtf8 } from './bytes';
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
  const text = decodeUtf8(bytes);
  // Writers surround the root element with padding, NULs or a binary trailer.
  const rootMatch = /<([\w-]+:(?:xmpmeta|xapmeta|RDF))[\s>]/.exec(text);
  const endTag = `</${rootMatch[1]}>`;
  const root = parseXml(
    text.slice(rootMatch.index, text.lastIndexOf(endTag) + endTag.length),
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
