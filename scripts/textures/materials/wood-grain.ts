import type { PiecePosition } from '../layouts';
import { computeFalloff, lerp, smoothstep } from '../math';
import { createNoise } from '../noise';

interface WoodGrain {
  /** Growth rings and pores: about 0 on average, and positive where the wood is dark and dense. */
  readonly figure: number;
  /** Broad streaks of color, standard normal. */
  readonly streak: number;
  /** Coverage of a knot, 0 to 1. */
  readonly knot: number;
}

const MEAN_LATEWOOD = 0.3;

/**
 * Flat-sawn boards that run along x. Each is a slightly slanted plane through concentric growth rings, which gives
 * arches near its center and straight grain at its edges. A board has a knot with `knotProbability`.
 */
export function createWoodGrain(
  tileSize: number,
  ringWidth: number,
  knotProbability: number,
): (position: PiecePosition) => WoodGrain {
  const sampleDrift = createNoise(tileSize, 110, { aspectRatio: 5, persistence: 0.33, octaveCount: 5 });
  const sampleRingSpacing = createNoise(tileSize, 16, { octaveCount: 2 });
  const sampleFibers = createNoise(tileSize, 5, { aspectRatio: 40, persistence: 1 });
  const samplePores = createNoise(tileSize, 2, { aspectRatio: 8 });
  const sampleStreaks = createNoise(tileSize, 55, { aspectRatio: 10, persistence: 0.66 });
  return ({ piece, localX, localY, width, height }) => {
    const knotDeltaX = localX - Math.cos(piece.angle) * width * 0.38;
    const knotDeltaY = localY - Math.sin(piece.offsetX) * height * 0.3;
    const knotRadius = 5 + 7 * piece.tone;
    const knotDistance =
      piece.wear < knotProbability ? Math.sqrt((knotDeltaX / 1.4) ** 2 + knotDeltaY ** 2) : Infinity;
    const knotInfluence =
      piece.wear < knotProbability
        ? computeFalloff(Math.sqrt((knotDeltaX / 2.6) ** 2 + knotDeltaY ** 2), knotRadius * 3)
        : 0;
    const deflectedY = localY - 0.9 * knotDeltaY * knotInfluence;

    const noiseX = localX + piece.offsetX;
    const drift = sampleDrift(noiseX, deflectedY + piece.offsetY);
    const noiseY = deflectedY + piece.offsetY + 2.5 * drift;
    const fibers = sampleFibers(noiseX, noiseY);
    const pores = samplePores(noiseX, noiseY);
    const pithY = deflectedY + 0.32 * height * piece.tiltY + 4 * drift;
    const pithDepth =
      62 + localX * 0.026 * Math.sign(piece.tiltX) + 3.5 * sampleDrift(noiseX + 700, noiseY + 300);
    const radius = Math.sqrt(pithY * pithY + pithDepth * pithDepth) + 7 * knotInfluence;
    const ringPosition =
      radius / ringWidth + 0.45 * sampleRingSpacing(radius, piece.offsetY) + 0.05 * (fibers + pores);
    const ringPhase = ringPosition - Math.floor(ringPosition);
    const latewood = smoothstep(ringPhase, 0.35, 0.85) * (1 - smoothstep(ringPhase, 0.8, 1));
    // Rings that cross the face steeply are finer than two pixels, and would alias at full contrast.
    const ringContrast = lerp(1, 0.4, smoothstep(Math.abs(pithY) / radius, 0.45, 0.9));
    return {
      figure:
        ringContrast * (latewood * (1 + 0.4 * pores) - MEAN_LATEWOOD) +
        0.2 * fibers +
        0.14 * pores +
        0.6 * knotInfluence,
      streak: sampleStreaks(noiseX, noiseY),
      knot:
        (1 - smoothstep(knotDistance + 1.2 * pores, knotRadius * 0.5, knotRadius * 1.3)) *
        (0.85 + 0.1 * fibers),
    };
  };
}
