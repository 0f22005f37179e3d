import { StyleSheet, View } from 'react-native';
import { layoutStyles, spacing } from '../theme';
import { Illustration } from './Illustration';
import { ScrollBody } from './Screen';
import { Text } from './Text';

/** An illustrated empty or error state. `children` are its actions. */
export function EmptyState({ title, message, badgeIcon, tone, children }) {
  return (
    <ScrollBody isCentered>
      <View style={styles.content}>
        <Illustration
          width={badgeIcon ? 160 : 220}
          badgeIcon={badgeIcon}
          tone={tone}
        />
        <Text
          role="heading"
          aria-level={2}
          variant={badgeIcon ? 'heading' : 'title'}
          color="heading"
          style={[layoutStyles.centeredText, styles.title]}
        >
          {title}
        </Text>
        <Text color="secondaryText" style={layoutStyles.centeredText}>
          {message}
        </Text>
        <View style={styles.actions}>{children}</View>
      </View>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  title: { marginTop: spacing.sm },
  actions: { alignSelf: 'stretch', gap: spacing.md, marginTop: spacing.md },
});
