// The rules that make Excel offer to repair a file, and that LibreOffice forgives.
import path from 'node:path';
import { COLUMN_KEYS } from '../../src/catalogue/columns';
import {
  createFileEntry,
  createPhotoFakes,
  createTitledEntries,
  runExport,
  SPECIAL_TEXTS,
  THUMBNAIL_OPTIONS,
} from '../../test/exportFixtures';
import {
  findElements,
  getAttributes,
  parseXml,
  readXlsxParts,
} from '../../test/readExport';

const SHEET_PATH = 'xl/worksheets/sheet1.xml';
const CONTENT_TYPES_PATH = '[Content_Types].xml';
// The children of CT_Worksheet in ECMA-376 that an export may hold, in schema order.
const SHEET_ELEMENT_ORDER = [
  'dimension',
  'sheetViews',
  'sheetFormatPr',
  'cols',
  'sheetData',
  'autoFilter',
  'pageMargins',
  'pageSetup',
  'drawing',
];
const ILLEGAL_XML_PATTERN =
  /[^\t\n\r -\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/u;

const PHOTOS = ['a.jpg', 'b.jpg'].map(name =>
  createFileEntry(name, { modifiedAt: 0, metadata: { longitude: -0.1276 } }),
);

const REQUESTS = {
  'no rows': () => ({ entries: [] }),
  'special text in 55 columns': () => ({
    entries: [
      ...createTitledEntries([...SPECIAL_TEXTS, '\0\ud800\uffff']),
      ...PHOTOS,
    ],
    columnKeys: COLUMN_KEYS,
    catalogue: { name: '<\u0001\uffff&>', sourceLabel: '<\u0001\ufffe&>' },
  }),
  thumbnails: () => ({
    entries: PHOTOS,
    columnKeys: COLUMN_KEYS,
    fakes: createPhotoFakes(PHOTOS),
    options: THUMBNAIL_OPTIONS,
  }),
};

function parseReference(reference) {
  const [, letters, digits] = reference.match(/^([A-Z]+)(\d+)$/);
  const columnNumber = [...letters].reduce(
    (total, letter) => total * 26 + letter.charCodeAt(0) - 64,
    0,
  );
  return { columnNumber, rowNumber: Number(digits) };
}

const sortUnique = numbers => [...new Set(numbers)].sort((a, b) => a - b);

describe.each(Object.keys(REQUESTS))('a workbook with %s', requestName => {
  let parts;
  let rowCount;
  const readElements = (partPath, tagName) =>
    findElements(parseXml(parts[partPath]), tagName);
  const readAttributes = (partPath, tagName) =>
    readElements(partPath, tagName).map(getAttributes);

  beforeAll(async () => {
    const request = REQUESTS[requestName]();
    const { bytes } = await runExport({ format: 'xlsx', ...request });
    parts = readXlsxParts(bytes);
    rowCount = request.entries.length + 1;
  });

  test('has only well-formed XML with legal characters', () => {
    const xmlPaths = Object.keys(parts).filter(name => !name.endsWith('.jpeg'));
    for (const partPath of xmlPaths) {
      const xml = new TextDecoder().decode(parts[partPath]);
      expect(xml).not.toMatch(ILLEGAL_XML_PATTERN);
      expect(() => parseXml(parts[partPath])).not.toThrow();
    }
  });

  test("orders the sheet's elements as the schema does", () => {
    const [worksheet] = readElements(SHEET_PATH, 'worksheet');
    const tagNames = Array.from(worksheet.childNodes, node => node.tagName);
    expect(tagNames).toEqual(
      SHEET_ELEMENT_ORDER.filter(tagName => tagNames.includes(tagName)),
    );
  });

  test('numbers the rows consecutively', () => {
    expect(readAttributes(SHEET_PATH, 'row').map(row => row.r)).toEqual(
      Array.from({ length: rowCount }, (_, index) => String(index + 1)),
    );
  });

  test('gives the cells of each row ascending references in that row', () => {
    for (const row of readElements(SHEET_PATH, 'row')) {
      const references = findElements(row, 'c').map(cell =>
        parseReference(cell.getAttribute('r')),
      );
      const columnNumbers = references.map(cell => cell.columnNumber);
      expect(columnNumbers).toEqual(sortUnique(columnNumbers));
      expect(sortUnique(references.map(cell => cell.rowNumber))).toEqual([
        Number(row.getAttribute('r')),
      ]);
    }
  });

  test('states the used range as its dimension', () => {
    const [{ ref }] = readAttributes(SHEET_PATH, 'dimension');
    const [headerRow] = readElements(SHEET_PATH, 'row');
    expect(ref.split(':').map(parseReference)).toEqual([
      { columnNumber: 1, rowNumber: 1 },
      { columnNumber: headerRow.childNodes.length, rowNumber: rowCount },
    ]);
  });

  test('refers only to styles and shared strings that exist', () => {
    const [cellStyles] = readElements('xl/styles.xml', 'cellXfs');
    const stringCount = readElements('xl/sharedStrings.xml', 'si').length;
    for (const cell of readElements(SHEET_PATH, 'c')) {
      const { s: styleId = 0, t: cellType } = getAttributes(cell);
      expect(Number(styleId)).toBeLessThan(cellStyles.childNodes.length);
      expect(Number(cell.textContent)).toBeLessThan(
        cellType === 's' ? stringCount : Infinity,
      );
    }
  });

  test('declares a content type for each part and for no missing part', () => {
    const overriddenPaths = readAttributes(CONTENT_TYPES_PATH, 'Override').map(
      override => override.PartName.slice(1),
    );
    const specificExtensions = readAttributes(CONTENT_TYPES_PATH, 'Default')
      .map(entry => entry.Extension)
      .filter(extension => extension !== 'xml');
    const remainingPaths = Object.keys(parts).filter(
      partPath => !specificExtensions.includes(partPath.split('.').pop()),
    );
    expect([CONTENT_TYPES_PATH, ...overriddenPaths].sort()).toEqual(
      remainingPaths.sort(),
    );
  });

  test('has one relationship to each part and none to a missing part', () => {
    const isRelationshipPart = partPath => partPath.endsWith('.rels');
    const targetPaths = Object.keys(parts)
      .filter(isRelationshipPart)
      .flatMap(partPath =>
        readAttributes(partPath, 'Relationship').map(({ Target }) =>
          path.posix.join(partPath, '../..', Target),
        ),
      );
    expect([CONTENT_TYPES_PATH, ...targetPaths].sort()).toEqual(
      Object.keys(parts)
        .filter(partPath => !isRelationshipPart(partPath))
        .sort(),
    );
  });
});
