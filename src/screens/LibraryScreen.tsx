import { Page } from '../components/Page';
import type { ScreenProps } from '../navigation/routes';

export function LibraryScreen({ navigation }: ScreenProps<'Library'>) {
  return (
    <Page title="Library" onBack={navigation.goBack}>
      {null}
    </Page>
  );
}
