import { UserError } from '@rtd/core/base/errors';
import type { UplinkMessage } from '@rtd/core/wall/wire/uplink';
import type { Access } from '../access.ts';
import type { Wall } from '../context.ts';
import type { Quota } from '../quota.ts';
import { createDesk, type Handlers } from './desk.ts';
import { libraryHandlers } from './library.ts';
import { liveHandlers } from './live.ts';
import { recordHandlers } from './record.ts';

/** Checks, stores and relays what a car, or a device of the team's library, sends on one socket. */
export function createIntake(
  wall: Wall,
  member: Access,
  quota: Quota,
  charge: (bytes: number) => void,
  more?: Handlers,
) {
  const desk = createDesk(wall, member, quota, charge);
  const { carId } = member;
  const handlers: Handlers = {
    ...more,
    ...recordHandlers(desk),
    ...(carId ? liveHandlers(desk, { ...member, carId }) : libraryHandlers(desk)),
  };
  return async function take(message: UplinkMessage, payload: Uint8Array) {
    const handle = handlers[message.type];
    if (!handle) throw new UserError(`A ${member.role} cannot ask for that.`);
    return handle(message as never, payload);
  };
}
