import { ScrollView, View } from 'react-native';
import { Section } from '../../components/Section';
import { useTables } from '../../hooks/useServices';
import { useWideLayout } from '../../hooks/useWideLayout';
import type { Release } from '../../types/release';
import { ReleaseCard } from './ReleaseCard';

const MOST_CARDS = 6;

function useLastUsedReleases(): Release[] {
  const { releases, progress } = useTables('releases', 'progress');
  const usedAt = ({ id, importedAt }: Release) =>
    Math.max(Date.parse(importedAt), Date.parse(progress.get(id)?.lastOpened ?? importedAt));
  return [...releases.values()].sort((a, b) => usedAt(b) - usedAt(a)).slice(0, MOST_CARDS);
}

export function LearningRow() {
  const releases = useLastUsedReleases();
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
