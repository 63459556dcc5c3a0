import { Page } from '../components/Page';
import type { ScreenProps } from '../navigation/routes';

export function CloudBrowserScreen({ navigation }: ScreenProps<'CloudBrowser'>) {
  return (
    <Page title="CloudBrowser" onBack={navigation.goBack}>
      {null}
    </Page>
  );
}
