import type { Session } from '@rtd/core/sessions/session';
import { sheetEntries } from '@rtd/core/setupSheet/sheet';
import { holdsPlaceAway, type Extras } from '@rtd/core/sharing/file/outsiders';
import { sessionTrack } from '@rtd/core/timing/laps/stored';
import { entriesOf, useStored, writesToShelf } from '../state/stored';
import { Notice } from '../ui/Notice';
import { Stack } from '../ui/stacks';
import { Text } from '../ui/Text';
import { Toggle } from '../ui/Toggle';

interface ExtrasChoiceProps {
  session: Session;
  value: Extras;
  onChange(extras: Extras): void;
}

/** What someone outside the team gets only if it is switched on. Notes and sheets are offered where there are any. */
export function ExtrasChoice({ session: { id, notes, lapCount }, value, onChange }: ExtrasChoiceProps) {
  const hasSheets = Boolean(useStored(entriesOf(sheetEntries, id)).data?.length);
  const { data: areLapsAway } = useStored({
    queryKey: ['lapsAway', id],
    enabled: lapCount > 0,
    follows: writesToShelf(sessionTrack, id),
    read: async (storage) => holdsPlaceAway(storage, id, await storage.documents.of(sessionTrack, id).all()),
  });
  const toggle = (extra: keyof Extras) => ({
    value: value[extra],
    onChange: (isOn: boolean) => onChange({ ...value, [extra]: isOn }),
  });
  return (
    <Stack gap={0}>
      <Text kind="label">Also send</Text>
      {notes ? <Toggle label="Notes" {...toggle('notes')} /> : null}
      {hasSheets && <Toggle label="Setup sheets" {...toggle('setupSheets')} />}
      <Toggle label="Positions away from the track" {...toggle('positionsAway')} />
      {areLapsAway && !value.positionsAway && (
        <Notice
          tone="warn"
          title="This is not at a known track"
          detail="Unless you send positions, it goes with no map or corners."
        />
      )}
    </Stack>
  );
}
