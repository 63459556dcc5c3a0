import { memo, startTransition, useState, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollView } from 'react-native';
import { DragList } from '../../components/dragList';
import { playedPart } from '../../core/class/songTime';
import { gapAfter, type TimeRules } from '../../core/class/timeline';
import { intervalsText, misfitText } from '../../core/cues/intervals';
import { shapeText } from '../../core/playlist/shapeWording';
import { gapText } from '../../core/playlist/summary';
import { entryProblem } from '../../core/playlist/validate';
import type { TrackInRelease } from '../../core/release/lookup';
import { useSlotLine } from '../../hooks/useTaught';
import type { ResolvedEntry } from '../../types/playlist';
import { lengthText } from '../../utils/time';
import { EntryRow } from './EntryRow';

const SCREENFUL = 16;
/** With the gap under it. */
const LEAST_ROW_HEIGHT = 72;

/** How many rows can have come into view, given the page's `onScroll`. */
export function useReachedCount() {
  const [screenfuls, setScreenfuls] = useState(1);
  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const needed = Math.floor(nativeEvent.contentOffset.y / LEAST_ROW_HEIGHT / SCREENFUL) + 2;
    if (needed > screenfuls) startTransition(() => setScreenfuls(needed));
  }
  return { reachedCount: SCREENFUL * screenfuls, onScroll };
}

interface EntryListProps extends TimeRules {
  entries: ResolvedEntry[];
  sources: (TrackInRelease | null)[];
  scroller: RefObject<ScrollView | null>;
  reachedCount: number;
  onOpen: (id: string) => void;
  onSwap: (index: number) => void;
  onMove: (from: number, to: number) => void;
}

export const EntryList = memo(function EntryList({
  entries,
  sources,
  scroller,
  reachedCount,
  onOpen,
  onSwap,
  onMove,
  ...rules
}: EntryListProps) {
  const slotLine = useSlotLine();
  const rows = entries.map((item, index) => (
    <EntryRow
      key={item.id}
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
      slot={slotLine(item.trackId ?? '', sources[index])}
      isReached={index < reachedCount}
      onOpen={onOpen}
      onSwap={sources[index] ? onSwap : undefined}
    />
  ));
  return <DragList rows={rows} scroller={scroller} onMove={onMove} />;
});
