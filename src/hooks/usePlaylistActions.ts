import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { formatsOf } from '../core/playlist/formats';
import { lastClasses } from '../core/playlist/taught';
import type { Navigation } from '../navigation/routes';
import type { Playlist } from '../types/playlist';
import type { TaughtClass } from '../types/taught';
import { useAttempt } from './useAttempt';
import { usePrompts } from './usePrompts';
import { useServices } from './useServices';

export function usePlaylistActions() {
  const navigation = useNavigation<Navigation>();
  const { playlists, taught, db, notify } = useServices();
  const attempt = useAttempt();
  const prompts = usePrompts();

  return useMemo(() => {
    const edit = (playlistId: string) => navigation.navigate('Editor', { playlistId });
    const share = ({ id }: Playlist) => navigation.navigate('Share', { playlistId: id });

    const restore = ({ id }: Playlist) =>
      attempt('Could not restore', async () => {
        notify({ tone: 'success', title: `Restored ${await playlists.unarchive(id)}` });
      });

    const archive = (playlist: Playlist) =>
      attempt('Could not archive', async () => {
        await playlists.archive(playlist.id);
        const action = { label: 'Undo', run: () => void restore(playlist) };
        notify({ tone: 'success', title: `Archived ${playlist.name}`, action });
      });

    async function remove({ id, name }: Playlist) {
      const formats = formatsOf(id, db.tables.getState().playlists.values()).map((format) => format.name);
      const kept =
        formats.length > 0 ? ` Its formats become playlists of their own: ${formats.join(', ')}.` : '';
      const agreed = await prompts.confirm({
        title: `Delete ${name}?`,
        message: `This cannot be undone. The music stays in your library.${kept}`,
        action: { label: 'Delete', danger: true },
      });
      if (agreed) await attempt('Could not delete', () => playlists.remove(id));
    }

    const forget = (last: TaughtClass, name: string) =>
      attempt('Could not save', async () => {
        await taught.setForgotten(last, true);
        const run = () => void attempt('Could not undo', () => taught.setForgotten(last, false));
        notify({
          tone: 'success',
          title: `Forgot the last class of ${name}`,
          action: { label: 'Undo', run },
        });
      });

    function showMenu(playlist: Playlist) {
      const { id, name, favourite, archived } = playlist;
      const last = lastClasses(db.tables.getState()).byPlaylist.get(id);
      return prompts.menu(name, [
        { label: 'Edit', icon: 'pencil-outline', run: () => edit(id) },
        {
          label: favourite ? 'Remove from favourites' : 'Add to favourites',
          icon: favourite ? 'star-off-outline' : 'star-outline',
          run: () => attempt('Could not save', () => playlists.setFavourite(id, !favourite)),
        },
        { label: 'Share', icon: 'share-variant-outline', run: () => share(playlist) },
        {
          label: 'Duplicate',
          icon: 'content-copy',
          run: () => attempt('Could not duplicate', async () => edit(await playlists.duplicate(id))),
        },
        ...(last
          ? [{ label: 'Forget last class', icon: 'history' as const, run: () => forget(last, name) }]
          : []),
        archived
          ? { label: 'Restore', icon: 'archive-arrow-up-outline', run: () => restore(playlist) }
          : { label: 'Archive', icon: 'archive-arrow-down-outline', run: () => archive(playlist) },
        { label: 'Delete', icon: 'trash-can-outline', danger: true, run: () => remove(playlist) },
      ]);
    }

    const open = ({ id }: Playlist) => navigation.navigate('Player', { playlistId: id });
    return { open, share, archive, restore, showMenu };
  }, [navigation, playlists, taught, db, notify, attempt, prompts]);
}
