import { useState } from 'react';
import { getCellValue } from '../../catalogue/cellValues';
import { useApp } from '../../common/AppContext';
import { useParseInput } from '../../common/hooks/useParseInput';

/** The text of one field. Valid text is saved as it is typed; other text stays on screen with its error. */
export function useCellDraft({
  catalogueId,
  entry,
  entryEdits,
  column,
  onUnsavedChange,
}) {
  const { actions, formatter, strings } = useApp();
  const parseInput = useParseInput();
  // `initialEdit` and `initialText` are the cell's edit and text before typing began.
  const [draft, setDraft] = useState(null);
  const edit = entryEdits?.[column.key];
  const savedText = formatter.formatInput(
    getCellValue(entry, entryEdits, column.key),
    column,
  );

  /** Returns the message of a failed write, or undefined. An undefined `value` removes the edit. */
  function saveEdit(value) {
    try {
      if (value === undefined) {
        actions.revertEdit(catalogueId, entry.key, column.key);
      } else {
        actions.setEdit(catalogueId, entry.key, column.key, value);
      }
      return undefined;
    } catch (error) {
      return strings.rowEditor.formatSaveFailure(error.code);
    }
  }

  function updateDraft(newDraft) {
    setDraft(newDraft);
    onUnsavedChange(column.key, newDraft?.error !== undefined);
  }

  function changeText(text) {
    const { initialEdit, initialText } = draft ?? {
      initialEdit: edit,
      initialText: savedText,
    };
    const parsed =
      text === initialText ? { value: initialEdit } : parseInput(text, column);
    // Typing "40x2" saves 4 and 40 on the way, so invalid text restores the initial value.
    const saveError = saveEdit(parsed.error ? initialEdit : parsed.value);
    updateDraft({
      text,
      error: saveError ?? parsed.error,
      initialEdit,
      initialText,
    });
  }

  function revert() {
    const error = saveEdit(undefined);
    updateDraft(
      error
        ? { text: savedText, error, initialEdit: edit, initialText: savedText }
        : null,
    );
  }

  function finishTyping() {
    if (draft?.error === undefined) {
      setDraft(null);
    }
  }

  return {
    text: draft?.text ?? savedText,
    error: draft?.error,
    isEdited: edit !== undefined,
    changeText,
    revert,
    finishTyping,
  };
}
