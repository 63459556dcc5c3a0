import { useIsFocused, useNavigation } from '@react-navigation/native';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Txt } from '../../components/Txt';
import { featuredTrack, isRunning } from '../../core/class/snapshot';
import { countdownText, INTERRUPTION_TITLES, nextText, titleText } from '../../core/class/wording';
import { useClass, useTicking } from '../../hooks/useClass';
import type { Navigation } from '../../navigation/routes';
import type { ClassSnapshot } from '../../types/class';
import { ClassCover } from './ClassCover';
import { PlayButton } from './Transport';

function Bar({ snapshot }: { snapshot: ClassSnapshot }) {
  const navigation = useNavigation<Navigation>();
  const { left, right } = useSafeAreaInsets();
  const timeLeft = useTicking((now) => countdownText(snapshot, now));
  const { interruption, headsUp, part } = snapshot;
  const isLit = headsUp || part !== 'track';
  return (
    <View
      className={`border-t border-hairline ${isLit ? 'bg-accent-wash' : 'bg-panel'}`}
      style={{ paddingLeft: left, paddingRight: right }}
    >
      <View className="w-full max-w-column flex-row items-center gap-3 self-center px-4">
        <Pressable
          role="button"
          aria-label="Return to class"
          onPress={() => navigation.navigate('Player', {}, { pop: true })}
          className="min-h-16 flex-1 flex-row items-center gap-3 active:opacity-60"
        >
          <ClassCover track={featuredTrack(snapshot)} size={42} />
          <View className="flex-1">
            <Txt look="row" numberOfLines={1}>
              {titleText(snapshot)}
            </Txt>
            <Txt
              look="detail"
              numberOfLines={1}
              color={interruption ? 'trouble' : isLit ? 'accent' : 'muted'}
            >
              {interruption ? INTERRUPTION_TITLES[interruption] : nextText(snapshot)}
            </Txt>
          </View>
          {part !== 'stop' && (
            <Txt look="heading" figures>
              {timeLeft}
            </Txt>
          )}
        </Pressable>
        <PlayButton snapshot={snapshot} size={48} />
      </View>
    </View>
  );
}

export function ClassBar() {
  const snapshot = useClass();
  const isFocused = useIsFocused();
  return snapshot && isRunning(snapshot) && isFocused ? <Bar snapshot={snapshot} /> : null;
}
