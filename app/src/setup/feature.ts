import type { Feature } from '../shell/feature';

export const setupFeature: Feature = {};
