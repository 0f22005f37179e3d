import uuid from 'react-native-uuid';
import { isValidName, MAX_NAME_LENGTH } from '../catalogue/catalogueName';
import {
  createPresetLayout,
  setColumnsVisible,
} from '../catalogue/columnLayout';
import { getGroupColumnKeys } from '../catalogue/columns';
import { EMPTY_TOTALS } from './totals';

function parseName(name) {
  if (!isValidName(name)) {
    throw new RangeError(
      `name must have 1 to ${MAX_NAME_LENGTH} characters, got ${JSON.stringify(name)}`,
    );
  }
  return name.trim();
}

function showHashColumns(layout) {
  return setColumnsVisible(layout, getGroupColumnKeys('hash'), true);
}

export function hasTemporaryAccess(source) {
  return (
    source.type !== 'directory' &&
    source.files.some(file => file.isAccessTemporary && !file.isDropped)
  );
}

/** The record of a catalogue that has not been scanned. It is `partial`, so it offers Continue. */
export function createCatalogueRecord({
  source,
  name,
  includeSubdirectories = false,
  kindFilter = 'all',
  preset = 'basic',
  includeHashes = preset === 'checksums',
  sourceLabel = source.label ?? '',
}) {
  const layout = createPresetLayout(preset, kindFilter);
  const now = Date.now();
  return {
    id: uuid.v4(),
    name: parseName(name),
    sourceType: source.type,
    sourceUri: source.type === 'directory' ? source.uri : null,
    sourceLabel,
    includeSubdirectories,
    kindFilter,
    includeHashes,
    status: 'partial',
    partialReason: 'interrupted',
    unfinishedPaths: [],
    unfinishedCount: 0,
    hasTemporaryAccess: hasTemporaryAccess(source),
    ...(includeHashes ? showHashColumns(layout) : layout),
    viewMode: 'table',
    sort: { columnKey: 'relativePath', isDescending: false },
    createdAt: now,
    updatedAt: now,
    scannedAt: null,
    ...EMPTY_TOTALS,
  };
}

const VIEW_FIELDS = ['viewMode', 'sort'];

/** Validates the user's `changes` to `catalogue` and adds what follows from them. */
export function createRecordPatch(catalogue, changes) {
  const patch = { ...changes };
  if (changes.name !== undefined) {
    patch.name = parseName(changes.name);
  }
  if (changes.includeHashes && !catalogue.includeHashes) {
    Object.assign(patch, showHashColumns({ ...catalogue, ...changes }));
  }
  if (Object.keys(changes).some(field => !VIEW_FIELDS.includes(field))) {
    patch.updatedAt = Date.now();
  }
  return patch;
}
