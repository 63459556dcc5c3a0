import { useNavigation } from '@react-navigation/native';
import { classPlaylistId, releaseTitle } from '../../core/release/identity';
import { playlistIdsOf, playlistsOf, tracksOnlyIn } from '../../core/release/playlists';
import { useAttempt } from '../../hooks/useAttempt';
import { usePrompts } from '../../hooks/usePrompts';
import { useServices } from '../../hooks/useServices';
import type { Navigation } from '../../navigation/routes';
import type { Release } from '../../types/release';
import { counted, naturalOrder } from '../../utils/text';
import { useJoining } from './useJoining';

const WORK_STAYS = 'Your own notes, edits and progress come back if you import it again.';

const isUnfinished = ({ prepared, problem, videoUri, mixUris, tracks, missingItems }: Release) =>
  prepared &&
  (!!problem ||
    (videoUri !== null && tracks.some(({ videoStartMs }) => videoStartMs === null)) ||
    (mixUris.length > 0 && missingItems.some((item) => item.startsWith('Music'))));

export function useReleaseMenu(onRename: (releaseId: string) => void) {
  const navigation = useNavigation<Navigation>();
  const { db, playlists, releases, preparation } = useServices();
  const prompts = usePrompts();
  const attempt = useAttempt();
  const { join, separate } = useJoining();

  const prepareAgain = (releaseId: string) =>
    attempt('Preparation could not start', async () => {
      await releases.update(releaseId, (release) => ({ ...release, prepared: false }));
      navigation.navigate('Preparation', { releaseId });
    });

  const tryTo = (release: Release, remove: () => Promise<void>) =>
    attempt('Nothing was deleted', async () => {
      await preparation.cancel(release.id);
      await remove();
    });

  async function confirmThen(release: Release, title: string, message: string, remove: () => Promise<void>) {
    if (await prompts.confirm({ title, message, action: { label: 'Delete', danger: true } }))
      await tryTo(release, remove);
  }

  const deleteVideo = (release: Release) =>
    confirmThen(
      release,
      `Delete the video of ${releaseTitle(release)}?`,
      'Its music, notes and playlists stay, and you can learn from the music.',
      () => releases.removeVideo(release.id),
    );

  const deleteButMusic = (release: Release) =>
    confirmThen(
      release,
      `Delete the video and notes of ${releaseTitle(release)}?`,
      `Its tracks stay in the Library and its playlists still play. ${WORK_STAYS}`,
      () => releases.remove(release.id, { withMusic: false }),
    );

  function deleteAll(release: Release) {
    const tables = db.tables.getState();
    const names = playlistsOf(release, tables.playlists)
      .map(({ name }) => name)
      .sort(naturalOrder);
    const tracks = tracksOnlyIn(release, tables);
    const doubtful = tracks.filter(({ cameWithRelease }) => !cameWithRelease);
    const sureCount = tracks.length - doubtful.length;
    const title = `Delete ${releaseTitle(release)}?`;
    const message = [
      `Its ${release.videoUri ? 'video and notes' : 'notes'} go from this device${sureCount > 0 ? `, with ${counted(sureCount, 'track')} that no other playlist uses` : ''}.`,
      names.length > 0 && `Its playlists are hidden here: ${names.join(', ')}.`,
      WORK_STAYS,
      doubtful.length > 0 &&
        `These songs may have been in your Library before it: ${doubtful.map((track) => track.title).join(', ')}.`,
    ]
      .filter(Boolean)
      .join('\n\n');

    const remove = (withDoubtful: boolean) => releases.remove(release.id, { withMusic: true, withDoubtful });
    if (doubtful.length === 0) return confirmThen(release, title, message, () => remove(false));
    return prompts.menu(
      title,
      [
        {
          label: 'Delete, but keep these songs',
          icon: 'music-box-outline',
          run: () => tryTo(release, () => remove(false)),
        },
        {
          label: 'Delete these songs too',
          icon: 'delete-outline',
          danger: true,
          run: () => tryTo(release, () => remove(true)),
        },
      ],
      message,
    );
  }

  return (release: Release) => {
    const [releaseId, playlistId] = [release.id, classPlaylistId(release.id)];
    const tables = db.tables.getState();
    const deleted = playlistIdsOf(release).filter((id) => !tables.playlists.has(id));
    const choices: (Parameters<typeof prompts.menu>[1][number] | false)[] = [
      tables.playlists.has(playlistId) && {
        label: 'Open class',
        icon: 'play-circle-outline',
        run: () => navigation.navigate('Player', { playlistId }),
      },
      deleted.length > 0 && {
        label: 'Restore playlists',
        icon: 'playlist-plus',
        run: () => attempt('The playlists were not restored', () => playlists.undelete(deleted)),
      },
      {
        label: 'Add files',
        icon: 'file-plus-outline',
        run: () => navigation.navigate('ReleaseImport', { releaseId }),
      },
      { label: 'Rename', icon: 'pencil-outline', run: () => onRename(releaseId) },
      tables.releases.size > 1 && {
        label: 'Join with another release',
        icon: 'call-merge',
        run: () => join(release),
      },
      !!release.joinedFrom && { label: 'Separate again', icon: 'call-split', run: () => separate(release) },
      isUnfinished(release) && {
        label: 'Prepare again',
        icon: 'refresh',
        run: () => prepareAgain(releaseId),
      },
      release.videoUri !== null && {
        label: 'Delete video',
        icon: 'video-off-outline',
        danger: true,
        run: () => deleteVideo(release),
      },
      release.tracks.some((track) => track.trackId !== null) && {
        label: 'Keep only the music',
        icon: 'music-box-outline',
        danger: true,
        run: () => deleteButMusic(release),
      },
      { label: 'Delete release', icon: 'delete-outline', danger: true, run: () => deleteAll(release) },
    ];
    return prompts.menu(
      releaseTitle(release),
      choices.filter((choice) => choice !== false),
    );
  };
}
