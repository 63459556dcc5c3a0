import type { ChoreoLine } from '../../types/release';
import { compactKey } from './identity';

const NEAR_MS = 2000;

/**
 * Which line of corrected notes is which line of the old ones, as pairs of old and new id. Lines keep
 * their order, so the third of four that read "Add" stays the third when its time is mended.
 */
export function matchLines(before: readonly ChoreoLine[], after: readonly ChoreoLine[]): [string, string][] {
  const [oldKeys, newKeys] = [before, after].map((lines) => lines.map((line) => compactKey(line.text)));
  function likeness(from: number, to: number): number {
    const apartMs = Math.abs(before[from].printedMs - after[to].printedMs);
    const sameText = oldKeys[from] === newKeys[to];
    if (!sameText && apartMs > NEAR_MS)
      return before.length === after.length && from === to ? 0.1 : -Infinity;
    return (sameText ? 2 : 0) + (apartMs <= NEAR_MS ? 1.5 : 0) + 1 / (1 + apartMs / 1000);
  }

  const best = Array.from({ length: before.length + 1 }, () => new Float64Array(after.length + 1));
  for (let from = before.length - 1; from >= 0; from--) {
    for (let to = after.length - 1; to >= 0; to--) {
      best[from][to] = Math.max(
        best[from + 1][to],
        best[from][to + 1],
        best[from + 1][to + 1] + likeness(from, to),
      );
    }
  }
  const pairs: [string, string][] = [];
  for (let from = 0, to = 0; from < before.length && to < after.length;) {
    if (best[from][to] === best[from + 1][to + 1] + likeness(from, to))
      pairs.push([before[from++].id, after[to++].id]);
    else if (best[from][to] === best[from + 1][to]) from++;
    else to++;
  }
  return pairs;
}
