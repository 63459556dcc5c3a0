import { LIMITS } from '../../../../types/limits';
import type { PrintedLine } from '../../../../types/release';
import { EIGHTS_ANYWHERE, isCounts } from '../patterns';
import { fontOfWords, joinedLines } from '../rows';
import type { ActionRow, Entry, FlowRow, Timed } from '../types';
import { fieldsOf, readAction, readMoves } from './moves';
import { LEADING_PART, MARKED_AS_MUSIC, PART_AS_LABEL, startsWithPart } from './parts';

/** What a booklet prints between the counts and the move, such as "/ B /". */
const SEQUENCE_LETTER = /^[\s/]+[A-H]\d?[\s/]/;

function readMusic(music: string): { part: string; cues: string[] } {
  const text = music.replace(/^[\s/]+/, '');
  const [known] = LEADING_PART.exec(text) ?? [];
  if (known) return { part: known, cues: fieldsOf(text.slice(known.length)) };
  const fields = fieldsOf(text);
  const hasPart = /^\S{1,8}( \S{1,2})?$/.test(fields[0] ?? '') && (fields.length > 1 || text.endsWith('/'));
  return hasPart ? { part: fields[0], cues: fields.slice(1) } : { part: '', cues: fields };
}

export function readEntry(printedMs: number, { music, actions, asides = [] }: Entry): PrintedLine {
  const { part, cues } = readMusic(music);
  const { moves, details } = readMoves(actions);
  const joined = (field: 'words' | 'counts' | 'reps') =>
    moves
      .map((move) => move[field])
      .filter(Boolean)
      .join(' + ')
      .slice(0, LIMITS.noteLength);
  const text = joined('words') || cues.pop() || part || actions.map((row) => row.text).join(' ');
  return {
    printedMs,
    text,
    part,
    cue: cues.join(' '),
    counts: joined('counts'),
    reps: joined('reps'),
    detail: joinedLines(...details, ...asides),
  };
}

/** An entry that is not in a table: what follows the time, and the rows that run on under it. */
export function runOnEntry(head: string, following: ActionRow[]): Entry {
  const [label, part] = PART_AS_LABEL.exec(head) ?? [];
  if (label) {
    const unlabelled = runOnEntry(head.slice(label.length), following);
    return { ...unlabelled, music: `${part}\t${unlabelled.music}` };
  }
  const entry = (music: string, ...texts: string[]) => ({
    music,
    actions: [...texts.map((text) => ({ text })), ...following],
  });
  const counts = EIGHTS_ANYWHERE.exec(head);
  if (counts && counts.index > 0) {
    const before = head.slice(0, counts.index).replace(/(?::| [–—-]) $/, ' ');
    const after = head.slice(counts.index + counts[0].length);
    const partFirst = startsWithPart(before) && /\p{L}{3}/u.test(readAction({ text: after }).words);
    if (partFirst || MARKED_AS_MUSIC.test(before) || SEQUENCE_LETTER.test(after)) {
      return entry(before.replace(/\($/, ''), counts[0] + after.replace(/^\)?(?::| [–—-](?= ))?/, ''));
    }
    const move = before.replace(/[\s(,–-]{1,5}$/, '');
    return entry('', `${counts[0]}\t${move}`, after.replace(/^[\s),–-]+/, ''));
  }
  const firstMove = counts ? -1 : following.slice(0, 3).findIndex(isCounts);
  if (firstMove < 0 && !MARKED_AS_MUSIC.test(head)) return entry('', head);
  const cueRows = following.slice(0, Math.max(0, firstMove));
  return {
    music: [head, ...cueRows.map((row) => row.text)].join(' '),
    actions: following.slice(cueRows.length),
  };
}

/** A line of a crib that gives no times. Any word or two before a colon is the part of the song. */
export function untimedLine(text: string): PrintedLine {
  const [, part = '', move = text] = /^(\p{L}[\p{L}-]*(?: \d)?): (.+)$/u.exec(text) ?? [];
  const line = readEntry(0, runOnEntry(move, []));
  return { ...line, part: part || line.part, untimed: true };
}

export function timedLine({ ms, endMs = 0, rest, entry }: Timed, following: readonly FlowRow[]): PrintedLine {
  const actions = following.map(({ text, cells, afresh }) => ({
    text,
    afresh,
    startFont: cells[0].font,
    font: fontOfWords(cells),
  }));
  const line = readEntry(ms, entry ?? runOnEntry(rest, actions));
  return endMs > ms && !line.counts ? { ...line, counts: `${Math.round((endMs - ms) / 1000)}s` } : line;
}
