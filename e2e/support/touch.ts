import type { Page } from '@playwright/test';

import type { Point } from '../../src/core/geometry/types';

/** Sends one touch gesture. Each frame holds the page position of every finger. */
export async function sendTouchFrames(page: Page, frames: Point[][], beforeRelease?: () => Promise<unknown>) {
  const session = await page.context().newCDPSession(page);
  for (const [frameIndex, fingers] of frames.entries()) {
    const hasNewFinger = fingers.length > (frames[frameIndex - 1]?.length ?? 0);
    await session.send('Input.dispatchTouchEvent', {
      type: hasNewFinger ? 'touchStart' : 'touchMove',
      touchPoints: fingers.map(({ x, y }, id) => ({ x, y, id })),
    });
  }
  await beforeRelease?.();
  // A finger that lifts while moving starts a fling, and Chromium then drops the next tap.
  await page.waitForTimeout(150);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

function interpolatePath(points: Point[], stepsPerSegment: number): Point[] {
  const interpolated = points.slice(1).flatMap((end, index) =>
    Array.from({ length: stepsPerSegment }, (_, step) => {
      const start = points[index];
      const ratio = (step + 1) / stepsPerSegment;
      return { x: start.x + (end.x - start.x) * ratio, y: start.y + (end.y - start.y) * ratio };
    }),
  );
  return [points[0], ...interpolated];
}

/** Drags one finger through `points`, given in page coordinates. */
export function dragFinger(page: Page, points: Point[], beforeRelease?: () => Promise<unknown>) {
  const frames = interpolatePath(points, 4).map((point) => [point]);
  return sendTouchFrames(page, frames, beforeRelease);
}

/** Moves two fingers around `center` from `startDistance` to `endDistance` apart. */
export function pinchFingers(page: Page, center: Point, startDistance: number, endDistance: number) {
  const frameCount = 10;
  const frames = Array.from({ length: frameCount + 1 }, (_, frameIndex) => {
    const distance = startDistance + ((endDistance - startDistance) * frameIndex) / frameCount;
    return [-0.5, 0.5].map((side) => ({ x: center.x + side * distance, y: center.y }));
  });
  return sendTouchFrames(page, frames);
}
