import { bestOf } from '../../../../utils/collections';
import { CODE, sameCode, tidyCode } from '../../codes';
import { compactKey } from '../../identity';
import { CLOCK, clockMs } from '../patterns';
import { rowsOf } from '../rows';
import type { Cell, NotesTrack, PrintedRow } from '../types';
import { guttersAt, inColumns } from './columns';

const BONUS_WORD = String.raw`(?:BONUS|Bonus|ALTERNATIVE|Alternative|ALT)`;
const NUMBERED = new RegExp(String.raw`^(${BONUS_WORD} )?(${CODE})[.:]?(?: |$)`);
const BONUS = new RegExp(String.raw`^${BONUS_WORD}(?: (?:TRACKS?|[Tt]racks?))?:?$`);
const WITH_LENGTH = new RegExp(String.raw`^(.*?) ?\((${CLOCK})\) ?(.*)$`);
const CREDIT = /^(courtesy|written|produced|published|licen[sc]ed|under licen[sc]e)\b/i;

type ListedSong = Pick<NotesTrack, 'code' | 'title' | 'artist' | 'durationMs' | 'bonus'>;

const isNumber = ({ text }: Cell) => text.replace(NUMBERED, '') === '';
const textOf = (row: PrintedRow | undefined) => row?.text.replace(/\t/g, ' ') ?? '';
const sameType = ({ cells: [a] }: PrintedRow, { cells: [b] }: PrintedRow) =>
  a.font === b.font && a.size === b.size;

/** Each "Title (3:12)" with its artist, and the height of its first line. */
function entriesIn(rows: readonly PrintedRow[], hasNumberColumn: boolean) {
  return rows.flatMap((row, index) => {
    const [, before, length, after] = WITH_LENGTH.exec(textOf(row)) ?? [];
    if (!length) return [];
    const [higher, above, below] = [-2, -1, 1].map((step) => textOf(rows[index + step]));
    const startsAbove = () =>
      row.y - rows[index - 1].y < 1.5 * row.size &&
      (before === '' || (sameType(row, rows[index - 1]) && !CREDIT.test(above) && !WITH_LENGTH.test(higher)));
    const isNumberedAbove = NUMBERED.test(above) && !NUMBERED.test(before);
    const wrapped =
      index > 0 && !WITH_LENGTH.test(above) && (hasNumberColumn ? startsAbove() : isNumberedAbove);
    return {
      top: (wrapped ? rows[index - 1] : row).y - row.size,
      text: wrapped ? `${above}${/\S-$/.test(above) ? '' : ' '}${before}`.trim() : before,
      artist: after.replace(/^[-–] /, '') || (WITH_LENGTH.test(below) || CREDIT.test(below) ? '' : below),
      durationMs: clockMs(length),
    };
  });
}

/** A number leads its title, or stands anywhere beside its songs. "Bonus" goes with the nearest song. */
function songsInColumn(rows: readonly PrintedRow[]): ListedSong[] {
  const cells = rows.flatMap((row) => row.cells);
  const labels = cells.filter(({ text }) => BONUS.test(text));
  const titleX = cells.find(({ text }) => WITH_LENGTH.test(text))?.x ?? 0;
  const numbers = cells.filter((cell) => isNumber(cell) && cell.x < titleX);
  const words = rowsOf(cells.filter((cell) => !numbers.includes(cell) && !labels.includes(cell)));
  const entries = entriesIn(words, numbers.length > 0);

  const songs = entries.flatMap(({ top, text, artist, durationMs }, index) => {
    const bottom = entries[index + 1]?.top ?? Infinity;
    const number = bestOf(numbers, ({ y }) => -Math.max(0, top - y, y - bottom));
    const [lead, bonus, code] = NUMBERED.exec(number?.text ?? text) ?? [];
    if (!lead) return [];
    const song: ListedSong = {
      code: tidyCode(code),
      title: number ? text : text.slice(lead.length).trim(),
      artist,
      durationMs,
    };
    return { song: bonus ? { ...song, bonus: true } : song, y: number?.y ?? top };
  });
  const bonusAt = labels.map((label) => bestOf(songs, ({ y }) => -Math.abs(y - label.y))?.y);
  return songs.map(({ song, y }) => (bonusAt.includes(y) ? { ...song, bonus: true } : song));
}

/** Reads the page of "01 Title (3:12)", each with its artist underneath. */
export function readMusicList(rows: readonly PrintedRow[], pageWidth: number): ListedSong[] {
  if (!rows.some((row) => WITH_LENGTH.test(row.text))) return [];
  const cells = rows.flatMap((row) => row.cells);
  const numbers = cells.filter(({ text }) => NUMBERED.test(text) || BONUS.test(text));
  return inColumns(cells, guttersAt(numbers, rows, pageWidth)).flatMap(songsInColumn);
}

/** Gives the tracks their artists, and adds a listed song that has no page of its own. */
export function withListedSongs(tracks: readonly NotesTrack[], songs: readonly ListedSong[]): NotesTrack[] {
  const result = tracks.map((track) => ({ ...track }));
  const keys = new Map(result.map((track) => [track, compactKey(track.title)]));
  const served = new Set<NotesTrack>();
  let position = 0;
  for (const song of songs) {
    const key = compactKey(song.title);
    const free = result.filter((track) => !served.has(track));
    const numbered = result.filter((track) => sameCode(track.code, song.code));
    const track =
      numbered.find((other) => keys.get(other)?.includes(key)) ??
      free.find((other) => keys.get(other) === key) ??
      result.find((other) => /[/_&+]/.test(other.title) && keys.get(other)?.includes(key)) ??
      numbered.find((other) => !served.has(other));
    if (track) {
      track.title ||= song.title;
      track.artist ||= song.artist;
      track.code ||= song.code;
      track.durationMs ??= song.durationMs;
      if (song.bonus) track.bonus = true;
      position = result.indexOf(track) + 1;
    } else {
      result.splice(position++, 0, { ...song, slot: '', weight: '', focus: '', lines: [] });
    }
    served.add(result[position - 1]);
  }
  return result;
}
