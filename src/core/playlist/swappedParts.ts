import type { Playlist, PlaylistEntry } from '../../types/playlist';
import type { Tables } from '../../types/records';
import { byId } from '../../utils/ids';
import { sourceOf } from '../release/lookup';
import { isNextPart } from '../release/slots';
import { referenceTo } from './create';
import { resolveEntries } from './resolve';

/** The parts of this entry's track that come straight after it in `playlist`, and that `other` lacks. */
function partsOnlyIn(playlist: Playlist, other: Playlist, entryId: string, tables: Tables): PlaylistEntry[] {
  const entries = resolveEntries(playlist, tables);
  const [entry, ...later] = entries.slice(entries.findIndex(({ id }) => id === entryId));
  const first = sourceOf(entry, playlist, tables.releases);
  const end = later.findIndex((each) => {
    const source = sourceOf(each, playlist, tables.releases);
    const isPart = first && source?.release === first.release && isNextPart(source.track, first.track);
    return !isPart || other.entries.some(({ id }) => id === each.id);
  });
  return end < 0 ? later : later.slice(0, end);
}

/**
 * A format follows its parent entry by entry. When the parent swaps a track for one in A and B parts, or the other way
 * round, the format has to gain or lose the B part as well.
 */
export function withSwappedParts(
  format: Playlist,
  opened: Playlist,
  saved: Playlist,
  tables: Tables,
): Playlist {
  const [before, after] = [byId(opened.entries), byId(saved.entries)];
  const gone = new Set<string | null>();
  const entries = format.entries.flatMap((entry) => {
    const id = entry.parentEntryId ?? '';
    if (!before.has(id) || !after.has(id) || before.get(id)?.trackId === after.get(id)?.trackId) return entry;
    for (const part of partsOnlyIn(opened, saved, id, tables)) gone.add(part.id);
    return [entry, ...partsOnlyIn(saved, opened, id, tables).map((part) => referenceTo(part))];
  });
  return { ...format, entries: entries.filter(({ parentEntryId }) => !gone.has(parentEntryId)) };
}
