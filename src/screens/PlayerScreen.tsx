import { Page } from '../components/Page';
import type { ScreenProps } from '../navigation/routes';

export function PlayerScreen({ navigation }: ScreenProps<'Player'>) {
  return (
    <Page title="Player" onBack={navigation.goBack}>
      {null}
    </Page>
  );
}
