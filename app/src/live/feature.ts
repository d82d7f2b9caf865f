import type { Feature } from '../shell/feature';

export const liveFeature: Feature = {};
