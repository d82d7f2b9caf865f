import { positionCallsPreference, speakFlagsPreference } from '@rtd/core/official/calls';
import { useLive } from '../state/live';
import { usePreference } from '../state/preferences';
import { Segmented } from '../ui/Segmented';
import { Toggle } from '../ui/Toggle';
import { MARSHALS_FIRST } from './wording';

const POSITION_CALLS = [
  { value: 'off', label: 'Never' },
  { value: 'changes', label: 'As it changes' },
  { value: 'laps', label: 'Every lap' },
] as const;

/** Only a car with a pit wall hears of flags and positions. */
export function OfficialCalls() {
  const [speaksFlags, setSpeaksFlags] = usePreference(speakFlagsPreference);
  const [calls, setCalls] = usePreference(positionCallsPreference);
  if (!useLive(({ wall }) => wall.team)) return null;
  return (
    <>
      <Segmented label="Spoken class position and gaps" options={POSITION_CALLS} value={calls} onChange={setCalls} />
      <Toggle label="Speak flags" help={MARSHALS_FIRST} value={speaksFlags} onChange={setSpeaksFlags} />
    </>
  );
}
