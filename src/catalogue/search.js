import { CELL_READERS } from './cellValues';
import { foldText } from './foldText';
import { getEntryValues } from './queryCache';
import { mapInSteps, runSteps } from '../runtime/steps';

const { name: readName, relativePath: readPath } = CELL_READERS;
const METADATA_READERS = ['title', 'authors', 'tags'].map(
  columnKey => CELL_READERS[columnKey],
);
/** Separates cells and entries. No search term contains it, so no match spans two. */
const SEPARATOR = ' ';

const searchIndexesByEntryTexts = new WeakMap();

function createEntryText(entry, entryEdits) {
  const name = readName(entry, entryEdits) ?? '';
  const path = readPath(entry, entryEdits) ?? '';
  let text = path.endsWith(name) ? path : name + SEPARATOR + path;
  for (const readCell of METADATA_READERS) {
    const value = readCell(entry, entryEdits);
    if (value !== null) {
      text += SEPARATOR + value;
    }
  }
  return foldText(text);
}

/**
 * Returns the searched text of all entries as one string, with the offset at which
 * each entry ends. Hermes scans one long string several times faster than many
 * short ones.
 */
export function* getSearchIndex(content) {
  const entryTexts = yield* getEntryValues(
    content,
    'searchTexts',
    createEntryText,
  );
  if (!searchIndexesByEntryTexts.has(entryTexts)) {
    let offset = 0;
    const endOffsets = yield* mapInSteps(
      entryTexts,
      entryText => (offset += entryText.length + SEPARATOR.length),
    );
    yield;
    const text = entryTexts.join(SEPARATOR);
    searchIndexesByEntryTexts.set(entryTexts, { text, endOffsets });
  }
  return searchIndexesByEntryTexts.get(entryTexts);
}

function filterByTerm(indexes, { text, endOffsets }, term) {
  const isMatch = new Uint8Array(endOffsets.length);
  let entryIndex = 0;
  let offset = text.indexOf(term);
  while (offset !== -1) {
    while (endOffsets[entryIndex] <= offset) {
      entryIndex += 1;
    }
    isMatch[entryIndex] = 1;
    offset = text.indexOf(term, endOffsets[entryIndex]);
  }
  return indexes.filter(index => isMatch[index] === 1);
}

/** Keeps the entries whose name, path, title, authors and tags together hold every word of `searchText`. */
export function filterBySearchText(content, indexes, searchText) {
  const terms = foldText(searchText).match(/\S+/g) ?? [];
  return terms.reduce(
    (matchingIndexes, term) =>
      filterByTerm(matchingIndexes, runSteps(getSearchIndex(content)), term),
    indexes,
  );
}
