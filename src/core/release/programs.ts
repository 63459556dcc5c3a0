import type { ReleaseName } from '../../types/release';
import { groupsOf } from '../../utils/collections';
import { naturalOrder } from '../../utils/text';
import { compactKey } from './identity';

const MARK_LETTERS = 5;
/** Programs that begin with this many of the same letters are told apart by what follows. */
const FAMILY_LETTERS = 3;

// "Q1 2027" comes after "Q4 2026", so the largest number decides first.
const largestIn = (text: string) => Math.max(-1, ...(text.match(/\d+/g) ?? []).map(Number));

/** By number. Those with only a name come last. */
const newestFirst = (a: ReleaseName, b: ReleaseName) =>
  largestIn(b.number) - largestIn(a.number) || naturalOrder(b.number, a.number);

/** Programs in order of name, each with its newest release first. */
export const byProgram = <R extends ReleaseName>(releases: Iterable<R>): R[][] =>
  groupsOf([...releases], ({ program }) => compactKey(program))
    .map((group) => group.sort(newestFirst))
    .sort(([a], [b]) => naturalOrder(a.program, b.program));

/** A few letters that tell a program from the others: "BP" and "BC" for BODYPUMP beside BODYCOMBAT. */
export function programMark(program: string, programs: Iterable<string>): string {
  const letters = [...compactKey(program)];
  const forks = [...programs]
    .map((other) => [...compactKey(other)])
    .map((other) => letters.findIndex((letter, index) => letter !== other[index]))
    .filter((index) => index >= FAMILY_LETTERS);
  const isShortened = letters.length > MARK_LETTERS && forks.length > 0;
  const kept = isShortened ? letters.filter((_, index) => index === 0 || forks.includes(index)) : letters;
  return kept.slice(0, MARK_LETTERS).join('').toUpperCase();
}
