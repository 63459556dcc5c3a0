import type { Release, ReleaseTrack } from '../../types/release';
import { groupsOf, runsOf } from '../../utils/collections';
import { codeParts } from './codes';
import { compactKey } from './identity';

/** What one release has for a slot: a track, or its A and B parts. */
export interface SlotOption {
  release: Release;
  parts: ReleaseTrack[];
}

/** One place in a program's class, such as Squats, across its releases. */
export interface Slot {
  name: string;
  options: SlotOption[];
}

interface Marks {
  /** Of the slot's name. Empty without notes. */
  key: string;
  number: number;
}

type MarkedOption = SlotOption & Marks;
type MarkedSlot = Slot & Marks;

/** A slot that fewer releases have is one release's oddity, and would only lengthen every mix. */
const LEAST_SHARE = 1 / 3;

const EXTRA_WORDS = /\b(bonus|alt(ernat(iv)?e)?|express|track)\b/gi;
const PART_ENDING = /[\s(–-]+(part \w|[a-d])\)?$/i;

const slotNameOf = (parts: ReleaseTrack[]) =>
  parts.length > 1 ? parts[0].slot.replace(PART_ENDING, '') : parts[0].slot;

export function isNextPart(track: ReleaseTrack, before: ReleaseTrack): boolean {
  const number = codeParts(track.code)?.number;
  if (number === undefined || number !== codeParts(before.code)?.number) return false;
  // Two extras of one number are two choices, unless the first is lettered A.
  return track.extra === before.extra && (!track.extra || before.code.includes('A'));
}

function optionsIn(release: Release): MarkedOption[] {
  return runsOf(release.tracks, (track, [first]) => isNextPart(track, first)).map((parts, index) => ({
    release,
    parts,
    key: compactKey(slotNameOf(parts).replace(EXTRA_WORDS, '')).replace(/s$/, ''),
    number: codeParts(parts[0].code)?.number ?? (parts[0].extra ? NaN : index + 1),
  }));
}

export const isExtra = ({ parts }: SlotOption): boolean => parts[0].extra;

/** Puts each track of one class in a slot of its own: by name, or else by number, or else in a new one. */
function addClass(slots: MarkedSlot[], options: MarkedOption[]) {
  const free = new Set(slots);
  function take(fits: (slot: MarkedSlot) => boolean) {
    const slot = [...free].find(fits);
    if (slot) free.delete(slot);
    return slot;
  }
  const named = options.map(({ key }) => take((slot) => key !== '' && slot.key === key));
  let next = 0;
  options.forEach((option, index) => {
    const { key, number, parts } = option;
    let slot = named[index] ?? take((each) => each.number === number);
    if (!slot) {
      slot = { name: slotNameOf(parts) || `Track ${number}`, key, number, options: [] };
      slots.splice(next, 0, slot);
    }
    slot.options.push(option);
    next = slots.indexOf(slot) + 1;
  });
}

/** The slots of one program's releases, in class order. The most usual class that has notes sets that order. */
export function slotsOf(releases: readonly Release[]): Slot[] {
  const all = releases.map(optionsIn);
  const classes = all.map((options) => options.filter((option) => !isExtra(option)));
  const hasNames = ([options]: MarkedOption[][]) => Number(options.some(({ key }) => key !== ''));
  const usualFirst = groupsOf(classes, (options) => options.map(({ key, number }) => key + number).join())
    .sort((a, b) => hasNames(b) - hasNames(a) || b.length - a.length || b[0].length - a[0].length)
    .flat();

  const slots: MarkedSlot[] = [];
  for (const options of usualFirst) addClass(slots, options);
  const most = Math.max(...slots.map(({ options }) => options.length));
  const usual = slots.filter(({ options }) => options.length >= most * LEAST_SHARE);

  for (const extra of all.flat().filter(isExtra)) {
    const slot =
      usual.find(({ key }) => key !== '' && key === extra.key) ??
      usual.find(({ number }) => number === extra.number);
    slot?.options.push(extra);
  }
  return usual;
}
