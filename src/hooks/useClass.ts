import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { isRunning } from '../core/class/snapshot';
import type { ClassSnapshot } from '../types/class';
import { useServices } from './useServices';

const TICK_MS = 100;

export const useClass = (): ClassSnapshot | null => useStore(useServices().liveClass.store);

export const useClassRunning = (): boolean => useStore(useServices().liveClass.store, isRunning);

/** A value that follows the clock. The component draws again only when the value changes, so round it. */
export function useTicking<T extends string | number | null>(valueAt: (now: number) => T): T {
  const subscribe = useCallback((onTick: () => void) => {
    const timer = setInterval(onTick, TICK_MS);
    return () => clearInterval(timer);
  }, []);
  return useSyncExternalStore(subscribe, () => valueAt(Date.now()));
}
