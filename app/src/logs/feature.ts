import type { Feature } from '../navigation/feature';
import { ImportBanner, ImportOverlay } from './ImportStatus';

export const logsFeature: Feature = { Banner: ImportBanner, Overlay: ImportOverlay };
