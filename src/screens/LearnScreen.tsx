import { Page } from '../components/Page';
import type { ScreenProps } from '../navigation/routes';

export function LearnScreen({ navigation }: ScreenProps<'Learn'>) {
  return (
    <Page title="Learn" onBack={navigation.goBack}>
      {null}
    </Page>
  );
}
