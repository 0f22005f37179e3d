import { StyleSheet, View } from 'react-native';
import { useIsLandscapePhone } from '../hooks/useIsLandscapePhone';
import { layoutStyles, spacing } from '../theme';
import { ScrollBody } from './Screen';

const MAX_CONTENT_WIDTH = 420;

/** A centred `figure` above its content, or beside it on a phone in landscape. */
export function FigureLayout({ figure, children }) {
  const isSideBySide = useIsLandscapePhone();
  return (
    <ScrollBody isCentered>
      <View style={[styles.layout, isSideBySide && styles.sideBySide]}>
        {figure}
        <View style={[styles.content, isSideBySide && layoutStyles.fill]}>
          {children}
        </View>
      </View>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  layout: { alignItems: 'center', rowGap: spacing.xl, columnGap: spacing.xxl },
  sideBySide: { flexDirection: 'row' },
  content: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
});
