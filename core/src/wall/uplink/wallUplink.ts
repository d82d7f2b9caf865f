import { noop, pick } from 'es-toolkit';
import { createListeners } from '../../base/listeners.ts';
import type { Secrets } from '../../base/ports.ts';
import { watched } from '../../base/watched.ts';
import { defineSharingSwitch } from '../../database/preferences.ts';
import type { UplinkPhase } from '../../links/uplinkPhase.ts';
import type { ApiPorts } from '../../ourServer/api.ts';
import type { OutgoingSample } from '../../privacy/positionRule.ts';
import type { Join } from '../wire/team.ts';
import type { CrewOrderNeeds } from './crewOrders.ts';
import { owedSessions } from './debts.ts';
import { loadMembership, type Membership } from './membership.ts';
import { startWallSender, type SenderNeeds } from './wallSender.ts';

const wallOnPreference = defineSharingSwitch('pitWallEnabled');

export interface WallUplinkState {
  phase: UplinkPhase;
  team: Pick<Membership, 'teamName' | 'carNumber' | 'serverUrl'> | null;
  problem: string | null;
  /** The team has used up its space on the server. */
  isFull: boolean;
  isPositionHeldBack: boolean;
}

export type WallUplinkNeeds = SenderNeeds & Omit<CrewOrderNeeds, 'inbox'> & ApiPorts & { secrets: Secrets };

const teamOf = (membership: Membership | null) =>
  membership && pick(membership, ['teamName', 'carNumber', 'serverUrl']);

/** The car's side of the pit wall: its team, its links, and the sender while it is switched on. */
export async function createWallUplink(needs: WallUplinkNeeds & CrewOrderNeeds & { onStarted(): void }) {
  const { preferences, documents, faults } = needs;
  const membership = await loadMembership(needs);
  const state = watched<WallUplinkState>({
    phase: 'off',
    team: teamOf(membership.current.get()),
    problem: null,
    isFull: false,
    isPositionHeldBack: false,
  });
  const removals = createListeners();
  let sender: ReturnType<typeof startWallSender> | undefined;
  let isLeaving = false;

  membership.current.subscribe((current) => state.patch({ team: teamOf(current) }));

  function stop() {
    sender?.stop();
    sender = undefined;
  }

  function onRevoked() {
    stop();
    membership.forget().catch(faults.in('leaving the team'));
    if (!isLeaving) removals.emit();
  }

  function step() {
    const member = preferences.get(wallOnPreference) && membership.current.get();
    if (member) (sender ??= startWallSender({ ...needs, onRevoked }, member)).step();
    else stop();
    const phase = sender ? (sender.isLive() ? 'live' : 'buffering') : 'off';
    const isPositionHeldBack = phase !== 'off' && needs.positionRule.isHoldingBack();
    state.patch({ phase, problem: sender?.problem() ?? null, isFull: sender?.isFull() ?? false, isPositionHeldBack });
  }

  /** What has not been sent when it is switched off stays on the phone. */
  async function setOn(isOn: boolean) {
    await preferences.set(wallOnPreference, isOn);
    if (!isOn) await documents.of(owedSessions).replaceAll([]);
  }

  async function leaveAfter(farewell: () => Promise<unknown>) {
    isLeaving = true;
    await farewell().finally(() => (isLeaving = false));
    await membership.forget();
    // With no team nothing is sent, so a full disk must not make the leaving seem to have failed.
    await setOn(false).catch(faults.in('leaving the team'));
  }

  return {
    state,
    step,
    stop,
    take: (sample: OutgoingSample) => sender?.take(sample),
    networkChanged: (isOnline: boolean) => sender?.networkChanged(isOnline),
    isCaughtUp: () => sender?.isCaughtUp() ?? false,
    /** The team took this phone off its pit wall. */
    onRemoved: removals.subscribe,

    setOn,
    async join(serverUrl: string, request: Join) {
      await membership.join(serverUrl, request);
      stop();
      await setOn(true);
    },
    ...pick(membership, ['linkFor', 'newLink', 'links', 'revokeLink', 'revokeLinks']),
    /** Works without signal too: a token that is forgotten here is known nowhere. */
    leave: () => leaveAfter(() => membership.revokeOwnToken().catch(noop)),
    deleteTeam: () => leaveAfter(membership.deleteTeam),
  };
}
