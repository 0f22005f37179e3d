import { StyleSheet, View } from 'react-native';
import { layoutStyles } from '../theme';
import { Text } from './Text';

const EXTENSION_PATTERN = /^(.*\S)(\.\w{1,8})$/;

/** One line that shortens the stem and never the extension. */
export function FileName({ name, variant = 'bodyStrong', color }) {
  const [, stem = name, extension] = EXTENSION_PATTERN.exec(name) ?? [];
  return (
    <View style={styles.line}>
      <Text
        variant={variant}
        color={color}
        numberOfLines={1}
        ellipsizeMode="middle"
        style={layoutStyles.shrink}
      >
        {stem}
      </Text>
      {extension && (
        <Text variant={variant} color={color}>
          {extension}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexShrink: 1 },
});
