import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { createStylesHook, radius, spacing } from '../theme';
import { Text } from './Text';

/** A rounded surface with a divider between its children. */
export function Card({ children, style, ...viewProps }) {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]} {...viewProps}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <View style={styles.divider} />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

/** One slice of a card whose rows a virtualised list renders separately. */
export function CardSegment({ isFirst, isLast, children }) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.segment,
        isFirst && styles.firstSegment,
        isLast && styles.lastSegment,
      ]}
    >
      {!isFirst && <View style={styles.divider} />}
      {children}
    </View>
  );
}

export function SectionTitle({ children }) {
  const styles = useStyles();
  return (
    <Text
      role="heading"
      aria-level={2}
      variant="labelStrong"
      color="heading"
      style={styles.sectionTitle}
    >
      {children}
    </Text>
  );
}

export function Section({ title, children }) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <SectionTitle>{title}</SectionTitle>
      {children}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  card: {
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  segment: { backgroundColor: colors.surface, overflow: 'hidden' },
  firstSegment: {
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastSegment: {
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  divider: { height: 1, backgroundColor: colors.divider },
  section: { gap: spacing.sm },
  sectionTitle: { flexShrink: 1, paddingHorizontal: spacing.xs },
}));
