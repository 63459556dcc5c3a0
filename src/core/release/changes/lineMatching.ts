import type { ChoreoLine, ReleaseTrack } from '../../../types/release';
import { alignInOrder, groupsOf } from '../../../utils/collections';
import { compactKey } from '../identity';

const NEAR_MS = 2000;

type Pair = [before: ChoreoLine, after: ChoreoLine];

/** Lines keep their order, so the third of four that read "Add" stays the third when its time is mended. */
function inOneTrack(before: readonly ChoreoLine[], after: readonly ChoreoLine[]): Pair[] {
  if (before.length === after.length && before.every(({ id }, index) => id === after[index].id))
    return before.map((line, index) => [line, after[index]]);
  const [oldKeys, newKeys] = [before, after].map((lines) => lines.map((line) => compactKey(line.text)));
  return alignInOrder(before.length, after.length, (from, to) => {
    const apartMs = Math.abs(before[from].printedMs - after[to].printedMs);
    const sameText = oldKeys[from] === newKeys[to];
    if (!sameText && apartMs > NEAR_MS)
      return before.length === after.length && from === to ? 0.1 : -Infinity;
    return (sameText ? 2 : 0) + (apartMs <= NEAR_MS ? 1.5 : 0) + 1 / (1 + apartMs / 1000);
  }).map(([from, to]) => [before[from], after[to]]);
}

/** Surest first. */
const KEYS = [
  (line: ChoreoLine) => `${line.printedMs} ${compactKey(line.text)}`,
  (line: ChoreoLine) => compactKey(line.text),
  (line: ChoreoLine) => `${line.printedMs} ${compactKey(line.text).slice(0, 3)}`,
];

/**
 * Which line of corrected notes is which line of the old ones, as pairs of old and new id. A line that has left its
 * track is looked for in the others, since notes that were read as one track may now be read as several.
 */
export function matchLines(
  tracks: readonly ReleaseTrack[],
  earlier: ReadonlyMap<string, ReleaseTrack>,
  before: readonly ReleaseTrack[],
): [string, string][] {
  const pairs = tracks.flatMap(({ id, lines }) => inOneTrack(earlier.get(id)?.lines ?? [], lines));
  for (const keyOf of KEYS) {
    const [olds, news] = [before, tracks].map((side, index) => {
      const paired = new Set(pairs.map((pair) => pair[index].id));
      return side.flatMap(({ lines }) => lines.filter((line) => !paired.has(line.id)));
    });
    if (olds.length === 0) break;
    const waiting = new Map(groupsOf(olds, keyOf).map((lines) => [keyOf(lines[0]), lines.reverse()]));
    for (const line of news) {
      const old = waiting.get(keyOf(line))?.pop();
      if (old) pairs.push([old, line]);
    }
  }
  return pairs.map(([old, line]) => [old.id, line.id]);
}
