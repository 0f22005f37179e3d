import { layoutStyles } from '../theme';
import { Text } from './Text';

/** A centred title above its explanation. */
export function Headline({ title, message, variant = 'heading' }) {
  return (
    <>
      <Text
        role="heading"
        aria-level={2}
        variant={variant}
        color="heading"
        style={layoutStyles.centeredText}
      >
        {title}
      </Text>
      <Text color="secondaryText" style={layoutStyles.centeredText}>
        {message}
      </Text>
    </>
  );
}
