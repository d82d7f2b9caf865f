import { spawn } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, globSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { text } from 'node:stream/consumers';

const ROOT = path.resolve(import.meta.dirname, '../../..');

/** Without the last, Expo downloads DevTools and announces itself on the local network. */
const OFFLINE = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** Runs Expo's command line on the dev entry point. */
export const runExpo = (...args: string[]) =>
  spawn(process.execPath, [path.join(ROOT, 'node_modules/expo/bin/cli'), ...args], {
    cwd: path.join(ROOT, 'dev/app'),
    env: { ...process.env, ...OFFLINE },
    stdio: ['ignore', 'pipe', 'inherit'],
  });

function fingerprintOfSources() {
  const exclude = ['**/node_modules', '**/dist', '**/testing', '**/*.test.*', '**/*.tsbuildinfo', 'app/{ios,android}'];
  const hash = createHash('sha256');
  for (const name of globSync(['{core,app,dev/app,patches}/**', 'package-lock.json'], { cwd: ROOT, exclude }).sort()) {
    const file = path.join(ROOT, name);
    if (statSync(file).isFile()) hash.update(name).update(readFileSync(file));
  }
  return hash.digest('hex');
}

export const DEV_EXPORT_DIR = path.join(ROOT, '.build/dev-web');

/** Builds the dev entry point for the web, unless nothing in it has changed. */
export async function exportDevApp() {
  const stamp = path.join(DEV_EXPORT_DIR, `.${fingerprintOfSources()}`);
  if (existsSync(stamp)) return;
  const expo = runExpo('export', '--platform', 'web', '--max-workers', '2', '--output-dir', DEV_EXPORT_DIR);
  const [output, [status]] = await Promise.all([text(expo.stdout), once(expo, 'exit')]);
  if (status !== 0) throw new Error(`The dev app could not be exported.\n${output}`);
  writeFileSync(stamp, '');
}
