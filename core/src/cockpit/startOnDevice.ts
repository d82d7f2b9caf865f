import type { Clock } from '../base/clock.ts';
import { deriveLostResults } from '../engine/editing/lostResults.ts';
import type { Connection } from '../logger/connection.ts';
import type { Disk } from '../storage/disk.ts';
import { startOnDisk } from '../storage/keeper.ts';
import { startCockpit, type CockpitPorts } from './cockpit.ts';

/** The cockpit as the app starts it: on the device's own files, whatever state they are in. */
export async function startOnDevice(ports: CockpitPorts & { disk: Disk; clock: Clock }, connection?: Connection) {
  const { app, keeper } = await startOnDisk(ports, {
    start: (storage) => startCockpit(storage, ports, connection),
    deriveResults: (cockpit, sessionId) => deriveLostResults(cockpit, cockpit.editor, sessionId),
  });
  return { ...app, keeper };
}

export type DeviceCockpit = Awaited<ReturnType<typeof startOnDevice>>;
