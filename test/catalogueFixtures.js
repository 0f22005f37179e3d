import { createEntry } from '../src/catalogue/entry';

const createRegion = (
  decimalSeparator,
  groupingSeparator,
  uses24HourClock,
) => ({
  decimalSeparator,
  groupingSeparator,
  uses24HourClock,
});

export const REGIONS = {
  us: createRegion('.', ',', false),
  uk: createRegion('.', ',', true),
  germany: createRegion(',', '.', true),
  france: createRegion(',', '\u202f', true),
  switzerland: createRegion('.', '\u2019', true),
  egypt: createRegion('\u066b', '\u066c', false),
};

export const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 };

/** Returns a scanned entry with `fields`. A `path` that ends with "/" is a directory. */
export function createScannedEntry(path, fields) {
  const relativePath = path.replace(/\/$/, '');
  const stat = {
    uri: `test://${relativePath}`,
    name: relativePath.split('/').pop(),
    type: path.endsWith('/') ? 'directory' : 'file',
    mimeType: null,
    sizeBytes: 100,
    modifiedAt: null,
    createdAt: null,
  };
  return { ...createEntry(stat, relativePath), readStatus: 'read', ...fields };
}

/** `items` holds entries or paths, and `edits` is an object by entry key. */
export function createContent(items, { edits = {}, removedKeys = [] } = {}) {
  return {
    entries: items.map(item =>
      typeof item === 'string' ? createScannedEntry(item) : item,
    ),
    edits: new Map(Object.entries(edits)),
    removedKeys: new Set(removedKeys),
  };
}

export const getPaths = entries => entries.map(entry => entry.relativePath);
