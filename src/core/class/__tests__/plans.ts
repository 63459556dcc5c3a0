import fc from 'fast-check';
import { lengths, rules } from '../../../../test/simulation/scenarios';
import { aPlaylist, aTrack } from '../../../../test/support/records';
import { resolveEntries } from '../../playlist/resolve';
import { planClass } from '../timeline';

export const SEEDED = { seed: 8, numRuns: 400 };

/** `seconds` and `entries` are by title. Titles in `missing` are not in the library. */
export function aClass(seconds, { entries: extras = {}, ...fields } = {}, missing = []) {
  const tracks = Object.entries(seconds).map(([title, length]) =>
    aTrack(title, { durationMs: Math.round(length * 1000) }),
  );
  const playlist = aPlaylist('Tue Pump', tracks, fields);
  playlist.entries = playlist.entries.map((entry) => ({ ...entry, ...extras[entry.title] }));
  const library = tracks.filter(({ title }) => !missing.includes(title)).map((track) => [track.id, track]);
  const entries = resolveEntries(playlist, {
    playlists: new Map(),
    releases: new Map(),
    songChoices: new Map(),
    songNames: new Map(),
    songBpms: new Map(),
    tracks: new Map(library),
  });
  return { playlist, entries, plan: planClass(playlist, entries, new Map()) };
}

export const classes = fc
  .tuple(lengths, rules, fc.subarray([...'ABCDEF'], { maxLength: 2 }))
  .map((parts) => aClass(...parts))
  .filter(({ entries }) => entries.some(({ track }) => track));
