import type { Tables } from '../../types/records';
import type { ChoreoLine, Release, ReleaseTrack, WorkedLine, WorkedTrack } from '../../types/release';
import { contentKeyOf } from './largeFiles';

export const USER_WORK = ['notes', 'learned', 'wordings', 'corrections'] as const;

export type UserWork = Pick<Tables, (typeof USER_WORK)[number]>;

/** The id of a track's start in one video. */
export const startIdOf = (trackId: string, videoUri: string): string =>
  `${trackId}@${contentKeyOf(videoUri)}`;

/** Pairs the id of each start of one track, in any video, with the id that it has for another track. */
export const matchStarts = ({ corrections }: UserWork, fromId: string, toId: string): [string, string][] =>
  [...corrections.keys()]
    .filter((id) => id.startsWith(`${fromId}@`))
    .map((id) => [id, id.replace(fromId, toId)]);

function workedLine(line: ChoreoLine, { notes, learned, wordings, corrections }: UserWork): WorkedLine {
  return {
    ...line,
    startMs: corrections.get(line.id)?.startMs ?? line.startMs,
    foundMs: line.startMs,
    text: wordings.get(line.id)?.text ?? line.text,
    userNote: notes.get(line.id)?.text ?? '',
    learned: learned.get(line.id)?.learned ?? false,
  };
}

/** The track as the user knows it, with their notes, learned marks and corrected lines. */
export function withUserWork(track: ReleaseTrack, work: UserWork): WorkedTrack {
  return {
    ...track,
    userNote: work.notes.get(track.id)?.text ?? '',
    lines: track.lines.map((line) => workedLine(line, work)).sort((a, b) => a.startMs - b.startMs),
  };
}

export function learnedCount(
  { tracks }: Pick<Release, 'tracks'>,
  marks: Tables['learned'],
): { learned: number; total: number } {
  const lines = tracks.flatMap((track) => track.lines);
  return { learned: lines.filter((line) => marks.get(line.id)?.learned).length, total: lines.length };
}
