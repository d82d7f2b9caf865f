import type { LiveAlarms } from '../alarms/liveAlarms.ts';
import type { Subscribe } from '../base/listeners.ts';
import type { Secrets } from '../base/ports.ts';
import type { Sample } from '../channels/sample.ts';
import type { Editor } from '../engine/editing/editor.ts';
import type { Connection } from '../logger/connection.ts';
import { receiveAlert, takeUpAlert, type AlertReply } from '../messages/alerts.ts';
import type { Inbox } from '../messages/inbox.ts';
import { openUnanswered } from '../messages/unanswered.ts';
import type { ServerPorts } from '../ourServer/address.ts';
import { createPodium, type PodiumNeeds } from '../podium/podium.ts';
import { createPositionRule } from '../privacy/positionRule.ts';
import type { Storage } from '../storage/storage.ts';
import { createTeamLibrary } from '../team/teamLibrary.ts';
import { reportConnections, reportUsage } from '../usage/usage.ts';
import { createWallUplink, type WallUplinkNeeds } from '../wall/uplink/wallUplink.ts';

export interface UplinkPorts
  extends ServerPorts, Pick<PodiumNeeds, 'openPodium'>, Pick<WallUplinkNeeds, 'openSocket' | 'phoneHealth'> {
  secrets: Secrets;
  /** Gives whether there is a network, each time that changes. */
  onNetworkChange?: Subscribe<boolean>;
}

interface Needs extends Pick<WallUplinkNeeds, 'readings' | 'feed' | 'recorder' | 'timing' | 'race' | 'official'> {
  connection: Connection;
  alarms: LiveAlarms;
  inbox: Inbox;
  editor: Editor;
}

/** Everything that leaves the car, and the messages that come back: Podium, our pit wall, the team and usage counts. */
export async function startUplinks(storage: Storage, ports: UplinkPorts, { connection, inbox, ...reported }: Needs) {
  const { clock, faults, preferences } = storage;
  const { secrets, openPodium, fetch, homeUrl } = ports;
  const onStarted = () => reportUsage({ fetch, homeUrl, preferences }, { name: 'stream_started' });
  const positionRule = createPositionRule(storage, reported.recorder);
  inbox.keepIn(await openUnanswered(storage));
  const podium = await createPodium({
    clock,
    faults,
    preferences,
    secrets,
    openPodium,
    connection,
    inbox,
    positionRule,
    onStarted,
  });
  const wall = await createWallUplink({ ...storage, ...ports, ...reported, inbox, positionRule, onStarted });
  const teamLibrary = await createTeamLibrary({ ...storage, ...ports, editor: reported.editor, positionRule, wall });
  const uplinks = [podium, wall, teamLibrary];
  const replyToLogger: AlertReply = (command, body) =>
    void connection.send(command, body).catch(faults.in('answering an alert'));

  function tick() {
    inbox.step();
    for (const uplink of uplinks) uplink.step();
  }

  // Samples drive them as well as ticks, since a phone may stop timers in the background.
  function take(sample: Sample) {
    const outgoing = positionRule.forLive(sample);
    for (const uplink of [podium, wall]) uplink.take(outgoing);
    tick();
  }

  const subscriptions = [
    positionRule.stop,
    preferences.onChange(tick),
    ports.onNetworkChange?.((isOnline) => {
      for (const uplink of uplinks) uplink.networkChanged(isOnline);
      tick();
    }),
    connection.onPush(
      ({ name, body }) => name === 'alertmessage' && receiveAlert(inbox, 'logger', body, replyToLogger),
    ),
    reportConnections({ fetch, homeUrl, preferences, connection }),
  ];
  takeUpAlert(inbox, 'logger', replyToLogger);
  tick();

  function stop() {
    for (const unsubscribe of subscriptions) unsubscribe?.();
    for (const uplink of uplinks) uplink.stop();
  }
  return { podium, wall, teamLibrary, take, tick, stop };
}
