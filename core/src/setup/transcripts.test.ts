import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { hasReferenceData, referencePath } from '../../../test/support/referenceData.ts';
import { identify } from '../logger/identity.ts';
import { LoggerRefusal } from '../logger/refusal.ts';
import { statusSchema } from '../logger/status.ts';
import { decode, matches, parseBytes } from './can/mapping.ts';
import { adopt } from './files/adopt.ts';
import { openConfigLink } from './reader.ts';
import { changesBetween } from './review.ts';
import { SECTIONS } from './sections/index.ts';
import { plainStatus } from './status/plainStatus.ts';
import { planWrite } from './writer.ts';

function exchangesIn(name) {
  const steps = readFileSync(referencePath('logger-protocol/transcripts', `${name}.jsonl`), 'utf8')
    .trim()
    .split('\n');
  const opened = (line) => Object.entries(JSON.parse(line.slice(line.indexOf('{'))))[0];
  return steps
    .map((step) => JSON.parse(step))
    .flatMap(({ send, recv, can }) => {
      const answer = recv?.find((line) => line.includes('{'));
      return send && answer ? { command: opened(send)[0], body: opened(send)[1], reply: opened(answer)[1], can } : [];
    });
}

async function recordedLogger(model) {
  const exchanges = exchangesIn(`defaults-${model}`);
  async function request(name) {
    const { reply = { rc: 0 } } = exchanges.find(({ command }) => command === name) ?? {};
    if (reply.rc === 0) throw new LoggerRefusal(0);
    return reply;
  }
  const logger = await identify({ request });
  const held = await openConfigLink({ request }, logger).read();
  return {
    logger,
    held,
    request,
    laid: (file) => adopt({ ...file, ver: { unit: 'same' } }, held, { ...logger, unitId: 'same' }).config,
  };
}

describe.skipIf(!hasReferenceData)('against what the real firmware said', () => {
  test.each([
    ['pro-mk2', 16],
    ['pro-mk3', 16],
    ['track', 12],
    ['track-mk2', 13],
  ])('a %s has %i sections, with every field described and its factory value allowed', async (model, count) => {
    const { held, logger, request } = await recordedLogger(model);
    expect(Object.keys(held)).toHaveLength(count);
    for (const { fields, value } of SECTIONS.flatMap((each) =>
      held[each.key] ? each.parts(held[each.key], logger.capabilities) : [],
    )) {
      for (const { group, path, problem } of fields) {
        expect([path, group === 'Other settings', problem(path.reduce((at, key) => at[key], value))]).toEqual([
          path,
          false,
          undefined,
        ]);
      }
    }
    const rows = plainStatus(statusSchema.parse(await request('getStatus'))).flatMap((part) => part.rows);
    expect(rows).toContainEqual({ label: 'Source', value: 'Waiting for a fix' });
    expect(rows.filter(({ label }) => label.includes('.'))).toEqual([]);
  });

  test('every sound write counts as proved by its read-back', async () => {
    const { logger, laid } = await recordedLogger('pro-mk3');
    const exchanges = exchangesIn('write-sections');
    const sent = {};
    let proved = 0;
    for (const [index, { command, body }] of exchanges.entries()) {
      const section = SECTIONS.find(({ wire }) => wire.set === command);
      if (!section || (section.key in sent && section.key !== 'trackCfg')) continue;
      sent[section.key] = { ...sent[section.key], ...body };
      const [wanted, readBack] = [sent[section.key], exchanges[index + 1].reply].map(
        (value) => laid({ [section.key]: value })[section.key],
      );
      expect(
        changesBetween(section, readBack, wanted, logger.capabilities).filter((change) => !change.isWriteOnly),
      ).toEqual([]);
      proved++;
    }
    expect(proved).toBe(13);
  });

  test.each([
    ['obd2Cfg', 'getObd2Cfg', 'setObd2Cfg', 4],
    ['canChanCfg', 'getCanChanCfg', 'setCanChanCfg', 3],
    ['scriptCfg', 'getScriptCfg', 'setScriptCfg', 3],
  ])('%s is paged just as the firmware took it', async (key, getter, setter, pages) => {
    const { logger, held, laid } = await recordedLogger('pro-mk3');
    const named = (name) => exchangesIn('write-lists').filter(({ command }) => command === name);
    const [{ bodies }] = planWrite(logger, held, laid({ [key]: named(getter)[0].reply })).steps;
    const parsed = bodies.map((body) => (body instanceof Uint8Array ? JSON.parse(Buffer.from(body)) : body));
    expect(parsed).toEqual(
      named(setter)
        .slice(0, pages)
        .map(({ body }) => body),
    );
  });

  test('the preview decodes frames to the values that the firmware gave', () => {
    const exchanges = exchangesIn('can-mapping');
    const { chans } = exchanges.find(({ command }) => command === 'getCanChanCfg').reply;
    const names = exchanges.find(({ command }) => command === 'getMeta').reply.map(({ nm }) => nm);
    const frames = exchanges
      .flatMap(({ can = [] }) => can)
      .map((frame) => ({ ...frame, data: parseBytes(frame.data) }));
    const previews = chans.map(
      (mapping) => decode(mapping, frames.findLast((frame) => matches(mapping, frame)).data).value,
    );
    expect(previews).toEqual(chans.map(({ nm }) => exchanges.at(-1).reply.d[names.indexOf(nm)]));
  });
});
