import { computeFalloff, smoothstep } from '../math';
import { createNoise } from '../noise';
import { type Material, parseColors, type TexelShader } from '../texel';
import { createVoronoiLayout, scatterSites } from '../voronoi-layout';

/** White marble. Its veins are two networks of healed fractures, the coarser `veinSpacing` apart. */
export function createMarble(tileSize: number, veinSpacing: number): TexelShader {
  const [groundColor, cloudColor, veinColor, goldColor] = parseColors(
    '#f0efec',
    '#c3c4c5',
    '#87888b',
    '#b3a183',
  );
  const [locateMajorCell, locateMinorCell] = [veinSpacing, veinSpacing / 2.8].map((spacing) =>
    createVoronoiLayout(tileSize, scatterSites(tileSize, spacing * 0.7, spacing * 1.4, 2.2), {
      aspectRatio: 2.2,
    }),
  );
  const sampleWarp = createNoise(tileSize, veinSpacing * 0.7, { persistence: 0.52 });
  const sampleStrength = createNoise(tileSize, veinSpacing * 0.6, { aspectRatio: 1.5, persistence: 0.5 });
  const sampleClouds = createNoise(tileSize, veinSpacing * 0.4, { aspectRatio: 1.6, persistence: 0.76 });
  const sampleCrystals = createNoise(tileSize, 26, { persistence: 0.8 });
  return (texel, x, y) => {
    // An integer shear turns the veins diagonal and keeps the period.
    const warpedX = x + veinSpacing * 0.08 * sampleWarp(y + tileSize / 3, x);
    const warpedY = x + y + veinSpacing * 0.11 * sampleWarp(x, y);
    const majorDistance = locateMajorCell(warpedX, warpedY).edgeDistance;
    const minorDistance = locateMinorCell(warpedX, warpedY).edgeDistance;
    const crystals = sampleCrystals(x, y);
    const clouds = sampleClouds(warpedX, warpedY);
    const majorStrength = smoothstep(sampleStrength(x, x + y), -2, 2.4);
    const halo = Math.exp(-majorDistance / (veinSpacing * 0.09)) * majorStrength;
    const minorStrength = smoothstep(sampleStrength(y, x) + 2 * halo, -0.6, 2);
    const veinWidth = (2.5 + 7 * majorStrength ** 2) * Math.exp(0.4 * clouds + 0.1 * crystals);

    texel.color.copy(groundColor);
    texel.mixColor(
      cloudColor,
      0.4 * smoothstep(clouds + 0.4 * crystals, -1, 2.8) + halo * (0.6 + 0.2 * crystals),
    );
    texel.mixColor(
      goldColor,
      0.3 * computeFalloff(majorDistance - veinWidth, 5) * smoothstep(-clouds, 0, 1.5) * majorStrength,
    );
    texel.mixColor(veinColor, computeFalloff(minorDistance, 3.2) * minorStrength * (0.45 + 0.15 * crystals));
    texel.mixColor(
      veinColor,
      computeFalloff(majorDistance, veinWidth) * majorStrength ** 0.8 * (0.52 + 0.13 * crystals),
    );
    texel.adjustBrightness(0.008 * crystals);
  };
}

export const MARBLE_SLAB: Material = (tileSize) => createMarble(tileSize, 320);
