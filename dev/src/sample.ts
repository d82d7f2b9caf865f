import { writeFileSync } from 'node:fs';
import { sampleFile } from './sample/sampleFile.ts';

const bytes = await sampleFile();
const json = JSON.stringify({ sessionFile: Buffer.from(bytes).toString('base64') });
writeFileSync(new URL('../../core/data/sample-session.json', import.meta.url), `${json}\n`);
console.log(`Wrote core/data/sample-session.json: a session file of ${Math.round(bytes.length / 1000)} kB.`);
