import { FlatList, StyleSheet, View } from 'react-native';
import { useApp, useScreenState } from '../../common/AppContext';
import { SectionTitle } from '../../common/components/Card';
import { CatalogueSheet } from '../../common/components/CatalogueSheet';
import { EmptyState } from '../../common/components/EmptyState';
import { Icon } from '../../common/components/Icon';
import { Notice } from '../../common/components/Notice';
import { HeaderButton, Screen } from '../../common/components/Screen';
import { useShowSheet } from '../../common/components/SheetProvider';
import { Caption } from '../../common/components/Text';
import { useRunAction } from '../../common/components/Toast';
import { useCatalogueActions } from '../../common/hooks/useCatalogueActions';
import { useSourcePicker } from '../../common/hooks/useSourcePicker';
import { layoutStyles, spacing } from '../../common/theme';
import { CatalogueCard } from './CatalogueCard';
import { SourceButtons, SourceTiles } from './SourceButtons';

function PhotoAccessNotice({ photoStatus }) {
  const { services, strings } = useApp();
  const runAction = useRunAction();
  if (photoStatus !== 'limited') {
    return null;
  }
  const editSelection = () =>
    runAction(() => services.photoPermission.editLimitedSelection());
  return (
    <Notice
      tone="info"
      message={strings.photoAccess.limited}
      action={{ label: strings.photoAccess.manage, onPress: editSelection }}
    />
  );
}

export function HomeScreen({ navigation }) {
  const { strings } = useApp();
  const catalogues = useScreenState(state => state.catalogues);
  const loadError = useScreenState(state => state.loadError);
  const { photoStatus, pickSource } = useSourcePicker();
  const { renameCatalogue, deleteCatalogue } = useCatalogueActions();
  const showSheet = useShowSheet();

  async function startCatalogue(sourceType) {
    const source = await pickSource(sourceType);
    if (source !== null) {
      navigation.navigate('NewCatalogue', { source });
    }
  }

  const openCatalogue = catalogue =>
    navigation.navigate('Catalogue', { catalogueId: catalogue.id });

  function showActions(catalogue) {
    const menuItems = [
      {
        icon: 'table-large',
        title: strings.common.open,
        onPress: () => openCatalogue(catalogue),
      },
      {
        icon: 'pencil-outline',
        title: strings.catalogueActions.rename,
        onPress: () => renameCatalogue(catalogue),
      },
    ];
    showSheet(closeSheet => (
      <CatalogueSheet
        catalogue={catalogue}
        menuItems={menuItems}
        onDelete={() => deleteCatalogue(catalogue)}
        onClose={closeSheet}
      />
    ));
  }

  const notices = (
    <>
      {loadError && (
        <Notice tone="error" message={strings.getErrorMessage(loadError)} />
      )}
      <PhotoAccessNotice photoStatus={photoStatus} />
    </>
  );

  return (
    <Screen
      title={strings.appName}
      leading={null}
      actions={
        <HeaderButton
          icon="cog-outline"
          label={strings.settings.title}
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      {catalogues.length === 0 ? (
        <EmptyState {...strings.home.empty}>
          <SourceButtons photoStatus={photoStatus} onPick={startCatalogue} />
          {notices}
          <View style={styles.privacyNote}>
            <Icon name="lock-outline" size={14} color="secondaryText" />
            <Caption style={layoutStyles.shrink}>
              {strings.common.privacyTitle}
            </Caption>
          </View>
        </EmptyState>
      ) : (
        <FlatList
          data={catalogues}
          keyExtractor={catalogue => catalogue.id}
          contentContainerStyle={[layoutStyles.form, styles.list]}
          ListHeaderComponent={
            <View style={styles.listHeader}>
              <SourceTiles photoStatus={photoStatus} onPick={startCatalogue} />
              {notices}
              <SectionTitle>{strings.home.yourLists}</SectionTitle>
            </View>
          }
          renderItem={({ item }) => (
            <CatalogueCard
              catalogue={item}
              onOpen={() => openCatalogue(item)}
              onShowActions={() => showActions(item)}
              onDelete={() => deleteCatalogue(item)}
            />
          )}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  listHeader: { gap: spacing.lg },
  privacyNote: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    marginTop: spacing.sm,
  },
});
