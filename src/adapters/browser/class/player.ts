import type { QueuePlayer } from '../../../ports/class';
import type { CreatePlaylist, ExpoPlaylist, PlaylistHost } from '../../common/class/playlist';
import { createQueuePlayer } from '../../common/class/queuePlayer';

export const createBrowserPlayer = (
  createPlaylist: CreatePlaylist,
  browser: Pick<PlaylistHost, 'now' | 'canSetVolume' | 'wasRefused'>,
): QueuePlayer =>
  createQueuePlayer({
    ...browser,
    open: (options) => createPlaylist(options) as ExpoPlaylist,
    close: (playlist) => playlist.destroy(),
    faultsAreSilent: true,
    joinsLeaveHoles: true,
    startDelayMs: 85,
  });
