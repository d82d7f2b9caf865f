import type { Feature } from '../shell/feature';

export const recordingFeature: Feature = {};
