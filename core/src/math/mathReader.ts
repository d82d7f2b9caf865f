import { union } from 'es-toolkit';
import { perChannelList } from '../channels/channel.ts';
import { forEachSample, type SampleBlock, type Span, type Trace } from '../channels/sample.ts';
import type { SampleReader, SessionStore } from '../sessions/session.ts';
import { createEvaluator, type Evaluator } from './evaluator.ts';
import { noLapValue, type LapValue, type LapValues } from './lapChannels.ts';
import { mathChannelsPreference, type MathChannel } from './mathChannel.ts';
import { holdsTotal, inputNamesOf, lapKeysOf, planMath, type Step } from './plan.ts';
import { checkpointBefore, passingCheckpoints, type Checkpoints } from './totals.ts';

/** An evaluator, and the first moment of the samples that it must be given. */
interface Start {
  steps: readonly Step[];
  evaluator: Evaluator;
  fromMs?: number;
}

export interface LapAwareReader extends SampleReader {
  /** Without, formulas that read the lap's channels have no value. */
  lapValues?: LapValues;
}

export interface MathReader extends LapAwareReader {
  /** Early enough for a lap read alone to have the values that it has within the whole session. */
  startFor(sessionId: string, steps: readonly Step[], fromMs?: number): Promise<Start>;
}

export type MathOf = (sessionId: string) => readonly MathChannel[] | Promise<readonly MathChannel[]>;

/** Each session's own car's. */
export const storedMath =
  (sessions: SessionStore): MathOf =>
  async (sessionId) =>
    (await sessions.settingsOf(sessionId)).get(mathChannelsPreference);

/** Reads sessions as if their math channels had been recorded. In a math channel's trace, NaN marks a gap. */
export function withMath(
  source: SampleReader,
  definitionsOf: MathOf,
  checkpoints: Checkpoints = passingCheckpoints(),
  lapValues?: LapValues,
): MathReader {
  async function stepsOf(sessionId: string, names?: readonly string[]) {
    const isWanted = ({ name }: { name: string }) => names?.includes(name) ?? true;
    const definitions = await definitionsOf(sessionId);
    if (!definitions.some(isWanted)) return [];
    return planMath(definitions, await source.channels(sessionId)).filter(({ channel }) => isWanted(channel));
  }

  async function startFor(sessionId: string, steps: readonly Step[], wantedMs = -Infinity): Promise<Start> {
    const evaluator = createEvaluator(steps);
    const fromMs = wantedMs - Math.max(...steps.map((step) => (holdsTotal(step) ? 0 : step.memoryMs)));
    if (fromMs === -Infinity) return { steps, evaluator };
    if (!steps.some(holdsTotal)) return { steps, evaluator, fromMs };
    const totals = (await stepsOf(sessionId)).filter(holdsTotal);
    const { atMs, memory } = await checkpointBefore({ source, checkpoints, sessionId, steps: totals }, fromMs);
    evaluator.recall(memory);
    return { steps, evaluator, fromMs: atMs };
  }

  return {
    startFor,
    lapValues,

    async channels(sessionId) {
      const recorded = await source.channels(sessionId);
      return [...recorded, ...planMath(await definitionsOf(sessionId), recorded).map(({ channel }) => channel)];
    },

    async *blocks(sessionId, span, names) {
      const steps = await stepsOf(sessionId, names);
      if (steps.length === 0) return yield* source.blocks(sessionId, span, names);
      const start = await startFor(sessionId, steps, span?.fromMs);
      const extend = createExtender(start, names);
      const needed = names && union(names, inputNamesOf(steps) ?? []);
      for await (const block of source.blocks(sessionId, { ...span, fromMs: start.fromMs }, needed)) {
        const { channels, tMs, columns } = extend(block, await lapValueIn(block, sessionId, steps, lapValues));
        const first = tMs.findIndex((atMs) => atMs >= (span?.fromMs ?? -Infinity));
        if (first >= 0)
          yield { channels, tMs: tMs.subarray(first), columns: columns.map((all) => all.subarray(first)) };
      }
    },

    async traces(sessionId, names, span) {
      const steps = await stepsOf(sessionId, names);
      const start = steps.length > 0 && (await startFor(sessionId, steps, span?.fromMs));
      const traces = [
        ...(await source.traces(sessionId, names, span)),
        ...(start ? await mathTraces({ source, lapValues }, sessionId, start, span) : []),
      ];
      return names.flatMap((name) => traces.find(({ channel }) => channel.name === name) ?? []);
    },
  };
}

function lapValueIn({ tMs }: SampleBlock, sessionId: string, steps: readonly Step[], lapValues?: LapValues) {
  const keys = lapKeysOf(steps);
  return keys.length > 0 && lapValues ? lapValues(sessionId, { fromMs: tMs[0], toMs: tMs.at(-1)! }, keys) : noLapValue;
}

function createExtender({ steps, evaluator: { takeOnLap, results } }: Start, names?: readonly string[]) {
  const columnsIn = perChannelList((recorded) => {
    const kept = recorded.flatMap(({ name }, column) => (!names || names.includes(name) ? column : []));
    return { kept, channels: [...kept.map((column) => recorded[column]), ...steps.map(({ channel }) => channel)] };
  });
  return (block: SampleBlock, lapValue: LapValue): SampleBlock => {
    const added = steps.map(() => new Float64Array(block.tMs.length));
    let row = 0;
    forEachSample(block, (sample) => {
      takeOnLap(sample, lapValue);
      results.forEach(({ isNew, value }, index) => (added[index][row] = isNew ? value : NaN));
      row++;
    });
    const { kept, channels } = columnsIn(block.channels);
    return { channels, tMs: block.tMs, columns: [...kept.map((column) => block.columns[column]), ...added] };
  };
}

interface Recorded {
  source: SampleReader;
  lapValues?: LapValues;
}

async function mathTraces({ source, lapValues }: Recorded, sessionId: string, start: Start, span?: Span) {
  const { steps, evaluator, fromMs } = start;
  const found = steps.map(() => ({ tMs: [] as number[], values: [] as number[] }));
  for await (const block of source.blocks(sessionId, { ...span, fromMs }, inputNamesOf(steps))) {
    const lapValue = await lapValueIn(block, sessionId, steps, lapValues);
    forEachSample(block, (sample) => {
      evaluator.takeOnLap(sample, lapValue);
      if (sample.tMs < (span?.fromMs ?? -Infinity)) return;
      evaluator.results.forEach(({ isNew, value }, index) => {
        if (!isNew) return;
        found[index].tMs.push(sample.tMs);
        found[index].values.push(value);
      });
    });
  }
  return found.map(({ tMs, values }, index): Trace => {
    return { channel: steps[index].channel, tMs: Float64Array.from(tMs), values: Float64Array.from(values) };
  });
}

/** A formula that is still being typed, on this span alone: its totals count from the span's start. */
export async function previewOf(recorded: Recorded, sessionId: string, step: Step, span: Required<Span>) {
  const start = { steps: [step], evaluator: createEvaluator([step]), fromMs: span.fromMs };
  return (await mathTraces(recorded, sessionId, start, span))[0];
}
