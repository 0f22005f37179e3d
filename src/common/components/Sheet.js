import { useCallback } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useApp } from '../AppContext';
import { useIsLandscapePhone } from '../hooks/useIsLandscapePhone';
import { layoutStyles, spacing } from '../theme';
import { Button, IconButton } from './Button';
import { useShowSheet } from './SheetProvider';
import { Caption, Text } from './Text';

/** The content of a bottom sheet: a title row, a scrolling body and a fixed footer. */
export function Sheet({ title, subtitle, leading, footer, onClose, children }) {
  const { strings } = useApp();
  // In landscape the keyboard leaves no room for a fixed title and footer.
  const isFixed = !useIsLandscapePhone();
  const header = (
    <View style={styles.header}>
      {leading}
      <View style={layoutStyles.fill}>
        <Text
          role="heading"
          variant="heading"
          color="heading"
          numberOfLines={3}
        >
          {title}
        </Text>
        {subtitle ? <Caption>{subtitle}</Caption> : null}
      </View>
      <IconButton
        icon="close"
        color="secondaryText"
        label={strings.common.dismiss}
        onPress={() => onClose()}
      />
    </View>
  );
  const footerView = footer && <View style={styles.footer}>{footer}</View>;
  return (
    <>
      {isFixed && header}
      <ScrollView keyboardShouldPersistTaps="handled" style={styles.body}>
        {!isFixed && header}
        <View style={styles.bodyContent}>{children}</View>
        {!isFixed && footerView}
      </ScrollView>
      {isFixed && footerView}
    </>
  );
}

/** Returns `confirm({ title, message, confirmLabel, cancelLabel, isDestructive })`, which resolves to a boolean. */
export function useConfirm() {
  const { strings } = useApp();
  const showSheet = useShowSheet();
  return useCallback(
    async ({
      title,
      message,
      confirmLabel,
      cancelLabel = strings.common.cancel,
      isDestructive,
    }) => {
      const isConfirmed = await showSheet(closeSheet => (
        <Sheet title={title} onClose={closeSheet}>
          <Text color="secondaryText" style={styles.message}>
            {message}
          </Text>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            onPress={() => closeSheet(true)}
          />
          <Button
            label={cancelLabel}
            variant="secondary"
            onPress={() => closeSheet(false)}
          />
        </Sheet>
      ));
      return isConfirmed === true;
    },
    [showSheet, strings],
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
    paddingLeft: spacing.lg + spacing.xs,
    paddingRight: spacing.sm,
  },
  body: { flexGrow: 0 },
  bodyContent: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
    paddingTop: spacing.xs,
  },
  message: { paddingHorizontal: spacing.xs, paddingBottom: spacing.sm },
});
