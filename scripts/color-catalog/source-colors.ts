import { lists, meta } from 'color-name-lists';

export interface NamedColor {
  readonly name: string;
  readonly hex: string;
}

/** Throws unless `color-name-lists` marks the list as CC0. */
export function readSourceColors(listKey: 'ridgway' | 'nbsIscc'): NamedColor[] {
  const { license } = meta[listKey];
  if (!license.startsWith('CC0'))
    throw new Error(`List "${listKey}" has license "${license}", expected CC0.`);
  return lists[listKey].map(({ name, hex }) => ({ name, hex: hex.toUpperCase() }));
}
