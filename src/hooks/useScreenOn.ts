import { useKeepAwake } from 'expo-keep-awake';
import { useId, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function onAppState(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** A browser drops the wake lock when its tab is hidden, so each return takes a new one. */
export function useScreenOn() {
  const appState = useSyncExternalStore(onAppState, () => AppState.currentState);
  useKeepAwake(`${useId()}-${appState}`, { suppressDeactivateWarnings: true });
}
