import type { ClassTrack } from '../../types/class';
import type { Tables } from '../../types/records';
import { counted, listText } from '../../utils/text';

const titlesOf = (tracks: ClassTrack[]) =>
  listText(
    tracks.map(({ title }) => `“${title}”`),
    1,
  );

/** What will not play as planned, to be told before a class. The title counts every kind, as the text may be cut short. */
export function troublesAhead(order: readonly ClassTrack[], tracks: Tables['tracks']) {
  const missing = order.filter((track) => track.skipped === 'missing').length;
  const damaged = order.filter(({ trackId, skipped }) => !skipped && tracks.get(trackId ?? '')?.damaged);
  const uncut = order.filter(({ isUncut, skipped }) => !skipped && isUncut);
  const troubles = [
    missing > 0 && {
      title: `${counted(missing, 'track')} missing`,
      text: `The class will skip ${missing === 1 ? 'it' : 'them'}.`,
    },
    damaged.length > 0 && {
      title: `${counted(damaged.length, 'track')} damaged`,
      text: `${titlesOf(damaged)} may cut out.`,
    },
    uncut.length > 0 && {
      title: `${counted(uncut.length, 'trim')} not made`,
      text: `${titlesOf(uncut)} will play whole.`,
    },
  ].filter((trouble) => trouble !== false);
  if (troubles.length === 0) return null;
  return {
    title: troubles.map(({ title }) => title).join(', '),
    text: troubles.map(({ text }) => text).join(' '),
  };
}
