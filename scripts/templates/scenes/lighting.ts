import type { AreaLight, Lighting, Triple } from '../modeling/types';

/** Hazy sun and a bright sky, so that a wall in shade still shows its color. */
export function createOutdoorLighting(sunDirection: Triple): Lighting {
  return {
    sunDirection,
    sunIrradiance: 3.2,
    sunDiameterDegrees: 0.9,
    ambientRadiance: 0.88,
    skyRadiance: 0.86,
    exposure: 1.04,
    areaLights: [],
  };
}

/** The outdoors is dimmed to the room's exposure, as in a blended photograph, and `areaLights` supply the daylight. */
export function createIndoorLighting(sunDirection: Triple, areaLights: readonly AreaLight[]): Lighting {
  return {
    sunDirection,
    sunIrradiance: 2.4,
    sunDiameterDegrees: 1.4,
    ambientRadiance: 2.8,
    skyRadiance: 1.5,
    exposure: 1,
    areaLights,
  };
}
