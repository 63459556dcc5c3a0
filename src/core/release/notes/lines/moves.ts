// What a timed line says to do: its counts, its moves and reps, and the rows that only describe them.
import { AMOUNT, BREATH, LEADING_COUNTS, SENTENCE } from '../patterns';
import type { ActionRow } from '../types';

/** A slash inside "2/2 Squat" or "L/R" is no separator. */
const SEPARATOR = /\t| \| |(?:^| )\/|\/(?= |\t|$)/;
const SEQUENCE_LETTER = /^[A-Z][\d¹²³]?$/;
const LETTER_FIRST = /^[A-H][\d¹²³]? (?=\S)/;
const REPS_FIRST = new RegExp(`^(${AMOUNT}) ?[x×] `);
const REPS_LAST = new RegExp(`(?:^| )(${AMOUNT}) ?(?:[x×]|reps?)$|^[x×](${AMOUNT})$`, 'i');
const TIMES_LAST = new RegExp(` [x×](${AMOUNT})$`, 'i');
const CTS_LAST = new RegExp(`(?:^| )(${AMOUNT}) ?cts?$`, 'i');
const BARE_NUMBER = new RegExp(`^${AMOUNT}$`);
const STANCE = /\b(?:stance|position|guard)\b\S*(?: \S+)?$/i;
const WORDS_OF_A_NAME = /^(?=.*\p{Ll})(?:\p{Lu}\S* ){2,}\p{Lu}\S*$/u;
const LABELLED = /^\S+(?: \S+)?(?::| [–—-])(?: |$)/;

interface Action extends ActionRow {
  counts: string;
  /** How many counts one repetition takes. */
  cts: string;
  reps: string;
  words: string;
  /** Its cts or reps follow the words, so the move ends here. */
  closed: boolean;
  /** Its words end in the type that sets a move's name off from its counts. */
  isEmphasised?: boolean;
}

export const fieldsOf = (text: string): string[] =>
  text
    .split(SEPARATOR)
    .map((field) => field.trim())
    .filter(Boolean);

export function readAction(row: ActionRow): Action {
  const [counts = ''] = LEADING_COUNTS.exec(row.text) ?? [];
  const fields = fieldsOf(row.text.slice(counts.length));
  if (SEQUENCE_LETTER.test(fields[0] ?? '') && (counts || fields.length > 1)) fields.shift();
  else if (counts && fields.length > 0) fields[0] = fields[0].replace(LETTER_FIRST, '');

  let [cts = '', reps = ''] = fields.filter((field) => BARE_NUMBER.test(field));
  const endsInReps = fields.some((field) => REPS_LAST.test(field));
  const words = fields
    .filter((field) => !BARE_NUMBER.test(field))
    .map((field) => {
      const [first, last] = [REPS_FIRST.exec(field), REPS_LAST.exec(field)];
      const withCts = field.replace(REPS_LAST, '');
      reps = last?.[1] ?? last?.[2] ?? reps;
      cts = CTS_LAST.exec(withCts)?.[1] ?? cts;
      const rest = withCts.replace(CTS_LAST, '');
      // "3x Pulse" with reps of its own is the name of a move.
      if (!first || endsInReps) return rest;
      reps = first[1];
      return rest.slice(first[0].length);
    });
  return {
    ...row,
    counts: counts.replace(/ /g, '').replace(/[X×]/, 'x').replace(/sec.*/i, 's'),
    cts,
    reps: reps && `${reps}x`,
    words: words.filter(Boolean).join(' / '),
    closed: endsInReps || cts !== '',
  };
}

/** Set in another type than the move's name, or worded as a sentence where the name is not. */
const describes = (action: Action, name: Action) =>
  Boolean(action.font && name.font && action.font !== name.font) ||
  (LABELLED.test(action.words) && !LABELLED.test(name.words)) ||
  (SENTENCE.test(action.words) && !SENTENCE.test(name.words));

const startsSmall = (action?: Action) => /^\p{Ll}/u.test(action?.words ?? '');

/** Names are set in a type of their own, such as bold. One that has not ended goes on in the next row of that type. */
const goesOnInType = (name: Action, next: Action) =>
  Boolean(name.isEmphasised && next.isEmphasised) &&
  next.startFont === next.font &&
  !name.closed &&
  !LABELLED.test(next.words);

