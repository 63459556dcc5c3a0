import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState, Platform } from 'react-native';

function subscribe(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

// A phone takes a background app's sockets away. A browser lets a hidden tab keep them.
const isSuspended = () => Platform.OS !== 'web' && AppState.currentState === 'background';

/** Whether this screen is on top and the app is awake. */
export function useInView(): boolean {
  const suspended = useSyncExternalStore(subscribe, isSuspended);
  return useIsFocused() && !suspended;
}
