import type { Feature } from '../shell/feature';

export const dashFeature: Feature = {};
