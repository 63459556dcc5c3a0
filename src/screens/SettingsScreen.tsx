import { Page } from '../components/Page';
import type { ScreenProps } from '../navigation/routes';
import { CloudSection } from './settings/CloudSection';
import { GuidesSection } from './settings/GuidesSection';
import { HeadsUpSection } from './settings/HeadsUpSection';
import { PrivacySection } from './settings/PrivacySection';
import { WatchSection } from './settings/WatchSection';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  return (
    <Page title="Settings" onBack={navigation.goBack}>
      <HeadsUpSection />
      <CloudSection />
      <WatchSection />
      <GuidesSection />
      <PrivacySection />
    </Page>
  );
}
