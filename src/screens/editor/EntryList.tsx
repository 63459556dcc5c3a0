import { memo, useDeferredValue } from 'react';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { playedPart } from '../../core/class/songTime';
import { gapAfter, type TimeRules } from '../../core/class/timeline';
import { intervalsText, misfitText } from '../../core/cues/intervals';
import { shapeText } from '../../core/playlist/shapeWording';
import { gapText } from '../../core/playlist/summary';
import { entryProblem } from '../../core/playlist/validate';
import type { ResolvedEntry } from '../../types/playlist';
import { lengthText } from '../../utils/time';
import { EntryRow } from './EntryRow';

const FIRST_SCREENFUL = 16;

interface EntryListProps extends TimeRules {
  entries: ResolvedEntry[];
  scroller: AnimatedRef<Animated.ScrollView>;
  onOpen: (id: string) => void;
  onMove: (from: number, to: number) => void;
}

export const EntryList = memo(function EntryList({
  entries,
  scroller,
  onOpen,
  onMove,
  ...rules
}: EntryListProps) {
  // Every sortable row must be mounted, so a long list shows its first screenful before the rest.
  const shownCount = useDeferredValue(Infinity, FIRST_SCREENFUL);
  return (
    <Sortable.Grid
      data={entries.length > shownCount ? entries.slice(0, shownCount) : entries}
      rowGap={8}
      customHandle
      dragActivationDelay={0}
      activeItemScale={1.02}
      inactiveItemOpacity={0.8}
      overDrag="vertical"
      enableActiveItemSnap={false}
      itemEntering={null}
      itemExiting={null}
      scrollableRef={scroller}
      onDragEnd={({ fromIndex, toIndex }) => onMove(fromIndex, toIndex)}
      renderItem={({ item, index }) => (
        <EntryRow
          id={item.id}
          number={index + 1}
          title={item.title}
          detail={[lengthText(playedPart(item, rules).durationMs), item.artist].filter(Boolean).join(' · ')}
          track={item.track}
          shape={shapeText(item, rules)}
          intervals={item.intervals ? intervalsText(item.intervals) : ''}
          equipment={item.equipment}
          note={item.note}
          transition={item.transition ? gapText(gapAfter(item, rules)) : ''}
          missing={item.missing !== null}
          problem={entryProblem(item) ?? misfitText(playedPart(item, rules), item.intervals)}
          onOpen={onOpen}
        />
      )}
    />
  );
});
