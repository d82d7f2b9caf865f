import { z } from 'zod';
import type { Faults } from '../../base/faults.ts';
import type { Secrets } from '../../base/ports.ts';
import { watched, type Watched } from '../../base/watched.ts';
import { defineDeviceSetting, type Preferences } from '../../database/preferences.ts';
import { parseAddress } from '../../links/address.ts';
import type { Transports } from '../../links/transport.ts';
import { credentialsIn, startRelay, type Relay, type RelayPorts, type RelayState } from './relay.ts';

export const feedAddressPreference = defineDeviceSetting('timingFeedAddress', z.string().max(300), '');

interface Needs extends Omit<RelayPorts, 'transport'> {
  faults: Faults;
  preferences: Preferences;
  secrets: Secrets;
  transports: Transports;
}

/** The relay in the app. It remembers what was typed, but dials nothing until somebody starts it. */
export function createPhoneRelay({ faults, preferences, secrets, transports, ...ports }: Needs) {
  const state = watched<RelayState | null>(null);
  let relay: Relay | undefined;

  function stop() {
    relay?.stop();
    relay = undefined;
    state.set(null);
  }

  return {
    state: state as Watched<RelayState | null>,
    /** A browser has no TCP. */
    isPossible: transports.wifi !== undefined,
    lastLink: () => secrets.get('relayLink'),
    start(address: string, crewLink: string) {
      parseAddress(address);
      const credentials = credentialsIn(crewLink);
      stop();
      relay = startRelay({ ...ports, transport: transports.wifi! }, address.trim(), credentials);
      relay.state.subscribe(state.set);
      state.set(relay.state.get());
      Promise.all([
        preferences.set(feedAddressPreference, address.trim()),
        secrets.set('relayLink', crewLink.trim()),
      ]).catch(faults.in('remembering the relay'));
    },
    stop,
  };
}
