import { VideoView } from 'expo-video';
import { useWindowDimensions, View } from 'react-native';
import { Callout } from '../components/Callout';
import { Page } from '../components/Page';
import { Section } from '../components/Section';
import { Txt } from '../components/Txt';
import { GUIDES, type GuideName } from '../core/guides';
import { useClassRunning } from '../hooks/useClass';
import { useBundledVideo } from '../hooks/useStudy';
import type { ScreenProps } from '../navigation/routes';

const VIDEOS: Record<GuideName, string | number> = {
  import: require('../../assets/guides/import.mp4'),
  playlist: require('../../assets/guides/playlist.mp4'),
  learn: require('../../assets/guides/learn.mp4'),
};

export function GuideScreen({ navigation, route }: ScreenProps<'Guide'>) {
  const { title, captions } = GUIDES[route.params.guide];
  const player = useBundledVideo(VIDEOS[route.params.guide]);
  const classRunning = useClassRunning();
  const window = useWindowDimensions();
  const height = Math.min(window.height * 0.76, (window.width - 32) * 2);
  return (
    <Page title={title} label="Guide" onBack={navigation.goBack}>
      {classRunning && <Callout text="A class is running, so the video waits until it ends." />}
      {player && (
        <View className="self-center overflow-hidden rounded-xl border border-edge">
          <VideoView player={player} playsInline style={{ height, width: height / 2 }} />
        </View>
      )}
      <Section label="Steps">
        {captions.map((caption, index) => (
          <Txt key={caption}>{`${index + 1}. ${caption}`}</Txt>
        ))}
      </Section>
    </Page>
  );
}
