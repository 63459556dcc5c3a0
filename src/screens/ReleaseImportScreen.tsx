import { Page } from '../components/Page';
import type { ScreenProps } from '../navigation/routes';

export function ReleaseImportScreen({ navigation }: ScreenProps<'ReleaseImport'>) {
  return (
    <Page title="ReleaseImport" onBack={navigation.goBack}>
      {null}
    </Page>
  );
}
