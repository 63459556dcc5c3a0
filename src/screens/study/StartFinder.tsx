import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { Txt } from '../../components/Txt';
import { isPlaced } from '../../core/learning/videoTime';
import { useAttempt } from '../../hooks/useAttempt';
import type { Study } from '../../hooks/useStudy';
import type { WorkedTrack } from '../../types/release';
import { tenthsText } from '../../utils/time';

const STEP_SECONDS = [-1, -0.1, 0.1, 1];

export function StartFinder({ study, track }: { study: Study; track: WorkedTrack }) {
  const attempt = useAttempt();
  const time = useStore(study.store, (state) => tenthsText(state.positionMs));
  const asked = isPlaced(track) || track.skipped;
  return (
    <ScrollView contentContainerClassName="gap-2 pb-4">
      <Txt look="row" role="heading" aria-level={2}>
        {asked ? 'Where does this track start?' : 'This track was not found in the video'}
      </Txt>
      <Txt look="detail">
        {asked ? '' : 'This is the likely spot. '}Move to the moment when its music begins.
      </Txt>
      <View className="flex-row flex-wrap gap-1.5">
        {STEP_SECONDS.map((seconds) => (
          <Button
            key={seconds}
            label={`${seconds < 0 ? '−' : '+'}${Math.abs(seconds)}`}
            name={`${Math.abs(seconds)} s ${seconds < 0 ? 'earlier' : 'later'}`}
            className="grow"
            onPress={() => study.seekBy(seconds * 1000)}
          />
        ))}
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        {asked ? (
          <Button label="Cancel" onPress={() => study.goTo(track)} />
        ) : (
          <Button label="Skip it" onPress={() => attempt('Could not save', study.skip)} />
        )}
        <Button
          label={`Set start at ${time}`}
          kind="filled"
          className="grow"
          onPress={() => attempt('Could not save', study.setStartHere)}
        />
      </View>
    </ScrollView>
  );
}
