import { searchWords } from '../../../utils/text';
import { codeParts, sameCode } from '../codes';
import { isPlaceholderTitle } from '../fileNames';
import { compactKey } from '../identity';

/** Anything that describes a track: a page of the notes, a file, or a track that is stored. */
interface Description {
  code: string;
  title: string;
  slot?: string;
  durationMs: number | null;
  audio?: { durationMs: number } | null;
}

interface Evidence {
  title: boolean;
  code: boolean;
  length: boolean;
}

/** Printed lengths are whole seconds, and encoders pad. */
const SAME_LENGTH_MS = 2500;
const OTHER_LENGTH_MS = 15_000;
const ENOUGH = 3;

function prepared(description: Description) {
  const title = isPlaceholderTitle(description.title) ? '' : description.title;
  const words = new Set(searchWords(title.replace(/[^\p{L}\p{N}\p{M}'’]/gu, ' ')));
  const durationMs = description.durationMs ?? description.audio?.durationMs ?? NaN;
  return {
    code: description.code,
    durationMs,
    key: compactKey(title),
    slotKey: compactKey(description.slot ?? ''),
    words,
  };
}
type Prepared = ReturnType<typeof prepared>;

function titleScore(a: Prepared, b: Prepared): number {
  // A heading in plain text may be the song and not the slot.
  const [first, second] = [a.key || a.slotKey, b.key || b.slotKey];
  if (first === '' || second === '') return 0;
  if (first === second) return 7;
  if (Math.min(first.length, second.length) >= 4 && (first.includes(second) || second.includes(first)))
    return 4;
  if (a.key === '' || b.key === '') return 0;
  const shared = [...a.words].filter((word) => b.words.has(word)).length;
  return shared * 2 > Math.max(a.words.size, b.words.size) ? 3 : -1;
}

function compare(a: Prepared, b: Prepared): { score: number; evidence: Evidence } {
  const title = titleScore(a, b);
  const code = sameCode(a.code, b.code);
  const sameNumber = a.code !== '' && codeParts(a.code)?.number === codeParts(b.code)?.number;
  const apartMs = Math.abs(a.durationMs - b.durationMs);
  const length = apartMs <= SAME_LENGTH_MS;
  const lengthScore = length ? 3.5 - apartMs / SAME_LENGTH_MS / 2 : apartMs > OTHER_LENGTH_MS ? -3 : 0;
  const slot = a.slotKey !== '' && a.slotKey === b.slotKey ? 1 : 0;
  return {
    score: title + (code ? 3 : sameNumber ? 1 : 0) + lengthScore + slot,
    evidence: { title: title > 0, code, length },
  };
}

/** Pairs two lists by title, code and length, surest first. What has too little in common stays single. */
function pairByEvidence<A extends Description, B extends Description>(
  lefts: readonly A[],
  rights: readonly B[],
): Map<A, { partner: B; evidence: Evidence }> {
  const others = rights.map(prepared);
  const candidates = lefts.map(prepared).flatMap((left, from) =>
    others.flatMap((right, to) => {
      const { score, evidence } = compare(left, right);
      return score >= ENOUGH ? { from, to, score, evidence } : [];
    }),
  );
  candidates.sort((a, b) => b.score - a.score || Math.abs(a.from - a.to) - Math.abs(b.from - b.to));

  const pairs = new Map<A, { partner: B; evidence: Evidence }>();
  const taken = new Set<number>();
  for (const { from, to, evidence } of candidates) {
    if (pairs.has(lefts[from]) || taken.has(to)) continue;
    pairs.set(lefts[from], { partner: rights[to], evidence });
    taken.add(to);
  }
  return pairs;
}

/** The last resort, for as many files as tracks when nothing else connects or contradicts them. */
function pairInOrder<A extends Description, B extends Description>(
  lefts: readonly A[],
  rights: readonly B[],
): Map<A, { partner: B; evidence: Evidence }> {
  const fits = (left: A, index: number) =>
    (left.code === '' || rights[index].code === '') &&
    compare(prepared(left), prepared(rights[index])).score >= 0;
  if (lefts.length !== rights.length || !lefts.every(fits)) return new Map();
  const evidence = { title: false, code: false, length: false };
  return new Map(lefts.map((left, index) => [left, { partner: rights[index], evidence }]));
}

export function pairUp<A extends Description, B extends Description>(
  lefts: readonly A[],
  rights: readonly B[],
) {
  const pairs = pairByEvidence(lefts, rights);
  return pairs.size > 0 ? pairs : pairInOrder(lefts, rights);
}

export function doubtAbout({ title, code, length }: Evidence): string | null {
  if (title || (code && length)) return null;
  return `Matched by ${code ? 'number' : length ? 'length' : 'order'} alone`;
}
