import { Page } from '../components/Page';
import type { ScreenProps } from '../navigation/routes';

export function PlaylistsScreen({ navigation }: ScreenProps<'Playlists'>) {
  return (
    <Page title="Playlists" onBack={navigation.goBack}>
      {null}
    </Page>
  );
}
