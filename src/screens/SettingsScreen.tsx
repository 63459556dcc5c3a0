import { Page } from '../components/Page';
import type { ScreenProps } from '../navigation/routes';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  return (
    <Page title="Settings" onBack={navigation.goBack}>
      {null}
    </Page>
  );
}
