// Parses PDF objects (ISO 32000, 7.3) from text that holds one character per byte.
// A dictionary becomes a Map, a name a string, a string `{ byteString }` and an
// indirect reference `{ objectNumber }`.
import { createError, ErrorCode } from '../../runtime/errors';
import { MAX_NESTING_DEPTH } from '../limits';

// After white space: a reference, a name, a number or keyword, a comment, or a delimiter.
const TOKEN_PATTERN =
  /[\0\t\n\f\r ]*(?:(\d{1,10})\s+\d{1,5}\s+R\b|\/([^\0\t\n\f\r ()<>[\]{}/%]*)|([^\0\t\n\f\r ()<>[\]{}/%]+)|(%[^\r\n]*)|(<<|>>|[^\0\t\n\f\r ]))/y;
const STRING_DELIMITER_PATTERN = /\\[^]|[()]/g;
const STRING_ESCAPE_PATTERN = /\\([0-7]{1,3})|\\(?:\r\n?|\n)|\\([^])/g;
const ESCAPED_CHARACTERS = { n: '\n', r: '\r', t: '\t', b: '\b', f: '\f' };
const KEYWORD_VALUES = new Map([
  ['true', true],
  ['false', false],
  ['null', null],
]);
const END_OF_COLLECTION = Symbol('endOfCollection');

export function createSyntaxError(message) {
  return createError(ErrorCode.DATA_CORRUPT, `PDF: ${message}`);
}

/** The caller may retry with longer text when `isEndOfText` is set. */
function createEndOfTextError(parser) {
  return Object.assign(
    createSyntaxError(`object continues past length ${parser.text.length}`),
    { isEndOfText: true },
  );
}

const decodeHexByte = digits =>
  String.fromCharCode(parseInt(digits.padEnd(2, '0'), 16));

function decodeName(name) {
  return name.includes('#')
    ? name.replace(/#([\da-f]{2})/gi, (_escape, hex) => decodeHexByte(hex))
    : name;
}

function decodeEscape(_escape, octalDigits, character = '') {
  return octalDigits === undefined
    ? (ESCAPED_CHARACTERS[character] ?? character)
    : String.fromCharCode(parseInt(octalDigits, 8) & 0xff);
}

function parseLiteralString(parser) {
  const start = parser.position;
  STRING_DELIMITER_PATTERN.lastIndex = start;
  for (let openCount = 1; openCount > 0;) {
    const delimiter = STRING_DELIMITER_PATTERN.exec(parser.text)?.[0];
    if (delimiter === undefined) {
      throw createEndOfTextError(parser);
    }
    if (delimiter === '(') {
      openCount++;
    } else if (delimiter === ')') {
      openCount--;
    }
  }
  parser.position = STRING_DELIMITER_PATTERN.lastIndex;
  const content = parser.text.slice(start, parser.position - 1);
  return { byteString: content.replace(STRING_ESCAPE_PATTERN, decodeEscape) };
}

function parseHexString(parser) {
  const end = parser.text.indexOf('>', parser.position);
  if (end === -1) {
    throw createEndOfTextError(parser);
  }
  const content = parser.text.slice(parser.position, end);
  parser.position = end + 1;
  return {
    byteString: content
      .replace(/[^\da-f]/gi, '')
      .replace(/..?/g, decodeHexByte),
  };
}

function parseItems(parser, depth) {
  if (depth > MAX_NESTING_DEPTH) {
    throw createError(
      ErrorCode.LIMIT_EXCEEDED,
      `PDF: depth ${depth} exceeds MAX_NESTING_DEPTH ${MAX_NESTING_DEPTH}`,
    );
  }
  const items = [];
  let item = parseValue(parser, depth);
  while (item !== END_OF_COLLECTION) {
    items.push(item);
    item = parseValue(parser, depth);
  }
  return items;
}

function parseDictionary(parser, depth) {
  const items = parseItems(parser, depth);
  const dictionary = new Map();
  for (let index = 0; index < items.length; index++) {
    // A stray value, such as the rest of a name with a space, is skipped.
    if (typeof items[index] === 'string') {
      dictionary.set(items[index], items[++index]);
    }
  }
  return dictionary;
}

function parseWord(word) {
  if (word === 'endobj') {
    return END_OF_COLLECTION;
  }
  return KEYWORD_VALUES.has(word) ? KEYWORD_VALUES.get(word) : Number(word);
}

function parseValue(parser, depth) {
  let token;
  do {
    TOKEN_PATTERN.lastIndex = parser.position;
    token = TOKEN_PATTERN.exec(parser.text);
    if (token === null) {
      throw createEndOfTextError(parser);
    }
    parser.position = TOKEN_PATTERN.lastIndex;
  } while (token[4] !== undefined);

  if (token[1] !== undefined) {
    return { objectNumber: Number(token[1]) };
  }
  if (token[2] !== undefined) {
    return decodeName(token[2]);
  }
  if (token[3] !== undefined) {
    return parseWord(token[3]);
  }
  switch (token[5]) {
    case '(':
      return parseLiteralString(parser);
    case '<':
      return parseHexString(parser);
    case '[':
      return parseItems(parser, depth + 1);
    case '<<':
      return parseDictionary(parser, depth + 1);
    case ']':
    case '>>':
      return END_OF_COLLECTION;
    default:
      return null;
  }
}

/** Returns the object at `position` in `text`, and the position that follows it. */
export function parseObject(text, position) {
  const parser = { text, position };
  const value = parseValue(parser, 0);
  return {
    value: value === END_OF_COLLECTION ? null : value,
    end: parser.position,
  };
}
