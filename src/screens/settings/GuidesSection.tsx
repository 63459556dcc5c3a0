import { useNavigation } from '@react-navigation/native';
import { Row } from '../../components/Row';
import { Panel, Section } from '../../components/Section';
import { GUIDES, type GuideName } from '../../core/guides';
import type { Navigation } from '../../navigation/routes';

export function GuidesSection() {
  const navigation = useNavigation<Navigation>();
  return (
    <Section label="Video guides">
      <Panel>
        {(Object.keys(GUIDES) as GuideName[]).map((guide) => (
          <Row
            key={guide}
            icon="play-circle-outline"
            title={GUIDES[guide].title}
            onPress={() => navigation.navigate('Guide', { guide })}
          />
        ))}
      </Panel>
    </Section>
  );
}
