export const LIGHT_PREVIEWS = ['photographed', 'daylight', 'warm-lamp', 'evening'] as const;

export type LightPreview = (typeof LIGHT_PREVIEWS)[number];

export const LIGHT_PREVIEW_LABELS: Readonly<Record<LightPreview, string>> = {
  photographed: 'As photographed',
  daylight: 'Daylight',
  'warm-lamp': 'Warm lamp',
  evening: 'Evening',
};
