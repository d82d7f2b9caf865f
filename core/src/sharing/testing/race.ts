import { cornerMapOf, cornerMapsPreference } from '../../analysis/debrief/corners.ts';
import { fileOf } from '../../backup/testing/phones.ts';
import { correctionsPreference } from '../../channels/corrections.ts';
import { mathChannelsPreference } from '../../math/mathChannel.ts';
import { inLap, lap, withPitLines } from '../../race/testing/oval.ts';
import { raceCar } from '../../race/testing/raceCar.ts';
import { readLapFixes } from '../../timing/fixes/fixReader.ts';
import { CHANNELS, OVAL_LINES, ovalDrive } from '../../timing/testing/drives.ts';
import { planeAt } from '../../tracks/geo.ts';
import { ownTracks } from '../../tracks/library.ts';
import { sessionFileOf } from '../file/writeFile.ts';

export const NOTES = 'Rear bar two holes softer';
export const DOUBLED = { id: 'm', name: 'Doubled', formula: 'Speed * 2', inputUnits: [], units: '', precision: 1 };
export const RENAMED = {
  name: 'Speed',
  units: CHANNELS.find(({ name }) => name === 'Speed').units,
  formerNames: ['Pace'],
};

/** Recorded on an own track. Ana drives laps 1 to 3 and pits, and the driving order puts Ben in for 4 to 6. */
export async function racedCar() {
  const car = await raceCar({ drivers: ['Ana', 'Ben'] });
  await car.garage.rename(car.garage.state.get().car, 'Miata');
  const outline = [[0, 0], ...lap()].map(([x, y]) => planeAt(OVAL_LINES.startFinish).toLatLon({ x, y }));
  await car.entries.of(ownTracks).put({ ...withPitLines(), name: 'Home Oval', outline });
  await car.preferences.set(mathChannelsPreference, [DOUBLED]);
  await car.preferences.set(correctionsPreference, [RENAMED]);
  await car.clock.advance(50_000);
  await car.drive(
    ovalDrive([lap(101), lap(100), inLap([90]), lap(110), lap(103), lap(102)], { halfStraightM: 1200, hz: 5 }),
  );
  const { sessionId: id, laps } = car.state();
  await car.recorder.end();
  await car.sessions.update(id, { name: 'Sunday', notes: NOTES });
  await car.editor.editLap(id, laps[0], { cones: 1 });
  const found = cornerMapOf({ lap: laps[1], fixes: await readLapFixes(car.sessions, id, laps[1]) });
  const bends = found.bends.map((bend, at) => ({ ...bend, name: ['East', 'West'][at] }));
  await car.preferences.set(cornerMapsPreference, [{ ...found, bends }]);
  return { ...car, id };
}

export async function bytesOf(device, id, choice = {}) {
  const { content } = sessionFileOf(device, await device.sessions.get(id), { audience: 'team', ...choice });
  return Buffer.concat(await Array.fromAsync(content));
}

export const asFile = (bytes) => ({ ...fileOf(bytes, 4099), name: 'race.rtdsession' });
export const sessionFile = async (...given) => asFile(await bytesOf(...given));
