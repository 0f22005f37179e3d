import {
  createContext,
  useContext,
  useDeferredValue,
  useMemo,
  useState,
} from 'react';
import { EMPTY_FILTER, queryEntries } from '../catalogue/query';

const CatalogueViewContext = createContext(null);
const TypedSearchTextContext = createContext('');

/** Holds the search and filters of the open catalogue, which several screens share. */
export function CatalogueViewProvider({ children }) {
  const [typedSearchText, setSearchText] = useState('');
  const [chipFilter, setChipFilter] = useState(EMPTY_FILTER);
  const [duplicates, setDuplicates] = useState(null);
  // A keystroke renders only the search field. The rows follow in a render that the next keystroke can interrupt.
  const searchText = useDeferredValue(typedSearchText);

  const appliedFilter = useMemo(
    () => ({ ...chipFilter, searchText }),
    [chipFilter, searchText],
  );
  const view = useMemo(
    () => ({
      filter: appliedFilter,
      duplicates,
      setDuplicates,
      setSearchText,
      updateFilter: patch => setChipFilter(filter => ({ ...filter, ...patch })),
      clearFilters() {
        setSearchText('');
        setChipFilter(EMPTY_FILTER);
        setDuplicates(null);
      },
    }),
    [appliedFilter, duplicates],
  );

  return (
    <CatalogueViewContext value={view}>
      <TypedSearchTextContext value={typedSearchText}>
        {children}
      </TypedSearchTextContext>
    </CatalogueViewContext>
  );
}

/** `duplicates` is the result of `findDuplicates` while the Duplicates filter is on, and otherwise null. */
export function useCatalogueView() {
  return useContext(CatalogueViewContext);
}

export function useTypedSearchText() {
  return useContext(TypedSearchTextContext);
}

function omitRemovedEntries(duplicates, removedKeys) {
  const groups = duplicates.groups
    .map(group => ({
      ...group,
      entries: group.entries.filter(({ key }) => !removedKeys.has(key)),
    }))
    .filter(group => group.entries.length > 1);
  const wastedBytes = groups.reduce(
    (sum, group) => sum + group.sizeBytes * (group.entries.length - 1),
    0,
  );
  return { ...duplicates, groups, wastedBytes };
}

/** The Duplicates filter's result without the rows removed since the search, or null while the filter is off. */
export function useRemainingDuplicates(removedKeys) {
  const { duplicates } = useCatalogueView();
  return useMemo(
    () => duplicates && omitRemovedEntries(duplicates, removedKeys),
    [duplicates, removedKeys],
  );
}

function getDuplicateEntries(entries, duplicates) {
  const entriesByKey = new Map(entries.map(entry => [entry.key, entry]));
  return duplicates.groups.flatMap(group =>
    group.entries.flatMap(({ key }) => entriesByKey.get(key) ?? []),
  );
}

/** Returns the entries that pass the filters, in screen order.  */
export function useShownEntries(content, sort) {
  const { filter } = useCatalogueView();
  const duplicates = useRemainingDuplicates(content.removedKeys);
  return useMemo(() => {
    const entries = queryEntries(content, filter, sort);
    return duplicates === null
      ? entries
      : getDuplicateEntries(entries, duplicates);
  }, [content, filter, sort, duplicates]);
}
