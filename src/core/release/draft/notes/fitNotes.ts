// What typed notes leave open, the release's music settles: which lines are titles, and where each song begins.
import type { PrintedLine } from '../../../../types/release';
import { elapsedText } from '../../../../utils/time';
import { stemKey, stemOf } from '../../files/fileNames';
import { readTrackName } from '../../files/trackName';
import { compactKey, releaseTitle } from '../../identity';
import { NOTES_LIMITS } from '../../notes/limits';
import { isPart } from '../../notes/lines/parts';
import { untimedLine } from '../../notes/lines/readLine';
import { joinedLines } from '../../notes/rows';
import { nameInRemarks } from '../../notes/tracks/readTracks';
import type { NotesTrack } from '../../notes/types';
import { PRINTED_SLACK_MS } from '../../pairing';
import type { FittedTrack, FoundNotes, KnownSong } from '../types';
import { inSongTime, outlastsAnySong, withoutFalseHours } from './classTime';
import { headingReader } from './headingParts';

/** A passage whose heading is no song's title belongs to the track above, heading and all. */
function absorb(track: FittedTrack, { heading, lines, focus, weight }: NotesTrack, isUntimed: boolean) {
  const [text, above] = [heading?.text ?? '', track.lines.at(-1)];
  const added = lines.map((line) => ({ ...line }));
  const namesPart =
    added[0]?.part === '' && (isPart(text) || (!isUntimed && heading?.apart && text.length <= 12));
  if (namesPart) added[0].part = text;
  else if (isUntimed && text) added.unshift(untimedLine(text));
  const words = [namesPart || isUntimed ? '' : text, focus];
  if (above) track.lines[track.lines.length - 1] = { ...above, detail: joinedLines(above.detail, ...words) };
  else track.focus = joinedLines(track.focus, ...words);
  track.lines.push(...added);
  track.weight ||= weight;
}

/** A bare "Track 2" takes its name from a list of contents, which has the number too but no lines. */
function withNamesFromContents(passages: readonly FittedTrack[]): FittedTrack[] {
  const contents = passages.slice(
    0,
    passages.findIndex(({ lines }) => lines.length > 0),
  );
  return passages.map((passage) => {
    const { code, slot, title, heading } = passage;
    const listed = code !== '' && slot + title === '' && contents.find((each) => each.code === code);
    if (!listed || !heading) return passage;
    const names = {
      slot: listed.slot,
      title: listed.title,
      durationMs: passage.durationMs ?? listed.durationMs,
    };
    return { ...passage, ...names, heading: { ...heading, text: listed.heading?.text ?? '' } };
  });
}

const lasts = (song: KnownSong | undefined, ms: number | null) =>
  Math.abs((song?.durationMs ?? NaN) - (ms ?? NaN)) <= PRINTED_SLACK_MS;

/** Decides which passages are tracks. `above` are those that stand before the first. */
function settle(passages: readonly FittedTrack[], songs: readonly KnownSong[]) {
  const readings = passages.map(headingReader(songs));
  const headed = new Set(
    readings.flatMap(
      ({ song, track }) => ((track.lines.length > 0 || track.heading?.opens === 'surely') && song) || [],
    ),
  );
  const isUntimed = passages.some(({ lines }) => lines[0]?.untimed);
  const hasTitles = headed.size > 0 || passages.some(({ heading }) => heading?.opens === 'surely');
  const needsTitles = !hasTitles && outlastsAnySong(passages, songs);
  const tracks: FittedTrack[] = [];
  const above: FittedTrack[] = [];
  const named = new Set<KnownSong>();
  readings.forEach(({ song, track }, index) => {
    const { heading, lines, durationMs } = track;
    const last = tracks.at(-1);
    const isTitle = song && !named.has(song) && (lines.length > 0 || !headed.has(song));
    const startsAgain = heading?.opens === 'likely' && last?.lines.length !== 0;
    // "Artist, 3:34" under a title.
    const isSubtitle = last?.lines.length === 0 && lasts(readings[index - 1].song, durationMs);
    const standsOut =
      heading?.apart && (durationMs !== null || needsTitles) && !isPart(track.slot) && !isSubtitle;
    if (!heading || heading.opens === 'surely' || isTitle || startsAgain || (standsOut && lines.length > 0)) {
      // In a table with a row for each song, "Time" is the song's length.
      const isLength = lines.length === 1 && lasts(song, lines[0].printedMs);
      tracks.push({ ...track, lines: isLength ? [{ ...lines[0], printedMs: 0 }] : [...lines] });
      if (song) named.add(song);
    } else if (last || lines.length > 0 || (isUntimed && !hasTitles)) {
      if (!last) tracks.push({ ...track, code: '', slot: '', title: '', focus: '', lines: [] });
      absorb(tracks[tracks.length - 1], passages[index], isUntimed);
    } else {
      above.push(passages[index]);
    }
  });
  return { tracks, above, namesASong: named.size > 0 };
}

