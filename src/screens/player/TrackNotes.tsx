import { useMemo } from 'react';
import { ScrollView, View } from 'react-native';
import { ChoreoRow, PersonalNoteLine, tenseOf } from '../../components/ChoreoRow';
import { EmptyState } from '../../components/EmptyState';
import { FollowingList } from '../../components/FollowingList';
import { Txt } from '../../components/Txt';
import { featuredTrack, positionAt } from '../../core/class/snapshot';
import { lineIndexAt } from '../../core/learning/lines';
import { releaseTitle } from '../../core/release/identity';
import { findReleaseTrack } from '../../core/release/lookup';
import { withUserWork } from '../../core/release/userWork';
import { useTicking } from '../../hooks/useClass';
import { useTable } from '../../hooks/useServices';
import { useUserWork } from '../../hooks/useStudy';
import type { ClassSnapshot } from '../../types/class';
import { Equipment } from './Equipment';

function useChoreography(trackId: string, playlistId: string) {
  const releases = useTable('releases');
  const work = useUserWork();
  const classId = useTable('playlists').get(playlistId)?.parentId ?? playlistId;
  return useMemo(() => {
    const found = findReleaseTrack(releases, trackId, classId);
    return found && { release: found.release, ...withUserWork(found.track, work) };
  }, [releases, trackId, classId, work]);
}

export function TrackNotes({ snapshot }: { snapshot: ClassSnapshot }) {
  const { trackId, equipment, note } = featuredTrack(snapshot);
  const choreography = useChoreography(trackId ?? '', snapshot.playlistId);
  const { lines = [], weight = '', focus = '', userNote = '' } = choreography ?? {};
  const current = useTicking((now) =>
    snapshot.part === 'track' ? lineIndexAt(lines, positionAt(snapshot, now)) : -1,
  );

  if (!(equipment || note || weight || focus || userNote) && lines.length === 0) {
    return (
      <EmptyState
        icon="text-box-outline"
        title="No notes for this track"
        text="Add a note or equipment to a track when you edit the playlist."
      />
    );
  }

  const summary = (
    <View className="mb-3 gap-2 rounded-xl border border-hairline bg-panel p-4">
      {choreography && (
        <Txt look="label">
          {[releaseTitle(choreography.release), choreography.slot].filter(Boolean).join(' · ')}
        </Txt>
      )}
      {[...new Set([equipment, weight])].map((text) => (
        <Equipment key={text} text={text} fontSize={22} color="ink" lines={0} />
      ))}
      {!!note && (
        <Txt look="custom" maxFontSizeMultiplier={1.6} className="text-[20px] leading-[28px]">
          {note}
        </Txt>
      )}
      {!!focus && <Txt color="muted">{focus}</Txt>}
      <PersonalNoteLine text={userNote} />
    </View>
  );
  if (lines.length === 0) return <ScrollView tabIndex={0}>{summary}</ScrollView>;
  return (
    <FollowingList
      label="Choreography"
      header={summary}
      items={lines}
      current={current}
      renderItem={(line, index) => <ChoreoRow line={line} when={tenseOf(index, current)} />}
    />
  );
}
