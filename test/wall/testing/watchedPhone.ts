import { forEachSample } from '@rtd/core/channels/sample';
import { podiumOnPreference } from '@rtd/core/podium/podium';
import { decodeBlock } from '@rtd/core/sessions/packing/blockCodec';
import { unpackUplink } from '@rtd/core/wall/wire/uplink';
import { JOIN_CODE } from '../../support/testServer.ts';
import { unhurriedServer } from './gpsCar.ts';
import { carWithSignal } from './team.ts';

/** A car on the pit wall and on Podium. `toWall` and `toPodium` give every sample that left it, as `{name: value}`. */
export async function watchedPhone(ports = {}) {
  const lines = [];
  const openPodium = async (listener) => ({
    async write(bytes) {
      const written = Buffer.from(bytes).toString().trimEnd().split('\n').map(JSON.parse);
      lines.push(...written);
      if (written[0].cmd) listener.onBytes(Buffer.from('{"status":"ok"}\n'));
    },
    async close() {},
  });
  const [server, car] = [await unhurriedServer(), await carWithSignal({ ...ports, openPodium })];
  await car.wall.join(server.url, { joinCode: JOIN_CODE, carNumber: '42', team: { name: 'Late Apex' } });
  await car.podium.setKey('KEY');
  await car.preferences.set(podiumOnPreference, true);
  await car.settle();

  function toWall() {
    const rows = [];
    const lists = {};
    for (const { message, payload } of car.traffic.sent.filter(ArrayBuffer.isView).map(unpackUplink)) {
      const { type, channels } = message;
      if (type === 'run' || type === 'backfill') lists[type] = lists.named = channels ?? lists.named;
      if (payload.length === 0) continue;
      const block = decodeBlock(payload, { batch: lists.run, fill: lists.backfill, position: channels }[type]);
      forEachSample(block, ({ values }) => {
        const all = block.channels.map(({ name }, column) => [name, values[column]]);
        rows.push(Object.fromEntries(all.filter(([, value]) => !Number.isNaN(value))));
      });
    }
    return rows;
  }

  function toPodium() {
    let names = [];
    return lines.flatMap(({ s }) => {
      names = s?.meta?.map(({ nm }) => nm) ?? names;
      if (!s?.d) return [];
      const present = names.filter((_, bit) => s.d.at(-1) & (1 << bit));
      return Object.fromEntries(present.map((name, index) => [name, s.d[index]]));
    });
  }

  return { ...car, server, toWall, toPodium };
}
