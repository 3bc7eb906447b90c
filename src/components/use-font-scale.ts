import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from './theme';

/** The factor by which the system's text size scales text of `textKind`. */
export function useFontScale(textKind: keyof typeof MAX_FONT_SCALE): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE[textKind]);
}
