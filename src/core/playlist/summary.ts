import type { Playlist, ResolvedEntry } from '../../types/playlist';
import { counted } from '../../utils/text';
import { lengthText, timeLeftText } from '../../utils/time';
import {
  buildTimeline,
  gapAfter,
  timelineMs,
  type Gap,
  type GapRules,
  type TimeRules,
} from '../class/timeline';

export interface PlaylistSummary {
  /** Such as "8 tracks · 42:10". Breaks count, missing tracks do not. */
  size: string;
  missingCount: number;
  damagedCount: number;
  /** Set when a format is longer than its minutes. */
  overrun: string | null;
}

export function summarise(
  playlist: TimeRules & Pick<Playlist, 'formatMinutes'>,
  entries: readonly ResolvedEntry[],
): PlaylistSummary {
  const lengthMs = timelineMs(buildTimeline(entries, playlist));
  const overMs = playlist.formatMinutes === null ? 0 : lengthMs - playlist.formatMinutes * 60_000;
  return {
    size: counted(entries.length, 'track') + (lengthMs > 0 ? ` · ${lengthText(lengthMs)}` : ''),
    missingCount: entries.filter((entry) => entry.missing).length,
    damagedCount: entries.filter((entry) => entry.track?.damaged).length,
    overrun: overMs > 0 ? `${timeLeftText(overMs)} over ${playlist.formatMinutes} minutes` : null,
  };
}

export const warningsOf = ({ missingCount, damagedCount, overrun }: PlaylistSummary): string[] =>
  [
    missingCount > 0 ? `${missingCount} missing` : null,
    damagedCount > 0 ? `${damagedCount} damaged` : null,
    overrun,
  ].filter((warning) => warning !== null);

export const usualGap = (rules: GapRules): Gap | null =>
  gapAfter({ transition: null, breakOverrideSec: null }, rules);

export function gapText(gap: Gap | null): string {
  if (!gap) return 'No gap';
  if (gap.kind === 'stop') return 'Stop';
  return gap.durationMs > 0 ? `${gap.durationMs / 1000} s break` : 'Break';
}
