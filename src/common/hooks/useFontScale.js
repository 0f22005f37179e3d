import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from '../theme';

const LARGE_FONT_SCALE = 1.3;

/** The factor for fixed sizes that must grow with the text. */
export function useFontScale() {
  return Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_FONT_SCALE);
}

/** True when text is too large to share a line with other text. */
export function useIsLargeText() {
  return useFontScale() > LARGE_FONT_SCALE;
}
