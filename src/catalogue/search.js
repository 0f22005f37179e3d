import { CELL_READERS } from './cellValues';
import { foldText } from './foldText';
import { getRowValues } from './queryCache';
import { runSteps } from '../runtime/steps';

const { name: readName, relativePath: readPath } = CELL_READERS;
const METADATA_READERS = ['title', 'authors', 'tags'].map(
  columnKey => CELL_READERS[columnKey],
);
/** Separates cells and rows. No search term contains it, so no match spans two. */
const SEPARATOR = ' ';

const searchIndexesByRowTexts = new WeakMap();

function createRowText(entry, entryEdits) {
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
 * Returns the searched text of all rows as one string, with the offset at which
 * each row ends. Hermes scans one long string several times faster than many
 * short ones.
 */
export function* getSearchIndex(content) {
  const rowTexts = yield* getRowValues(content, 'searchTexts', createRowText);
  if (!searchIndexesByRowTexts.has(rowTexts)) {
    let offset = 0;
    const rowEndOffsets = rowTexts.map(
      rowText => (offset += rowText.length + SEPARATOR.length),
    );
    yield;
    const text = rowTexts.join(SEPARATOR);
    searchIndexesByRowTexts.set(rowTexts, { text, rowEndOffsets });
  }
  return searchIndexesByRowTexts.get(rowTexts);
}

function filterByTerm(indexes, { text, rowEndOffsets }, term) {
  const isMatch = new Uint8Array(rowEndOffsets.length);
  let rowIndex = 0;
  let offset = text.indexOf(term);
  while (offset !== -1) {
    while (rowEndOffsets[rowIndex] <= offset) {
      rowIndex += 1;
    }
    isMatch[rowIndex] = 1;
    offset = text.indexOf(term, rowEndOffsets[rowIndex]);
  }
  return indexes.filter(index => isMatch[index] === 1);
}

/** Keeps the rows whose name, path, title, authors and tags together hold every word of `searchText`. */
export function filterBySearchText(content, indexes, searchText) {
  const terms = foldText(searchText).match(/\S+/g) ?? [];
  return terms.reduce(
    (matchingIndexes, term) =>
      filterByTerm(matchingIndexes, runSteps(getSearchIndex(content)), term),
    indexes,
  );
}
