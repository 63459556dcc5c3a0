import type { ClassPlan, ClassTrack, Gap } from '../../types/class';
import type { BetweenMode, Playlist, PlaylistEntry, ResolvedEntry } from '../../types/playlist';
import type { Tables } from '../../types/records';
import type { Track } from '../../types/track';
import { sumOf } from '../../utils/numbers';
import { slotText, sourceOf } from '../release/lookup';
import { evenGains } from './gains';
import { cutOf, playedPart } from './songTime';

export type { Gap };
type PlayableEntry = ResolvedEntry & { track: Track };
export type TimelineItem<Entry = PlayableEntry> = { kind: 'track'; durationMs: number; entry: Entry } | Gap;

export type GapRules = Pick<
  Playlist,
  'betweenMode' | 'breakSec' | 'beeps' | 'singlePlay' | 'singlePlayContinue'
>;
export type TimeRules = GapRules & Pick<Playlist, 'classBpm'>;
type Overrides = Pick<PlaylistEntry, 'transition' | 'breakOverrideSec'>;

export const STOP: Gap = { kind: 'stop', durationMs: 0 };

function modeAfter(entry: Overrides, rules: GapRules): BetweenMode {
  if (rules.singlePlay) return rules.singlePlayContinue ? 'break' : 'stop';
  return entry.transition ?? rules.betweenMode;
}

/** What comes between this entry and the next; null when the music runs straight on. */
export function gapAfter(entry: Overrides, rules: GapRules): Gap | null {
  const mode = modeAfter(entry, rules);
  if (mode === 'continue') return null;
  if (mode === 'stop') return STOP;
  return { kind: 'break', durationMs: (entry.breakOverrideSec ?? rules.breakSec) * 1000, beeps: rules.beeps };
}

export const isPlayable = (entry: ResolvedEntry): entry is PlayableEntry => entry.track !== null;

export function withGaps<Entry extends { durationMs: number }>(
  entries: readonly Entry[],
  gapOf: (entry: Entry) => Gap | null,
): TimelineItem<Entry>[] {
  return entries.flatMap((entry, index) => {
    const track: TimelineItem<Entry> = { kind: 'track', durationMs: entry.durationMs, entry };
    const gap = index < entries.length - 1 ? gapOf(entry) : null;
    return gap ? [track, gap] : [track];
  });
}

export function buildTimeline(entries: readonly ResolvedEntry[], rules: TimeRules): TimelineItem[] {
  const played = entries
    .filter(isPlayable)
    .map((entry) => ({ ...entry, durationMs: playedPart(entry, rules).durationMs }));
  return withGaps(played, (entry) => gapAfter(entry, rules));
}

export const timelineMs = (items: readonly TimelineItem<unknown>[]): number =>
  sumOf(items, (item) => item.durationMs);

export function planClass(
  playlist: Playlist,
  entries: readonly ResolvedEntry[],
  releases: Tables['releases'],
): ClassPlan {
  const playable: ResolvedEntry[] = entries.filter(isPlayable);
  const gains = playlist.evenLoudness ? evenGains(entries.flatMap(({ track }) => track ?? [])) : [];
  const order = entries.map((entry): ClassTrack => {
    const { track } = entry;
    const { durationMs, fromMs, rate, leftAlone } = playedPart(entry, playlist);
    return {
      entryId: entry.id,
      trackId: entry.trackId,
      title: entry.title,
      artist: entry.artist,
      durationMs,
      fromMs,
      rate,
      plannedRate: rate,
      isAtClassTempo: !!playlist.classBpm && !leftAlone && typeof entry.tempoPercent !== 'number',
      gain: gains[playable.indexOf(entry)] ?? 1,
      cut: cutOf(entry),
      equipment: entry.equipment,
      note: entry.note,
      intervals: entry.intervals,
      slot: slotText(sourceOf(entry, playlist, releases)),
      fileUri: track?.fileUri ?? '',
      coverUri: track?.coverUri ?? null,
      bpm: entry.bpmIsSure ? entry.bpm : null,
      gap: gapAfter(entry, playlist),
      skipped: track ? null : 'missing',
    };
  });
  return { playlistId: playlist.id, playlistName: playlist.name, order };
}
