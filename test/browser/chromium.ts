import { existsSync } from 'node:fs';
import path from 'node:path';

const onPath = ['chromium', 'chromium-browser', 'google-chrome']
  .flatMap((name) => (process.env.PATH ?? '').split(path.delimiter).map((folder) => path.join(folder, name)))
  .find((file) => existsSync(file));

/** The installed Chromium, able to reach loopback and nothing else. */
export const launchOptions = {
  executablePath: process.env.CHROMIUM ?? onPath ?? 'chromium',
  args: [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
    '--no-proxy-server',
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
  ],
};

export const VIEWPORTS = {
  upright: { width: 390, height: 844 },
  onItsSide: { width: 844, height: 390 },
  laptop: { width: 1280, height: 800 },
};
