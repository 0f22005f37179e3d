import { Pressable, ScrollView, View } from 'react-native';
import {
  createStylesHook,
  layoutStyles,
  MIN_TOUCH_SIZE,
  radius,
  spacing,
} from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** The touch target is taller than the drawn chip, so the pressed state is drawn here. */
export function Chip({
  label,
  icon,
  trailingIcon,
  isSelected,
  role = 'button',
  ...pressableProps
}) {
  const styles = useStyles();
  const color = isSelected ? 'heading' : 'text';
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={styles.touchTarget}
      {...pressableProps}
    >
      {({ pressed }) => (
        <View
          style={[
            styles.chip,
            isSelected && styles.selectedChip,
            pressed && styles.pressedChip,
          ]}
        >
          {icon && <Icon name={icon} size={16} color={color} />}
          <Text variant="label" color={color} style={layoutStyles.shrink}>
            {label}
          </Text>
          {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
        </View>
      )}
    </Pressable>
  );
}

/** One choice out of `options`, each `{ value, label, icon }`. */
export function ChoiceChips({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} style={layoutStyles.wrap}>
      {options.map(option => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          icon={option.value === value ? 'check' : option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

export function ChipScroller({ children }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStylesHook(colors => ({
  touchTarget: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.link, backgroundColor: colors.selection },
  pressedChip: { backgroundColor: colors.divider },
  scrollerContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
}));
