import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.4;

/** Whether the phone's text size calls for stacking side-by-side content. */
export function useLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
