import AsyncStorage from '@react-native-async-storage/async-storage';
import * as androidWidgets from 'react-native-android-widget';
import type { CompanionPorts } from '../../../ports/companions';
import { createAndroidWidget } from './androidWidget';
import { drawAndroidWidget } from './layouts/androidWidget';

// Android's. Its media notification does the job of a live activity.
export const createCompanionPorts = (): CompanionPorts => ({
  liveActivity: null,
  homeWidget: createAndroidWidget(androidWidgets, AsyncStorage, drawAndroidWidget),
  watch: null,
});
