import { execFileSync } from 'node:child_process';
import { TextDecoder } from 'node:util';
import { AppState, Platform } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';

jest.mock('../../../global.css', () => ({}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-linking', () => jest.requireActual('./system').links);
jest.mock('expo-keep-awake', () => jest.requireActual('./system').keepAwake);
jest.mock('expo-video', () => ({ VideoView: 'VideoView' }));
jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  Camera: { requestCameraPermissionsAsync: async () => ({ granted: true }) },
}));

// Expo's reads only UTF-8, and the phone's adapters replace it too.
globalThis.TextDecoder = TextDecoder;

const css = execFileSync(process.execPath, [require.resolve('tailwindcss/lib/cli'), '-i', 'global.css'], {
  encoding: 'utf8',
  stdio: 'pipe',
  env: { ...process.env, NATIVEWIND_OS: Platform.OS },
});

beforeEach(() => {
  AppState.currentState = 'active';
  setupAllComponents();
  registerCSS(css, { inlineRem: 16 });
});

// The services live as long as the app does, so their timers would outlast the test.
const timers = [];
for (const name of ['setTimeout', 'setInterval']) {
  const start = globalThis[name];
  globalThis[name] = (...parts) => {
    timers.push(start(...parts).unref());
    return timers.at(-1);
  };
}
afterEach(() => timers.splice(0).forEach(clearTimeout));
