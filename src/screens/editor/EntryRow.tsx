import { memo } from 'react';
import { Pressable, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { IconButton } from '../../components/Button';
import { DRAG_HANDLE } from '../../components/dragList';
import { FieldError } from '../../components/Field';
import { Icon } from '../../components/Icon';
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
  /** What follows, where it is the entry's own choice. */
  transition: string;
  missing: boolean;
  problem: string | null;
  /** Until the page is scrolled near it, a row has only its words, which are the quick part to draw. */
  isReached: boolean;
  /** Swap then stands under the cover, to leave the words their width. */
  isNarrow: boolean;
  onOpen: (id: string) => void;
  /** For a track of a release. */
  onSwap?: (index: number) => void;
}

const FACT_ICONS = [
  ['intervals', 'timer-outline'],
  ['equipment', 'dumbbell'],
  ['note', 'note-text-outline'],
  ['transition', 'arrow-right-bottom'],
] as const;

function Details(row: EntryRowProps) {
  const facts = FACT_ICONS.filter(([fact]) => row[fact] !== '');
  if (!row.isReached) {
    const lines = [row.slot, row.detail, ...facts.map(([fact]) => row[fact])].filter(Boolean);
    return (
      <Txt look="detail" numberOfLines={lines.length}>
        {lines.join('\n')}
      </Txt>
    );
  }
  return (
    <>
      {!!row.slot && (
        <Txt look="detail" color="accent">
          {row.slot}
        </Txt>
      )}
      <Txt look="detail" numberOfLines={1}>
        {row.detail}
      </Txt>
      {facts.map(([fact, icon]) => (
        <View key={fact} className="flex-row items-center gap-1.5">
          <Icon name={icon} size={15} color="accent" />
          <Txt look="detail" color="ink" numberOfLines={1} className="shrink">
            {row[fact]}
          </Txt>
        </View>
      ))}
    </>
  );
}

export const EntryRow = memo(function EntryRow(props: EntryRowProps) {
  const { title, number, track, isReached, isNarrow, onSwap } = props;
  const roomForControls = `pl-[54px] ${onSwap && !isNarrow ? 'pr-[88px]' : 'pr-[44px]'}`;
  const swap = isReached && onSwap && (
    <IconButton label={`Swap ${title}`} icon="swap-horizontal" size={44} onPress={() => onSwap(number - 1)} />
  );
  return (
    <View
      className={`flex-row items-center rounded-[10px] border border-hairline bg-panel ${isReached ? 'pl-[8px]' : roomForControls}`}
    >
      {isReached && (
        <View className="items-center py-2">
          <PreviewCover track={track} title={title} />
          {isNarrow && swap}
        </View>
      )}
      <Pressable
        role="button"
        aria-label={`Edit ${title}`}
        accessibilityHint={props.slot}
        onPress={() => props.onOpen(props.id)}
        className="min-h-[62px] flex-1 justify-center gap-0.5 py-2.5 pl-2.5 active:opacity-60"
      >
        <Txt look="row">{`${number}. ${withBothEnds(title)}`}</Txt>
        <Details {...props} />
        {(props.missing || track?.damaged) && (
          <View className="flex-row">
            <Badge text={props.missing ? 'missing' : 'damaged'} tone="trouble" />
          </View>
        )}
        {props.problem !== null && <FieldError error={props.problem} />}
      </Pressable>
      {!isNarrow && swap}
      {isReached && DRAG_HANDLE}
    </View>
  );
});
