import { keyBy } from 'es-toolkit';
import { createEmulator, type Emulator, type EmulatorOptions } from '../emulator/emulator.ts';
import { fitOut } from '../standIns/fitOut.ts';
import { DEV_EXPORT_DIR } from './expo.ts';
import { startFront, type FrontOptions } from './front.ts';

export type RigOptions = EmulatorOptions &
  Pick<FrontOptions, 'link' | 'timing' | 'serverUrl' | 'podiumUrl'> & { sources?: string[] };

/** An emulator and the exported dev app on a free port, for browser tests and benchmarks. Run `exportDevApp` first. */
export async function startRig({
  link,
  timing,
  serverUrl,
  podiumUrl,
  sources = ['logger'],
  ...options
}: RigOptions = {}) {
  const { loggers, standIns, setSpeed, stop } = fitOut(sources, options);
  const front = await startFront({
    app: { exportDir: DEV_EXPORT_DIR },
    loggers,
    standIns,
    link,
    timing,
    serverUrl,
    podiumUrl,
  });
  return {
    url: front.url,
    emulator: loggers[0],
    standIns: keyBy(standIns, ({ kind }) => kind),
    setSpeed,
    /** Another logger nearby, with a serial number of its own. */
    addEmulator(another: EmulatorOptions = {}): Emulator {
      const emulator = createEmulator({
        serial: `EMULATED${String(loggers.length + 1).padStart(16, '0')}`,
        ...another,
      });
      loggers.push(emulator);
      return emulator;
    },
    async stop() {
      stop();
      for (const logger of loggers) logger.stop();
      await front.close();
    },
  };
}

export type Rig = Awaited<ReturnType<typeof startRig>>;
