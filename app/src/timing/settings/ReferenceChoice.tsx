import { formatTimeOf } from '@rtd/core/timing/laps/lap';
import { hideTimesPreference, pinnedLapPreference, referenceScopePreference } from '@rtd/core/timing/preferences';
import { lapWordOn } from '@rtd/core/tracks/track';
import { compact } from 'es-toolkit';
import { DateTime } from 'luxon';
import { useLive } from '../../state/live';
import { usePreference } from '../../state/preferences';
import { Button } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { Segmented } from '../../ui/Segmented';

const SCOPES = [
  { value: 'session', label: 'Session' },
  { value: 'day', label: 'Today' },
  { value: 'allTime', label: 'All time' },
] as const;

const whenOf = (utcMs: number | null) =>
  utcMs === null ? 'Undated' : DateTime.fromMillis(utcMs).toFormat('d LLL yyyy, HH:mm');

export function ReferenceChoice() {
  const reference = useLive(({ timing }) => timing.reference);
  const word = useLive(({ timing }) => lapWordOn(timing.track).toLowerCase());
  const [scope, setScope] = usePreference(referenceScopePreference);
  const [pin, setPin] = usePreference(pinnedLapPreference);
  const [hideTimes] = usePreference(hideTimesPreference);
  const pinDetail = reference?.isPinned
    ? 'It is used instead of the best.'
    : 'It waits for the same track, line and direction.';
  return (
    <>
      <Segmented
        label="Measure the delta against the best of"
        help="For this layout, direction, car and driver, and dry or wet."
        options={SCOPES}
        value={scope}
        onChange={setScope}
      />
      {reference && (
        <ListRow
          title={compact([
            `In use: ${word} ${reference.number}`,
            !hideTimes && formatTimeOf(reference, reference.timeMs),
          ]).join(', ')}
          detail={compact([reference.driver, whenOf(reference.utcMs)]).join(' · ')}
        />
      )}
      <ListRow
        title={pin ? `A ${word} is pinned` : `No ${word} is pinned`}
        detail={pin ? pinDetail : `To chase one ${word}, such as a faster driver’s, tap it in any list and pin it.`}
        trailing={pin && <Button label="Unpin" onPress={() => setPin(null)} />}
      />
    </>
  );
}
