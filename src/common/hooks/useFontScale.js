import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from '../theme';

/** The factor for fixed sizes that must grow with the text. */
export function useFontScale() {
  return Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_FONT_SCALE);
}
