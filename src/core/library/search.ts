import type { Tables } from '../../types/records';
import type { Track } from '../../types/track';
import { searchableText, searchKey, searchWords } from '../../utils/text';
import { recordsByTrack } from './match';
import { bpmOf, namesOf, type Songs } from './songs';

export type TrackOrder = 'album' | 'title' | 'bpm';
export type Searched = Songs & Pick<Tables, 'releases'>;

interface Listing {
  track: Track;
  words: string;
  /** As it is shown, and Infinity without one. */
  bpm: number;
  isCorrected: boolean;
  /** These compare as plain text, since a phone's `Intl.Collator` crosses into native code for every pair. */
  rank: string;
  titleRank: string;
}

const LAST = '\uffff';
/** "128", "128 bpm" or "120-130", also while the unit is still being typed. */
const BPM_QUERY = /(?:^| )(\d{2,3})(?: ?[-–] ?(\d{2,3}))?(?: ?bpm| ?bp?$)?(?= |$)/g;

const padNumbers = (text: string) => text.replace(/\d+/g, (digits) => digits.padStart(8, '0'));
const by = (key: 'rank' | 'titleRank' | 'bpm') => (a: Listing, b: Listing) =>
  a[key] < b[key] ? -1 : Number(a[key] > b[key]);

function listingOf(track: Track, songs: Songs, isCorrected: boolean): Listing {
  const { title, artist } = isCorrected ? namesOf(track, songs) : track;
  const album = searchKey(track.album);
  const place = album ? `${album}\n${track.discNumber ?? 1}\n${track.trackNumber ?? LAST}` : LAST;
  const titleRank = padNumbers(searchKey(title));
  const tags = isCorrected ? `${track.title} ${track.artist}` : '';
  return {
    track,
    words: searchableText(`${title} ${artist} ${track.album} ${tags}`),
    bpm: Math.round((isCorrected ? bpmOf(track, songs)?.value : track.bpm) ?? Infinity),
    isCorrected,
    rank: `${padNumbers(place)}\n${titleRank}\n${track.id}`,
    titleRank,
  };
}

function merge(sorted: Listing[], added: Listing[]): Listing[] {
  const merged: Listing[] = [];
  let next = 0;
  for (const listing of added.sort(by('rank'))) {
    while (next < sorted.length && sorted[next].rank < listing.rank) merged.push(sorted[next++]);
    merged.push(listing);
  }
  return merged.concat(sorted.slice(next));
}

/** Lists again only the tracks that have changed since `before`, and the few that the user has corrected. */
function renewed(listings: Listing[], songs: Songs, before?: Songs): Listing[] {
  const [named, timed] = [recordsByTrack(songs.songNames, songs), recordsByTrack(songs.songBpms, songs)];
  const kept = listings.filter(
    ({ track, isCorrected }) =>
      songs.tracks.get(track.id) === track && !isCorrected && !named.has(track.id) && !timed.has(track.id),
  );
  const wasCorrected = new Set(listings.filter(({ isCorrected }) => isCorrected).map(({ track }) => track));
  const added: Listing[] = [];
  for (const track of songs.tracks.values()) {
    const isCorrected = named.has(track.id) || timed.has(track.id);
    if (isCorrected || wasCorrected.has(track) || before?.tracks.get(track.id) !== track)
      added.push(listingOf(track, songs, isCorrected));
  }
  return merge(kept, added);
}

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

    const all = (sorted[order] ??= [...sorted.album].sort(by(order === 'bpm' ? 'bpm' : 'titleRank')));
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
