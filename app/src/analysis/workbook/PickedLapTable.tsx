import type { Picks } from '@rtd/core/analysis/picks';
import { isSameStretch, type SessionLap } from '@rtd/core/analysis/stretch';
import { LapTable } from '../../timing/laps/LapTable';
import { useTheme } from '../../ui/theme';
import { useSlotTones } from '../chart/slots';

interface PickedLapTableProps {
  laps: readonly SessionLap[];
  picks: Picks;
  dense?: boolean;
  onPress(lap: SessionLap): unknown;
}

/** One session's laps, with those being compared in their colours. */
export function PickedLapTable({ laps, picks, dense, onPress }: PickedLapTableProps) {
  const theme = useTheme();
  const tones = useSlotTones();
  const sessionId = laps[0]?.sessionId;
  return (
    <LapTable
      laps={laps}
      dense={dense}
      colourOf={(lap) => theme[tones[picks.laps.findIndex((pick) => isSameStretch(pick, { ...lap, sessionId }))]]}
      onPress={(lap) => onPress({ ...lap, sessionId })}
    />
  );
}
