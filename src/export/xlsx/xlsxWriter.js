import { BATCH_LENGTH, createTextStream } from '../textStream';
import { getCellFormat, measureTextWidth } from './cellFormats';
import { createRowFormatter } from './rowFormatter';
import { createStringIndexer } from './sharedStrings';
import { layOutThumbnails } from './thumbnailLayout';
import {
  createWorkbookTemplate,
  DRAWING_PATH,
  getImagePath,
  SHARED_STRINGS_PATH,
  SHEET_PATH,
} from './workbookTemplate';
import { createZipWriter } from './zipWriter';

const THUMBNAIL_HEADER = 'Thumbnail';
// Column widths are in digit widths.
const MAX_COLUMN_WIDTH = 80;
const CELL_PADDING = 2;
const FILTER_BUTTON_WIDTH = 2;
// Capital letters are wider than digits.
const WIDTH_FACTOR = 1.1;

const EMPTY_TRANSFORM = '<a:off x="0" y="0"/><a:ext cx="0" cy="0"/>';

/** The widths precede the rows in the sheet's XML, so they need a pass of their own. */
async function measureColumns(output, { table, settings, region }) {
  const sheetColumns = table.columns.map(column => ({
    column,
    cellFormat: getCellFormat(column, settings, region),
    contentWidth: 0,
  }));
  await output.forEachItem(table.rows, row => {
    for (const sheetColumn of sheetColumns) {
      const value = table.getValue(row, sheetColumn.column);
      if (value !== null) {
        sheetColumn.contentWidth = Math.max(
          sheetColumn.contentWidth,
          sheetColumn.cellFormat.measureWidth(value),
        );
      }
    }
  });
  return sheetColumns;
}

function createHeaders(sheetColumns, thumbnailLayout) {
  const headers = sheetColumns.map(({ column, contentWidth }) => {
    const headerWidth = measureTextWidth(column.label) + FILTER_BUTTON_WIDTH;
    const width = Math.max(headerWidth, contentWidth) * WIDTH_FACTOR;
    return {
      header: column.label,
      width: Math.min(Math.ceil(width) + CELL_PADDING, MAX_COLUMN_WIDTH),
    };
  });
  return thumbnailLayout
    ? [
        { header: THUMBNAIL_HEADER, width: thumbnailLayout.columnWidth },
        ...headers,
      ]
    : headers;
}

function collectNumberFormats(sheetColumns) {
  const numberFormats = sheetColumns.flatMap(
    ({ cellFormat }) => cellFormat.numberFormats,
  );
  return Array.from(new Set(numberFormats));
}

async function copyPart(output, zip, path, bytes) {
  const writeBytes = zip.openXmlEntry(path);
  for (let offset = 0; offset < bytes.length; offset += BATCH_LENGTH) {
    await output.drain();
    const endOffset = offset + BATCH_LENGTH;
    writeBytes(bytes.subarray(offset, endOffset), endOffset >= bytes.length);
  }
}

/** Also fills in each picture's transform: exceljs leaves it at zero size, which hides the picture in Apple's Quick Look. */
async function writePictures(output, zip, drawingXml, pictures) {
  const fragments = drawingXml.split(EMPTY_TRANSFORM);
  const drawing = createTextStream(zip.openXmlEntry(DRAWING_PATH));
  drawing.writeText(fragments[0]);
  await output.forEachItem(pictures, (picture, index) => {
    const { left, sheetTop, width, height } = picture;
    drawing.writeText(
      `<a:off x="${left}" y="${sheetTop}"/><a:ext cx="${width}" cy="${height}"/>`,
    );
    drawing.writeText(fragments[index + 1]);
  });
  drawing.end();

  await output.forEachItem(pictures, ({ bytes }, index) =>
    zip.addImageEntry(getImagePath(index), bytes),
  );
}

async function writeRows(output, zip, template, { table, ...layout }) {
  const sheet = createTextStream(zip.openXmlEntry(SHEET_PATH));
  const sharedStrings = createTextStream(zip.openXmlEntry(SHARED_STRINGS_PATH));
  const formatRow = createRowFormatter({
    ...layout,
    getValue: table.getValue,
    styleIdsByNumberFormat: template.styleIdsByNumberFormat,
    getStringIndex: createStringIndexer(
      sharedStrings.writeText,
      template.sharedStringCount,
    ),
  });

  sheet.writeText(template.sheetHead);
  sharedStrings.writeText(template.sharedStringsHead);
  await output.forEachRow(table.rows, (row, rowIndex) =>
    sheet.writeText(formatRow(row, rowIndex)),
  );
  sheet.writeText(template.sheetTail);
  sheet.end();
  sharedStrings.writeText(template.sharedStringsTail);
  sharedStrings.end();
}

/** Writes `table` as a workbook. `thumbnails`, from `loadThumbnails`, is optional. */
export async function writeXlsx(output, request) {
  const { table, thumbnails } = request;
  const thumbnailLayout = thumbnails && layOutThumbnails(thumbnails);
  const sheetColumns = await measureColumns(output, request);
  const template = await createWorkbookTemplate(output, {
    table,
    headers: createHeaders(sheetColumns, thumbnailLayout),
    numberFormats: collectNumberFormats(sheetColumns),
    thumbnailLayout,
  });

  const zip = createZipWriter(output.writeBytes);
  for (const [path, bytes] of Object.entries(template.parts)) {
    await copyPart(output, zip, path, bytes);
  }
  if (template.drawingXml) {
    const { pictures } = thumbnailLayout;
    await writePictures(output, zip, template.drawingXml, pictures);
  }
  await writeRows(output, zip, template, {
    table,
    sheetColumns,
    thumbnailLayout,
  });
  await zip.finish();
}
