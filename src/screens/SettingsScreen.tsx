import { Page } from '../components/Page';
import type { ScreenProps } from '../navigation/routes';
import { BackupSection } from './settings/BackupSection';
import { CloudSection } from './settings/CloudSection';
import { GuidesSection } from './settings/GuidesSection';
import { HeadsUpSection } from './settings/HeadsUpSection';
import { PrivacySection } from './settings/PrivacySection';
import { WatchSection } from './settings/WatchSection';
import { StorageAdvice } from './start/StorageAdvice';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  return (
    <Page title="Settings" onBack={navigation.goBack}>
      <HeadsUpSection />
      <CloudSection />
      <BackupSection />
      <WatchSection />
      <GuidesSection />
      <PrivacySection />
      <StorageAdvice />
    </Page>
  );
}
