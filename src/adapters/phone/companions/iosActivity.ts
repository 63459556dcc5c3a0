import type { LiveActivityFactory } from 'expo-widgets';
import type { AppState } from 'react-native';
import { CLASS_LINK } from '../../../core/companions/playlists';
import type { LiveActivity } from '../../../ports/companions';
import { colors } from '../../../theme';
import type { ActivityContent } from '../../../types/companions';

export type ActivityProps = ActivityContent & { colors: typeof colors };

export function createIosActivity(
  factory: Pick<LiveActivityFactory<ActivityProps>, 'start' | 'getInstances'>,
  appState: Pick<typeof AppState, 'addEventListener'>,
): LiveActivity {
  // Once for each class, so that an activity the user has swiped away stays away.
  let started = false;

  return {
    async show(content, staleAt) {
      const props = { ...content, colors };
      const shown = factory.getInstances();
      // Throws in the background, and when the user has turned live activities off.
      if (!started && shown.length === 0) factory.start(props, CLASS_LINK, new Date(staleAt));
      started = true;
      await Promise.all(shown.map((activity) => activity.update(props, new Date(staleAt))));
    },
    async end() {
      started = false;
      await Promise.all(factory.getInstances().map((activity) => activity.end('immediate')));
    },
    onUpdatesResume(listener) {
      appState.addEventListener('change', (state) => state === 'active' && listener());
    },
  };
}
