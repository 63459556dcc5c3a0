import { Page } from '../components/Page';
import type { ScreenProps } from '../navigation/routes';

export function NotesScreen({ navigation }: ScreenProps<'Notes'>) {
  return (
    <Page title="Notes" onBack={navigation.goBack}>
      {null}
    </Page>
  );
}
