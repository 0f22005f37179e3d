import { getCellValue } from './cellValues';
import { foldText } from './foldText';
import { getRowValues, runSteps } from './queryCache';

const METADATA_SEARCH_KEYS = ['title', 'authors', 'tags'];

/** Joins the searched cells with a space, which no search term contains. */
function createSearchText(entry, entryEdits) {
  const name = getCellValue(entry, entryEdits, 'name') ?? '';
  const path = getCellValue(entry, entryEdits, 'relativePath') ?? '';
  let text = path.endsWith(name) ? path : `${name} ${path}`;
  for (const columnKey of METADATA_SEARCH_KEYS) {
    const value = getCellValue(entry, entryEdits, columnKey);
    if (value !== null) {
      text += ` ${value}`;
    }
  }
  return foldText(text);
}

export function getSearchTexts(content) {
  return getRowValues(content, 'searchTexts', createSearchText);
}

function filterByTerm(indexes, searchTexts, term) {
  const matchingIndexes = [];
  for (let position = 0; position < indexes.length; position++) {
    const index = indexes[position];
    if (searchTexts[index].includes(term)) {
      matchingIndexes.push(index);
    }
  }
  return matchingIndexes;
}

/** Keeps the rows whose name, path, title, authors and tags together hold every word of `searchText`. */
export function filterBySearchText(content, indexes, searchText) {
  const terms = foldText(searchText).match(/\S+/g) ?? [];
  return terms.reduce(
    (matchingIndexes, term) =>
      filterByTerm(matchingIndexes, runSteps(getSearchTexts(content)), term),
    indexes,
  );
}
