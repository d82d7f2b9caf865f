import type { TeamState } from '@rtd/core/team/teamState';
import { parseInvitation } from '@rtd/core/wall/wire/library';
import { parseWallLink } from '@rtd/core/wall/wire/team';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useRouter } from '../../navigation/routes';
import { useCockpit } from '../../state/contexts';
import { useLive } from '../../state/live';
import { useUnsent } from '../../state/shared';
import { Button } from '../../ui/Button';
import { Panel } from '../../ui/Panel';
import { Row } from '../../ui/stacks';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { JoinSheet } from '../links/JoinSheet';
import { openedInvitation } from '../links/openedLink';

/** The two ways in: the car's phone opens the library, and every other device is invited. */
export function JoinPanel({ teams }: { teams: readonly TeamState[] }) {
  const { openScreen } = useRouter();
  const { wall } = useCockpit();
  const onWall = useLive((state) => state.wall.team);
  const [isOpening, setOpening] = useState(false);
  const isInIts = teams.some((team) => team.teamName === onWall?.teamName && team.serverUrl === onWall.serverUrl);
  return (
    <>
      {(onWall ? !isInIts : teams.length === 0) && (
        <Panel title="Start one" gap="m">
          <Text>
            {onWall
              ? `Send this car’s sessions to the server of ${onWall.teamName}, and open them on the team’s laptops with their drivers, stops and notes.`
              : 'A library is opened from the car’s phone, once its team has a pit wall.'}
          </Text>
          <Row>
            {onWall ? (
              <Button kind="filled" label="Open the team’s library" onPress={() => setOpening(true)} />
            ) : (
              <Button label="Set up the pit wall" onPress={() => openScreen('PitWallSettings')} />
            )}
          </Row>
        </Panel>
      )}
      <PasteLink title={teams.length > 0 ? 'Join another team' : 'Join one'} />
      {isOpening && onWall && (
        <JoinSheet pass={wall.credentials()} teamName={onWall.teamName} onClose={() => setOpening(false)} />
      )}
    </>
  );
}

function PasteLink({ title }: { title: string }) {
  const dispatch = useDispatch();
  const [link, setLink] = useUnsent('invitation', '');
  const [wasTried, setTried] = useState(false);
  const problem = parseWallLink(link)
    ? 'That is a pit wall link. Ask the team to tap Add a device.'
    : 'Paste the whole link.';

  function submit() {
    const isWhole = Boolean(parseInvitation(link));
    setTried(!isWhole);
    if (!isWhole) return;
    dispatch(openedInvitation.set(link));
    setLink('');
  }

  return (
    <Panel title={title} gap="m">
      <TextField
        label="Link from the team"
        help="On a device that is in the library, tap Add a device. Scan its code, or paste its link here."
        inputMode="url"
        autoCapitalize="none"
        autoComplete="off"
        value={link}
        onChange={setLink}
        error={wasTried && !parseInvitation(link) ? problem : undefined}
        onSubmitEditing={submit}
      />
      <Row>
        <Button label="Join" onPress={submit} />
      </Row>
    </Panel>
  );
}
