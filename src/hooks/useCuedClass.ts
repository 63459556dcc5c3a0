import { useEffect, useMemo, useState } from 'react';
import { CueError, type CueProblem } from '../services/class/cueing';
import { messageOf } from '../utils/errors';
import { usePrompts } from './usePrompts';
import { useServices } from './useServices';

export interface CueFailure {
  problem: CueProblem | 'unexpected';
  message: string;
}

/** Makes this playlist the class, after asking if another is running. Without an id it leaves things alone. */
export function useCuedClass(params: { playlistId?: string } | undefined) {
  const { liveClass, db } = useServices();
  const { confirm } = usePrompts();
  const [attempt, setAttempt] = useState(0);
  const [outcome, setOutcome] = useState<{ request: object; failure?: CueFailure }>();
  // By identity, so that opening the same playlist again, from the widget, is a new request.
  const request = useMemo(() => ({ ...params, attempt }), [params, attempt]);
  const { playlistId } = request;

  useEffect(() => {
    async function cue(id: string) {
      const running = liveClass.isRunning() && liveClass.store.getState();
      if (!running || running.playlistId === id) return liveClass.cue(id);
      const wanted = db.tables.getState().playlists.get(id);
      if (!wanted) throw new CueError('gone');
      const agreed = await confirm({
        title: `End “${running.playlistName}”?`,
        message: `That class is still running. End it to open “${wanted.name}”.`,
        cancelLabel: 'Keep teaching',
        action: { label: 'End class', danger: true },
      });
      if (agreed) await liveClass.replace(id);
    }

    if (playlistId === undefined) return;
    let isLatest = true;
    const settle = (failure?: CueFailure) => isLatest && setOutcome({ request, failure });
    cue(playlistId).then(
      () => settle(),
      (error) =>
        settle({
          problem: error instanceof CueError ? error.problem : 'unexpected',
          message: messageOf(error),
        }),
    );
    return () => {
      isLatest = false;
    };
  }, [playlistId, request, liveClass, db, confirm]);

  return {
    busy: playlistId !== undefined && outcome?.request !== request,
    failure: outcome?.request === request ? outcome.failure : undefined,
    retry: () => setAttempt(attempt + 1),
  };
}
