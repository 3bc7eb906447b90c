import { extractFurnishingShades } from './furnishing-shades';
import { convertHexToRgb } from './hex';

function createImage(getPixelHex) {
  const pixels = Array.from({ length: 1600 }, (_, index) => [...convertHexToRgb(getPixelHex(index)), 255]);
  return { width: 40, height: 40, pixels: new Uint8Array(pixels.flat()) };
}

test('finds a small cushion and ignores the wall and the sky', () => {
  const image = createImage((index) => (index < 25 ? '#1F7F8B' : index < 400 ? '#A5CFF5' : '#D8D2C8'));
  expect(extractFurnishingShades(image)).toEqual(['#1F7F8B']);
});

test('a photo without colorful objects gives its own shades', () => {
  expect(extractFurnishingShades(createImage(() => '#D8D2C8'))).toEqual(['#D8D2C8']);
});
