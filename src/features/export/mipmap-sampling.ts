import { FilterMode, MipmapMode } from '@shopify/react-native-skia';

/** Keeps an image from aliasing when a Canvas reduces it. */
export const MIPMAP_SAMPLING = { filter: FilterMode.Linear, mipmap: MipmapMode.Linear };
