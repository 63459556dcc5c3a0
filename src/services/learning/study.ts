import type { StudyCommand } from '../../core/learning/machine';
import { startSession, trackMsOf, type StudySession, type StudySwitches } from '../../core/learning/session';
import {
  AS_FOUND,
  markedMsOf,
  ownerAt,
  storedChoice,
  studyTracksOf,
  type StartChoice,
} from '../../core/learning/starts';
import { startIdOf, USER_WORK } from '../../core/release/userWork';
import { UserError } from '../../utils/errors';
import type { Diagnostics } from '../diagnostics';
import type { CommonNeeds } from '../needs';
import type { DeckSlots } from './decks';
import { createStudyRunner, type StudiedRelease } from './runner';
import { createWork } from './work';

const SAVE_EVERY_MS = 5000;
const WATCHED = [...USER_WORK, 'releases', 'tracks'] as const;

export type StudyNeeds = Pick<CommonNeeds, 'db' | 'settings' | 'now' | 'notify'> & {
  files: Pick<CommonNeeds['files'], 'uriOf'>;
  diagnostics: Pick<Diagnostics, 'report'>;
};

/** One sitting with a prepared release that has tracks, from where it was left. */
export function createStudy(
  { db, settings, files, now, notify, diagnostics }: StudyNeeds,
  slots: DeckSlots,
  release: StudiedRelease,
) {
  const work = createWork(db, release.id);
  const { learningMode, voiceOff } = settings.store.getState();
  let saved = startSession(
    { tracks: readTracks(), hasVideo: release.videoUri !== null, learningMode, voiceOff },
    db.tables.getState().progress.get(release.id),
  );
  const { store, dispatch, setOpen } = createStudyRunner(release, saved, slots, files.uriOf);

  function readTracks() {
    const tables = db.tables.getState();
    const stored = tables.releases.get(release.id);
    return stored?.prepared ? studyTracksOf(stored, tables) : [];
  }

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

  async function choose(choice: StartChoice) {
    const { track } = store.getState();
    await work.edit(startIdOf(track.id, release.videoUri ?? ''), storedChoice(track, choice));
    dispatch({ type: 'restart' });
  }

  return {
    ...work,
    store,
    send: (command: StudyCommand) => dispatch(command),

    /** Follows the records and saves the user's place. Returns the function that stops this. */
    watch() {
      const takeEdits = () => dispatch({ type: 'edited', tracks: readTracks() });
      takeEdits();
      savePlace();
      const subscriptions = [
        store.subscribe(onChange),
        db.tables.subscribe((tables, before) => {
          if (WATCHED.some((name) => tables[name] !== before[name])) takeEdits();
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
