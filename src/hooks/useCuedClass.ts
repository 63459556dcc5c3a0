import { useEffect, useMemo, useState } from 'react';
import { CueError, UnfinishedClassError, type CueProblem } from '../services/class/cueing';
import { messageOf } from '../utils/errors';
import { useEndQuestion } from './useEndQuestion';
import { useServices } from './useServices';

export interface CueFailure {
  problem: CueProblem | 'unexpected';
  message: string;
}

/** Makes this playlist the class, after asking if another is unfinished. Without an id it leaves things alone. */
export function useCuedClass(params: { playlistId?: string } | undefined) {
  const { liveClass, db } = useServices();
  const askToEnd = useEndQuestion();
  const [attempt, setAttempt] = useState(0);
  const [outcome, setOutcome] = useState<{ request: object; failure?: CueFailure }>();
  // By identity, so that opening the same playlist again, from the widget, is a new request.
  const request = useMemo(() => ({ ...params, attempt }), [params, attempt]);
  const { playlistId } = request;

  useEffect(() => {
    if (playlistId === undefined) return;
    let isLatest = true;

    async function cue(id: string) {
      try {
        await liveClass.cue(id);
      } catch (error) {
        if (!(error instanceof UnfinishedClassError && isLatest)) throw error;
        const state = liveClass.isRunning() ? 'is still running' : 'can still be resumed';
        const wanted = db.tables.getState().playlists.get(id)?.name;
        const agreed = await askToEnd(
          `End “${error.playlistName}”?`,
          `That class ${state}. End it to open “${wanted}”.`,
        );
        const isOver = !liveClass.isRunning() && !liveClass.resumeOffer.getState();
        if (agreed || (isOver && isLatest)) await liveClass.replace(id);
      }
    }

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
  }, [playlistId, request, liveClass, db, askToEnd]);

  return {
    busy: playlistId !== undefined && outcome?.request !== request,
    failure: outcome?.request === request ? outcome.failure : undefined,
    retry: () => setAttempt(attempt + 1),
  };
}
