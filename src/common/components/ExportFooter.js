import { View } from 'react-native';
import { useApp } from '../AppContext';
import { useProgressAnnouncement } from '../hooks/useProgressAnnouncement';
import { createStylesHook, layoutStyles, radius, spacing } from '../theme';
import { Button } from './Button';
import { DoubleTapGuard } from './DoubleTapGuard';
import { Notice } from './Notice';
import { ProgressView } from './ProgressView';
import { Caption, Text } from './Text';

function ExportProgress({ task }) {
  const styles = useStyles();
  const { strings } = useApp();
  const { phase, completedCount, totalCount } = task.progress;
  const fraction = task.progress.fraction ?? 0;
  const label = task.isCancelling
    ? strings.common.stopping
    : strings.export.phases[phase ?? 'writing'];
  useProgressAnnouncement(label, fraction);
  return (
    <>
      <ProgressView label={label} fraction={fraction} style={styles.progress}>
        <View style={layoutStyles.row}>
          <Text variant="labelStrong" style={layoutStyles.fill}>
            {label}
          </Text>
          {totalCount > 0 && (
            <Caption>
              {strings.progress.formatCount(completedCount, totalCount)}
            </Caption>
          )}
        </View>
        <View style={styles.track}>
          <View style={[styles.bar, { width: `${fraction * 100}%` }]} />
        </View>
      </ProgressView>
      <DoubleTapGuard>
        <Button
          variant="secondary"
          label={strings.common.cancel}
          disabled={task.isCancelling}
          onPress={task.cancelTask}
        />
      </DoubleTapGuard>
    </>
  );
}

/** The export button, its progress and its failure. `exportJob` comes from `useExportJob`. */
export function ExportFooter({
  exportJob: { task, errorCode },
  label,
  ...buttonProps
}) {
  const { strings } = useApp();
  if (task.isRunning) {
    return <ExportProgress task={task} />;
  }
  if (errorCode !== null) {
    return (
      <>
        <Notice
          tone="error"
          message={strings.export.formatFailure(errorCode)}
        />
        <Button icon="refresh" label={strings.common.retry} {...buttonProps} />
      </>
    );
  }
  return <Button icon="tray-arrow-up" label={label} {...buttonProps} />;
}

const useStyles = createStylesHook(colors => ({
  progress: { gap: spacing.sm, paddingVertical: spacing.sm },
  track: {
    height: 8,
    borderRadius: radius.pill,
    backgroundColor: colors.ringTrack,
    overflow: 'hidden',
  },
  bar: {
    height: '100%',
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
}));
