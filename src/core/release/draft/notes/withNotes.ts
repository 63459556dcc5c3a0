import { newId } from '../../../../utils/ids';
import { sameCode } from '../../codes';
import { hasTimes } from '../../notes/signs';
import { doubtAbout, pairUp } from '../../pairing';
import type { DraftTrack, FittedTrack, FoundNotes, ReleaseDraft } from '../types';
import { resolveFormats } from './listedTracks';

/** Lays notes over the tracks known so far. A track that the notes do not mention stays as it is. */
export function withNotes(draft: ReleaseDraft, found: FoundNotes, printed: FittedTrack[]): ReleaseDraft {
  const pairs = pairUp(printed, draft.tracks);
  const noted = printed.map((track): DraftTrack => {
    const pair = pairs.get(track);
    if (!pair)
      return { ...track, id: newId(), sources: [track.source], extra: false, audio: null, doubt: null };
    const { partner: known, evidence } = pair;
    // A crib with no times never takes the place of timed lines.
    const isPoorer = track.lines.length === 0 || (!hasTimes(track) && hasTimes(known));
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
