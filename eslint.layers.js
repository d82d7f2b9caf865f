import { readdirSync } from 'node:fs';

/** Lowest first. A folder imports only from those before it, types included. docs/architecture.md draws them. */
const LAYERS = {
  'core/src': [
    'base',
    'database',
    'channels',
    'links',
    'ourServer',
    'tracks',
    'sessions',
    'storage',
    'sources',
    'recording',
    'logger',
    'timing',
    'race',
    'math',
    'alarms',
    'dash',
    'analysis',
    'logs',
    'messages',
    'phone',
    'podium',
    'wall',
    'usage',
    'setup',
    'backup',
    'cockpit',
  ],
  'app/src': [
    'platform',
    'connection',
    'phone',
    'state',
    'ui',
    'navigation',
    'channels',
    'charts',
    'instruments',
    'ourServer',
    'tracks',
    'sessions',
    'background',
    'logger',
    'recording',
    'timing',
    'messages',
    'race',
    'math',
    'alarms',
    'dash',
    'logs',
    'analysis',
    'setup',
    'diagnostics',
    'backup',
    'settings',
    'uplinks',
    'podium',
    'wall',
    'wizard',
    'shell',
  ],
  'app/src/analysis': ['chart', 'map', 'video', 'debrief', 'lap', 'session', 'list'],
  'app/src/dash': ['gauges', 'screens', 'editor'],
  'app/src/race': ['terms', 'board', 'crew', 'stop', 'report', 'settings'],
  'app/src/setup': ['opened', 'review', 'notices', 'form', 'parts', 'can', 'presets', 'pages'],
  'app/src/timing': ['laps', 'settings', 'tab'],
  'app/src/tracks': ['outline', 'map', 'library', 'editor', 'settings'],
  'app/src/wall': ['team', 'uplink', 'viewer'],
};

function zonesOf([root, folders]) {
  const unplaced = readdirSync(root, { withFileTypes: true }).find(
    (entry) => entry.isDirectory() && entry.name !== 'testing' && !folders.includes(entry.name),
  );
  if (unplaced) throw new Error(`Give ${root}/${unplaced.name} its place in eslint.layers.js.`);
  return folders.slice(0, -1).map((folder, index) => ({
    target: `${root}/${folder}`,
    from: folders.slice(index + 1).map((higher) => `${root}/${higher}`),
    message: `That lies above ${folder}/: see eslint.layers.js.`,
  }));
}

export const layers = {
  files: Object.keys(LAYERS).map((root) => `${root}/**`),
  ignores: ['**/*.test.*', '**/testing/**'],
  rules: { 'import/no-restricted-paths': ['error', { zones: Object.entries(LAYERS).flatMap(zonesOf) }] },
};
