import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/Button';
import { Overlay } from '../../components/Dialog';
import { Page } from '../../components/Page';
import { Txt } from '../../components/Txt';
import { countdownText } from '../../core/class/wording';
import { useTicking } from '../../hooks/useClass';
import type { ClassSnapshot } from '../../types/class';
import { ClassEnd } from './ClassEnd';
import { FinishByForm } from './FinishByForm';
import { ClassTimeLeft, RunningOrder } from './RunningOrder';

function TimeLeft({ snapshot }: { snapshot: ClassSnapshot }) {
  const text = useTicking((now) => countdownText(snapshot, now));
  return (
    <View accessible className="flex-1">
      <Txt look="label" maxFontSizeMultiplier={1.2}>
        Time left
      </Txt>
      <Txt look="custom" figures className="text-[26px] font-black">
        {snapshot.part === 'stop' ? 'Stopped' : text}
      </Txt>
      <ClassTimeLeft snapshot={snapshot} />
    </View>
  );
}

/** The running order on a phone. It covers the Player, so it repeats the Player's times. */
export function OrderSheet({ snapshot, onClose }: { snapshot: ClassSnapshot; onClose: () => void }) {
  const { bottom } = useSafeAreaInsets();
  // A page of this overlay and not a dialog, since iOS shows one modal at a time.
  const [setsFinish, setSetsFinish] = useState(false);
  const backToOrder = () => setSetsFinish(false);
  return (
    <Overlay title="Running order" onClose={setsFinish ? backToOrder : onClose}>
      <View className="flex-1 bg-page" style={{ paddingBottom: bottom }}>
        {setsFinish ? (
          <Page title="Finish by" onBack={backToOrder}>
            <FinishByForm snapshot={snapshot} onClose={backToOrder} />
          </Page>
        ) : (
          <Page
            title="Running order"
            label={snapshot.playlistName}
            fixed
            actions={<IconButton label="Close" icon="close" onPress={onClose} />}
          >
            <View className="flex-row items-start gap-3 rounded-xl border border-hairline bg-panel px-4 py-2">
              <TimeLeft snapshot={snapshot} />
              <ClassEnd snapshot={snapshot} size="phone" onPress={() => setSetsFinish(true)} />
            </View>
            <RunningOrder snapshot={snapshot} onJump={onClose} />
          </Page>
        )}
      </View>
    </Overlay>
  );
}
