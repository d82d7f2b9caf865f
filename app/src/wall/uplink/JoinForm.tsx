import { messageOf } from '@rtd/core/base/errors';
import { serverAddressPreference, serverUrlOf } from '@rtd/core/ourServer/address';
import { joinForm } from '@rtd/core/wall/joinForm';
import { parseJoinLink } from '@rtd/core/wall/wire/team';
import { useMutation } from '@tanstack/react-query';
import { useState, type ComponentProps } from 'react';
import { useDispatch } from 'react-redux';
import type { z } from 'zod';
import { useCockpit } from '../../state/contexts';
import { useLive } from '../../state/live';
import { usePreference } from '../../state/preferences';
import { useUnsent } from '../../state/shared';
import { openedJoinLink } from '../../team/links/openedLink';
import { spellServer } from '../../team/links/serverWords';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Panel } from '../../ui/Panel';
import { Segmented } from '../../ui/Segmented';
import { TextField } from '../../ui/TextField';
import { takenOffWallPreference } from '../../uplinks/refusals';

const TEAMS = [
  { value: true, label: 'New team' },
  { value: false, label: 'Existing team' },
];

const BLANK = { isNewTeam: true, teamName: '', crewLink: '', carNumber: '' };
const NOTHING_TYPED: Partial<typeof BLANK> = {};

export function JoinForm() {
  const cockpit = useCockpit();
  const knownUrl = serverUrlOf(cockpit);
  const [typed, setTyped] = useUnsent('joinForm', NOTHING_TYPED);
  const dispatch = useDispatch();
  const form = { ...BLANK, ...typed, joinLink: useLive(openedJoinLink.get) };
  const server = parseJoinLink(form.joinLink);
  const [wasTakenOff, setTakenOff] = usePreference(takenOffWallPreference);
  const [wasTried, setTried] = useState(false);
  const { isNewTeam } = form;
  const { data, error } = joinForm.safeParse(form);

  const joining = useMutation({
    async mutationFn({ serverUrl, join }: z.output<typeof joinForm>) {
      await cockpit.wall.join(serverUrl, join);
      setTyped(NOTHING_TYPED);
      await setTakenOff(false);
      if (!knownUrl) await cockpit.preferences.set(serverAddressPreference, serverUrl);
    },
  });

  function submit() {
    setTried(true);
    if (data) joining.mutate(data);
    else joining.reset();
  }

  const field = (
    name: Exclude<keyof typeof form, 'isNewTeam'>,
    props: Omit<ComponentProps<typeof TextField>, 'value' | 'onChange'>,
  ) => (
    <TextField
      key={name}
      {...props}
      value={form[name]}
      onChange={(text) =>
        name === 'joinLink' ? dispatch(openedJoinLink.set(text)) : setTyped({ ...typed, [name]: text })
      }
      error={wasTried ? error?.issues.find(({ path }) => path[0] === name)?.message : undefined}
      onSubmitEditing={submit}
    />
  );

  return (
    <Panel gap="m">
      {wasTakenOff && (
        <Notice
          tone="warn"
          title="The team took this phone off its pit wall"
          detail="To send again, join with a crew link."
        />
      )}
      {field('joinLink', {
        label: 'Join link',
        help: server
          ? `Server: ${spellServer(server.serverUrl)}`
          : 'From whoever runs the server. Scan its QR code with this phone’s camera, or paste it here.',
        inputMode: 'url',
        autoCapitalize: 'none',
        autoComplete: 'off',
      })}
      <Segmented
        label="Team"
        hideLabel
        options={TEAMS}
        value={isNewTeam}
        onChange={(is) => setTyped({ ...typed, isNewTeam: is })}
      />
      {isNewTeam
        ? field('teamName', { label: 'Team name', autoCapitalize: 'words' })
        : field('crewLink', {
            label: 'Crew link',
            help: 'From a phone that is in the team, or from the crew’s address bar.',
            inputMode: 'url',
            autoCapitalize: 'none',
          })}
      {field('carNumber', {
        label: 'Car number',
        help: isNewTeam ? undefined : 'If the team already has this car, this phone takes over from the one in it.',
        autoCapitalize: 'characters',
      })}
      {joining.isError && <Notice tone="bad" title="Could not join" detail={messageOf(joining.error)} />}
      <Button kind="filled" label="Start the pit wall" busy={joining.isPending} onPress={submit} />
    </Panel>
  );
}
