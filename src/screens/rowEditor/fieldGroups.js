import { COLUMNS } from '../../catalogue/columns';

const GROUPS = ['file', 'image', 'exif', 'audio', 'video', 'hash'];
const LEADING_GROUPS = {
  image: ['file', 'image', 'exif', 'hash'],
  video: ['file', 'video', 'audio', 'image', 'hash'],
  audio: ['file', 'audio', 'video', 'hash'],
};
const DEFAULT_LEADING_GROUPS = ['file', 'hash'];
// The fields that people most often correct come first.
const LEADING_COLUMN_KEYS = [
  'name',
  'title',
  'authors',
  'comments',
  'tags',
  'capturedAt',
  'imageDescription',
  'cameraMake',
];

const ORDERED_COLUMNS = [
  ...LEADING_COLUMN_KEYS.map(key => COLUMNS.find(column => column.key === key)),
  ...COLUMNS.filter(column => !LEADING_COLUMN_KEYS.includes(column.key)),
];

/** Returns every column as `{ group, columns }`, with the groups that apply to `kind` first. */
export function getFieldGroups(kind) {
  const groups = new Set([
    ...(LEADING_GROUPS[kind] ?? DEFAULT_LEADING_GROUPS),
    ...GROUPS,
  ]);
  return [...groups].map(group => ({
    group,
    columns: ORDERED_COLUMNS.filter(column => column.group === group),
  }));
}
