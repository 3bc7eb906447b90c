import * as fc from 'fast-check';

import { appendNameSuffix, createSafeFileName, getNextDesignName, validateName } from './names';

test.each(['👩‍👩‍👧 room', 'غرفة المعيشة', '\u200Fסלון', '../up/down\\', '<b>"=1+1"</b>', '__proto__'])(
  'validateName keeps %s as typed',
  (name) => {
    expect(validateName(`  ${name} `, 40)).toBe(name);
  },
);

test('validateName refuses blank and long names', () => {
  for (const name of ['', ' \t\n', '\u200B\u200F', '\uFFFC'])
    expect(() => validateName(name, 40)).toThrow('Enter a name.');
  expect(() => validateName('a'.repeat(41), 40)).toThrow('too long');
});

test('appendNameSuffix shortens a name without splitting a code point', () => {
  expect(appendNameSuffix('🏠'.repeat(10), ' copy', 8)).toBe('🏠🏠🏠 copy');
});

test('getNextDesignName never repeats a name', () => {
  expect([[], ['Kitchen'], ['Design 7', 'Hall']].map(getNextDesignName)).toEqual([
    'Design 1',
    'Design 2',
    'Design 8',
  ]);
});

test('createSafeFileName keeps letters and emoji, and gives one short path segment for any name', () => {
  expect(createSafeFileName('../Küche 🏠/سلام: 50%', 'jpg')).toBe('Küche 🏠 سلام 50.jpg');
  expect(createSafeFileName(' /.. ', 'jpg')).toBe('Design.jpg');
  const unit = fc.oneof(
    fc.constantFrom(...'./\\:%#? \0\u202E', '\uD83C'),
    fc.string({ unit: 'binary', maxLength: 9 }),
  );
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 80, size: 'max' }), (name) => {
      const fileName = createSafeFileName(name, 'jpg');
      expect(fileName).toMatch(/^[^./\\][^/\\]*\.jpg$/);
      expect(Buffer.byteLength(fileName)).toBeLessThan(255);
      expect(decodeURIComponent(new URL(`file:///${fileName}`).pathname)).toBe(`/${fileName}`);
    }),
  );
});
