import type { Feature } from '../shell/feature';
import { ImportBanner, ImportOverlay } from './ImportStatus';

export const transferFeature: Feature = { Banner: ImportBanner, Overlay: ImportOverlay };
