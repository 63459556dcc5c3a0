import { Page } from '../components/Page';
import type { ScreenProps } from '../navigation/routes';

export function EditorScreen({ navigation }: ScreenProps<'Editor'>) {
  return (
    <Page title="Editor" onBack={navigation.goBack}>
      {null}
    </Page>
  );
}
