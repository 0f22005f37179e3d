import { useState } from 'react';
import { TextInput, useWindowDimensions, View } from 'react-native';
import { useApp } from '../../../common/AppContext';
import {
  useCatalogueView,
  useTypedSearchText,
} from '../../../common/CatalogueViewContext';
import { IconButton } from '../../../common/components/Button';
import { Icon } from '../../../common/components/Icon';
import { useFontScale } from '../../../common/hooks/useFontScale';
import {
  createStylesHook,
  MAX_FONT_SCALE,
  MIN_TOUCH_SIZE,
  NO_OUTLINE,
  radius,
  spacing,
  typography,
  useColors,
} from '../../../common/theme';

const MIN_FULL_PLACEHOLDER_WIDTH = 350;

export function SearchField() {
  const styles = useStyles();
  const colors = useColors();
  const { strings } = useApp();
  const searchText = useTypedSearchText();
  const { setSearchText } = useCatalogueView();
  const isNarrow =
    useWindowDimensions().width < MIN_FULL_PLACEHOLDER_WIDTH * useFontScale();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, isFocused && styles.focusedField]}>
      <Icon name="magnify" color="secondaryText" />
      <TextInput
        role="searchbox"
        aria-label={strings.filters.search}
        placeholder={
          isNarrow ? strings.filters.search : strings.filters.searchPlaceholder
        }
        placeholderTextColor={colors.secondaryText}
        value={searchText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.input}
        onChangeText={setSearchText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
      {searchText !== '' && (
        <IconButton
          icon="close-circle"
          color="secondaryText"
          label={strings.filters.clearSearch}
          onPress={() => setSearchText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderWidth: 1,
    borderColor: colors.surface,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  focusedField: { borderColor: colors.link },
  input: {
    ...typography.body,
    ...NO_OUTLINE,
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    color: colors.text,
  },
}));
