import { messageOf } from '@rtd/core/base/errors';
import { formatClock } from '@rtd/core/channels/numbers';
import { parseAddress } from '@rtd/core/links/address';
import { feedAddressPreference } from '@rtd/core/wall/relay/phoneRelay';
import { credentialsIn, serverWordsOf, TRACK_WORDS, type RelayState } from '@rtd/core/wall/relay/relay';
import { attempt, noop } from 'es-toolkit';
import MonitorDot from 'lucide-react-native/icons/monitor-dot';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import { useEffect, useState } from 'react';
import { useCockpit } from '../../state/contexts';
import { useLive } from '../../state/live';
import { Button } from '../../ui/Button';
import { ConfirmButton } from '../../ui/ConfirmButton';
import { KeepAwake } from '../../ui/KeepAwake';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { Panel } from '../../ui/Panel';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';

/** Less is only on its way. */
const HELD_FROM_S = 3;

export function RelayScreen() {
  const { isPossible } = useCockpit().relay;
  const state = useLive(({ relay }) => relay);
  return (
    <Screen title="Timing relay" subtitle="Passes the track’s official timing to your pit wall" narrow>
      {!isPossible && (
        <Notice
          title="A browser cannot reach a timing feed"
          detail="Use the app on a phone, or run “npm run cli -- relay HOST:PORT CREW_LINK” on a laptop that is on the track’s network."
        />
      )}
      {state?.server === 'refused' && <Notice tone="bad" title="The relay has stopped" detail={serverWordsOf(state)} />}
      {state && state.server !== 'refused' ? <Running {...state} /> : isPossible && <StartForm />}
    </Screen>
  );
}

function problemOf(check: () => unknown) {
  const [error] = attempt(check);
  return error ? messageOf(error) : undefined;
}

function StartForm() {
  const { relay, preferences } = useCockpit();
  const [address, setAddress] = useState(() => preferences.get(feedAddressPreference));
  const [link, setLink] = useState('');
  const [hasTried, setTried] = useState(false);
  useEffect(() => void relay.lastLink().then((last) => setLink((typed) => typed || (last ?? '')), noop), [relay]);
  const addressError = address.trim()
    ? problemOf(() => parseAddress(address))
    : 'Enter the address that the timekeeper gave you.';
  const linkError = problemOf(() => credentialsIn(link));
  const typedAsIs = { autoCapitalize: 'none', inputMode: 'url' } as const;
  return (
    <Panel gap="m">
      <Text tone="muted">
        Use a phone that stays in the pits. Join the track’s Wi-Fi, and keep mobile data on if that has no internet.
      </Text>
      <TextField
        {...typedAsIs}
        label="Timing feed"
        placeholder="HOST:PORT"
        help="Ask the timekeeper for the RMonitor address. Its port is usually 50000."
        maxLength={300}
        value={address}
        error={hasTried ? addressError : undefined}
        onChange={setAddress}
      />
      <TextField
        {...typedAsIs}
        label="Crew link"
        help="From Settings, Pit wall, on the car’s phone."
        value={link}
        error={hasTried ? linkError : undefined}
        onChange={setLink}
      />
      <Button
        kind="filled"
        label="Start the relay"
        onPress={() => (addressError || linkError ? setTried(true) : relay.start(address, link))}
      />
    </Panel>
  );
}

function Running(state: RelayState) {
  const { relay, preferences } = useCockpit();
  const { track, server, waitingS } = state;
  const held = server !== 'standby' && (waitingS ?? 0) >= HELD_FROM_S && formatClock(1000 * waitingS!);
  return (
    <>
      <KeepAwake />
      <Panel role="status" gap={0}>
        <ListRow
          icon={RadioTower}
          tone={track === 'heard' ? 'good' : 'warn'}
          title={preferences.get(feedAddressPreference)}
          detail={TRACK_WORDS[track]}
        />
        <ListRow
          icon={MonitorDot}
          tone={server === 'live' || server === 'standby' ? 'good' : 'warn'}
          title={held ? `Pit wall: ${held} behind` : 'Pit wall'}
          detail={serverWordsOf(state)}
        />
      </Panel>
      <Text tone="muted">Keep this page open and the phone on charge. A phone that is locked may stop relaying.</Text>
      {held ? (
        <ConfirmButton
          label="Stop the relay"
          title="Stop the relay?"
          detail={`The last ${held} of timing has not reached the pit wall, and would be lost.`}
          action="Stop"
          onConfirm={relay.stop}
        />
      ) : (
        <Button label="Stop the relay" onPress={relay.stop} />
      )}
    </>
  );
}
