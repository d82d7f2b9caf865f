import { serverAddressPreference } from '@rtd/core/ourServer/address';
import { analyticsPreference } from '@rtd/core/usage/usage';
import { serverAddressSchema } from '@rtd/core/wall/joinForm';
import { z } from 'zod';
import { useServices } from '../state/contexts';
import { usePreference } from '../state/preferences';
import { Panel } from '../ui/Panel';
import { Screen } from '../ui/Screen';
import { TextField } from '../ui/TextField';
import { Toggle } from '../ui/Toggle';
import { useSavingField } from '../ui/useSettingsForm';

const addressOrBlank = z.union([serverAddressSchema, z.string().trim().pipe(z.literal(''))]);

export function ServerScreen() {
  const { homeUrl } = useServices();
  const address = useSavingField(addressOrBlank, ...usePreference(serverAddressPreference));
  const [isOptedIn, setOptedIn] = usePreference(analyticsPreference);
  return (
    <Screen title="Server and analytics" narrow>
      <Panel gap="m">
        <TextField
          label="Server address"
          help={`It carries your pit wall and track updates.${homeUrl ? ' Leave it blank for the one that sent this page.' : ''}`}
          placeholder={homeUrl ?? 'pit.example.com'}
          inputMode="url"
          autoCapitalize="none"
          {...address}
        />
        <Toggle
          label="Share analytics"
          help="Tells this server when a RaceCapture connects (link and model), a log is imported (laps) or a stream starts. Never a place, name or serial number."
          value={isOptedIn}
          onChange={setOptedIn}
        />
      </Panel>
    </Screen>
  );
}
