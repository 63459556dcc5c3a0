import type { PrintedLine } from '../../../types/release';
import { LIMITS } from '../../../types/limits';
import { AMOUNT, EIGHTS_ANYWHERE, LEADING_COUNTS } from './patterns';
import type { Entry } from './types';

const PARTS = String.raw`intro|outro|instr(?:umental)?|v(?:erse)?|pc|qc|c(?:horus)?|pre-?chorus|br(?:idge)?|b[ -]?up|ref(?:rain)?|rep`;
const LEADING_PART = new RegExp(String.raw`^(?:${PARTS})(?: ?\d)?(?=$|[\s/])`, 'i');
const MARKED_AS_MUSIC = new RegExp(String.raw`^(?:(?:${PARTS})(?: ?\d)?(?:\s?/|\t)|/)`, 'i');

/** A slash inside "2/2 Squat" or "L/R" is no separator. */
const SEPARATOR = /\t|(?:^| )\/|\/(?= |\t|$)/;
const SEQUENCE_LETTER = /^[A-Z][\d¹²³]?$/;
const LETTER_FIRST = /^[A-H][\d¹²³]? (?=\S)/;
const REPS_FIRST = new RegExp(`^(${AMOUNT})[x×] `);
const REPS_LAST = new RegExp(`(?:^| )(?:(${AMOUNT}) ?(?:[x×]|reps?)|[x×](${AMOUNT}))$`, 'i');
const CTS_LAST = new RegExp(`(?:^| )${AMOUNT} ?cts?$`, 'i');
const BARE_NUMBER = new RegExp(`^${AMOUNT}$`);

const fieldsOf = (text: string) =>
  text
    .split(SEPARATOR)
    .map((field) => field.trim())
    .filter(Boolean);

interface Action {
  counts: string;
  reps: string;
  words: string;
  /** Its cts or reps follow the words, so the move ends here. */
  closed: boolean;
}

function readAction(text: string): Action {
  const [counts = ''] = LEADING_COUNTS.exec(text) ?? [];
  const fields = fieldsOf(text.slice(counts.length));
  if (SEQUENCE_LETTER.test(fields[0] ?? '') && (counts || fields.length > 1)) fields.shift();
  else if (counts && fields.length > 0) fields[0] = fields[0].replace(LETTER_FIRST, '');

  const numbers = fields.filter((field) => BARE_NUMBER.test(field));
  let reps = numbers[1] ?? '';
  let closed = false;
  const words = fields
    .filter((field) => !BARE_NUMBER.test(field))
    .map((field) => {
      const [first, last] = [REPS_FIRST.exec(field), REPS_LAST.exec(field)];
      reps = last?.[1] ?? last?.[2] ?? reps;
      const rest = field.replace(REPS_LAST, '').replace(CTS_LAST, '');
      closed ||= rest !== field;
      // "3x Pulse" with reps of its own is the name of a move.
      if (!first || fields.some((other) => REPS_LAST.test(other))) return rest;
      reps = first[1];
      return rest.slice(first[0].length);
    });
  return {
    counts: counts.replace(/ /g, '').replace(/[X×]/, 'x').replace(/sec.*/i, 's'),
    reps: reps && `${reps}x`,
    words: words.filter(Boolean).join(' / '),
    closed,
  };
}

function readMusic(music: string): { part: string; cues: string[] } {
  const text = music.replace(/^[\s/]+/, '');
  const [known] = LEADING_PART.exec(text) ?? [];
  if (known) return { part: known, cues: fieldsOf(text.slice(known.length)) };
  const fields = fieldsOf(text);
  const hasPart = /^\S{1,8}( \S{1,2})?$/.test(fields[0] ?? '') && (fields.length > 1 || text.endsWith('/'));
  return hasPart ? { part: fields[0], cues: fields.slice(1) } : { part: '', cues: fields };
}

/** Each row with counts starts a move. The rows after it finish its name or are detail. */
function readMoves(actions: Action[]): { moves: Action[]; details: string[] } {
  const moves: Action[] = [];
  const details: string[] = [];
  actions.forEach((action, index) => {
    const move = moves.at(-1);
    const closesSoon = action.closed || (actions[index + 1]?.closed && !actions[index + 1].counts);
    if (!move || (action.counts && move.counts)) {
      moves.push({ ...action });
    } else if (!move.words || !action.words || (move.counts && !move.closed && !move.reps && closesSoon)) {
      move.words = `${move.words} ${action.words}`.trim();
      move.counts ||= action.counts;
      move.reps ||= action.reps;
      move.closed ||= action.closed;
    } else if (action.counts) {
      Object.assign(move, { counts: action.counts, reps: move.reps || action.reps, closed: true });
      details.push(action.words);
    } else {
      details.push(`${action.words} ${action.reps}`.trim());
    }
  });
  return { moves, details: details.filter(Boolean) };
}

export function readEntry(printedMs: number, { music, actions, asides = [] }: Entry): PrintedLine {
  const { part, cues } = readMusic(music);
  const { moves, details } = readMoves(actions.map(readAction));
  const joined = (field: 'words' | 'counts' | 'reps') =>
    moves
      .map((move) => move[field])
      .filter(Boolean)
      .join(' + ')
      .slice(0, LIMITS.noteLength);
  const text = joined('words') || cues.pop() || part || actions.join(' ');
  return {
    printedMs,
    text,
    part,
    cue: cues.join(' '),
    counts: joined('counts'),
    reps: joined('reps'),
    detail: [...details, ...asides].join('\n').slice(0, LIMITS.noteLength),
  };
}

/** An entry that is not in a table: what follows the time, and the rows that run on under it. */
export function runOnEntry(head: string, following: string[]): Entry {
  const counts = EIGHTS_ANYWHERE.exec(head);
  if (counts && counts.index > 0) {
    const [before, after] = [head.slice(0, counts.index), head.slice(counts.index + counts[0].length)];
    const partFirst = LEADING_PART.test(before) && /\p{L}{3}/u.test(readAction(after).words);
    if (partFirst || MARKED_AS_MUSIC.test(before) || /^[\s/]+[A-H]\d?[\s/]/.test(after)) {
      return { music: before, actions: [counts[0] + after, ...following] };
    }
    const move = before.replace(/[\s(,–-]+$/, '');
    return { music: '', actions: [`${counts[0]}\t${move}`, after.replace(/^[\s),–-]+/, ''), ...following] };
  }
  const firstMove = counts ? -1 : following.slice(0, 3).findIndex((text) => LEADING_COUNTS.test(text));
  if (firstMove < 0 && !MARKED_AS_MUSIC.test(head)) return { music: '', actions: [head, ...following] };
  const cueRows = Math.max(0, firstMove);
  return { music: [head, ...following.slice(0, cueRows)].join(' '), actions: following.slice(cueRows) };
}
