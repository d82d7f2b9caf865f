import { dayOf, timeOfDay, titleOf } from '@rtd/core/analysis/sessionList';
import type { Session } from '@rtd/core/sessions/session';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { AddFileButton } from '../../logs/AddFileButton';
import { SessionExport } from '../../logs/SessionExport';
import { useCockpit } from '../../state/contexts';
import { useToasts } from '../../state/toasts';
import { TeamStanding } from '../../team/sessions/TeamStanding';
import { useIsWithTeam } from '../../team/sessions/useTeamSessions';
import { Button, IconButton } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { TextField } from '../../ui/TextField';

const LONGEST = { name: 80, notes: 10_000 };
/** Well after the offer to undo has gone. */
const PURGE_AFTER_MS = 30_000;

interface SessionMenuProps {
  session: Session;
  onDeleted?(): void;
}

/** A button that opens a session's name, notes, export and delete. */
export function SessionMenu(props: SessionMenuProps) {
  const [sheet, setSheet] = useState<'details' | 'export'>();
  const close = () => setSheet(undefined);
  return (
    <>
      <IconButton
        label={`Edit ${titleOf(props.session)}`}
        icon={Ellipsis}
        tone="text"
        onPress={() => setSheet('details')}
      />
      {sheet === 'details' && <DetailsSheet {...props} onExport={() => setSheet('export')} onClose={close} />}
      {sheet === 'export' && <SessionExport session={props.session} onClose={close} />}
    </>
  );
}

/** What was typed is kept however the sheet is left. */
function DetailsSheet({
  session,
  onDeleted,
  onExport,
  onClose,
}: SessionMenuProps & { onExport(): void; onClose(): void }) {
  const { toast, toastFailure } = useToasts();
  const { sessions, recorder, clock, faults } = useCockpit();
  const isWithTeam = useIsWithTeam(session.id);
  // Only what is typed is saved, so that an edit which arrives from the team meanwhile stands.
  const [name, setName] = useState<string>();
  const [notes, setNotes] = useState<string>();
  const save = () => sessions.update(session.id, { name: name?.trim(), notes: notes?.trim() });
  const keep = () => save().catch(toastFailure);
  const done = () => save().then(onClose, toastFailure);

  async function remove() {
    // What was typed is kept for an undo, unless the disk is too full.
    await save().catch(faults.in('saving notes'));
    onClose();
    if (recorder.state.get().session?.id === session.id) await recorder.end();
    onDeleted?.();
    await sessions.remove(session.id);
    const spare = clock.after(PURGE_AFTER_MS, () => sessions.purge(session.id).catch(faults.in('deleting a session')));
    function undo() {
      spare();
      return sessions.restore(session.id);
    }
    toast(`${titleOf(session)} deleted${isWithTeam ? ' here. The team keeps it' : ''}.`, {
      action: { label: 'Undo', onPress: undo },
    });
  }

  const footer = (
    <>
      <Button
        kind="danger"
        label={session.status === 'recording' ? 'End and delete' : isWithTeam ? 'Delete here' : 'Delete'}
        onPress={remove}
      />
      <Button label="Export" icon={Share} onPress={() => save().then(onExport)} />
      <Button kind="filled" label="Done" onPress={done} />
    </>
  );
  return (
    <Sheet title="Session" subtitle={`${dayOf(session)}, ${timeOfDay(session)}`} footer={footer} onClose={done}>
      <TextField
        label="Name"
        placeholder={titleOf({ ...session, name: '' })}
        maxLength={LONGEST.name}
        value={name ?? session.name}
        onType={setName}
        onChange={keep}
      />
      <TextField
        label="Notes"
        placeholder="Tyres, pressures, weather, what changed"
        multiline
        autoCorrect
        textAlignVertical="top"
        maxLength={LONGEST.notes}
        style={{ minHeight: 120 }}
        value={notes ?? session.notes}
        onType={setNotes}
        onChange={keep}
      />
      <AddFileButton session={session} onPicked={done} />
      <TeamStanding session={session} onDeleting={() => save().then(onClose).then(onDeleted)} />
    </Sheet>
  );
}
