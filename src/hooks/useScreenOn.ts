import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { createSerialQueue } from '../utils/serial';

const inTurn = createSerialQueue();
let holders = 0;

/**
 * A browser drops the lock with a hidden tab, and Android with a destroyed screen, while expo-keep-awake still
 * counts it as held. So the app has one lock, and lets go of it before taking it. Both calls fail when there is
 * no screen to keep on.
 */
const renewLock = () =>
  inTurn(async () => {
    await deactivateKeepAwake().catch(() => {});
    if (holders > 0) await activateKeepAwakeAsync().catch(() => {});
  });

export function useScreenOn() {
  useEffect(() => {
    if (++holders === 1) void renewLock();
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && renewLock());
    return () => {
      subscription.remove();
      if (--holders === 0) void renewLock();
    };
  }, []);
}
