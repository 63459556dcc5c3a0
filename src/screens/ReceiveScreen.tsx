import { Page } from '../components/Page';
import type { ScreenProps } from '../navigation/routes';

export function ReceiveScreen({ navigation }: ScreenProps<'Receive'>) {
  return (
    <Page title="Receive" onBack={navigation.goBack}>
      {null}
    </Page>
  );
}
