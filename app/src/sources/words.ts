import type { SourceStatus } from '@rtd/core/sources/carSources';
import type { SourceKind } from '@rtd/core/sources/kinds';
import type { Battery } from '@rtd/core/sources/source';
import { compact } from 'es-toolkit';
import Box from 'lucide-react-native/icons/box';
import Cpu from 'lucide-react-native/icons/cpu';
import Plug from 'lucide-react-native/icons/plug';
import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { LINKS } from '../pairing/links';
import { lookOf } from '../pairing/StatusLine';
import type { Glyph } from '../ui/Icon';

interface SourceWords {
  title: string;
  /** As in "the dongle". */
  noun: string;
  detail: string;
  icon: Glyph;
}

export const SOURCE_WORDS: Record<SourceKind, SourceWords> = {
  logger: { title: 'RaceCapture', noun: 'logger', detail: 'Any model, or a PodiumConnect', icon: Cpu },
  racebox: { title: 'RaceBox', noun: 'RaceBox', detail: 'Mini, Mini S or Micro', icon: Box },
  nmea: { title: 'GPS receiver', noun: 'receiver', detail: 'GLO, XGPS, Qstarz or any NMEA', icon: SatelliteDish },
  phone: { title: 'This phone', noun: 'phone', detail: 'Its own GPS and motion sensors', icon: Smartphone },
  elm327: { title: 'OBD-II dongle', noun: 'dongle', detail: 'ELM327 or OBDLink, for the engine', icon: Plug },
};

/** Only a logger is ever disconnected by hand. The others have yet to be picked, or are resting. */
export const stateOf = ({ kind, phase }: SourceStatus) =>
  kind !== 'logger' && phase === 'disconnected' ? { ...lookOf(phase), label: 'Standby' } : lookOf(phase);

/** A source's advice leads with what matters most. */
export function partsOf(advice: string) {
  const [title, ...rest] = advice.replace(/\.$/, '').split('. ');
  return { title, detail: rest.map((sentence) => `${sentence}.`).join(' ') };
}

const spellBattery = (battery: Battery) =>
  'volts' in battery
    ? `${battery.volts.toFixed(1)}\u00A0V`
    : `${battery.isCharging ? 'Charging' : 'Battery'}\u00A0${battery.percent}%`;

export const factsOf = ({ kind, device, rateHz, battery, passedOver }: SourceStatus) =>
  compact([
    device && LINKS[device.link].name,
    rateHz && `${rateHz}\u00A0${kind === 'elm327' ? 'replies/s' : 'Hz'}`,
    battery && spellBattery(battery),
    passedOver > 0 && `Packets passed over\u00A0${passedOver}`,
  ]).join(' · ');
