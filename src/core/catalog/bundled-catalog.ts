import type { PaintColor } from '../color/types';
import hexByName from './bundled-colors.json';

/** Written by `npm run generate:color-catalog`. */
export const BUNDLED_COLORS: readonly PaintColor[] = Object.entries(hexByName).map(([name, hex]) => ({
  hex,
  name,
}));
