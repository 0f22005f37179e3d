import { StyleSheet, View } from 'react-native';
import { useApp } from '../AppContext';
import { useProgressAnnouncement } from '../hooks/useProgressAnnouncement';
import { layoutStyles, spacing } from '../theme';
import { FigureLayout } from './FigureLayout';
import { ProgressRing } from './ProgressRing';
import { Caption, Text } from './Text';

// The ring has a fixed size, so its text grows less than other text.
const RING_FONT_SCALE = 1.2;

/** The ring, title and current path of a task from `useTask`. */
export function ProgressPanel({ title, progress, children }) {
  const { strings, formatter } = useApp();
  const { fraction, remainingSeconds, foundCount = 0, currentPath } = progress;
  useProgressAnnouncement(title, fraction);
  const isIndeterminate = fraction === null;
  const ring = (
    <ProgressRing label={title} fraction={fraction}>
      <Text
        variant="display"
        color="heading"
        maxFontSizeMultiplier={RING_FONT_SCALE}
        style={styles.figure}
      >
        {isIndeterminate
          ? formatter.formatInteger(foundCount)
          : strings.progress.formatPercent(fraction)}
      </Text>
      <Caption maxFontSizeMultiplier={RING_FONT_SCALE}>
        {isIndeterminate
          ? strings.progress.foundSoFar
          : strings.progress.formatRemaining(remainingSeconds)}
      </Caption>
    </ProgressRing>
  );
  return (
    <FigureLayout figure={ring}>
      <Text
        variant="heading"
        color="heading"
        numberOfLines={2}
        style={layoutStyles.centeredText}
      >
        {title}
      </Text>
      <Text
        color="secondaryText"
        numberOfLines={1}
        ellipsizeMode="middle"
        style={layoutStyles.centeredText}
      >
        {currentPath || '\u00A0'}
      </Text>
      <View style={styles.details}>{children}</View>
    </FigureLayout>
  );
}

const styles = StyleSheet.create({
  figure: { fontVariant: ['tabular-nums'] },
  details: { marginTop: spacing.sm },
});
