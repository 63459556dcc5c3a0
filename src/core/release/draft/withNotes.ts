import type { ReleaseFormat } from '../../../types/release';
import { newId } from '../../../utils/ids';
import { codeParts, sameCode } from '../codes';
import { bestOf } from '../collections';
import { readTrackName, stemOf } from '../fileNames';
import { compactKey } from '../identity';
import type { NotesFormat, NotesTrack } from '../notes/types';
import { doubtAbout, pairUp } from './pairing';
import type { DraftTrack, FoundNotes, ReleaseDraft } from './types';

/** Notes for a single track may say which only in their file's name. */
function tracksIn({ notes, file }: FoundNotes): NotesTrack[] {
  const [only] = notes.tracks;
  if (notes.tracks.length !== 1 || only.code !== '') return notes.tracks;
  const { code, title } = readTrackName(stemOf(file.name));
  return [{ ...only, code, slot: only.slot || title }];
}

/** "Track 1" stands for 1A and 1B; where a number comes twice, the name beside it decides. */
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
export function withNotes(draft: ReleaseDraft, found: FoundNotes): ReleaseDraft {
  const printed = tracksIn(found);
  const pairs = pairUp(printed, draft.tracks);
  const noted = printed.map((track): DraftTrack => {
    const pair = pairs.get(track);
    if (!pair) return { ...track, id: newId(), extra: false, audio: null, doubt: null };
    const { partner: known, evidence } = pair;
    return {
      ...known,
      ...track,
      code: track.code || known.code,
      title: track.title || known.title,
      artist: track.artist || known.artist,
      durationMs: track.durationMs ?? known.durationMs,
      weight: track.weight || known.weight,
      lines: track.lines.length > 0 ? track.lines : known.lines,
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

  const remarks = found.notes.remarks.map((remark) => `${found.file.name}: ${remark}`);
  if ([...pairs.values()].some(({ partner }) => partner.lines.length > 0)) {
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
