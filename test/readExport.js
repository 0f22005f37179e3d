// Reads exported bytes with libraries that share no code with the writers.
const { DOMParser } = require('@xmldom/xmldom');
const { parse } = require('csv-parse/sync');
const { unzipSync } = require('fflate');
const { readSheet } = require('read-excel-file/node');

/** Returns the rows of a CSV file as arrays of strings, header first. */
function readCsvRows(bytes, delimiter = ',') {
  return parse(Buffer.from(bytes), {
    bom: true,
    delimiter,
    record_delimiter: '\r\n',
  });
}

/**
 * Resolves to the rows of a workbook, header first. A blank is null, and a date
 * cell is a `Date` whose UTC fields are the cell's.
 */
function readXlsxRows(bytes) {
  return readSheet(Buffer.from(bytes), { trim: false });
}

/** Turns rows that start with a header into objects keyed by column label. */
function convertToRecords([header, ...rows]) {
  return rows.map(row =>
    Object.fromEntries(header.map((label, index) => [label, row[index]])),
  );
}

const readCsvRecords = (bytes, delimiter) =>
  convertToRecords(readCsvRows(bytes, delimiter));

const readXlsxRecords = async bytes =>
  convertToRecords(await readXlsxRows(bytes));

/** Returns the parts of a workbook as bytes by path. */
function readXlsxParts(bytes) {
  return unzipSync(new Uint8Array(bytes));
}

function parseXml(bytes) {
  const parser = new DOMParser({
    onError(level, message) {
      throw new Error(`XML ${level}: ${message}`);
    },
  });
  return parser.parseFromString(Buffer.from(bytes).toString(), 'text/xml');
}

function findElements(node, tagName) {
  return Array.from(node.getElementsByTagName(tagName));
}

function getAttributes(element) {
  return Object.fromEntries(
    Array.from(element.attributes, ({ name, value }) => [name, value]),
  );
}

/** Returns the attributes of each `tagName` element in the workbook part at `path`. */
function readXlsxAttributes(bytes, path, tagName) {
  const part = parseXml(readXlsxParts(bytes)[path]);
  return findElements(part, tagName).map(getAttributes);
}

/** Returns the number of frozen rows at the top of the sheet. */
function readFrozenRowCount(bytes) {
  const [pane] = readXlsxAttributes(bytes, 'xl/worksheets/sheet1.xml', 'pane');
  return pane?.state === 'frozen' ? Number(pane.ySplit) : 0;
}

function readAnchorPosition(anchor, tagName) {
  const [position] = findElements(anchor, tagName);
  const [column, columnOffset, row, rowOffset] = Array.from(
    position.childNodes,
    child => Number(child.textContent),
  );
  return { column, columnOffset, row, rowOffset };
}

/**
 * Returns a workbook's pictures as `{ editAs, from, to, bytes }`. `from` and `to`
 * are `{ column, columnOffset, row, rowOffset }`: zero-based, with offsets in EMU.
 */
function readXlsxImages(bytes) {
  const parts = readXlsxParts(bytes);
  if (!parts['xl/drawings/drawing1.xml']) {
    return [];
  }
  const pathsById = new Map(
    readXlsxAttributes(
      bytes,
      'xl/drawings/_rels/drawing1.xml.rels',
      'Relationship',
    ).map(({ Id, Target }) => [Id, Target.replace('..', 'xl')]),
  );
  const drawing = parseXml(parts['xl/drawings/drawing1.xml']);
  return findElements(drawing, 'xdr:twoCellAnchor').map(anchor => {
    const [blip] = findElements(anchor, 'a:blip');
    return {
      editAs: anchor.getAttribute('editAs'),
      from: readAnchorPosition(anchor, 'xdr:from'),
      to: readAnchorPosition(anchor, 'xdr:to'),
      bytes: parts[pathsById.get(blip.getAttribute('r:embed'))],
    };
  });
}

module.exports = {
  findElements,
  getAttributes,
  parseXml,
  readCsvRecords,
  readCsvRows,
  readFrozenRowCount,
  readXlsxAttributes,
  readXlsxImages,
  readXlsxParts,
  readXlsxRecords,
  readXlsxRows,
};
