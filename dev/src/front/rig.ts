import { createEmulator, type Emulator, type EmulatorOptions } from '../emulator/emulator.ts';
import { DEV_EXPORT_DIR } from './expo.ts';
import { startFront, type FrontOptions } from './front.ts';

export type RigOptions = EmulatorOptions & Pick<FrontOptions, 'link' | 'serverUrl' | 'podiumUrl'>;

/** An emulator and the exported dev app on a free port, for browser tests and benchmarks. Run `exportDevApp` first. */
export async function startRig({ link, serverUrl, podiumUrl, ...options }: RigOptions = {}) {
  const loggers = [createEmulator(options)];
  const front = await startFront({ app: { exportDir: DEV_EXPORT_DIR }, loggers, link, serverUrl, podiumUrl });
  return {
    url: front.url,
    emulator: loggers[0],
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
      for (const logger of loggers) logger.stop();
      await front.close();
    },
  };
}

export type Rig = Awaited<ReturnType<typeof startRig>>;
