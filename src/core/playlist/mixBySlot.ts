import type { PlaylistEntry } from '../../types/playlist';
import type { Tables } from '../../types/records';
import type { Release } from '../../types/release';
import type { Track } from '../../types/track';
import { trackFor } from '../library/match';
import { bestOf } from '../../utils/collections';
import type { TrackInRelease } from '../release/lookup';
import { byProgram } from '../release/programs';
import { isExtra, slotsOf, type SlotOption } from '../release/slots';
import { newEntry } from './create';
import { replaceTrack } from './entries';
import { lastTaughtAt, type Taught } from './taught';

/** An option of a slot that has all its music on this device. */
export interface SlotChoice extends SlotOption {
  /** One for each part. */
  tracks: Track[];
  taughtAt: number;
}

/** Taught longest ago first, and of those the oldest release. `releases` come newest first. */
function choicesOf(options: SlotOption[], releases: readonly Release[], tables: Taught): SlotChoice[] {
  const ages = new Map(releases.map((release, age) => [release, age]));
  return options
    .flatMap(({ release, parts }) => {
      const tracks = parts.flatMap(({ trackId, title, artist, durationMs }) => {
        const track = trackFor({ trackId, title, artist, durationMs: durationMs ?? 0 }, tables);
        return track && !track.missing ? track : [];
      });
      if (tracks.length < parts.length) return [];
      return {
        release,
        parts,
        tracks,
        taughtAt: Math.max(...tracks.map(({ id }) => lastTaughtAt(id, tables))),
      };
    })
    .sort((a, b) => a.taughtAt - b.taughtAt || ages.get(b.release)! - ages.get(a.release)!);
}

const entriesOf = ({ release, parts, tracks }: SlotChoice): PlaylistEntry[] =>
  tracks.map((track, index) =>
    newEntry(track, { trackId: track.id, releaseId: release.id, equipment: parts[index].weight }),
  );

/** A class from one program's releases, which come newest first, and the names of the slots that have no music. */
export function mixBySlot(releases: readonly Release[], tables: Taught) {
  const chosen: SlotChoice[] = [];
  const emptySlots: string[] = [];
  const isInMix = (track: Track) => chosen.some(({ tracks }) => tracks.includes(track));
  const suits = (choice: SlotChoice) =>
    !isExtra(choice) && !choice.tracks.some((track) => track.damaged || isInMix(track));

  for (const { name, options } of slotsOf(releases)) {
    const playable = choicesOf(options, releases, tables);
    const choices = playable.some(suits) ? playable.filter(suits) : playable;
    const equallyOld = choices.filter(({ taughtAt }) => taughtAt === choices[0].taughtAt);
    // Otherwise a first mix would be the oldest release, whole.
    const choice = bestOf(
      equallyOld,
      ({ release }) => -chosen.filter((each) => each.release === release).length,
    );
    if (choice) chosen.push(choice);
    else emptySlots.push(name);
  }
  return { entries: chosen.flatMap(entriesOf), emptySlots };
}

export interface Swap {
  slotName: string;
  /** The entries that fill the slot now: where they start, and the weight that each came with. */
  start: number;
  weights: string[];
  choices: SlotChoice[];
}

/** What else can fill the slot of the entry at `index`. `sources` has the release track of each entry. */
export function swapFor(
  sources: readonly (TrackInRelease | null)[],
  index: number,
  tables: Taught & Pick<Tables, 'releases'>,
): Swap | null {
  const source = sources[index];
  if (!source) return null;
  const releases = byProgram(tables.releases.values()).find((each) => each.includes(source.release)) ?? [];
  const holdsIt = ({ parts }: SlotOption) => parts.includes(source.track);
  const slot = slotsOf(releases).find(({ options }) => options.some(holdsIt));
  const choices = choicesOf(slot?.options.filter((option) => !holdsIt(option)) ?? [], releases, tables);
  if (!slot || choices.length === 0) return null;

  const { parts } = slot.options.find(holdsIt)!;
  const partAt = (at: number) => parts.findIndex((part) => part === sources[at]?.track);
  const followsOn = (at: number) => partAt(at - 1) >= 0 && partAt(at - 1) < partAt(at);
  let [start, end] = [index, index + 1];
  while (followsOn(start)) start--;
  while (followsOn(end)) end++;
  const weights = sources.slice(start, end).map((each) => each!.track.weight);
  return { slotName: slot.name, start, weights, choices };
}

/**
 * All the parts go and come together. Each entry that stays keeps what the user typed, which for a format's
 * entry is only in `shown`.
 */
export function swapped(
  entries: readonly PlaylistEntry[],
  { start, weights }: Swap,
  choice: SlotChoice,
  shown = entries,
): PlaylistEntry[] {
  const incoming = entriesOf(choice).map((entry, part) =>
    part < weights.length ? replaceTrack(shown[start + part], entry, weights[part]) : entry,
  );
  return [...entries.slice(0, start), ...incoming, ...entries.slice(start + weights.length)];
}
