import { dayOf, timeOfDay, titleOf } from '@rtd/core/analysis/sessionList';
import { GARAGE } from '@rtd/core/database/entries';
import { sessionGaps } from '@rtd/core/sessions/gaps';
import type { Session } from '@rtd/core/sessions/session';
import { describeLosses, describeLossesNow, type Outcome } from '@rtd/core/storage/rescue/outcome';
import Save from 'lucide-react-native/icons/save';
import { useState } from 'react';
import { awaitingRepair, describeRescue, inMegabytes } from '../recording/storageWording';
import { useCockpit, useServices } from '../state/contexts';
import { useLive } from '../state/live';
import { allSessions, documentsOf, useStored } from '../state/stored';
import { Button } from '../ui/Button';
import { ConfirmButton } from '../ui/ConfirmButton';
import { ListRow } from '../ui/ListRow';
import { Loaded } from '../ui/Loaded';
import { Notice } from '../ui/Notice';
import { Panel } from '../ui/Panel';
import { Progress } from '../ui/Progress';
import { Row, Stack } from '../ui/stacks';
import { Text } from '../ui/Text';
import { useJob } from '../ui/useJob';

const LOSSES_AT_A_TIME = 20;

/** Absent unless stored data has been found damaged. */
export function DamagePanel() {
  const neededBytes = useLive(({ storage }) => (storage.phase === 'open' ? storage.repairNeedsBytes : null));
  return (
    <>
      {neededBytes !== null && <Notice tone="warn" {...awaitingRepair(neededBytes)} />}
      <RescuePanel />
    </>
  );
}

function RescuePanel() {
  const { keeper } = useCockpit();
  const { files } = useServices();
  const rescue = useLive((state) => state.rescue);
  const saving = useJob();
  if (!rescue) return null;
  const { title, detail } = describeRescue(rescue);
  return (
    <Panel title={title} gap="m">
      <Text>{detail}</Text>
      {rescue.phase === 'running' && (
        <Progress label="Rescuing sessions" fraction={rescue.fraction} onCancel={keeper.pauseRescue} />
      )}
      {rescue.phase === 'paused' && <Button kind="filled" label="Carry on now" onPress={keeper.carryOnRescue} />}
      {rescue.phase === 'done' && rescue.losses.length > 0 && <Losses losses={rescue.losses} />}
      {rescue.damagedBytes > 0 && (
        <Text tone="muted">
          The damaged file takes {inMegabytes(rescue.damagedBytes)}, and is kept until you delete it.
        </Text>
      )}
      {saving.progress ? (
        <Progress label="Saving the damaged file" {...saving.progress} />
      ) : rescue.damagedBytes > 0 ? (
        <Row wrap>
          <Button
            icon={Save}
            label="Save a copy"
            onPress={() => saving.run(async (job) => files.save(await keeper.damagedFile(job)))}
          />
          <ConfirmButton
            label="Delete the damaged file"
            title="Delete the damaged file?"
            detail={
              rescue.awaited.size > 0
                ? 'The samples that have not been rescued yet will be gone for good.'
                : 'All that could be read from it has been rescued, and stays.'
            }
            action="Delete it"
            onConfirm={keeper.removeDamagedFiles}
          />
        </Row>
      ) : (
        rescue.phase === 'done' && (
          <Row>
            <Button label="Clear this report" onPress={keeper.removeDamagedFiles} />
          </Row>
        )
      )}
    </Panel>
  );
}

function Losses({ losses }: { losses: readonly Outcome[] }) {
  const [shown, setShown] = useState(LOSSES_AT_A_TIME);
  const byId = new Map(losses.map((outcome) => [outcome.id, outcome]));
  const ofGarage = byId.get(GARAGE);
  const affected = useStored({ ...allSessions, select: (sessions) => sessions.filter(({ id }) => byId.has(id)) });
  return (
    <Loaded query={affected} what="sessions">
      {(sessions) => (
        <Stack gap="xs">
          {ofGarage && <ListRow title="Settings" detail={describeLosses(ofGarage)} />}
          {sessions.slice(0, shown).map((session) => (
            <SessionLosses key={session.id} session={session} outcome={byId.get(session.id)!} />
          ))}
          {sessions.length > shown && <Button label="Show more" onPress={() => setShown(shown + LOSSES_AT_A_TIME)} />}
          <Text>If you have a backup, restore it to fill in what is missing.</Text>
        </Stack>
      )}
    </Loaded>
  );
}

function SessionLosses({ session, outcome }: { session: Session; outcome: Outcome }) {
  const { data: gaps } = useStored(documentsOf(sessionGaps, session.id));
  return (
    <ListRow
      title={`${titleOf(session)} · ${dayOf(session)} ${timeOfDay(session)}`}
      detail={gaps ? describeLossesNow(outcome, gaps) : describeLosses(outcome)}
    />
  );
}
