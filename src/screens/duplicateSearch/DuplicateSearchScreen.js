import { useApp, useCatalogue, useContent } from '../../common/AppContext';
import { useCatalogueView } from '../../common/CatalogueViewContext';
import { TaskScreen } from '../../common/components/TaskScreen';
import { useShowToast } from '../../common/components/Toast';
import { useConfirmMediaAccess } from '../../common/hooks/useConfirmMediaAccess';
import { findDuplicates } from '../../scan/duplicates';

/** Shows the progress of the search behind the Duplicates filter, then turns the filter on. */
export function DuplicateSearchScreen({ navigation, route }) {
  const { services, strings } = useApp();
  const catalogue = useCatalogue(route.params.catalogueId);
  const content = useContent(route.params.catalogueId);
  const { setDuplicates } = useCatalogueView();
  const confirmMediaAccess = useConfirmMediaAccess();
  const showToast = useShowToast();

  function showResult(result) {
    if (result?.groups.length > 0) {
      setDuplicates(result);
    } else if (result !== null) {
      showToast({
        tone: 'info',
        message: strings.duplicates.formatResult(result),
      });
    }
    navigation.goBack();
  }

  return (
    <TaskScreen
      text={strings.duplicates}
      getPhaseTitle={() => strings.duplicates.comparing}
      performTask={taskOptions =>
        findDuplicates({
          services,
          catalogue,
          content,
          confirmMediaAccess,
          ...taskOptions,
        })
      }
      onFinish={showResult}
    />
  );
}
