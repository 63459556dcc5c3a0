import { createAppState, createNativeDecoder } from '../../../../test/fakes/mediaDecoder';
import { song } from '../../../../test/support/madeUpSound';
import { releaseDevice } from '../../../../test/support/releases';
import { createPhoneDecoder } from '../../../adapters/phone/media/decoder';
import { SAMPLE_RATE } from '../../../types/media';
import { createLocks } from '../../../utils/locks';
import { encodeWav } from '../../../utils/wav';
import { createPreparationService } from '..';

export const wav = (samples) => encodeWav(samples, SAMPLE_RATE);

export function samplesOf(wavBytes) {
  const bytes = Buffer.from(wavBytes);
  return new Int16Array(new Uint8Array(bytes.subarray(bytes.indexOf('data') + 8)).buffer);
}

/**
 * The import and preparation services in memory, on the phone's decoder. WAV files stand in for every kind of media,
 * and any other file decodes to a short tune. Pass an earlier device to start again from what it had stored.
 */
export async function preparingDevice(earlier) {
  const base = await releaseDevice(
    earlier && { ...earlier, files: { ...earlier.files, withLock: createLocks() } },
  );
  let endClass = null;
  const device = {
    ...base,
    /** What has been decoded: `video@<second>`, `mix@<second>` or a track's title. */
    decoded: [],
    appState: createAppState(),
    notices: [],
    undecodable: new Set(),
    picture: ({ timesMs }) => timesMs.map(() => null),
    onDecode() {},
    release: () => base.all('releases')[0],
    progress: () => base.jobs.store.getState().find(({ kind }) => kind === 'preparation'),
    audioOf: ({ trackId }) => base.db.tables.getState().tracks.get(trackId),
    startClass: () => (endClass = () => {}),
    endClass() {
      const resume = endClass;
      endClass = null;
      resume();
    },
    async attach(role, samples) {
      const { id } = device.release();
      const uri = `releases/${id}/${role}-${samples.length}.wav`;
      await base.files.write(uri, wav(samples));
      const field = role === 'video' ? { videoUri: uri } : { mixUris: [uri] };
      await base.releases.update(id, (release) => ({ ...release, ...field, prepared: false }));
    },
    async prepare() {
      device.decoded.length = 0;
      device.outcome = await device.preparation.start(device.release().id);
      return device.release();
    },
  };

  const native = createNativeDecoder(device.appState, {
    async sound(uri, fromMs) {
      const path = uri.replace('memory://', '');
      const role = /(video|mix)-/.exec(path)?.[1];
      const name = role ?? base.all('tracks').find(({ fileUri }) => fileUri === path).title;
      device.decoded.push(role ? `${role}@${Math.ceil(fromMs / 1000)}` : name);
      await device.onDecode(device.decoded.at(-1));
      if (device.undecodable.has(name)) throw new Error('Cannot Decode (-11821)');
      if (!path.endsWith('.wav')) return song(1, 4);
      return new Float32Array(samplesOf(base.files.contents.get(path))).map((sample) => sample / 32_768);
    },
    frame: (view, timeMs) => [...device.picture({ ...view, timesMs: [timeMs] })][0],
  });
  const decoder = createPhoneDecoder(native, base.files, device.appState);
  const liveClass = {
    resumeOffer: { getState: () => null },
    isRunning: () => endClass !== null,
    whenIdle: (signal) =>
      new Promise((resolve, reject) => {
        endClass = resolve;
        signal.addEventListener('abort', reject);
      }),
  };
  const notify = (notice) => device.notices.push(notice);
  device.preparation = createPreparationService({
    ...base,
    decoder,
    liveClass,
    notify,
  });
  return device;
}

export async function libraryFilesAfterRestart(device) {
  const { library, files } = await preparingDevice(device);
  await library.removeLeftovers();
  return files.list('tracks');
}
