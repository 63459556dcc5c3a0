/** @jsxImportSource react */
import { FlexWidget, TextWidget } from 'react-native-android-widget';
import { EMPTY_WIDGET, playLink } from '../../../../core/companions/playlists';
import { colors } from '../../../../theme';
import type { ListedPlaylist } from '../../../../types/companions';

const PAGE = {
  width: 'match_parent',
  height: 'match_parent',
  padding: 6,
  borderRadius: 20,
  backgroundColor: colors.page,
} as const;

const TILE = {
  flex: 1,
  width: 0,
  height: 'match_parent',
  justifyContent: 'center',
  margin: 4,
  paddingHorizontal: 12,
  borderRadius: 12,
  backgroundColor: colors.control,
} as const;

const NAME = { fontSize: 16, fontWeight: '800', color: colors.ink } as const;

const drawTile = ({ id, name, detail }: ListedPlaylist) => (
  <FlexWidget
    key={id}
    style={TILE}
    clickAction="OPEN_URI"
    clickActionData={{ uri: playLink(id) }}
    accessibilityLabel={`${name}, ${detail}`}
  >
    <TextWidget text={name} maxLines={1} truncate="END" style={NAME} />
    <TextWidget text={detail} maxLines={1} truncate="END" style={{ fontSize: 13, color: colors.accent }} />
  </FlexWidget>
);

export function drawAndroidWidget(favourites: ListedPlaylist[]) {
  if (favourites.length === 0) {
    return (
      <FlexWidget
        style={{ ...PAGE, padding: 16, alignItems: 'center', justifyContent: 'center' }}
        clickAction="OPEN_APP"
        accessibilityLabel={`${EMPTY_WIDGET.title}. ${EMPTY_WIDGET.text}`}
      >
        <TextWidget text={EMPTY_WIDGET.title} style={NAME} />
        <TextWidget
          text={EMPTY_WIDGET.text}
          style={{ fontSize: 13, color: colors.muted, textAlign: 'center' }}
        />
      </FlexWidget>
    );
  }
  const rows = [favourites.slice(0, 2), favourites.slice(2)].filter((row) => row.length > 0);
  return (
    <FlexWidget style={PAGE} accessibilityLabel="Favourite classes">
      {rows.map((row) => (
        <FlexWidget
          key={row[0].id}
          style={{ flex: 1, height: 0, width: 'match_parent', flexDirection: 'row' }}
        >
          {row.map(drawTile)}
        </FlexWidget>
      ))}
    </FlexWidget>
  );
}
