import { RESTART_AFTER_MS } from '../../core/class/commands';
import { trackLengthMs } from '../../core/learning/lines';
import { toVideoTime } from '../../core/learning/videoTime';
import { withUserWork } from '../../core/release/userWork';
import type { Release, WorkedTrack } from '../../types/release';
import { clamp } from '../../utils/numbers';
import type { CommonNeeds } from '../needs';
import type { Diagnostics } from '../diagnostics';
import type { DeckSlots } from './decks';
import { createPlayback } from './playback';
import { createWork } from './work';

const SAVE_EVERY_MS = 5000;
const LEFT_OUT_MS = 1000;

export type StudyNeeds = Pick<CommonNeeds, 'db' | 'now' | 'notify'> & {
  files: Pick<CommonNeeds['files'], 'uriOf'>;
  diagnostics: Pick<Diagnostics, 'report'>;
};

/** One sitting with a release that has tracks, from where it was left. It does nothing until it is opened. */
export function createStudy(
  { db, files, now, notify, diagnostics }: StudyNeeds,
  slots: DeckSlots,
  release: Release,
) {
  const work = createWork(db, release.id);
  const worked = () => release.tracks.map((track) => withUserWork(track, db.tables.getState()));
  let tracks = worked();
  const trackOf = (id?: string) => tracks.find((track) => track.id === id);
  const musicUriOf = ({ trackId }: WorkedTrack) =>
    db.tables.getState().tracks.get(trackId ?? '')?.fileUri ?? null;

  const left = db.tables.getState().progress.get(release.id);
  const playback = createPlayback(
    { ...release, tracks: () => tracks, musicUriOf, uriOf: files.uriOf },
    slots,
    tracks[0],
  );
  const { store, goTo, neighbour } = playback;
  const state = store.getState;
  goTo(trackOf(left?.trackId) ?? tracks[0], trackOf(left?.trackId) ? left?.positionMs : 0);

  let saved = state();
  function savePlace() {
    saved = state();
    const { track, source, positionMs } = saved;
    const place = { trackId: track.id, positionMs: source === 'search' ? 0 : Math.round(positionMs) };
    const progress = { id: release.id, ...place, lastOpened: new Date(now()).toISOString() };
    db.write((batch) => batch.author('progress', progress)).catch(diagnostics.report);
  }

  function saveIfMoved() {
    const { track, positionMs, playing } = state();
    const movedMs = Math.abs(positionMs - saved.positionMs);
    if (track.id !== saved.track.id || movedMs > (playing ? SAVE_EVERY_MS : 1)) savePlace();
  }

  function followWork() {
    tracks = worked();
    const before = state().track;
    const track = trackOf(before.id) ?? before;
    if (track.videoStartMs !== before.videoStartMs || track.skipped !== before.skipped) goTo(track);
    else store.setState({ track });
  }

  function seek(positionMs: number) {
    const { track, source, videoLengthMs } = state();
    playback.seek(clamp(positionMs, 0, source === 'search' ? videoLengthMs : trackLengthMs(track)));
    playback.tick();
    if (source === 'video' && Math.abs(toVideoTime(track, positionMs).outsideMs) > LEFT_OUT_MS) {
      notify({ tone: 'info', title: 'The video leaves out this part' });
    }
  }

  return {
    ...work,
    store,
    seek,
    goTo: (track: WorkedTrack) => goTo(track),
    hasMusic: (track: WorkedTrack) => musicUriOf(track) !== null,

    /** Loads the players. Returns the function that releases them. */
    open() {
      followWork();
      playback.setActive(true);
      savePlace();
      const subscriptions = [
        store.subscribe(saveIfMoved),
        db.tables.subscribe((tables, before) => {
          if (tables.corrections !== before.corrections || tables.wordings !== before.wordings) followWork();
        }),
      ];
      return () => {
        playback.setActive(false);
        for (const unsubscribe of subscriptions) unsubscribe();
      };
    },

    giveUpVideo: () => playback.fail('video'),
    setPlaying: (playing: boolean) => playback.arrange({ playing }),
    setVoiceOff: (voiceOff: boolean) => playback.arrange({ voiceOff }),

    /** In a video this can leave the track, to reach what the coach says before it. */
    seekBy(deltaMs: number) {
      const { source, video, positionMs } = state();
      if (source !== 'video' || !video?.durationMs()) return seek(Math.max(0, positionMs + deltaMs));
      video.seek(clamp(video.positionMs() + deltaMs, 0, video.durationMs()));
      playback.tick();
    },
    next: () => goTo(neighbour(1) ?? state().track),
    previous() {
      const { track, source, positionMs } = state();
      const firstMs = source === 'video' ? track.videoSpans[0].fromMs : 0;
      const restarts = source !== 'search' && positionMs - firstMs > RESTART_AFTER_MS;
      goTo(restarts ? track : (neighbour(-1) ?? track));
    },

    search: () => goTo(state().track, 0, 'search'),
    async setStartHere() {
      await work.edit(state().track.id, { startMs: Math.round(state().positionMs), skipped: false });
      goTo(state().track);
    },
    async skip() {
      await work.edit(state().track.id, { skipped: true });
      goTo(neighbour(1) ?? state().track);
    },
  };
}

export type Study = ReturnType<typeof createStudy>;
