import { Button } from '../components/Button';
import { Page } from '../components/Page';
import type { ScreenProps } from '../navigation/routes';
import { ResumeCard } from './player/ResumeCard';

export function StartScreen({ navigation }: ScreenProps<'Start'>) {
  return (
    <Page title="EightAhead">
      <ResumeCard />
      {(['Library', 'Playlists', 'Learn', 'Settings'] as const).map((name) => (
        <Button key={name} label={name} icon="music" onPress={() => navigation.navigate(name)} />
      ))}
    </Page>
  );
}
