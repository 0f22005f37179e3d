import { unzipSync } from 'fflate';
import { replaceUnprintable, truncateText } from '../unicodeText';
import { HEADER_HEIGHT_POINTS } from './thumbnailLayout';

export const SHEET_PATH = 'xl/worksheets/sheet1.xml';
export const SHARED_STRINGS_PATH = 'xl/sharedStrings.xml';
export const DRAWING_PATH = 'xl/drawings/drawing1.xml';
export const getImagePath = imageIndex =>
  `xl/media/image${imageIndex + 1}.jpeg`;

const APPLICATION_NAME = 'FileTally';
const DEFAULT_SHEET_NAME = 'List';
const MAX_SHEET_NAME_LENGTH = 31;
const DEFAULT_FONT = { name: 'Calibri', size: 11, family: 2 };

function createSheetName(name) {
  const sheetName = truncateText(
    replaceUnprintable(name).trim(),
    MAX_SHEET_NAME_LENGTH,
  )
    .replace(/[*?:/\\[\]]/g, '_')
    .replace(/^['\s]+|['\s]+$/g, '');
  const isReserved = sheetName.toLowerCase() === 'history';
  return isReserved ? `${sheetName}_` : sheetName || DEFAULT_SHEET_NAME;
}

function addPicture(workbook, worksheet, picture) {
  const createAnchor = (nativeColOff, nativeRowOff) => ({
    nativeCol: 0,
    nativeColOff,
    nativeRow: picture.rowIndex + 1,
    nativeRowOff,
  });
  const imageId = workbook.addImage({
    buffer: new Uint8Array(0),
    extension: 'jpeg',
  });
  worksheet.addImage(imageId, {
    tl: createAnchor(picture.left, picture.top),
    br: createAnchor(
      picture.left + picture.width,
      picture.top + picture.height,
    ),
    editAs: 'twoCell',
  });
}

function createWorkbook(
  ExcelJS,
  { table, headers, numberFormats, thumbnailLayout },
) {
  const workbook = new ExcelJS.Workbook();
  workbook.creator = APPLICATION_NAME;
  workbook.lastModifiedBy = APPLICATION_NAME;
  workbook.title = replaceUnprintable(table.name);
  workbook.description = table.description
    .split('\n')
    .map(replaceUnprintable)
    .join('\n');

  const worksheet = workbook.addWorksheet(createSheetName(table.name), {
    views: [{ state: 'frozen', ySplit: 1 }],
  });
  worksheet.columns = headers;
  worksheet.autoFilter = {
    from: { row: 1, column: 1 },
    to: { row: table.rows.length + 1, column: headers.length },
  };
  const headerRow = worksheet.getRow(1);
  headerRow.height = HEADER_HEIGHT_POINTS;
  headerRow.eachCell(cell => {
    cell.font = { ...DEFAULT_FONT, bold: true };
    cell.alignment = { vertical: 'middle' };
  });

  // exceljs writes only the styles in use, so row 2 holds one sample cell of each.
  numberFormats.forEach((numFmt, index) => {
    worksheet.getCell(2, index + 1).style = {
      numFmt,
      alignment: { vertical: 'middle' },
    };
  });
  thumbnailLayout?.pictures.forEach(picture =>
    addPicture(workbook, worksheet, picture),
  );
  return workbook;
}

async function writeParts(output, request) {
  // The package's default entry point replaces the global Promise.
  const { default: ExcelJS } = await import('exceljs/dist/exceljs.bare.js');
  await output.drain();
  const workbook = createWorkbook(ExcelJS, request);
  await output.drain();
  const archive = await workbook.xlsx.writeBuffer({
    zip: { compression: 'STORE' },
  });
  await output.drain();
  return unzipSync(new Uint8Array(archive), {
    filter: ({ name }) => !name.endsWith('/') && !name.startsWith('xl/media/'),
  });
}

/**
 * Has exceljs write the workbook without its data rows and image bytes, which it
 * would hold in memory and compress in one blocking call.
 *
 * Resolves to the finished `parts` (bytes by path), the style id of each of
 * `numberFormats`, the sheet and shared strings XML split where the data goes,
 * and the drawing XML if there are pictures.
 */
export async function createWorkbookTemplate(output, request) {
  const {
    [SHEET_PATH]: sheetBytes,
    [SHARED_STRINGS_PATH]: sharedStringsBytes,
    [DRAWING_PATH]: drawingBytes,
    ...parts
  } = await writeParts(output, request);
  const decoder = new TextDecoder();

  const [, sheetHead, sampleRow, sheetTail] = decoder
    .decode(sheetBytes)
    .match(/^([^]*)(<row r="2"[^]*)(<\/sheetData>[^]*)$/);
  const [, usedRange] = sheetTail.match(/<autoFilter ref="([^"]+)"/);
  const styleIds = sampleRow
    .match(/ s="\d+"/g)
    .map(style => style.slice(4, -1));

  // The counts are optional, and unknown until the last row is written.
  const sharedStringsHead = decoder
    .decode(sharedStringsBytes)
    .replace(/ (count|uniqueCount)="\d+"|<\/sst>/g, '');

  return {
    parts,
    styleIdsByNumberFormat: new Map(
      request.numberFormats.map((format, index) => [format, styleIds[index]]),
    ),
    sheetHead: sheetHead.replace(
      /<dimension ref="[^"]+"/,
      `<dimension ref="${usedRange}"`,
    ),
    sheetTail,
    sharedStringsHead,
    sharedStringsTail: '</sst>',
    sharedStringCount: sharedStringsHead.match(/<si>/g).length,
    drawingXml: drawingBytes && decoder.decode(drawingBytes),
  };
}
