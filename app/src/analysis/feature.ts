import type { Feature } from '../shell/feature';

export const analysisFeature: Feature = {};
