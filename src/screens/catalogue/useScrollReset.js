import { useEffect, useRef } from 'react';
import { useCatalogueView } from '../../common/CatalogueViewContext';

/** Returns a ref for a FlatList, which goes back to its first row when the filter or `sort` changes. */
export function useScrollReset(sort) {
  const { filter } = useCatalogueView();
  const listRef = useRef(null);
  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [filter, sort]);
  return listRef;
}
