const NUMERIC_TYPES = ['int', 'float', 'bytes'];

/**
 * `type` is text, int, float, date or bytes. Options:
 * - `source`: 'metadata' (entry.metadata[key]), 'entry' (entry[key]) or 'derived'.
 * - `format`: 'duration' (seconds), 'ungrouped' (no thousands separator) or
 *   'wallClock' (an ISO 8601 string in the camera's time, not epoch milliseconds).
 * - `isReadOnly`: the row editor does not accept an edit.
 */
function defineColumn(key, label, type, group, options) {
  return {
    key,
    label,
    type,
    group,
    source: 'metadata',
    format: null,
    isReadOnly: false,
    isNumeric: NUMERIC_TYPES.includes(type),
    ...options,
  };
}

const FROM_ENTRY = { source: 'entry' };
const DERIVED = { source: 'derived' };
const HASH = { source: 'entry', isReadOnly: true };

/** Every column, in the order of the All preset. Labels are the export headers. */
// prettier-ignore
export const COLUMNS = [
  defineColumn('name', 'Name', 'text', 'file', FROM_ENTRY),
  defineColumn('modifiedAt', 'Date modified', 'date', 'file', FROM_ENTRY),
  defineColumn('createdAt', 'Date created', 'date', 'file', FROM_ENTRY),
  defineColumn('kind', 'Kind', 'text', 'file', DERIVED),
  defineColumn('sizeBytes', 'Size', 'bytes', 'file', FROM_ENTRY),
  defineColumn('relativePath', 'Path', 'text', 'file', FROM_ENTRY),
  defineColumn('comments', 'Comments', 'text', 'file'),
  defineColumn('tags', 'Tags', 'text', 'file'),
  defineColumn('documentVersion', 'Version', 'text', 'file'),
  defineColumn('pageCount', 'Pages', 'int', 'file'),
  defineColumn('authors', 'Authors/Artist', 'text', 'file'),
  defineColumn('title', 'Title', 'text', 'file'),
  defineColumn('album', 'Album', 'text', 'audio'),
  defineColumn('trackNumber', 'Track number', 'int', 'audio'),
  defineColumn('genre', 'Genre', 'text', 'audio'),
  defineColumn('releaseYear', 'Year', 'int', 'audio', { format: 'ungrouped' }),
  defineColumn('durationSeconds', 'Duration', 'float', 'audio', { format: 'duration' }),
  defineColumn('audioBitRate', 'Audio bit rate (kbps)', 'int', 'audio'),
  defineColumn('audioEncoder', 'Audio encoding application', 'text', 'audio'),
  defineColumn('audioSampleRate', 'Audio sample rate (Hz)', 'int', 'audio'),
  defineColumn('audioChannelCount', 'Audio channels', 'int', 'audio'),
  defineColumn('dimensions', 'Dimensions', 'text', 'image', DERIVED),
  defineColumn('pixelWidth', 'Pixel width', 'int', 'image'),
  defineColumn('pixelHeight', 'Pixel height', 'int', 'image'),
  defineColumn('totalPixels', 'Total pixels', 'int', 'image', { ...DERIVED, isReadOnly: true }),
  defineColumn('heightDpi', 'Height DPI', 'float', 'image'),
  defineColumn('widthDpi', 'Width DPI', 'float', 'image'),
  defineColumn('colorSpace', 'Colour space', 'text', 'image'),
  defineColumn('colorProfile', 'Colour profile', 'text', 'image'),
  defineColumn('hasAlpha', 'Alpha channel', 'text', 'image'),
  defineColumn('creatorApplication', 'Creator', 'text', 'file'),
  defineColumn('videoBitRate', 'Video bit rate (kbps)', 'int', 'video'),
  defineColumn('totalBitRate', 'Total bit rate (kbps)', 'int', 'video'),
  defineColumn('codecs', 'Codecs', 'text', 'video'),
  defineColumn('md5', 'MD5', 'text', 'hash', HASH),
  defineColumn('sha256', 'SHA-256', 'text', 'hash', HASH),
  defineColumn('cameraMake', 'Camera make', 'text', 'exif'),
  defineColumn('imageDescription', 'Description', 'text', 'exif'),
  defineColumn('cameraModel', 'Camera model', 'text', 'exif'),
  defineColumn('ownerName', 'Owner name', 'text', 'exif'),
  defineColumn('serialNumber', 'Serial number', 'text', 'exif'),
  defineColumn('copyright', 'Copyright', 'text', 'exif'),
  defineColumn('processingSoftware', 'Software', 'text', 'exif'),
  defineColumn('capturedAt', 'Date taken', 'date', 'exif', { format: 'wallClock' }),
  defineColumn('lensMake', 'Lens make', 'text', 'exif'),
  defineColumn('lensModel', 'Lens model', 'text', 'exif'),
  defineColumn('lensSerialNumber', 'Lens serial number', 'text', 'exif'),
  defineColumn('isoSpeed', 'ISO', 'int', 'exif', { format: 'ungrouped' }),
  defineColumn('fNumber', 'F-number', 'float', 'exif'),
  defineColumn('focalLength', 'Focal length (mm)', 'float', 'exif'),
  defineColumn('flashStatus', 'Flash', 'text', 'exif'),
  defineColumn('orientation', 'Orientation', 'text', 'exif'),
  defineColumn('latitude', 'Latitude', 'float', 'exif'),
  defineColumn('longitude', 'Longitude', 'float', 'exif'),
  defineColumn('mapsUrl', 'Maps link', 'text', 'exif', DERIVED),
];

export const COLUMN_KEYS = COLUMNS.map(column => column.key);

const COLUMNS_BY_KEY = new Map(COLUMNS.map(column => [column.key, column]));

export function getColumn(columnKey) {
  return COLUMNS_BY_KEY.get(columnKey);
}

export function getGroupColumnKeys(group) {
  return COLUMNS.filter(column => column.group === group).map(
    column => column.key,
  );
}
