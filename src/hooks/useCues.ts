import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { positionAt } from '../core/class/snapshot';
import { createBeatCounter } from '../core/cues/beats';
import { ownCuesOf, withOwnCues } from '../core/cues/lines';
import { createCueFollower, scheduleCues } from '../core/cues/schedule';
import { sourceOf } from '../core/release/lookup';
import { withUserWork } from '../core/release/userWork';
import type { ClassSnapshot, ClassTrack } from '../types/class';
import type { Cue, CueMoment, OwnCue } from '../types/cues';
import { useAnalysis } from './useAnalysis';
import { useMusic } from './useEntries';
import { useTable } from './useServices';
import { useUserWork } from './useStudy';

/** A change is made this early, so that it is on the screen when its beat sounds. */
const DRAWING_MS = 20;

const drawnPosition = (snapshot: ClassSnapshot) => positionAt(snapshot, Date.now()) + DRAWING_MS;

export function useOwnCues(trackId: string): OwnCue[] {
  const music = useMusic();
  const songCues = useTable('songCues');
  return useMemo(() => ownCuesOf(trackId, { ...music, songCues }), [trackId, music, songCues]);
}

/** What a release says of a track in this playlist, with the user's work. */
export function useChoreography(trackId: string, playlistId: string) {
  const releases = useTable('releases');
  const work = useUserWork();
  const { parentId = null, entries = [] } = useTable('playlists').get(playlistId) ?? {};
  const releaseId = entries.find((entry) => entry.trackId === trackId)?.releaseId;
  return useMemo(() => {
    const found = sourceOf({ trackId, releaseId }, { id: playlistId, parentId }, releases);
    return found && { release: found.release, ...withUserWork(found.track, work) };
  }, [releases, trackId, releaseId, playlistId, parentId, work]);
}

/** `lines` are the release's and the song's own. */
export function useSongLines({ trackId }: ClassTrack, playlistId: string) {
  const choreography = useChoreography(trackId ?? '', playlistId);
  const ownCues = useOwnCues(trackId ?? '');
  const lines = useMemo(() => withOwnCues(choreography?.lines ?? [], ownCues), [choreography, ownCues]);
  return { choreography, lines };
}

export function useCues(track: ClassTrack, playlistId: string): Cue[] {
  const { lines } = useSongLines(track, playlistId);
  const song = useTable('tracks').get(track.trackId ?? '');
  const grid = useAnalysis(lines.length > 0 && song?.beatIsSure ? song : null)?.grid ?? null;
  return useMemo(() => scheduleCues(track, lines, createBeatCounter(grid, track.bpm)), [track, lines, grid]);
}

/** Wakes at each change and at no other time, since a regular tick would be too coarse for the beat. */
export function useCueMoment(snapshot: ClassSnapshot, cues: readonly Cue[]): CueMoment {
  const follow = useMemo(() => createCueFollower(cues), [cues]);
  const subscribe = useCallback(
    (onChange: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      function wake() {
        const positionMs = drawnPosition(snapshot);
        const { untilMs } = follow(positionMs);
        if (untilMs < Infinity) timer = setTimeout(wake, Math.ceil(untilMs - positionMs));
        onChange();
      }
      if (snapshot.anchoredAt !== null) wake();
      return () => clearTimeout(timer);
    },
    [snapshot, follow],
  );
  return useSyncExternalStore(subscribe, () => follow(drawnPosition(snapshot)));
}
