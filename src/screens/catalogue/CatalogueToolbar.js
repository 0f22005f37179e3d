import { StyleSheet, View } from 'react-native';
import { useApp } from '../../common/AppContext';
import { Button } from '../../common/components/Button';
import { Icon } from '../../common/components/Icon';
import { Pressable } from '../../common/components/Pressable';
import { Caption, Text } from '../../common/components/Text';
import { layoutStyles, radius, spacing } from '../../common/theme';

function ToolbarButton({ icon, label, ...pressableProps }) {
  return (
    <Pressable
      aria-label={label}
      style={styles.toolbarButton}
      {...pressableProps}
    >
      <Icon name={icon} color="heading" />
      <Text variant="smallStrong" color="heading">
        {label}
      </Text>
    </Pressable>
  );
}

/** Each action is `{ icon, label, disabled, onPress }`. */
export function CatalogueToolbar({ secondaryActions, primaryAction }) {
  return (
    <View style={styles.toolbar}>
      {secondaryActions.map(action => (
        <ToolbarButton key={action.label} {...action} />
      ))}
      <Button style={styles.primaryButton} {...primaryAction} />
    </View>
  );
}

export function DeleteToolbar({ removeAction }) {
  const { strings } = useApp();
  return (
    <>
      <Button variant="destructive" {...removeAction} />
      <Caption style={layoutStyles.centeredText}>
        {strings.common.filesUntouched}
      </Caption>
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    rowGap: spacing.xs,
    marginLeft: -spacing.sm,
  },
  toolbarButton: {
    flexGrow: 1,
    minWidth: 54,
    minHeight: 50,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radius.md,
  },
  primaryButton: { flexGrow: 3, marginLeft: spacing.sm },
});
