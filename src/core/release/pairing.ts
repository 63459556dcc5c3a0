import { alignInOrder } from '../../utils/collections';
import { searchKey } from '../../utils/text';
import { codeKey, codeParts } from './codes';
import { isPlaceholderTitle } from './files/trackName';
import { compactKey, plainKey } from './identity';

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
export const PRINTED_SLACK_MS = 2500;
const OTHER_LENGTH_MS = 15_000;
const ENOUGH = 3;
/** More than an equal code scores, and less than an equal title. */
const IN_ORDER = 3.6;

function prepared(description: Description) {
  const title = isPlaceholderTitle(description.title) ? '' : description.title;
  const words = new Set(searchKey(title.replace(/[^\p{L}\p{N}\p{M}'’]/gu, ' ')).match(/\S+/g));
  const durationMs = description.durationMs ?? description.audio?.durationMs ?? NaN;
  return {
    code: codeKey(description.code),
    number: codeParts(description.code)?.number ?? NaN,
    durationMs,
    key: compactKey(title),
    plainKey: plainKey(title),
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
  if (first === b.slotKey || second === a.slotKey || (a.plainKey !== '' && a.plainKey === b.plainKey))
    return 4;
  if (Math.min(first.length, second.length) >= 4 && (first.includes(second) || second.includes(first)))
    return 4;
  if (a.key === '' || b.key === '') return 0;
  const shared = [...a.words].filter((word) => b.words.has(word)).length;
  return shared * 2 > Math.max(a.words.size, b.words.size) ? 3 : -1;
}

function compare(a: Prepared, b: Prepared): { score: number; evidence: Evidence } {
  const title = titleScore(a, b);
  const code = a.code !== '' && a.code === b.code;
  const apartMs = Math.abs(a.durationMs - b.durationMs);
  const length = apartMs <= PRINTED_SLACK_MS;
  const lengthScore = length ? 3.5 - apartMs / PRINTED_SLACK_MS / 2 : apartMs > OTHER_LENGTH_MS ? -3 : 0;
  const slot = a.slotKey !== '' && a.slotKey === b.slotKey ? 1 : 0;
  return {
    score: title + (code ? 3 : a.number === b.number ? 1 : 0) + lengthScore + slot,
    evidence: { title: title > 0, code, length },
  };
}

/**
 * A disc counts 1A and 1B as 1 and 2, so its numbers run ahead of the notes'. Where the lengths fit better in order
 * than by number, this gives for each left the right that order makes its partner.
 */
function partnersInOrder(lefts: Prepared[], rights: Prepared[], compared: ReturnType<typeof compare>[][]) {
  const inOrder = alignInOrder(lefts.length, rights.length, (from, to) => {
    const apartMs = Math.abs(lefts[from].durationMs - rights[to].durationMs);
    const hasNoTitle = lefts[from].key === '' || rights[to].key === '';
    if (apartMs <= PRINTED_SLACK_MS && hasNoTitle) return 10 - apartMs / PRINTED_SLACK_MS;
    const isCounted = lefts.length === rights.length && from === to && rights[to].code === `${to + 1}`;
    return Number.isNaN(apartMs) && isCounted && rights[to].key === '' && lefts[0].number === 1
      ? 1
      : -Infinity;
  });
  const byNumber = compared.filter((row, from) =>
    row.some(({ evidence }) => evidence.code && (evidence.length || Number.isNaN(lefts[from].durationMs))),
  );
  const hasParts = lefts.some(({ code }) => /[A-Z]/.test(code));
  const isSure = inOrder.length > 1 && (hasParts || lefts.every(({ durationMs }) => durationMs > 0));
  return new Map(isSure && inOrder.length > byNumber.length ? inOrder : []);
}

/** Pairs two lists by title, code and length, surest first. What has too little in common stays single. */
function pairByEvidence<A extends Description, B extends Description>(
  lefts: readonly A[],
  rights: readonly B[],
): Map<A, { partner: B; evidence: Evidence }> {
  const [ones, others] = [lefts.map(prepared), rights.map(prepared)];
  const compared = ones.map((left) => others.map((right) => compare(left, right)));
  const inOrder = partnersInOrder(ones, others, compared);
  const candidates = compared.flatMap((row, from) =>
    row.flatMap(({ score: own, evidence }, to) => {
      const score = own + (inOrder.get(from) === to ? IN_ORDER : 0);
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
