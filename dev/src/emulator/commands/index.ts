import type { Model } from '../models.ts';
import { actionCommands, alertCommands, setVChan, streamCommands } from './actions.ts';
import type { Command, Commands } from './command.ts';
import { inputCommands } from './inputs.ts';
import { mappingCommands } from './mappings.ts';
import { scriptCommands } from './script.ts';
import { sectionCommands } from './sections.ts';
import { statusCommands } from './status.ts';
import { trackCommands } from './tracks.ts';

/** Every section's reply in one. */
function readAll(configuration: Commands): Command {
  const getters = Object.entries(configuration).filter(([name]) => name.startsWith('get'));
  return (...request) => ({ cfg: Object.assign({}, ...getters.map(([, get]) => get(...request))) });
}

export function commandsOf(model: Model): Map<string, Command> {
  const hasScript = model.flags.includes('lua');
  const configuration: Commands = {
    ...inputCommands(model),
    ...sectionCommands(model),
    ...mappingCommands(model),
    ...trackCommands,
    ...(hasScript && scriptCommands),
  };
  const commands = { ...configuration, ...statusCommands, ...streamCommands, ...alertCommands, ...actionCommands };
  if (hasScript) commands.setVChan = setVChan;
  if (model.flags.includes('cell')) commands.hb = (_, logger) => ({ hb: logger.uptimeMs });
  if (model.dense) commands.getCfg = readAll(configuration);
  return new Map(Object.entries(commands));
}
