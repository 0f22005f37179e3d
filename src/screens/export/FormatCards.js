import { View } from 'react-native';
import { useApp } from '../../common/AppContext';
import { Icon } from '../../common/components/Icon';
import { Pressable } from '../../common/components/Pressable';
import { Text } from '../../common/components/Text';
import { useFontScale } from '../../common/hooks/useFontScale';
import {
  createStylesHook,
  FORMAT_ICONS,
  layoutStyles,
  radius,
  spacing,
} from '../../common/theme';

const MIN_CARD_WIDTH = 104;

export function FormatCards({ formats, value, onChange }) {
  const styles = useStyles();
  const { strings } = useApp();
  const flexBasis = MIN_CARD_WIDTH * useFontScale();
  return (
    <View
      role="radiogroup"
      aria-label={strings.export.format}
      style={styles.cards}
    >
      {formats.map(format => {
        const { title, detail } = strings.export.formats[format];
        const isSelected = format === value;
        return (
          <Pressable
            key={format}
            role="radio"
            aria-label={title}
            aria-checked={isSelected}
            style={[
              styles.card,
              { flexBasis },
              isSelected && styles.selectedCard,
            ]}
            onPress={() => onChange(format)}
          >
            <Icon name={FORMAT_ICONS[format]} size={30} />
            <Text variant="subheading" color="heading">
              {title}
            </Text>
            <Text
              variant="small"
              color="secondaryText"
              style={layoutStyles.centeredText}
            >
              {detail}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  card: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  selectedCard: { borderColor: colors.link, backgroundColor: colors.selection },
}));
