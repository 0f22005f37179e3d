import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { MIN_TOUCH_SIZE, radius, spacing, useColors } from '../theme';
import { TextButton } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

export const TONE_ICONS = {
  info: 'information',
  success: 'check-circle',
  warning: 'alert-circle',
  error: 'alert-octagon',
};

/** An inline message with an optional `action`, `{ label, onPress }`. */
export function Notice({ tone = 'warning', message, action }) {
  const colors = useColors();
  useAnnouncement(tone === 'error' && message);
  return (
    <View
      style={[styles.notice, { backgroundColor: colors[`${tone}Surface`] }]}
    >
      <View style={styles.content}>
        <Icon name={TONE_ICONS[tone]} size={20} color={tone} />
        <Text
          role={tone === 'error' ? 'alert' : undefined}
          variant="caption"
          style={styles.message}
        >
          {message}
        </Text>
      </View>
      {action && <TextButton color={tone} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radius.md,
  },
  content: {
    flexGrow: 1,
    flexBasis: 180,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingRight: spacing.sm,
  },
  message: { flex: 1 },
});
