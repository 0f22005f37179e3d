import { useWindowDimensions } from 'react-native';

const MAX_HEIGHT = 480;
const MIN_WIDTH = 560;

/** True when the window is so short and wide that content goes side by side. */
export function useIsLandscapePhone() {
  const { width, height } = useWindowDimensions();
  return height <= MAX_HEIGHT && width >= MIN_WIDTH;
}
