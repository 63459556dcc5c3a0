import { useDeferredValue, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Page } from '../components/Page';
import { Section } from '../components/Section';
import { Txt } from '../components/Txt';
import { byProgram } from '../core/release/programs';
import { useTable } from '../hooks/useServices';
import type { ScreenProps } from '../navigation/routes';
import { GuideLink } from './guide/GuideLink';
import { ReleaseCard } from './learn/ReleaseCard';
import { RenameDialog } from './learn/RenameDialog';
import { useReleaseMenu } from './learn/useReleaseMenu';
import { KilledImports } from './recovery/KilledImports';
import { UnlistedFiles } from './recovery/UnlistedFiles';

const FIRST_SCREENFUL = 10;

export function LearnScreen({ navigation }: ScreenProps<'Learn'>) {
  const releases = useTable('releases');
  const shownCount = useDeferredValue(Infinity, FIRST_SCREENFUL);
  const programs = byProgram(byProgram(releases.values()).flat().slice(0, shownCount));
  const [renamingId, setRenamingId] = useState<string | null>(null);
  const renaming = releases.get(renamingId ?? '');
  const showMenu = useReleaseMenu(setRenamingId);
  const importButton = (
    <Button
      label="Import release"
      icon="plus"
      kind="filled"
      onPress={() => navigation.navigate('ReleaseImport')}
    />
  );
  return (
    <Page title="Learn" onBack={navigation.goBack} footer={releases.size > 0 && importButton}>
      <UnlistedFiles />
      <KilledImports />
      {releases.size === 0 ? (
        <EmptyState
          icon="school-outline"
          title="No releases yet"
          text="Import a release’s music, video and notes to learn it line by line and play it as a class."
        >
          {importButton}
          <GuideLink guide="learn" />
        </EmptyState>
      ) : (
        <View className="grow gap-6">
          {programs.map((program) => (
            <Section key={program[0].program} label={program[0].program}>
              {program.map((release) => (
                <View key={release.id}>
                  <ReleaseCard release={release} onMenu={() => showMenu(release)} />
                </View>
              ))}
            </Section>
          ))}
          <GuideLink guide="learn" />
        </View>
      )}
      <Txt look="detail" className="max-w-[420px] self-center text-center">
        EightAhead is not affiliated with any program provider and includes none of their content. Import only
        what you are licensed to use.
      </Txt>
      {renaming && <RenameDialog release={renaming} onClose={() => setRenamingId(null)} />}
    </Page>
  );
}
