import { useState } from 'react';
import { isValidName } from '../../catalogue/catalogueName';
import { useApp } from '../AppContext';
import { Button } from '../components/Button';
import { NameField } from '../components/NameField';
import { Sheet, useConfirm } from '../components/Sheet';
import { useShowSheet } from '../components/SheetProvider';
import { useRunAction, useShowToast } from '../components/Toast';

function RenameSheet({ initialName, onClose }) {
  const { strings } = useApp();
  const [name, setName] = useState(initialName);
  const submitName = () => isValidName(name) && onClose(name.trim());
  return (
    <Sheet
      title={strings.catalogueActions.renameTitle}
      onClose={onClose}
      footer={
        <Button
          label={strings.common.save}
          disabled={!isValidName(name)}
          onPress={submitName}
        />
      }
    >
      <NameField
        autoFocus
        selectTextOnFocus
        value={name}
        onChangeText={setName}
        onSubmitEditing={submitName}
      />
    </Sheet>
  );
}

/** The actions that Home and Catalogue both offer. */
export function useCatalogueActions() {
  const { actions, strings } = useApp();
  const confirm = useConfirm();
  const showSheet = useShowSheet();
  const showToast = useShowToast();
  const runAction = useRunAction();

  return {
    async renameCatalogue(catalogue) {
      const name = await showSheet(closeSheet => (
        <RenameSheet initialName={catalogue.name} onClose={closeSheet} />
      ));
      if (name !== undefined) {
        await runAction(() => actions.updateCatalogue(catalogue.id, { name }));
      }
    },

    /** Resolves to whether the catalogue was deleted. */
    async deleteCatalogue(catalogue) {
      const isDeleted =
        (await confirm(
          strings.catalogueActions.getDeletePrompt(catalogue.name),
        )) && (await runAction(() => actions.deleteCatalogue(catalogue.id)));
      if (isDeleted) {
        showToast({ message: strings.catalogueActions.deleted });
      }
      return isDeleted;
    },
  };
}
