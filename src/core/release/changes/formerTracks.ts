import type { Playlist } from '../../../types/playlist';
import type { Release, ReleaseTrack } from '../../../types/release';
import { HIGHEST_TRACK_NUMBER } from '../codes';
import { newLines, trackIdMaker } from '../create';
import { entryIdOf } from '../identity';
import { pairUp } from '../pairing';

const USUAL_CODES = Array.from({ length: HIGHEST_TRACK_NUMBER }, (_, index) => index + 1)
  .flatMap((number) => [`${number}`, `${number}A`, `${number}B`])
  .concat('');

/**
 * A release that was deleted, or is only on another device, has left just its class here. A track's id comes from its
 * code and title, so the class's entries show which ids the tracks had before they were renumbered or retitled.
 * Gives each such track under its former ids, by the id that it has now.
 */
export function formerTracks(release: Release, itsClass: Playlist): Map<string, ReleaseTrack> {
  const current = new Map(release.tracks.map((track) => [entryIdOf(itsClass.id, track.id), track]));
  const outdated = itsClass.entries.filter(({ id }) => !current.delete(id));
  const pairs = pairUp(
    [...current.values()],
    outdated.map((entry) => ({ ...entry, code: '' })),
  );

  const former = new Map<string, ReleaseTrack>();
  for (const [track, { partner: entry, evidence }] of pairs) {
    if (!evidence.title && !evidence.length) continue;
    const idWith = (code: string) => trackIdMaker(release.id)({ code, title: entry.title });
    const code = [track.code, ...USUAL_CODES].find(
      (each) => entryIdOf(itsClass.id, idWith(each)) === entry.id,
    );
    if (code === undefined) continue;
    former.set(track.id, { ...track, id: idWith(code), lines: newLines(idWith(code), track.lines) });
  }
  return former;
}
