import type { Feature } from '../shell/feature';

export const diagnosticsFeature: Feature = {};
