import type { Subscribe } from '../base/listeners.ts';
import type { Speech } from '../base/ports.ts';
import { watched } from '../base/watched.ts';
import { asSent } from '../channels/sample.ts';
import type { Connection } from '../logger/connection.ts';
import { receiveAlert, type AlertReply } from '../messages/alerts.ts';
import { createInbox, type ShownMessage } from '../messages/inbox.ts';
import type { ServerPorts } from '../ourServer/address.ts';
import { isStrained, UNKNOWN_HEALTH } from '../phone/health.ts';
import { createPodium, type PodiumNeeds, type PodiumState } from '../podium/podium.ts';
import type { Feed } from '../sources/feed.ts';
import { reportConnections, reportUsage } from '../usage/usage.ts';
import { createSharing, type SharingNeeds, type SharingState } from '../wall/uplink/sharing.ts';

export type StreamingPorts = Pick<PodiumNeeds, 'openPodium'> &
  Pick<SharingNeeds, 'openSocket' | 'phoneHealth'> & {
    /** Gives whether there is a network, each time that changes. */
    onNetworkChange?: Subscribe<boolean>;
  };

export interface StreamingState {
  podium: PodiumState;
  wall: SharingState;
  message: ShownMessage | null;
  /** Its battery is low, or it is hot. */
  isPhoneStrained: boolean;
}

type Needs = StreamingPorts &
  ServerPorts &
  PodiumNeeds &
  SharingNeeds & { feed: Feed; connection: Connection; speech?: Speech };

/** Everything that leaves the car or reaches the driver: Podium, our own pit wall, and messages. */
export async function createStreaming(needs: Needs) {
  const { feed, connection, preferences, faults, phoneHealth } = needs;
  const inbox = createInbox(needs);
  const onStarted = () => reportUsage(needs, { name: 'stream_started' });
  const podium = await createPodium({ ...needs, inbox, onStarted });
  const wall = await createSharing({ ...needs, inbox, onStarted });
  const streams = [podium, wall];

  const stateNow = (): StreamingState => ({
    podium: podium.state.get(),
    wall: wall.state.get(),
    message: inbox.shown.get(),
    isPhoneStrained: isStrained(phoneHealth?.get() ?? UNKNOWN_HEALTH),
  });
  const state = watched(stateNow());
  const replyToLogger: AlertReply = (command, body) =>
    void connection.send(command, body).catch(faults.in('answering an alert'));

  // Samples drive this as well as ticks, since a phone may stop timers in the background.
  function step() {
    inbox.step();
    for (const stream of streams) stream.step();
  }

  const subscriptions = [
    ...[podium.state, wall.state, inbox.shown, phoneHealth].map((part) =>
      part?.subscribe(() => state.patch(stateNow())),
    ),
    feed.onSample((sample) => {
      for (const stream of streams) stream.take(asSent(sample));
      step();
    }),
    feed.onTick(step),
    preferences.onChange(step),
    needs.onNetworkChange?.((isOnline) => {
      for (const stream of streams) stream.networkChanged(isOnline);
      step();
    }),
    connection.onPush(
      ({ name, body }) => name === 'alertmessage' && receiveAlert(inbox, 'logger', body, replyToLogger),
    ),
    reportConnections(needs),
  ];
  step();

  function stop() {
    for (const unsubscribe of subscriptions) unsubscribe?.();
    for (const stream of streams) stream.stop();
  }
  return { state, podium, wall, answer: inbox.answer, stop };
}
