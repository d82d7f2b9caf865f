import { formatClock } from '@rtd/core/channels/numbers';
import { minutesSchema, racePreference } from '@rtd/core/race/rules';
import { parseClock } from '@rtd/core/race/stops/stopForm';
import { useState } from 'react';
import { useLive } from '../../state/live';
import { usePreference } from '../../state/preferences';
import { ConfirmButton } from '../../ui/ConfirmButton';
import { DraftSheet } from '../../ui/DraftSheet';
import { NumberField, TextField } from '../../ui/TextField';
import { useDesk, useRace } from '../terms/desk';

export function RaceClockSheet({ onClose }: { onClose(): void }) {
  const desk = useDesk();
  const raceClock = useRace(({ race }) => race);
  const [settings, setSettings] = usePreference(racePreference);
  const presentMin = raceClock ? (raceClock.endMs - raceClock.startMs) / 60_000 : settings.lengthMin;
  const [lengthMin, setLength] = useState(presentMin);
  const [gone, setGone] = useState('');
  const nowMs = useLive(desk.clock);
  const length = minutesSchema.safeParse(lengthMin);
  const goneError = gone.trim() && !(parseClock(gone) >= 0) ? 'Enter a time such as 12:30.' : undefined;

  async function start() {
    const startMs = gone.trim() ? desk.nowMs() - parseClock(gone) : (raceClock?.startMs ?? desk.nowMs());
    await Promise.all([
      desk.crew.setRaceClock({ startMs, endMs: startMs + 60_000 * (length.data ?? 0) }),
      setSettings({ ...settings, lengthMin }),
    ]);
  }

  const clearButton = (
    <ConfirmButton
      label="Clear"
      title="Clear the race clock?"
      detail="Stops, stints and laps are kept."
      action="Clear the clock"
      onConfirm={() => desk.crew.setRaceClock(null).then(onClose)}
    />
  );
  return (
    <DraftSheet
      title="Race clock"
      subtitle="Recording goes on to the flag, however long a stop takes."
      isChanged={lengthMin !== presentMin || gone !== ''}
      canSave={length.success && !goneError}
      saveLabel={raceClock ? 'Save' : 'Start'}
      actions={raceClock && clearButton}
      onSave={start}
      onClose={onClose}
    >
      <NumberField
        label="Race length"
        unit="min"
        value={lengthMin}
        onChange={setLength}
        error={lengthMin === null ? undefined : length.error?.issues[0].message}
        help={length.success ? formatClock(60_000 * length.data) : 'Eight hours are 480 minutes.'}
      />
      <TextField
        label="Time gone"
        placeholder={formatClock(raceClock ? nowMs - raceClock.startMs : 0)}
        value={gone}
        onChange={setGone}
        error={goneError}
        help="To match the official clock, if the race has already begun."
      />
    </DraftSheet>
  );
}
