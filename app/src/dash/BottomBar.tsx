import { NO_VALUE } from '@rtd/core/channels/numbers';
import { TIMING_CHANNELS } from '@rtd/core/timing/channels';
import type { ReactNode } from 'react';
import { Row, Stack } from '../ui/layout';
import { useTheme } from '../ui/theme';
import { fonts, space, type Tone } from '../ui/tokens';
import { useWindowClass } from '../ui/useWindowClass';
import { useMeter } from './instruments/meter';
import { useReading } from './instruments/Reading';
import { Caption } from './instruments/Tile';

export function BottomBar() {
  const predicted = useMeter(TIMING_CHANNELS.predicted.name);
  const frame = { borderTopWidth: 1, borderColor: useTheme().line, paddingHorizontal: space.m, paddingVertical: 2 };
  return (
    <Row role="region" aria-label="Bottom bar" gap={0} style={frame}>
      <Cell label="Lap" share={0.55} align="flex-start">
        <Live name={TIMING_CHANNELS.lapNumber.name} />
      </Cell>
      <Cell label={predicted.isHidden ? 'Times hidden' : 'Predicted'} share={1.7} align="flex-start">
        {!predicted.isHidden && <Live name={predicted.channel.name} />}
        <Live name={TIMING_CHANNELS.delta.name} isAside />
      </Cell>
    </Row>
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
  const { size, isShort } = useWindowClass();
  const oneLine = { flexDirection: 'row', alignItems: 'baseline', justifyContent: align, gap: space.s } as const;
  return (
    <Stack
      role="group"
      aria-label={label}
      gap={0}
      align={align}
      style={[{ flex: share }, (isShort || size === 'wide') && oneLine]}
    >
      <Caption kind="label">{label}</Caption>
      <Row align="baseline">{children}</Row>
    </Stack>
  );
}

function Value({ text, tone, size = 28 }: { text: string; tone: Tone; size?: number }) {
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
