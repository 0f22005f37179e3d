import { useEffect } from 'react';
import { useApp } from '../../common/AppContext';
import { useCatalogueView } from '../../common/CatalogueViewContext';
import { Button } from '../../common/components/Button';
import { Sheet } from '../../common/components/Sheet';
import { useShowSheet } from '../../common/components/SheetProvider';
import { Text } from '../../common/components/Text';
import { useRunAction } from '../../common/components/Toast';
import { PathsCard } from './PathsCard';

function PathsSheet({ title, message, paths, pathCount, footer, onClose }) {
  return (
    <Sheet title={title} footer={footer} onClose={onClose}>
      <Text color="secondaryText">{message}</Text>
      <PathsCard paths={paths} pathCount={pathCount} />
    </Sheet>
  );
}

/** Returns the `Notice` props for everything that needs the user's attention, most urgent first. */
export function useNotices(catalogue, content, scanActions) {
  const { actions, services, strings } = useApp();
  const showSheet = useShowSheet();
  const runAction = useRunAction();
  const { filter, updateFilter } = useCatalogueView();
  const isShowingWarnings = filter.hasWarning;
  const text = strings.notices;
  const isPartial = catalogue.status === 'partial';
  const hasOnlyDirectories =
    catalogue.kindCounts.directory === catalogue.rowCount;
  const isAtLimit = isPartial && catalogue.partialReason === 'limit';

  useEffect(() => {
    if (isShowingWarnings && catalogue.warningCount === 0) {
      updateFilter({ hasWarning: false });
    }
  }, [isShowingWarnings, catalogue.warningCount, updateFilter]);

  function showUnfinishedPaths() {
    const paths = catalogue.unfinishedPaths.map(
      path => path || catalogue.sourceLabel,
    );
    showSheet(closeSheet => (
      <PathsSheet
        {...text.limitSheet}
        paths={paths}
        pathCount={catalogue.unfinishedCount}
        onClose={closeSheet}
      />
    ));
  }

  async function reviewHashConflicts() {
    const paths = [...content.hashConflicts.keys()]
      .filter(key => !content.removedKeys.has(key))
      .map(key => content.entriesByKey.get(key).relativePath);
    const isAccepted = await showSheet(closeSheet => (
      <PathsSheet
        {...text.hashConflictSheet}
        paths={paths}
        footer={
          <Button
            variant="secondary"
            label={text.acceptHashes}
            onPress={() => closeSheet(true)}
          />
        }
        onClose={closeSheet}
      />
    ));
    if (isAccepted) {
      await runAction(() => actions.acceptChangedHashes(catalogue.id));
    }
  }

  return [
    catalogue.status === 'error' && {
      tone: 'error',
      message: text.sourceLost,
      action: { label: text.pickAgain, onPress: scanActions.reconnect },
    },
    catalogue.hashConflictCount > 0 && {
      tone: 'error',
      message: text.formatHashConflicts(catalogue.hashConflictCount),
      action: { label: text.review, onPress: reviewHashConflicts },
    },
    isAtLimit && {
      tone: 'warning',
      message: text.limitReached,
      action: { label: text.details, onPress: showUnfinishedPaths },
    },
    isPartial &&
      !isAtLimit && {
        tone: 'warning',
        message: text.partial[catalogue.partialReason],
        action: {
          label: strings.common.continue,
          onPress: scanActions.continueScan,
        },
      },
    catalogue.warningCount > 0 && {
      tone: 'warning',
      message: text.formatWarnings(catalogue.warningCount),
      action: {
        label: isShowingWarnings ? text.showAll : text.show,
        onPress: () => updateFilter({ hasWarning: !isShowingWarnings }),
      },
    },
    hasOnlyDirectories &&
      !catalogue.includeSubdirectories && {
        tone: 'info',
        message: text.onlyDirectories,
        action: {
          label: text.include,
          onPress: scanActions.includeSubdirectories,
        },
      },
    catalogue.isLocationRedacted && {
      tone: 'info',
      message: text.locationRedacted,
      action: {
        label: strings.settings.title,
        onPress: () => runAction(() => services.photoPermission.openSettings()),
      },
    },
  ].filter(Boolean);
}
