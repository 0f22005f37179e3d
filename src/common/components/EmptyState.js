import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { layoutStyles, spacing } from '../theme';
import { FigureLayout } from './FigureLayout';
import { Illustration } from './Illustration';
import { Text } from './Text';

const MIN_TALL_HEIGHT = 700;

/** An illustrated empty or error state. `children` are its actions. */
export function EmptyState({ title, message, badgeIcon, tone, children }) {
  const isLarge = useWindowDimensions().height >= MIN_TALL_HEIGHT && !badgeIcon;
  useAnnouncement(tone === 'error' && `${title}. ${message}`);
  return (
    <FigureLayout
      figure={
        <Illustration
          width={isLarge ? 220 : 150}
          badgeIcon={badgeIcon}
          tone={tone}
        />
      }
    >
      <Text
        role="heading"
        aria-level={2}
        variant={badgeIcon ? 'heading' : 'title'}
        color="heading"
        style={layoutStyles.centeredText}
      >
        {title}
      </Text>
      <Text color="secondaryText" style={layoutStyles.centeredText}>
        {message}
      </Text>
      <View style={styles.actions}>{children}</View>
    </FigureLayout>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.md, marginTop: spacing.md },
});
