import { Page } from '../components/Page';
import type { ScreenProps } from '../navigation/routes';

export function ShareScreen({ navigation }: ScreenProps<'Share'>) {
  return (
    <Page title="Share" onBack={navigation.goBack}>
      {null}
    </Page>
  );
}
