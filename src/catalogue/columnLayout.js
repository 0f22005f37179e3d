import { COLUMN_KEYS, getColumn, getGroupColumnKeys } from './columns';

// A layout is `{ columnOrder, hiddenColumns }`, as stored on a catalogue.

const BASIC_KEYS = [
  'name',
  'sizeBytes',
  'modifiedAt',
  'kind',
  'relativePath',
  'createdAt',
];
const DOCUMENT_KEYS = ['pageCount', 'title', 'authors'];

const PRESET_KEYS = {
  basic: BASIC_KEYS,
  audio: [
    'name',
    'title',
    'authors',
    ...getGroupColumnKeys('audio'),
    'codecs',
    'sizeBytes',
    'relativePath',
  ],
  photo: [
    'name',
    'capturedAt',
    'dimensions',
    ...getGroupColumnKeys('exif').filter(key => key !== 'capturedAt'),
    'sizeBytes',
    'relativePath',
  ],
  checksums: [
    'name',
    'relativePath',
    'sizeBytes',
    'modifiedAt',
    'md5',
    'sha256',
  ],
  all: COLUMN_KEYS,
};

export const PRESETS = Object.keys(PRESET_KEYS);

function getPresetKeys(preset, kindFilter) {
  const isDocumentList = kindFilter === 'pdf' || kindFilter === 'document';
  return preset === 'basic' && isDocumentList
    ? [...BASIC_KEYS, ...DOCUMENT_KEYS]
    : PRESET_KEYS[preset];
}

export function createPresetLayout(preset, kindFilter) {
  const visibleKeys = getPresetKeys(preset, kindFilter);
  const hiddenColumns = COLUMN_KEYS.filter(key => !visibleKeys.includes(key));
  return { columnOrder: [...visibleKeys, ...hiddenColumns], hiddenColumns };
}

export function getVisibleColumns({ columnOrder, hiddenColumns }) {
  return columnOrder.filter(key => !hiddenColumns.includes(key)).map(getColumn);
}

/** Returns the preset that shows the same columns in the same order, or null. */
export function findMatchingPreset(layout, kindFilter) {
  const visibleKeys = getVisibleColumns(layout)
    .map(column => column.key)
    .join();
  return (
    PRESETS.find(
      preset => getPresetKeys(preset, kindFilter).join() === visibleKeys,
    ) ?? null
  );
}

export function setColumnsVisible(
  { columnOrder, hiddenColumns },
  columnKeys,
  isVisible,
) {
  const otherHiddenColumns = hiddenColumns.filter(
    key => !columnKeys.includes(key),
  );
  return {
    columnOrder,
    hiddenColumns: isVisible
      ? otherHiddenColumns
      : [...otherHiddenColumns, ...columnKeys],
  };
}

export function moveColumn({ columnOrder, hiddenColumns }, fromIndex, toIndex) {
  const reorderedKeys = columnOrder.filter((_, index) => index !== fromIndex);
  reorderedKeys.splice(toIndex, 0, columnOrder[fromIndex]);
  return { columnOrder: reorderedKeys, hiddenColumns };
}
