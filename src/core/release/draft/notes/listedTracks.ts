import type { ReleaseFormat } from '../../../../types/release';
import { bestOf } from '../../../../utils/collections';
import { sumOf } from '../../../../utils/numbers';
import { codeParts, sameCode } from '../../codes';
import { compactKey } from '../../identity';
import type { NotesFormat } from '../../notes/types';
import type { DraftTrack } from '../types';

/** More than any name scores by the letters that it shares. */
const SAME_NAME = 100;
/** A list of about an hour is the full class. */
const FULL_CLASS_MINUTES = 50;

/** "Track 1" stands for 1A and 1B, and "3/4" for both unless it is a track itself. Where a number comes twice, the name beside it decides. */
function tracksListedAs(
  { code, name }: NotesFormat['items'][number],
  tracks: readonly DraftTrack[],
): DraftTrack[] {
  const key = compactKey(name);
  const likeness = ({ slot, title }: DraftTrack) =>
    sumOf([slot, title].map(compactKey), (own) =>
      own === key ? SAME_NAME : key.includes(own) ? own.length : 0,
    );
  const named = key === '' ? [] : tracks.filter((track) => likeness(track) >= SAME_NAME);
  const coded = tracks.filter((track) => sameCode(track.code, code));
  const numbered = tracks.filter((track) => `${codeParts(track.code)?.number}` === code);
  const best = key === '' ? coded[0] : bestOf(coded, likeness);
  if (best)
    return likeness(best) < SAME_NAME && named.length === 1 && numbered.includes(named[0]) ? named : [best];
  if (code.includes('/') && named.length === 0)
    return code.split('/').flatMap((each) => tracksListedAs({ code: each, name: '' }, tracks));
  const parts = numbered.filter((track) => !/^[E-Z]\d+$/.test(track.code));
  return parts.length > 0 ? parts : named.slice(0, 1);
}

/** Finds the tracks that each format lists. Says in `remarks` what it leaves out. */
export function resolveFormats(
  printed: readonly NotesFormat[],
  tracks: readonly DraftTrack[],
  remarks: string[],
) {
  return printed.flatMap(({ minutes, items }): ReleaseFormat[] => {
    if (minutes !== 45 && minutes !== 30) {
      if (minutes < FULL_CLASS_MINUTES)
        remarks.push(`The ${minutes}-minute format was left out: formats are of 45 or 30 minutes.`);
      return [];
    }
    const ids = items.flatMap((item) => {
      const listed = tracksListedAs(item, tracks);
      if (listed.length === 0)
        remarks.push(
          `The ${minutes}-minute format lists track ${item.code || `“${item.name}”`}, which has no notes.`,
        );
      return listed.map((track) => track.id);
    });
    return ids.length > 0 ? [{ minutes, tracks: [...new Set(ids)] }] : [];
  });
}
