import { useEffect, useEffectEvent, useState } from 'react';
import { prepareQuery } from '../../catalogue/query';
import { useApp, useCatalogue, useContent } from '../../common/AppContext';
import { useCatalogueView } from '../../common/CatalogueViewContext';
import { BusyIndicator } from '../../common/components/BusyIndicator';
import { Button } from '../../common/components/Button';
import { EmptyState } from '../../common/components/EmptyState';
import { Screen } from '../../common/components/Screen';
import { useRunAction } from '../../common/components/Toast';
import { OpenCatalogue } from './OpenCatalogue';

/** Holds the catalogue's content in memory while the screen is mounted. */
function useOpenedCatalogue(catalogueId) {
  const { actions } = useApp();
  const catalogue = useCatalogue(catalogueId);
  const { clearFilters } = useCatalogueView();
  const runAction = useRunAction();
  const [isOpen, setIsOpen] = useState(false);
  const [isSourceChecked, setIsSourceChecked] = useState(false);
  const [error, setError] = useState(null);

  const openCatalogue = useEffectEvent(async signal => {
    clearFilters();
    await prepareQuery(
      await actions.openCatalogue(catalogueId),
      catalogue.sort,
      signal,
    );
    setIsOpen(true);
    await runAction(() => actions.checkSourceAccess(catalogueId));
    setIsSourceChecked(true);
  });

  useEffect(() => {
    const abortController = new AbortController();
    openCatalogue(abortController.signal).catch(setError);
    return () => {
      abortController.abort();
      actions.closeCatalogue(catalogueId);
    };
  }, [actions, catalogueId]);

  return { catalogue, isOpen, isSourceChecked, error };
}

export function CatalogueScreen({ navigation, route }) {
  const { catalogueId, lastScan } = route.params;
  const { strings } = useApp();
  const { catalogue, isOpen, isSourceChecked, error } =
    useOpenedCatalogue(catalogueId);
  const content = useContent(catalogueId);

  if (isOpen && content !== undefined) {
    return (
      <OpenCatalogue
        catalogue={catalogue}
        content={content}
        lastScan={lastScan}
        thumbnailGroupId={isSourceChecked ? catalogueId : null}
      />
    );
  }
  return (
    <Screen title={catalogue.name}>
      {error === null ? (
        <BusyIndicator label={strings.catalogue.opening} />
      ) : (
        <EmptyState
          badgeIcon="exclamation-thick"
          tone="error"
          title={strings.catalogue.openFailedTitle}
          message={strings.getErrorMessage(error.code)}
        >
          <Button
            label={strings.common.backToLists}
            onPress={() => navigation.goBack()}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
