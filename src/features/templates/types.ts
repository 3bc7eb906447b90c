import type { Point, Size } from '../../core/geometry/types';

export type TemplateKind = 'interior' | 'exterior';

export interface TemplateRegion {
  readonly name: string;
  /** A grayscale PNG of the template's size. */
  readonly maskFileName: string;
  readonly albedoHex: string;
  /** Null unless the region is planar. `corners` are image pixels, clockwise from the top-left. */
  readonly perspective: { readonly corners: readonly Point[]; readonly physicalSize: Size } | null;
}

/** An entry of assets/templates/manifest.json. */
export interface Template extends Size {
  readonly id: string;
  readonly name: string;
  readonly kind: TemplateKind;
  readonly imageFileName: string;
  readonly regions: readonly TemplateRegion[];
}
