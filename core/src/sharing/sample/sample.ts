import { toByteArray } from 'base64-js';
import sample from '../../../data/sample-session.json' with { type: 'json' };
import type { Job } from '../../base/errors.ts';
import { fileInMemory } from '../../base/files.ts';
import { openSessionFile } from '../file/openFile.ts';

/** Import this module only when it is asked for, since it holds the samples. `npm run sample` makes them. */
export const openSample = (storage: Parameters<typeof openSessionFile>[0], job?: Job) =>
  openSessionFile(storage, fileInMemory('The sample', toByteArray(sample.sessionFile)), job);
