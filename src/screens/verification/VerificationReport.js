import { useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useApp, useSettings } from '../../common/AppContext';
import { Badge } from '../../common/components/Badge';
import { Card, CardSegment } from '../../common/components/Card';
import { ChoiceChips } from '../../common/components/Chip';
import { ExportFooter } from '../../common/components/ExportFooter';
import { FileName } from '../../common/components/FileName';
import { Headline } from '../../common/components/Headline';
import { Icon } from '../../common/components/Icon';
import { ActionRow, ListRow } from '../../common/components/ListRow';
import { Notice, TONE_ICONS } from '../../common/components/Notice';
import { Screen } from '../../common/components/Screen';
import { Sheet } from '../../common/components/Sheet';
import { useShowSheet } from '../../common/components/SheetProvider';
import { KindIcon, Thumbnail } from '../../common/components/Thumbnail';
import { useExportJob } from '../../common/hooks/useExportJob';
import { useIsLargeText } from '../../common/hooks/useFontScale';
import { FORMAT_ICONS, layoutStyles, spacing } from '../../common/theme';
import { exportTable } from '../../export/exportTable';
import { createReportTable } from './reportTable';

const STATUS_TONES = {
  changed: 'warning',
  missing: 'error',
  unchecked: 'warning',
  moved: 'info',
  new: 'info',
  identical: 'success',
};
const FILTER_STATUSES = {
  problems: ['changed', 'missing'],
  unchecked: ['unchecked'],
  moved: ['moved'],
  new: ['new'],
  identical: ['identical'],
};

function getFilterOptions(counts, text) {
  return Object.entries(FILTER_STATUSES).flatMap(([filter, statuses]) => {
    const count = statuses.reduce((sum, status) => sum + counts[status], 0);
    return count > 0
      ? [{ value: filter, label: text.formatFilter(filter, count) }]
      : [];
  });
}

function VerdictCard({ tone, title, message }) {
  return (
    <Card>
      <View style={styles.verdict}>
        <Icon name={TONE_ICONS[tone]} size={48} color={tone} />
        <Headline title={title} message={message} />
      </View>
    </Card>
  );
}

function ResultRow({ catalogueId, result }) {
  const text = useApp().strings.verification;
  const { entry, copyEntry, status, relativePath } = result;
  const { name, kind } = entry ?? copyEntry;
  const isLargeText = useIsLargeText();
  const badge = (
    <Badge label={text.statuses[status]} tone={STATUS_TONES[status]} />
  );
  return (
    <ListRow
      accessible
      leading={
        entry ? (
          <Thumbnail catalogueId={catalogueId} entry={entry} />
        ) : (
          <KindIcon kind={kind} />
        )
      }
      title={
        <>
          <FileName name={name} />
          {isLargeText && <View style={layoutStyles.row}>{badge}</View>}
        </>
      }
      detail={[
        relativePath !== name && relativePath,
        text.describeResult(result),
      ]
        .filter(Boolean)
        .join('\n')}
      trailing={!isLargeText && badge}
    />
  );
}

function FormatSheet({ onClose }) {
  const { strings } = useApp();
  return (
    <Sheet title={strings.verification.exportReport} onClose={onClose}>
      <Card>
        {['xlsx', 'csv'].map(format => (
          <ActionRow
            key={format}
            icon={FORMAT_ICONS[format]}
            title={strings.export.formats[format].title}
            onPress={() => onClose(format)}
          />
        ))}
      </Card>
    </Sheet>
  );
}

/** `copyLabel` is undefined when the catalogue was checked against its own source. */
export function VerificationReport({ catalogue, copyLabel, verification }) {
  const { services, strings } = useApp();
  const text = strings.verification;
  const settings = useSettings();
  const showSheet = useShowSheet();
  const exportJob = useExportJob();
  const { results, counts, exclusions } = verification;
  const filterOptions = getFilterOptions(counts, text);
  const [filter, setFilter] = useState(filterOptions[0]?.value);
  const shownResults = useMemo(
    () =>
      results.filter(({ status }) => FILTER_STATUSES[filter].includes(status)),
    [results, filter],
  );
  const subtitle = text.formatSubtitle(
    catalogue.name,
    verification.isOwnSource ? undefined : copyLabel,
  );
  const verdict = text.getVerdict(verification);
  const exclusionText = text.formatExclusions(exclusions);

  async function exportReport() {
    const format = await showSheet(closeSheet => (
      <FormatSheet onClose={closeSheet} />
    ));
    if (format !== undefined) {
      const table = createReportTable({
        name: text.formatReportName(catalogue.name, verification.isComplete),
        description: [subtitle, verdict.title, verdict.message, exclusionText]
          .filter(Boolean)
          .join('\n'),
        results,
        text,
      });
      await exportJob.startExport(taskOptions =>
        exportTable({ services, table, settings, format, ...taskOptions }),
      );
    }
  }

  return (
    <Screen
      title={text.title}
      subtitle={subtitle}
      footer={
        <ExportFooter
          exportJob={exportJob}
          label={text.exportReport}
          disabled={results.length === 0}
          onPress={exportReport}
        />
      }
    >
      <FlatList
        data={shownResults}
        keyExtractor={(_, index) => `${filter}:${index}`}
        windowSize={5}
        contentContainerStyle={layoutStyles.form}
        ListHeaderComponent={
          <View style={styles.header}>
            <VerdictCard {...verdict} />
            {exclusionText && <Notice tone="info" message={exclusionText} />}
            <ChoiceChips
              label={text.filterLabel}
              options={filterOptions}
              value={filter}
              onChange={setFilter}
            />
          </View>
        }
        renderItem={({ item, index }) => (
          <CardSegment
            isFirst={index === 0}
            isLast={index === shownResults.length - 1}
          >
            <ResultRow catalogueId={catalogue.id} result={item} />
          </CardSegment>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingBottom: spacing.sm },
  verdict: { alignItems: 'center', gap: spacing.sm, padding: spacing.xl },
});
