import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { createFormatter } from '../catalogue/formatter';
import { createAppState } from '../state/createAppState';
import { createStrings } from './strings';
import { createThumbnailLoader } from './thumbnailLoader';

const AppContext = createContext(null);

export function AppProvider({ services, children }) {
  const [appState] = useState(() => createAppState(services));
  const [thumbnailLoader] = useState(() => createThumbnailLoader(services));
  const dateFormat = useStore(
    appState.store,
    state => state.settings.dateFormat,
  );
  const sizeUnit = useStore(appState.store, state => state.settings.sizeUnit);

  const value = useMemo(() => {
    const formatter = createFormatter(
      { dateFormat, sizeUnit },
      services.region,
    );
    const strings = createStrings(formatter);
    return { ...appState, services, thumbnailLoader, formatter, strings };
  }, [appState, services, thumbnailLoader, dateFormat, sizeUnit]);

  return <AppContext value={value}>{children}</AppContext>;
}

/** Returns `{ services, store, actions, formatter, strings, thumbnailLoader }`. */
export function useApp() {
  return useContext(AppContext);
}

export function useSettings() {
  return useStore(useApp().store, state => state.settings);
}

/**
 * Selects state for a screen. A screen that is covered, or sliding out after its
 * data is gone, keeps its last value and so does not re-render on each edit.
 */
export function useScreenState(selector) {
  const isFocused = useIsFocused();
  const value = useStore(useApp().store, state =>
    isFocused ? selector(state) : undefined,
  );
  const [retainedValue, setRetainedValue] = useState(value);
  if (value !== undefined && value !== retainedValue) {
    setRetainedValue(value);
  }
  return value === undefined ? retainedValue : value;
}

export function useCatalogue(catalogueId) {
  return useScreenState(state =>
    state.catalogues.find(({ id }) => id === catalogueId),
  );
}

export function useContent(catalogueId) {
  return useScreenState(state => state.contentById[catalogueId]);
}
