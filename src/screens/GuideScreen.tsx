import { Page } from '../components/Page';
import type { ScreenProps } from '../navigation/routes';

export function GuideScreen({ navigation }: ScreenProps<'Guide'>) {
  return (
    <Page title="Guide" onBack={navigation.goBack}>
      {null}
    </Page>
  );
}
