import type * as AndroidWidgets from 'react-native-android-widget';
import type { HomeWidget } from '../../../ports/companions';
import type { Preferences } from '../../../ports/records';
import type { ListedPlaylist } from '../../../types/companions';

const KEY = 'eightahead.widget';

export function createAndroidWidget(
  widgets: Pick<typeof AndroidWidgets, 'registerWidgetTaskHandler' | 'requestWidgetUpdate'>,
  preferences: Preferences,
  draw: (favourites: ListedPlaylist[]) => AndroidWidgets.WidgetRepresentation,
): HomeWidget {
  // Android asks for a drawing when the widget is added or resized, without starting the app or its database.
  widgets.registerWidgetTaskHandler(async ({ renderWidget }) => {
    renderWidget(draw(JSON.parse((await preferences.getItem(KEY)) ?? '[]') as ListedPlaylist[]));
  });

  return {
    async show(favourites) {
      await Promise.all([
        preferences.setItem(KEY, JSON.stringify(favourites)),
        widgets.requestWidgetUpdate({ widgetName: 'Favourites', renderWidget: () => draw(favourites) }),
      ]);
    },
  };
}
