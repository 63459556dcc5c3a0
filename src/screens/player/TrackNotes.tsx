import { ScrollView, View } from 'react-native';
import { ChoreoRow, PersonalNoteLine, tenseOf } from '../../components/ChoreoRow';
import { EmptyState } from '../../components/EmptyState';
import { FollowingList } from '../../components/FollowingList';
import { Txt } from '../../components/Txt';
import { featuredTrack, positionAt } from '../../core/class/snapshot';
import { songMsAt } from '../../core/class/songTime';
import { lineIndexAt } from '../../core/learning/lines';
import { releaseTitle } from '../../core/release/identity';
import { useTicking } from '../../hooks/useClass';
import { useSongLines } from '../../hooks/useCues';
import type { ClassSnapshot } from '../../types/class';
import { Equipment } from './Equipment';

export function TrackNotes({ snapshot }: { snapshot: ClassSnapshot }) {
  const track = featuredTrack(snapshot);
  const { equipment, note } = track;
  const { choreography, lines } = useSongLines(track, snapshot.playlistId);
  const { weight = '', focus = '', userNote = '' } = choreography ?? {};
  const current = useTicking((now) =>
    snapshot.part === 'track' ? lineIndexAt(lines, songMsAt(track, positionAt(snapshot, now))) : -1,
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
