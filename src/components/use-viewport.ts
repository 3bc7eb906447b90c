import type { Transforms3d } from '@shopify/react-native-skia';
import { type GestureTouchEvent, type PanGesture, usePanGesture } from 'react-native-gesture-handler';
import {
  type DerivedValue,
  type SharedValue,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { createViewportPoint, type Size, type ViewportPoint } from '../core/geometry/types';
import {
  type Camera,
  computeViewTransform,
  convertToImagePoint,
  moveCamera,
  type ViewTransform,
} from '../core/geometry/viewport';
import type { PointerInput } from '../core/tools/pointer';

interface ViewportOptions {
  /** Viewports that share one camera pan and zoom together. */
  camera: SharedValue<Camera>;
  imageSize: Size;
  viewportSize: Size;
  /** Receives one-finger input on the JavaScript thread. Without it, one finger pans. */
  onPointer?: (input: PointerInput) => void;
  /** Called on the JavaScript thread at the end of a pan or zoom. */
  onCameraSettle?: (camera: Camera) => void;
}

export interface Viewport {
  gesture: PanGesture;
  viewTransform: DerivedValue<ViewTransform>;
  /** For a Skia Group whose children are in image coordinates. */
  groupTransform: DerivedValue<Transforms3d>;
}

type Touch = GestureTouchEvent['changedTouches'][number];

function measureTouches(touches: readonly Touch[]): { center: ViewportPoint; span: number } {
  'worklet';
  const first = touches[0];
  const second = touches[1] ?? first;
  return {
    center: createViewportPoint((first.x + second.x) / 2, (first.y + second.y) / 2),
    span: Math.max(1, Math.hypot(first.x - second.x, first.y - second.y)),
  };
}

/** Pans and zooms on the UI thread, without a React render. A second finger cancels one-finger input. */
export function useViewport({
  camera,
  imageSize: { width, height },
  viewportSize,
  onPointer,
  onCameraSettle,
}: ViewportOptions): Viewport {
  const touches = useSharedValue<readonly Touch[]>([]);
  const isPointerActive = useSharedValue(false);
  const hasMovedCamera = useSharedValue(false);
  const viewTransform = useDerivedValue(() =>
    computeViewTransform(camera.get(), { width, height }, viewportSize),
  );
  const groupTransform = useDerivedValue<Transforms3d>(() => {
    const { x, y, scale } = viewTransform.get();
    return [{ translateX: x }, { translateY: y }, { scale }];
  });

  function emitPointer(phase: PointerInput['phase'], touch: Touch): void {
    'worklet';
    if (!onPointer || (phase !== 'down' && !isPointerActive.get())) return;
    isPointerActive.set(phase === 'down' || phase === 'move');
    const transform = viewTransform.get();
    const point = convertToImagePoint(createViewportPoint(touch.x, touch.y), transform);
    scheduleOnRN(onPointer, { phase, point, scale: transform.scale });
  }

  function removeTouches({ changedTouches }: GestureTouchEvent, phase: 'up' | 'cancel'): void {
    'worklet';
    emitPointer(phase, changedTouches[0]);
    touches.set(touches.get().filter(({ id }) => !changedTouches.some((touch) => touch.id === id)));
  }

  const gesture = usePanGesture({
    minDistance: 0,
    onTouchesDown: ({ changedTouches }) => {
      'worklet';
      const current = [...touches.get(), ...changedTouches];
      touches.set(current);
      emitPointer(current.length === 1 ? 'down' : 'cancel', current[0]);
    },
    onTouchesMove: ({ allTouches }) => {
      'worklet';
      const previous = touches.get();
      if (previous.length === 0) return;
      const current = previous.map((touch) => allTouches.find(({ id }) => id === touch.id) ?? touch);
      touches.set(current);
      if (isPointerActive.get()) {
        emitPointer('move', current[0]);
        return;
      }
      const from = measureTouches(previous);
      const to = measureTouches(current);
      const movement = { from: from.center, to: to.center, zoomFactor: to.span / from.span };
      camera.set(moveCamera(camera.get(), { width, height }, viewportSize, movement));
      hasMovedCamera.set(true);
    },
    onTouchesUp: (event) => {
      'worklet';
      removeTouches(event, 'up');
    },
    onTouchesCancel: (event) => {
      'worklet';
      removeTouches(event, 'cancel');
    },
    // The gesture can end before its last touch is reported as lifted.
    onFinalize: () => {
      'worklet';
      emitPointer('up', touches.get()[0]);
      touches.set([]);
      if (onCameraSettle && hasMovedCamera.get()) scheduleOnRN(onCameraSettle, camera.get());
      hasMovedCamera.set(false);
    },
  });

  return { gesture, viewTransform, groupTransform };
}
