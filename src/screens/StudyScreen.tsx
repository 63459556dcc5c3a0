import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { Button, IconButton } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Page } from '../components/Page';
import { releaseTitle } from '../core/release/identity';
import { usePrompts } from '../hooks/usePrompts';
import { useTable } from '../hooks/useServices';
import { useStudy } from '../hooks/useStudy';
import { useWideLayout } from '../hooks/useWideLayout';
import type { ScreenProps } from '../navigation/routes';
import type { Release, WorkedTrack } from '../types/release';
import { Stage } from './study/Stage';
import { StudyNotes } from './study/StudyNotes';
import { StudyTools } from './study/StudyTools';
import { Timeline } from './study/Timeline';
import { TrackIndex, trackLabel } from './study/TrackIndex';

/** The header, timeline and tools around the video, in points. */
const AROUND_VIDEO = 190;
const INDEX_ROOM = 130;
/** The least width at which a line has room for its repeats beside its move. */
const ROOMY_NOTES = 300;

function Desk({ release, onBack }: { release: Release; onBack: () => void }) {
  const study = useStudy(release);
  const prompts = usePrompts();
  const tracks = useStore(study.store, (state) => state.tracks);
  const track = useStore(study.store, (state) => state.track);
  const open = ({ id }: WorkedTrack) => study.send({ type: 'choose', trackId: id });

  const { width, height, fontScale } = useWindowDimensions();
  const beside = useWideLayout() || width > height;
  const videoHeight = Math.min(((width - 32) * (beside ? 0.58 : 1) * 9) / 16, height - AROUND_VIDEO);
  const isCramped = (width - 32) * (beside ? 0.42 : 1) < ROOMY_NOTES * fontScale;

  const chooseTrack = () =>
    prompts.menu(
      releaseTitle(release),
      tracks.map((each) => ({
        label: trackLabel(each),
        icon: each === track ? 'play-circle' : each.skipped ? 'video-off-outline' : 'music-note',
        run: () => open(each),
      })),
    );

  return (
    <Page
      title={track.title}
      label={[releaseTitle(release), `${track.code} ${track.slot}`.trim()].filter(Boolean).join(' · ')}
      onBack={onBack}
      fixed
      wide
      actions={<IconButton label="Tracks" icon="format-list-numbered" onPress={chooseTrack} />}
    >
      <View className={`flex-1 ${beside ? 'flex-row gap-4' : 'gap-2'}`}>
        <View className={beside ? 'w-[58%] pb-2' : ''}>
          <Stage study={study} height={videoHeight} />
          <Timeline study={study} />
          <StudyTools study={study} release={release} />
          {beside && height - AROUND_VIDEO - videoHeight > INDEX_ROOM && (
            <TrackIndex tracks={tracks} current={track} onChoose={open} />
          )}
        </View>
        <View className="flex-1">
          <StudyNotes study={study} track={track} isCramped={isCramped} />
        </View>
      </View>
    </Page>
  );
}

const UNPREPARED = {
  icon: 'progress-clock',
  title: 'Not prepared yet',
  text: 'You can go on once its new files are prepared.',
  action: { label: 'Prepare', screen: 'Preparation' },
} as const;

const NO_TRACKS = {
  icon: 'file-question-outline',
  title: 'No tracks were found',
  text: 'Add this release’s music or notes.',
  action: { label: 'Add files', screen: 'ReleaseImport' },
} as const;

export function StudyScreen({ navigation, route }: ScreenProps<'Study'>) {
  const { releaseId } = route.params;
  const release = useTable('releases').get(releaseId);
  if (release?.prepared && release.tracks.length > 0)
    return <Desk release={release} onBack={navigation.goBack} />;
  const { action, ...state } = release?.prepared ? NO_TRACKS : UNPREPARED;
  return (
    <Page title={release ? releaseTitle(release) : 'Learn'} onBack={navigation.goBack} fixed>
      {release ? (
        <EmptyState {...state}>
          <Button
            label={action.label}
            kind="filled"
            onPress={() => navigation.navigate(action.screen, { releaseId })}
          />
        </EmptyState>
      ) : (
        <EmptyState
          icon="school-outline"
          title="This release is gone"
          text="Import it again to go on learning."
        />
      )}
    </Page>
  );
}
