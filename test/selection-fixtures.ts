import { createRgbaImage } from './rgba-image-fixture';

const SCENE_SIZE = { width: 320, height: 240 };

const isInRectangle = (x, y, left, top, right, bottom) => x >= left && x < right && y >= top && y < bottom;
const scaleColor = (color, factor) => color.map((channel) => channel * factor);

/** Renders `getColor`, which takes scene coordinates, at `scale` pixels per unit with 1 level of noise. */
export function renderScene(getColor, scale = 1) {
  return createRgbaImage(SCENE_SIZE.width * scale, SCENE_SIZE.height * scale, (x, y) => {
    const noise = (Math.sin(x * 91.7 + y * y * 3.3 + x * y) * 9173) % 1;
    return getColor((x + 0.5) / scale, (y + 0.5) / scale).map((channel) => channel + noise);
  });
}

export const getCeilingY = (x) => 30 + x / 16;
export const isOnLeaf = (x, y) => ((x - 190) / 7) ** 2 + ((y - 110 + (x - 190)) / 22) ** 2 < 1;

/** A shaded back wall, a corner at x = 230, a picture, a leaf and a stool whose legs enclose a patch of wall. */
export function createRoom({ wallColor = [214, 200, 170], sideWallColor = scaleColor(wallColor, 0.9) } = {}) {
  return (x, y) => {
    if (y < getCeilingY(x)) return [238, 238, 236];
    if (isOnLeaf(x, y)) return [40, 110, 45];
    if (isInRectangle(x, y, 130, 150, 160, 205) && !isInRectangle(x, y, 134, 164, 156, 205))
      return [70, 40, 25];
    if (y >= 200) return [130, 90, 55];
    if (y >= 190) return [245, 245, 245];
    if (isInRectangle(x, y, 94, 74, 136, 106)) return [60, 110, 170];
    if (isInRectangle(x, y, 90, 70, 140, 110)) return [30, 30, 30];
    const shadow = 0.25 * Math.exp(-((x - 40) ** 2 + (y - 150) ** 2) / 900);
    return scaleColor(x < 230 ? wallColor : sideWallColor, 0.75 + x / 1200 - shadow);
  };
}

/** A house whose wall has the color `getWallColor(x, y)`, with a window, a roof, sky and a lawn. */
export function createHouse(getWallColor) {
  return (x, y) => {
    if (y >= 200) return [70, 120, 50];
    if (isInRectangle(x, y, 30, 40, 290, 80)) return [75, 72, 75];
    if (!isInRectangle(x, y, 40, 80, 280, 200)) return [165, 195, 235];
    if (isInRectangle(x, y, 145, 115, 175, 155)) return [40, 50, 65];
    if (isInRectangle(x, y, 140, 110, 180, 160)) return [245, 245, 245];
    return getWallColor(x, y);
  };
}

export const getSidingColor = (x, y) => scaleColor([215, 185, 120], y % 8 < 1 ? 0.55 : 1);

export function getBrickColor(x, y) {
  const row = Math.floor(y / 7);
  const shiftedX = x + 9 * row;
  if (y % 7 < 1 || shiftedX % 18 < 1) return [190, 182, 170];
  return scaleColor([160, 78, 58], 1 + 0.12 * Math.sin(row * 7.1 + Math.floor(shiftedX / 18) ** 2));
}

export const createTap = (x, y, operation = 'add') => ({ operation, points: [{ x, y }] });
