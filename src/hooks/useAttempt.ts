import { useCallback } from 'react';
import { messageOf, UserError } from '../utils/errors';
import { useServices } from './useServices';

/** Runs something the user asked for. A failure shows as a toast under `failureTitle`, and gives false. */
export function useAttempt() {
  const { notify, diagnostics } = useServices();
  return useCallback(
    async (failureTitle: string, work: () => unknown): Promise<boolean> => {
      try {
        await work();
        return true;
      } catch (error) {
        notify({ tone: 'error', title: failureTitle, detail: messageOf(error) });
        if (!(error instanceof UserError)) diagnostics.report(error);
        return false;
      }
    },
    [notify, diagnostics],
  );
}
