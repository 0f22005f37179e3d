import { useNavigation } from '@react-navigation/native';
import { useApp } from '../../common/AppContext';
import { TextButton } from '../../common/components/Button';
import { HeaderButton } from '../../common/components/Screen';
import { useIsLandscapePhone } from '../../common/hooks/useIsLandscapePhone';
import { CatalogueToolbar, DeleteToolbar } from './CatalogueToolbar';
import { useActionsSheet } from './useActionsSheet';

function getDeleteModeProps(deleteMode, text, isLandscapePhone) {
  const selectedCount = deleteMode.selectedKeys.size;
  return {
    title: text.formatSelected(selectedCount),
    leading: (
      <HeaderButton icon="close" label={text.exit} onPress={deleteMode.exit} />
    ),
    actionCount: isLandscapePhone ? 5 : 2,
    actions: (
      <>
        <TextButton
          color="onHeader"
          label={deleteMode.isAllSelected ? text.selectNone : text.selectAll}
          onPress={deleteMode.toggleAll}
        />
        {isLandscapePhone && (
          <TextButton
            color="onHeader"
            label={text.formatRemove(selectedCount)}
            disabled={selectedCount === 0}
            onPress={deleteMode.removeSelected}
          />
        )}
      </>
    ),
    footer: isLandscapePhone ? null : (
      <DeleteToolbar
        selectedCount={selectedCount}
        onRemove={deleteMode.removeSelected}
      />
    ),
  };
}

/** The header and footer of the catalogue. On a phone in landscape, the toolbar moves into the header. */
export function useScreenProps({
  catalogue,
  content,
  entries,
  deleteMode,
  scanActions,
}) {
  const { strings } = useApp();
  const navigation = useNavigation();
  const isLandscapePhone = useIsLandscapePhone();
  const showActionsSheet = useActionsSheet(catalogue, content, scanActions);
  if (deleteMode.isActive) {
    return getDeleteModeProps(deleteMode, strings.deleteMode, isLandscapePhone);
  }

  const createNavigator = routeName => () =>
    navigation.navigate(routeName, { catalogueId: catalogue.id });
  const secondaryActions = [
    {
      icon: 'view-column-outline',
      label: strings.columns.title,
      onPress: createNavigator('Columns'),
    },
    {
      icon: 'refresh',
      label: strings.catalogue.rescan,
      onPress: scanActions.rescan,
    },
    {
      icon: 'trash-can-outline',
      label: strings.common.delete,
      disabled: entries.length === 0,
      onPress: deleteMode.enter,
    },
  ];
  const exportAction = {
    icon: 'tray-arrow-up',
    label: strings.export.title,
    onPress: createNavigator('Export'),
  };
  const moreAction = {
    icon: 'dots-horizontal-circle-outline',
    label: strings.catalogue.more,
    onPress: showActionsSheet,
  };
  const headerActions = isLandscapePhone
    ? [...secondaryActions, exportAction, moreAction]
    : [moreAction];

  return {
    title: catalogue.name,
    subtitle: catalogue.sourceLabel !== catalogue.name && catalogue.sourceLabel,
    actionCount: headerActions.length,
    actions: headerActions.map(action => (
      <HeaderButton key={action.label} {...action} />
    )),
    footer: isLandscapePhone ? null : (
      <CatalogueToolbar
        secondaryActions={secondaryActions}
        primaryAction={exportAction}
      />
    ),
  };
}
