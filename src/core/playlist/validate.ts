import type { Playlist, PlaylistEntry } from '../../types/playlist';
import { counted } from '../../utils/text';
import { LIMITS } from '../../types/limits';
import { intervalsProblem } from '../cues/intervals';
import { nameProblem } from './names';
import { trimProblems } from './trim';

export function secondsProblem(seconds: number, { min, max }: { min: number; max: number }): string | null {
  const valid = Number.isInteger(seconds) && seconds >= min && seconds <= max;
  return valid ? null : `Enter whole seconds, from ${min} to ${max}.`;
}

export function noteProblem(text: string): string | null {
  const over = text.length - LIMITS.noteLength;
  return over > 0 ? `A note can have ${counted(LIMITS.noteLength, 'character')}. Remove ${over}.` : null;
}

export function entryCountProblem(count: number): string | null {
  const over = count - LIMITS.playlistEntries;
  return over > 0 ? `A playlist can hold ${LIMITS.playlistEntries} tracks. That is ${over} too many.` : null;
}

export function bpmProblem(bpm: number | null = null): string | null {
  const { min, max } = LIMITS.bpm;
  return bpm === null || (bpm >= min && bpm <= max) ? null : `Enter a BPM from ${min} to ${max}.`;
}

export function tempoProblem(percent: number | null = null): string | null {
  const most = LIMITS.tempoPercent;
  return Math.abs(percent ?? 0) <= most ? null : `Enter a change of tempo from −${most} to +${most} %.`;
}

export const entryProblem = ({ equipment, note, breakOverrideSec, ...entry }: PlaylistEntry): string | null =>
  trimProblems(entry).start ??
  trimProblems(entry).end ??
  tempoProblem(entry.tempoPercent) ??
  intervalsProblem(entry.intervals)?.text ??
  noteProblem(equipment) ??
  noteProblem(note) ??
  (breakOverrideSec === null ? null : secondsProblem(breakOverrideSec, LIMITS.breakSec));

/** The first reason why this playlist cannot be saved. */
export function playlistProblem(playlist: Playlist, all: Iterable<Playlist>): string | null {
  const breakProblem = secondsProblem(playlist.breakSec, LIMITS.breakSec);
  const classBpmProblem = bpmProblem(playlist.classBpm);
  const badEntry = playlist.entries.find(entryProblem);
  return (
    nameProblem(playlist, all) ??
    (breakProblem && `Break length: ${breakProblem}`) ??
    (classBpmProblem && `Class tempo: ${classBpmProblem}`) ??
    (badEntry && `${badEntry.title}: ${entryProblem(badEntry)}`) ??
    entryCountProblem(playlist.entries.length)
  );
}
