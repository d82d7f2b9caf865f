import { stripsOf } from '@rtd/core/analysis/chart/strips';
import { axisPreference, stripChannels, stripChannelsWithoutFix } from '@rtd/core/analysis/choices';
import type { Comparison, Overlay } from '@rtd/core/analysis/comparison';
import type { Channel } from '@rtd/core/channels/channel';
import { channelThatMeans } from '@rtd/core/channels/meanings';
import { upperFirst } from 'es-toolkit';
import ListPlus from 'lucide-react-native/icons/list-plus';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Swap from 'lucide-react-native/icons/repeat-2';
import SquareFunction from 'lucide-react-native/icons/square-function';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { MathSheet } from '../../math/MathSheet';
import { usePreference, useUnits } from '../../state/preferences';
import { Button, IconButton } from '../../ui/Button';
import { Loaded } from '../../ui/Loaded';
import { Panel } from '../../ui/Panel';
import { Segmented } from '../../ui/Segmented';
import { Row } from '../../ui/stacks';
import { space } from '../../ui/tokens';
import { ChannelsSheet, useChannelChoice } from '../chart/ChannelChoice';
import { zoomAtCursor } from '../chart/input';
import { useDetailed, useExactAtCursor, useOutlines, type Overlaid } from '../chart/longSession';
import { useViewport, useIsPlaying, useScene } from '../chart/scene';
import { Strips } from '../chart/Strips';

/** In a narrower window the tools shed their words. */
const ROOMY_FROM = 1200;

const AXES = [
  { value: 'distance', label: 'Distance' },
  { value: 'time', label: 'Time' },
] as const;

function useStripChoice() {
  const { channels, comparison } = useScene();
  const lacksFix = channelThatMeans(channels, 'latitude') && comparison.lines.length === 0;
  return useChannelChoice(lacksFix ? stripChannelsWithoutFix : stripChannels, channels);
}

export const Traces = () => <TracesOf channels={useStripChoice().chosen} />;

export function TracesOf({ channels }: { channels: Channel[] }) {
  return (
    <Panel fill gap={0} style={{ padding: 0, overflow: 'hidden' }}>
      <Loaded query={useOutlines(channels)} what="traces">
        {(loaded) => <LoadedTraces {...loaded} />}
      </Loaded>
    </Panel>
  );
}

function useStrips(comparison: Comparison, overlays: Overlay[] | undefined) {
  const {
    axis: { kind },
    opened,
  } = useScene();
  const zeroM = opened?.corner.startM;
  const units = useUnits();
  return useMemo(
    () => overlays && stripsOf(comparison, overlays, kind, units, zeroM),
    [comparison, overlays, kind, units, zeroM],
  );
}

function LoadedTraces(loaded: Overlaid) {
  const { comparison, overlays } = loaded;
  const exact = useExactAtCursor(loaded);
  const strips = useStrips(comparison, useDetailed(loaded))!;
  const atCursor = useStrips(comparison, exact === overlays ? undefined : exact);
  return <Strips strips={strips} atCursor={atCursor ?? strips} />;
}

export function TraceTools() {
  const scene = useScene();
  const { comparison, axis, viewport, playhead } = scene;
  const [, setAxis] = usePreference(axisPreference);
  const isPlaying = useIsPlaying(playhead);
  const hasRoom = useWindowDimensions().width >= ROOMY_FROM;
  const otherAxis = axis.kind === 'time' ? 'distance' : 'time';
  const isZoomed = useViewport(viewport, viewport.isZoomed);
  return (
    <Row gap={0} wrap justify="space-between">
      <Row gap={0}>
        <IconButton
          label={isPlaying ? 'Pause' : 'Play'}
          icon={isPlaying ? Pause : Play}
          tone="accent"
          onPress={() => playhead.isPlaying.set(!isPlaying)}
        />
        <IconButton label="Zoom in" icon={ZoomIn} tone="text" repeats onPress={() => zoomAtCursor(scene, 1)} />
        <IconButton
          label="Show all"
          icon={MoveHorizontal}
          tone="text"
          disabled={!isZoomed}
          onPress={viewport.showAll}
        />
        <ChannelsButton hasRoom={hasRoom} />
      </Row>
      {comparison.aligned.length > 0 &&
        (hasRoom ? (
          <Segmented label="Plot against" hideLabel options={AXES} value={axis.kind} onChange={setAxis} />
        ) : (
          <Button
            kind="plain"
            icon={Swap}
            label={upperFirst(axis.kind)}
            aria-label={`By ${axis.kind}. Change to ${otherAxis}`}
            onPress={() => setAxis(otherAxis)}
          />
        ))}
    </Row>
  );
}

function ChannelsButton({ hasRoom }: { hasRoom: boolean }) {
  const { recorded, comparison } = useScene();
  const choice = useStripChoice();
  const [sheet, setSheet] = useState<'channels' | 'math'>();
  const close = () => setSheet(undefined);
  const button = { label: 'Channels', icon: ListPlus, onPress: () => setSheet('channels') };
  return (
    <>
      {hasRoom ? (
        <Button kind="plain" {...button} style={{ marginRight: space.s }} />
      ) : (
        <IconButton tone="text" {...button} />
      )}
      {sheet === 'channels' && (
        <ChannelsSheet
          choice={choice}
          sessionId={comparison.stretches[0].sessionId}
          onClose={close}
          action={<Button label="New math channel" icon={SquareFunction} onPress={() => setSheet('math')} />}
        />
      )}
      {sheet === 'math' && (
        <MathSheet
          sample={{ reader: recorded, stretch: comparison.stretches[0] }}
          onSaved={(channel) => choice.choose([...choice.chosen, channel])}
          onClose={close}
        />
      )}
    </>
  );
}
