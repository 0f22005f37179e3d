import { memo, useRef, useState } from 'react';
import { TextInput, View } from 'react-native';
import { useApp } from '../../common/AppContext';
import { getCellText } from '../../common/cellText';
import { TextButton } from '../../common/components/Button';
import { Icon } from '../../common/components/Icon';
import { Caption, Text } from '../../common/components/Text';
import { FieldError } from '../../common/components/TextField';
import {
  createStylesHook,
  MAX_FONT_SCALE,
  MIN_TOUCH_SIZE,
  NO_OUTLINE,
  spacing,
  typography,
  useColors,
} from '../../common/theme';
import { useCellDraft } from './useCellDraft';

// The numeric keypads have no minus sign or colon.
const FULL_KEYBOARD_KEYS = ['latitude', 'longitude', 'durationSeconds'];
const INPUT_MODES = { int: 'numeric', float: 'decimal' };

function getInputMode(column) {
  return FULL_KEYBOARD_KEYS.includes(column.key)
    ? 'text'
    : (INPUT_MODES[column.type] ?? 'text');
}

export const CellField = memo(function EditableField(fieldProps) {
  const { column, onReveal } = fieldProps;
  const fieldRef = useRef(null);
  const styles = useStyles();
  const colors = useColors();
  const { strings } = useApp();
  const { text, error, isEdited, changeText, revert, finishTyping } =
    useCellDraft(fieldProps);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View
      ref={fieldRef}
      onLayout={() => isFocused && onReveal(fieldRef.current)}
      style={[
        styles.field,
        isEdited && styles.editedField,
        error && styles.invalidField,
      ]}
    >
      <View style={styles.content}>
        <Caption
          aria-hidden
          color={isFocused ? 'link' : 'secondaryText'}
          style={styles.label}
        >
          {column.label}
        </Caption>
        <TextInput
          aria-label={column.label}
          value={text}
          placeholder={strings.rowEditor.formatPlaceholder(column.label)}
          placeholderTextColor={colors.secondaryText}
          inputMode={getInputMode(column)}
          multiline={column.type === 'text'}
          scrollEnabled={false}
          submitBehavior="blurAndSubmit"
          returnKeyType="done"
          autoCapitalize="none"
          autoCorrect={false}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.input}
          onChangeText={changeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            finishTyping();
          }}
        />
        {error && <FieldError style={styles.error}>{error}</FieldError>}
      </View>
      {(isEdited || error) && (
        <TextButton
          label={strings.rowEditor.revert}
          aria-label={strings.rowEditor.formatRevertLabel(column.label)}
          onPress={revert}
        />
      )}
    </View>
  );
});

export function ReadOnlyField({ entry, entryEdits, column }) {
  const styles = useStyles();
  const { strings, formatter } = useApp();
  const text = getCellText(entry, entryEdits, column, formatter);
  return (
    <View
      accessible
      role="group"
      aria-label={strings.rowEditor.formatReadOnlyLabel(column.label, text)}
      style={styles.field}
    >
      <View style={styles.readOnlyContent}>
        <Caption>{column.label}</Caption>
        <Text selectable variant="input" color="secondaryText">
          {text || strings.rowEditor.noValue}
        </Text>
      </View>
      <View style={styles.lock}>
        <Icon name="lock-outline" size={16} color="secondaryText" />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  field: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  editedField: { backgroundColor: colors.editedSurface },
  invalidField: { backgroundColor: colors.errorSurface },
  content: { flex: 1, paddingTop: spacing.sm },
  // The label overlaps the input's padding, which keeps the touch target tall and the row compact.
  label: { marginBottom: -spacing.sm },
  input: {
    ...typography.input,
    ...NO_OUTLINE,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 0,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    color: colors.text,
  },
  error: { paddingBottom: spacing.sm },
  readOnlyContent: {
    flex: 1,
    gap: spacing.xs,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  lock: { padding: spacing.sm },
}));
