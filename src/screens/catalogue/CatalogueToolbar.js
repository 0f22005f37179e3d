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

export function CatalogueToolbar({
  canDelete,
  onColumns,
  onRescan,
  onDelete,
  onExport,
}) {
  const { strings } = useApp();
  return (
    <View style={styles.toolbar}>
      <ToolbarButton
        icon="view-column-outline"
        label={strings.columns.title}
        onPress={onColumns}
      />
      <ToolbarButton
        icon="refresh"
        label={strings.catalogue.rescan}
        onPress={onRescan}
      />
      <ToolbarButton
        icon="trash-can-outline"
        label={strings.common.delete}
        disabled={!canDelete}
        onPress={onDelete}
      />
      <Button
        icon="tray-arrow-up"
        label={strings.export.title}
        style={styles.exportButton}
        onPress={onExport}
      />
    </View>
  );
}

export function DeleteToolbar({ selectedCount, onRemove }) {
  const { strings } = useApp();
  return (
    <>
      <Button
        variant="destructive"
        icon="trash-can-outline"
        label={strings.deleteMode.formatRemove(selectedCount)}
        disabled={selectedCount === 0}
        onPress={onRemove}
      />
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
  exportButton: { flexGrow: 3, marginLeft: spacing.sm },
});
