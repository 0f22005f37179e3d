import { useNavigation } from '@react-navigation/native';
import { useApp } from '../../common/AppContext';
import { useCatalogueView } from '../../common/CatalogueViewContext';
import { useConfirm } from '../../common/components/Sheet';
import { useRunAction } from '../../common/components/Toast';
import { useSourcePicker } from '../../common/hooks/useSourcePicker';

/** The ways to start another scan of an existing catalogue. */
export function useScanActions(catalogue) {
  const { actions, strings } = useApp();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const runAction = useRunAction();
  const { pickSource } = useSourcePicker();
  const { setDuplicates } = useCatalogueView();

  function startScan(mode, source) {
    setDuplicates(null);
    navigation.navigate('Scanning', {
      catalogueId: catalogue.id,
      mode,
      source,
    });
  }

  async function pickAndScan(mode) {
    const source = await pickSource(catalogue.sourceType);
    if (source !== null) {
      startScan(mode, source);
    }
  }

  return {
    continueScan: () => startScan('continue'),
    reconnect: () => pickAndScan('reconnect'),
    addFiles: () => pickAndScan('add'),

    async rescan() {
      if (!catalogue.hasTemporaryAccess) {
        startScan('rescan');
      } else if (await confirm(strings.catalogue.pickAgainPrompt)) {
        await pickAndScan('reconnect');
      }
    },

    async rescanWith(patch) {
      if (await runAction(() => actions.updateCatalogue(catalogue.id, patch))) {
        startScan('rescan');
      }
    },
  };
}
