import { noop, pick } from 'es-toolkit';
import { createListeners } from '../../base/listeners.ts';
import type { Secrets } from '../../base/ports.ts';
import { watched } from '../../base/watched.ts';
import { defineSharingSwitch } from '../../database/preferences.ts';
import type { Garage } from '../../garage/garage.ts';
import type { UplinkPhase } from '../../links/uplinkPhase.ts';
import type { ApiPorts } from '../../ourServer/api.ts';
import type { OutgoingSample } from '../../privacy/positionRule.ts';
import type { Join, Link, LinkRequest, LinkRole } from '../wire/team.ts';
import type { CrewOrderNeeds } from './crewOrders.ts';
import { openDebts } from './debts.ts';
import { openMembership, type Membership } from './membership.ts';
import { startWallSender, type SenderNeeds } from './wallSender.ts';

export interface WallUplinkState {
  phase: UplinkPhase;
  team: Pick<Membership, 'teamName' | 'carNumber' | 'serverUrl'> | null;
  problem: string | null;
  /** The team has used up its space on the server. */
  isFull: boolean;
  isPositionHeldBack: boolean;
}

export type WallUplinkNeeds = SenderNeeds & ApiPorts & { secrets: Secrets; garage: Pick<Garage, 'slot'> };

const teamOf = (membership: Membership | null) =>
  membership && pick(membership, ['teamName', 'carNumber', 'serverUrl']);

/** The current car's side of the pit wall: its team, its links, and the sender while it is switched on. */
export async function createWallUplink(needs: WallUplinkNeeds & CrewOrderNeeds & { onStarted(): void }) {
  const { preferences, documents, faults } = needs;
  const state = watched<WallUplinkState>({
    phase: 'off',
    team: null,
    problem: null,
    isFull: false,
    isPositionHeldBack: false,
  });
  const removals = createListeners();
  let sender: ReturnType<typeof startWallSender> | undefined;
  let isLeaving = false;

  const showTeam = () => state.patch({ team: teamOf(car.membership.current.get()) });

  /** Each car has a team and a switch of its own. */
  function openCar() {
    const slot = needs.garage.slot();
    const membership = openMembership(needs, slot);
    membership.current.subscribe(showTeam);
    return { membership, onPreference: defineSharingSwitch(`pitWallEnabled${slot}`) };
  }

  let car = openCar();
  await car.membership.loaded;
  preferences.carId.subscribe(() => {
    stop();
    car = openCar();
    showTeam();
  });

  function stop() {
    sender?.stop();
    sender = undefined;
  }

  function onRevoked() {
    stop();
    car.membership.forget().catch(faults.in('leaving the team'));
    if (!isLeaving) removals.emit();
  }

  function step() {
    const member = preferences.get(car.onPreference) && car.membership.current.get();
    if (member) (sender ??= startWallSender({ ...needs, onRevoked }, member)).step();
    else stop();
    const phase = sender ? (sender.isLive() ? 'live' : 'buffering') : 'off';
    const isPositionHeldBack = phase !== 'off' && needs.positionRule.isHoldingBack();
    state.patch({ phase, problem: sender?.problem() ?? null, isFull: sender?.isFull() ?? false, isPositionHeldBack });
  }

  /** What has not been sent when it is switched off stays on the phone. */
  async function setOn(isOn: boolean, { onPreference } = car, member = car.membership.current.get()) {
    await preferences.set(onPreference, isOn);
    if (!isOn && member) await openDebts(documents, member.carId).writeOffAll();
  }

  async function leaveAfter(farewell: () => Promise<unknown>) {
    const [leaving, member] = [car, car.membership.current.get()];
    isLeaving = true;
    await farewell().finally(() => (isLeaving = false));
    await leaving.membership.forget();
    // With no team nothing is sent, so a full disk must not make the leaving seem to have failed.
    await setOn(false, leaving, member).catch(faults.in('leaving the team'));
  }

  return {
    state,
    step,
    stop,
    take: (sample: OutgoingSample) => sender?.take(sample),
    networkChanged: (isOnline: boolean) => sender?.networkChanged(isOnline),
    isCaughtUp: () => sender?.isCaughtUp() ?? false,
    isBusy: () => sender?.isBusy() ?? false,
    /** The team took this phone off its pit wall. */
    onRemoved: removals.subscribe,

    setOn: (isOn: boolean) => setOn(isOn),
    async join(serverUrl: string, request: Join) {
      const joining = car;
      await joining.membership.join(serverUrl, request);
      stop();
      await setOn(true, joining);
    },
    /** For opening the team's library. */
    credentials: () => car.membership.credentials(),
    linkFor: (role: LinkRole) => car.membership.linkFor(role),
    newLink: (role: LinkRole, request: LinkRequest) => car.membership.newLink(role, request),
    links: () => car.membership.links(),
    revokeLink: (link: Link) => car.membership.revokeLink(link),
    revokeLinks: (role: LinkRole) => car.membership.revokeLinks(role),
    /** Works without signal too: a token that is forgotten here is known nowhere. */
    leave: () => leaveAfter(() => car.membership.revokeOwnToken().catch(noop)),
    deleteTeam: () => leaveAfter(car.membership.deleteTeam),
  };
}

export type WallUplink = Awaited<ReturnType<typeof createWallUplink>>;
