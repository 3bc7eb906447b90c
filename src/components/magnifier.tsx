import { Circle, Group, Path } from '@shopify/react-native-skia';
import type { ReactElement, ReactNode } from 'react';

import { clampValue } from '../core/clamp';
import type { ImagePoint, Size, ViewportPoint } from '../core/geometry/types';

const LENS_RADIUS = 52;
const LENS_MARGIN = 8;
/** From the finger to the lens center. */
const LENS_OFFSET = LENS_RADIUS + 44;
const LENS_CLIP = {
  rect: { x: -LENS_RADIUS, y: -LENS_RADIUS, width: 2 * LENS_RADIUS, height: 2 * LENS_RADIUS },
  rx: LENS_RADIUS,
  ry: LENS_RADIUS,
};
const CROSSHAIR_PATH = 'M-11 0H-3M3 0H11M0 -11V-3M0 3V11';

interface MagnifierProps {
  fingerPosition: ViewportPoint;
  viewportSize: Size;
  /** The position shown under the crosshair. */
  focus: ImagePoint;
  /** Viewport units per image pixel inside the lens. */
  scale: number;
  /** Skia nodes in image coordinates. */
  children: ReactNode;
}

/** A lens beside the finger. It is a Skia node, to be drawn in viewport coordinates. */
export function Magnifier({
  fingerPosition,
  viewportSize,
  focus,
  scale,
  children,
}: MagnifierProps): ReactElement {
  const inset = LENS_RADIUS + LENS_MARGIN;
  const fitsAbove = fingerPosition.y - LENS_OFFSET >= inset;
  const sideOffset = fingerPosition.x > viewportSize.width / 2 ? -LENS_OFFSET : LENS_OFFSET;
  const x = clampValue(fingerPosition.x + (fitsAbove ? 0 : sideOffset), inset, viewportSize.width - inset);
  const y = Math.max(inset, fingerPosition.y - LENS_OFFSET);
  return (
    <Group transform={[{ translateX: x }, { translateY: y }]}>
      <Circle cx={0} cy={0} r={LENS_RADIUS + 3} color="rgba(0, 0, 0, 0.45)" />
      <Circle cx={0} cy={0} r={LENS_RADIUS + 2} color="white" />
      <Group clip={LENS_CLIP}>
        <Group transform={[{ scale }, { translateX: -focus.x }, { translateY: -focus.y }]}>{children}</Group>
      </Group>
      <Path path={CROSSHAIR_PATH} style="stroke" strokeWidth={3} color="white" />
      <Path path={CROSSHAIR_PATH} style="stroke" strokeWidth={1} color="black" />
    </Group>
  );
}
