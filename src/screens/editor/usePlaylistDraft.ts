import { useCallback, useState } from 'react';
import { newPlaylist } from '../../core/playlist/create';
import { entryFor, moved, replaceTrack, withTracks, type WeightOf } from '../../core/playlist/entries';
import { resolveEntries } from '../../core/playlist/resolve';
import { findReleaseTrack } from '../../core/release/lookup';
import { useEntries, useMusic } from '../../hooks/useEntries';
import { useTable } from '../../hooks/useServices';
import type { Playlist, PlaylistEntry } from '../../types/playlist';
import type { Track } from '../../types/track';
import { isSameValue } from '../../utils/json';

export function usePlaylistDraft(playlistId: string | undefined) {
  const music = useMusic();
  const { playlists } = music;
  const releases = useTable('releases');
  const [opened, setOpened] = useState(
    () => playlists.get(playlistId ?? '') ?? newPlaylist({ evenLoudness: true }),
  );
  const [draft, setDraft] = useState(opened);
  const entries = useEntries(draft);
  const parent = playlists.get(draft.parentId ?? '');

  const editEntries = useCallback(
    (edit: (entries: PlaylistEntry[]) => PlaylistEntry[]) =>
      setDraft((before) => ({ ...before, entries: edit(before.entries) })),
    [],
  );
  const changeEntry = (changed: PlaylistEntry) =>
    editEntries((all) => all.map((entry) => (entry.id === changed.id ? changed : entry)));
  const weightOf: WeightOf = (trackId) =>
    (trackId && findReleaseTrack(releases, trackId, draft.parentId ?? draft.id)?.track.weight) || '';

  return {
    opened,
    draft,
    entries,
    parent,
    unsaved: !isSameValue(draft, opened),
    markSaved: () => setOpened(draft),
    change: (changes: Partial<Playlist>) => setDraft((before) => ({ ...before, ...changes })),
    changeEntry,
    move: useCallback(
      (from: number, to: number) => editEntries((all) => moved(all, from, to)),
      [editEntries],
    ),
    removeEntry: (id: string) => editEntries((all) => all.filter((entry) => entry.id !== id)),
    addTracks: (tracks: Track[]) =>
      editEntries((all) => withTracks(all, tracks, weightOf, parent && resolveEntries(parent, music))),
    replace: (entry: PlaylistEntry, track: Track) =>
      changeEntry(replaceTrack(entry, entryFor(track, weightOf), weightOf(entry.trackId))),
  };
}

export type PlaylistDraft = ReturnType<typeof usePlaylistDraft>;
