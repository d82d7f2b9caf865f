import { UserError } from '@rtd/core/base/errors';
import type { Channel } from '@rtd/core/channels/channel';
import { batchOnWire, type Batch } from '@rtd/core/wall/wire/batch';
import type { Run } from '@rtd/core/wall/wire/downlink';
import { carStatusSchema, type CarStatus } from '@rtd/core/wall/wire/status';
import { momentSchema, type SessionOnWire } from '@rtd/core/wall/wire/uplink';
import type { Access } from '../access.ts';
import { keepLinksThroughRaces } from '../links.ts';
import { noteReceipt } from '../orders.ts';
import { NoRoom } from '../quota.ts';
import { noteEditsTaken } from '../race/editLog.ts';
import { dateOf } from '../race/raceEdits.ts';
import { mathListIdOf } from '../sessionShelf.ts';
import { checked, NO_CHANNELS, OUTSIDE_SPAN, type Desk, type Handlers } from './desk.ts';

/** The present, which only a car sends. */
export function liveHandlers(desk: Desk, car: Access & { carId: string }): Handlers {
  const { wall, quota, publish, withinLimit } = desk;
  const { carId } = car;
  const keepLinks = keepLinksThroughRaces(wall, car.teamId);
  const linkedMs = performance.now();
  let status: CarStatus | undefined;
  let run: Run | undefined;
  let unshelved: { session: SessionOnWire; channels: Channel[] } | undefined;
  let nextMs = 0;

  /** Tried again with each batch, since the team may have had no room for it. */
  async function shelveRun() {
    if (!unshelved) return;
    const shelf = await desk.open(unshelved.session, unshelved.channels);
    await shelf.moveTo(carId);
    await shelf.addChannelList(unshelved.channels);
    if (run?.math) await shelf.addChannelList(run.math.channels, run.math.channelListId);
    unshelved = undefined;
  }

  return {
    async run({ session, channels, math, fromMs }) {
      nextMs = fromMs;
      run = { sessionId: session?.id ?? null, ...desk.name(channels) };
      if (math) run.math = { ...math, channelListId: mathListIdOf(math.channels) };
      const json = withinLimit(run);
      unshelved = session ? { session, channels: run.channels } : undefined;
      await shelveRun().catch(passOverNoRoom);
      await wall.database.query('UPDATE cars SET run = $2 WHERE id = $1', [carId, json]);
      await publish({ type: 'run', carId, run });
    },

    async batch({ deltaMs, lateS, lacksPosition, math }, data) {
      if (!run) throw new UserError(NO_CHANNELS);
      const { sessionId, channelListId, channels } = run;
      const batch: Batch = {
        fromMs: nextMs,
        toMs: desk.unpack(data, channels, nextMs).tMs.at(-1)!,
        channelListId,
        data,
      };
      if (math && run.math) {
        const bytes = Buffer.from(math, 'base64');
        if (desk.unpack(bytes, run.math.channels, nextMs).tMs.at(-1)! > batch.toMs) throw new UserError(OUTSIDE_SPAN);
        batch.math = { channelListId: run.math.channelListId, data: math };
      }
      nextMs = checked(momentSchema, batch.toMs) + 1;
      await publish({ type: 'batch', carId, deltaMs, lateS, ...batchOnWire(batch) });
      if (!sessionId) return;
      await shelveRun()
        .then(() => desk.store(sessionId, batch, lacksPosition))
        .catch(passOverNoRoom);
    },

    async status({ changes, nowMs, sampleAgeMs }) {
      status = checked(carStatusSchema, { ...status, ...changes });
      const report = { status, nowMs, sampleAgeMs };
      await wall.database.query('UPDATE cars SET report = $2, reported_at = now() WHERE id = $1', [
        carId,
        withinLimit(report),
      ]);
      await publish({ type: 'report', carId, report });
      await keepLinks(report);
      await quota.refresh();
    },

    receipt: (receipt) => noteReceipt(wall, car, receipt),

    editsTaken: ({ lastEdit }) => noteEditsTaken(wall, car.teamId, carId, lastEdit),

    async date() {
      const linkedForMs = performance.now() - linkedMs;
      const utcMs = await dateOf(wall.database);
      return { utcMs, linkedUtcMs: Math.round(utcMs - linkedForMs) };
    },
  };
}

/** The present still reaches the wall. The car fills in what was not stored once there is room. */
function passOverNoRoom(error: unknown) {
  if (!(error instanceof NoRoom)) throw error;
}
