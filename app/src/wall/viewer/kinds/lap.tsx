import { formatClock, formatDelta, formatLapTime } from '@rtd/core/channels/numbers';
import { clamp, sum } from 'es-toolkit';
import { View } from 'react-native';
import { Digits } from '../../../instruments/Digits';
import { Figure, FigurePanel } from '../../../instruments/Figure';
import { useLive } from '../../../state/live';
import { Slant } from '../../../ui/Chip';
import { RANK_TONES } from '../../../ui/rankTones';
import { Row, Stack } from '../../../ui/stacks';
import { useTheme } from '../../../ui/theme';
import type { CarPanelProps } from '../context';
import { useSectorRanks } from '../useSectorRanks';
import { ofCar, stateOf } from '../wallState';
import { GROWS, type WallPanel } from './kind';

export const lap: WallPanel = {
  title: 'Lap under way',
  detail: 'Its predicted time, delta and sectors',
  span: { columns: 8, rows: 4 },
  least: { width: 300, height: 128 },
  View: ({ subject: { car } }) => <LapUnderWay car={car} />,
};

const DELTA_BOX = { left: 0, top: 1, width: 132, height: 34 };

function LapUnderWay({ car }: CarPanelProps) {
  const { lap, reference, isDeltaInTenths } = useLive(stateOf(car)).status ?? {};
  const decimals = isDeltaInTenths ? 1 : 2;
  const deltaMs = useLive(
    ofCar(car, ({ deltaMs }) => deltaMs),
    Object.is,
  );
  const lapMs = useLive(
    ofCar(car, ({ isFresh, nowMs }) => (lap && isFresh ? Math.max(0, nowMs - lap.startMs) : NaN)),
    Object.is,
  );
  const predictedMs = (reference?.timeMs ?? NaN) + deltaMs;
  const hasPrediction = Number.isFinite(predictedMs);
  const against =
    reference && `${reference.driver ? `${reference.driver}’s ` : ''}${formatLapTime(reference.timeMs, decimals)}`;
  return (
    <FigurePanel
      title={lap ? `Lap ${lap.number}${hasPrediction ? ' · Predicted' : ''}` : 'No lap under way'}
      note={against ? `against ${against}` : undefined}
      footer={<Sectors car={car} lapMs={lapMs} />}
      style={GROWS}
    >
      <Row>
        <Stack fill>
          <Figure text={hasPrediction ? formatLapTime(predictedMs, decimals) : formatClock(lapMs)} />
        </Stack>
        {hasPrediction && (
          <View style={DELTA_BOX}>
            <Digits
              text={formatDelta(deltaMs, decimals)}
              box={DELTA_BOX}
              align="right"
              isItalic
              tone={deltaMs < 0 ? 'good' : 'bad'}
              key={lap?.number}
            />
          </View>
        )}
      </Row>
    </FigurePanel>
  );
}

/** Each is as wide as it is long in the reference lap, and takes its colour once it is complete. */
function Sectors({ car, lapMs }: CarPanelProps & { lapMs: number }) {
  const theme = useTheme();
  const ranks = useSectorRanks(car);
  const { lap, reference } = useLive(stateOf(car)).status ?? {};
  const lengthsMs = reference?.sectorMs.length ? reference.sectorMs : [reference?.timeMs ?? Infinity];
  const sectorMs = lapMs - sum(lap?.sectorMs ?? []);
  const done = lengthsMs.length > 1 ? ranks.length : 0;
  return (
    <Row gap={0}>
      {lengthsMs.map((lengthMs, sector) => {
        const fraction = sector < done ? 1 : sector === done ? clamp(sectorMs / lengthMs || 0, 0, 1) : 0;
        return (
          <View key={sector} style={{ flex: reference ? lengthMs : 1, height: 10 }}>
            <Slant colour={theme.line} />
            {fraction > 0.03 && (
              <View style={{ width: `${100 * fraction}%`, flex: 1 }}>
                <Slant colour={theme[sector < done ? RANK_TONES[ranks[sector]] : 'text']} />
              </View>
            )}
          </View>
        );
      })}
    </Row>
  );
}
