import { defineConfig } from 'vitest/config';
import { BaseSequencer } from 'vitest/node';

/** The soak takes minutes, which the other tests can fill. */
class SoakFirst extends BaseSequencer {
  async sort(files) {
    const isSoak = ({ moduleId }) => Number(moduleId.endsWith('soak.test.ts'));
    return (await super.sort(files)).toSorted((one, other) => isSoak(other) - isSoak(one));
  }
}

export default defineConfig(({ mode }) => ({
  test: {
    include: ['{core,app,server,cli,dev,test}/**/*.test.ts'],
    // No module holds state, and loading them again for each file would double the time.
    isolate: false,
    sequence: { sequencer: SoakFirst },
    setupFiles: ['test/support/seededProperties.ts'],
    testTimeout: mode === 'long' ? 0 : 120_000,
    hookTimeout: 120_000,
    provide: { longRun: mode === 'long' },
  },
}));
