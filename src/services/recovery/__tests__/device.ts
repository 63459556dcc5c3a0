import { createRecoveryService } from '..';
import { fixtureBytes } from '../../../../test/support/audioFixtures';
import { releaseDevice, tone } from '../../../../test/support/releases';
import { countOf } from '../search';

export const settle = () => new Promise(setImmediate);

/** Untagged music, a song with a cover, notes and a video. */
export const PUMP = {
  'PUMP 9/01.wav': tone(2),
  'PUMP 9/02 Tone.mp3': fixtureBytes('tone.mp3'),
  'PUMP 9/notes.txt': '1. Alpha\n0:00 Squat\n0:01 Lunge\n',
  'PUMP 9/PUMP9.mp4': fixtureBytes('video.mp4'),
};

/** The app once its start-up is over. Pass an earlier device, or some of its stores, to start that again. */
export async function start(stores) {
  const device = await releaseDevice(stores);
  const recovery = createRecoveryService(device);
  await settle();
  await recovery.check();
  return {
    ...device,
    recovery,
    paths: () => [...device.files.contents.keys()].sort(),
    offered: () => countOf(recovery.unlisted.getState()),
  };
}

export async function withRelease() {
  const device = await start();
  const [release] = await device.add(PUMP);
  await device.files.write(`${release.videoUri}.steps/sound`, new Uint8Array(9));
  await device.files.write(`releases/${release.id}/steps/beat`, new Uint8Array(9));
  await settle();
  return { ...device, release };
}
