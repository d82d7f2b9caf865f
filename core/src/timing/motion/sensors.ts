import { isMath, sourceOf, type Channel } from '../../channels/channel.ts';
import { indexOfMeaning, meaningOf, plainName } from '../../channels/meanings.ts';

const AXES = ['longitudinalG', 'lateralG', 'verticalG'] as const;
const MOST_WHEELS = 4;
/** A name only puts a channel on trial. Its units count for nothing, as they are often wrong. */
const WHEEL = /speed|spd|^vss|wheelrpm|^(wss?|v)[flr]{2}$/;
const NO_WHEEL = /gps|calc|engine|turbo|fan|pump|wind|air|vert|shock|damper|limit|accuracy|max|min|avg/;

/** The columns of the car's own sensors of how it moves. */
export interface Sensors {
  /** The accelerometer's, whichever way they point. */
  axes: number[];
  /** Whatever turns with the road: the engine, and wheels. */
  shafts: number[];
  engine: number;
}

export function sensorsOf(channels: readonly Channel[]): Sensors {
  const receivers = channels.filter((channel) => meaningOf(channel) === 'latitude').map(sourceOf);
  const gpsSpeeds = [channels, ...receivers.map((id) => channels.filter((channel) => sourceOf(channel) === id))].map(
    (list) => list[indexOfMeaning(list, 'speed')],
  );
  const wheels = channels.flatMap((channel, column) => {
    const name = plainName(channel.name);
    const isNamedSo = channel.meaning !== null && WHEEL.test(name) && !NO_WHEEL.test(name);
    return isNamedSo && !isMath(channel) && !gpsSpeeds.includes(channel) ? column : [];
  });
  const present = (columns: number[]) => columns.filter((column) => column >= 0);
  const engine = indexOfMeaning(channels, 'rpm');
  return {
    engine,
    axes: present(AXES.map((meaning) => indexOfMeaning(channels, meaning))),
    shafts: present([engine, ...wheels.slice(0, MOST_WHEELS)]),
  };
}

export function sensorNamesOf(channels: readonly Channel[]) {
  const { axes, shafts } = sensorsOf(channels);
  return [...axes, ...shafts].map((column) => channels[column].name);
}
