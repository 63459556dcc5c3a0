import { memo } from 'react';
import { Pressable, View } from 'react-native';
import Sortable from 'react-native-sortables';
import { Badge } from '../../components/Badge';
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
    <View className="flex-row rounded-[10px] border border-hairline bg-panel">
      <View className="flex-row items-center">
        <Txt look="detail" figures className="min-w-7 text-center font-bold">
          {props.number}
        </Txt>
        <PreviewCover track={props.track} title={props.title} />
      </View>
      <Pressable
        role="button"
        aria-label={`Edit ${props.title}`}
        onPress={() => props.onOpen(props.id)}
        className="min-h-[62px] flex-1 flex-row items-center gap-2 py-2.5 pl-3 active:opacity-60"
      >
        <View className="flex-1 gap-0.5">
          <Txt look="row">{withBothEnds(props.title)}</Txt>
          <Txt look="detail" numberOfLines={1}>
            {props.detail}
          </Txt>
          <Fact icon="tune-variant" text={props.shape} />
          <Fact icon="timer-outline" text={props.intervals} />
          <Fact icon="dumbbell" text={props.equipment} />
          <Fact icon="note-text-outline" text={props.note} />
          <Fact icon="arrow-right-bottom" text={props.transition} />
          <FieldError error={props.problem} />
          {(props.missing || props.track?.damaged) && (
            <View className="flex-row">
              <Badge text={props.missing ? 'missing' : 'damaged'} tone="trouble" />
            </View>
          )}
        </View>
      </Pressable>
      <Sortable.Handle>
        <View
          aria-hidden
          testID="drag-handle"
          className="w-12 grow items-center justify-center web:cursor-grab"
        >
          <Icon name="drag-horizontal-variant" color="muted" />
        </View>
      </Sortable.Handle>
    </View>
  );
});
