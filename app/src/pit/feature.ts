import type { Feature } from '../shell/feature';

export const pitFeature: Feature = {};
