/** The fractional parts of its multiples are evenly spread and aperiodic, so sampling at them does not alias. */
export const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;
