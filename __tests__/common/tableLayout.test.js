import { COLUMNS, getColumn } from '../../src/catalogue/columns';
import {
  createTableLayout,
  getMountedCells,
  SCROLL_STEP,
} from '../../src/screens/catalogue/table/tableLayout';

const createLayout = options =>
  createTableLayout({
    columns: COLUMNS.slice(1),
    viewportWidth: 390,
    fontScale: 1,
    sizeUnit: 'human',
    ...options,
  });

test('cells follow each other without a gap, up to the table width', () => {
  const { cells, nameWidth, width } = createLayout();
  const rightEdges = cells.map(cell => cell.left + cell.width);

  expect(cells.map(cell => cell.left)).toEqual([0, ...rightEdges.slice(0, -1)]);
  expect(width).toBe(nameWidth + rightEdges.at(-1));
});

test.each([
  [390, 195],
  [1200, 300],
])(
  'a viewport of %i gives the name column %i',
  (viewportWidth, expectedWidth) => {
    expect(createLayout({ viewportWidth }).nameWidth).toBe(expectedWidth);
  },
);

test('the name column fills the width that few columns leave', () => {
  expect(createLayout({ columns: [getColumn('kind')] }).width).toBe(390);
});

test('large text widens the cells and heightens the rows', () => {
  const normalLayout = createLayout();
  const largeLayout = createLayout({ fontScale: 2 });

  expect(largeLayout.cells[0].width).toBe(2 * normalLayout.cells[0].width);
  expect(largeLayout.rowHeight).toBeGreaterThan(normalLayout.rowHeight);
});

test('sizes in bytes widen the Size column', () => {
  const getWidth = sizeUnit =>
    createLayout({ columns: [getColumn('sizeBytes')], sizeUnit }).cells[0]
      .width;

  expect(getWidth('bytes')).toBeGreaterThan(getWidth('human'));
});

describe('at every scroll offset', () => {
  const layout = createLayout();
  const visibleWidth = layout.viewportWidth - layout.nameWidth;
  const offsets = Array.from(
    { length: layout.width - layout.viewportWidth + 1 },
    (_, offset) => offset,
  );
  const getCellsAt = offset =>
    getMountedCells(layout, Math.floor(offset / SCROLL_STEP));

  test('every cell in view is mounted', () => {
    const hasUnmountedCell = offset =>
      layout.cells.some(
        cell =>
          cell.left + cell.width > offset &&
          cell.left < offset + visibleWidth &&
          !getCellsAt(offset).includes(cell),
      );

    expect(offsets.filter(hasUnmountedCell)).toEqual([]);
  });

  test('at most a quarter of the cells are mounted', () => {
    const mountedCounts = offsets.map(offset => getCellsAt(offset).length);

    expect(Math.max(...mountedCounts)).toBeLessThan(layout.cells.length / 4);
  });
});
