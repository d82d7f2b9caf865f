import { raceEventsOf, type RaceEvents } from '@rtd/core/race/events';
import { driverBefore } from '@rtd/core/race/stints';
import { lapNumberAt, type PitStop } from '@rtd/core/race/stops/stop';
import { isFilled, readStopForm, stopFormOf, type StopForm } from '@rtd/core/race/stops/stopForm';
import type { Lap } from '@rtd/core/timing/laps/lap';
import { isEqual } from 'es-toolkit';
import User from 'lucide-react-native/icons/user';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { MeasureField } from '../../channels/MeasureField';
import { useLive } from '../../state/live';
import { defineShared } from '../../state/shared';
import { Button } from '../../ui/Button';
import { DraftSheet } from '../../ui/DraftSheet';
import { ListRow } from '../../ui/ListRow';
import { Divider, Row } from '../../ui/stacks';
import { TextField } from '../../ui/TextField';
import { Toggle } from '../../ui/Toggle';
import { DeskContext, useDesk, type RaceDesk } from '../terms/desk';
import { LITRES, MILLISECONDS } from '../terms/measures';
import { driverName } from '../terms/wording';
import { ChooseDriver } from './ChooseDriver';
import { useStopActions } from './useStopActions';

interface Subject extends RaceEvents {
  session: { id: string; startMs: number; endMs: number };
  stop: PitStop;
  /** A pit wall has several cars. */
  desk: RaceDesk;
  laps: readonly Lap[];
}

const edited = defineShared<Subject | null>('editedStop', null);

/** A session without an end is the one being recorded. */
export function useEditStop(session: { id: string; startMs: number; endMs?: number }) {
  const desk = useDesk();
  const dispatch = useDispatch();
  return async (stop: PitStop) => {
    const record = await desk.recordOf(session.id);
    dispatch(
      edited.set({
        ...raceEventsOf(record),
        laps: record.results.laps,
        stop,
        desk,
        session: { ...session, endMs: session.endMs ?? desk.nowMs() },
      }),
    );
  };
}

/** It stays open, with what has been typed, when the car leaves and the stop screen goes. */
export function StopSheet() {
  const subject = useLive(edited.get);
  return (
    subject && (
      <DeskContext value={subject.desk}>
        <StopFields key={subject.stop.id} {...subject} />
      </DeskContext>
    )
  );
}

function StopFields(subject: Subject) {
  const { session, stop, stops, laps } = subject;
  const { correctStop } = useDesk().editor;
  const { remove } = useStopActions(session.id);
  const dispatch = useDispatch();
  const close = () => dispatch(edited.set(null));
  const [form, setForm] = useState(() => stopFormOf(stop, subject));
  const [driver, setDriver] = useState<string | null>();
  const [isChoosing, setChoosing] = useState(false);
  const { errors, startMs, changes } = readStopForm(form, stop, subject);
  const lapNumber = lapNumberAt(laps, startMs);
  const isNew = !stops.some(({ id }) => id === stop.id);
  const wentOut =
    driver === undefined ? (driverBefore(subject.changes, (stop.endMs ?? Infinity) + 1)?.name ?? null) : driver;

  const field = <Key extends keyof StopForm>(key: Key) => ({
    value: form[key],
    error: errors[key],
    onChange: (value: StopForm[Key]) => setForm({ ...form, [key]: value }),
  });
  return (
    <DraftSheet
      title={isNew ? 'Add a stop' : `Stop on lap ${stop.lapNumber}`}
      isChanged={driver !== undefined || !isEqual(form, stopFormOf(stop, subject))}
      canSave={Object.keys(errors).length === 0}
      actions={!isNew && <Button kind="danger" label="Remove stop" onPress={() => remove(stop).then(close)} />}
      onSave={() => correctStop(session.id, stop, changes, driver)}
      onClose={close}
    >
      <MeasureField label="Fuel added" channel={LITRES} fill={false} {...field('addedL')} />
      <Toggle
        label="Filled to the top"
        help="Without a sensor, use per lap is worked out from one full tank to the next."
        value={isFilled(form)}
        onChange={field('isFull').onChange}
      />
      <Divider />
      <TextField
        label="Came in at"
        help={`From the start of the session. That is on lap ${lapNumber}.`}
        {...field('cameIn')}
      />
      {stop.endMs !== null && (
        <>
          <Row align="flex-start">
            <MeasureField
              label="In pit lane"
              help={stop.accuracy === 'exact' ? undefined : 'Not timed exactly. Enter it if you know.'}
              channel={MILLISECONDS}
              {...field('laneMs')}
            />
            <MeasureField label="Stationary" channel={MILLISECONDS} {...field('stationaryMs')} />
          </Row>
          <ListRow
            icon={User}
            title="Driver going out"
            detail={driverName(wentOut)}
            onPress={() => setChoosing(true)}
          />
        </>
      )}
      {isChoosing && (
        <ChooseDriver
          title="Driver going out"
          driver={wentOut}
          onChange={async (name) => setDriver(name)}
          onClose={() => setChoosing(false)}
        />
      )}
    </DraftSheet>
  );
}
