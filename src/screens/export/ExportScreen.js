import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getVisibleColumns } from '../../catalogue/columnLayout';
import { getColumn } from '../../catalogue/columns';
import { EMPTY_FILTER, queryEntries } from '../../catalogue/query';
import {
  useApp,
  useCatalogue,
  useContent,
  useSettings,
} from '../../common/AppContext';
import { useShownEntries } from '../../common/CatalogueViewContext';
import { Section } from '../../common/components/Card';
import { ExportFooter } from '../../common/components/ExportFooter';
import { Screen, ScrollBody } from '../../common/components/Screen';
import { SegmentedControl } from '../../common/components/SegmentedControl';
import { useConfirm } from '../../common/components/Sheet';
import { Caption } from '../../common/components/Text';
import { useRunAction } from '../../common/components/Toast';
import { useExportJob } from '../../common/hooks/useExportJob';
import { spacing } from '../../common/theme';
import { getChecksumEntries } from '../../export/checksumWriter';
import { exportCatalogue } from '../../export/exportCatalogue';
import {
  countThumbnailEntries,
  MAX_THUMBNAIL_COUNT,
} from '../../export/exportThumbnails';
import { ExportNotices } from './ExportNotices';
import { ExportPreview } from './ExportPreview';
import { FormatCards } from './FormatCards';
import { DelimiterOptions, ThumbnailOptions } from './FormatOptions';

const CHECKSUM_COLUMNS = [getColumn('relativePath'), getColumn('sha256')];
const NO_EDITS = new Map();

/** The remembered choices. They also apply when the store cannot save them, so that a list can still be exported. */
function useExportOptions() {
  const { actions } = useApp();
  const runAction = useRunAction();
  const [options, setOptions] = useState(useSettings().exportOptions);
  function updateOptions(patch) {
    const exportOptions = { ...options, ...patch };
    setOptions(exportOptions);
    runAction(() => actions.updateSettings({ exportOptions }));
  }
  return [options, updateOptions];
}

export function ExportScreen({ route }) {
  const { catalogueId } = route.params;
  const { services, actions, strings } = useApp();
  const text = strings.export;
  const settings = useSettings();
  const catalogue = useCatalogue(catalogueId);
  const content = useContent(catalogueId);
  const confirm = useConfirm();
  const runAction = useRunAction();
  const exportJob = useExportJob();
  const [options, updateOptions] = useExportOptions();

  const shownEntries = useShownEntries(content, catalogue.sort);
  const allEntries = useMemo(
    () => queryEntries(content, EMPTY_FILTER, catalogue.sort),
    [content, catalogue.sort],
  );
  const entries = options.scope === 'shown' ? shownEntries : allEntries;
  const imageCount = useMemo(() => countThumbnailEntries(entries), [entries]);
  const hasHashes = useMemo(
    () => getChecksumEntries(allEntries).length > 0,
    [allEntries],
  );
  const formats = hasHashes ? ['xlsx', 'csv', 'sha256'] : ['xlsx', 'csv'];
  const format = formats.includes(options.format) ? options.format : 'xlsx';
  const isChecksumFile = format === 'sha256';
  const writtenEntries = useMemo(
    () => (isChecksumFile ? getChecksumEntries(entries) : entries),
    [entries, isChecksumFile],
  );
  const columns = isChecksumFile
    ? CHECKSUM_COLUMNS
    : getVisibleColumns(catalogue);
  const hasThumbnails =
    format === 'xlsx' && options.includeThumbnails && imageCount > 0;

  useEffect(() => {
    if (hasThumbnails) {
      runAction(() => actions.checkSourceAccess(catalogueId));
    }
  }, [actions, runAction, catalogueId, hasThumbnails]);

  async function startExport() {
    const isOverLimit = hasThumbnails && imageCount > MAX_THUMBNAIL_COUNT;
    if (
      isOverLimit &&
      !(await confirm(
        text.getImageLimitPrompt(imageCount, MAX_THUMBNAIL_COUNT),
      ))
    ) {
      return;
    }
    const request = {
      services,
      catalogue,
      entries,
      edits: content.edits,
      settings,
      options: { ...options, format },
    };
    await exportJob.startExport(taskOptions =>
      exportCatalogue({ ...request, ...taskOptions }),
    );
  }

  return (
    <Screen
      title={text.title}
      subtitle={catalogue.name}
      footer={
        <ExportFooter
          exportJob={exportJob}
          label={text.formatAction(writtenEntries.length)}
          disabled={writtenEntries.length === 0}
          onPress={startExport}
        />
      }
    >
      <ScrollBody>
        <ExportNotices
          {...{ catalogue, entries, columns, isChecksumFile, hasThumbnails }}
        />
        <View
          style={[
            styles.options,
            exportJob.task.isRunning && styles.lockedOptions,
          ]}
        >
          <FormatCards
            formats={formats}
            value={format}
            onChange={value => updateOptions({ format: value })}
          />
          <Section title={text.rows}>
            <SegmentedControl
              label={text.rows}
              options={[
                {
                  value: 'shown',
                  label: text.formatShownScope(shownEntries.length),
                },
                { value: 'all', label: text.formatAllScope(allEntries.length) },
              ]}
              value={options.scope}
              onChange={scope => updateOptions({ scope })}
            />
          </Section>
          {format === 'xlsx' && (
            <ThumbnailOptions
              imageCount={imageCount}
              options={options}
              onChange={updateOptions}
            />
          )}
          {isChecksumFile && <Caption>{text.checksumAdvice}</Caption>}
          {format === 'csv' && (
            <DelimiterOptions
              value={settings.csvDelimiter}
              onChange={csvDelimiter =>
                runAction(() => actions.updateSettings({ csvDelimiter }))
              }
            />
          )}
        </View>
        {writtenEntries.length > 0 && (
          <Section title={text.preview}>
            <ExportPreview
              {...{ catalogueId, columns, format, hasThumbnails }}
              entries={writtenEntries}
              edits={isChecksumFile ? NO_EDITS : content.edits}
            />
          </Section>
        )}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.lg },
  lockedOptions: { pointerEvents: 'none' },
});
