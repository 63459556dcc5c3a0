import { EmptyState } from '../components/EmptyState';
import { Page } from '../components/Page';
import { featuredTrack } from '../core/class/snapshot';
import { useClass } from '../hooks/useClass';
import type { ScreenProps } from '../navigation/routes';
import { TrackNotes } from './player/TrackNotes';

export function NotesScreen({ navigation }: ScreenProps<'Notes'>) {
  const snapshot = useClass();
  if (!snapshot || snapshot.state === 'ended') {
    return (
      <Page title="Notes" onBack={navigation.goBack} fixed>
        <EmptyState
          icon="flag-checkered"
          title="No class is on"
          text="Notes follow the track that is playing."
        />
      </Page>
    );
  }
  const track = featuredTrack(snapshot);
  const label = snapshot.part === 'track' ? 'Notes' : 'Notes · up next';
  return (
    <Page title={track.title} label={label} onBack={navigation.goBack} fixed>
      <TrackNotes key={track.entryId} snapshot={snapshot} />
    </Page>
  );
}
