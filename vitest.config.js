import { defineConfig } from 'vitest/config';

export default defineConfig(({ mode }) => ({
  test: {
    include: ['{core,app,server,cli,dev,test}/**/*.test.ts'],
    // No module holds state, and loading them again for each file would double the time.
    isolate: false,
    setupFiles: ['test/support/seededProperties.ts'],
    testTimeout: mode === 'long' ? 0 : 120_000,
    hookTimeout: 120_000,
    provide: { longRun: mode === 'long' },
  },
}));
