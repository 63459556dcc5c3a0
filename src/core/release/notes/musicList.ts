import { CODE, sameCode, tidyCode } from '../codes';
import { compactKey } from '../identity';
import { guttersAt, inColumns } from './columns';
import { CLOCK, clockMs } from './patterns';
import { rowsOf } from './rows';
import type { Cell, NotesTrack, Row } from './types';

const NUMBERED = new RegExp(String.raw`^(${CODE})[.:]?(?: |$)`);
const WITH_LENGTH = new RegExp(String.raw`^(.*?) ?\((${CLOCK})\) ?(.*)$`);
const CREDIT = /^(courtesy|written|produced|published|licen[sc]ed|under licen[sc]e)\b/i;

type ListedSong = Pick<NotesTrack, 'code' | 'title' | 'artist' | 'durationMs'>;

/** A number in large type stands lower than the title beside it. */
function withNumbersRaised(rows: readonly Row[]): Row[] {
  const cells = rows.flatMap((row) => row.cells);
  const raised = (number: Cell) => {
    const { y, size } = cells.find((cell) => cell.x > number.x && cell.y > number.y - number.size) ?? number;
    return y < number.y ? { ...number, y, size } : number;
  };
  return rowsOf(cells.map((cell) => (cell.text.replace(NUMBERED, '') === '' ? raised(cell) : cell)));
}

function songsInColumn(rows: readonly Row[]): ListedSong[] {
  const lines = withNumbersRaised(rows).map((row) => row.text.replace(/\t/g, ' '));
  return lines.flatMap((line, index) => {
    const [, before, length, after] = WITH_LENGTH.exec(line) ?? [];
    if (!length) return [];
    const above = lines[index - 1] ?? '';
    const wrapped = !NUMBERED.test(before) && !WITH_LENGTH.test(above);
    const text = wrapped ? `${above}${/\S-$/.test(above) ? '' : ' '}${before}` : before;
    const [lead, code] = NUMBERED.exec(text) ?? [];
    if (!lead) return [];
    const below = lines[index + 1] ?? '';
    const artist =
      after.replace(/^[-–] /, '') || (WITH_LENGTH.test(below) || CREDIT.test(below) ? '' : below);
    return {
      code: tidyCode(code),
      title: text.slice(lead.length).trim(),
      artist,
      durationMs: clockMs(length),
    };
  });
}

/** Reads the page of "01 Title (3:12)", each with its artist underneath. */
export function readMusicList(rows: readonly Row[], pageWidth: number): ListedSong[] {
  if (!rows.some((row) => WITH_LENGTH.test(row.text))) return [];
  const cells = rows.flatMap((row) => row.cells);
  const numbers = cells.filter((cell) => NUMBERED.test(cell.text));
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
      numbered.find((other) => !served.has(other));
    if (track) {
      track.title ||= song.title;
      track.artist ||= song.artist;
      track.code ||= song.code;
      track.durationMs ??= song.durationMs;
      position = result.indexOf(track) + 1;
    } else {
      result.splice(position++, 0, { ...song, slot: '', weight: '', focus: '', lines: [] });
    }
    served.add(result[position - 1]);
  }
  return result;
}
