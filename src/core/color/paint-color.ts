import type { PaintColor } from './types';

/** The longest brand, name or code, in UTF-16 code units. */
export const MAX_PAINT_LABEL_LENGTH = 80;

export type PaintIdentity = Omit<PaintColor, 'hex'>;

/** Trims the fields of `identity` and omits the blank ones. */
export function createPaintColor(hex: string, identity: PaintIdentity): PaintColor {
  const name = identity.name?.trim();
  const brand = identity.brand?.trim();
  const code = identity.code?.trim();
  return { hex, ...(name && { name }), ...(brand && { brand }), ...(code && { code }) };
}

export function isSamePaint(first: PaintColor | null, second: PaintColor | null): boolean {
  return (
    first?.hex === second?.hex &&
    first?.name === second?.name &&
    first?.brand === second?.brand &&
    first?.code === second?.code
  );
}
