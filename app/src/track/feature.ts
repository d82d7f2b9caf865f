import type { Feature } from '../shell/feature';

export const trackFeature: Feature = {};
