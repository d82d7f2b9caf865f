import { NO_EXTRAS } from '@rtd/core/sharing/file/outsiders';
import { sessionFileOf } from '@rtd/core/sharing/file/writeFile';
import { useState } from 'react';
import { useCockpit, useServices } from '../../state/contexts';
import { ExtentChoice, LapChoices } from '../../timing/laps/LapChoices';
import { Segmented } from '../../ui/Segmented';
import { Stack } from '../../ui/stacks';
import { useJob } from '../../ui/useJob';
import { ExtrasChoice } from '../ExtrasChoice';
import { handingOver } from '../handOver';
import { ShareFrame, type Sharing } from '../ShareFrame';

const AUDIENCES = [
  { value: false, label: 'Someone else' },
  { value: true, label: 'Me or my team' },
];

export function FileSheet({ session, laps, lapNumbers, onClose }: Sharing) {
  const cockpit = useCockpit();
  const { files } = useServices();
  const { progress, run } = useJob();
  const [isForTeam, setForTeam] = useState(false);
  const [extras, setExtras] = useState(NO_EXTRAS);
  const [isByLap, setByLap] = useState(false);
  const [chosen, setChosen] = useState(lapNumbers);

  async function save() {
    const choice = { audience: isForTeam ? ('team' as const) : extras, lapNumbers: isByLap ? chosen : undefined };
    await run((job) => files.save(sessionFileOf(cockpit, session, choice, job)));
    onClose();
  }

  const choices = (
    <Stack gap="m">
      <Segmented
        label="For"
        options={AUDIENCES}
        help={isForTeam ? 'Nothing is left out: it holds notes, setup sheets and every position.' : undefined}
        value={isForTeam}
        onChange={setForTeam}
      />
      {!isForTeam && <ExtrasChoice session={session} value={extras} onChange={setExtras} />}
      {laps.length > 0 && <ExtentChoice chosen={chosen} value={isByLap} onChange={setByLap} />}
    </Stack>
  );
  return (
    <ShareFrame
      {...{ session, progress, onClose }}
      title="Session file"
      scroll={!isByLap}
      action={{ ...handingOver('file'), disabled: isByLap && chosen.length === 0, onPress: save }}
    >
      {isByLap ? (
        <LapChoices laps={laps} chosen={chosen} onChange={setChosen}>
          {choices}
        </LapChoices>
      ) : (
        choices
      )}
    </ShareFrame>
  );
}
