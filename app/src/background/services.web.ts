import type { BackgroundServices } from './background';

export const backgroundServices = (): BackgroundServices => ({});
