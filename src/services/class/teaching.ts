import { heardSince, taughtTrackIds, withStretch, type Heard } from '../../core/class/heard';
import { isRunning } from '../../core/class/snapshot';
import { songMsAt } from '../../core/class/songTime';
import { songOf } from '../../core/library/match';
import type { ClassSnapshot, ResumePoint } from '../../types/class';
import type { TaughtClass } from '../../types/taught';
import { newId } from '../../utils/ids';
import { jsonIn } from '../../utils/json';
import { createSerialQueue } from '../../utils/serial';
import type { CommonNeeds } from '../needs';
import type { ResumeKeeper, ResumeNeeds } from './resume';
import type { Runner } from './runner';

const KEY = 'eightahead.class.heard';

/** Kept on disk while a class runs, so that Resume goes on with the same record. */
interface Tally extends Pick<TaughtClass, 'id' | 'playlistId' | 'startedAt'> {
  heard: Heard;
  /** The track that was playing when this was saved, and where in its song. */
  playing?: { index: number; fromMs: number };
}

type Needs = ResumeNeeds & Pick<CommonNeeds, 'db'>;

/** Records each class as it is taught. The music never waits for this. */
export function recordTeaching(
  { db, preferences, now, diagnostics }: Needs,
  { store }: Runner,
  resumePoint: ResumeKeeper,
) {
  const queue = createSerialQueue();
  const inTurn = (task: () => Promise<void>) => void queue(task).catch(diagnostics.report);
  let cuedFrom: ResumePoint | null = null;
  let tally: Tally;
  let recordedCount: number | null = null;

  async function begin(playlistId: string, resumed: ResumePoint | null) {
    tally = { id: newId(), playlistId, startedAt: new Date(now()).toISOString(), heard: {} };
    recordedCount = null;
    if (!resumed) return;
    const saved = jsonIn(await preferences.getItem(KEY)) as Tally | undefined;
    if (saved?.playlistId !== playlistId) return;
    tally = saved;
    const { index, part, positionMs } = resumed.place;
    if (part === 'track' && saved.playing?.index === index) {
      const toMs = songMsAt(resumed.plan.order[index], positionMs);
      tally.heard = withStretch(saved.heard, index, { fromMs: saved.playing.fromMs, toMs });
    }
  }

  function saveTally({ state, order, index, positionMs }: ClassSnapshot) {
    if (state === 'ended') return preferences.removeItem(KEY);
    const playing = state === 'playing' ? { index, fromMs: songMsAt(order[index], positionMs) } : undefined;
    return preferences.setItem(KEY, JSON.stringify({ ...tally, playing }));
  }

  const record = (trackIds: string[]) =>
    db.write((batch, { tracks, taughtClasses, taughtSongs }) => {
      const { id, playlistId, startedAt } = tally;
      batch.author('taughtClasses', { ...taughtClasses.get(id), id, playlistId, startedAt, trackIds });
      for (const track of trackIds.flatMap((trackId) => tracks.get(trackId) ?? [])) {
        if (!taughtSongs.has(track.id)) batch.derive('taughtSongs', { id: track.id, ...songOf(track) });
      }
    });

  function note(after: ClassSnapshot, before: ClassSnapshot) {
    const at = now();
    inTurn(async () => {
      tally.heard = heardSince(tally.heard, before, after, at);
      // A sliding finger changes the volume faster than a disk writes.
      if (after !== before && after.volume === before.volume)
        await saveTally(after).catch(diagnostics.report);
      const trackIds = taughtTrackIds(tally.heard, after.order);
      if (trackIds.length === recordedCount) return;
      recordedCount = trackIds.length;
      await record(trackIds);
    });
  }

  store.subscribe((snapshot, before) => {
    if (snapshot?.state === 'idle') cuedFrom = resumePoint.offer.getState();
    if (!snapshot || !before || !(isRunning(snapshot) || isRunning(before))) return;
    const resumed = cuedFrom;
    if (!isRunning(before)) inTurn(() => begin(snapshot.playlistId, resumed));
    note(snapshot, before);
  });

  return {
    /** Called on the player's own reports, since nothing else happens when a track passes its middle. */
    noteProgress() {
      const snapshot = store.getState();
      if (snapshot?.state === 'playing') note(snapshot, snapshot);
    },
  };
}
