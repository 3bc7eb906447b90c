import type { TemplateScene } from './modeling/types';
import { BATHROOM } from './scenes/bathroom';
import { BEDROOM } from './scenes/bedroom';
import { COTTAGE } from './scenes/cottage';
import { KITCHEN } from './scenes/kitchen';
import { LIVING_ROOM } from './scenes/living-room';
import { MODERN_HOUSE } from './scenes/modern-house';
import { TOWNHOUSE } from './scenes/townhouse';
import { TWO_STORY_HOUSE } from './scenes/two-story-house';

/** In the order of the Template Picker. */
export const TEMPLATE_SCENES: readonly TemplateScene[] = [
  LIVING_ROOM,
  BEDROOM,
  KITCHEN,
  BATHROOM,
  TWO_STORY_HOUSE,
  MODERN_HOUSE,
  COTTAGE,
  TOWNHOUSE,
];
