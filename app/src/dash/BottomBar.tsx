import { NO_VALUE } from '@rtd/core/channels/numbers';
import { TIMING_CHANNELS } from '@rtd/core/timing/channels';
import { lapWordOn } from '@rtd/core/tracks/track';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useMeter } from '../instruments/meter';
import { useReading } from '../instruments/Reading';
import { Caption } from '../instruments/Tile';
import { useDriveLock } from '../navigation/driveLock';
import { useRouter } from '../navigation/routes';
import { usePitCells } from '../race/usePitCells';
import { useLive } from '../state/live';
import { Row, Stack } from '../ui/stacks';
import { themedStyles } from '../ui/theme';
import { fonts, space, type Tone } from '../ui/tokens';
import { Touch } from '../ui/Touch';
import { useWindowClass } from '../ui/useWindowClass';

export function BottomBar() {
  const { isHidden } = useMeter(TIMING_CHANNELS.predicted.name);
  const track = useLive(({ timing }) => timing.track);
  const isArmed = useLive(({ timing }) => timing.isArmed);
  return (
    <Row role="region" aria-label="Bottom bar" gap={0} style={useStyles().bar}>
      <Cell label={lapWordOn(track)} share={0.6} align="flex-start">
        <Live name={TIMING_CHANNELS.lapNumber.name} />
      </Cell>
      {isArmed ? (
        <Cell label="Clock" share={1.75} align="flex-start">
          <Value text="Armed" tone="good" />
        </Cell>
      ) : (
        <Cell label={isHidden ? 'Times hidden' : 'Predicted'} share={1.75} align="flex-start">
          {!isHidden && <Live name={TIMING_CHANNELS.predicted.name} />}
          <Live name={TIMING_CHANNELS.delta.name} isAside />
        </Cell>
      )}
      {!track?.finish && <PitCells />}
    </Row>
  );
}

/** They lead to the race screen, except at speed, where a stray touch must not leave the dash. */
function PitCells() {
  const { openScreen } = useRouter();
  const { isLocked } = useDriveLock();
  const most = useWindowClass().size === 'compact' ? 1 : 2;
  const cells = usePitCells()
    .slice(0, most)
    .reverse()
    .map(({ label, ...value }) => (
      <Cell key={label} label={label} share={1} align="flex-end">
        <Value {...value} />
      </Cell>
    ));
  const style = { flex: cells.length, flexDirection: 'row' } as const;
  if (isLocked) return <View style={style}>{cells}</View>;
  return (
    <Touch onPress={() => openScreen('Race')} hitSlop={{ top: space.m }} style={style}>
      {cells}
    </Touch>
  );
}

interface CellProps {
  label: string;
  /** Of the bar's width. Cells never resize, so nothing shifts as values change. */
  share: number;
  align: 'flex-start' | 'flex-end';
  children: ReactNode;
}

function Cell({ label, share, align, children }: CellProps) {
  const styles = useStyles();
  const { size, isShort } = useWindowClass();
  const shape = isShort || size === 'wide' ? [styles.oneLine, { justifyContent: align }] : { alignItems: align };
  return (
    <Stack role="group" aria-label={label} gap={0} style={[{ flex: share }, shape]}>
      <Caption kind="label">{label}</Caption>
      <Row align="baseline">{children}</Row>
    </Stack>
  );
}

function Value({ text, tone = 'text', size = 28 }: { text: string; tone?: Tone; size?: number }) {
  return (
    <Caption size={size} tone={text === NO_VALUE ? 'muted' : tone} style={{ fontFamily: fonts.bold }}>
      {text}
    </Caption>
  );
}

function Live({ name, isAside }: { name: string; isAside?: boolean }) {
  const reading = useReading(useMeter(name));
  return isAside && reading.text === NO_VALUE ? null : <Value {...reading} size={isAside ? 19 : undefined} />;
}

const useStyles = themedStyles((theme) => ({
  bar: { borderTopWidth: 1, borderColor: theme.line, paddingHorizontal: space.m, paddingVertical: 2 },
  oneLine: { flexDirection: 'row', alignItems: 'baseline', gap: space.s },
}));
