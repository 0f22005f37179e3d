import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getCellValue } from '../../catalogue/cellValues';
import { KIND_LABELS } from '../../catalogue/kinds';
import { summarizeEntries } from '../../catalogue/summary';
import { useApp, useCatalogue, useContent } from '../../common/AppContext';
import {
  useCatalogueView,
  useShownEntries,
} from '../../common/CatalogueViewContext';
import { getEntryName } from '../../common/cellText';
import { Card, Section } from '../../common/components/Card';
import { EmptyState } from '../../common/components/EmptyState';
import { FileName } from '../../common/components/FileName';
import { Icon } from '../../common/components/Icon';
import { ListRow } from '../../common/components/ListRow';
import { Screen, ScrollBody } from '../../common/components/Screen';
import { SegmentedControl } from '../../common/components/SegmentedControl';
import { Text } from '../../common/components/Text';
import { KindIcon, Thumbnail } from '../../common/components/Thumbnail';
import { spacing } from '../../common/theme';
import { KindChart } from './KindChart';

function Figure({ children }) {
  return (
    <Text variant="cell" color="secondaryText" style={styles.figure}>
      {children}
    </Text>
  );
}

function KindCard({ summary, onSelectKind }) {
  const { strings, formatter } = useApp();
  const [measure, setMeasure] = useState('sizeBytes');
  const options = Object.entries(strings.summary.measures).map(
    ([value, label]) => ({ value, label }),
  );
  return (
    <Card>
      <View style={styles.chart}>
        <SegmentedControl
          label={strings.summary.chart}
          options={options}
          value={measure}
          onChange={setMeasure}
        />
        <KindChart summary={summary} measure={measure} />
      </View>
      {summary.kinds.map(({ kind, count, sizeBytes }) => (
        <ListRow
          key={kind}
          accessibilityHint={strings.summary.kindHint}
          leading={<KindIcon kind={kind} />}
          title={KIND_LABELS[kind]}
          detail={`${strings.common.formatFileCount(count)} · ${formatter.formatSize(sizeBytes)}`}
          trailing={<Icon name="chevron-right" color="secondaryText" />}
          onPress={() => onSelectKind(kind)}
        />
      ))}
    </Card>
  );
}

function TotalsCard({ summary }) {
  const { strings, formatter } = useApp();
  const text = strings.summary;
  const totals = [
    summary.pageCount > 0 && [
      text.pages,
      formatter.formatInteger(summary.pageCount),
    ],
    summary.durationSeconds > 0 && [
      text.duration,
      formatter.formatDuration(summary.durationSeconds),
    ],
    [text.directories, formatter.formatInteger(summary.directoryCount)],
    summary.earliestModifiedAt !== null && [
      text.earliest,
      formatter.formatDate(summary.earliestModifiedAt),
    ],
    summary.latestModifiedAt !== null && [
      text.latest,
      formatter.formatDate(summary.latestModifiedAt),
    ],
  ].filter(Boolean);
  return (
    <Card>
      {totals.map(([title, figure]) => (
        <ListRow
          key={title}
          accessible
          title={title}
          trailing={<Figure>{figure}</Figure>}
        />
      ))}
    </Card>
  );
}

export function SummaryScreen({ navigation, route }) {
  const { catalogueId } = route.params;
  const { strings, formatter } = useApp();
  const text = strings.summary;
  const catalogue = useCatalogue(catalogueId);
  const content = useContent(catalogueId);
  const { edits } = content;
  const { updateFilter } = useCatalogueView();
  // Fixed on entry, so that the chart does not change while the screen slides out with a new filter.
  const [entries] = useState(useShownEntries(content, catalogue.sort));
  const summary = useMemo(
    () => summarizeEntries(entries, edits),
    [entries, edits],
  );

  function filterByKind(kind) {
    updateFilter({ kinds: [kind] });
    navigation.goBack();
  }

  return (
    <Screen
      title={text.title}
      subtitle={strings.catalogue.formatShown(
        entries.length,
        catalogue.rowCount,
      )}
    >
      {summary.fileCount === 0 ? (
        <EmptyState badgeIcon="chart-donut" {...text.empty} />
      ) : (
        <ScrollBody>
          <KindCard summary={summary} onSelectKind={filterByKind} />
          <Section title={text.totals}>
            <TotalsCard summary={summary} />
          </Section>
          {summary.largestEntries.length > 0 && (
            <Section title={text.largestFiles}>
              <Card>
                {summary.largestEntries.map(entry => (
                  <ListRow
                    key={entry.key}
                    leading={
                      <Thumbnail catalogueId={catalogueId} entry={entry} />
                    }
                    title={
                      <FileName
                        name={getEntryName(entry, edits.get(entry.key))}
                      />
                    }
                    detail={
                      entry.relativePath !== entry.name && entry.relativePath
                    }
                    detailLineCount={1}
                    trailing={
                      <Figure>
                        {formatter.formatSize(
                          getCellValue(
                            entry,
                            edits.get(entry.key),
                            'sizeBytes',
                          ),
                        )}
                      </Figure>
                    }
                    onPress={() =>
                      navigation.navigate('RowEditor', {
                        catalogueId,
                        entryKey: entry.key,
                      })
                    }
                  />
                ))}
              </Card>
            </Section>
          )}
          {summary.largestDirectories.length > 0 && (
            <Section title={text.largestDirectories}>
              <Card>
                {summary.largestDirectories.map(
                  ({ relativePath, sizeBytes, fileCount }) => (
                    <ListRow
                      key={relativePath}
                      accessible
                      leading={<KindIcon kind="directory" />}
                      title={relativePath}
                      detail={strings.common.formatFileCount(fileCount)}
                      trailing={
                        <Figure>{formatter.formatSize(sizeBytes)}</Figure>
                      }
                    />
                  ),
                )}
              </Card>
            </Section>
          )}
        </ScrollBody>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.lg, padding: spacing.lg },
  figure: { maxWidth: '55%', textAlign: 'right' },
});
