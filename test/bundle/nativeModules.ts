/** Libraries look for these, and act otherwise if they are there. */
const NOT_IN_THE_APP = [
  'EXDevLauncher',
  'ExpoAppMetrics',
  'ExpoGo',
  'ExpoObserve',
  'ExpoUpdates',
  'PlatformLocalStorage',
  'RNC_AsyncSQLiteDBStorage',
];

/** Answers any other call with nothing, but must not look like a promise or an ES module. */
export const orNothing = (module) =>
  new Proxy(module, {
    get(target, name) {
      const isSettled =
        name in target || typeof name === 'symbol' || name === 'then' || name === '__esModule';
      return isSettled ? target[name] : (target[name] = function () {});
    },
  });

/** Has a module under every name that the app could have linked. */
export function nativeModules(platform, create) {
  const absent = [...NOT_IN_THE_APP, platform === 'ios' ? 'PickedFolder' : 'ICloudDrive'];
  return new Proxy(
    {},
    { get: (made, name) => (absent.includes(name) ? null : (made[name] ??= orNothing(create(name)))) },
  );
}
