import { drawCover } from './cover';
import { SAMPLE_RATE, synthesise } from './synth';
import { taggedWav } from './taggedWav';

const SONGS = [
  { title: 'First Light', bpm: 120, bars: 16, key: 0 },
  { title: 'Heavy Weather', bpm: 128, bars: 16, key: 3 },
  { title: 'Second Wind', bpm: 136, bars: 16, key: -2 },
  { title: 'Uphill All the Way', bpm: 144, bars: 24, key: 5 },
  { title: 'Slow Tide', bpm: 100, bars: 12, key: 1 },
];

/** Five tagged tracks of about half a minute, the same at every call. */
export const demoTracks = (): { name: string; bytes: Uint8Array }[] =>
  SONGS.map(({ title, ...tune }, index) => ({
    name: `0${index + 1} ${title}.wav`,
    bytes: taggedWav(synthesise({ ...tune, seed: index }), SAMPLE_RATE, {
      title,
      artist: 'EightAhead',
      album: 'Demo Class',
      trackNumber: index + 1,
      cover: drawCover(index / SONGS.length),
    }),
  }));
