import type { Tables } from '../../types/records';
import type { Track } from '../../types/track';
import { searchableText, searchKey, searchWords } from '../../utils/text';
import { ORDERS, renewed, type Listing } from './listings';
import type { Songs } from './songs';

export type TrackOrder = keyof typeof ORDERS;
type Searched = Songs & Pick<Tables, 'releases'>;

/** "128", "128 bpm" or "120-130", also while the unit is still being typed. */
const BPM_QUERY = /(?:^| )(\d{2,3})(?: ?[-–] ?(\d{2,3}))?(?: ?bpm| ?bp?$)?(?= |$)/g;

function wordsOfReleases(releases: Tables['releases']): Map<string | null, string> {
  const words = new Map<string | null, string>();
  for (const { program, number, tracks } of releases.values()) {
    for (const { trackId, slot } of tracks) {
      words.set(trackId, `${words.get(trackId) ?? ''}\n${searchableText(`${program} ${number} ${slot}`)}`);
    }
  }
  return words;
}

/** The BPMs that a query may mean, and the rest of it. The number in "pump 120" is a release's, if there is one. */
function bpmsIn(key: string, releases: Tables['releases']) {
  const [phrase, from, to = from] = [...key.matchAll(BPM_QUERY)].at(-1) ?? [];
  if (!phrase) return null;
  const rest = key.replace(phrase, ' ');
  const namesRelease = [...releases.values()].some(
    ({ program, number }) =>
      number === phrase.trim() && searchWords(rest).some((word) => searchableText(program).includes(word)),
  );
  return namesRelease ? null : { least: Math.min(+from, +to), most: Math.max(+from, +to), rest };
}

/** Finds tracks by their words and BPM. It keeps its work between calls and redoes only what has changed. */
export function createTrackSearch() {
  let seen: Searched | undefined;
  let sorted: Partial<Record<TrackOrder, Listing[]>> & { album: Listing[] } = { album: [] };
  let last: { all: Listing[]; words: string[]; found: Listing[] } | undefined;
  let releaseWords = new Map<string | null, string>();

  function withWord(listings: Listing[], word: string): Listing[] {
    const inReleases = new Set([...releaseWords].flatMap(([id, words]) => (words.includes(word) ? id : [])));
    return listings.filter(
      ({ track, words }) => words.includes(word) || (inReleases.size > 0 && inReleases.has(track.id)),
    );
  }

  return (tables: Searched, query: string, order: TrackOrder = 'album'): Track[] => {
    const hasChanged = (table: keyof Searched) => tables[table] !== seen?.[table];
    if ((['tracks', 'songChoices', 'songNames', 'songBpms'] as const).some(hasChanged))
      sorted = { album: renewed(sorted.album, tables, seen) };
    if (hasChanged('releases')) [releaseWords, last] = [wordsOfReleases(tables.releases), undefined];
    seen = { ...tables };

    const all = (sorted[order] ??= [...sorted.album].sort(ORDERS[order]));
    const words = searchWords(query);
    // Another letter can only narrow the search by words.
    const narrowed =
      last?.all === all && last.words.every((word, index) => words[index]?.includes(word)) ? last.found : all;
    let found = words.reduce(withWord, narrowed);
    last = { all, words, found };

    const bpms = bpmsIn(searchKey(query), tables.releases);
    const atBpm = bpms ? all.filter(({ bpm }) => bpm >= bpms.least && bpm <= bpms.most) : [];
    if (bpms && atBpm.length > 0) {
      const either = new Set([...found, ...searchWords(bpms.rest).reduce(withWord, atBpm)]);
      found = all.filter((listing) => either.has(listing));
    }
    return found.map(({ track }) => track);
  };
}
