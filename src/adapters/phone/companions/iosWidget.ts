import type { Widget } from 'expo-widgets';
import { EMPTY_WIDGET, playLink } from '../../../core/companions/playlists';
import type { HomeWidget } from '../../../ports/companions';
import { colors } from '../../../theme';

/** Stored in a property list, which cannot hold a null. */
export interface WidgetProps {
  tiles: { name: string; detail: string; link: string }[];
  empty: typeof EMPTY_WIDGET;
  colors: typeof colors;
}

export const createIosWidget = (
  widget: Pick<Widget<Partial<WidgetProps>>, 'updateSnapshot'>,
): HomeWidget => ({
  async show(favourites) {
    const tiles = favourites.map(({ id, name, detail }) => ({ name, detail, link: playLink(id) }));
    widget.updateSnapshot({ tiles, empty: EMPTY_WIDGET, colors });
  },
});
