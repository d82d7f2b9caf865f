import { formatClock } from '@rtd/core/channels/numbers';
import { PIT_CHANNELS } from '@rtd/core/race/channels';
import { racePreference } from '@rtd/core/race/rules';
import { useLive } from '../state/live';
import { usePreference } from '../state/preferences';
import type { Tone } from '../ui/tokens';
import { stintTone } from './terms/wording';

const useClock = ({ name }: { name: string }) => useLive(({ latest }) => formatClock(latest[name] ?? NaN));

/** For the bottom bar, the most important first. While a stop runs, `PitBar` takes the bar's place. */
export function usePitCells(): { label: string; text: string; tone?: Tone }[] {
  const [{ stintLimitMin, stintWarningMin }] = usePreference(racePreference);
  const isRacing = useLive(({ race }) => race.race !== null) || stintLimitMin !== null;
  const tone = useLive(({ latest }) => stintTone(latest[PIT_CHANNELS.stintLeft.name] ?? NaN, stintWarningMin));
  const lastStop = { label: 'Last pit', text: useClock(PIT_CHANNELS.lastStop) };
  const stint = { label: 'Stint', text: useClock(PIT_CHANNELS.stint), tone };
  return !isRacing ? [lastStop] : tone ? [stint, lastStop] : [lastStop, stint];
}
