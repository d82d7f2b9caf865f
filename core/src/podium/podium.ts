import { z } from 'zod';
import type { Clock } from '../base/clock.ts';
import type { Faults } from '../base/faults.ts';
import { createListeners } from '../base/listeners.ts';
import type { Secrets } from '../base/ports.ts';
import { watched } from '../base/watched.ts';
import {
  defineDeviceSetting,
  definePreference,
  defineSharingSwitch,
  type Preferences,
} from '../database/preferences.ts';
import type { UplinkPhase } from '../links/uplinkPhase.ts';
import type { Connection } from '../logger/connection.ts';
import type { Inbox } from '../messages/inbox.ts';
import type { OutgoingSample, PositionRule } from '../privacy/positionRule.ts';
import { createFramer } from './frames.ts';
import { createModemCheck } from './modem.ts';
import type { OpenPodium } from './podiumLink.ts';
import { createPodiumSender } from './podiumSender.ts';

export const podiumOnPreference = defineSharingSwitch('streamingEnabled');
export const podiumRatePreference = definePreference('streamingRateHz', z.int().min(1).max(10), 10);
export const podiumWarnedPreference = defineDeviceSetting('streamingWarned', z.boolean(), false);

export interface PodiumState {
  phase: UplinkPhase;
  /** Why it is off though switched on. */
  obstacle: 'noTcp' | 'noKey' | 'modem' | null;
  isPositionHeldBack: boolean;
}

export interface PodiumNeeds {
  clock: Clock;
  faults: Faults;
  secrets: Secrets;
  preferences: Preferences;
  connection: Pick<Connection, 'state' | 'status' | 'request'>;
  positionRule: Pick<PositionRule, 'isHoldingBack'>;
  /** Absent in a browser, which cannot open a TCP connection. */
  openPodium?: OpenPodium;
}

/** The uplink to the vendor's service, which follows its settings. */
export async function createPodium(needs: PodiumNeeds & { inbox: Inbox; onStarted(): void }) {
  const { clock, faults, secrets, preferences, openPodium } = needs;
  const state = watched<PodiumState>({ phase: 'off', obstacle: null, isPositionHeldBack: false });
  const refusals = createListeners();
  const checkModem = createModemCheck(needs.connection);
  const framerAtRate = () => createFramer(preferences.get(podiumRatePreference), clock.utcMs);
  let frameOf = framerAtRate();
  let key = (await secrets.get('deviceKey').catch(faults.in('reading the device key'))) ?? '';
  let sender: ReturnType<typeof createPodiumSender> | undefined;

  function stop() {
    sender?.stop();
    sender = undefined;
  }

  function standDown(obstacle: PodiumState['obstacle']) {
    stop();
    state.patch({ phase: 'off', obstacle, isPositionHeldBack: false });
  }

  function onRefused() {
    preferences.set(podiumOnPreference, false).catch(faults.in('turning Podium off'));
    refusals.emit();
  }

  function step() {
    if (!preferences.get(podiumOnPreference)) return standDown(null);
    if (!openPodium) return standDown('noTcp');
    if (!key) return standDown('noKey');
    const modem = checkModem();
    if (modem === 'on') return standDown('modem');

    sender ??= createPodiumSender({ ...needs, openPodium, onRefused, onFirstAccepted: needs.onStarted }, key);
    if (modem === 'off') sender.step();
    const isPositionHeldBack = needs.positionRule.isHoldingBack();
    if (sender) state.patch({ phase: sender.isLive() ? 'live' : 'buffering', obstacle: null, isPositionHeldBack });
  }

  preferences.onChange((changed) => changed === podiumRatePreference.key && (frameOf = framerAtRate()));

  return {
    state,
    step,
    stop,
    take(sample: OutgoingSample) {
      const frame = sender && frameOf(sample);
      if (frame) sender?.add(frame);
    },
    networkChanged: (isOnline: boolean) => sender?.networkChanged(isOnline),
    onKeyRefused: refusals.subscribe,
    key: () => key,
    async setKey(typed: string) {
      if (typed.trim() === key) return;
      await secrets.set('deviceKey', typed.trim() || null);
      key = typed.trim();
      stop();
    },
  };
}
