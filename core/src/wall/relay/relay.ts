import type { Clock } from '../../base/clock.ts';
import { UserError } from '../../base/errors.ts';
import { watched, type Watched } from '../../base/watched.ts';
import type { Transport } from '../../links/transport.ts';
import { createScoreboard } from '../../official/scoreboard.ts';
import type { Credentials, OpenSocket } from '../wire/socket.ts';
import { parseWallLink } from '../wire/team.ts';
import { createBacklog } from './backlog.ts';
import { offerToServer, type ServerPhase } from './serverEnd.ts';
import { listenToTrack, type TrackPhase } from './trackEnd.ts';

const STEP_MS = 250;

export interface RelayPorts {
  clock: Clock;
  openSocket: OpenSocket;
  /** TCP. */
  transport: Transport;
}

export interface RelayState {
  track: TrackPhase;
  server: ServerPhase;
  /** What the server said as it hung up. */
  problem: string | null;
  /** How much of the feed is waiting for the server, in whole seconds. Null once it has taken all. */
  waitingS: number | null;
}

export function credentialsIn(crewLink: string): Credentials {
  const credentials = parseWallLink(crewLink);
  if (!credentials)
    throw new UserError('That is not a whole crew link. Copy it from Settings, Pit wall, on the car’s phone.');
  return credentials;
}

/** Passes a track's timing feed on to a team's pit wall, from a laptop or a phone. */
export function startRelay(ports: RelayPorts, address: string, credentials: Credentials) {
  const state = watched<RelayState>({ track: 'dialling', server: 'dialling', problem: null, waitingS: null });
  const backlog = createBacklog(ports.clock);
  let known = createScoreboard();

  const track = listenToTrack(ports, address, {
    // Some feeds list everything again every few seconds, which is no news.
    onRecord: (record, line) => known.take(record) && backlog.add(line, record.kind === 'heartbeat'),
    onRead: step,
  });
  // The server may have been restored from a backup, so what the feed repeats is news once more.
  const server = offerToServer(ports, credentials, backlog, {
    onWelcome: () => (known = createScoreboard()),
    onChange: step,
  });

  function step() {
    for (const part of [track, backlog, server]) part.step();
    const waitedMs = backlog.waitedMs();
    const waitingS = waitedMs === undefined ? null : Math.floor(waitedMs / 1000);
    state.patch({ track: track.phase(), server: server.phase(), problem: server.problem(), waitingS });
    if (server.phase() === 'refused') stop();
  }

  function stop() {
    stopSteps();
    track.stop();
    server.stop();
  }

  const stopSteps = ports.clock.every(STEP_MS, step);
  step();
  return { state: state as Watched<RelayState>, stop };
}

export type Relay = ReturnType<typeof startRelay>;

export const TRACK_WORDS: Record<TrackPhase, string> = {
  dialling: 'Calling the timing feed.',
  unreachable:
    'The timing feed cannot be reached. Check its address, and that this is the track’s network. Still trying.',
  silent: 'Connected, but no RMonitor timing has come from there. Still trying.',
  heard: 'Hearing the timing feed.',
};

const SERVER_WORDS: Record<ServerPhase, string> = {
  dialling: 'Calling the pit wall.',
  unreachable: 'The pit wall cannot be reached. The feed is kept until it can, so leave the relay running.',
  live: 'Passing it on to the pit wall.',
  standby: 'Standing by: another relay is passing the feed on.',
  refused: 'This link has been revoked. Ask the team for a new crew link.',
};

export const serverWordsOf = ({ server, problem }: RelayState) => problem ?? SERVER_WORDS[server];
