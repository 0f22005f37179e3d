import { DOMParser } from '@xmldom/xmldom';
import { createError, ErrorCode } from '../runtime/errors';
import { MAX_XML_LENGTH } from './limits';

/** Parses XML text. Recoverable errors are ignored, and no entity is expanded or fetched. */
export function parseXml(text) {
  if (text.length > MAX_XML_LENGTH) {
    throw createError(
      ErrorCode.LIMIT_EXCEEDED,
      `parseXml: text length ${text.length} exceeds MAX_XML_LENGTH ${MAX_XML_LENGTH}`,
    );
  }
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
