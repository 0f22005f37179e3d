import { StyleSheet, View } from 'react-native';
import { useApp } from '../../common/AppContext';
import { Card, Section } from '../../common/components/Card';
import { SwitchRow } from '../../common/components/ListRow';
import { SegmentedControl } from '../../common/components/SegmentedControl';
import { Caption } from '../../common/components/Text';
import { spacing } from '../../common/theme';

const THUMBNAIL_SIZES = [64, 128];

export function ThumbnailOptions({ imageCount, options, onChange }) {
  const text = useApp().strings.export;
  const isOn = options.includeThumbnails && imageCount > 0;
  return (
    <Section title={text.pictures}>
      <Card>
        <View>
          <SwitchRow
            title={text.thumbnails}
            detail={text.formatImageCount(imageCount)}
            value={isOn}
            disabled={imageCount === 0}
            onValueChange={includeThumbnails => onChange({ includeThumbnails })}
          />
          {isOn && (
            <View style={styles.sizes}>
              <SegmentedControl
                label={text.thumbnailSize}
                options={THUMBNAIL_SIZES.map(size => ({
                  value: size,
                  label: text.formatPixels(size),
                }))}
                value={options.thumbnailSize}
                onChange={thumbnailSize => onChange({ thumbnailSize })}
              />
            </View>
          )}
        </View>
      </Card>
    </Section>
  );
}

export function DelimiterOptions({ value, onChange }) {
  const { strings } = useApp();
  const { csvDelimiter, csvDelimiters } = strings.settings;
  return (
    <Section title={csvDelimiter}>
      <SegmentedControl
        label={csvDelimiter}
        options={Object.entries(csvDelimiters).map(([delimiter, label]) => ({
          value: delimiter,
          label,
        }))}
        value={value}
        onChange={onChange}
      />
      <Caption style={styles.note}>{strings.export.csvAdvice}</Caption>
    </Section>
  );
}

const styles = StyleSheet.create({
  sizes: {
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
    paddingTop: spacing.xs,
  },
  note: { paddingHorizontal: spacing.xs },
});
