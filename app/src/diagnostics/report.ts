import { secretNames } from '@rtd/core/base/ports';
import type { Cockpit } from '@rtd/core/cockpit/cockpit';
import { LINK_KINDS } from '@rtd/core/links/transport';
import { attempt, compact, pick } from 'es-toolkit';
import { scrub } from './scrub';

type Needs = Pick<
  Cockpit,
  'clock' | 'connection' | 'faults' | 'garage' | 'readings' | 'secrets' | 'sources' | 'transports'
>;

/** A secret may be JSON that holds several. */
function textsIn(secret: string) {
  const texts = [secret];
  attempt(() => JSON.parse(secret, (_key, value) => typeof value === 'string' && texts.push(value)));
  return texts;
}

const spellTime = (utcMs: number) => new Date(utcMs).toISOString();

/** Made of chosen fields only, so that it holds no key, serial, password or position. */
export async function diagnosticsOf(cockpit: Needs, versions: Record<string, string | undefined>) {
  const { clock, connection, faults, readings, transports } = cockpit;
  const { logger, characteristics = [] } = connection.lastMet;
  const { phase, problem, device } = connection.state.get();
  const stored = compact(
    await Promise.all(secretNames(cockpit.garage.slots()).map((name) => cockpit.secrets.get(name))),
  );
  const sources = cockpit.sources.state.get();
  // A RaceBox's name ends in its serial.
  const ofDevices = sources.flatMap((each) => [each.device?.address, each.kind === 'racebox' && each.device?.name]);
  const secrets = compact([...stored.flatMap(textsIn), logger?.serial, ...ofDevices]);
  return {
    madeAt: spellTime(clock.utcMs()),
    versions,
    logger: logger ? pick(logger, ['model', 'modelCode', 'firmware', 'capabilities']) : null,
    link: { kind: device?.link ?? null, phase, problem, offered: LINK_KINDS.filter((kind) => transports[kind]) },
    sources: sources.map(({ device: own, ...status }) => ({ ...status, link: own?.link ?? null })),
    counts: { ...connection.counts },
    bleCharacteristics: characteristics,
    channels: readings.measured.get(),
    recentErrors: faults.recent
      .get()
      .map(({ utcMs, where, message }) => ({ at: spellTime(utcMs), where, message: scrub(message, secrets) })),
  };
}

export type Diagnostics = Awaited<ReturnType<typeof diagnosticsOf>>;
