import { countOf, formatLapTime, formatNumber } from '@rtd/core/channels/numbers';
import type { LapCheck } from '@rtd/core/race/officialLaps';
import { formatTimeOf } from '@rtd/core/timing/laps/lap';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/stacks';
import { Text } from '../ui/Text';

const MOST_LISTED = 3;

export function Check({ agrees, children }: { agrees: boolean; children: string }) {
  return (
    <Row align="flex-start">
      <Icon glyph={agrees ? CircleCheck : TriangleAlert} tone={agrees ? 'good' : 'warn'} size={18} />
      <Text kind="small" tone={agrees ? 'muted' : 'text'} fill>
        {children}
      </Text>
    </Row>
  );
}

function countWords({ official, shortBy }: NonNullable<LapCheck['count']>) {
  if (shortBy === 0) return `The official count, ${official}, has kept step with our laps.`;
  return shortBy > 0
    ? `The official count, ${official}, is ${countOf(shortBy, 'lap')} short of what we drove: a penalty, or a missed passing.`
    : `The official count, ${official}, has ${countOf(-shortBy, 'lap')} that we did not time.`;
}

/** The timekeeper's lap count and lap times against ours. */
export function LapChecks({ count, compared, usualMs, differing }: LapCheck) {
  const listed = differing
    .slice(-MOST_LISTED)
    .map(
      ({ lap, officialMs }) =>
        `Lap ${lap.number}: ours ${formatTimeOf(lap, lap.timeMs)}, official ${formatLapTime(officialMs)}.`,
    );
  return (
    <>
      {count && <Check agrees={count.shortBy === 0}>{countWords(count)}</Check>}
      {compared > 0 && (
        <Check agrees={differing.length === 0}>
          {differing.length === 0
            ? `Lap times agree on ${countOf(compared, 'lap')}, typically to ${formatNumber(Math.max(usualMs, 10) / 1000, 2)} s.`
            : [`Lap times differ on ${differing.length} of ${countOf(compared, 'lap')}.`, ...listed].join('\n')}
        </Check>
      )}
    </>
  );
}
