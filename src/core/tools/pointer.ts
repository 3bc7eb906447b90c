import type { ImagePoint } from '../geometry/types';

export interface PointerInput {
  /** `cancel` means that a second finger or the system took over the gesture. */
  readonly phase: 'down' | 'move' | 'up' | 'cancel';
  /** May lie outside the image. */
  readonly point: ImagePoint;
  /** Viewport units per image pixel. Hit margins are divided by it. */
  readonly scale: number;
}
