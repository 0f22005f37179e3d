import { useNavigation } from '@react-navigation/native';
import { useApp } from '../AppContext';
import { useCatalogueView } from '../CatalogueViewContext';
import { useConfirm } from '../components/Sheet';
import { useRunAction } from '../components/Toast';
import { useSourcePicker } from './useSourcePicker';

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

  async function askToPickAgain() {
    if (await confirm(strings.catalogue.pickAgainPrompt)) {
      await pickAndScan('reconnect');
    }
  }

  const rescan = () =>
    catalogue.hasTemporaryAccess ? askToPickAgain() : startScan('rescan');

  const continueScan = () =>
    runAction(async () => {
      const hasAccessLapsed =
        catalogue.hasTemporaryAccess &&
        !(await actions.checkSourceAccess(catalogue.id));
      return hasAccessLapsed ? askToPickAgain() : startScan('continue');
    });

  async function updateAndScan(patch, scan) {
    if (await runAction(() => actions.updateCatalogue(catalogue.id, patch))) {
      await scan();
    }
  }

  return {
    rescan,
    continueScan,
    reconnect: () => pickAndScan('reconnect'),
    addFiles: () => pickAndScan('add'),
    includeSubdirectories: () =>
      updateAndScan({ includeSubdirectories: true }, rescan),
    includeAllKinds: () => updateAndScan({ kindFilter: 'all' }, rescan),
    computeHashes: () => updateAndScan({ includeHashes: true }, continueScan),
  };
}
