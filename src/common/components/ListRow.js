import { Switch as MaterialSwitch } from '@react-native-material/core';
import { Pressable as NativePressable, StyleSheet, View } from 'react-native';
import { spacing, useColors } from '../theme';
import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Caption, Text } from './Text';

/** A card row. `title` is a string or an element; with `onPress` the row is a control. */
export function ListRow({
  leading,
  title,
  titleColor,
  detail,
  detailLineCount,
  trailing,
  onPressText,
  style,
  ...containerProps
}) {
  const Container = containerProps.onPress ? Pressable : View;
  const TextContainer = onPressText ? NativePressable : View;
  // Screen readers and keyboards use the trailing control itself.
  const textProps = onPressText && {
    accessible: false,
    tabIndex: -1,
    onPress: onPressText,
  };
  return (
    <Container style={[styles.row, style]} {...containerProps}>
      {leading}
      <TextContainer style={styles.texts} {...textProps}>
        {typeof title === 'string' ? (
          <Text variant="bodyStrong" color={titleColor}>
            {title}
          </Text>
        ) : (
          title
        )}
        {detail ? (
          <Caption numberOfLines={detailLineCount}>{detail}</Caption>
        ) : null}
      </TextContainer>
      {trailing}
    </Container>
  );
}

export function ActionRow({ icon, title, isDestructive, ...rowProps }) {
  return (
    <ListRow
      aria-label={title}
      leading={<Icon name={icon} color={isDestructive ? 'error' : 'link'} />}
      title={title}
      titleColor={isDestructive ? 'error' : 'text'}
      {...rowProps}
    />
  );
}

const CHOICE_ICONS = {
  radio: { selected: 'radiobox-marked', unselected: 'radiobox-blank' },
  checkbox: {
    selected: 'checkbox-marked-circle',
    unselected: 'checkbox-blank-circle-outline',
  },
};

export function ChoiceIcon({ role = 'checkbox', isSelected }) {
  const icons = CHOICE_ICONS[role];
  return (
    <Icon
      name={isSelected ? icons.selected : icons.unselected}
      color={isSelected ? 'link' : 'secondaryText'}
    />
  );
}

export function ChoiceRow({ role = 'radio', isSelected, ...rowProps }) {
  return (
    <ListRow
      role={role}
      aria-label={rowProps.title}
      aria-checked={isSelected}
      trailing={<ChoiceIcon role={role} isSelected={isSelected} />}
      {...rowProps}
    />
  );
}

export function SwitchRow({ value, onValueChange, disabled, ...rowProps }) {
  const colors = useColors();
  return (
    <ListRow
      onPressText={disabled ? undefined : () => onValueChange(!value)}
      trailing={
        <MaterialSwitch
          // Switch does not translate aria-label for the native view.
          accessibilityLabel={rowProps.title}
          value={value}
          onValueChange={onValueChange}
          disabled={disabled}
          hitSlop={spacing.md}
          trackColor={{
            false: colors.inactiveControl,
            true: colors.activeControl,
          }}
          thumbColor={colors.switchThumb}
          ios_backgroundColor={colors.inactiveControl}
        />
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1, gap: 2 },
});
