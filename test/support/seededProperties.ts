import * as fc from 'fast-check';
import { inject } from 'vitest';

// The long run draws a new seed, which a failure prints.
fc.configureGlobal(inject('longRun') ? { numRuns: 20_000 } : { numRuns: 100, seed: 7223 });
