import { usePreventRemove } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { getCellValue } from '../../catalogue/cellValues';
import { useApp, useCatalogue, useContent } from '../../common/AppContext';
import { useShownEntries } from '../../common/CatalogueViewContext';
import { Card, Section } from '../../common/components/Card';
import {
  HeaderButton,
  Screen,
  ScrollBody,
} from '../../common/components/Screen';
import { useConfirm } from '../../common/components/Sheet';
import { CellField, ReadOnlyField } from './CellField';
import { EntryHeader } from './EntryHeader';
import { getFieldGroups } from './fieldGroups';
import { useRevealView } from './useRevealView';

export function RowEditorScreen({ navigation, route }) {
  const { catalogueId, entryKey } = route.params;
  const { strings } = useApp();
  const confirm = useConfirm();
  const catalogue = useCatalogue(catalogueId);
  const content = useContent(catalogueId);
  // The order is fixed on entry, so that an edit does not change what Previous and Next mean.
  const [openedContent] = useState(content);
  const entries = useShownEntries(openedContent, catalogue.sort);
  const [index, setIndex] = useState(() =>
    entries.findIndex(({ key }) => key === entryKey),
  );
  const [unsavedKeys, setUnsavedKeys] = useState([]);
  const entry = entries[index] ?? content.entriesByKey.get(entryKey);
  const entryEdits = content.edits.get(entry.key);
  const { scrollProps, revealView } = useRevealView();
  const hasUnsavedText = unsavedKeys.length > 0;

  const reportUnsaved = useCallback((columnKey, isUnsaved) => {
    setUnsavedKeys(keys => {
      if (keys.includes(columnKey) === isUnsaved) {
        return keys;
      }
      return isUnsaved
        ? [...keys, columnKey]
        : keys.filter(key => key !== columnKey);
    });
  }, []);

  const confirmLeaving = async () =>
    !hasUnsavedText || confirm(strings.rowEditor.discardPrompt);

  usePreventRemove(hasUnsavedText, async ({ data }) => {
    if (await confirmLeaving()) {
      navigation.dispatch(data.action);
    }
  });

  async function showEntryAt(newIndex) {
    if (await confirmLeaving()) {
      setUnsavedKeys([]);
      setIndex(newIndex);
    }
  }

  return (
    <Screen
      title={strings.rowEditor.title}
      subtitle={
        index >= 0 &&
        strings.rowEditor.formatPosition(index + 1, entries.length, entry.name)
      }
      actionCount={2}
      actions={
        <>
          <HeaderButton
            icon="chevron-up"
            label={strings.rowEditor.previous}
            disabled={index <= 0}
            onPress={() => showEntryAt(index - 1)}
          />
          <HeaderButton
            icon="chevron-down"
            label={strings.rowEditor.next}
            disabled={index >= entries.length - 1}
            onPress={() => showEntryAt(index + 1)}
          />
        </>
      }
    >
      <ScrollBody {...scrollProps}>
        <EntryHeader
          catalogueId={catalogueId}
          entry={entry}
          entryEdits={entryEdits}
        />
        {getFieldGroups(entry.kind).map(({ group, columns }) => (
          <Section
            key={`${entry.key}/${group}`}
            title={strings.rowEditor.groups[group]}
          >
            <Card>
              {columns.map(column =>
                column.isReadOnly ? (
                  <ReadOnlyField
                    key={column.key}
                    entry={entry}
                    entryEdits={entryEdits}
                    column={column}
                  />
                ) : (
                  <CellField
                    key={column.key}
                    catalogueId={catalogueId}
                    entryKey={entry.key}
                    column={column}
                    value={getCellValue(entry, entryEdits, column.key)}
                    edit={entryEdits?.[column.key]}
                    onUnsavedChange={reportUnsaved}
                    onReveal={revealView}
                  />
                ),
              )}
            </Card>
          </Section>
        ))}
      </ScrollBody>
    </Screen>
  );
}
