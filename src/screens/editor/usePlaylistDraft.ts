import { useCallback, useMemo, useState } from 'react';
import { newPlaylist } from '../../core/playlist/create';
import { addTracks, entryFor, moved, replaceTrack, weightsIn } from '../../core/playlist/entries';
import { sourceOf } from '../../core/release/lookup';
import { useEntries } from '../../hooks/useEntries';
import { useServices, useTables } from '../../hooks/useServices';
import type { Routes } from '../../navigation/routes';
import type { Playlist, PlaylistEntry } from '../../types/playlist';
import type { Track } from '../../types/track';
import { isSameValue } from '../../utils/json';

export function usePlaylistDraft({ playlistId, trackIds = [] }: Routes['Editor']) {
  const tables = useServices().db.tables.getState;
  const { playlists, releases } = useTables('playlists', 'releases');
  const [opened, setOpened] = useState(
    () => playlists.get(playlistId ?? '') ?? newPlaylist({ evenLoudness: true }),
  );
  const [draft, setDraft] = useState(() => {
    const tracks = trackIds.flatMap((trackId) => tables().tracks.get(trackId) ?? []);
    return tracks.length > 0 ? addTracks(opened, tracks, tables()) : opened;
  });
  const { id, parentId } = draft;
  const entries = useEntries(draft);
  const sources = useMemo(
    () => entries.map((entry) => sourceOf(entry, { id, parentId }, releases)),
    [entries, id, parentId, releases],
  );

  const editEntries = useCallback(
    (edit: (entries: PlaylistEntry[]) => PlaylistEntry[]) =>
      setDraft((before) => ({ ...before, entries: edit(before.entries) })),
    [],
  );
  const changeEntry = (changed: PlaylistEntry) =>
    editEntries((all) => all.map((entry) => (entry.id === changed.id ? changed : entry)));

  return {
    opened,
    draft,
    entries,
    /** The release track of each entry. */
    sources,
    parent: playlists.get(parentId ?? ''),
    unsaved: !isSameValue(draft, opened),
    markSaved: () => setOpened(draft),
    change: (changes: Partial<Playlist>) => setDraft((before) => ({ ...before, ...changes })),
    changeEntry,
    move: useCallback(
      (from: number, to: number) => editEntries((all) => moved(all, from, to)),
      [editEntries],
    ),
    removeEntry: (entryId: string) => editEntries((all) => all.filter((entry) => entry.id !== entryId)),
    addTracks: (tracks: Track[]) => setDraft((before) => addTracks(before, tracks, tables())),
    replace(index: number, track: Track) {
      const incoming = entryFor(track, weightsIn(draft, releases));
      changeEntry(replaceTrack(entries[index], incoming, sources[index]?.track.weight ?? ''));
    },
  };
}

export type PlaylistDraft = ReturnType<typeof usePlaylistDraft>;
