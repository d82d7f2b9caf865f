import type { Feature } from '../shell/feature';

export const alarmsFeature: Feature = {};
