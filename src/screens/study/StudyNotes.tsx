import { useCallback, useDeferredValue, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { IconButton } from '../../components/Button';
import { PersonalNoteLine, tenseOf } from '../../components/ChoreoRow';
import { FollowingList, type ListHold } from '../../components/FollowingList';
import { Txt } from '../../components/Txt';
import { lineIndexAt } from '../../core/learning/lines';
import type { StudyTrack } from '../../core/learning/starts';
import type { Study } from '../../hooks/useStudy';
import type { WorkedLine } from '../../types/release';
import { Equipment } from '../player/Equipment';
import { LineRow } from './LineRow';
import { NoteDialog, type NoteSubject } from './NoteDialog';
import { StartFinder } from './StartFinder';
import { learnedText } from './TrackIndex';

const SCREENFUL = 16;

interface StudyNotesProps {
  study: Study;
  track: StudyTrack;
  isCramped: boolean;
}

export function StudyNotes({ study, track, isCramped }: StudyNotesProps) {
  const current = useStore(study.store, (state) =>
    state.source === 'search' ? -1 : lineIndexAt(track.lines, state.positionMs),
  );
  const hiding = useStore(study.store, (state) => state.learningMode);
  // The lines in sight answer the switch at once, and the rest follow.
  const hidingFarLines = useDeferredValue(hiding);
  const hasVideo = useStore(study.store, (state) => state.video !== null);
  const searching = useStore(study.store, (state) => state.source === 'search');
  const [subject, setSubject] = useState<NoteSubject | null>(null);
  const list = useRef<ListHold>(null);
  useEffect(
    () =>
      study.store.subscribe((state, before) => {
        if (state.seeks !== before.seeks) list.current?.letGo();
      }),
    [study],
  );
  const edit = useCallback(
    (line?: WorkedLine) => {
      list.current?.hold();
      setSubject({ track: study.store.getState().track, line });
    },
    [study],
  );

  const header = (
    <View className="mb-2 flex-row items-center rounded-xl border border-hairline bg-panel pl-3">
      <View className="flex-1 gap-1 py-2.5">
        <Equipment text={track.weight} fontSize={16} color="ink" lines={0} />
        {!!track.focus && <Txt look="detail">{track.focus}</Txt>}
        <PersonalNoteLine text={track.userNote} />
        <Txt look="detail">{learnedText(track)}</Txt>
      </View>
      {hasVideo && (
        <IconButton
          label="Set start in video"
          icon="movie-edit-outline"
          color="muted"
          size={44}
          onPress={() => study.send({ type: 'search' })}
        />
      )}
      <IconButton label="Edit track note" icon="pencil-outline" color="muted" size={44} onPress={edit} />
    </View>
  );

  return (
    <>
      {searching && hasVideo ? (
        <StartFinder study={study} track={track} />
      ) : (
        <FollowingList
          key={track.id}
          ref={list}
          label="Choreography"
          header={header}
          items={track.lines}
          current={current}
          renderItem={(line, index) => (
            <LineRow
              study={study}
              line={line}
              when={tenseOf(index, current)}
              hidden={index > current && (index > current + SCREENFUL ? hidingFarLines : hiding)}
              isCramped={isCramped}
              onEdit={edit}
            />
          )}
        />
      )}
      {subject && <NoteDialog study={study} {...subject} onClose={() => setSubject(null)} />}
    </>
  );
}
