import type { NotesTrack } from '../../src/core/release/notes/types';

const LINES = 8;
const BEATS_IN_A_LINE = 8;
const PARTS = ['Intro', 'Intro', 'V1', 'V1', 'PC', 'C', 'C', 'Outro'];
const CUES = ['(Kick)', '(Claps)', '(Melody)', '', '(Cymbal)', '', '(Bass)', ''];
const COACHING = ['Stand tall', '', 'Brace', '', 'Chest up', '', 'Last set', ''];

const SONGS = [
  {
    slot: 'Warm-up',
    title: 'First Light',
    bpm: 120,
    weight: 'Light bar',
    moves: 'Set position|Deadlift|Deadrow|Upright row|Overhead press|Squat|Back lunge|Shake out',
  },
  {
    slot: 'Squats',
    title: 'Heavy Weather',
    bpm: 128,
    weight: '2 to 3 x warm-up weight',
    moves: 'Set position|Slow squat|Add|Add|Add|Add|Bottom half|Bar down',
  },
  {
    slot: 'Chest',
    title: 'Café Neon',
    bpm: 110,
    weight: 'Medium bar and bench',
    moves: 'Lie back|Slow press|Single press|Hold|Pulse|Push-up|Single press|Sit up',
  },
  {
    slot: 'Core',
    title: 'Last Mile',
    bpm: 136,
    weight: 'One plate',
    moves: 'Lie down|Crunch|Leg drop|Hover|Side hover|Other side|Bridge|Stretch',
  },
];

/** So that re-sync has something to find. */
const LATE_LINE = { title: 'Café Neon', index: 3, byMs: 3000 };

export const DEMO_TRACKS = SONGS.map(({ moves, ...song }, position) => {
  const lineMs = (BEATS_IN_A_LINE * 60_000) / song.bpm;
  const track: NotesTrack = {
    ...song,
    code: `${position + 1}`,
    artist: 'The Sine Waves',
    durationMs: Math.round(LINES * lineMs),
    focus: 'Cue each move eight counts before it starts.',
    lines: moves.split('|').map((text, index) => ({
      printedMs:
        Math.round((index * lineMs) / 1000) * 1000 +
        (song.title === LATE_LINE.title && index === LATE_LINE.index ? LATE_LINE.byMs : 0),
      text,
      part: PARTS[index],
      cue: CUES[index],
      counts: '1x8',
      reps: '2x',
      detail: COACHING[index],
    })),
  };
  return {
    ...track,
    tune: {
      bpm: song.bpm,
      bars: (LINES * BEATS_IN_A_LINE) / 4,
      key: [0, 5, 3, 8][position],
      seed: 20 + position,
    },
  };
});

export const DEMO_BOOKLET = {
  name: 'TEMPO 8',
  tracks: DEMO_TRACKS,
  formats: [
    { minutes: 45, tracks: [0, 1, 3] },
    { minutes: 30, tracks: [0, 1] },
  ],
};

/** Where each track's 0:00 falls in the video. The last track is not in it. */
export const DEMO_VIDEO_STARTS_MS = [4000, 41_400, 76_000];
