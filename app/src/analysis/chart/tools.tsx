import { axisPreference } from '@rtd/core/analysis/choices';
import { upperFirst } from 'es-toolkit';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Swap from 'lucide-react-native/icons/repeat-2';
import RulerDimensionLine from 'lucide-react-native/icons/ruler-dimension-line';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { CONTROL } from '../../panels/PanelView';
import { usePreference } from '../../state/preferences';
import { Button, IconButton } from '../../ui/Button';
import { touch } from '../../ui/tokens';
import { toggleSecondCursor, zoomAtCursor } from './keys';
import { useIsPlaying, useScene, useSecondCursor, useViewport } from './scene';

export function PlayButton() {
  const { playhead } = useScene();
  const isPlaying = useIsPlaying(playhead);
  return (
    <IconButton
      label={isPlaying ? 'Pause' : 'Play'}
      icon={isPlaying ? Pause : Play}
      tone="accent"
      style={CONTROL}
      onPress={() => playhead.isPlaying.set(!isPlaying)}
    />
  );
}

export function ZoomButtons() {
  const scene = useScene();
  const { viewport } = scene;
  const isZoomed = useViewport(viewport, viewport.isZoomed);
  const look = { tone: 'text', style: CONTROL } as const;
  return (
    <>
      <IconButton label="Zoom in" icon={ZoomIn} {...look} repeats onPress={() => zoomAtCursor(scene, 1)} />
      <IconButton label="Show all" icon={MoveHorizontal} {...look} disabled={!isZoomed} onPress={viewport.showAll} />
    </>
  );
}

function SecondCursorButton() {
  const scene = useScene();
  const isDown = useSecondCursor() !== undefined;
  return (
    <IconButton
      label={isDown ? 'Remove the second cursor' : 'Add a second cursor'}
      icon={RulerDimensionLine}
      tone={isDown ? 'warn' : 'text'}
      style={CONTROL}
      onPress={() => toggleSecondCursor(scene)}
    />
  );
}

/** Absent where there is only time to plot against. */
function AxisButton({ hasRoom }: { hasRoom: boolean }) {
  const { axis, comparison } = useScene();
  const [, setAxis] = usePreference(axisPreference);
  const other = axis.kind === 'time' ? 'distance' : 'time';
  const [label, onPress] = [`By ${axis.kind}. Change to ${other}`, () => setAxis(other)];
  if (comparison.aligned.length === 0) return null;
  return hasRoom ? (
    <Button
      kind="plain"
      icon={Swap}
      label={upperFirst(axis.kind)}
      aria-label={label}
      style={IN_BAR}
      onPress={onPress}
    />
  ) : (
    <IconButton label={label} icon={Swap} tone="text" style={CONTROL} onPress={onPress} />
  );
}

export function ChartTools({ hasRoom = false }: { hasRoom?: boolean }) {
  return (
    <>
      <PlayButton />
      <ZoomButtons />
      <SecondCursorButton />
      <AxisButton hasRoom={hasRoom} />
    </>
  );
}

export const IN_BAR = { minHeight: touch.least };
