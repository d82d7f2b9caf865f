import type { Feature } from '../shell/feature';

export const connectionFeature: Feature = {};
