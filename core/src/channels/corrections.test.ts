import { describe, expect, test } from 'vitest';
import { STANDARD_PIDS } from '../setup/can/pids.ts';
import { correctChannels, correctionFor, createCorrector, withCorrection } from './corrections.ts';
import { displayOf, UNIT_SYSTEMS } from './display.ts';
import { findChannel } from './findChannel.ts';
import { channelThatMeans, meaningOf } from './meanings.ts';
import { renamesBetween } from './renames.ts';
import { asSent } from './sample.ts';
import { channelsOf } from './testing/channelsOf.ts';

const corrected = (text, ...corrections) => correctChannels(channelsOf(text), corrections);

describe('a correction', () => {
  test('of a meaning beats any guess, and "none" hands the meaning to the next best', () => {
    const speedOf = (correction) =>
      channelThatMeans(corrected('Speed[kph] WheelSpeed[kph] Vitesse[kph]', correction), 'speed').name;
    expect(speedOf({ name: 'Vitesse', units: 'kph', meaning: 'speed' })).toBe('Vitesse');
    expect(speedOf({ name: 'Speed', units: 'kph', meaning: null })).toBe('WheelSpeed');
  });

  test('of units relabels the numbers, until the source changes its own label', () => {
    const inPsi = { name: 'OilPress', units: 'Units', trueUnits: 'psi' };
    const [oil] = corrected('OilPress[Units]', inPsi);
    expect(displayOf(oil, UNIT_SYSTEMS.metric).toShown(58)).toBeCloseTo(4);
    expect(correctionFor([inPsi], oil)).toBe(inPsi);
    expect(corrected('OilPress[bar]', inPsi)[0].units).toBe('bar');
  });

  test('of units overrules what the name suggests', () => {
    const [channel] = corrected('OilTemp[C]', { name: 'OilTemp', units: 'C', trueUnits: 'psi' });
    expect([meaningOf(channel), displayOf(channel, UNIT_SYSTEMS.metric).units]).toEqual([undefined, 'bar']);
  });

  test("lasts through other units, but is not for another quantity or another source's channel", () => {
    const water = { name: 'Analog1', units: 'C', meaning: 'coolant' };
    const sent = ['Analog1[F]', 'Analog1[psi]'].flatMap(channelsOf);
    const meanings = [...sent, { ...sent[0], source: 'dongle' }].map((one) =>
      meaningOf(correctChannels([one], [water])[0]),
    );
    expect(meanings).toEqual(['coolant', undefined, undefined]);
  });

  test('still says what a name means in a list that lacks it', () => {
    const channels = corrected(
      'Coolant[C] OilTemp[C]',
      { name: 'Analog1', units: 'C', meaning: 'coolant' },
      { name: 'EngineTemp', units: 'C', meaning: 'oilTemp' },
      { name: 'ECT', units: 'C', meaning: null },
    );
    const found = ['Analog1', 'EngineTemp', 'ECT'].map((name) => findChannel(channels, { name, units: 'C' }));
    expect(found.map((each) => each?.channel.name)).toEqual(['Coolant', 'OilTemp', undefined]);
  });

  test('of a sign flips a copy of the values, and the range', () => {
    const sent = { tMs: 0, channels: channelsOf('AccelX[G,-1,2] RPM'), values: Float64Array.of(0.5, 3000) };
    const { sample: correct } = createCorrector([{ name: 'AccelX', units: 'G', isFlipped: true }]);
    const sample = correct(sent);
    expect([[...sample.values], sample.channels[0]]).toMatchObject([[-0.5, 3000], { min: -2, max: 1 }]);
    expect([...asSent(sample).values]).toEqual([0.5, 3000]);
    expect(correct({ ...sent, tMs: 100 }).channels).toBe(sample.channels);
  });
});

describe('a rename', () => {
  const after = (...texts) =>
    texts
      .slice(1)
      .reduce(
        (known, text, at) =>
          renamesBetween(channelsOf(texts[at]), channelsOf(text), known).reduce(withCorrection, known),
        [],
      );
  const renamesIn = (...texts) => after(...texts).map(({ name, formerNames }) => `${formerNames}>${name}`);

  test.each([
    ['RPM Coolant[C,0,150] TPS[%]', 'RPM H2O_T[C,0,150] TPS[%]', ['Coolant>H2O_T']],
    ['RPM Coolant[C,0,150] TPS[%]', 'Gear RPM MAP[kPa] H2O_T[C,0,150]', ['Coolant>H2O_T']],
    ['Coolant[C,0,150] OilTemp[C,0,150]', 'Eau[C,0,150] Huile[C,0,150]', ['Coolant>Eau', 'OilTemp>Huile']],
    ['RPM Coolant[C,0,150] TPS[%]', 'RPM TPS[%] Cabin[C,0,150]', []],
    ['RPM Coolant[C,0,150]', 'RPM Cabin[C,0,60]', []],
    ['RPM Coolant[C,0,150]', 'RPM Boost[kPa,0,150]', []],
    ['RPM Coolant[C,0,150]', 'RPM OilTemp[C,0,150]', []],
    ['Coolant[C,0,150] OilTemp[C,0,150]', 'Temp[C,0,150]', []],
    ['RPM LapCount', 'RPM Sector', []],
  ])('from %s to %s is %j', (before, now, renames) => {
    expect(renamesIn(before, now)).toEqual(renames);
  });

  test('is not seen where one standard PID takes the place of another that means something', () => {
    const channels = STANDARD_PIDS.map(({ metric: { nm, ut, min, max } }) => ({ name: nm, units: ut, min, max }));
    for (const before of channels.filter(meaningOf)) {
      const meanings = channels.map((now) => meaningOf(correctChannels([now], renamesBetween([before], [now], []))[0]));
      expect(meanings, before.name).toEqual(channels.map(meaningOf));
    }
  });

  test('is followed through several names, forwards and back, even with no meaning', () => {
    const known = after('Analog1[mm,0,75]', 'Shock[mm,0,75]', 'DamperFL[mm,0,75]');
    const nameIn = (text, name) => findChannel(corrected(text, ...known), { name, units: 'mm' })?.channel.name;
    expect([nameIn('DamperFL[mm]', 'Analog1'), nameIn('Analog1[mm]', 'DamperFL')]).toEqual(['DamperFL', 'Analog1']);
    expect(nameIn('Analog1[Volts]', 'DamperFL')).toBeUndefined();
  });

  test('does not make a wheel the speed that laps are timed by', () => {
    const known = after('WheelSpeed[kph] Speed[kph]', 'VRoue[kph] Speed[kph]');
    expect(channelThatMeans(corrected('VRoue[kph] Speed[kph]', ...known), 'speed').name).toBe('Speed');
    expect(channelThatMeans(corrected('VRoue[kph]', ...known), 'speed').name).toBe('VRoue');
  });

  test('gives way to a new channel that takes the old name', () => {
    const channels = corrected('Outlet[C] Coolant[C]', ...after('Coolant[C]', 'Outlet[C]'));
    expect(channels.map(meaningOf)).toEqual([undefined, 'coolant']);
  });

  test("carries the user's correction along", () => {
    const said = { name: 'Volant', units: 'F', meaning: 'steering', trueUnits: 'deg', isFlipped: true };
    const [channel] = corrected('Wheel[F]', ...renamesBetween(channelsOf('Volant[F]'), channelsOf('Wheel[F]'), [said]));
    expect(channel).toMatchObject({ meaning: 'steering', units: 'deg', isFlipped: true });
  });
});
