import { FlatList } from 'react-native';
import { useScrollReset } from './useScrollReset';

/** The virtualised list of the table and the tiles. Every row is `rowHeight` tall, so none is measured. */
export function FixedRowList({ entries, sort, rowHeight, ...listProps }) {
  const listRef = useScrollReset(sort);
  return (
    <FlatList
      ref={listRef}
      data={entries}
      keyExtractor={entry => entry.key}
      getItemLayout={(_, index) => ({
        length: rowHeight,
        offset: rowHeight * index,
        index,
      })}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...listProps}
    />
  );
}
