import { Page } from '../components/Page';
import { Section } from '../components/Section';
import { Txt } from '../components/Txt';
import { PRIVACY_POLICY } from '../core/share/privacyPolicy';
import type { ScreenProps } from '../navigation/routes';

export function PrivacyScreen({ navigation }: ScreenProps<'Privacy'>) {
  return (
    <Page title="Privacy policy" onBack={navigation.goBack}>
      {PRIVACY_POLICY.map(({ heading, text }) => (
        <Section key={heading} label={heading}>
          <Txt selectable>{text}</Txt>
        </Section>
      ))}
    </Page>
  );
}
