import { useState } from 'react';
import { useApp } from '../../common/AppContext';
import { useParseInput } from '../../common/hooks/useParseInput';

/** The text of one field. Valid text is saved as it is typed; other text stays on screen with its error. */
export function useCellDraft({
  catalogueId,
  entryKey,
  column,
  value,
  edit,
  onUnsavedChange,
}) {
  const { actions, formatter, strings } = useApp();
  const parseInput = useParseInput();
  // `initialEdit` and `initialText` are the cell's edit and text before typing began.
  const [draft, setDraft] = useState(null);
  const savedText = formatter.formatInput(value, column);

  /** Returns the message of a failed write, or undefined. An undefined `newEdit` removes the edit. */
  function saveEdit(newEdit) {
    try {
      if (newEdit === undefined) {
        actions.revertEdit(catalogueId, entryKey, column.key);
      } else {
        actions.setEdit(catalogueId, entryKey, column.key, newEdit);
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
