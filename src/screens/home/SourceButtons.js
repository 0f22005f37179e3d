import { View } from 'react-native';
import { useApp } from '../../common/AppContext';
import { Button } from '../../common/components/Button';
import { Icon } from '../../common/components/Icon';
import { Pressable } from '../../common/components/Pressable';
import { Text } from '../../common/components/Text';
import {
  createStylesHook,
  layoutStyles,
  radius,
  spacing,
} from '../../common/theme';

const SOURCE_ICONS = {
  directory: 'folder-plus-outline',
  files: 'file-multiple-outline',
  photos: 'image-multiple-outline',
};

/** A refused photo source looks disabled but stays pressable, so that it can explain why. */
function useSourceOptions(photoStatus) {
  const { strings } = useApp();
  return Object.entries(SOURCE_ICONS).map(([sourceType, icon]) => {
    const isRefused = sourceType === 'photos' && photoStatus === 'refused';
    return {
      sourceType,
      isRefused,
      label: strings.home.pick[sourceType],
      icon: isRefused ? 'image-off-outline' : icon,
      hint: isRefused ? strings.photoAccess.refusedPrompt.title : undefined,
    };
  });
}

export function SourceButtons({ photoStatus, onPick }) {
  return useSourceOptions(photoStatus).map(
    ({ sourceType, isRefused, label, icon, hint }) => (
      <Button
        key={sourceType}
        label={label}
        icon={icon}
        variant={
          (isRefused && 'muted') ||
          (sourceType === 'directory' ? 'primary' : 'secondary')
        }
        accessibilityHint={hint}
        onPress={() => onPick(sourceType)}
      />
    ),
  );
}

export function SourceTiles({ photoStatus, onPick }) {
  const styles = useStyles();
  const options = useSourceOptions(photoStatus);
  return (
    <View style={styles.tiles}>
      {options.map(({ sourceType, isRefused, label, icon, hint }) => (
        <Pressable
          key={sourceType}
          aria-label={label}
          accessibilityHint={hint}
          style={[styles.tile, isRefused && styles.refusedTile]}
          onPress={() => onPick(sourceType)}
        >
          <Icon
            name={icon}
            size={26}
            color={isRefused ? 'secondaryText' : 'link'}
          />
          <Text
            variant="captionStrong"
            color={isRefused ? 'secondaryText' : 'heading'}
            style={layoutStyles.centeredText}
          >
            {label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  tiles: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flex: 1,
    minHeight: 80,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  refusedTile: { backgroundColor: colors.mutedSurface },
}));
