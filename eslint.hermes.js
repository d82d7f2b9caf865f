const message = 'Hermes, which runs the app on a phone, may lack it.';

const GLOBALS = [
  ...['Intl', 'Buffer', 'WebAssembly', 'SharedArrayBuffer', 'Atomics', 'FinalizationRegistry', 'Iterator', 'Temporal'],
  ...['crypto', 'document', 'localStorage', 'CompressionStream', 'DecompressionStream', 'Worker'],
];

const STATICS = {
  Object: 'groupBy',
  Map: 'groupBy',
  Array: 'fromAsync',
  Promise: 'try',
  RegExp: 'escape',
  Uint8Array: 'fromBase64',
};

const METHODS =
  'toSorted|toWellFormed|isWellFormed|toBase64|isSubsetOf|isSupersetOf|isDisjointFrom|symmetricDifference';
const ITERATOR_HELPERS = 'map|filter|reduce|find|some|every|flatMap|forEach|take|drop|toArray';

const SELECTORS = [
  ...GLOBALS.map((name) => `:matches(MemberExpression[object.name="${name}"], NewExpression[callee.name="${name}"])`),
  ...Object.entries(STATICS).map(
    ([object, name]) => `MemberExpression[object.name="${object}"][property.name="${name}"]`,
  ),
  `MemberExpression[property.name=/^(${METHODS})$/]`,
  'CallExpression > MemberExpression.callee[property.name=/^(union|intersection|difference)$/][object.name!="z"]',
  `MemberExpression[property.name=/^(${ITERATOR_HELPERS})$/] > CallExpression.object` +
    '[callee.property.name=/^(keys|values|entries|matchAll)$/][callee.object.name!="Object"]',
];

/** Node and Chromium have all of these, so no test would notice one. */
export const hermes = {
  files: ['{core,app}/src/**'],
  ignores: ['**/*.test.*', '**/testing/**', '**/*.web.*', '**/browser[A-Z]*'],
  rules: { 'no-restricted-syntax': ['error', ...SELECTORS.map((selector) => ({ selector, message }))] },
};
