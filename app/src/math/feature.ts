import type { Feature } from '../shell/feature';

export const mathFeature: Feature = {};
