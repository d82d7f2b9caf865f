import { defineConfig } from 'vitest/config';

export default defineConfig(({ mode }) => ({
  test: {
    include: ['{core,app,server,cli,dev,test}/**/*.test.ts'],
    setupFiles: ['test/support/seededProperties.ts'],
    testTimeout: mode === 'long' ? 0 : 120_000,
    hookTimeout: 120_000,
    provide: { longRun: mode === 'long' },
  },
}));
