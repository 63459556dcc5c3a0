import type { QueuePlayer } from '../../../ports/class';
import type { PlaylistHost } from '../../common/class/playlist';
import { createQueuePlayer } from '../../common/class/queuePlayer';

export const createBrowserPlayer = (open: PlaylistHost['open'], wasRefused?: () => boolean): QueuePlayer =>
  createQueuePlayer({ open, close: (playlist) => playlist.destroy(), faultsAreSilent: true, wasRefused });
