// What code on a phone can use. Node and Chromium have more, so no test would
// notice. From the sources of Hermes 250829098 and React Native 0.86.

// Beyond the language's own. `window` and `process` exist, but nearly empty.
const GLOBALS = [
  'AbortController',
  'URL',
  'URLSearchParams',
  'TextEncoder',
  'WebSocket',
  'cancelAnimationFrame',
  'cancelIdleCallback',
  'clearInterval',
  'clearTimeout',
  'console',
  'fetch',
  'module',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'requestIdleCallback',
  'require',
  'setInterval',
  'setTimeout',
];

const MISSING_GLOBALS = [
  'Atomics',
  'FinalizationRegistry',
  'Float16Array',
  'Iterator',
  'SharedArrayBuffer',
  'Temporal',
];

const MISSING_STATICS = {
  Array: ['fromAsync'],
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ],
  Map: ['groupBy'],
  Object: ['groupBy'],
  RegExp: ['escape'],
  URL: ['canParse', 'parse'],
};

const MISSING_METHODS = ['toSorted', 'formatRange', 'throwIfAborted'];

const message = 'Hermes or React Native lacks it.';

module.exports = {
  languageOptions: {
    globals: Object.fromEntries(GLOBALS.map((name) => [name, 'readonly'])),
  },
  rules: {
    'no-restricted-globals': [
      'error',
      ...MISSING_GLOBALS.map((name) => ({name, message})),
    ],
    'no-restricted-properties': [
      'error',
      ...Object.entries(MISSING_STATICS).flatMap(([object, properties]) =>
        properties.map((property) => ({object, property, message})),
      ),
      ...MISSING_METHODS.map((property) => ({property, message})),
    ],
    'no-restricted-syntax': [
      'error',
      {selector: 'Literal[regex.flags=/v/]', message: `The v flag: ${message}`},
      {
        selector:
          'CallExpression[callee.property.name=/^(map|filter|find|some|every|reduce|flatMap|forEach|take|drop|toArray)$/][callee.object.callee.property.name=/^(keys|values|entries|matchAll)$/]:not([callee.object.callee.object.name="Object"])',
        message: `An iterator helper: ${message} Spread into an array first.`,
      },
    ],
  },
};
