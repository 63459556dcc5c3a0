// The parts of a song, as notes name them.
const ONLY_PARTS =
  'intro|outro|instr(?:umental)?|verse|pc|qc|chorus|pre-?chorus|br|breakdown|b[ -]?up|ref(?:rain)?|strophe|couplet|estrofa|estribillo|coro';
/** These also begin the names of moves, as in "V step" and "Drop squat". */
const PARTS_OR_MOVES = 'v|c|rep|bridge|drop|break';
const PART = String.raw`(?:${ONLY_PARTS}|${PARTS_OR_MOVES})(?: ?\d)?`;
const SURELY_PART = String.raw`(?:(?:${ONLY_PARTS})(?: ?\d)?|(?:${PARTS_OR_MOVES}) ?\d)`;

export const LEADING_PART = new RegExp(String.raw`^${PART}(?=$|[\s/])`, 'i');
/** "V1 / lyric", "/ lyric", or a part in a cell of its own. */
export const MARKED_AS_MUSIC = new RegExp(String.raw`^(?:${PART}(?:\s?/|\t)|/)`, 'i');
/** "Chorus: " or "Verse 2 - " before a move. */
export const PART_AS_LABEL = new RegExp(String.raw`^(${SURELY_PART})(?::| [-–—]) (?=\S)`, 'i');

const BEFORE_A_WORD = new RegExp(`^(?:${PARTS_OR_MOVES}) `, 'i');

/** True for "C Hold on", but not for "V step". */
export const startsWithPart = (text: string): boolean =>
  BEFORE_A_WORD.test(text) ? !/^\S+ \p{Ll}/u.test(text) : LEADING_PART.test(text);

/** True for "Chorus" or "V2". */
export const isPart = (text: string): boolean => text !== '' && text.replace(LEADING_PART, '') === '';
