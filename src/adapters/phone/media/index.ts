import { AppState } from 'react-native';
import { mediaDecoder } from '../../../../native/media-decoder';
import type { FileStore } from '../../../ports/library';
import type { MediaPorts } from '../../../ports/media';
import { createPhoneDecoder } from './decoder';

export const createMediaPorts = (files: FileStore): MediaPorts => ({
  decoder: createPhoneDecoder(mediaDecoder, files, AppState),
});
