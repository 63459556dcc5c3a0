// Bonus, alternative and express tracks, which the full class leaves out.
import { codeParts, sameCode } from '../codes';
import { pathParts } from '../files/fileNames';
import { LONGEST_TRACK_MS } from './notes/classTime';
import type { DraftTrack, ReleaseDraft } from './types';

const EXTRA_WORD = String.raw`bonus|alternatives?|alt|express|[1-4]\d[ -]?min(?:ute)?s?`;
/** The word comes first, or after a number or a mark, so that "Night Express" is none. */
const EXTRA_NAME = new RegExp(String.raw`(?:^|[/([_\d-] ?)(?:${EXTRA_WORD})\b|\b(?:bonus|alternative)$`, 'i');

/** Whether a slot or a folder is for tracks outside the full class. */
export const isExtraName = (text: string): boolean => EXTRA_NAME.test(text);

/** Empty for the folder that the user picked, whose name is the release's. */
const subfolderOf = ({ audio }: DraftTrack) =>
  pathParts(audio?.file?.folder ?? '')
    .slice(1)
    .at(-1) ?? '';

const isCalledExtra = (track: DraftTrack) =>
  track.bonus ||
  [track.slot, subfolderOf(track)].some(isExtraName) ||
  /\bbonus\b/i.test(track.audio?.file?.name ?? '');

/** A track that stands in for another, one that only a short format plays, or a mix of them all. */
function isExtra(track: DraftTrack, { tracks, formats }: ReleaseDraft): boolean {
  const { code, slot, audio } = track;
  if (isCalledExtra(track)) return true;
  if (code === '') return (audio?.durationMs ?? 0) > LONGEST_TRACK_MS;
  if (code.includes('/'))
    return code.split('/').some((one) => tracks.some((other) => sameCode(other.code, one)));
  const parts = codeParts(code);
  if (!parts || parts.prefix > 'E') return false;

  const before = tracks.slice(0, tracks.indexOf(track));
  const twin = before.find((other) => sameCode(other.code, code) || other.code === `${parts.number}`);
  if (!twin) return parts.prefix === 'E' && formats.some((format) => format.tracks.includes(track.id));
  const isLate = before.some((other) => (codeParts(other.code)?.number ?? 0) > parts.number);
  const liesApart = !!audio?.file && !!twin.audio?.file && subfolderOf(twin) !== subfolderOf(track);
  return isLate || liesApart || parts.prefix !== '' || (slot !== '' && twin.slot === slot);
}

/** The user has had their say on a stored track, unless only now do notes tell what it is. */
export function withExtrasMarked(draft: ReleaseDraft, stored: readonly DraftTrack[]): ReleaseDraft {
  const tracks = draft.tracks.map((track) => {
    const was = stored.find(({ id }) => id === track.id);
    const isOpen = !was || (was.lines.length === 0 && track.lines.length > 0 && !was.extra);
    return isOpen ? { ...track, extra: isExtra(track, draft) } : track;
  });
  return tracks.every((track) => track.extra) ? draft : { ...draft, tracks };
}
