import { useMemo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useApp } from '../../common/AppContext';
import { useRemainingDuplicates } from '../../common/CatalogueViewContext';
import { getEntryName } from '../../common/cellText';
import { CardSegment, SectionTitle } from '../../common/components/Card';
import { FileName } from '../../common/components/FileName';
import { ChoiceIcon, ListRow } from '../../common/components/ListRow';
import { Notice } from '../../common/components/Notice';
import { Thumbnail } from '../../common/components/Thumbnail';
import { layoutStyles, spacing } from '../../common/theme';
import { getEntryAccessibility } from './entryAccessibility';
import { useScrollReset } from './useScrollReset';

/** Each of `groups` is `{ title, entries }` and is drawn as one card. */
function GroupedEntryList({
  catalogue,
  groups,
  getDetail,
  header,
  edits,
  thumbnailGroupId,
  selectedKeys,
  onPressEntry,
}) {
  const listRef = useScrollReset(catalogue.sort);
  const items = useMemo(
    () =>
      groups.flatMap(group =>
        group.entries.map((entry, index) => ({ entry, group, index })),
      ),
    [groups],
  );

  function renderItem({ item: { entry, group, index } }) {
    const name = getEntryName(entry, edits.get(entry.key));
    const detail = getDetail(entry);
    const isSelected = selectedKeys?.has(entry.key);
    return (
      <>
        {index === 0 && group.title && (
          <View style={styles.groupTitle}>
            <SectionTitle>{group.title}</SectionTitle>
          </View>
        )}
        <CardSegment
          isFirst={index === 0}
          isLast={index === group.entries.length - 1}
        >
          <ListRow
            {...getEntryAccessibility({ texts: [name, detail], isSelected })}
            leading={
              <Thumbnail
                catalogueId={thumbnailGroupId}
                entry={entry}
                size={40}
              />
            }
            title={<FileName name={name} />}
            detail={detail}
            trailing={
              isSelected !== undefined && <ChoiceIcon isSelected={isSelected} />
            }
            onPress={() => onPressEntry(entry.key)}
          />
        </CardSegment>
      </>
    );
  }

  return (
    <FlatList
      ref={listRef}
      data={items}
      keyExtractor={item => item.entry.key}
      renderItem={renderItem}
      ListHeaderComponent={header}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[layoutStyles.form, styles.content]}
    />
  );
}

export function WarningList({ entries, ...listProps }) {
  const { strings } = useApp();
  const groups = useMemo(() => [{ entries }], [entries]);
  const getDetail = entry =>
    [
      entry.relativePath !== entry.name && entry.relativePath,
      strings.getWarningReason(entry),
    ]
      .filter(Boolean)
      .join('\n');
  return (
    <GroupedEntryList groups={groups} getDetail={getDetail} {...listProps} />
  );
}

export function DuplicateList({ entries, removedKeys, ...listProps }) {
  const { strings } = useApp();
  const duplicates = useRemainingDuplicates(removedKeys);
  const groups = useMemo(() => {
    const shownKeys = new Set(entries.map(entry => entry.key));
    return duplicates.groups.map(group => ({
      title: strings.duplicates.formatGroupTitle(
        group.entries.length,
        group.sizeBytes,
      ),
      entries: group.entries.filter(entry => shownKeys.has(entry.key)),
    }));
  }, [duplicates, entries, strings]);
  return (
    <GroupedEntryList
      groups={groups}
      getDetail={entry => entry.relativePath}
      header={
        <Notice
          tone="info"
          message={strings.duplicates.formatResult(duplicates)}
        />
      }
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
  groupTitle: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
});
