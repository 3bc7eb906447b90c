import { describeColor, formatColorDetails } from './describe-color';
import { estimateLightReflectance } from './light-reflectance';

test.each([
  [{ hex: '#4A7C59', name: 'Moss', brand: 'Acme', code: 'A-1' }, 'Moss', 'Acme · A-1 · #4A7C59'],
  [{ hex: '#4A7C59', code: 'A-1' }, 'A-1', '#4A7C59'],
  [{ hex: '#4A7C59' }, 'Green', '#4A7C59'],
  [{ hex: '#F1ECE0' }, 'Warm white', '#F1ECE0'],
  [{ hex: '#2F3E55' }, 'Muted dark blue', '#2F3E55'],
  [{ hex: '#FF0000' }, 'Bright red', '#FF0000'],
  [{ hex: '#000000' }, 'Black', '#000000'],
])('describes %j', (color, expectedName, expectedDetails) => {
  expect([describeColor(color), formatColorDetails(color)]).toEqual([expectedName, expectedDetails]);
});

test('black, middle gray and white reflect 0, 18 and 100 percent', () => {
  expect(['#000000', '#777777', '#FFFFFF'].map(estimateLightReflectance)).toEqual([0, 18, 100]);
});
