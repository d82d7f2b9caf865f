import type { BackgroundServices } from '../platform/ports/background';

export const backgroundServices = (): BackgroundServices => ({});
