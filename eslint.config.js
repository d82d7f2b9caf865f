import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';
import { hermes } from './eslint.hermes.js';
import { layers } from './eslint.layers.js';
import { appState } from './eslint.state.js';

const TESTS = ['**/*.test.*', '**/testing/**'];
const FOLDERS = ['core', 'app', 'server', 'cli', 'dev', 'test', 'bench'];

/** Shipped code imports its own folder and the core, and nothing else of ours. */
function shipped(folder, ...morePatterns) {
  const others = FOLDERS.filter((other) => other !== folder && other !== 'core').join('|');
  const patterns = [
    { regex: `^(@rtd/|(\\.\\./){2,})(${others})(-app)?(/|$)`, message: `${folder}/ may import only the core.` },
    ...morePatterns,
  ];
  return {
    files: [`${folder}/src/**`, `${folder}/index.ts`],
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const useTheClock = 'Time is an input: take the Clock port.';

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/public/', '.build/', 'app/ios/', 'app/android/']),
  expo,
  {
    rules: {
      // tsc checks these, and far faster.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external', 'internal'], 'parent', ['sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  { files: ['**/*.{js,mjs,cjs}'], languageOptions: { globals: globals.node } },
  shipped('core', { regex: '^(node:|react|expo|@react)', message: 'The core declares ports instead.' }),
  shipped(
    'app',
    { regex: '^lucide-react-native$', message: 'Import lucide-react-native/icons/NAME.' },
    { regex: '^react$', importNames: ['createContext'], message: 'Use carriedContext, or sheets will not see it.' },
  ),
  shipped('server'),
  shipped('cli'),
  layers,
  hermes,
  appState,
  {
    files: TESTS,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'ExpressionStatement > CallExpression[callee.object.name=fc][callee.property.name=assert]',
          message: 'Await it, or the test passes before the property has run.',
        },
      ],
    },
  },
  {
    files: ['core/src/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-globals': [
        'error',
        ...['setTimeout', 'setInterval', 'performance'].map((name) => ({ name, message: useTheClock })),
        ...['Intl', 'Buffer', 'process'].map((name) => ({ name, message: 'Phones lack it.' })),
      ],
      'no-restricted-properties': ['error', { object: 'Date', property: 'now', message: useTheClock }],
    },
  },
]);
