import { createBrowserPlayer } from '../../src/adapters/browser/class/player';
import { createPhonePlayback } from '../../src/adapters/phone/class/playback';
import { openDatabase } from '../../src/database';
import { createClassService } from '../../src/services/class';
import { createSettings } from '../../src/services/settings';
import { createAudioDevice } from '../fakes/audioDevice';
import { createClock } from '../fakes/clock';
import { createMemoryFiles } from '../fakes/memoryFiles';
import { createMemoryPreferences, createMemoryRecords } from '../fakes/memoryRecords';
import { aPlaylist, aTrack } from './records';

function playbackOn({ platform, audio, session, clock, canSetVolume = true }) {
  if (platform !== 'web') return createPhonePlayback(audio, session, platform, () => clock.now);
  return {
    player: createBrowserPlayer(audio.createAudioPlaylist, { now: () => clock.now, canSetVolume }),
    audioSession: {
      ...session,
      claim: async () => null,
      watchOtherTabs: (listener) => listener(false),
      listen() {},
    },
  };
}

/**
 * Runs `job` with the shipped class service and adapter on a fake device, in virtual time.
 * `options` are the device's platform and switches. Anything reported to diagnostics fails the job.
 */
export async function withClassRig(options, job) {
  const clock = createClock();
  const now = () => clock.now;
  const files = createMemoryFiles();
  const preferences = createMemoryPreferences();
  const db = await openDatabase(createMemoryRecords(), now);
  const device = createAudioDevice({ clock, files, platform: 'ios', ...options });
  const errors = [];
  const isGone = (trackId) => !files.contents.get(db.tables.getState().tracks.get(trackId)?.fileUri)?.length;

  async function cutFile(cutFrom, { fromMs, toMs }, path) {
    const durationMs = Math.min(toMs, device.music.get(cutFrom).durationMs) - fromMs;
    await files.write(path, Uint8Array.of(1));
    device.music.set(path, { durationMs, cutFrom, zeroMs: fromMs });
    return { path, zeroMs: fromMs, durationMs };
  }

  const rig = {
    clock,
    device,
    files,
    db,
    preferences,
    errors,
    notices: [],
    /** Every snapshot, with its time. */
    history: [],
    vibrations: [],
    wait: clock.advance,
    snapshot: () => rig.liveClass.store.getState(),

    async launch() {
      rig.settings = createSettings(db);
      rig.liveClass = createClassService({
        ...playbackOn(device),
        ...{ db, files, preferences, now, settings: rig.settings },
        library: {
          checkFiles: async (ids) => ids.filter((id) => db.tables.getState().tracks.has(id) && isGone(id)),
        },
        diagnostics: { report: (error) => errors.push(error) },
        notify: (notice) => rig.notices.push(notice),
        canSetVolume: device.canSetVolume ?? true,
        cutFile,
        vibrate: () => rig.vibrations.push(clock.now),
      });
      rig.liveClass.store.subscribe((snapshot) => snapshot && rig.history.push({ at: clock.now, snapshot }));
      await rig.wait(0);
    },

    async kill(forMs = 0) {
      device.killApp();
      await rig.wait(forMs);
      await rig.launch();
    },

    /** `lengths` maps each title to its seconds, and `entries` and `songs` add fields by title. */
    async addPlaylist(lengths, { entries = {}, songs = {}, ...fields } = {}) {
      const tracks = Object.entries(lengths).map(([title, seconds]) =>
        aTrack(title, { durationMs: Math.round(seconds * 1000), fileUri: title, ...songs[title] }),
      );
      const playlist = aPlaylist('Tue Pump', tracks, fields);
      playlist.entries = playlist.entries.map((entry) => ({ ...entry, ...entries[entry.title] }));
      for (const { fileUri, durationMs } of tracks) {
        files.contents.set(fileUri, Uint8Array.of(1));
        device.music.set(fileUri, { durationMs });
      }
      await db.write((batch) => {
        tracks.forEach((track) => batch.keep('tracks', track));
        batch.author('playlistBases', playlist);
      });
      return playlist;
    },

    async startClass(lengths, fields) {
      const playlist = await rig.addPlaylist(lengths, fields);
      await rig.liveClass.cue(playlist.id);
      await rig.wait(100);
      rig.startedAt = clock.now;
      await rig.liveClass.send({ type: 'play' });
      return playlist;
    },

    /** The titles that have sounded, in order, each once however often it was paused. */
    tracksHeard: () =>
      device.sounds
        .map(({ path }) => path)
        .filter((path, index, paths) => device.music.has(path) && path !== paths[index - 1]),
  };

  return clock.during(async () => {
    await rig.launch();
    const result = await job(rig);
    if (errors.length > 0) throw errors[0];
    return result;
  });
}
