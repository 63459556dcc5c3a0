import * as audio from 'expo-audio';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { Platform } from 'react-native';
import { classSession } from '../../../../native/class-session';
import type { ClassPorts } from '../../../ports/class';
import { createPhonePlayback } from './playback';

export const createClassPorts = (): ClassPorts => ({
  ...createPhonePlayback(audio, classSession, Platform.OS),
  vibrate: () => void notificationAsync(NotificationFeedbackType.Warning),
});
