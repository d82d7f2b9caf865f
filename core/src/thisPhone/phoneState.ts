import type { SourceState } from '../sources/source.ts';
import type { Obstacle } from './gpsSwitch.ts';
import type { PhoneSensors } from './sensors.ts';

export type Doing = 'off' | 'searching' | 'giving' | 'tooRough' | 'away' | 'resting' | Obstacle;

export interface PhoneState extends SourceState {
  doing: Doing;
}

/** The first sentence of each is its title. */
const ADVICE: Partial<Record<Doing, string>> = {
  unasked: 'Allow location. The phone times your laps from it.',
  wouldNotStart: 'GPS did not start. It can start only while the app is in view.',
  tooRough: 'Position is too rough. Give the phone a clear view of the sky, and allow precise location.',
  away: 'Not at a known track. Here the phone records only if you ask.',
  resting: 'GPS is resting. It turns off after a long rest, to spare the battery.',
};

export function phoneStateOf(doing: Doing, isGpsOn = false, ofSystem?: PhoneSensors['advice']): PhoneState {
  const advice = { ...ADVICE, ...ofSystem }[doing] ?? null;
  const phase = doing === 'giving' ? 'connected' : isGpsOn ? 'searching' : 'disconnected';
  return { doing, phase, isLogging: false, advice };
}
