import { compact } from 'es-toolkit';
import { countOf } from '../../channels/numbers.ts';
import type { UplinkPhase } from '../../links/uplinkPhase.ts';
import type { LoggerStatus } from '../../logger/status.ts';
import type { PodiumState } from '../../podium/podium.ts';
import type { FeedState } from '../../sources/feed.ts';
import { SOURCE_CATALOGUE } from '../../sources/kinds.ts';
import { trackTitle, type Track } from '../../tracks/track.ts';
import { listed } from '../fields.ts';
import type { LoggerConfig } from '../section.ts';
import { activeMappings } from '../sections/can.ts';
import { nameOf } from '../sections/channel.ts';
import { spellStatus } from './plainStatus.ts';

export interface Check {
  subject: 'GPS' | 'Track' | 'Card' | 'Channels' | 'Streaming';
  /** `aside` is neither: something switched off, or that cannot be known yet. */
  verdict: 'ready' | 'attention' | 'aside';
  finding: string;
}

interface Situation {
  feed: FeedState;
  track: Track | null;
  status: LoggerStatus | null;
  modelCode: string;
  held: LoggerConfig;
  /** Channels that have read only 0, once that is known. */
  zeroNames: string[] | null;
  /** Analog sensors that read as if at 0 V. */
  unpluggedNames?: string[];
  podium: PodiumState;
  wall: { phase: UplinkPhase };
}

type Finding = [Check['verdict'], string];

const LOGGING = { idle: 0, running: 1 };
const MODEM_CONNECTED = 1;

/** The mappings and PIDs among the channels that have read only 0. */
export const silentMappings = (config: LoggerConfig, zeroNames: string[] | null) =>
  activeMappings(config).filter(({ entry }) => zeroNames?.includes(nameOf(entry)));

function gps({ feed, held }: Situation): Finding {
  const satellites = feed.satellites ? `, ${countOf(feed.satellites, 'satellite')}` : '';
  if (feed.gpsSource && feed.gpsSource !== 'logger') {
    const finding = `Position comes from another source: ${SOURCE_CATALOGUE[feed.gpsSource].name}.`;
    return held.gpsCfg ? ['attention', `${finding} Check the logger's antenna and GPS rate.`] : ['ready', finding];
  }
  if (feed.gps === '3d') return ['ready', `3D fix${satellites}.`];
  if (!held.gpsCfg && feed.gps === 'none') {
    return [
      'attention',
      "No position. This logger has no GPS of its own: map the car's Latitude, Longitude and Speed from CAN.",
    ];
  }
  return ['attention', `${feed.gps === '2d' ? 'Only a 2D fix' : 'No fix'}. Give the antenna a clear view of the sky.`];
}

const track = (situation: Situation): Finding =>
  situation.track
    ? ['ready', trackTitle(situation.track)]
    : ['attention', 'No track, so no laps are timed. Choose or create one in the Track tab.'];

function card({ modelCode, status }: Situation): Finding {
  // The Track models claim a card among their capabilities, so only the name tells.
  if (/^RCT(_MK2)?$/.test(modelCode)) return ['aside', 'This logger has no card. The app is its recorder.'];
  const state = status?.logging?.status ?? LOGGING.idle;
  if (state === LOGGING.idle) return ['aside', 'Not tried yet. Start logging to prove it.'];
  return state === LOGGING.running
    ? ['ready', 'Logging to the card.']
    : ['attention', `${spellStatus('logging.status', state)}.`];
}

function channels({ feed, held, zeroNames, unpluggedNames = [] }: Situation): Finding {
  if (!feed.isFresh) return ['attention', 'The logger sends no values.'];
  const silent = silentMappings(held, zeroNames).map(({ entry }) => nameOf(entry));
  const findings = compact([
    unpluggedNames.length &&
      `Reading as if unplugged, at 0 V: ${listed(unpluggedNames)}. Some read so at rest: run the engine and press each pedal.`,
    silent.length && `Nothing but 0 from ${silent.length > 4 ? countOf(silent.length, 'channel') : listed(silent)}.`,
  ]);
  if (findings.length > 0) return ['attention', findings.join(' ')];
  return zeroNames ? ['ready', 'No channel is silent.'] : ['aside', 'Listening for silent channels…'];
}

function streaming({ podium, wall, status }: Situation): Finding {
  const modem = status?.telemetry?.status ?? 0;
  const streams = { Podium: podium.phase, 'the pit wall': wall.phase };
  const inPhase = (wanted: string) =>
    Object.entries(streams).flatMap(([name, phase]) => (phase === wanted ? name : []));
  const live = [...inPhase('live'), ...(modem === MODEM_CONNECTED ? ["Podium, by the logger's modem"] : [])];
  if (inPhase('buffering').length) return ['attention', `Buffering: cannot reach ${listed(inPhase('buffering'))}.`];
  if (podium.obstacle === 'noKey')
    return ['attention', 'Streaming is on, but has no device key. Enter it in Settings.'];
  if (modem > MODEM_CONNECTED)
    return ['attention', `The logger's modem says: ${spellStatus('telemetry.status', modem)}.`];
  return live.length ? ['ready', `Live to ${listed(live)}.`] : ['aside', 'Off. The pit sees nothing.'];
}

export function preRaceChecks(situation: Situation): Check[] {
  const checks = { GPS: gps, Track: track, Card: card, Channels: channels, Streaming: streaming };
  return Object.entries(checks).map(([subject, check]) => {
    const [verdict, finding] = check(situation);
    return { subject: subject as Check['subject'], verdict, finding };
  });
}
