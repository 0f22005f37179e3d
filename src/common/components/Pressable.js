import { Pressable as MaterialPressable } from '@react-native-material/core';
import { Platform, StyleSheet } from 'react-native';
import { layoutStyles, useColors } from '../theme';

const PRESS_EFFECT = Platform.OS === 'android' ? 'android-ripple' : 'highlight';

/** The base of every control: a role, press feedback and the disabled look. */
export function Pressable({
  role = 'button',
  effectColor = 'link',
  disabled,
  style,
  ...pressableProps
}) {
  const colors = useColors();
  return (
    <MaterialPressable
      role={role}
      disabled={disabled}
      pressEffect={PRESS_EFFECT}
      pressEffectColor={colors[effectColor]}
      android_ripple={{ color: `${colors[effectColor]}33`, foreground: true }}
      style={[styles.clipped, disabled && layoutStyles.disabled, style]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({ clipped: { overflow: 'hidden' } });
