import type { TransferServices } from './fileDrops';

export const transferServices = (): TransferServices => ({});
