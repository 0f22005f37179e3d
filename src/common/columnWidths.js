const TYPE_WIDTHS = { int: 92, float: 104, bytes: 88, date: 116, text: 168 };
const KEY_WIDTHS = {
  kind: 104,
  relativePath: 260,
  comments: 220,
  title: 200,
  imageDescription: 220,
  documentVersion: 88,
  totalPixels: 116,
  dimensions: 120,
  colorSpace: 96,
  hasAlpha: 80,
  flashStatus: 112,
  latitude: 112,
  longitude: 112,
  md5: 312,
  sha256: 596,
  mapsUrl: 300,
};
const BYTE_COUNT_WIDTH = 128;
const LABEL_CHARACTER_WIDTH = 7;
const LABEL_PADDING = 24;

/** The width of a column at normal text size: room for its usual values and for its label. */
export function getColumnWidth(column, sizeUnit) {
  const isByteCount = column.type === 'bytes' && sizeUnit === 'bytes';
  const valueWidth = isByteCount
    ? BYTE_COUNT_WIDTH
    : (KEY_WIDTHS[column.key] ?? TYPE_WIDTHS[column.type]);
  return Math.max(
    valueWidth,
    column.label.length * LABEL_CHARACTER_WIDTH + LABEL_PADDING,
  );
}
