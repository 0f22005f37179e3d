import { TextInput } from '@react-native-material/core';
import { View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import {
  createStylesHook,
  MAX_FONT_SCALE,
  NO_OUTLINE,
  spacing,
  useColors,
} from '../theme';
import { Section } from './Card';
import { Caption } from './Text';

export function FieldError({ children, style }) {
  useAnnouncement(children);
  return (
    <Caption role="alert" color="error" style={style}>
      {children}
    </Caption>
  );
}

export function TextField({ label, error, counter, ...inputProps }) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Section title={label}>
      <TextInput
        variant="outlined"
        aria-label={label}
        color={error ? 'error' : 'primary'}
        placeholderTextColor={colors.secondaryText}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        inputContainerStyle={styles.container}
        inputStyle={styles.input}
        {...inputProps}
      />
      {(error || counter) && (
        <View style={styles.footer}>
          {error && <FieldError style={styles.error}>{error}</FieldError>}
          {counter && <Caption>{counter}</Caption>}
        </View>
      )}
    </Section>
  );
}

const useStyles = createStylesHook(colors => ({
  container: { backgroundColor: colors.surface },
  input: {
    minWidth: 0,
    minHeight: 52,
    paddingBottom: 0,
    color: colors.text,
    ...NO_OUTLINE,
  },
  footer: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  error: { flex: 1 },
}));
