import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { spacing } from '../theme';
import { FigureLayout } from './FigureLayout';
import { Headline } from './Headline';
import { Illustration } from './Illustration';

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
      <Headline
        title={title}
        message={message}
        variant={badgeIcon ? 'heading' : 'title'}
      />
      <View style={styles.actions}>{children}</View>
    </FigureLayout>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.md, marginTop: spacing.md },
});
