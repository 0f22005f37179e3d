import { useState } from 'react';
import { setColumnsVisible } from '../../catalogue/columnLayout';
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
  const { actions, store, formatter, strings } = useApp();
  const parseInput = useParseInput();
  // `draft.initial` is the state of the cell before typing began.
  const [draft, setDraft] = useState(null);
  const savedText = formatter.formatInput(value, column);

  const getCatalogue = () =>
    store.getState().catalogues.find(({ id }) => id === catalogueId);

  const getInitialState = () =>
    draft?.initial ?? {
      edit,
      text: savedText,
      isHidden: getCatalogue().hiddenColumns.includes(column.key),
    };

  /** Returns the message of a failed write, or undefined. An undefined `newEdit` removes the edit. */
  function saveEdit(newEdit, initial) {
    try {
      if (newEdit !== undefined) {
        actions.setEdit(catalogueId, entryKey, column.key, newEdit);
        return undefined;
      }
      actions.revertEdit(catalogueId, entryKey, column.key);
      // Saving the first characters has shown the column.
      if (initial.isHidden) {
        actions.updateCatalogue(
          catalogueId,
          setColumnsVisible(getCatalogue(), [column.key], false),
        );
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
    const initial = getInitialState();
    const parsed =
      text === initial.text
        ? { value: initial.edit }
        : parseInput(text, column);
    // Typing "40x2" saves 4 and 40 on the way, so invalid text restores the initial value.
    const saveError = saveEdit(
      parsed.error ? initial.edit : parsed.value,
      initial,
    );
    updateDraft({ text, error: saveError ?? parsed.error, initial });
  }

  function revert() {
    const initial = getInitialState();
    const error = saveEdit(undefined, initial);
    updateDraft(error ? { text: savedText, error, initial } : null);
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
