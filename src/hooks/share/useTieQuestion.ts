import type { Song, Track } from '../../types/track';
import { usePrompts } from '../usePrompts';

/** Asks which of several equally good matches is the song. */
export function useTieQuestion() {
  const prompts = usePrompts();
  return (song: Song, matches: Track[], onChoose: (track: Track) => unknown) =>
    prompts.menu(
      `Which “${song.title}”?`,
      matches.map((track) => ({
        label: [track.album, track.fileName].filter(Boolean).join(' · '),
        icon: 'file-music-outline',
        run: () => onChoose(track),
      })),
    );
}
