import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { Txt } from '../../components/Txt';
import { markedMsOf, type StudyTrack } from '../../core/learning/starts';
import { isPlaced } from '../../core/learning/videoTime';
import { useAttempt } from '../../hooks/useAttempt';
import type { Study } from '../../hooks/useStudy';
import { tenthsText } from '../../utils/time';

const STEP_SECONDS = [-1, -0.1, 0.1, 1];

export function StartFinder({ study, track }: { study: Study; track: StudyTrack }) {
  const attempt = useAttempt();
  const time = useStore(
    study.store,
    ({ positionMs }) => (positionMs < 0 ? '−' : '') + tenthsText(Math.abs(positionMs)),
  );
  const markedMs = useStore(study.store, ({ positionMs }) => markedMsOf(track, positionMs));
  const asked = isPlaced(track) || track.skipped;
  const saving = (save: () => Promise<void>) => () => attempt('Could not save', save);
  return (
    <ScrollView contentContainerClassName="gap-2 pb-4">
      <Txt look="row" role="heading" aria-level={2}>
        {asked ? 'Where does this track start?' : 'This track was not found in the video'}
      </Txt>
      <Txt look="detail">
        {asked ? '' : 'This is the likely spot. '}
        {markedMs > 0
          ? `The video joins its music at ${tenthsText(markedMs)}. Move to that moment.`
          : 'Move to the moment when its music begins.'}
      </Txt>
      <View className="flex-row flex-wrap gap-1.5">
        {STEP_SECONDS.map((seconds) => (
          <Button
            key={seconds}
            label={`${seconds < 0 ? '−' : '+'}${Math.abs(seconds)}`}
            name={`${Math.abs(seconds)} s ${seconds < 0 ? 'earlier' : 'later'}`}
            className="grow"
            onPress={() => study.send({ type: 'nudge', deltaMs: seconds * 1000 })}
          />
        ))}
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        {!track.skipped && <Button label="Skip it" className="grow" onPress={saving(study.skip)} />}
        <Button
          label={`Set start at ${time}`}
          kind="filled"
          className="grow"
          onPress={saving(study.setStartHere)}
        />
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        {asked && <Button label="Cancel" className="grow" onPress={() => study.send({ type: 'restart' })} />}
        {(track.startMs !== null || track.skipped) && (
          <Button
            label={isPlaced(track.found) ? 'Reset to found start' : 'Reset to not found'}
            className="grow"
            onPress={saving(study.returnToFound)}
          />
        )}
      </View>
    </ScrollView>
  );
}
