import { DOMParser } from '@xmldom/xmldom';

/** Parses XML text. Recoverable errors are ignored, and no entity is expanded or fetched. */
export function parseXml(text) {
  return new DOMParser({ locator: false, onError() {} }).parseFromString(
    text,
    'text/xml',
  );
}

export function listChildElements(node) {
  const elements = [];
  for (let child = node.firstChild; child; child = child.nextSibling) {
    if (child.nodeType === child.ELEMENT_NODE) {
      elements.push(child);
    }
  }
  return elements;
}
