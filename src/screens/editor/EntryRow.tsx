import { memo } from 'react';
import { Pressable, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { IconButton } from '../../components/Button';
import { DRAG_HANDLE } from '../../components/dragList';
import { FieldError } from '../../components/Field';
import { Icon, type IconName } from '../../components/Icon';
import { Txt } from '../../components/Txt';
import type { Track } from '../../types/track';
import { withBothEnds } from '../../utils/text';
import { PreviewCover } from '../library/PreviewCover';

interface EntryRowProps {
  id: string;
  track: Track | null;
  number: number;
  title: string;
  /** Its slot, and when it was last taught. */
  slot: string;
  detail: string;
  intervals: string;
  equipment: string;
  note: string;
  /** Its trim and tempo. */
  shape: string;
  /** What follows, where it is the entry's own choice. */
  transition: string;
  missing: boolean;
  problem: string | null;
  onOpen: (id: string) => void;
  /** For a track of a release. */
  onSwap?: (index: number) => void;
}

function Fact({ icon, text }: { icon: IconName; text: string }) {
  if (text === '') return null;
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon name={icon} size={15} color="accent" />
      <Txt look="detail" color="ink" numberOfLines={1} className="shrink">
        {text}
      </Txt>
    </View>
  );
}

export const EntryRow = memo(function EntryRow(props: EntryRowProps) {
  return (
    <View className="flex-row items-center rounded-[10px] border border-hairline bg-panel pl-2">
      <PreviewCover track={props.track} title={props.title} />
      <Pressable
        role="button"
        aria-label={`Edit ${props.title}`}
        accessibilityHint={props.slot}
        onPress={() => props.onOpen(props.id)}
        className="min-h-[62px] flex-1 justify-center gap-0.5 py-2.5 pl-2.5 active:opacity-60"
      >
        <Txt look="row">{`${props.number}. ${withBothEnds(props.title)}`}</Txt>
        {!!props.slot && (
          <Txt look="detail" color="accent">
            {props.slot}
          </Txt>
        )}
        <Txt look="detail" numberOfLines={1}>
          {props.detail}
        </Txt>
        <Fact icon="tune-variant" text={props.shape} />
        <Fact icon="timer-outline" text={props.intervals} />
        <Fact icon="dumbbell" text={props.equipment} />
        <Fact icon="note-text-outline" text={props.note} />
        <Fact icon="arrow-right-bottom" text={props.transition} />
        {(props.missing || props.track?.damaged) && (
          <View className="flex-row">
            <Badge text={props.missing ? 'missing' : 'damaged'} tone="trouble" />
          </View>
        )}
        <FieldError error={props.problem} />
      </Pressable>
      {props.onSwap && (
        <IconButton
          label={`Swap ${props.title}`}
          icon="swap-horizontal"
          size={44}
          onPress={() => props.onSwap?.(props.number - 1)}
        />
      )}
      {DRAG_HANDLE}
    </View>
  );
});
