import type { Track } from '../../types/track';
import { searchableText, searchKey } from '../../utils/text';
import { recordsByTrack } from './match';
import { bpmOf, namesOf, type Songs } from './songs';

/** A track with what it is sorted and found by. */
export interface Listing {
  track: Track;
  isCorrected: boolean;
  title: string;
  /** As it is shown, and Infinity without one. */
  bpm: number;
  words: string;
  /** Ranks compare as plain text, since a phone's `Intl.Collator` crosses into native code for every pair. */
  albumRank: string;
  /** Worked out only when it is needed. */
  titleRank?: string;
}

const NO_ALBUM = '\uffff';

const rankOf = (name: string) => searchKey(name).replace(/\d+/g, (digits) => digits.padStart(8, '0'));
const titleRankOf = (listing: Listing) => (listing.titleRank ??= rankOf(listing.title));
const compare = <T extends string | number>(a: T, b: T) => (a === b ? 0 : a < b ? -1 : 1);

const byTitle = (a: Listing, b: Listing) => compare(titleRankOf(a), titleRankOf(b));

const byNumber = (a: Track, b: Track) =>
  compare(a.discNumber ?? 1, b.discNumber ?? 1) ||
  compare(a.trackNumber ?? Infinity, b.trackNumber ?? Infinity);

export const ORDERS = {
  album: (a: Listing, b: Listing) =>
    compare(a.albumRank, b.albumRank) ||
    (a.albumRank !== NO_ALBUM && byNumber(a.track, b.track)) ||
    byTitle(a, b) ||
    compare(a.track.id, b.track.id),
  title: byTitle,
  bpm: (a: Listing, b: Listing) => compare(a.bpm, b.bpm),
};

/** Many tracks share an album or an artist. */
function onceEach(workOut: (text: string) => string) {
  const known = new Map<string, string>();
  return (text: string) => known.get(text) ?? known.set(text, workOut(text)).get(text)!;
}

function merge(sorted: Listing[], added: Listing[]): Listing[] {
  const merged: Listing[] = [];
  let next = 0;
  for (const listing of added.sort(ORDERS.album)) {
    while (next < sorted.length && ORDERS.album(sorted[next], listing) < 0) merged.push(sorted[next++]);
    merged.push(listing);
  }
  return merged.concat(sorted.slice(next));
}

/** Lists again, by album, only the tracks that have changed since `before`, and the few that the user has corrected. */
export function renewed(listings: Listing[], songs: Songs, before?: Songs): Listing[] {
  const [named, timed] = [recordsByTrack(songs.songNames, songs), recordsByTrack(songs.songBpms, songs)];
  const [albumRankOf, sharedWordsOf] = [onceEach(rankOf), onceEach(searchableText)];

  function listingOf(track: Track, isCorrected: boolean): Listing {
    const { title, artist } = isCorrected ? namesOf(track, songs) : track;
    const ownWords = searchableText(isCorrected ? `${title} ${track.title} ${track.artist}` : title);
    return {
      track,
      isCorrected,
      title,
      bpm: Math.round((isCorrected ? bpmOf(track, songs)?.value : track.bpm) ?? Infinity),
      words: [ownWords, sharedWordsOf(artist), sharedWordsOf(track.album)].join(' '),
      albumRank: albumRankOf(track.album) || NO_ALBUM,
    };
  }

  const kept = listings.filter(
    ({ track, isCorrected }) =>
      songs.tracks.get(track.id) === track && !isCorrected && !named.has(track.id) && !timed.has(track.id),
  );
  const wasCorrected = new Set(listings.filter(({ isCorrected }) => isCorrected).map(({ track }) => track));
  const added: Listing[] = [];
  for (const track of songs.tracks.values()) {
    const isCorrected = named.has(track.id) || timed.has(track.id);
    if (isCorrected || wasCorrected.has(track) || before?.tracks.get(track.id) !== track)
      added.push(listingOf(track, isCorrected));
  }
  return merge(kept, added);
}
