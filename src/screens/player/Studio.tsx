import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Txt } from '../../components/Txt';
import { placeOf } from '../../core/class/snapshot';
import { useScreenOn } from '../../hooks/useScreenOn';
import { useServices } from '../../hooks/useServices';
import type { ClassSnapshot } from '../../types/class';
import { BreakStage, StopStage } from './GapStage';
import { ResumeBanner } from './ResumeOffer';
import { ClassTimeLeft, RunningOrder } from './RunningOrder';
import { SoundRow, TalkFrame } from './SoundRow';
import { StudioHeader } from './StudioHeader';
import { Tools } from './Tools';
import { TouchLock } from './TouchLock';
import { TrackStage } from './TrackStage';
import { Transport } from './Transport';
import { TroubleBanner } from './TroubleBanner';
import { UpNext } from './UpNext';
import { useStudioLayout } from './useStudioLayout';
import { useTransportKeys } from './useTransportKeys';
import { useUntouchable } from './useUntouchable';

const STAGES = { track: TrackStage, break: BreakStage, stop: StopStage };
/** Points that no banner or long heads-up can take from the stage, whose clock comes first. */
const LEAST_STAGE = { tight: 134, phone: 210, tablet: 260 };
const SIDE_WIDTH = 'w-[42%] min-w-[320px] max-w-[400px]';

/** The controls keep their places in every state, so a hand on its way to Pause never meets another button. */
export function Studio({ snapshot }: { snapshot: ClassSnapshot }) {
  const insets = useSafeAreaInsets();
  const { size, sideBySide } = useStudioLayout();
  const [locked, setLocked] = useState(false);
  const isResumable = useStore(useServices().liveClass.resumeOffer) !== null;
  const untouchable = useUntouchable(snapshot, placeOf(snapshot));
  useScreenOn();
  useTransportKeys();

  const Stage = STAGES[snapshot.part];
  const isTablet = size === 'tablet';
  const gap = size === 'tight' ? 'gap-1' : 'gap-3';
  const upNext = <UpNext snapshot={snapshot} size={size} />;
  const isNextBesideStage = sideBySide && !isTablet;
  const controlsWidth = sideBySide ? SIDE_WIDTH : isTablet ? 'w-1/2' : 'w-full';
  const padding = {
    paddingTop: insets.top,
    paddingBottom: Math.max(insets.bottom, isTablet ? 16 : 4),
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View
      className={`flex-1 ${gap} ${sideBySide ? 'flex-row' : ''} ${snapshot.part === 'break' ? 'bg-accent-wash' : 'bg-page'}`}
      style={padding}
    >
      <View className={`flex-1 px-4 ${gap}`}>
        <StudioHeader snapshot={snapshot} size={size} />
        {isResumable ? <ResumeBanner {...snapshot} /> : <TroubleBanner snapshot={snapshot} size={size} />}
        <View
          className="flex-1"
          style={{ minHeight: LEAST_STAGE[size], pointerEvents: untouchable ? 'none' : 'auto' }}
        >
          <Stage snapshot={snapshot} size={size} />
        </View>
        {!isNextBesideStage && upNext}
      </View>
      <View className={sideBySide ? SIDE_WIDTH : `flex-row ${isTablet ? 'h-[26%]' : ''}`}>
        {isNextBesideStage && <View className="flex-1 justify-center px-4">{upNext}</View>}
        {isTablet && (
          <View className={`flex-1 gap-3 px-4 ${sideBySide ? 'mb-4 border-b border-hairline pt-6' : 'pt-2'}`}>
            <View className="flex-row flex-wrap items-center justify-between gap-x-3">
              <Txt look="label" role="heading" aria-level={2}>
                Running order
              </Txt>
              <ClassTimeLeft snapshot={snapshot} />
            </View>
            <RunningOrder snapshot={snapshot} />
          </View>
        )}
        <View className={`justify-end ${sideBySide ? '' : controlsWidth} ${isTablet ? 'gap-2' : ''}`}>
          <Transport snapshot={snapshot} size={size} />
          <SoundRow snapshot={snapshot} />
          <Tools snapshot={snapshot} withOrder={!isTablet} onLock={() => setLocked(true)} />
        </View>
      </View>
      {snapshot.talking && <TalkFrame />}
      {locked && (
        <TouchLock padding={padding} controlsWidth={controlsWidth} onUnlock={() => setLocked(false)} />
      )}
    </View>
  );
}
