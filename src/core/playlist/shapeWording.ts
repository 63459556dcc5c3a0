import { LIMITS } from '../../types/limits';
import type { Playlist, ResolvedEntry } from '../../types/playlist';
import { lengthText } from '../../utils/time';
import { playedPart } from '../class/songTime';

type Rules = Pick<Playlist, 'classBpm'>;

export function percentText(percent: number): string {
  const rounded = Math.round(percent * 10) / 10;
  return `${rounded > 0 ? '+' : rounded < 0 ? '−' : ''}${Math.abs(rounded)} %`;
}

/** Why the class tempo leaves this song as it is, if it does. */
export function whyLeftAlone(entry: ResolvedEntry, rules: Rules): string | null {
  const { track, bpm } = entry;
  const { leftAlone } = playedPart(entry, rules);
  if (!track || !leftAlone) return null;
  if (leftAlone === 'too-far') return `${Math.round(bpm ?? 0)} BPM is more than ${LIMITS.tempoPercent} % off`;
  const isAwaited = track.beatIsSure === undefined && !track.failedAnalyses;
  return isAwaited ? 'its BPM is still being found' : 'its BPM is in doubt';
}

/** What becomes of an entry's tempo, in a sentence. */
export function tempoText(entry: ResolvedEntry, rules: Rules): string {
  const why = whyLeftAlone(entry, rules);
  if (why) return `The class tempo leaves it alone: ${why}.`;
  const plays = entry.bpm ? `Plays at ${Math.round(entry.bpm * playedPart(entry, rules).rate)} BPM` : 'Plays';
  if (!rules.classBpm) return `${plays} with its pitch unchanged.`;
  return typeof entry.tempoPercent === 'number'
    ? `${plays} by its own tempo. Empty it to follow the class.`
    : `${plays} to follow the class tempo.`;
}

/** Such as "0:15–3:10 · +4 %", and empty for a song that plays whole and as it is. */
export function shapeText(entry: ResolvedEntry, rules: Rules): string {
  const { fromMs, toMs, rate } = playedPart(entry, rules);
  const isTrimmed = fromMs > 0 || toMs < entry.durationMs;
  return [
    isTrimmed && `${lengthText(fromMs)}–${lengthText(toMs)}`,
    rate !== 1 && percentText((rate - 1) * 100),
  ]
    .filter(Boolean)
    .join(' · ');
}
