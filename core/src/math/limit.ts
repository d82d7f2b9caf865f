import { z } from 'zod';
import { throwIfCancelled } from '../base/errors.ts';
import type { Channel } from '../channels/channel.ts';
import type { UnitChoice } from '../channels/display.ts';
import { STALE_AFTER_MS } from '../channels/readings.ts';
import type { Span } from '../channels/sample.ts';
import type { SampleReader } from '../sessions/session.ts';
import { checkDraft } from './draft.ts';
import { mathChannelSchema, type MathChannel } from './mathChannel.ts';
import { withMath, type LapAwareReader } from './mathReader.ts';
import { planProblem } from './plan.ts';

/** A formula that picks the moments which count: those at which it has a value other than 0. */
export const limitSchema = mathChannelSchema.pick({ formula: true, inputUnits: true });

export type Limit = z.infer<typeof limitSchema>;

/** No channel can have this name. */
const NAME = '"limit"';

const definitionOf = (limit: Limit): MathChannel => ({ ...limit, id: NAME, name: NAME, units: '', precision: 0 });

/** As it is typed. `channels` take in the math channels. */
export function checkLimit(typed: Limit, channels: readonly Channel[], choice: UnitChoice) {
  const { problems, faultAt, step, inputUnits } = checkDraft(definitionOf(typed), [], channels, choice);
  return { problem: problems.formula, faultAt, step, ready: step && { formula: typed.formula.trim(), inputUnits } };
}

/** Why a stored one cannot be worked out from these channels, if it cannot. */
export const problemWith = (limit: Limit, channels: readonly Channel[]) => planProblem(definitionOf(limit), channels);

/** It changes with all that changes what a limit lets through, which may read any of the math channels. */
export const keyOfLimit = (limit: Limit, channels: readonly Channel[]) =>
  JSON.stringify([limit, channels.flatMap(({ recipe }) => recipe ?? [])]);

export interface LimitedReader extends LapAwareReader {
  /** The values that these moments had, with NaN for those that do not count. The moments are in order. */
  keepCounted(sessionId: string, tMs: Float64Array, values: Float64Array): Promise<Float64Array>;
  everHolds(sessionId: string, span: Span, signal?: AbortSignal): Promise<boolean>;
}

export const isLimited = (reader: SampleReader): reader is LimitedReader => 'keepCounted' in reader;

/**
 * Its traces are NaN wherever the formula's latest value is 0, or it has none. Its blocks are whole, since they can
 * hold no gap: GPS is read through them.
 */
export function limitedTo(limit: Limit, reader: LapAwareReader): LimitedReader {
  const definitions = [definitionOf(limit)];
  const testing = withMath(reader, () => definitions, undefined, reader.lapValues);

  async function readTest(sessionId: string, { fromMs, toMs }: Span = {}) {
    const span = { fromMs: fromMs === undefined ? undefined : fromMs - STALE_AFTER_MS, toMs };
    const test = (await testing.traces(sessionId, [NAME], span)).at(0);
    return function keep(tMs: Float64Array, values: Float64Array) {
      let latest = 0;
      return values.map((value, index) => {
        if (!test) return NaN;
        while (test.tMs[latest + 1] <= tMs[index]) latest++;
        const ageMs = tMs[index] - test.tMs[latest];
        return ageMs >= 0 && ageMs <= STALE_AFTER_MS && test.values[latest] ? value : NaN;
      });
    };
  }

  return {
    lapValues: reader.lapValues,
    channels: (sessionId) => reader.channels(sessionId),
    blocks: (sessionId, span, names) => reader.blocks(sessionId, span, names),
    async traces(sessionId, names, span) {
      const [traces, keep] = await Promise.all([reader.traces(sessionId, names, span), readTest(sessionId, span)]);
      return traces.map((trace) => ({ ...trace, values: keep(trace.tMs, trace.values) }));
    },
    keepCounted: async (sessionId, tMs, values) =>
      tMs.length ? (await readTest(sessionId, { fromMs: tMs[0], toMs: tMs.at(-1) }))(tMs, values) : values,
    async everHolds(sessionId, span, signal) {
      for await (const { columns } of testing.blocks(sessionId, span, [NAME])) {
        throwIfCancelled(signal);
        if (columns.at(0)?.some(Boolean)) return true;
      }
      return false;
    },
  };
}
