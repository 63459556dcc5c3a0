import { useNavigation } from '@react-navigation/native';
import { Row, SwitchRow } from '../../components/Row';
import { Panel, Section } from '../../components/Section';
import { useAttempt } from '../../hooks/useAttempt';
import { useServices, useSetting } from '../../hooks/useServices';
import type { Navigation } from '../../navigation/routes';

export function PrivacySection() {
  const { settings, share } = useServices();
  const hasServer = !!share.createLink;
  const optedIn = useSetting('diagnosticsOptIn');
  const navigation = useNavigation<Navigation>();
  const attempt = useAttempt();
  return (
    <Section label="Privacy">
      <Panel>
        <Row
          title="No account, ads or tracking"
          hint="Your music and notes stay on this device or in your own cloud."
        />
        {hasServer && (
          <SwitchRow
            title="Send diagnostics"
            hint="After an error, sends its kind, its place in the code and the app’s version. Never titles, paths or identifiers."
            value={optedIn}
            onChange={(diagnosticsOptIn) =>
              attempt('The setting was not saved', () => settings.change({ diagnosticsOptIn }))
            }
          />
        )}
        <Row title="Privacy policy" onPress={() => navigation.navigate('Privacy')} />
      </Panel>
    </Section>
  );
}
