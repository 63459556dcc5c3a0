import { createVideoPlayer } from 'expo-video';
import type { LearningPorts } from '../../ports/learning';
import { createDeck } from '../common/deck';

/** expo-video drops the promise of `play()`, so a refusal comes as an unhandled rejection. */
function onRefusal(listener: () => void) {
  const hear = ({ reason }: PromiseRejectionEvent) => {
    if (reason?.name === 'NotAllowedError') listener();
  };
  addEventListener('unhandledrejection', hear);
  return { remove: () => removeEventListener('unhandledrejection', hear) };
}

export const learningPorts: LearningPorts = {
  openDeck: (source, listener) => createDeck(createVideoPlayer(source), listener, 'web', onRefusal),
};
