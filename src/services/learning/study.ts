import type { StudyCommand } from '../../core/learning/machine';
import { startSession, trackMsOf, type StudySession, type StudySwitches } from '../../core/learning/session';
import { AS_FOUND, markedMsOf, ownerAt, studyTracksOf, type StartChoice } from '../../core/learning/starts';
import { startIdOf, USER_WORK } from '../../core/release/userWork';
import type { Release } from '../../types/release';
import { UserError } from '../../utils/errors';
import type { Diagnostics } from '../diagnostics';
import type { CommonNeeds } from '../needs';
import type { DeckSlots } from './decks';
import { createStudyRunner } from './runner';
import { createWork } from './work';

const SAVE_EVERY_MS = 5000;

export type StudyNeeds = Pick<CommonNeeds, 'db' | 'settings' | 'now' | 'notify'> & {
  files: Pick<CommonNeeds['files'], 'uriOf'>;
  diagnostics: Pick<Diagnostics, 'report'>;
};

/** One sitting with a release that has tracks, from where it was left. */
export function createStudy(
  { db, settings, files, now, notify, diagnostics }: StudyNeeds,
  slots: DeckSlots,
  release: Release,
) {
  const work = createWork(db, release.id);
  const readTracks = () => studyTracksOf(release, db.tables.getState());
  const { learningMode, voiceOff } = settings.store.getState();
  let saved = startSession(
    { tracks: readTracks(), hasVideo: release.videoUri !== null, learningMode, voiceOff },
    db.tables.getState().progress.get(release.id),
  );
  const { store, dispatch, setOpen } = createStudyRunner(release, saved, slots, files.uriOf);

  function savePlace() {
    saved = store.getState();
    const { id, trackId } = saved.track;
    const place = { trackId: id, musicId: trackId ?? undefined, positionMs: Math.round(trackMsOf(saved)) };
    const progress = { id: release.id, ...place, lastOpened: new Date(now()).toISOString() };
    db.write((batch) => batch.author('progress', progress)).catch(diagnostics.report);
  }

  function onChange(session: StudySession, before: StudySession) {
    const movedMs = Math.abs(trackMsOf(session) - trackMsOf(saved));
    if (session.track.id !== saved.track.id || movedMs > (session.playing ? SAVE_EVERY_MS : 1)) savePlace();
    if (session.leftOut && session.seeks !== before.seeks) {
      notify({ tone: 'info', title: 'The video leaves out this part' });
    }
  }

  async function choose({ startMs, skipped }: StartChoice) {
    const { id, missedMs } = store.getState().track;
    // In the notes' time, which holds when music files replace tracks that were cut from the video.
    const stored = { startMs: startMs === null ? null : startMs - missedMs, skipped };
    await work.edit(startIdOf(id, release.videoUri ?? ''), stored);
    dispatch({ type: 'restart' });
  }

  return {
    ...work,
    store,
    send: (command: StudyCommand) => dispatch(command),

    /** Follows the user's work and saves their place. Returns the function that stops this. */
    watch() {
      const takeEdits = () => dispatch({ type: 'edited', tracks: readTracks() });
      takeEdits();
      savePlace();
      const subscriptions = [
        store.subscribe(onChange),
        db.tables.subscribe((tables, before) => {
          if ([...USER_WORK, 'tracks' as const].some((name) => tables[name] !== before[name])) takeEdits();
        }),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },

    /** Loads the decks. Returns the function that releases them. */
    open() {
      setOpen(true);
      return () => setOpen(false);
    },

    setSwitches(switches: Partial<StudySwitches>) {
      dispatch({ type: 'switched', switches });
      settings.change(switches).catch(diagnostics.report);
    },

    giveUpVideo: () => dispatch({ type: 'failed', deck: 'video' }),

    async setStartHere() {
      const { tracks, track, positionMs } = store.getState();
      const startMs = Math.round(positionMs - markedMsOf(track, positionMs));
      const owner = ownerAt(tracks, track, startMs);
      if (owner)
        throw new UserError(`This part of the video is “${owner.title}”. Move or skip that track first.`);
      await choose({ startMs, skipped: false });
    },
    async skip() {
      await choose({ startMs: store.getState().track.startMs, skipped: true });
      dispatch({ type: 'next' });
    },
    returnToFound: () => choose(AS_FOUND),
  };
}

export type Study = ReturnType<typeof createStudy>;
