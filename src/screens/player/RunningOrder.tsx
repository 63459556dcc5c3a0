import { memo } from 'react';
import { Pressable, View } from 'react-native';
import { IconButton } from '../../components/Button';
import { FollowingList } from '../../components/FollowingList';
import { Txt } from '../../components/Txt';
import { canLeaveOut } from '../../core/class/commands';
import { featuredIndex } from '../../core/class/snapshot';
import { useServices } from '../../hooks/useServices';
import type { ClassSnapshot, ClassTrack } from '../../types/class';
import { lengthText } from '../../utils/time';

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
  const facts = [lengthText(track.durationMs), track.equipment].filter(Boolean).join(' · ');
  return (
    <View className={`flex-row items-center overflow-hidden rounded-[10px] ${isNow ? 'bg-raised' : ''}`}>
      {isNow && <View className="absolute bottom-0 left-0 top-0 w-[3px] bg-accent" />}
      <Pressable
        role="button"
        aria-label={`Go to ${title}`}
        disabled={skipped === 'missing' || isNow}
        onPress={() => {
          void send({ type: 'jump', index });
          onJump?.();
        }}
        className="min-h-[62px] flex-1 flex-row items-center gap-2 px-2 active:opacity-60"
      >
        <Txt look="row" figures color={isNow ? 'accent' : 'muted'} className="min-w-8 text-center">
          {index + 1}
        </Txt>
        <View className="flex-1">
          <Txt
            look="row"
            numberOfLines={1}
            color={skipped || when === 'past' ? 'muted' : 'ink'}
            className={skipped === 'left-out' ? 'line-through' : ''}
          >
            {title}
          </Txt>
          <Txt
            look="detail"
            numberOfLines={1}
            color={skipped && skipped !== 'left-out' ? 'trouble' : 'muted'}
          >
            {skipped ? SKIP_REASONS[skipped] : facts}
          </Txt>
        </View>
      </Pressable>
      {(mayLeaveOut || (skipped === 'left-out' && when === 'later')) && (
        <IconButton
          label={`${skipped ? 'Put back' : 'Leave out'} ${title}`}
          icon={skipped ? 'plus-circle-outline' : 'minus-circle-outline'}
          color={skipped ? 'accent' : 'muted'}
          onPress={() => send({ type: skipped ? 'put-back' : 'leave-out', index })}
        />
      )}
    </View>
  );
});

export function RunningOrder({ snapshot, onJump }: { snapshot: ClassSnapshot; onJump?: () => void }) {
  const featured = featuredIndex(snapshot);
  return (
    <FollowingList
      label="Running order"
      items={snapshot.order.map((track) => ({ id: track.entryId, track }))}
      current={featured}
      renderItem={({ track }, index) => (
        <OrderRow
          track={track}
          index={index}
          when={index === featured ? 'now' : index <= snapshot.index ? 'past' : 'later'}
          mayLeaveOut={canLeaveOut(snapshot, index)}
          onJump={onJump}
        />
      )}
    />
  );
}
