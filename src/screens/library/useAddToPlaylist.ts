import { useNavigation } from '@react-navigation/native';
import { addTracks } from '../../core/playlist/entries';
import { shelvesOf } from '../../core/playlist/shelves';
import { entryCountProblem } from '../../core/playlist/validate';
import { useAttempt } from '../../hooks/useAttempt';
import { usePrompts } from '../../hooks/usePrompts';
import { useServices } from '../../hooks/useServices';
import type { Navigation } from '../../navigation/routes';
import type { Playlist } from '../../types/playlist';
import type { Track } from '../../types/track';
import { counted } from '../../utils/text';

/** Asks which playlist, then adds the tracks at its end. A new playlist opens in the editor. */
export function useAddToPlaylist() {
  const navigation = useNavigation<Navigation>();
  const { playlists, db, notify } = useServices();
  const attempt = useAttempt();
  const { menu } = usePrompts();

  return (tracks: Track[], onAdded: () => void) => {
    function addToNew() {
      onAdded();
      navigation.push('Editor', { trackIds: tracks.map(({ id }) => id) });
    }

    const addTo = (before: Playlist) =>
      attempt('Could not add', async () => {
        const after = addTracks(before, tracks, db.tables.getState());
        await playlists.save(after, before);
        onAdded();
        notify({
          tone: 'success',
          title: `Added ${counted(tracks.length, 'track')} to ${before.name}`,
          action: {
            label: 'Undo',
            run: () => void attempt('Could not undo', () => playlists.save(before, after)),
          },
        });
      });

    const problem = entryCountProblem(tracks.length);
    if (problem) return notify({ tone: 'error', title: 'Could not add', detail: problem });
    const active = shelvesOf(db.tables.getState())
      .flatMap((shelf) => shelf.playlists)
      .filter(({ archived }) => !archived);
    void menu(`Add ${counted(tracks.length, 'track')} to`, [
      { label: 'New playlist', icon: 'plus', run: addToNew },
      ...active.map((playlist) => ({
        label: playlist.name,
        icon: 'playlist-music' as const,
        run: () => addTo(playlist),
      })),
    ]);
  };
}
