import vm from 'node:vm';

const TYPED_ARRAY = 'Object.getPrototypeOf(Int8Array).prototype';
const ITERATOR = 'Object.getPrototypeOf(Object.getPrototypeOf([].keys()))';
const OF_ALL_ARRAYS = `at copyWithin entries every fill filter find findIndex findLast findLastIndex forEach
  includes indexOf join keys lastIndexOf map reduce reduceRight reverse slice some sort toLocaleString toString
  values`;

/** All that the Hermes of React Native 0.86 has on each object to which Node adds more. */
const BUILT_INS = {
  Array: 'from isArray of',
  'Array.prototype': `${OF_ALL_ARRAYS} concat flat flatMap pop push shift splice toReversed toSpliced unshift with`,
  [TYPED_ARRAY]: `${OF_ALL_ARRAYS} buffer byteLength byteOffset set subarray`,
  [ITERATOR]: '',
  ArrayBuffer: 'isView',
  'ArrayBuffer.prototype': 'byteLength slice',
  Intl: 'Collator DateTimeFormat NumberFormat getCanonicalLocales',
  JSON: 'parse stringify',
  Map: '',
  'Map.prototype': 'clear delete entries forEach get has keys set size values',
  Object: `assign create defineProperties defineProperty entries freeze fromEntries getOwnPropertyDescriptor
    getOwnPropertyDescriptors getOwnPropertyNames getOwnPropertySymbols getPrototypeOf hasOwn is isExtensible
    isFrozen isSealed keys preventExtensions seal setPrototypeOf values`,
  RegExp: '$1 $2 $3 $4 $5 $6 $7 $8 $9 input lastMatch lastParen leftContext rightContext',
  Uint8Array: 'BYTES_PER_ELEMENT',
  'Uint8Array.prototype': 'BYTES_PER_ELEMENT',
  'WeakMap.prototype': 'delete get has set',
  globalThis: `AggregateError Array ArrayBuffer BigInt BigInt64Array BigUint64Array Boolean DataView Date Error
    EvalError Float32Array Float64Array Function Infinity Int16Array Int32Array Int8Array Intl JSON Map Math NaN
    Number Object Promise Proxy RangeError ReferenceError Reflect RegExp Set String Symbol SyntaxError TypeError
    URIError Uint16Array Uint32Array Uint8Array Uint8ClampedArray WeakMap WeakRef WeakSet decodeURI
    decodeURIComponent encodeURI encodeURIComponent escape eval globalThis isFinite isNaN parseFloat parseInt
    undefined unescape`,
};

/** A JavaScript context with only the built-ins of a phone. It cannot show Hermes's own faults or speed. */
export function createHermes() {
  const context = vm.createContext();
  const run = (code, filename?) => vm.runInContext(code, context, { filename });
  const global = run('globalThis');

  for (const [path, names] of Object.entries(BUILT_INS)) {
    const object = run(path);
    const kept = `${names} constructor length name prototype`.split(/\s+/);
    for (const name of Object.getOwnPropertyNames(object)) if (!kept.includes(name)) delete object[name];
  }

  // What is made outside the context fails its `instanceof`.
  const ownObject = () => new global.Object();
  const ownBytes = (bytes) => new global.Uint8Array(bytes);

  Object.assign(global, {
    atob,
    btoa,
    HermesInternal: { hasPromise: () => true },
    TextEncoder: class extends TextEncoder {
      override encode = (text) => ownBytes(super.encode(text));
    },
  });
  return { global, run, ownObject, ownBytes };
}
