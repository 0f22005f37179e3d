import { getColumnWidth } from '../../../common/columnWidths';

const NAME_WIDTH_SHARE = 0.5;
const LARGE_TEXT_NAME_WIDTH_SHARE = 0.6;
const MIN_NAME_WIDTH = 176;
const MAX_NAME_WIDTH = 300;
// The padding and thumbnail beside a name.
const NAME_DECORATION_WIDTH = 68;
const ICON_WIDTH = 22;
const CHARACTER_WIDTH = 7.8;
const ROW_PADDING = 16;
const HEADER_PADDING = 26;
const LINE_HEIGHT = 18;

/** Rows are re-rendered with other columns once per this many scrolled points. */
export const SCROLL_STEP = 240;

/** Positions `columns` after the sticky name column, which takes any width they leave over. */
export function createTableLayout({
  columns,
  viewportWidth,
  fontScale,
  sizeUnit,
}) {
  let scrollingWidth = 0;
  const cells = columns.map(column => {
    const cell = {
      column,
      left: scrollingWidth,
      width: Math.round(getColumnWidth(column, sizeUnit) * fontScale),
    };
    scrollingWidth += cell.width;
    return cell;
  });
  const nameWidthShare =
    fontScale > 1 ? LARGE_TEXT_NAME_WIDTH_SHARE : NAME_WIDTH_SHARE;
  const preferredNameWidth = Math.min(
    Math.round(viewportWidth * nameWidthShare),
    MAX_NAME_WIDTH * fontScale,
  );
  const nameWidth = Math.max(
    MIN_NAME_WIDTH,
    preferredNameWidth,
    viewportWidth - scrollingWidth,
  );
  return {
    cells,
    nameWidth,
    getNameLineLength: iconCount =>
      Math.max(
        Math.floor(
          (nameWidth - NAME_DECORATION_WIDTH - iconCount * ICON_WIDTH) /
            (CHARACTER_WIDTH * fontScale),
        ),
        1,
      ),
    viewportWidth,
    width: nameWidth + scrollingWidth,
    maxScrollOffset: nameWidth + scrollingWidth - viewportWidth,
    rowHeight: Math.round(ROW_PADDING + 2 * LINE_HEIGHT * fontScale),
    headerHeight: Math.round(HEADER_PADDING + LINE_HEIGHT * fontScale),
  };
}

/** The cells in view, or within one step of it, while the scroll offset is in step `scrollStepIndex`. */
export function getMountedCells(
  { cells, nameWidth, viewportWidth, maxScrollOffset },
  scrollStepIndex,
) {
  const stepIndex = Math.min(
    scrollStepIndex,
    Math.floor(maxScrollOffset / SCROLL_STEP),
  );
  const start = (stepIndex - 1) * SCROLL_STEP;
  const end = (stepIndex + 2) * SCROLL_STEP + viewportWidth - nameWidth;
  return cells.filter(({ left, width }) => left + width > start && left < end);
}
