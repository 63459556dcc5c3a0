import type { PrintedLine } from '../../types/release';
import { alignInOrder } from '../../utils/collections';
import { searchKey } from '../../utils/text';
import { codeKey, codeParts } from './codes';
import { isPlaceholderTitle } from './files/trackName';
import { abbreviates, compactKey, plainKey } from './identity';

/** Anything that describes a track: a page of the notes, a file, or a track that is stored. */
interface Description {
  code: string;
  title: string;
  slot?: string;
  durationMs: number | null;
  audio?: { durationMs: number } | null;
  lines?: readonly PrintedLine[];
}

/** What two descriptions agree on. */
interface Evidence {
  title: boolean;
  code: boolean;
  length: boolean;
  moves: boolean;
}

type Pairs<A, B> = Map<A, { partner: B; evidence: Evidence }>;

/** Printed lengths are whole seconds, and encoders pad. */
export const PRINTED_SLACK_MS = 2500;
const OTHER_LENGTH_MS = 15_000;
const LINES_COMPARED = 20;

const SCORES = {
  sameTitle: 7,
  nearlySameTitle: 4,
  inOrder: 3.6,
  sameMoves: 3.5,
  sameLength: 3.5,
  sameCode: 3,
  mostWordsOfTitle: 3,
  sameNumber: 1,
  sameSlot: 1,
  otherTitle: -1,
  otherLength: -3,
};
const ENOUGH = 3;

