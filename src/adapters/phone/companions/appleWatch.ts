import type { WatchLink } from '../../../../native/watch-link';
import type { Watch } from '../../../ports/companions';
import type { WatchCommand } from '../../../types/companions';

export const createAppleWatch = (link: WatchLink): Watch => ({
  show: async (state) => link.publish(JSON.stringify(state)),
  listen({ onCommand, onStatus }) {
    link.addListener('onWatchCommand', ({ json }) => onCommand(JSON.parse(json) as WatchCommand));
    link.addListener('onWatchStatus', ({ status }) => onStatus(status));
    link.activate();
  },
});
