import { zodResolver } from '@hookform/resolvers/zod';
import { messageOf } from '@rtd/core/base/errors';
import { serverAddressPreference, serverUrlOf } from '@rtd/core/ourServer/address';
import { joinForm } from '@rtd/core/wall/joinForm';
import type { ComponentProps } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { useCockpit } from '../../state/contexts';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Panel } from '../../ui/Panel';
import { Segmented } from '../../ui/Segmented';
import { TextField } from '../../ui/TextField';

const TEAMS = [
  { value: true, label: 'New team' },
  { value: false, label: 'Existing team' },
];

export function JoinForm() {
  const cockpit = useCockpit();
  const knownUrl = serverUrlOf(cockpit);
  const { control, handleSubmit, setValue, setError, formState } = useForm<
    z.input<typeof joinForm>,
    unknown,
    z.output<typeof joinForm>
  >({
    resolver: zodResolver(joinForm),
    defaultValues: {
      isNewTeam: true,
      address: knownUrl ?? '',
      teamName: '',
      carNumber: '',
      joinCode: '',
    },
  });
  const isNewTeam = useWatch({ control, name: 'isNewTeam' });

  const submit = handleSubmit(async ({ serverUrl, join }) => {
    try {
      await cockpit.streaming.wall.join(serverUrl, join);
      if (!knownUrl) await cockpit.preferences.set(serverAddressPreference, serverUrl);
    } catch (error) {
      setError('root', { message: messageOf(error) });
    }
  });

  const field = (
    name: 'address' | 'teamName' | 'crewLink' | 'carNumber' | 'joinCode',
    props: Omit<ComponentProps<typeof TextField>, 'value' | 'onChange'>,
  ) => (
    <Controller
      key={name}
      control={control}
      name={name}
      render={({ field: { value = '', onChange }, fieldState: { error } }) => (
        <TextField
          {...props}
          value={value}
          onChange={onChange}
          error={error?.message}
          onSubmitEditing={() => submit()}
        />
      )}
    />
  );

  return (
    <Panel gap="m">
      <Segmented
        label="Team"
        hideLabel
        options={TEAMS}
        value={isNewTeam}
        onChange={(is) => setValue('isNewTeam', is)}
      />
      {isNewTeam
        ? [
            field('address', {
              label: 'Server address',
              placeholder: 'pit.example.com',
              inputMode: 'url',
              autoCapitalize: 'none',
            }),
            field('teamName', { label: 'Team name', autoCapitalize: 'words' }),
          ]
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
      {field('joinCode', {
        label: 'Join code',
        help: 'From whoever runs the server.',
        autoCapitalize: 'none',
        autoComplete: 'off',
      })}
      {formState.errors.root && <Notice tone="bad" title="Could not join" detail={formState.errors.root.message} />}
      <Button kind="filled" label="Start the pit wall" busy={formState.isSubmitting} onPress={submit} />
    </Panel>
  );
}
