import { useNavigation } from '@react-navigation/native';
import { useApp } from '../../common/AppContext';
import { CatalogueSheet } from '../../common/components/CatalogueSheet';
import { useShowSheet } from '../../common/components/SheetProvider';
import { useCatalogueActions } from '../../common/hooks/useCatalogueActions';
import { useRestoreRemoved } from './useRestoreRemoved';

/** Returns a function that opens the catalogue's "more" sheet. */
export function useActionsSheet(catalogue, content, scanActions) {
  const { strings } = useApp();
  const navigation = useNavigation();
  const showSheet = useShowSheet();
  const { renameCatalogue, deleteCatalogue } = useCatalogueActions();
  const restoreRemoved = useRestoreRemoved(catalogue, content);
  const createNavigator = routeName => () =>
    navigation.navigate(routeName, { catalogueId: catalogue.id });

  const menuItems = [
    {
      icon: 'chart-donut',
      title: strings.summary.title,
      onPress: createNavigator('Summary'),
    },
    {
      icon: 'check-decagram-outline',
      title: strings.verification.title,
      onPress: createNavigator('Verification'),
    },
    catalogue.sourceType !== 'directory' && {
      icon: 'plus',
      title: strings.catalogueActions.add[catalogue.sourceType],
      onPress: scanActions.addFiles,
    },
    catalogue.sourceType === 'directory' &&
      !catalogue.includeSubdirectories && {
        icon: 'file-tree-outline',
        title: strings.newCatalogue.includeSubdirectories,
        onPress: scanActions.includeSubdirectories,
      },
    catalogue.kindFilter !== 'all' && {
      icon: 'filter-off-outline',
      title: strings.noRows.listAllKinds,
      onPress: scanActions.includeAllKinds,
    },
    {
      icon: 'pencil-outline',
      title: strings.catalogueActions.rename,
      onPress: () => renameCatalogue(catalogue),
    },
    catalogue.removedCount > 0 && {
      icon: 'restore',
      title: strings.deleteMode.formatRestore(catalogue.removedCount),
      onPress: restoreRemoved,
    },
  ].filter(Boolean);

  async function deleteAndLeave() {
    if (await deleteCatalogue(catalogue)) {
      navigation.goBack();
    }
  }

  return () =>
    showSheet(closeSheet => (
      <CatalogueSheet
        catalogue={catalogue}
        menuItems={menuItems}
        onDelete={deleteAndLeave}
        onClose={closeSheet}
      />
    ));
}
