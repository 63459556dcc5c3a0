// An instructor's own table names its columns in its first row, and can have them in any order.
import { elapsedText } from '../../../utils/time';
import { CODE } from '../codes';
import { runOnEntry } from './lines/readLine';
import { isCounts, isTime } from './patterns';
import { readTypedLine } from './times/typedLine';
import type { Timed } from './types';

const TRACK_NUMBER = new RegExp(String.raw`^${CODE}(?=\.?0?$)`);

/** A name may go on as in "Start (s)", "Song title" or "Move / cue", but not as in the sentence "Start slow, move on". */
const named = (words: string) =>
  new RegExp(String.raw`^(?:${words})(?: ?[(/&].*| (?:name|title|time|type|description))?:?$`, 'i');
const NAMES = {
  number: /^(?:#|n[or]\.?|number)$/i,
  track: /^track ?(?:#|no\.?|number)?$/i,
  song: named('song(?! time)|title|track (?:name|title)|lied|titel|titre|chanson|canción'),
  artist: named('artist[ae]?|interpret'),
  weight: named('weights?|equipment|gewicht'),
  length: named('(?:song )?length'),
  start: named('start|from|(?:song|track) time|von|début|inicio'),
  end: named('ende?|to|until|bis|fin'),
  time: named('time(?: ?(?:stamp|code|in song))?|timing|elapsed|zeit|temps|tiempo|tijd'),
  music: named('music|musik|musique|música'),
  part: named('(?:song )?(?:part|section)|lyrics?|teil'),
  counts: named('counts?'),
  move: named(
    'moves?|movements?|exerci[cs]es?|choreo(?:graphy)?|action|activity|drill|pose|übung|mouvement|ejercicio',
  ),
  cue: named('cues?'),
  reps: named('reps?|repetitions|wdh'),
};

/** The index of each column, or -1 where the table has none. */
function columnsAmong(names: readonly string[]) {
  const find = (...kinds: (keyof typeof NAMES)[]) =>
    kinds.map((kind) => names.findIndex((name) => NAMES[kind].test(name))).find((at) => at >= 0) ?? -1;
  const time = find('start', 'time');
  // Before the time, "Music" is the song. After it, it is the part of the song.
  const isMusicTheSong = time < 0 || find('music') < time;
  const song = isMusicTheSong ? find('song', 'music') : find('song');
  return {
    // With no songs beside it, "#" counts the cues.
    number: song < 0 ? find('track') : find('number', 'track'),
    song,
    artist: find('artist'),
    weight: find('weight'),
    length: find('length') < time || time < 0 ? find('length') : -1,
    time,
    end: find('end'),
    part: isMusicTheSong ? find('part') : find('part', 'music'),
    counts: find('counts'),
    move: find('move', 'cue'),
    reps: find('reps'),
  };
}
type Columns = ReturnType<typeof columnsAmong>;

/** What a row of the table would be if it were typed. */
export interface TableLine {
  text: string;
  isHeading?: boolean;
  timed?: Timed;
}

export interface NamedTable {
  columns: Columns;
  /** Takes the rows in order, each as the texts of its cells. */
  read(fields: readonly string[]): TableLine[];
}

const inEights = (counts: string) =>
  /^\d+$/.test(counts) && +counts % 8 === 0 ? `${+counts / 8}x8` : counts;
const asClock = (time: string) => (/^\d{1,4}$/.test(time) ? elapsedText(Number(time) * 1000) : time);

function songIn(fields: readonly string[], columns: Columns) {
  const cell = (kind: keyof Columns) => fields[columns[kind]] ?? '';
  // A column called "Track" may hold the slot or the title.
  const number = TRACK_NUMBER.exec(cell('number'))?.[0] ?? '';
  const names = [!number && cell('number'), cell('song'), cell('song') && cell('artist')];
  const parts = [
    number && `${number}.`,
    names.filter(Boolean).join(' - '),
    cell('length') && `(${cell('length')})`,
  ];
  return {
    // 1A and 1B may be parts of one song.
    name: columns.song < 0 ? cell('number') : cell('song') && cell('song') + number.replace(/\d/g, ''),
    heading: parts.filter(Boolean).join(' '),
    weight: cell('weight'),
  };
}

function cuesIn(fields: readonly string[], columns: Columns, names: readonly string[]): TableLine[] {
  const cell = (kind: keyof Columns) => fields[columns[kind]] ?? '';
  const span = [cell('time'), cell('end')].filter(Boolean);
  // Under "Time", a bare number is how long the move lasts.
  const times = readTypedLine(
    (NAMES.start.test(names[columns.time]) ? span.map(asClock) : span).join('-'),
  )?.cues;
  const counts = isCounts({ text: inEights(cell('counts')) }) ? inEights(cell('counts')) : '';
  const reps = /^\d+(?:x|\.0)?$/.test(cell('reps')) ? `${parseInt(cell('reps'), 10)}x` : '';
  const unread = [!times && columns.time, !counts && columns.counts, !reps && columns.reps];
  const asides = fields.flatMap((text, at) => {
    if (text === '' || (Object.values(columns).includes(at) && !unread.includes(at))) return [];
    // A figure means nothing without its column's name.
    return /\p{L}/u.test(text) ? text : `${names[at] ?? ''} ${text}`.trim();
  });

  const [move, ...below] = cell('move').split('\n');
  const rest = [counts, move, reps].filter(Boolean).join('\t');
  // A table with a row for each song has all of its cues in one cell.
  if (isTime({ text: move })) return [...asides, move, ...below].map((text) => ({ text }));
  if (!times) {
    const first = [[cell('part'), rest].filter(Boolean).join(': '), ...asides].join('\t').trim();
    return [first, ...below].map((text) => ({ text }));
  }
  const typed = runOnEntry(rest, []);
  const entry = {
    ...typed,
    music: cell('part') || typed.music,
    asides: [...below, ...asides, times[0].rest],
  };
  return times.map((time) => ({ text: `${cell('time')} ${move}`, timed: { ...time, rest, entry } }));
}

/** Null unless there is a column of moves, and one of times or songs. */
export function tableNamed(names: readonly string[]): NamedTable | null {
  if (!names.some((name) => NAMES.move.test(name) || NAMES.cue.test(name))) return null;
  const columns = columnsAmong(names);
  // A booklet's moves run on over several rows, and are read by what they say.
  const isFromBooklet = names.some((name) => /^cts$/i.test(name));
  if (Math.max(columns.time, columns.song) < 0 || isFromBooklet) return null;

  let last = songIn([], columns);
  function read(fields: readonly string[]): TableLine[] {
    const [first, ...others] = fields.filter(Boolean);
    const isBanner = others.length === 0 && first === fields[columns.time] && /\p{L}{2}/u.test(first ?? '');
    if (isBanner) return [{ text: first, isHeading: true }];

    const song = songIn(fields, columns);
    const isNext = song.name !== '' && song.name !== last.name;
    if (isNext) last = song;
    const opening = isNext
      ? [{ text: song.heading, isHeading: true }, { text: song.weight && `Weight: ${song.weight}` }]
      : [];
    // A weight that changes within a song is detail.
    const known = song.weight === last.weight ? columns : { ...columns, weight: -1 };
    return [...opening, ...cuesIn(fields, known, names)].filter(({ text }) => text);
  }
  return { columns, read };
}
