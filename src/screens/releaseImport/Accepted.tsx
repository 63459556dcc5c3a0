import { View } from 'react-native';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';

export function Accepted() {
  return (
    <Section label="Any mix of">
      <View>
        <Row icon="music-note" title="Music" hint="A file for each track, or one long file to be split" />
        <Row icon="video-outline" title="Video" hint="The whole class. Each track is found in it for you" />
        <Row
          icon="text-box-outline"
          title="Notes"
          hint="The provider’s PDF, or your own as text, a PDF or LRC files"
        />
      </View>
    </Section>
  );
}
