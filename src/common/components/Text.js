import { Text as NativeText } from 'react-native';
import { MAX_FONT_SCALE, typography, useColors } from '../theme';

/** `variant` is a key of `typography`, and `color` a theme colour name. */
export function Text({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}

export function Caption(textProps) {
  return <Text variant="caption" color="secondaryText" {...textProps} />;
}
