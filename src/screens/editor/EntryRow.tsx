import { memo } from 'react';
import { Pressable, View } from 'react-native';
import Sortable from 'react-native-sortables';
import { Badge } from '../../components/Badge';
import { FieldError } from '../../components/Field';
import { Icon, type IconName } from '../../components/Icon';
import { Txt } from '../../components/Txt';

interface EntryRowProps {
  id: string;
  number: number;
  title: string;
  detail: string;
  equipment: string;
  note: string;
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
      <Pressable
        role="button"
        aria-label={`Edit ${props.title}`}
        onPress={() => props.onOpen(props.id)}
        className="min-h-[62px] flex-1 flex-row items-center gap-2 py-2.5 pl-2 active:opacity-60"
      >
        <Txt look="row" color="muted" figures className="min-w-7 text-center">
          {props.number}
        </Txt>
        <View className="flex-1 gap-0.5">
          <Txt look="row" numberOfLines={2}>
            {props.title}
          </Txt>
          <Txt look="detail" numberOfLines={1}>
            {props.detail}
          </Txt>
          <Fact icon="dumbbell" text={props.equipment} />
          <Fact icon="note-text-outline" text={props.note} />
          <Fact icon="arrow-right-bottom" text={props.transition} />
          <FieldError error={props.problem} />
        </View>
        {props.missing && <Badge text="missing" tone="trouble" />}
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
