import { useEffect, useEffectEvent } from 'react';
import { useApp } from '../../common/AppContext';
import { Button } from '../../common/components/Button';
import { Section } from '../../common/components/Card';
import { Sheet } from '../../common/components/Sheet';
import { useShowSheet } from '../../common/components/SheetProvider';
import { StatisticsCard } from '../../common/components/StatisticsCard';
import { useShowToast } from '../../common/components/Toast';
import { PathsCard } from './PathsCard';

function ScanReportSheet({ lastScan, onClose }) {
  const { strings, formatter } = useApp();
  const text = strings.scanReport;
  return (
    <Sheet
      title={lastScan.status === 'ready' ? text.title : text.partialTitle}
      onClose={onClose}
      footer={<Button label={strings.common.done} onPress={() => onClose()} />}
    >
      <StatisticsCard
        statistics={[
          {
            value: formatter.formatInteger(lastScan.addedCount),
            label: text.added,
          },
          {
            value: formatter.formatInteger(lastScan.changedCount),
            label: text.changed,
          },
          {
            value: formatter.formatInteger(lastScan.missingCount),
            label: text.missing,
          },
        ]}
      />
      {lastScan.missingCount > 0 && (
        <Section title={text.missingTitle}>
          <PathsCard paths={lastScan.missingPaths} />
        </Section>
      )}
    </Sheet>
  );
}

/** Tells the user what a rescan changed. The notices cover first scans and failures. */
export function useScanReport(lastScan, kindFilter) {
  const { strings } = useApp();
  const showSheet = useShowSheet();
  const showToast = useShowToast();

  const reportScan = useEffectEvent(() => {
    const {
      mode,
      status,
      addedCount,
      changedCount,
      missingCount,
      warningCount,
      hashConflictCount,
    } = lastScan;
    // Rows added while a partial list is being finished are no news.
    const isFinishingList = mode === 'continue' && lastScan.wasPartial;
    if (!lastScan.isApplied) {
      showToast({ tone: 'info', message: strings.scanReport.notApplied });
    } else if (mode === 'add') {
      showToast(
        addedCount > 0
          ? { message: strings.scanReport.formatAdded(addedCount) }
          : {
              tone: 'info',
              message: strings.scanReport.formatNoneAdded(kindFilter),
            },
      );
    } else if (
      missingCount + changedCount > 0 ||
      (addedCount > 0 && !isFinishingList)
    ) {
      showSheet(closeSheet => (
        <ScanReportSheet lastScan={lastScan} onClose={closeSheet} />
      ));
    } else if (
      mode !== 'continue' &&
      status === 'ready' &&
      !lastScan.isDropDeclined &&
      warningCount + hashConflictCount === 0
    ) {
      showToast({ message: strings.scanReport.unchanged });
    }
  });

  useEffect(() => {
    if (lastScan) {
      reportScan();
    }
  }, [lastScan]);
}
