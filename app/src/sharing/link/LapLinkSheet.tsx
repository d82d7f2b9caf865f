import { NO_EXTRAS } from '@rtd/core/sharing/file/outsiders';
import type { LapLinks } from '@rtd/core/sharing/link/lapLinks';
import Link2 from 'lucide-react-native/icons/link-2';
import { useState } from 'react';
import { useRouter } from '../../navigation/routes';
import { LapChoices, NO_LAP_CHOSEN } from '../../timing/laps/LapChoices';
import { Handovers, LinkCode } from '../../ui/LinkCode';
import { Select } from '../../ui/Select';
import { Sheet } from '../../ui/Sheet';
import { Stack } from '../../ui/stacks';
import { Text } from '../../ui/Text';
import { useJob } from '../../ui/useJob';
import { ExtrasChoice } from '../ExtrasChoice';
import { ShareFrame, type Sharing } from '../ShareFrame';
import { spellEnd } from './linkDates';
import { NEEDS_TEAM, useLapLinks, type TeamLinks } from './useLapLinks';

export function LapLinkSheet(sharing: Sharing) {
  const { openScreen } = useRouter();
  const teams = useLapLinks();
  if (teams.length > 0) return <NewLink {...sharing} teams={teams} />;

  function join() {
    sharing.onClose();
    openScreen('PitWallSettings');
  }
  return (
    <ShareFrame
      session={sharing.session}
      title="Link"
      action={{ label: 'Set up a team', onPress: join }}
      onClose={sharing.onClose}
    >
      <Text>{NEEDS_TEAM}</Text>
    </ShareFrame>
  );
}

function NewLink({ session, laps, lapNumbers, teams, onClose }: Sharing & { teams: TeamLinks[] }) {
  const { progress, run } = useJob();
  const [extras, setExtras] = useState(NO_EXTRAS);
  const [chosen, setChosen] = useState(lapNumbers);
  const [made, setMade] = useState<Awaited<ReturnType<LapLinks['make']>>>();
  const [teamKey, setTeamKey] = useState(teams[0].key);
  const { links } = teams.find(({ key }) => key === teamKey) ?? teams[0];
  const make = () => run((job) => links.make(session, { lapNumbers: chosen, extras }, job)).then(setMade);

  if (made) {
    return (
      <Sheet title="Link" subtitle={made.title} footer={<Handovers link={made.url} />} onClose={onClose}>
        <LinkCode
          url={made.url}
          note={`It opens for anyone who has it, and is shown only now. ${spellEnd(made)}. Deleting the session does not end it: revoke it in Settings, under Links to laps.`}
        />
      </Sheet>
    );
  }
  return (
    <ShareFrame
      {...{ session, progress, onClose }}
      title="Link"
      scroll={false}
      action={{ label: 'Make the link', icon: Link2, disabled: chosen.length === 0, onPress: make }}
    >
      <LapChoices laps={laps} chosen={chosen} onChange={setChosen}>
        <Stack gap="m">
          {teams.length > 1 && (
            <Select
              label="Kept by"
              options={teams.map(({ key, name }) => ({ value: key, label: name }))}
              value={teamKey}
              onChange={setTeamKey}
            />
          )}
          <ExtrasChoice session={session} value={extras} onChange={setExtras} />
          <Text kind="label" tone={chosen.length > 0 ? 'muted' : 'bad'}>
            {chosen.length > 0 ? `${chosen.length} chosen` : NO_LAP_CHOSEN}
          </Text>
        </Stack>
      </LapChoices>
    </ShareFrame>
  );
}