/** The first of `rows` may wrap. This is the row where it ends in cts or reps, if it does. */
function closingRow(rows: readonly Action[]): Action | undefined {
  const last = rows
    .slice(0, 3)
    .find((row, index) => row.closed || (rows[index + 1]?.afresh && !goesOnInType(row, rows[index + 1])));
  return last?.closed ? last : undefined;
}

/** Whether the first of `rows` is the rest of the move's name, because the row above had no room for it. */
function wrapsFrom(move: Action, rows: readonly Action[]): boolean {
  const [action] = rows;
  const isPrinted = action.afresh !== undefined;
  const readsAsName = isPrinted && WORDS_OF_A_NAME.test(action.words) && !describes(action, move);
  // A table can have its reps beside the first line of a name.
  if (move.closed) return readsAsName && WORDS_OF_A_NAME.test(move.words) && !move.cts && !action.cts;
  if (action.afresh) return false;
  if (!closingRow(rows)) return readsAsName;
  return startsSmall(action) ? !move.reps : !describes(action, move);
}

/**
 * What joins the first of `following` to the move above it: a space for the rest of its name, a plus for the next move
 * of a combination, a colon after the stance that a combination starts from. Null for a description.
 */
function jointAfter(move: Action, following: readonly Action[], details: readonly Action[]): string | null {
  const nextCounts = following.findIndex((row, index) => index > 0 && row.counts);
  const rows = following.slice(0, nextCounts < 0 ? undefined : nextCounts);
  const [action, closing] = [rows[0], closingRow(rows)];
  if (!move.counts || BREATH.test(action.words) || details.some(({ cts }) => cts)) return null;

  const withCts = rows.filter(({ cts }) => cts);
  const isMove = Boolean(closing?.cts) && !startsSmall(action);
  // A combination has its reps on its last row.
  const isInCombination = isMove && !move.reps && Boolean(withCts.at(-1)?.reps);
  const mayFollowStance = isInCombination && !move.cts;
  const isRightBelow = details.length === 0;

  if (mayFollowStance && STANCE.test(move.words)) return ': ';
  if (isRightBelow && wrapsFrom(move, rows)) return ' ';
  if (mayFollowStance && withCts.length > 1 && !describes(action, move)) return ': ';
  if (isRightBelow && goesOnInType(move, action)) return ' ';
  if (!isMove || !move.closed) return null;
  return (isInCombination && closing === action) || !describes(action, move) ? ' + ' : null;
}

/** Each row with counts starts a move. The rows after it finish its name, add to it or are detail. */
export function readMoves(rows: readonly ActionRow[]): { moves: Action[]; details: string[] } {
  const nameFont = rows.slice(0, 1).find(({ startFont, font }) => startFont && startFont !== font)?.font;
  const actions = rows.map((row) => ({
    ...readAction(row),
    isEmphasised: Boolean(nameFont) && row.font === nameFont,
  }));
  const moves: Action[] = [];
  const details: string[] = [];
  let sinceMove: Action[] = [];
  actions.forEach((action, index) => {
    const move = moves.at(-1);
    if (!move || (action.counts && move.counts)) {
      moves.push({ ...action });
      sinceMove = [];
      return;
    }
    move.counts ||= action.counts;
    const joint = move.words && action.words ? jointAfter(move, actions.slice(index), sinceMove) : '';
    if (action.words) sinceMove = joint === null ? [...sinceMove, action] : [];
    if (joint === null) {
      const givesReps = !move.reps && (action.cts || action.counts);
      if (givesReps) move.reps = action.reps;
      details.push(givesReps ? action.words : `${action.words} ${action.reps}`.trim());
      return;
    }
    if (!move.words) move.font = action.font;
    move.words += joint + action.words;
    move.reps =
      joint === ' + ' && move.reps && action.reps
        ? `${move.reps} + ${action.reps}`
        : move.reps || action.reps;
    move.cts ||= action.cts;
    move.closed = action.closed || (move.closed && joint === '');
  });
  // Where cts are printed, "Jab x2" is a move's name. Elsewhere it is how reps are typed.
  for (const move of actions.some(({ cts }) => cts) ? [] : moves) {
    const times = TIMES_LAST.exec(move.words);
    if (times && !move.reps)
      Object.assign(move, { words: move.words.slice(0, times.index), reps: `${times[1]}x` });
  }
  return { moves, details };
}
