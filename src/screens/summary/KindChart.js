import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';
import { useApp } from '../../common/AppContext';
import { Caption, Text } from '../../common/components/Text';
import { spacing, useColors } from '../../common/theme';

const SIZE = 176;
const STROKE_WIDTH = 22;
const CENTER = SIZE / 2;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const GAP_LENGTH = 2;
const MIN_ARC_LENGTH = 3;
const CHART_FONT_SCALE = 1.1;

/** Every kind gets a visible arc, and the rest of the ring is shared in proportion to `measure`. */
function createArcs(kinds, measure) {
  const total = kinds.reduce((sum, totals) => sum + totals[measure], 0);
  const gapLength = kinds.length > 1 ? GAP_LENGTH : 0;
  const sharedLength =
    CIRCUMFERENCE - kinds.length * (gapLength + MIN_ARC_LENGTH);
  let offset = 0;
  return kinds.map(totals => {
    const share = total > 0 ? totals[measure] / total : 1 / kinds.length;
    const arc = {
      kind: totals.kind,
      offset,
      length: MIN_ARC_LENGTH + share * sharedLength,
    };
    offset += arc.length + gapLength;
    return arc;
  });
}

/** A ring of `summary.kinds`. `measure` is 'sizeBytes' or 'count'. */
export function KindChart({ summary, measure }) {
  const colors = useColors();
  const { strings, formatter } = useApp();
  const figures = [
    formatter.formatSize(summary.totalSizeBytes),
    strings.common.formatFileCount(summary.fileCount),
  ];
  const [mainFigure, secondFigure] =
    measure === 'sizeBytes' ? figures : [figures[1], figures[0]];
  return (
    <View accessible style={styles.chart}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <G transform={`rotate(-90 ${CENTER} ${CENTER})`}>
          {createArcs(summary.kinds, measure).map(
            ({ kind, offset, length }) => (
              <Circle
                key={kind}
                cx={CENTER}
                cy={CENTER}
                r={RADIUS}
                fill="none"
                stroke={colors[kind]}
                strokeWidth={STROKE_WIDTH}
                strokeDasharray={[length, CIRCUMFERENCE]}
                strokeDashoffset={-offset}
              />
            ),
          )}
        </G>
      </Svg>
      <Text
        variant="heading"
        color="heading"
        maxFontSizeMultiplier={CHART_FONT_SCALE}
        style={styles.figure}
      >
        {mainFigure}
      </Text>
      <Caption maxFontSizeMultiplier={CHART_FONT_SCALE} style={styles.figure}>
        {secondFigure}
      </Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {
    width: SIZE,
    height: SIZE,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  figure: { textAlign: 'center', paddingHorizontal: STROKE_WIDTH + spacing.xs },
});
