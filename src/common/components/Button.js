import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, radius, spacing, useColors } from '../theme';
import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

const VARIANT_COLORS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'selection', foreground: 'heading' },
  destructive: { background: 'error', foreground: 'onError' },
  muted: { background: 'mutedSurface', foreground: 'secondaryText' },
};

export function Button({
  label,
  icon,
  variant = 'primary',
  style,
  ...pressableProps
}) {
  const colors = useColors();
  const { background, foreground } = VARIANT_COLORS[variant];
  return (
    <Pressable
      aria-label={label}
      effectColor={foreground}
      style={[styles.button, { backgroundColor: colors[background] }, style]}
      {...pressableProps}
    >
      {icon && <Icon name={icon} size={20} color={foreground} />}
      <Text variant="subheading" color={foreground} style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

export function TextButton({
  label,
  color = 'link',
  style,
  ...pressableProps
}) {
  return (
    <Pressable
      style={[styles.touchTarget, styles.textButton, style]}
      effectColor={color}
      {...pressableProps}
    >
      <Text variant="labelStrong" color={color}>
        {label}
      </Text>
    </Pressable>
  );
}

export function IconButton({
  label,
  icon,
  color = 'link',
  style,
  ...pressableProps
}) {
  return (
    <Pressable
      aria-label={label}
      effectColor={color}
      style={[styles.touchTarget, style]}
      {...pressableProps}
    >
      <Icon name={icon} size={24} color={color} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  touchTarget: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  textButton: { paddingHorizontal: spacing.sm, borderRadius: radius.md },
});
