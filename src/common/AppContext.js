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

export function useAppStore(selector) {
  return useStore(useApp().store, selector);
}

export function useSettings() {
  return useAppStore(state => state.settings);
}

/** Keeps the last defined value, so that a screen still renders while it slides out after its data is gone. */
function useRetainedValue(value) {
  const [retainedValue, setRetainedValue] = useState(value);
  if (value !== undefined && value !== retainedValue) {
    setRetainedValue(value);
  }
  return value ?? retainedValue;
}

export function useCatalogue(catalogueId) {
  return useRetainedValue(
    useAppStore(state => state.catalogues.find(({ id }) => id === catalogueId)),
  );
}

export function useContent(catalogueId) {
  return useRetainedValue(useAppStore(state => state.contentById[catalogueId]));
}
