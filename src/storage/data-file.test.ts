import * as fc from 'fast-check';
import { z } from 'zod';

import { decodeDataFile, encodeDataFile } from './data-file';
import type { Migration } from './migrations';

const NAMES_FILE = { kind: 'catalog', schema: z.array(z.string()) } as const;
const appendName = (name: string) => (data: unknown) => [...(data as string[]), name];
const MIGRATIONS: Migration[] = [
  { catalog: appendName('2') },
  { design: appendName('other kind') },
  { catalog: appendName('4') },
];

test('any text survives encoding, and any truncation or changed bit is detected', () => {
  fc.assert(
    fc.property(fc.array(fc.string({ unit: 'binary' })), fc.nat(), (names, seed) => {
      const bytes = encodeDataFile(names);
      expect(decodeDataFile(NAMES_FILE, bytes).data).toEqual(names);
      const index = seed % bytes.length;
      expect(decodeDataFile(NAMES_FILE, bytes.subarray(0, index)).status).toBe('damaged');
      bytes[index] ^= 1 << (seed % 8);
      expect(decodeDataFile(NAMES_FILE, bytes).status).toBe('damaged');
    }),
  );
});

test('data that does not match the schema is damaged', () => {
  expect(decodeDataFile(NAMES_FILE, encodeDataFile([1])).status).toBe('damaged');
});

test('a file passes through the later migrations of its kind, in order', () => {
  const decodeVersion = (version: number) =>
    decodeDataFile(NAMES_FILE, encodeDataFile([], MIGRATIONS.slice(0, version - 1)), MIGRATIONS).data;
  expect([1, 2, 3, 4].map(decodeVersion)).toEqual([['2', '4'], ['4'], ['4'], []]);
});

test('a file of a later version is reported without being validated', () => {
  expect(decodeDataFile(NAMES_FILE, encodeDataFile({}, MIGRATIONS), []).status).toBe('newer-format');
});
