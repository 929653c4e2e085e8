/**
 * Removes what Node has and Hermes lacks, for the rest of the test file. Import it first.
 * The list follows the sources of Hermes 250829098, which React Native 0.86 ships.
 */
const MISSING_FEATURES: [owner: object, names: string[]][] = [
  [
    globalThis,
    [
      'Atomics',
      'BroadcastChannel',
      'crypto',
      'FinalizationRegistry',
      'Iterator',
      'MessageChannel',
      'ReadableStream',
      'SharedArrayBuffer',
      'structuredClone',
      'TextDecoder',
      'TransformStream',
      'WebAssembly',
      'WritableStream',
    ],
  ],
  [
    Intl,
    [
      'DisplayNames',
      'DurationFormat',
      'ListFormat',
      'Locale',
      'PluralRules',
      'RelativeTimeFormat',
      'Segmenter',
      'supportedValuesOf',
    ],
  ],
  [Array, ['fromAsync']],
  [Array.prototype, ['toSorted']],
  [Map, ['groupBy']],
  [Object, ['groupBy']],
  [
    // The prototype of every built-in iterator.
    Object.getPrototypeOf(Object.getPrototypeOf([].values())),
    [
      'drop',
      'every',
      'filter',
      'find',
      'flatMap',
      'forEach',
      'map',
      'reduce',
      'some',
      'take',
      'toArray',
    ],
  ],
];

for (const [owner, names] of MISSING_FEATURES) {
  names.forEach(name => Reflect.deleteProperty(owner, name));
}
// The set-up files have already loaded modules that may have kept one of these.
jest.resetModules();
