// Playlist files and cue sheets: they give the music its order, and say where a long file's songs start.
import { LIMITS } from '../../../types/limits';
import { UserError } from '../../../utils/errors';
import type { Steps } from '../../analysis/steps';
import { clockMs } from '../notes/patterns';
import { plainText } from '../notes/rows';
import { pathParts } from './fileNames';

export interface ListedTrack {
  fileName: string;
  title: string;
  artist: string;
  /** Where it starts in its file. */
  startMs: number;
}

const FRAMES_A_SECOND = 75;

export const isCueSheet = (text: string): boolean => /^[ \t]{0,20}INDEX 0?1 +\d+:\d\d:\d\d/im.test(text);

/** Some players write a path as a URL. */
function fileNameIn(path: string): string {
  const name = pathParts(path).at(-1) ?? '';
  try {
    return decodeURIComponent(name);
  } catch {
    return name;
  }
}

/** Reads a line of M3U or PLS. */
function playlistLine(line: string): ListedTrack | null {
  const [, path] = /^(?:File\d+=|(?!#|\w+=))(.+\.\w{3,4})$/i.exec(line) ?? [];
  return path ? { fileName: fileNameIn(path), title: '', artist: '', startMs: 0 } : null;
}

/** Gives a track at each line that opens one, and fills it in from the lines that follow. */
function cueSheetReader() {
  let fileName = '';
  let track: ListedTrack = { fileName, title: '', artist: '', startMs: 0 };
  return (line: string): ListedTrack | null => {
    const [, word = '', rest = ''] = /^(\w+) (.*)$/.exec(line) ?? [];
    const [command, quoted] = [word.toUpperCase(), /^"(.*)"/.exec(rest)?.[1]];
    if (command === 'TRACK') return (track = { fileName, title: '', artist: '', startMs: 0 });
    if (command === 'FILE') fileName = fileNameIn(quoted ?? rest.replace(/ \w+$/, ''));
    if (command === 'TITLE') track.title = quoted ?? rest;
    if (command === 'PERFORMER') track.artist = quoted ?? rest;
    const start = command === 'INDEX' && /^0?1 (\d{1,3}:\d\d):(\d\d)/.exec(rest);
    if (start) {
      track.fileName = fileName;
      track.startMs = clockMs(start[1]) + Math.round((1000 * Number(start[2])) / FRAMES_A_SECOND);
    }
    return null;
  };
}

export function* readTrackList(text: string): Steps<ListedTrack[]> {
  const read = isCueSheet(text) ? cueSheetReader() : playlistLine;
  const tracks: ListedTrack[] = [];
  for (const line of text.split(/[\r\n]+/)) {
    const track = read(plainText(line));
    if (track && tracks.push(track) > LIMITS.playlistEntries)
      throw new UserError(`It lists more than ${LIMITS.playlistEntries} tracks.`);
    yield;
  }
  return tracks;
}
