import { createVideoPlayer } from 'expo-video';
import { Platform } from 'react-native';
import type { LearningPorts } from '../../ports/learning';
import { createDeck } from '../common/deck';

export const learningPorts: LearningPorts = {
  openDeck: (source, listener) => createDeck(createVideoPlayer(source), listener, Platform.OS),
};
