import type { Tables } from '../../types/records';
import type { Track } from '../../types/track';
import { searchKey, searchWords } from '../../utils/text';

interface Listing {
  track: Track;
  words: string;
  /** Compares as plain text, since a phone's `Intl.Collator` crosses into native code for every pair. */
  rank: string;
}

const LAST = '\uffff';
const padNumbers = (text: string) => text.replace(/\d+/g, (digits) => digits.padStart(8, '0'));
const byRank = (a: Listing, b: Listing) => (a.rank < b.rank ? -1 : 1);

function listingOf(track: Track): Listing {
  const album = searchKey(track.album);
  const title = searchKey(track.title);
  const place = album ? `${album}\n${track.discNumber ?? 1}\n${track.trackNumber ?? LAST}` : LAST;
  return {
    track,
    words: `${title}\n${searchKey(track.artist)}\n${album}`,
    rank: `${padNumbers(`${place}\n${title}`)}\n${track.id}`,
  };
}

function merge(sorted: Listing[], added: Listing[]): Listing[] {
  const merged: Listing[] = [];
  let next = 0;
  for (const listing of added.sort(byRank)) {
    while (next < sorted.length && sorted[next].rank < listing.rank) merged.push(sorted[next++]);
    merged.push(listing);
  }
  return merged.concat(sorted.slice(next));
}

function wordsOfReleases(releases: Tables['releases']): Map<string | null, string> {
  const words = new Map<string | null, string>();
  for (const { program, number, tracks } of releases.values()) {
    for (const { trackId, slot } of tracks) {
      words.set(trackId, `${words.get(trackId) ?? ''}\n${searchKey(`${program} ${number} ${slot}`)}`);
    }
  }
  return words;
}

/** Finds tracks, in album and track order. It keeps its work between calls and redoes only what has changed. */
export function createTrackSearch() {
  let seen: Partial<Tables> = {};
  let listings: Listing[] = [];
  let last = { key: '', found: listings };
  let releaseWords = new Map<string | null, string>();

  return ({ tracks, releases }: Pick<Tables, 'tracks' | 'releases'>, query: string): Track[] => {
    if (tracks !== seen.tracks) {
      const kept = listings.filter(({ track }) => tracks.get(track.id) === track);
      const added = [...tracks.values()].filter((track) => seen.tracks?.get(track.id) !== track);
      listings = merge(kept, added.map(listingOf));
    }
    if (releases !== seen.releases) releaseWords = wordsOfReleases(releases);
    if (tracks !== seen.tracks || releases !== seen.releases) last = { key: '', found: listings };
    seen = { tracks, releases };

    const key = searchKey(query);
    // Another letter can only narrow the search.
    if (!key.startsWith(last.key)) last = { key: '', found: listings };
    let { found } = last;
    for (const word of searchWords(query)) {
      const inReleases = new Set(
        [...releaseWords].flatMap(([id, words]) => (words.includes(word) ? id : [])),
      );
      found = found.filter(
        ({ track, words }) => words.includes(word) || (inReleases.size > 0 && inReleases.has(track.id)),
      );
    }
    last = { key, found };
    return found.map(({ track }) => track);
  };
}
