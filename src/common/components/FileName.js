import { StyleSheet, View } from 'react-native';
import { layoutStyles } from '../theme';
import { Text } from './Text';

const EXTENSION_PATTERN = /^(.+)(\.\w{1,8})$/;
const LAST_SEPARATOR_PATTERN = /^.*[\s_-]/;

/** Breaks after the last separator that fits, unless that wastes half a line which the rest needs. */
function getFirstLine(name, stem, lineLength) {
  const fittingText = [...stem].slice(0, lineLength).join('');
  const [words = ''] = LAST_SEPARATOR_PATTERN.exec(fittingText) ?? [];
  const doesRestFit = name.length - words.length <= lineLength;
  return doesRestFit || words.length * 2 >= lineLength ? words : fittingText;
}

/** Shortens the stem and never the extension. A name longer than `lineLength` characters takes two lines. */
export function FileName({
  name,
  lineLength = Infinity,
  variant = 'bodyStrong',
}) {
  const [, stem = name, extension] = EXTENSION_PATTERN.exec(name) ?? [];
  const firstLine =
    name.length > lineLength ? getFirstLine(name, stem, lineLength) : '';
  const lineProps = { variant, numberOfLines: 1, ellipsizeMode: 'middle' };
  return (
    <View style={layoutStyles.shrink}>
      {firstLine !== '' && <Text {...lineProps}>{firstLine}</Text>}
      <View style={styles.lastLine}>
        <Text {...lineProps} style={layoutStyles.shrink}>
          {stem.slice(firstLine.length)}
        </Text>
        {extension && <Text variant={variant}>{extension}</Text>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ lastLine: { flexDirection: 'row' } });
