/** In order of first appearance. */
export function groupsOf<T>(items: readonly T[], keyOf: (item: T) => string): T[][] {
  const groups = new Map<string, T[]>();
  for (const item of items) {
    const key = keyOf(item);
    if (!groups.get(key)?.push(item)) groups.set(key, [item]);
  }
  return [...groups.values()];
}

/** Neighbours that belong together, where `joins` says whether an item goes on the run before it. */
export function runsOf<T>(items: readonly T[], joins: (item: T, run: readonly T[]) => boolean): T[][] {
  const runs: T[][] = [];
  for (const item of items) {
    const run = runs.at(-1);
    if (run && joins(item, run)) run.push(item);
    else runs.push([item]);
  }
  return runs;
}

/** The first of those that score highest. */
export function bestOf<T>(items: readonly T[], scoreOf: (item: T) => number): T | undefined {
  let best: { item: T; score: number } | undefined;
  for (const item of items) {
    const score = scoreOf(item);
    if (!best || score > best.score) best = { item, score };
  }
  return best?.item;
}

export const mostCommon = <T>(items: readonly T[], keyOf: (item: T) => string): T | undefined =>
  bestOf(groupsOf(items, keyOf), (group) => group.length)?.[0];

/** The pairs of indexes, rising on both sides, whose likenesses add up to most. */
export function alignInOrder(
  lefts: number,
  rights: number,
  likeness: (from: number, to: number) => number,
): [number, number][] {
  const best = Array.from({ length: lefts + 1 }, () => new Float64Array(rights + 1));
  for (let from = lefts - 1; from >= 0; from--) {
    for (let to = rights - 1; to >= 0; to--) {
      best[from][to] = Math.max(
        best[from + 1][to],
        best[from][to + 1],
        best[from + 1][to + 1] + likeness(from, to),
      );
    }
  }
  const pairs: [number, number][] = [];
  for (let from = 0, to = 0; from < lefts && to < rights;) {
    if (best[from][to] === best[from + 1][to + 1] + likeness(from, to)) pairs.push([from++, to++]);
    else if (best[from][to] === best[from + 1][to]) from++;
    else to++;
  }
  return pairs;
}
