// Sheet geometry uses three units besides pixels at 96 DPI.
const EMU_PER_PIXEL = 9525;
const POINTS_PER_PIXEL = 0.75;
const PIXELS_PER_DIGIT = 7;

export const HEADER_HEIGHT_POINTS = 21;
const PADDING_PIXELS = 4;
// Fits the "Thumbnail" header and its filter button.
const MIN_CELL_WIDTH_PIXELS = 98;

/**
 * Centres each image in the first cell of its row. Returns the column width in
 * digits, the row height in points, and per image its `rowIndex`, `bytes` and
 * rectangle in EMU: `left` and `top` within the cell, `sheetTop`, `width`, `height`.
 */
export function layOutThumbnails({ size, images }) {
  const cellHeight = size + 2 * PADDING_PIXELS;
  const cellWidth = Math.max(cellHeight, MIN_CELL_WIDTH_PIXELS);
  const headerHeight = HEADER_HEIGHT_POINTS / POINTS_PER_PIXEL;
  const toEmu = pixels => Math.round(pixels * EMU_PER_PIXEL);

  return {
    columnWidth: Math.ceil(cellWidth / PIXELS_PER_DIGIT),
    rowHeight: cellHeight * POINTS_PER_PIXEL,
    pictures: images.map(({ rowIndex, bytes, width, height }) => {
      const top = (cellHeight - height) / 2;
      return {
        rowIndex,
        bytes,
        left: toEmu((cellWidth - width) / 2),
        top: toEmu(top),
        sheetTop: toEmu(headerHeight + rowIndex * cellHeight + top),
        width: toEmu(width),
        height: toEmu(height),
      };
    }),
  };
}
