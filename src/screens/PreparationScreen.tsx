import { Page } from '../components/Page';
import type { ScreenProps } from '../navigation/routes';

export function PreparationScreen({ navigation }: ScreenProps<'Preparation'>) {
  return (
    <Page title="Preparation" onBack={navigation.goBack}>
      {null}
    </Page>
  );
}
