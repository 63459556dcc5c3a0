import type { ClassPlace, ClassTrack } from '../../types/class';
import { gapPath, SILENCE, type GapSound } from './gapAudio';
import { timelineFrom } from './snapshot';

/** One file in the player's queue. */
export interface QueueItem extends Pick<ClassPlace, 'index' | 'part'> {
  path: string;
  /** Where this file starts in its part, and how long that part is. A lengthened break is several files. */
  offsetMs: number;
  partMs: number;
  /** The file's own length, which is played `rate` times as fast. */
  fileMs: number;
  rate: number;
}

export function trackItem(order: readonly ClassTrack[], index: number): QueueItem {
  const { cut, fileUri, durationMs, rate } = order[index];
  const path = cut?.path ?? fileUri;
  return { index, part: 'track', path, offsetMs: 0, partMs: durationMs, fileMs: durationMs * rate, rate };
}

function breakItems(index: number, sound: GapSound, partMs: number): QueueItem[] {
  const added = Array<GapSound>(Math.round((partMs - sound.durationMs) / SILENCE.durationMs)).fill(SILENCE);
  return [...added, sound].map((file, at) => ({
    index,
    part: 'break',
    path: gapPath(file),
    offsetMs: at * SILENCE.durationMs,
    partMs,
    fileMs: file.durationMs,
    rate: 1,
  }));
}

/** The files from `place` as far as the next stop, so that nothing of the track after it can leak. */
export function queueFrom(order: ClassTrack[], place: ClassPlace): QueueItem[] {
  const items: QueueItem[] = [];
  let { index } = place;
  for (const item of timelineFrom({ ...place, order })) {
    if (item.kind === 'track') {
      index = item.entry.index;
      items.push(trackItem(order, index));
    } else if (item.kind === 'stop') {
      const [path, fileMs] = [gapPath(SILENCE), SILENCE.durationMs];
      return [...items, { index, part: 'stop', path, offsetMs: 0, partMs: 0, fileMs, rate: 1 }];
    } else if (items.length > 0) {
      items.push(...breakItems(index, item, item.durationMs));
    } else {
      const files = breakItems(index, item, place.durationMs);
      items.push(...files.slice(files.findLastIndex((file) => file.offsetMs <= place.positionMs)));
    }
  }
  return items;
}
