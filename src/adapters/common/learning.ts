import { createVideoPlayer } from 'expo-video';
import { Platform } from 'react-native';
import type { LearningPorts } from '../../ports/learning';
import { createDeck } from './deck';

/** Music goes through expo-video too, so that one library holds the sound while the user learns. */
export const learningPorts: LearningPorts = {
  openDeck: (source, listener) => createDeck(createVideoPlayer(source), listener, Platform.OS),
};