function keysOf({ code, slot = '', lines = [], ...description }: Description) {
  const title = isPlaceholderTitle(description.title) ? '' : description.title;
  return {
    code: codeKey(code),
    number: codeParts(code)?.number ?? NaN,
    durationMs: description.durationMs ?? description.audio?.durationMs ?? NaN,
    title: compactKey(title),
    plainTitle: plainKey(title),
    slot: compactKey(slot),
    words: [...new Set(searchKey((title || slot).replace(/[^\p{L}\p{N}\p{M}'’]/gu, ' ')).match(/\S+/g))],
    moves: new Set(lines.slice(0, LINES_COMPARED).map(({ printedMs, text }) => `${printedMs} ${text}`)),
  };
}
type Keys = ReturnType<typeof keysOf>;

const isSameWord = (a: string, b: string) =>
  a === b || (a[0] === b[0] && a.length > 1 && !/\d/.test(a) && abbreviates(a, b));

function titleScore(a: Keys, b: Keys): number {
  // A heading in plain text may be the song and not the slot.
  const [first, second] = [a.title || a.slot, b.title || b.slot];
  if (first === '' || second === '') return 0;
  if (first === second) return SCORES.sameTitle;
  const isOtherMix = a.plainTitle !== '' && a.plainTitle === b.plainTitle;
  const isWithin =
    Math.min(first.length, second.length) >= 4 && (first.includes(second) || second.includes(first));
  if (first === b.slot || second === a.slot || isOtherMix || isWithin) return SCORES.nearlySameTitle;
  if (b.title === '') return 0;
  const shared = a.words.filter((word) => b.words.some((other) => isSameWord(word, other))).length;
  if (shared * 2 > Math.max(a.words.length, b.words.length)) return SCORES.mostWordsOfTitle;
  return a.title === '' ? 0 : SCORES.otherTitle;
}

function haveSameMoves({ moves: one }: Keys, { moves: other }: Keys): boolean {
  const shared = other.size > 1 ? [...one].filter((move) => other.has(move)).length : 0;
  return shared * 2 > Math.max(one.size, other.size);
}

function compare(a: Keys, b: Keys, byMoves = false): { score: number; evidence: Evidence } {
  const title = titleScore(a, b);
  const code = a.code !== '' && a.code === b.code;
  const apartMs = Math.abs(a.durationMs - b.durationMs);
  const length = apartMs <= PRINTED_SLACK_MS;
  const moves = byMoves && haveSameMoves(a, b);

  let score = title;
  if (code) score += SCORES.sameCode;
  else if (a.number === b.number) score += SCORES.sameNumber;
  if (length) score += SCORES.sameLength - apartMs / PRINTED_SLACK_MS / 2;
  else if (apartMs > OTHER_LENGTH_MS) score += SCORES.otherLength;
  if (a.slot !== '' && a.slot === b.slot) score += SCORES.sameSlot;
  if (moves) score += SCORES.sameMoves;
  return { score, evidence: { title: title > 0, code, length, moves } };
}

/**
 * A disc counts 1A and 1B as 1 and 2, so its numbers run ahead of the notes'. Where the lengths fit better in order
 * than by number, this gives for each left the right that order makes its partner.
 */
function partnersInOrder(lefts: Keys[], rights: Keys[], compared: ReturnType<typeof compare>[][]) {
  const inOrder = alignInOrder(lefts.length, rights.length, (from, to) => {
    const apartMs = Math.abs(lefts[from].durationMs - rights[to].durationMs);
    const hasNoTitle = lefts[from].title === '' || rights[to].title === '';
    if (apartMs <= PRINTED_SLACK_MS && hasNoTitle) return 10 - apartMs / PRINTED_SLACK_MS;
    const isCounted = lefts.length === rights.length && from === to && rights[to].code === `${to + 1}`;
    return Number.isNaN(apartMs) && isCounted && rights[to].title === '' && lefts[0].number === 1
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

/** Surest first. What has too little in common stays single. */
function pairByEvidence(lefts: Keys[], rights: Keys[]): Pairs<number, number> {
  // Notes for a single track renumber nothing, and may well repeat another track's moves.
  const compared = lefts.map((left) => rights.map((right) => compare(left, right, lefts.length > 1)));
  const inOrder = partnersInOrder(lefts, rights, compared);
  const candidates = compared.flatMap((row, from) =>
    row.flatMap(({ score: own, evidence }, to) => {
      const score = own + (inOrder.get(from) === to ? SCORES.inOrder : 0);
      return score >= ENOUGH ? { from, to, score, evidence } : [];
    }),
  );
  candidates.sort((a, b) => b.score - a.score || Math.abs(a.from - a.to) - Math.abs(b.from - b.to));

  const pairs: Pairs<number, number> = new Map();
  const taken = new Set<number>();
  for (const { from, to, evidence } of candidates) {
    if (pairs.has(from) || taken.has(to)) continue;
    pairs.set(from, { partner: to, evidence });
    taken.add(to);
  }
  return pairs;
}

/** The last resort, for as many files as tracks when nothing else connects or contradicts them. */
function pairInOrder(lefts: Keys[], rights: Keys[]): Pairs<number, number> {
  const fits = (left: Keys, index: number) =>
    (left.code === '' || rights[index].code === '') && compare(left, rights[index]).score >= 0;
  if (lefts.length !== rights.length || !lefts.every(fits)) return new Map();
  const evidence = { title: false, code: false, length: false, moves: false };
  return new Map(lefts.map((_, index) => [index, { partner: index, evidence }]));
}

/** Finds which of `rights` describes the same track as each of `lefts`. */
export function pairUp<A extends Description, B extends Description>(
  lefts: readonly A[],
  rights: readonly B[],
): Pairs<A, B> {
  const keys = [lefts.map(keysOf), rights.map(keysOf)] as const;
  const byEvidence = pairByEvidence(...keys);
  const pairs = [...(byEvidence.size > 0 ? byEvidence : pairInOrder(...keys))];
  return new Map(
    pairs.map(([from, { partner, evidence }]) => [lefts[from], { partner: rights[partner], evidence }]),
  );
}

export function doubtAbout({ title, code, length, moves }: Evidence): string | null {
  if (title || moves || (code && length)) return null;
  return `Matched by ${code ? 'number' : length ? 'length' : 'order'} alone`;
}
