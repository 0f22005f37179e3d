import { Icon } from '../../common/components/Icon';

/** The icons that flag an edited row and a row with a warning. */
export function EntryMarks({ entry, entryEdits }) {
  return (
    <>
      {entry.errorCode !== null && (
        <Icon name="alert-circle" size={15} color="warning" />
      )}
      {entryEdits !== undefined && <Icon name="pencil" size={15} />}
    </>
  );
}

export function getMarkLabels(entry, entryEdits, strings) {
  return [
    entry.errorCode !== null && strings.rowEditor.unreadable,
    entryEdits !== undefined && strings.rowEditor.edited,
  ].filter(Boolean);
}
