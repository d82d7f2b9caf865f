import type { DropServices } from '../platform/ports/fileDrops';

export const logsServices = (): DropServices => ({});
