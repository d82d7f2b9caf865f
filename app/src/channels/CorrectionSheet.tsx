import type { Channel } from '@rtd/core/channels/channel';
import { checkCorrection, isCorrected, NOTHING_SAID, saidIn } from '@rtd/core/channels/correcting';
import {
  correctedMeaningOf,
  correctionFor,
  correctionsPreference,
  withCorrection,
  type Correction,
} from '@rtd/core/channels/corrections';
import { MEANINGS } from '@rtd/core/channels/knownMeanings';
import { MEANING_TITLES } from '@rtd/core/channels/labels';
import { meaningOf, type Meaning } from '@rtd/core/channels/meanings';
import { countOf } from '@rtd/core/channels/numbers';
import { timeAgain } from '@rtd/core/engine/editing/timedWith';
import { ownCarOf } from '@rtd/core/sessions/cars';
import { isEqual, sortBy } from 'es-toolkit';
import { useState } from 'react';
import { useCockpit } from '../state/contexts';
import { useLive } from '../state/live';
import { usePreference, useSettings } from '../state/preferences';
import { allSessions, useStored } from '../state/stored';
import { useToasts } from '../state/toasts';
import { Button } from '../ui/Button';
import { DraftSheet } from '../ui/DraftSheet';
import { Loaded } from '../ui/Loaded';
import { Progress } from '../ui/Progress';
import { Select } from '../ui/Select';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { Toggle } from '../ui/Toggle';
import { useJob } from '../ui/useJob';
import { CorrectedReading } from './CorrectedReading';
import { InSessionsCar } from './InSessionsCar';
import { useSentChannels } from './useSentChannels';

const KNOWN = sortBy(
  MEANINGS.map((value) => ({ value, label: MEANING_TITLES[value] })),
  [({ label }) => label.toLowerCase()],
);

const SIGNS: Partial<Record<Meaning, string>> = {
  lateralG: 'A right turn should be positive.',
  longitudinalG: 'Speeding up should be positive.',
};

interface CorrectionSheetProps {
  name: string;
  /** Where the channel was seen. Without, it is one of the logger's. */
  sessionId?: string;
  onClose(): void;
}

/** Where the user says what a channel means, what its units really are, and whether its sign is right. */
export function CorrectionSheet(props: CorrectionSheetProps) {
  const { name, sessionId, onClose } = props;
  const query = useSentChannels(sessionId);
  const channel = query.data?.find((each) => each.name === name);
  if (channel)
    return (
      <InSessionsCar sessionId={sessionId}>
        <Form {...props} asSent={channel} sent={query.data!} />
      </InSessionsCar>
    );
  return (
    <Sheet title={name} onClose={onClose}>
      <Loaded query={query} what="the channel">
        {() => <Text tone="muted">The car no longer sends this channel.</Text>}
      </Loaded>
    </Sheet>
  );
}

function useReach(sessionId?: string) {
  const { car: current, all } = useLive((state) => state.carChoice);
  const session = useStored({ ...allSessions, enabled: Boolean(sessionId) }).data?.find(({ id }) => id === sessionId);
  const car = session ? ownCarOf(session, all) : current;
  if (!car) return 'in this session only, as it is of none of your cars';
  return `on the dash, on the pit wall and in every session${all.length > 1 ? ` of ${car.name}` : ''}`;
}

function Form({ name, sessionId, asSent, sent, onClose }: CorrectionSheetProps & { asSent: Channel; sent: Channel[] }) {
  const cockpit = useCockpit();
  const settings = useSettings();
  const { toast, toastFailure } = useToasts();
  const { progress, run } = useJob();
  const [saved] = usePreference(correctionsPreference);
  const reach = useReach(sessionId);
  const [initial] = useState(() => correctionFor(saved, asSent));
  const [draft, setDraft] = useState(initial);
  const change = (fields: Partial<Correction>) => setDraft({ ...draft, ...fields });
  const { channel, unitsOffered, meaningNote, unitsNote, unitsProblem } = checkCorrection(draft, saved, sent);
  const [meaning, guessed] = [meaningOf(channel), correctedMeaningOf({ ...draft, meaning: undefined })];

  async function save() {
    await settings.set(correctionsPreference, withCorrection(saved, draft));
    const count = await run((job) => timeAgain(cockpit, job)).catch(toastFailure);
    if (count) toast(`${countOf(count, 'session')} timed again.`);
  }

  return (
    <DraftSheet
      title={`Correct ${name}`}
      pinned={progress && <Progress label="Timing sessions again" {...progress} />}
      isChanged={!isEqual(saidIn(draft), saidIn(correctionFor(saved, asSent)))}
      canSave={!unitsProblem && !progress}
      actions={isCorrected(draft) && <Button label="Reset" onPress={() => change(NOTHING_SAID)} />}
      onSave={save}
      onClose={onClose}
    >
      <CorrectedReading channel={channel} sessionId={sessionId} />
      <Select
        label="It means"
        help={meaningNote}
        options={[
          { value: undefined, label: guessed ? `${MEANING_TITLES[guessed]}, by its name` : 'Not known' },
          { value: null, label: 'None of these' },
          ...KNOWN,
        ]}
        value={draft.meaning}
        onChange={(picked) => change({ meaning: picked })}
      />
      <Select
        label="Its numbers are in"
        help={unitsNote ?? 'The numbers stay as they were sent, and are converted from these units.'}
        error={unitsProblem}
        options={[
          { value: undefined, label: `${asSent.units || 'No units'}, as sent` },
          ...(asSent.units ? [{ value: '', label: 'No units' }] : []),
          ...unitsOffered.map((label) => ({ value: label, label })),
        ]}
        value={draft.trueUnits}
        onChange={(trueUnits) => change({ trueUnits })}
      />
      <Toggle
        label="Reverse its sign"
        help={meaning && SIGNS[meaning]}
        value={Boolean(draft.isFlipped)}
        onChange={(isFlipped) => change({ isFlipped })}
      />
      <Text kind="small">{`This holds for ${name} ${reach}. No recording is changed.`}</Text>
    </DraftSheet>
  );
}
