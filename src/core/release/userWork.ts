import type { Tables } from '../../types/records';
import type { ChoreoLine, Release, ReleaseTrack, WorkedLine, WorkedTrack } from '../../types/release';

export type UserWork = Pick<Tables, 'notes' | 'learned' | 'wordings' | 'corrections'>;

function workedLine(line: ChoreoLine, { notes, learned, wordings, corrections }: UserWork): WorkedLine {
  const correction = corrections.get(line.id);
  const correctedMs = correction?.startMs ?? null;
  return {
    ...line,
    ...(correctedMs !== null && { startMs: correctedMs, resyncMs: null }),
    text: wordings.get(line.id)?.text ?? line.text,
    userNote: notes.get(line.id)?.text ?? '',
    learned: learned.get(line.id)?.learned ?? false,
  };
}

/** The track as the user knows it, with their notes, learned marks and corrections. */
export function withUserWork(track: ReleaseTrack, work: UserWork): WorkedTrack {
  const correction = work.corrections.get(track.id);
  const videoStartMs = correction?.startMs ?? null;
  return {
    ...track,
    ...(videoStartMs !== null && {
      videoStartMs,
      videoSpans: [{ fromMs: 0, toMs: track.durationMs ?? Infinity, videoStartMs }],
    }),
    skipped: correction?.skipped ?? false,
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