/** Notes for a single track may say which only by their file's name, or by sharing a folder with one song. */
function namedByFile(track: FittedTrack, file: FoundNotes['file'], songs: readonly KnownSong[]) {
  const own = readTrackName(stemOf(file.name));
  const namesake = songs.find((each) => stemKey(each.fileName) === stemKey(file.name));
  if (track.code !== '' && (!namesake || track.heading?.opens === 'surely' || !track.heading)) return null;
  const beside = songs.filter((each) => each.folder === file.folder);
  const song =
    namesake ??
    songs.find((each) => own.title !== '' && compactKey(each.title) === compactKey(own.title)) ??
    (own.code === '' && songs.length > 1 && beside.length === 1 ? beside[0] : undefined);
  const { code, title } = song ?? own;
  return {
    track: {
      ...track,
      code,
      slot: `${track.code} ${track.slot}`.trim() || title,
      title: track.title || (song?.title ?? ''),
    },
    namesASong: song !== undefined || code !== '',
  };
}

const byTime = (a: PrintedLine, b: PrintedLine) => a.printedMs - b.printedMs;

/** The tracks of one notes file, each with its lines in order and timed from the start of its song. */
export function fitNotes({ notes, file }: FoundNotes, songs: readonly KnownSong[]) {
  const passages = notes.tracks.map((track, index) => ({
    ...track,
    source: `${file.sample}/${file.name}/${index}`,
  }));
  const settled = settle(withNamesFromContents(passages), songs);
  const { tracks: timed, remarks } = inSongTime(withoutFalseHours(settled.tracks), songs);
  const byFile = timed.length === 1 ? namedByFile(timed[0], file, songs) : null;

  const nameKey = compactKey(notes.name ? releaseTitle(notes.name) : '');
  const unused = settled.above
    .flatMap(({ heading, focus }) => [heading?.text ?? '', focus])
    .find((text) => !nameKey.includes(compactKey(text)));
  if (unused) remarks.push(`Text above the first track was left out: “${unused.slice(0, 60)}”.`);
  if (timed.length > NOTES_LIMITS.tracks)
    remarks.push(`Only its first ${NOTES_LIMITS.tracks} tracks were read.`);

  const tracks = (byFile ? [byFile.track] : timed.slice(0, NOTES_LIMITS.tracks)).map((track) => {
    const { lines } = track;
    const early = lines.find((line, index) => line.printedMs < lines[index - 1]?.printedMs);
    if (early)
      remarks.push(
        `In “${nameInRemarks(track)}”, ${elapsedText(early.printedMs)} is printed after a later time. The lines were put in order of time.`,
      );
    if (lines.length > NOTES_LIMITS.linesInATrack)
      remarks.push(`“${nameInRemarks(track)}” was cut to its first ${NOTES_LIMITS.linesInATrack} lines.`);
    return { ...track, lines: lines.slice(0, NOTES_LIMITS.linesInATrack).sort(byTime) };
  });
  return { tracks, remarks, namesASong: settled.namesASong || Boolean(byFile?.namesASong) };
}
