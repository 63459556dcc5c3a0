import { createLiveActivity, createWidget } from 'expo-widgets';
import { AppState } from 'react-native';
import { watchLink } from '../../../../native/watch-link';
import type { CompanionPorts } from '../../../ports/companions';
import { createAppleWatch } from './appleWatch';
import { createIosActivity } from './iosActivity';
import { createIosWidget } from './iosWidget';
import { activityLayout } from './layouts/iosActivity';
import { widgetLayout } from './layouts/iosWidget';

export const createCompanionPorts = (): CompanionPorts => ({
  liveActivity: createIosActivity(createLiveActivity('Class', activityLayout), AppState),
  homeWidget: createIosWidget(createWidget('Favourites', widgetLayout)),
  watch: createAppleWatch(watchLink),
});
