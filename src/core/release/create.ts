import type { ChoreoLine, PrintedLine, ReleaseTrack } from '../../types/release';
import { derivedId } from '../../utils/ids';
import { compactKey } from './identity';

export const NOT_PLACED = {
  videoStartMs: null,
  videoRate: 1,
  videoSpans: [],
  likelyStartMs: null,
} satisfies Partial<ReleaseTrack>;

export const NOT_CUT = { cutFrom: null, hasCoachVoice: false, missedMs: 0 };

/** Gives equal things different ids by counting them. */
function idMaker(ownerId: string) {
  const seen = new Map<string, number>();
  return (...parts: (string | number)[]): string => {
    const key = parts.join('\n');
    const before = seen.get(key) ?? 0;
    seen.set(key, before + 1);
    return derivedId(ownerId, ...parts, before);
  };
}

/** A renumbered track never takes the id of another `stored` track, since the user's work on that one hangs on it. */
export function trackIdMaker(releaseId: string, stored: readonly ReleaseTrack[] = []) {
  const nextId = idMaker(releaseId);
  return function idOf({ code, title }: Pick<ReleaseTrack, 'code' | 'title'>, was?: ReleaseTrack): string {
    if (was?.code === code && compactKey(was.title) === compactKey(title)) return was.id;
    const id = nextId(code, compactKey(title));
    return stored.some((track) => track.id === id) ? idOf({ code, title }) : id;
  };
}

export const newReleaseTrack = (
  releaseId: string,
  fields: Pick<ReleaseTrack, 'code' | 'title'> & Partial<ReleaseTrack>,
): ReleaseTrack => ({
  id: trackIdMaker(releaseId)(fields),
  trackId: null,
  slot: '',
  artist: '',
  durationMs: null,
  printedLengthMs: null,
  weight: '',
  focus: '',
  extra: false,
  ...NOT_CUT,
  ...NOT_PLACED,
  lines: [],
  ...fields,
});

export function newLines(trackId: string, printed: readonly PrintedLine[]): ChoreoLine[] {
  const idOf = idMaker(trackId);
  return printed.map((line) => ({
    startMs: line.printedMs,
    resyncMs: null,
    ...line,
    id: idOf(line.printedMs, compactKey(line.text)),
  }));
}
