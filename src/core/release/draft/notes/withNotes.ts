import type { ReleaseFormat } from '../../../../types/release';
import { bestOf } from '../../../../utils/collections';
import { newId } from '../../../../utils/ids';
import { codeParts, sameCode } from '../../codes';
import { compactKey } from '../../identity';
import type { NotesFormat } from '../../notes/types';
import { doubtAbout, pairUp } from '../../pairing';
import type { DraftTrack, FittedTrack, FoundNotes, ReleaseDraft } from '../types';

/** "Track 1" stands for 1A and 1B, and "3/4" for both unless it is a track itself. Where a number comes twice, the name beside it decides. */
function tracksListedAs(
  { code, name }: NotesFormat['items'][number],
  tracks: readonly DraftTrack[],
): DraftTrack[] {
  const key = compactKey(name);
  const likeness = ({ slot, title }: DraftTrack) =>
    [slot, title]
      .map(compactKey)
      .reduce((sum, own) => sum + (own === key ? 100 : key.includes(own) ? own.length : 0), 0);
  const named = key === '' ? [] : tracks.filter((track) => likeness(track) >= 100);
  const coded = tracks.filter((track) => sameCode(track.code, code));
  const numbered = tracks.filter((track) => `${codeParts(track.code)?.number}` === code);
  const best = key === '' ? coded[0] : bestOf(coded, likeness);
  if (best) return likeness(best) < 100 && named.length === 1 && numbered.includes(named[0]) ? named : [best];
  if (code.includes('/') && named.length === 0)
    return code.split('/').flatMap((each) => tracksListedAs({ code: each, name: '' }, tracks));
  const parts = numbered.filter((track) => !/^[E-Z]\d+$/.test(track.code));
  return parts.length > 0 ? parts : named.slice(0, 1);
}

function resolveFormats(printed: readonly NotesFormat[], tracks: readonly DraftTrack[], remarks: string[]) {
  return printed.flatMap(({ minutes, items }): ReleaseFormat[] => {
    if (minutes !== 45 && minutes !== 30) {
      if (minutes < 50)
        remarks.push(`The ${minutes}-minute format was left out: formats are of 45 or 30 minutes.`);
      return [];
    }
    const ids = items.flatMap((item) => {
      const listed = tracksListedAs(item, tracks);
      if (listed.length === 0)
        remarks.push(`The ${minutes}-minute format lists track ${item.code}, which has no notes.`);
      return listed.map((track) => track.id);
    });
    return ids.length > 0 ? [{ minutes, tracks: [...new Set(ids)] }] : [];
  });
}

/** Lays notes over the tracks known so far. A track that the notes do not mention stays as it is. */
export function withNotes(draft: ReleaseDraft, found: FoundNotes, printed: FittedTrack[]): ReleaseDraft {
  const pairs = pairUp(printed, draft.tracks);
  const noted = printed.map((track): DraftTrack => {
    const pair = pairs.get(track);
    if (!pair)
      return { ...track, id: newId(), sources: [track.source], extra: false, audio: null, doubt: null };
    const { partner: known, evidence } = pair;
    // A crib with no times never takes the place of timed lines.
    const isPoorer =
      track.lines.length === 0 || (track.lines[0].untimed && known.lines.some((line) => !line.untimed));
    return {
      ...known,
      ...track,
      sources: [track.source, ...known.sources],
      code: track.code || known.code,
      title: track.title || known.title,
      artist: track.artist || known.artist,
      durationMs: track.durationMs ?? known.durationMs,
      weight: track.weight || known.weight,
      lines: isPoorer ? known.lines : track.lines,
      doubt: known.audio && doubtAbout(evidence),
    };
  });

  const byId = new Map(noted.map((track) => [track.id, track]));
  const tracks = draft.tracks.map((track) => byId.get(track.id) ?? track);
  noted.forEach((track, index) => {
    if (tracks.includes(track)) return;
    const follower = noted.slice(index + 1).find((other) => tracks.includes(other));
    const first = follower ? tracks.indexOf(follower) : tracks.length;
    tracks.splice(index === 0 ? first : tracks.indexOf(noted[index - 1]) + 1, 0, track);
  });
  // An order that the user has seen and saved stays, unless the notes number the tracks differently.
  const renumbered = [...pairs].some(
    ([track, { partner }]) => track.code !== '' && !sameCode(track.code, partner.code),
  );
  const inPrintedOrder = [...noted];
  const ordered = renumbered
    ? tracks.map((track) => (byId.has(track.id) && inPrintedOrder.shift()) || track)
    : tracks;

  const remarks: string[] = [];
  if (
    [...pairs.values()].some(
      ({ partner: { id, lines } }) => lines.length > 0 && byId.get(id)?.lines !== lines,
    )
  ) {
    remarks.push(`${found.file.name} takes the place of earlier notes for the same tracks.`);
  }
  const formats = resolveFormats(found.notes.formats, ordered, remarks);
  return {
    ...draft,
    tracks: ordered,
    formats: formats.length > 0 ? formats : draft.formats,
    remarks: [...draft.remarks, ...remarks],
  };
}
