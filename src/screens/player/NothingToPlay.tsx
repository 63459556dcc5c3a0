import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useAttempt } from '../../hooks/useAttempt';
import type { CueFailure } from '../../hooks/useCuedClass';
import { useServices, useTable } from '../../hooks/useServices';
import type { Navigation } from '../../navigation/routes';
import type { ClassSnapshot } from '../../types/class';
import { ResumeCard } from './ResumeOffer';

const PROBLEMS = {
  gone: { icon: 'playlist-remove', title: 'Playlist not found', action: 'Playlists' },
  empty: { icon: 'playlist-plus', title: 'No tracks yet', action: 'Edit playlist' },
  'all-missing': { icon: 'music-note-off-outline', title: 'The music is missing', action: 'Library' },
  unexpected: { icon: 'alert-circle-outline', title: 'The class could not be opened', action: 'Try again' },
} as const;

interface CannotPlayProps {
  failure: CueFailure;
  playlistId?: string;
  onRetry: () => void;
}

export function CannotPlay({ failure, playlistId, onRetry }: CannotPlayProps) {
  const navigation = useNavigation<Navigation>();
  const { icon, title, action } = PROBLEMS[failure.problem];
  const remedies = {
    gone: () => navigation.popTo('Playlists'),
    empty: () => navigation.replace('Editor', { playlistId }),
    'all-missing': () => navigation.replace('Library'),
    unexpected: onRetry,
  };
  return (
    <EmptyState icon={icon} title={title} text={failure.message}>
      <Button label={action} kind="filled" onPress={remedies[failure.problem]} />
    </EmptyState>
  );
}

export function ClassOver({ snapshot }: { snapshot: ClassSnapshot | null }) {
  const { liveClass } = useServices();
  const attempt = useAttempt();
  const playlists = useTable('playlists');
  if (useStore(liveClass.resumeOffer)) return <ResumeCard />;
  if (!snapshot) {
    return (
      <EmptyState
        icon="playlist-music-outline"
        title="No class is on"
        text="Go back and choose a playlist."
      />
    );
  }
  return (
    <EmptyState icon="flag-checkered" title="Class finished" text="The music has stopped.">
      {playlists.has(snapshot.playlistId) && (
        <Button
          label="Start again"
          icon="replay"
          onPress={() => attempt('The class could not be opened', () => liveClass.cue(snapshot.playlistId))}
        />
      )}
    </EmptyState>
  );
}
