import { Fragment, memo } from 'react';
import { Pressable, View } from 'react-native';
import { IconButton } from '../../components/Button';
import { FollowingList } from '../../components/FollowingList';
import { Icon } from '../../components/Icon';
import { Txt } from '../../components/Txt';
import { canLeaveOut } from '../../core/class/skipping';
import { featuredIndex, gapFollowing } from '../../core/class/snapshot';
import { STOP } from '../../core/class/timeline';
import { classCountdownText } from '../../core/class/wording';
import { gapText } from '../../core/playlist/summary';
import { useTicking } from '../../hooks/useClass';
import { useServices } from '../../hooks/useServices';
import type { ClassSnapshot, ClassTrack, Gap } from '../../types/class';
import { lengthText } from '../../utils/time';
import { useUntouchable } from './useUntouchable';

const SKIP_REASONS = {
  missing: 'Missing',
  failed: 'Could not be played',
  'left-out': 'Left out of this class',
};

interface OrderRowProps {
  track: ClassTrack;
  index: number;
  when: 'past' | 'now' | 'later';
  mayLeaveOut: boolean;
  onJump?: () => void;
}

const OrderRow = memo(function OrderRow({ track, index, when, mayLeaveOut, onJump }: OrderRowProps) {
  const { send } = useServices().liveClass;
  const { title, skipped } = track;
  const isNow = when === 'now';
  const isLeftOut = skipped === 'left-out';
  const facts = [track.slot, lengthText(track.durationMs), track.equipment].filter(Boolean).join(' · ');
  return (
    <View className={`flex-row items-center overflow-hidden rounded-[10px] ${isNow ? 'bg-raised' : ''}`}>
      {isNow && <View className="absolute bottom-0 left-0 top-0 w-[3px] bg-accent" />}
      <Pressable
        role="button"
        aria-label={`${isLeftOut ? 'Put back' : 'Go to'} ${title}`}
        disabled={skipped === 'missing' || isNow}
        onPress={() => {
          void send({ type: isLeftOut ? 'put-back' : 'jump', index });
          if (!isLeftOut) onJump?.();
        }}
        className="min-h-[62px] flex-1 flex-row items-center gap-2 px-2 active:opacity-60"
      >
        {/* New views tell a phone's touch guard that a second tap here would now play the track. */}
        <Fragment key={skipped}>
          <Txt look="row" figures color={isNow ? 'accent' : 'muted'} className="min-w-8 text-center">
            {index + 1}
          </Txt>
          <View className="flex-1">
            <Txt
              look="row"
              numberOfLines={1}
              color={skipped || when === 'past' ? 'muted' : 'ink'}
              className={isLeftOut ? 'line-through' : ''}
            >
              {title}
            </Txt>
            <Txt look="detail" numberOfLines={1} color={skipped && !isLeftOut ? 'trouble' : 'muted'}>
              {skipped ? SKIP_REASONS[skipped] : facts}
            </Txt>
          </View>
          {isLeftOut && (
            <View className="w-8 items-center">
              <Icon name="plus-circle-outline" color="accent" />
            </View>
          )}
        </Fragment>
      </Pressable>
      {mayLeaveOut && (
        <IconButton
          label={`Leave out ${title}`}
          icon="minus-circle-outline"
          color="muted"
          onPress={() => send({ type: 'leave-out', index })}
        />
      )}
    </View>
  );
});

/** As high with no gap as with one, so that rows stay put under a finger that leaves several out. */
const GapLine = memo(function GapLine({ gap }: { gap: Gap | null }) {
  const color = gap?.kind === 'stop' ? 'ink' : 'muted';
  return (
    <View className="h-5 flex-row items-center gap-1.5 pl-12">
      {gap && (
        <>
          <Icon
            name={gap.kind === 'stop' ? 'stop-circle-outline' : 'timer-outline'}
            size={14}
            color={color}
          />
          <Txt look="label" color={color} maxFontSizeMultiplier={1.2}>
            {gapText(gap)}
          </Txt>
        </>
      )}
    </View>
  );
});

/** The gap that the class is in can differ from the planned one, as a lengthened break does. */
function gapShownAfter(snapshot: ClassSnapshot, index: number): Gap | null {
  const { order, part, durationMs } = snapshot;
  if (index !== snapshot.index || part === 'track')
    return order[index].skipped ? null : gapFollowing(order, index);
  return part === 'stop' ? STOP : { kind: 'break', durationMs, beeps: false };
}

export function ClassTimeLeft({ snapshot }: { snapshot: ClassSnapshot }) {
  const left = useTicking((now) => classCountdownText(snapshot, now));
  return (
    <Txt look="detail" figures maxFontSizeMultiplier={1.2}>
      {left} left in the class
    </Txt>
  );
}

export function RunningOrder({ snapshot, onJump }: { snapshot: ClassSnapshot; onJump?: () => void }) {
  const featured = featuredIndex(snapshot);
  // The list scrolls to follow the music, which puts another row under the finger.
  const untouchable = useUntouchable(snapshot, featured);
  return (
    <View className="flex-1" style={{ pointerEvents: untouchable ? 'none' : 'auto' }}>
      <FollowingList
        label="Running order"
        items={snapshot.order.map((track) => ({ id: track.entryId, track }))}
        current={featured}
        renderItem={({ track }, index) => (
          <>
            <OrderRow
              track={track}
              index={index}
              when={index === featured ? 'now' : index <= snapshot.index ? 'past' : 'later'}
              mayLeaveOut={canLeaveOut(snapshot, index)}
              onJump={onJump}
            />
            <GapLine gap={gapShownAfter(snapshot, index)} />
          </>
        )}
      />
    </View>
  );
}
