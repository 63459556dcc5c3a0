import { useCallback } from 'react';
import { whenState } from '../utils/whenState';
import { usePrompts } from './usePrompts';
import { useServices } from './useServices';

/** Asks before ending the class that is running or can be resumed. The question goes if that class does. */
export function useEndQuestion() {
  const { liveClass } = useServices();
  const { confirm } = usePrompts();
  return useCallback(
    (title: string, message: string, label = 'End class'): Promise<boolean> => {
      const isRunning = liveClass.isRunning();
      return confirm({
        title,
        message,
        cancelLabel: isRunning ? 'Keep teaching' : 'Keep my place',
        action: { label, danger: true },
        until: isRunning ? liveClass.whenIdle() : whenState(liveClass.resumeOffer, (offer) => !offer),
      });
    },
    [liveClass, confirm],
  );
}
