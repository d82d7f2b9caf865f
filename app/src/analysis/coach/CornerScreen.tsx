import type { Corner } from '@rtd/core/analysis/debrief/corners';
import type { SessionLap } from '@rtd/core/analysis/stretch';
import { formatLapTime } from '@rtd/core/channels/numbers';
import type { Coaching } from '@rtd/core/coach/coaching';
import type { Practice } from '@rtd/core/coach/practice';
import { lapsToShow } from '@rtd/core/coach/table';
import { describeLap, describePractice } from '@rtd/core/coach/wording';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useMemo, useState } from 'react';
import { useCoaching } from '../../coach/queries';
import { keyOf, useCoachRoutes } from '../../coach/routes';
import { TipWords } from '../../coach/TipCard';
import { Coached } from '../../coach/Tips';
import { useParams } from '../../navigation/routes';
import { IconButton } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { Select } from '../../ui/Select';
import { Row, Stack } from '../../ui/stacks';
import { useTheme } from '../../ui/theme';
import { useSlotTones } from '../chart/slots';
import { CornerPicture } from './CornerPicture';
import { PassesOfCorner } from './tables';
import { WithPractice } from './WithPractice';

const SLOT_NAMES = ['Lap', 'Against'];

export function CornerScreen() {
  const params = useParams<'Corner'>();
  return <WithPractice {...params}>{(practice) => <CornerOf practice={practice} {...params} />}</WithPractice>;
}

function CornerOf({ practice, corner: ordinal, shown }: { practice: Practice; corner: string; shown?: string }) {
  const { openCorner } = useCoachRoutes();
  const corners = useCoaching(practice).data?.study.corners ?? [];
  const corner = corners.find((each) => each.ordinal === Number(ordinal)) ?? corners.at(0);
  const step = (by: number) => corner && openCorner(practice, corners.at((corner.ordinal - 1 + by) % corners.length)!);
  return (
    <Screen
      title={corner?.name ?? 'Corner'}
      subtitle={describePractice(practice)}
      actions={
        <Row gap={0}>
          <IconButton label="Corner before" icon={ChevronLeft} tone="text" repeats onPress={() => step(-1)} />
          <IconButton label="Next corner" icon={ChevronRight} tone="text" repeats onPress={() => step(1)} />
        </Row>
      }
    >
      <Coached practice={practice}>
        {(coaching) => corner && <Evidence key={[ordinal, shown].join()} {...{ coaching, corner, shown }} />}
      </Coached>
    </Screen>
  );
}

function Evidence({ coaching, corner, shown }: { coaching: Coaching; corner: Corner; shown?: string }) {
  const [theme, tones] = [useTheme(), useSlotTones()];
  const [picked, setPicked] = useState([shown]);
  const laps = useMemo(() => [...coaching.own, ...coaching.modelLaps].map(({ lap }) => lap), [coaching]);
  const drawn = useMemo(
    () => lapsToShow(coaching, corner, ...picked.map((key) => laps.find((lap) => keyOf(lap) === key))),
    [coaching, corner, picked, laps],
  );
  /** A lap that is drawn already changes places. */
  const pick = (slot: number) => (lap: SessionLap) =>
    setPicked(drawn.map((other, at) => keyOf(at === slot ? lap : other === lap ? drawn[slot] : other)));
  const options = laps.map((value) => ({
    value,
    label: describeLap(value, coaching),
    detail: formatLapTime(value.timeMs),
  }));
  const tip = coaching.tips.find((each) => each.corner === corner);
  return (
    <>
      <Row wrap>
        {tip && (
          <Stack role="group" aria-label="Tip" gap={0} style={{ flexGrow: 3, flexShrink: 1, flexBasis: 300 }}>
            <TipWords tip={tip} coaching={coaching} />
          </Stack>
        )}
        <Row style={{ flexGrow: 1, flexShrink: 1, flexBasis: 320, maxWidth: 640 }}>
          {drawn.map((lap, slot) => (
            <Row key={slot} gap="xs" fill>
              <Stack style={{ width: 16, height: slot ? 1.5 : 3, backgroundColor: theme[tones[slot]] }} />
              <Select label={SLOT_NAMES[slot]} hideLabel fill options={options} value={lap} onChange={pick(slot)} />
            </Row>
          ))}
        </Row>
      </Row>
      <CornerPicture {...{ coaching, corner, drawn }} toM={tip?.span.to ?? corner.endM} />
      <PassesOfCorner {...{ coaching, corner, drawn }} onPress={pick(0)} />
    </>
  );
}
