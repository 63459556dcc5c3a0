import { ScrollView, View } from 'react-native';
import { Section } from '../../components/Section';
import { useWideLayout } from '../../hooks/useWideLayout';
import { ReleaseCard } from './ReleaseCard';
import { useReleases } from './useReleases';

const MOST_CARDS = 6;

export function LearningRow() {
  const releases = useReleases().slice(0, MOST_CARDS);
  const wide = useWideLayout();
  if (releases.length === 0) return null;
  return (
    <Section label="What are you learning?">
      {releases.length === 1 && !wide ? (
        <ReleaseCard release={releases[0]} />
      ) : (
        <ScrollView horizontal className="-mx-4" contentContainerClassName="gap-2 px-4">
          {releases.map((release) => (
            <View key={release.id} className={wide ? 'w-[360px]' : 'w-[280px]'}>
              <ReleaseCard release={release} />
            </View>
          ))}
        </ScrollView>
      )}
    </Section>
  );
}
