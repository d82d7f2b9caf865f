import { diskFile } from '@rtd/cli/diskFile';
import { memoize } from 'es-toolkit';
import { readFileSync } from 'node:fs';
import { hasReferenceData, referencePath } from '../../../../test/support/referenceData.ts';
import { importTexts } from '../../logs/testing/logs.ts';

/** Every real log that the app imports. */
export const REAL_LOGS = (hasReferenceData ? JSON.parse(readFileSync(referencePath('logs/expected.json'), 'utf8')) : [])
  .map(({ file }) => file)
  .filter((file) => !/^(dbc|gps-csv)\/|no-header/.test(file));

/** Imported once for each test file, so leave it as it is. */
export const realLog = memoize(async (file) => importTexts(await diskFile(referencePath('logs', file))));
