import { hermes } from './eslint.hermes.js';

const IN_MODULE = ':matches(Program, ExportNamedDeclaration) > VariableDeclaration';
const HOLDERS = 'watched|createListeners|createStore|createRouter|createNavigationContainerRef';

/** Screens read state with `useLive` and `useStored`, and no module holds any. */
export const appState = {
  files: ['app/src/**'],
  // These two follow every screen frame, which the store must not.
  ignores: [...hermes.ignores, 'app/src/instruments/drawing.ts', 'app/src/analysis/chart/scene.ts'],
  rules: {
    // A later setting of a rule replaces the earlier one.
    'no-restricted-syntax': [
      ...hermes.rules['no-restricted-syntax'],
      { selector: 'ImportSpecifier[imported.name=useSyncExternalStore]', message: 'Read live state with useLive.' },
      {
        selector: `${IN_MODULE}[kind=let], ${IN_MODULE} > VariableDeclarator[init.callee.name=/^(${HOLDERS})$/]`,
        message: 'State that screens share belongs in the store: see defineShared.',
      },
    ],
  },
};
