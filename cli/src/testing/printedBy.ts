import { vi } from 'vitest';

export const printedBy =
  (run) =>
  async (...args) => {
    const lines = [];
    const log = vi.spyOn(console, 'log').mockImplementation((line) => lines.push(line));
    await run(args).finally(() => log.mockRestore());
    return lines.join('\n');
  };
