import { union } from 'es-toolkit';
import { perChannelList } from '../channels/channel.ts';
import { forEachSample, type SampleBlock, type Span, type Trace } from '../channels/sample.ts';
import type { SampleReader } from '../sessions/session.ts';
import { createEvaluator } from './evaluator.ts';
import type { MathChannel } from './mathChannel.ts';
import { planMath, recordedInputsOf, type Step } from './plan.ts';

/** Reads sessions as if their math channels had been recorded. In a math channel's trace, NaN marks a gap. */
export function withMath(source: SampleReader, definitions: () => readonly MathChannel[]): SampleReader {
  async function stepsOf(sessionId: string, names?: readonly string[]) {
    const isWanted = ({ name }: { name: string }) => names?.includes(name) ?? true;
    if (!definitions().some(isWanted)) return [];
    return planMath(definitions(), await source.channels(sessionId)).filter(({ channel }) => isWanted(channel));
  }

  return {
    async channels(sessionId) {
      const recorded = await source.channels(sessionId);
      return [...recorded, ...planMath(definitions(), recorded).map(({ channel }) => channel)];
    },

    async *blocks(sessionId, span, names) {
      const steps = await stepsOf(sessionId, names);
      if (steps.length === 0) return yield* source.blocks(sessionId, span, names);
      const extend = createExtender(steps, names);
      const needed = names && union(names, inputNamesOf(steps));
      for await (const block of source.blocks(sessionId, withRunUp(span, steps), needed)) {
        const { channels, tMs, columns } = extend(block);
        const first = tMs.findIndex((atMs) => atMs >= (span?.fromMs ?? -Infinity));
        if (first >= 0)
          yield { channels, tMs: tMs.subarray(first), columns: columns.map((all) => all.subarray(first)) };
      }
    },

    async traces(sessionId, names, span) {
      const steps = await stepsOf(sessionId, names);
      const traces = [
        ...(await source.traces(sessionId, names, span)),
        ...(steps.length ? await mathTraces(source, sessionId, steps, span) : []),
      ];
      return names.flatMap((name) => traces.find(({ channel }) => channel.name === name) ?? []);
    },
  };
}

const inputNamesOf = (steps: readonly Step[]) => recordedInputsOf(steps).map(({ name }) => name);

/** Starts early enough for a lap read alone to have the values that it has within the whole session. */
function withRunUp(span: Span | undefined, steps: readonly Step[]): Span {
  const fromMs = (span?.fromMs ?? -Infinity) - Math.max(...steps.map(({ memoryMs }) => memoryMs));
  return { ...span, fromMs: Number.isFinite(fromMs) ? fromMs : undefined };
}

function createExtender(steps: readonly Step[], names?: readonly string[]) {
  const { take, results } = createEvaluator(steps);
  const columnsIn = perChannelList((recorded) => {
    const kept = recorded.flatMap(({ name }, column) => (!names || names.includes(name) ? column : []));
    return { kept, channels: [...kept.map((column) => recorded[column]), ...steps.map(({ channel }) => channel)] };
  });
  return (block: SampleBlock): SampleBlock => {
    const added = steps.map(() => new Float64Array(block.tMs.length));
    let row = 0;
    forEachSample(block, (sample) => {
      take(sample);
      results.forEach(({ isNew, value }, index) => (added[index][row] = isNew ? value : NaN));
      row++;
    });
    const { kept, channels } = columnsIn(block.channels);
    return { channels, tMs: block.tMs, columns: [...kept.map((column) => block.columns[column]), ...added] };
  };
}

export async function mathTraces(source: SampleReader, sessionId: string, steps: readonly Step[], span?: Span) {
  const { take, results } = createEvaluator(steps);
  const found = steps.map(() => ({ tMs: [] as number[], values: [] as number[] }));
  const inputs = inputNamesOf(steps);
  // A constant reads no channel, and has a value wherever any channel does.
  for await (const block of source.blocks(sessionId, withRunUp(span, steps), inputs.length ? inputs : undefined)) {
    forEachSample(block, (sample) => {
      take(sample);
      if (sample.tMs < (span?.fromMs ?? -Infinity)) return;
      results.forEach(({ isNew, value }, index) => {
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
