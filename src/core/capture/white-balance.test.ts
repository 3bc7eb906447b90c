import { convertHexToRgb, convertRgbToHex } from '../color/hex';
import { convertHexToLab, convertLinearToByte, LINEAR_BY_BYTE } from '../color/lab';
import { computeDeltaE2000 } from '../color/lab-difference';
import { applyWhiteBalance, isPlausibleWhite } from './white-balance';

const PAPER = '#EDEDED';

function applyLight(hex: string, gains: number[]) {
  const [red, green, blue] = convertHexToRgb(hex).map((value, index) =>
    convertLinearToByte(LINEAR_BY_BYTE[value] * gains[index]),
  );
  return convertRgbToHex([red, green, blue]);
}

test.each([
  ['a warm lamp', [1, 0.75, 0.4]],
  ['dim blue shade', [0.35, 0.42, 0.6]],
])('recovers colors photographed under %s', (_, gains) => {
  const whiteHex = applyLight(PAPER, gains);
  expect(isPlausibleWhite(whiteHex)).toBe(true);
  for (const hex of [PAPER, '#4A7C59', '#BC7257', '#2F3E55']) {
    const balanced = applyWhiteBalance(applyLight(hex, gains), whiteHex);
    expect(computeDeltaE2000(convertHexToLab(balanced), convertHexToLab(hex))).toBeLessThan(1);
  }
});

test('changes nothing for a bright neutral reference', () => {
  expect(applyWhiteBalance('#4A7C59', '#F8F8F8')).toBe('#4A7C59');
});

test.each(['#000000', '#303030', '#C03020', '#3A63B0'])('refuses %s as a white reference', (hex) => {
  expect(isPlausibleWhite(hex)).toBe(false);
});
