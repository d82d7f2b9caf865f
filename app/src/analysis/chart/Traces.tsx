import { plottedOf, stripsOf, type StripPlan } from '@rtd/core/analysis/chart/strips';
import type { Comparison, Overlay } from '@rtd/core/analysis/comparison';
import { uniq } from 'es-toolkit';
import { useMemo } from 'react';
import { useUnits } from '../../state/preferences';
import { Loaded } from '../../ui/Loaded';
import { Stack } from '../../ui/stacks';
import { useDetailed, useExactAtCursor, useOutlines, type Overlaid } from './longSession';
import { useScene } from './scene';
import { Strips } from './Strips';

interface TracesProps {
  plans: StripPlan[];
  showsDelta?: boolean;
  hasBand?: boolean;
}

/** Reads the channels and draws them. It fills its parent. */
export function Traces(props: TracesProps) {
  const wanted = uniq(props.plans.flatMap(({ channels }) => channels));
  const query = useOutlines(wanted);
  // The last ones stay, dimmed, until the next have been read.
  return (
    <Stack fill gap={0} aria-busy={query.isPlaceholderData} style={query.isPlaceholderData && { opacity: 0.5 }}>
    <Loaded query={query} what="traces">
      {(loaded) => <LoadedTraces {...props} loaded={loaded} />}
    </Loaded></Stack>
  );
}

/** The delta, where there is one, and each of the overlays, on the scene's axis and in the user's units. */
export function usePlotted(comparison: Comparison, overlays: Overlay[] | undefined) {
  const { axis, opened } = useScene();
  const zeroM = opened?.corner.startM;
  const units = useUnits();
  return useMemo(
    () => overlays && plottedOf(comparison, overlays, axis.kind, units, zeroM),
    [comparison, overlays, axis.kind, units, zeroM],
  );
}

function LoadedTraces({ loaded, plans, showsDelta = true, hasBand = false }: TracesProps & { loaded: Overlaid }) {
  const { comparison, overlays } = loaded;
  const exact = useExactAtCursor(loaded);
  const drawn = usePlotted(comparison, useDetailed(loaded))!;
  const read = usePlotted(comparison, exact === overlays ? undefined : exact);
  const strips = useMemo(() => stripsOf(drawn, plans, showsDelta), [drawn, plans, showsDelta]);
  return <Strips strips={strips} atCursor={read ? stripsOf(read, plans, showsDelta) : strips} hasBand={hasBand} />;
}
