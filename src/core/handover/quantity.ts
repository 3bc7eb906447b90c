import type { PainterBrief, WallMeasurement } from '../design/types';
import { LITERS_PER_GALLON, type UnitSystem } from './units';

/** Square meters per liter. */
const DEFAULT_COVERAGE: Readonly<Record<PainterBrief['location'], number>> = { interior: 10, exterior: 6 };
export const WASTE_PERCENT = 10;
/** Small cans cost more per liter. A can's price is taken as its volume plus this many liters. */
const CAN_OVERHEAD_LITERS = 1;
/** Relative. Keeps floating-point error from adding a can to an exact fit. */
const VOLUME_TOLERANCE = 1e-9;

interface CanSize {
  readonly label: string;
  readonly liters: number;
}

interface CanCount extends CanSize {
  readonly count: number;
}

/** Largest first. */
const CAN_SIZES: Readonly<Record<UnitSystem, readonly CanSize[]>> = {
  metric: [10, 5, 2.5, 1].map((liters) => ({ label: `${liters} L`, liters })),
  us: [
    { label: '5 gal', liters: 5 * LITERS_PER_GALLON },
    { label: '1 gal', liters: LITERS_PER_GALLON },
    { label: '1 qt', liters: LITERS_PER_GALLON / 4 },
  ],
};

export function getCoverage(brief: PainterBrief): number {
  return brief.coverageSquareMetersPerLiter ?? DEFAULT_COVERAGE[brief.location];
}

/**
 * Returns square meters, or null until both width and height are entered: zero stands for a blank field.
 * The result is not positive when the doors and windows fill the wall.
 */
export function computeNetArea(measurement: WallMeasurement | null, brief: PainterBrief): number | null {
  if (!measurement?.widthMeters || !measurement.heightMeters) return null;
  const { widthMeters, heightMeters, doorCount, windowCount } = measurement;
  return (
    widthMeters * heightMeters - doorCount * brief.doorSquareMeters - windowCount * brief.windowSquareMeters
  );
}

export function computeLiters(squareMeters: number, coatCount: number, brief: PainterBrief): number {
  return ((squareMeters * coatCount) / getCoverage(brief)) * (1 + WASTE_PERCENT / 100);
}

function estimatePrice(cans: readonly CanCount[]): number {
  return cans.reduce((sum, { count, liters }) => sum + count * (liters + CAN_OVERHEAD_LITERS), 0);
}

function findCheapestCans(liters: number, [size, ...smallerSizes]: readonly CanSize[]): CanCount[] {
  const count = Math.ceil(liters / size.liters);
  const roundedUpCans = [{ ...size, count }];
  if (smallerSizes.length === 0) return roundedUpCans;
  const mixedCans = [
    { ...size, count: count - 1 },
    ...findCheapestCans(liters - (count - 1) * size.liters, smallerSizes),
  ];
  return estimatePrice(mixedCans) < estimatePrice(roundedUpCans) ? mixedCans : roundedUpCans;
}

/** Returns cans that hold at least `liters`, which is positive, largest first. */
export function chooseCans(liters: number, unitSystem: UnitSystem): CanCount[] {
  return findCheapestCans(liters * (1 - VOLUME_TOLERANCE), CAN_SIZES[unitSystem]).filter(
    ({ count }) => count > 0,
  );
}
