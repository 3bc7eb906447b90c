import { type ScaledSize, useWindowDimensions } from 'react-native';

/** Points. */
const MIN_TALL_WINDOW_HEIGHT = 700;
const MAX_REGULAR_FONT_SCALE = 1.2;

interface WindowLayout extends Pick<ScaledSize, 'width' | 'height' | 'fontScale'> {
  /** Controls are beside the picture instead of under it. */
  hasSidePanel: boolean;
  /** The side panel has space for grids instead of scrolling rows. */
  hasTallSidePanel: boolean;
  isShort: boolean;
  hasLargeText: boolean;
}

export function useWindowLayout(): WindowLayout {
  const { width, height, fontScale } = useWindowDimensions();
  const hasSidePanel = width > height;
  const isShort = height < MIN_TALL_WINDOW_HEIGHT;
  return {
    width,
    height,
    fontScale,
    hasSidePanel,
    hasTallSidePanel: hasSidePanel && !isShort,
    isShort,
    hasLargeText: fontScale > MAX_REGULAR_FONT_SCALE,
  };
}
