export const GUIDES = {
  import: {
    title: 'Import your music',
    captions: [
      'Tap Import music and choose your audio files.',
      'They are copied into the app, so a class needs no network.',
      'Search by title, artist or album.',
    ],
  },
  playlist: {
    title: 'Build and teach a class',
    captions: [
      'In Playlists, tap + and name your class.',
      'Add tracks from your library.',
      'Tap a track to note its equipment.',
      'Choose what happens between tracks, then save.',
      'Tap the playlist, then Play. You can lock the phone.',
      'A heads-up shows what is next, and a break counts you in.',
    ],
  },
  learn: {
    title: 'Learn a release',
    captions: [
      'In Learn, import a release’s music, video and notes.',
      'Check what was understood. It is prepared only once.',
      'The notes follow the video. Tap a line to go there.',
      'Voice off leaves just the music.',
      'Learning mode hides each line until you reach it.',
      'Tick the lines that you know.',
    ],
  },
} as const;

export type GuideName = keyof typeof GUIDES;
