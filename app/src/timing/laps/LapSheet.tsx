import { nameOf } from '@rtd/core/analysis/stretch';
import type { LapCorrection } from '@rtd/core/engine/editing/editor';
import { rivalOf } from '@rtd/core/timing/laps/bests';
import { MOST_CONES } from '@rtd/core/timing/laps/edits';
import { formatTimeOf, holdsMoment, isRun, scoredMs, type Lap } from '@rtd/core/timing/laps/lap';
import { sessionLaps } from '@rtd/core/timing/laps/stored';
import { timedByInWords } from '@rtd/core/timing/laps/timedBy';
import { pinnedLapPreference } from '@rtd/core/timing/preferences';
import { capitalize, compact } from 'es-toolkit';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useRouter } from '../../navigation/routes';
import { useCockpit } from '../../state/contexts';
import { useLive } from '../../state/live';
import { usePreference } from '../../state/preferences';
import { documentsOf, useStored } from '../../state/stored';
import { useToasts } from '../../state/toasts';
import { Button, IconButton } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { Row, Stack } from '../../ui/stacks';
import { Text } from '../../ui/Text';
import { Toggle } from '../../ui/Toggle';
import { DriverSheet } from './DriverSheet';
import { lapNotes } from './lapNotes';

interface LapSheetProps {
  sessionId: string;
  lap: Lap;
  hideTimes?: boolean;
  onClose(): void;
}

const rivalName = (rival: Lap, { driver }: Lap) =>
  rival.driver && rival.driver !== driver ? `${rival.driver}’s best` : nameOf(rival);

/** Everything that can be said of one lap of any session. */
export function LapSheet({ sessionId, lap: opened, hideTimes, onClose }: LapSheetProps) {
  const { toast, toastFailure } = useToasts();
  const { openScreen } = useRouter();
  const { editor } = useCockpit();
  const stored = useStored(documentsOf(sessionLaps, sessionId)).data;
  // The disk runs a moment behind the session on the dash.
  const laps = useLive((state) => (state.timing.sessionId === sessionId ? state.timing.laps : stored)) ?? [];
  const lap = laps.find((each) => holdsMoment(each, opened.halfwayMs)) ?? opened;
  const [pin, setPin] = usePreference(pinnedLapPreference);
  const [isNaming, setNaming] = useState(false);
  // Counted here, since a second tap may come before the first is stored.
  const [cones, setCones] = useState(opened.cones);
  const name = capitalize(nameOf(lap));
  const timedBy = timedByInWords(lap);
  const rival = hideTimes ? undefined : rivalOf(lap, laps);
  const edit = (change: LapCorrection) => editor.editLap(sessionId, lap, change);

  function countCones(count: number) {
    setCones(count);
    edit({ cones: count }).catch((error) => {
      setCones(lap.cones);
      toastFailure(error);
    });
  }

  function compareWith({ number }: Lap) {
    onClose();
    openScreen('Lap', { sessionId, lap: String(lap.number), against: String(number) });
  }

  async function exclude(excluded: boolean) {
    await edit({ excluded });
    if (!excluded) return;
    onClose();
    toast(`${name} excluded.`, { action: { label: 'Undo', onPress: () => edit({ excluded: false }) } });
  }

  if (isNaming) {
    const title = `Who drove ${name.toLowerCase()}?`;
    return (
      <DriverSheet
        title={title}
        driver={lap.driver}
        onChange={(driver) => edit({ driver })}
        onClose={() => setNaming(false)}
      />
    );
  }
  return (
    <Sheet
      title={name}
      subtitle={compact([!hideTimes && formatTimeOf(lap, scoredMs(lap)), lapNotes(lap)]).join(' · ')}
      onClose={onClose}
      footer={
        rival && (
          <Button kind="filled" label={`Compare with ${rivalName(rival, lap)}`} onPress={() => compareWith(rival)} />
        )
      }
    >
      <Stack gap={0}>
        {timedBy ? <ListRow title="Timed by" detail={timedBy} /> : null}
        <ListRow title="Driver" detail={lap.driver ?? 'Not named'} onPress={() => setNaming(true)} />
        <ListRow
          title="Cones"
          detail="Each adds its penalty to the time."
          trailing={
            <Row>
              <IconButton
                label="One cone fewer"
                icon={Minus}
                tone="accent"
                disabled={cones === 0}
                repeats
                onPress={() => countCones(cones - 1)}
              />
              <Text kind="title" aria-live="polite">
                {cones}
              </Text>
              <IconButton
                label="One cone more"
                icon={Plus}
                tone="accent"
                disabled={cones === MOST_CONES}
                repeats
                onPress={() => countCones(cones + 1)}
              />
            </Row>
          }
        />
        {isRun(lap) && (
          <Toggle
            label="Did not finish"
            help="Off course, or a gate missed."
            value={lap.didNotFinish}
            onChange={(didNotFinish) => edit({ didNotFinish })}
          />
        )}
        {lap.distanceM > 0 && (
          <Toggle
            label="Pin as the reference"
            help="Every driver’s delta is measured against it."
            value={pin?.sessionId === sessionId && holdsMoment(lap, pin.atMs)}
            onChange={(isOn) => setPin(isOn ? { sessionId, atMs: lap.halfwayMs } : null)}
          />
        )}
        <Toggle
          label="Exclude"
          help="It stays in the list, but counts towards no best."
          value={lap.excluded}
          onChange={exclude}
        />
      </Stack>
    </Sheet>
  );
}
