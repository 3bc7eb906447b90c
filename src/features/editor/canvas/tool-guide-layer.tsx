import { Circle, Group, Line, Path } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { type DerivedValue, useDerivedValue } from 'react-native-reanimated';

import type { SelectionBarrier } from '../../../core/design/types';
import type { ImagePoint } from '../../../core/geometry/types';
import type { ViewTransform } from '../../../core/geometry/viewport';
import type { ToolGuide } from '../../../core/tools/types';
import { formatSvgPath } from './svg-path';

const GUIDE_COLOR = '#1A73E8';
const SHADOW_COLOR = 'rgba(0, 0, 0, 0.55)';
const STROKE_COLOR = 'rgba(26, 115, 232, 0.25)';

interface ToolGuideLayerProps {
  guide: ToolGuide;
  barriers: readonly SelectionBarrier[];
  viewTransform: DerivedValue<ViewTransform>;
  magnification?: number;
}

/** Skia nodes in image coordinates, whose lines and handles keep their size on screen at any zoom. */
export function ToolGuideLayer({
  guide,
  barriers,
  viewTransform,
  magnification = 1,
}: ToolGuideLayerProps): ReactElement {
  const { outline, stroke, handles = [], midpoints = [], selectedHandleIndex } = guide;
  const unit = useDerivedValue(() => 1 / (viewTransform.get().scale * magnification));
  const thinWidth = useDerivedValue(() => 1.5 * unit.get());
  const thickWidth = useDerivedValue(() => 3.5 * unit.get());
  const handleTransform = useDerivedValue(() => [{ scale: unit.get() }]);

  function renderHandle({ x, y }: ImagePoint, index: number, radius: number, color: string): ReactElement {
    return (
      <Group key={index} origin={{ x, y }} transform={handleTransform}>
        <Circle cx={x} cy={y} r={radius + 1} color={SHADOW_COLOR} />
        <Circle cx={x} cy={y} r={radius} color="white" />
        <Circle cx={x} cy={y} r={radius - 2} color={color} />
      </Group>
    );
  }

  return (
    <Group>
      <Group style="stroke" strokeCap="round" strokeJoin="round">
        {barriers.map(({ start, end }, index) => (
          <Line key={index} p1={start} p2={end} strokeWidth={thickWidth} color={GUIDE_COLOR} />
        ))}
        {stroke && (
          <Path
            path={formatSvgPath(stroke.points, false)}
            strokeWidth={2 * stroke.radius}
            color={STROKE_COLOR}
          />
        )}
        {outline && outline.points.length > 1 && (
          <Group>
            <Path
              path={formatSvgPath(outline.points, outline.isClosed)}
              strokeWidth={thickWidth}
              color={SHADOW_COLOR}
            />
            <Path
              path={formatSvgPath(outline.points, outline.isClosed)}
              strokeWidth={thinWidth}
              color="white"
            />
          </Group>
        )}
      </Group>
      {midpoints.map((point, index) => renderHandle(point, index, 3.5, 'white'))}
      {handles.map((point, index) =>
        renderHandle(point, index, 7, index === selectedHandleIndex ? GUIDE_COLOR : 'white'),
      )}
    </Group>
  );
}
