import { expect, onTestFinished, test, vi } from 'vitest';
import { startBackend } from './backend.ts';

test('without a database, development says so in one line and runs the rest', async () => {
  vi.stubEnv('DATABASE_URL', '');
  onTestFinished(() => void vi.unstubAllEnvs());
  const said = [];
  const backend = await startBackend({ say: (line) => void said.push(line) });
  await backend.stop();
  expect(backend).toMatchObject({ serverUrl: undefined, podiumUrl: expect.stringMatching(/^ws:\/\/127\.0\.0\.1:/) });
  expect(said).toEqual([expect.stringMatching(/^Running without the pit wall.*DATABASE_URL is not set.*$/)]);
});
