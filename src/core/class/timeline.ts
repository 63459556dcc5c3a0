import type { BetweenMode, Playlist, PlaylistEntry, ResolvedEntry } from '../../types/playlist';
import type { Track } from '../../types/track';
import { sumOf } from '../../utils/numbers';

export type PlayableEntry = ResolvedEntry & { track: Track };

export type Gap = { kind: 'break'; durationMs: number; beeps: boolean } | { kind: 'stop'; durationMs: 0 };
export type TimelineItem = { kind: 'track'; durationMs: number; entry: PlayableEntry } | Gap;

export type GapRules = Pick<
  Playlist,
  'betweenMode' | 'breakSec' | 'beeps' | 'singlePlay' | 'singlePlayContinue'
>;
type Overrides = Pick<PlaylistEntry, 'transition' | 'breakOverrideSec'>;

function modeAfter(entry: Overrides, rules: GapRules): BetweenMode {
  if (rules.singlePlay) return rules.singlePlayContinue ? 'break' : 'stop';
  return entry.transition ?? rules.betweenMode;
}

/** What comes between this entry and the next; null when the music runs straight on. */
export function gapAfter(entry: Overrides, rules: GapRules): Gap | null {
  const mode = modeAfter(entry, rules);
  if (mode === 'continue') return null;
  if (mode === 'stop') return { kind: 'stop', durationMs: 0 };
  return { kind: 'break', durationMs: (entry.breakOverrideSec ?? rules.breakSec) * 1000, beeps: rules.beeps };
}

export const isPlayable = (entry: ResolvedEntry): entry is PlayableEntry => entry.track !== null;

export function buildTimeline(entries: readonly ResolvedEntry[], rules: GapRules): TimelineItem[] {
  return entries.filter(isPlayable).flatMap((entry, index, playable) => {
    const track: TimelineItem = { kind: 'track', durationMs: entry.durationMs, entry };
    const gap = index < playable.length - 1 ? gapAfter(entry, rules) : null;
    return gap ? [track, gap] : [track];
  });
}

export const lengthOf = (items: readonly TimelineItem[]): number => sumOf(items, (item) => item.durationMs);
