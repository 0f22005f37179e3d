import {
  createContext,
  useContext,
  useDeferredValue,
  useMemo,
  useState,
} from 'react';
import { createStore, useStore } from 'zustand';
import { EMPTY_FILTER, queryEntries } from '../catalogue/query';

const CatalogueViewContext = createContext(null);

function createViewStore() {
  return createStore(setState => ({
    filter: EMPTY_FILTER,
    /** The result of `findDuplicates` while the Duplicates filter is on. */
    duplicates: null,
    updateFilter: patch =>
      setState(({ filter }) => ({ filter: { ...filter, ...patch } })),
    setDuplicates: duplicates => setState({ duplicates }),
    clearFilters: () => setState({ filter: EMPTY_FILTER, duplicates: null }),
  }));
}

/** Holds the search and filters of the open catalogue, which several screens share. */
export function CatalogueViewProvider({ children }) {
  const [store] = useState(createViewStore);
  return <CatalogueViewContext value={store}>{children}</CatalogueViewContext>;
}

export function useCatalogueView(selector) {
  return useStore(useContext(CatalogueViewContext), selector);
}

function getDuplicateEntries(entries, duplicates) {
  const entriesByKey = new Map(entries.map(entry => [entry.key, entry]));
  return duplicates.groups.flatMap(group =>
    group.entries.flatMap(({ key }) => entriesByKey.get(key) ?? []),
  );
}

/** Returns the entries that pass the filters, in screen order. The query lags behind typing instead of blocking it. */
export function useShownEntries(content, sort) {
  const filter = useDeferredValue(useCatalogueView(view => view.filter));
  const duplicates = useCatalogueView(view => view.duplicates);
  return useMemo(() => {
    const entries = queryEntries(content, filter, sort);
    return duplicates === null
      ? entries
      : getDuplicateEntries(entries, duplicates);
  }, [content, filter, sort, duplicates]);
}
