import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import type { ClassSnapshot } from '../types/class';
import { useServices } from './useServices';

const TICK_MS = 100;

export const useClass = (): ClassSnapshot | null => useStore(useServices().liveClass.store);

/** Here or in another browser tab. */
export const useClassRunning = (): boolean =>
  useStore(useServices().liveClass.running, (plan) => plan !== null);

const tickListeners = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;

/** One timer serves every clock, so that they are all drawn in the same frame. */
function onEveryTick(listener: () => void) {
  if (tickListeners.size === 0) timer = setInterval(() => tickListeners.forEach((each) => each()), TICK_MS);
  tickListeners.add(listener);
  return () => {
    tickListeners.delete(listener);
    if (tickListeners.size === 0) clearInterval(timer);
  };
}

/** A value that follows the clock. The component draws again only when the value changes, so round it. */
export function useTicking<T extends string | number | null>(valueAt: (now: number) => T): T {
  return useSyncExternalStore(onEveryTick, () => valueAt(Date.now()));
}
