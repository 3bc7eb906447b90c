/** The strips of the fan deck on Home and in the app icon, each from dark to light. */
export const FAN_DECK_SHADES = [
  ['#2F3E55', '#5D7290', '#A5B6C8'],
  ['#4F6350', '#85977D', '#C3CDB9'],
  ['#B68A3C', '#D5B472', '#EDDDB6'],
  ['#A3573C', '#C98A6C', '#E7C5B1'],
  ['#6E2B34', '#A5666A', '#DAB3B1'],
];
