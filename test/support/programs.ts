import { songOf } from '../../src/core/library/match';
import { newFormat } from '../../src/core/playlist/formats';
import { newReleaseTrack } from '../../src/core/release/create';
import { classPlaylistId, releaseIdOf } from '../../src/core/release/identity';
import { COLLECTIONS } from '../../src/types/records';
import { visiblePlaylists } from '../../src/core/playlist/assemble';
import { byId, derivedId, newId } from '../../src/utils/ids';
import { aPlaylist, aRelease, aTrack } from './records';

export const TEN_SLOTS =
  '1 Warm-up, 2 Squats, 3 Chest, 4A Back, 4B Back, 5 Triceps, 6 Biceps, 7 Lunges, 8 Shoulders, 9 Core, 10 Cool-down';

/**
 * The records of an imported release. `slots` lists each track's code and slot, and a + marks an extra.
 * Track 2 of release 103 is "Song 103.2", and weighs "Bar 103.2". `file` gives its tracks real audio.
 */
export function releaseRecords(program, number, slots = TEN_SLOTS, file = {}) {
  const id = releaseIdOf({ program, number: `${number}` });
  const rows = slots.split(', ').map((row) => {
    const [, plus, code, slot] = /^(\+?)(\S+) ?(.*)$/.exec(row);
    const title = `Song ${number}.${plus}${code}`;
    const track = aTrack(title, { ...file, id: derivedId(id, title), title, album: `${program} ${number}` });
    const fields = { ...songOf(track), code, slot, extra: plus !== '', weight: `Bar ${number}.${code}` };
    return { track, listed: newReleaseTrack(id, fields) };
  });
  const inClass = rows.flatMap(({ track, listed }) => (listed.extra ? [] : track));
  const whole = aPlaylist(`${program} ${number}`, inClass, { id: classPlaylistId(id) });
  const formatOf = (minutes) => newFormat(whole, minutes, new Set([whole.entries[0].id]));
  return {
    tracks: rows.map(({ track }) => track),
    releases: [aRelease(program, { id, number: `${number}`, tracks: rows.map(({ listed }) => listed) })],
    releasePlaylists: [whole, formatOf(30), formatOf(45)],
  };
}

/** The records of a class in which these tracks were taught. */
export function taughtRecords(tracks, daysAgo, playlistId = 'deleted') {
  const day = new Date();
  day.setDate(day.getDate() - daysAgo);
  const updatedAt = day.toISOString();
  const trackIds = tracks.map(({ id }) => id);
  return {
    taughtClasses: [{ id: newId(), playlistId, startedAt: updatedAt, trackIds, updatedAt }],
    taughtSongs: tracks.map((track) => ({ id: track.id, ...songOf(track), updatedAt })),
  };
}

export const joinRecords = (...sets) =>
  Object.fromEntries(
    COLLECTIONS.map((name) => [name, [...byId(sets.flatMap((set) => set[name] ?? [])).values()]]),
  );

export function tablesWith(...sets) {
  const stored = Object.entries(joinRecords(...sets)).map(([name, records]) => [name, byId(records)]);
  const tables = Object.fromEntries(stored);
  return { ...tables, playlists: visiblePlaylists(tables) };
}
