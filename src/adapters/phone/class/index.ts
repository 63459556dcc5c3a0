import * as audio from 'expo-audio';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { AppState, Platform, Vibration } from 'react-native';
import { classSession } from '../../../../native/class-session';
import type { ClassPorts } from '../../../ports/class';
import { createPhonePlayback } from './playback';

function vibrate() {
  // Android's haptics last 60 ms at a quarter of the motor's strength, which nobody feels while teaching.
  if (Platform.OS === 'android') Vibration.vibrate([0, 400, 150, 400]);
  // iOS plays haptics only for the app that is on the screen.
  else if (AppState.currentState !== 'active') Vibration.vibrate();
  else void notificationAsync(NotificationFeedbackType.Warning);
}

export const createClassPorts = (): ClassPorts => ({
  ...createPhonePlayback(audio, classSession, Platform.OS, Date.now),
  canSetVolume: true,
  vibrate,
});
