import { serverAddressPreference } from '@rtd/core/ourServer/address';
import { analyticsPreference } from '@rtd/core/usage/usage';
import { serverAddressSchema } from '@rtd/core/wall/joinForm';
import { useState } from 'react';
import { useServices } from '../state/contexts';
import { usePreference } from '../state/preferences';
import { Panel } from '../ui/Panel';
import { Screen } from '../ui/Screen';
import { TextField } from '../ui/TextField';
import { Toggle } from '../ui/Toggle';

export function ServerScreen() {
  const { homeUrl } = useServices();
  const [address, setAddress] = usePreference(serverAddressPreference);
  const [isOptedIn, setOptedIn] = usePreference(analyticsPreference);
  const [typed, setTyped] = useState(address);
  const [error, setError] = useState<string>();

  function type(text: string) {
    const tidy = text.trim() && serverAddressSchema.safeParse(text).data;
    setTyped(text);
    setError(undefined);
    if (tidy !== undefined) void setAddress(tidy);
  }

  function finish() {
    const problem = typed.trim() && serverAddressSchema.safeParse(typed).error?.issues[0].message;
    if (problem) setError(problem);
    else setTyped(address);
  }

  return (
    <Screen title="Server and analytics" narrow>
      <Panel gap="m">
        <TextField
          label="Server address"
          help={`It carries your pit wall and track updates.${homeUrl ? ' Leave it blank for the one that sent this page.' : ''}`}
          placeholder={homeUrl ?? 'pit.example.com'}
          inputMode="url"
          autoCapitalize="none"
          value={typed}
          error={error}
          onChange={type}
          onBlur={finish}
        />
        <Toggle
          label="Share analytics"
          help="Tells this server when a logger connects (link and model), a log is imported (laps) or a stream starts. Never a place, name or serial number."
          value={isOptedIn}
          onChange={setOptedIn}
        />
      </Panel>
    </Screen>
  );
}
