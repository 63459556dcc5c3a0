import { memo, startTransition, useState, type RefObject } from 'react';
import {
  useWindowDimensions,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollView,
} from 'react-native';
import { DragList } from '../../components/dragList';
import { playedPart } from '../../core/class/songTime';
import { gapAfter, type TimeRules } from '../../core/class/timeline';
import { intervalsText, misfitText } from '../../core/cues/intervals';
import { shapeText } from '../../core/playlist/shapeWording';
import { gapText } from '../../core/playlist/summary';
import { entryProblem } from '../../core/playlist/validate';
import type { TrackInRelease } from '../../core/release/lookup';
import { useNarrowLayout } from '../../hooks/useNarrowLayout';
import { useSlotLine } from '../../hooks/useTaught';
import type { ResolvedEntry } from '../../types/playlist';
import { lengthText } from '../../utils/time';
import { EntryRow } from './EntryRow';

const SHORT_LIST = 16;
/** With the gap under it. */
const LEAST_ROW_HEIGHT = 72;
/** The form above the list is at least this high. */
const LEAST_LIST_TOP = 400;

/** How many rows can have come into view, given the page's `onScroll`. A scroll reaches two screens ahead. */
export function useReachedCount() {
  const { height } = useWindowDimensions();
  const [screens, setScreens] = useState(1);
  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const needed = Math.floor(nativeEvent.contentOffset.y / height) + 3;
    if (needed > screens) startTransition(() => setScreens(needed));
  }
  return { reachedCount: Math.ceil((screens * height - LEAST_LIST_TOP) / LEAST_ROW_HEIGHT), onScroll };
}

/** Trim and tempo get no line of their own, or a class tempo would push its field from under the finger. */
function detailText(entry: ResolvedEntry, rules: TimeRules): string {
  const length = lengthText(playedPart(entry, rules).durationMs);
  const shape = shapeText(entry, rules);
  return [shape ? `${length} (${shape})` : length, entry.artist].filter(Boolean).join(' · ');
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
  const isNarrow = useNarrowLayout();
  const rows = entries.map((item, index) => (
    <EntryRow
      key={item.id}
      id={item.id}
      number={index + 1}
      title={item.title}
      detail={detailText(item, rules)}
      track={item.track}
      intervals={item.intervals ? intervalsText(item.intervals) : ''}
      equipment={item.equipment}
      note={item.note}
      transition={item.transition ? gapText(gapAfter(item, rules)) : ''}
      missing={item.missing !== null}
      problem={entryProblem(item) ?? misfitText(playedPart(item, rules), item.intervals)}
      slot={slotLine(item.trackId ?? '', sources[index])}
      isReached={entries.length <= SHORT_LIST || index < reachedCount}
      isNarrow={isNarrow}
      onOpen={onOpen}
      onSwap={sources[index] ? onSwap : undefined}
    />
  ));
  return <DragList rows={rows} scroller={scroller} onMove={onMove} />;
});
