import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { radius, useColors } from '../theme';
import { Icon } from './Icon';

const ROW_KINDS = ['image', 'audio', 'pdf', 'video'];

/** A directory in front of a list. `badgeIcon` adapts it to a state, in the colour of `tone`. */
export function Illustration({ width = 220, badgeIcon, tone = 'info' }) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={width} height={(width * 180) / 220} viewBox="0 0 220 180">
        <Circle cx={108} cy={90} r={86} fill={colors.selection} />
        <G transform="rotate(6 152 80)">
          <Rect
            x={98}
            y={20}
            width={108}
            height={122}
            rx={12}
            fill={colors.raisedSurface}
          />
          <Path
            d="M98 32a12 12 0 0 1 12-12h84a12 12 0 0 1 12 12v12H98z"
            fill={colors.primary}
          />
          {ROW_KINDS.map((kind, index) => (
            <G key={kind} transform={`translate(110 ${54 + index * 21})`}>
              <Rect width={12} height={12} rx={3} fill={colors[kind]} />
              <Rect
                x={19}
                y={3}
                width={42 - (index % 2) * 8}
                height={6}
                rx={3}
                fill={colors.onHeaderSecondary}
              />
              <Rect
                x={69}
                y={3}
                width={16}
                height={6}
                rx={3}
                fill={colors.onHeaderSecondary}
              />
            </G>
          ))}
        </G>
        <Path
          d="M10 82a10 10 0 0 1 10-10h24l12 12h38a10 10 0 0 1 10 10v40H10z"
          fill={colors.illustrationShade}
        />
        <Rect
          x={10}
          y={96}
          width={94}
          height={60}
          rx={10}
          fill={colors.accent}
        />
      </Svg>
      {badgeIcon && (
        <View
          style={[
            styles.badge,
            { backgroundColor: colors[tone], borderColor: colors.background },
          ]}
        >
          <Icon name={badgeIcon} size={26} color="surface" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 4,
    borderRadius: radius.pill,
  },
});
