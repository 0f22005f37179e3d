import { useNavigation } from '@react-navigation/native';
import { useApp } from '../../common/AppContext';
import { TextButton } from '../../common/components/Button';
import { HeaderButton } from '../../common/components/Screen';
import { useIsLargeText } from '../../common/hooks/useFontScale';
import { useIsLandscapePhone } from '../../common/hooks/useIsLandscapePhone';
import { CatalogueToolbar, DeleteToolbar } from './CatalogueToolbar';
import { useActionsSheet } from './useActionsSheet';

// A text button is about as wide as this many icon buttons.
const TEXT_ACTION_SPAN = 2.2;

function getDeleteModeProps(
  deleteMode,
  text,
  { isLandscapePhone, isLargeText },
) {
  const selectedCount = deleteMode.selectedKeys.size;
  const toggleAllAction = deleteMode.isAllSelected
    ? {
        icon: 'select-off',
        label: text.selectNone,
        onPress: deleteMode.toggleAll,
      }
    : {
        icon: 'select-all',
        label: text.selectAll,
        onPress: deleteMode.toggleAll,
      };
  const removeAction = {
    icon: 'trash-can-outline',
    label: text.formatRemove(selectedCount),
    disabled: selectedCount === 0,
    onPress: deleteMode.removeSelected,
  };
  const headerActions = isLandscapePhone
    ? [toggleAllAction, removeAction]
    : [toggleAllAction];
  return {
    title: text.formatSelected(selectedCount),
    leading: (
      <HeaderButton icon="close" label={text.exit} onPress={deleteMode.exit} />
    ),
    actionCount: headerActions.length * (isLargeText ? 1 : TEXT_ACTION_SPAN),
    actions: headerActions.map(({ icon, ...action }) =>
      isLargeText ? (
        <HeaderButton key={icon} icon={icon} {...action} />
      ) : (
        <TextButton key={icon} color="onHeader" {...action} />
      ),
    ),
    footer: isLandscapePhone ? null : (
      <DeleteToolbar removeAction={removeAction} />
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
  const isLargeText = useIsLargeText();
  const showActionsSheet = useActionsSheet(catalogue, content, scanActions);
  if (deleteMode.isActive) {
    return getDeleteModeProps(deleteMode, strings.deleteMode, {
      isLandscapePhone,
      isLargeText,
    });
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
