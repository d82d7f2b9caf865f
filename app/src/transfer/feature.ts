import type { Feature } from '../shell/feature';

export const transferFeature: Feature = {};
