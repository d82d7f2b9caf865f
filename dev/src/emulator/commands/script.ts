import type { Logger } from '../logger.ts';
import { SCRIPT_BYTES } from '../models.ts';
import { scan, scanInt, scriptTextOf } from '../wire/tokens.ts';
import { action, RC, section, type Commands } from './command.ts';

const PAGE_BYTES = 256;
const MORE_PAGES = 1;
export const LAST_PAGE = 2;

export const isPageMode = (mode: number) => mode === MORE_PAGES || mode === LAST_PAGE;

const savedScript = ({ device }: Logger) => device.flash.script.toString('latin1').split('\0', 1)[0];

function restartScript(logger: Logger) {
  logger.debug(`[lua] Loaded ${savedScript(logger).length} bytes. The emulator does not run scripts.`);
}

export const scriptCommands: Commands = {
  ...section(
    'script',
    (_, logger) => ({ page: null, data: savedScript(logger) }),
    (body, logger) => {
      const [page, mode, data] = [scanInt(body, 'page'), scanInt(body, 'mode'), scan(body, 'data', 'string')];
      if (page === undefined || mode === undefined || !data) return RC.badParameter;
      const offset = page * PAGE_BYTES;
      if (offset < 0 || offset >= SCRIPT_BYTES) return RC.badParameter;
      if (!isPageMode(mode)) return RC.failed;

      // Pages are laid over the old script, so after a full last page its tail carries on.
      const script = (logger.unsaved.script ??= Buffer.from(logger.device.flash.script));
      script.fill(0, offset, offset + PAGE_BYTES).write(scriptTextOf(data), offset, PAGE_BYTES, 'latin1');
      if (mode === LAST_PAGE) {
        logger.device.flash.script = script;
        logger.unsaved.script = undefined;
        restartScript(logger);
      }
      return RC.accepted;
    },
  ),
  runScript: action((_, logger) => restartScript(logger)),
};
