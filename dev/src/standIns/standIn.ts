import { UserError } from '@rtd/core/base/errors';
import type { SourceKind } from '@rtd/core/sources/kinds';
import type { Pipe, PipeListener } from '../emulator/port.ts';
import type { Moment, World } from './world.ts';

/** What a device does for as long as one client is connected. */
export interface Behaviour {
  onMoment(moment: Moment): void;
  onBytes?(bytes: Uint8Array): void;
}

/** Sends after this much of the drive, and never ahead of what was sent before. */
export type Send = (bytes: Uint8Array | string, delayMs?: number) => void;

/** A device in the car with a power switch, for one client at a time. The first client begins the drive. */
export function createStandIn(world: World, kind: SourceKind, name: string, behave: (send: Send) => Behaviour) {
  let client: { send: Send; drop(): void } | undefined;
  let isOn = true;

  function connect(_link: unknown, listener: PipeListener): Pipe {
    if (!isOn || client) throw new UserError(`${name} is switched off or taken.`);
    const outbox: { dueMs: number; bytes: Uint8Array }[] = [];
    let nowMs = world.time.driveMsAt(world.time.nowMs());
    const send: Send = (bytes, delayMs = 0) => outbox.push({ dueMs: nowMs + delayMs, bytes: Buffer.from(bytes) });
    const behaviour = behave(send);
    const stopFollowing = world.onMoment((moment) => {
      nowMs = moment.driveMs;
      behaviour.onMoment(moment);
      while (outbox[0]?.dueMs <= nowMs) listener.onBytes(outbox.shift()!.bytes);
    });
    function close() {
      stopFollowing();
      outbox.length = 0;
      if (client?.send === send) client = undefined;
    }
    client = {
      send,
      drop() {
        close();
        listener.onClosed?.();
      },
    };
    world.time.beginDrive();
    return { write: (bytes) => behaviour.onBytes?.(Buffer.from(bytes)), close };
  }

  return {
    kind,
    name,
    connect,
    get isOn() {
      return isOn;
    },
    start: () => void (isOn = true),
    stop() {
      isOn = false;
      client?.drop();
    },
    sendRaw: (bytes: Uint8Array | string) => client?.send(bytes),
  };
}

export type StandIn = ReturnType<typeof createStandIn>;
