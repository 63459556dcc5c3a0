import type { Playlist, PlaylistEntry, ResolvedEntry } from '../../types/playlist';
import type { Tables } from '../../types/records';
import { byId } from '../../utils/ids';
import { trackFor } from '../library/match';
import { bpmOf, namesOf, type Songs } from '../library/songs';

export type Music = Songs & Pick<Tables, 'playlists'>;

export const musicOf = ({ playlists, tracks, songChoices, songNames, songBpms }: Music): Music => ({
  playlists,
  tracks,
  songChoices,
  songNames,
  songBpms,
});

/** A format's entry takes everything from its parent's, except a transition of its own. */
export function followParent(entry: PlaylistEntry, parentEntry: PlaylistEntry): PlaylistEntry {
  const { transition, breakOverrideSec } = entry.transition ? entry : parentEntry;
  return { ...parentEntry, id: entry.id, parentEntryId: parentEntry.id, transition, breakOverrideSec };
}

const NO_TRACK = { track: null, bpm: null, bpmIsSure: false };

function withTrack(entry: PlaylistEntry, music: Music): ResolvedEntry {
  const track = trackFor(entry, music);
  if (!track) return { ...entry, ...NO_TRACK, missing: 'not-imported' };
  const named = { ...entry, ...namesOf(track, music), trackId: track.id, durationMs: track.durationMs };
  if (track.missing) return { ...named, ...NO_TRACK, missing: 'file-gone' };
  const bpm = bpmOf(track, music);
  return { ...named, track, bpm: bpm?.value ?? null, bpmIsSure: !!bpm?.isSure, missing: null };
}

export function resolveEntries(
  playlist: Pick<Playlist, 'parentId' | 'entries'>,
  music: Music,
): ResolvedEntry[] {
  const parentEntries = byId(music.playlists.get(playlist.parentId ?? '')?.entries ?? []);
  return playlist.entries.map((entry) => {
    if (entry.parentEntryId === null) return withTrack(entry, music);
    const parentEntry = parentEntries.get(entry.parentEntryId);
    return parentEntry
      ? withTrack(followParent(entry, parentEntry), music)
      : { ...entry, ...NO_TRACK, missing: 'left-parent' };
  });
}
