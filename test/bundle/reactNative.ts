import { nativeModules, orNothing } from './nativeModules';
import { SAFE_AREA, WINDOW } from './views';

const LOG_LEVEL_WARNING = 2;

const withConstants = (constants) => ({ getConstants: () => constants });

function createAsyncStorage() {
  const values = new Map();
  const change = (apply) => (items, done) => {
    items.forEach(apply);
    done(null);
  };
  return {
    multiGet: (keys, done) =>
      done(
        null,
        keys.map((key) => [key, values.get(key) ?? null]),
      ),
    multiSet: change(([key, value]) => values.set(key, value)),
    multiRemove: change((key) => values.delete(key)),
  };
}

function createModules({ platform, clock, hermes, complaints, vibrations }) {
  const flags = require('react-native-reanimated/src/featureFlags/staticFlags.json');
  const modules = {
    PlatformConstants: withConstants({
      Version: 35,
      osVersion: '18.0',
      reactNativeVersion: { major: 0, minor: 86, patch: 0 },
    }),
    SourceCode: withConstants({ scriptURL: 'file:///app/main.jsbundle' }),
    DeviceInfo: withConstants({ Dimensions: { window: WINDOW, screen: WINDOW } }),
    AppState: withConstants({ initialAppState: 'active' }),
    RNCSafeAreaContext: withConstants({ initialWindowMetrics: SAFE_AREA }),
    RNCAsyncStorage: createAsyncStorage(),
    NativeMicrotasksCxx: { queueMicrotask },
    NativePerformanceCxx: { now: () => clock.now },
    ExceptionsManager: {
      reportException: ({ message, extraData }) => complaints.push(extraData.rawStack ?? message),
    },
    Networking: { sendRequest: (...request) => complaints.push(JSON.stringify(request)) },
    AndroidWidget: { getWidgetInfo: async () => [{ widgetId: 1, width: 250, height: 110 }] },
    Vibration: { vibrateByPattern: () => vibrations.push(clock.now) },
    ReanimatedModule: { installTurboModule: () => true },
  };
  return {
    nativeModuleProxy: nativeModules(platform, (name) => modules[name] ?? withConstants({})),
    __workletsModuleProxy: new Proxy(
      { synchronizableGetBlocking: () => false, getStaticFeatureFlag: () => false },
      {
        get: (target, name) => target[name] ?? (() => hermes.ownObject()),
      },
    ),
    __reanimatedModuleProxy: orNothing({
      getStaticFeatureFlag: (name) => flags[name],
      getSettledUpdates: () => [],
    }),
  };
}

function createTimers(clock) {
  const timers = [null];
  const start = (run, ms, everyMs?) =>
    timers.push(Object.assign(clock.after(ms, run), { isTimer: true, everyMs })) - 1;
  const cancel = (id) => clock.cancel(timers[id]);
  return {
    setTimeout: (run, ms = 0) => start(run, ms),
    setInterval: (run, ms) => start(run, ms, ms),
    requestAnimationFrame: (run) => start(() => run(clock.now), 16),
    clearTimeout: cancel,
    clearInterval: cancel,
    cancelAnimationFrame: cancel,
    nativePerformanceNow: () => clock.now,
    // Unlike the timers, this goes on while the phone is locked.
    nativeRuntimeScheduler: orNothing({
      unstable_now: () => clock.now,
      unstable_cancelCallback: clearImmediate,
      unstable_scheduleCallback: (_priority, task) =>
        setImmediate(() => {
          while (typeof task === 'function') task = task();
        }),
    }),
  };
}

/** What React Native's C++ puts on the global object before it runs a bundle. */
export const reactNativeGlobals = (phone) => ({
  ...createModules(phone),
  ...createTimers(phone.clock),
  nativeFabricUIManager: phone.views.manager,
  nativeLoggingHook: (text, level) => level >= LOG_LEVEL_WARNING && phone.complaints.push(text),
  __nativeComponentRegistry__hasComponent: () => true,
  RN$Bridgeless: true,
  RN$registerCallableModule() {},
  RN$LegacyInterop_UIManager_getConstants: () => ({}),
  RN$LegacyInterop_UIManager_getConstantsForViewManager: () => ({}),
  RN$LegacyInterop_UIManager_getDefaultEventTypes: () => ({}),
});
