import { memo, useDeferredValue } from 'react';
import type { ScrollView } from 'react-native';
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

const FIRST_SCREENFUL = 16;

interface EntryListProps extends TimeRules {
  entries: ResolvedEntry[];
  sources: (TrackInRelease | null)[];
  scroller: ScrollView | null;
  onOpen: (id: string) => void;
  onSwap: (index: number) => void;
  onMove: (from: number, to: number) => void;
}

export const EntryList = memo(function EntryList({
  entries,
  sources,
  scroller,
  onOpen,
  onSwap,
  onMove,
  ...rules
}: EntryListProps) {
  const slotLine = useSlotLine();
  // A long list shows its first screenful before the rest.
  const shownCount = useDeferredValue(Infinity, FIRST_SCREENFUL);
  const rows = entries
    .slice(0, shownCount)
    .map((item, index) => (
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
        onOpen={onOpen}
        onSwap={sources[index] ? onSwap : undefined}
      />
    ));
  return <DragList rows={rows} scroller={scroller} onMove={onMove} />;
});
