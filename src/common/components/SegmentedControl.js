import { View } from 'react-native';
import {
  createStylesHook,
  layoutStyles,
  MIN_TOUCH_SIZE,
  radius,
  spacing,
} from '../theme';
import { Pressable } from './Pressable';
import { Text } from './Text';

/** One choice out of `options`, each `{ value, label }`. */
export function SegmentedControl({ label, options, value, onChange }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            style={[styles.segment, isSelected && styles.selectedSegment]}
            onPress={() => onChange(option.value)}
          >
            <Text
              variant={isSelected ? 'labelStrong' : 'label'}
              color={isSelected ? 'heading' : 'text'}
              style={layoutStyles.centeredText}
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: radius.card,
    backgroundColor: colors.track,
  },
  segment: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radius.md,
  },
  selectedSegment: { backgroundColor: colors.raisedSurface },
}));
