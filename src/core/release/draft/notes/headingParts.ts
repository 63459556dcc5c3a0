// "A - B" is slot and title in one instructor's notes, title and artist in another's. The music's tags tell which.
import { isPlaceholderTitle } from '../../files/trackName';
import { compactKey, plainKey } from '../../identity';
import { joinedLines } from '../../notes/rows';
import { isSlotName } from '../../notes/signs';
import type { FittedTrack, KnownSong } from '../types';

/** Splitting by this keeps the separators, at the odd indexes. */
const BETWEEN_PARTS = /( [-/|·] | ?[–—] ?|[-:,;] | (?:by|von|de|par|av|af|di|van|por) )/i;
const MOST_PIECES = 15;

const unquoted = (text: string) => text.replace(/^["“„«‘] ?(.*?) ?["”“»’]$/, '$1');

/** Gives a function that finds the song in a track's heading, and sorts the heading's other parts around it. */
export function headingReader(songs: readonly KnownSong[]) {
  // A stored track has its artist as its title if "Title - Artist" was read before there was music.
  const titled = songs
    .filter(({ title, artist }) => !isPlaceholderTitle(title) && title !== artist)
    .reverse();
  const byKey = new Map(
    [plainKey, compactKey].flatMap((keyOf) => titled.map((song) => [keyOf(song.title), song])),
  );
  byKey.delete('');

  function read(track: FittedTrack): { track: FittedTrack; song?: KnownSong } {
    if (!track.heading) return { track, song: byKey.get(plainKey(track.title)) };
    const isInHeading = compactKey(track.heading.text).includes(compactKey(track.title));
    if (!isInHeading) {
      // A typed "Music: Title by Artist" has parts of its own.
      const own = read({ ...track, code: '', slot: '', heading: { ...track.heading, text: track.title } });
      return { ...own, track: { ...own.track, code: track.code, slot: track.slot, heading: track.heading } };
    }
    const pieces = [track.slot, track.title].filter(Boolean).join(' - ').split(BETWEEN_PARTS);
    // "7 Rings" is read as track 7 where nothing says that it is a title.
    if (track.code && byKey.has(plainKey(track.code + pieces[0])))
      return read({ ...track, code: '', slot: `${track.code} ${track.slot}` });

    const between = (from: number, to?: number) => unquoted(pieces.slice(from, to).join(''));
    const count = Math.min(pieces.length, MOST_PIECES);
    // A title can hold separators itself, so each run of parts is tried, longest first.
    for (let length = count; length > 0; length -= 2) {
      for (let from = count - length; from >= 0; from -= 2) {
        const [text, to] = [between(from, from + length), from + length];
        const song = byKey.get(compactKey(text)) ?? byKey.get(plainKey(text));
        if (!song || (from === 0 && count > 1 && !song.artist && isSlotName(pieces[0]))) continue;

        const isArtist = (part: string) => part !== '' && compactKey(part) === compactKey(song.artist);
        const [before, after] = [between(0, Math.max(0, from - 1)), between(to + 1)];
        const slot = before && !isArtist(before) ? before : isSlotName(after) ? after : '';
        const artist = after !== slot && (!song.artist || isArtist(after)) ? after : '';
        // A tag spells the title best. An untagged file's name has often lost its accents and punctuation.
        const isExact = [song.title, song.title + song.artist].map(compactKey).includes(compactKey(text));
        const title = isExact && (song.artist || !track.title) ? song.title : text;
        const focus = joinedLines(after === slot || after === artist ? '' : after, track.focus);
        return { song, track: { ...track, slot, title, artist, focus } };
      }
    }
    return { track };
  }

  // The song may stand on a line of its own, under its slot.
  return (track: FittedTrack) => {
    const asHeaded = read(track);
    const [below, ...focus] = track.focus.split('\n');
    if (asHeaded.song || track.title || !track.heading || !below) return asHeaded;
    const heading = { ...track.heading, text: `${track.heading.text} - ${below}` };
    const withBelow = read({ ...track, heading, title: below, focus: joinedLines(...focus) });
    return withBelow.song && track.lines.length > 0 ? withBelow : asHeaded;
  };
}
