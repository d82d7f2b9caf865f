import type { Feature } from '../shell/feature';

export const backgroundFeature: Feature = {};
