import type { Song, Track } from '../../types/track';
import { lengthText } from '../../utils/time';
import { usePrompts } from '../usePrompts';

/** Asks which of several equally good matches is the song. */
export function useTieQuestion() {
  const prompts = usePrompts();
  return (song: Song, matches: Track[], onChoose: (track: Track) => unknown) =>
    prompts.menu(
      `Which “${song.title}”?`,
      matches.map((track, index) => ({
        label: [index + 1, track.album, track.fileName, lengthText(track.durationMs)]
          .filter(Boolean)
          .join(' · '),
        icon: 'file-music-outline',
        run: () => onChoose(track),
      })),
    );
}
