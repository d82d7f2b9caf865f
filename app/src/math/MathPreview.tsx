import { outlineOf, pyramidOf } from '@rtd/core/analysis/chart/thinning';
import { brokenAtGaps } from '@rtd/core/analysis/series';
import { summaryOf } from '@rtd/core/analysis/statistics';
import type { Recorded } from '@rtd/core/analysis/usualFormulas';
import { formatClock, formatNumber } from '@rtd/core/channels/numbers';
import { clockStep, padded } from '@rtd/core/channels/scale';
import type { LapValues } from '@rtd/core/math/lapChannels';
import { previewOf } from '@rtd/core/math/mathReader';
import { holdsTotal, type Step } from '@rtd/core/math/plan';
import { keepPreviousData } from '@tanstack/react-query';
import { clamp } from 'es-toolkit';
import { outlined, Shapes } from '../charts/marks';
import { XyChart } from '../charts/XyChart';
import { useStored } from '../state/stored';
import { Loaded } from '../ui/Loaded';
import { Text } from '../ui/Text';
import { useTheme } from '../ui/theme';

const LONGEST_MS = 10 * 60_000;

/** Recorded data to try a formula on. */
export interface PreviewSample extends Recorded {
  lapValues?: LapValues;
}

async function tryOut({ reader, lapValues, stretch: { sessionId, startMs, endMs } }: PreviewSample, step: Step) {
  const trace = await previewOf({ source: reader, lapValues }, sessionId, step, {
    fromMs: startMs,
    toMs: Math.min(endMs, startMs + LONGEST_MS),
  });
  const series = brokenAtGaps(trace);
  return { line: pyramidOf({ x: series.x.map((tMs) => (tMs - startMs) / 1000), y: series.y }), ...summaryOf(series) };
}

export function MathPreview({ sample, step }: { sample: PreviewSample; step: Step }) {
  const { accent } = useTheme();
  const query = useStored({
    queryKey: ['mathPreview', sample.stretch, step.channel.recipe],
    read: () => tryOut(sample, step),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const { units, precision } = step.channel;
  const format = (value: number) => formatNumber(value, clamp(precision || 0, 0, 6));
  return (
    <Loaded query={query} what="the preview">
      {({ line, min, mean, max }) =>
        min > max ? (
          <Text tone="muted">The formula gives no values here.</Text>
        ) : (
          <>
            <Text kind="small">
              {`Min ${format(min)}, mean ${format(mean)}, max ${format(max)} ${units}`.trim()}
              {holdsTotal(step) && ', counting from the start of this preview'}
            </Text>
            <XyChart
              label="Preview"
              across={{ from: 0, to: Math.min(sample.stretch.timeMs, LONGEST_MS) / 1000 }}
              up={padded({ from: min, to: max })}
              stepAcross={(atLeast) => clockStep(Math.max(1, atLeast))}
              formatAcross={(seconds) => formatClock(seconds * 1000)}
            >
              {(frame) => <Shapes shapes={[outlined(outlineOf(line, frame, 2), accent, 2)]} />}
            </XyChart>
          </>
        )
      }
    </Loaded>
  );
}
