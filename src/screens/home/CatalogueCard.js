import { View } from 'react-native';
import { Pressable as GesturePressable } from 'react-native-gesture-handler';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useState } from 'react';
import { KIND_LABELS } from '../../catalogue/kinds';
import { useApp } from '../../common/AppContext';
import { Badge } from '../../common/components/Badge';
import { IconButton } from '../../common/components/Button';
import { CatalogueCover } from '../../common/components/CatalogueSheet';
import { Icon } from '../../common/components/Icon';
import { Caption, Text } from '../../common/components/Text';
import {
  createStylesHook,
  layoutStyles,
  radius,
  spacing,
  useColors,
} from '../../common/theme';

const STATUS_TONES = { partial: 'warning', error: 'error' };

function KindBar({ kindCounts }) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.kindBar}>
      {Object.keys(KIND_LABELS)
        .filter(kind => kindCounts[kind] > 0)
        .sort((first, second) => kindCounts[second] - kindCounts[first])
        .map(kind => (
          <View
            key={kind}
            style={[
              styles.kindSegment,
              { flex: kindCounts[kind], backgroundColor: colors[kind] },
            ]}
          />
        ))}
    </View>
  );
}

export function CatalogueCard({ catalogue, onOpen, onShowActions, onDelete }) {
  const styles = useStyles();
  const { strings } = useApp();
  const [isSwiped, setIsSwiped] = useState(false);
  const statusLabel = strings.home.statusLabels[catalogue.status];
  const details = `${strings.common.formatRowCount(catalogue.rowCount)} · ${strings.home.formatUpdatedAt(catalogue.updatedAt)}`;

  const renderDeleteButton = (_progress, _translation, swipeable) => (
    <View aria-hidden={!isSwiped} style={styles.deleteAction}>
      <GesturePressable
        role="button"
        accessibilityLabel={strings.common.delete}
        tabIndex={isSwiped ? 0 : -1}
        disabled={!isSwiped}
        style={styles.deleteButton}
        onPress={() => {
          swipeable.close();
          onDelete();
        }}
      >
        <Icon name="trash-can-outline" color="onError" />
        <Text variant="captionStrong" color="onError">
          {strings.common.delete}
        </Text>
      </GesturePressable>
    </View>
  );

  return (
    <ReanimatedSwipeable
      overshootRight={false}
      containerStyle={styles.swipeContainer}
      renderRightActions={renderDeleteButton}
      onSwipeableWillOpen={() => setIsSwiped(true)}
      onSwipeableWillClose={() => setIsSwiped(false)}
    >
      <View style={styles.card}>
        <GesturePressable
          role="button"
          accessibilityLabel={[
            catalogue.name,
            statusLabel,
            catalogue.sourceLabel,
            details,
          ]
            .filter(Boolean)
            .join(', ')}
          accessibilityActions={[
            { name: 'activate' },
            { name: 'delete', label: strings.common.delete },
          ]}
          onAccessibilityAction={({ nativeEvent }) =>
            nativeEvent.actionName === 'delete' ? onDelete() : onOpen()
          }
          style={({ pressed }) => [
            styles.content,
            pressed && styles.pressedContent,
          ]}
          onPress={onOpen}
        >
          <CatalogueCover catalogue={catalogue} />
          <View style={styles.texts}>
            <View style={layoutStyles.wrap}>
              <Text
                variant="subheading"
                numberOfLines={2}
                style={layoutStyles.shrink}
              >
                {catalogue.name}
              </Text>
              {statusLabel && (
                <Badge
                  label={statusLabel}
                  tone={STATUS_TONES[catalogue.status]}
                />
              )}
            </View>
            <Caption numberOfLines={1} ellipsizeMode="head">
              {catalogue.sourceLabel}
            </Caption>
            <Caption>{details}</Caption>
            <KindBar kindCounts={catalogue.kindCounts} />
          </View>
        </GesturePressable>
        <IconButton
          icon="dots-horizontal-circle-outline"
          color="secondaryText"
          label={strings.home.formatMoreLabel(catalogue.name)}
          style={styles.moreButton}
          onPress={onShowActions}
        />
      </View>
    </ReanimatedSwipeable>
  );
}

const MORE_BUTTON_CLEARANCE = 52;

const useStyles = createStylesHook(colors => ({
  swipeContainer: { borderRadius: radius.card },
  card: {
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  content: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingVertical: spacing.md + 2,
    paddingLeft: spacing.lg,
    paddingRight: MORE_BUTTON_CLEARANCE,
  },
  pressedContent: { backgroundColor: colors.selection },
  texts: { flex: 1, gap: 3 },
  kindBar: {
    flexDirection: 'row',
    gap: 2,
    marginTop: spacing.xs,
    marginRight: spacing.lg - MORE_BUTTON_CLEARANCE,
  },
  kindSegment: { height: 5, minWidth: 5, borderRadius: radius.pill },
  moreButton: { position: 'absolute', top: spacing.lg, right: spacing.xs },
  // The margin keeps the red from fringing the card's rounded corners.
  deleteAction: { flexDirection: 'row', margin: 1 },
  deleteButton: {
    minWidth: 96,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    marginLeft: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.error,
  },
}));
