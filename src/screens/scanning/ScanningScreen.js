import { useState } from 'react';
import { prepareQuery } from '../../catalogue/query';
import { useApp, useCatalogue } from '../../common/AppContext';
import { useConfirm } from '../../common/components/Sheet';
import { TaskScreen } from '../../common/components/TaskScreen';
import { useConfirmMediaAccess } from '../../common/hooks/useConfirmMediaAccess';

export function ScanningScreen({ navigation, route }) {
  const { catalogueId, mode, source } = route.params;
  const { actions, strings, formatter } = useApp();
  const catalogue = useCatalogue(catalogueId);
  const [wasPartial] = useState(catalogue.status === 'partial');
  const confirm = useConfirm();
  const confirmMediaAccess = useConfirmMediaAccess();
  const confirmDrop = counts =>
    confirm(strings.scanning.getDropPrompt(counts, mode));

  async function performScan(taskOptions) {
    const result = await actions.scanCatalogue(catalogueId, {
      mode,
      source,
      confirmDrop,
      confirmMediaAccess,
      ...taskOptions,
    });
    await prepareQuery(
      await actions.openCatalogue(catalogueId),
      catalogue.sort,
    );
    return result;
  }

  const getStatistics = ({
    foundCount = 0,
    readCount = 0,
    warningCount = 0,
  }) => [
    {
      value: formatter.formatInteger(foundCount),
      label: strings.scanning.found,
    },
    { value: formatter.formatInteger(readCount), label: strings.scanning.read },
    {
      value: formatter.formatInteger(warningCount),
      label: strings.scanning.unreadable,
    },
  ];

  return (
    <TaskScreen
      text={strings.scanning}
      getPhaseTitle={phase =>
        strings.scanning.formatPhase(phase, catalogue.name)
      }
      getStatistics={getStatistics}
      // A failed scan releases the access to a new pick, so that has to be picked again.
      canRetry={source === undefined}
      performTask={performScan}
      onFinish={result =>
        navigation.popTo('Catalogue', {
          catalogueId,
          lastScan: { ...result, mode, wasPartial },
        })
      }
    />
  );
}
