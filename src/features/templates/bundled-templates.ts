import manifest from '../../../assets/templates/manifest.json';
import type { Template } from './types';

export const BUNDLED_TEMPLATES = manifest as readonly Template[];
