import { Page } from '../components/Page';
import type { ScreenProps } from '../navigation/routes';

export function StudyScreen({ navigation }: ScreenProps<'Study'>) {
  return (
    <Page title="Study" onBack={navigation.goBack}>
      {null}
    </Page>
  );
}
