import type { Job } from '../../types/job';
import { clamp, sumOf } from '../../utils/numbers';
import { counted } from '../../utils/text';

const SHOW_EVERY_MS = 250;
/** Saved steps fly past at the start, and a decoder is slow to load: they say nothing of the pace. */
const SETTLING_MS = 1000;
const ENOUGH_TO_TELL = { ms: 1500, fraction: 0.04 };

const STAGE_LABELS = {
  opening: 'Opening the files',
  splitting: 'Splitting the music into tracks',
  beat: 'Finding the beat',
  decoding: 'Decoding the sound',
  placing: 'Finding the tracks in the video',
  counter: 'Reading the on-screen counter',
};

type Stage = keyof typeof STAGE_LABELS;

/** Takes how far one stage has come, from 0 to 1. */
export type Report = (fraction: number) => void;

/** Each item with a report for its own share of the work. */
export function withShares<Item>(
  items: readonly Item[],
  costOf: (item: Item) => number,
  report: Report,
): [Item, Report][] {
  const total = sumOf(items, costOf) || 1;
  return items.map((item, index) => {
    const before = sumOf(items.slice(0, index), costOf);
    return [item, (fraction) => report((before + costOf(item) * Math.min(1, fraction)) / total)];
  });
}

function timeLeftText(ms?: number): string {
  if (ms === undefined) return 'Working out the time left';
  const seconds = 5 * Math.max(1, Math.ceil(ms / 5000));
  return `About ${seconds < 60 ? counted(seconds, 'second') : counted(Math.round(seconds / 60), 'minute')} left`;
}

export function createProgress(job: Job, now: () => number) {
  const done = new Map<string, number>();
  let costs: [stage: string, cost: number][] = [];
  let shown = { stage: 'opening' as Stage, fraction: 0, at: 0 };
  let paceFrom = { at: 0, fraction: 0 };

  const show = (detail: string, step = STAGE_LABELS[shown.stage]) =>
    job.report({ step, fraction: shown.fraction, detail });
  show(timeLeftText());

  function advance(stage: Stage) {
    const at = now();
    const spent = sumOf(costs, ([each, cost]) => cost * (done.get(each) ?? 0));
    const fraction = Math.max(shown.fraction, spent / (sumOf(costs, ([, cost]) => cost) || 1));
    // Decoding pictures goes at a pace of its own.
    if (stage === 'counter' && shown.stage === 'placing') paceFrom = { at, fraction };
    if (at <= paceFrom.at) paceFrom.fraction = fraction;
    if (stage === shown.stage && at - shown.at < SHOW_EVERY_MS) return;

    const [elapsedMs, gained] = [at - paceFrom.at, fraction - paceFrom.fraction];
    const canTell = elapsedMs >= ENOUGH_TO_TELL.ms && gained >= ENOUGH_TO_TELL.fraction;
    shown = { stage, fraction, at };
    show(timeLeftText(canTell ? ((1 - fraction) * elapsedMs) / gained : undefined));
  }

  return {
    /** Sets what each stage is expected to cost, in any one unit. What an earlier round has done stays done. */
    plan(expected: Partial<Record<Stage, number>>) {
      paceFrom.at = now() + SETTLING_MS;
      costs = Object.entries(expected);
    },
    of:
      (stage: Stage): Report =>
      (fraction) => {
        done.set(stage, clamp(fraction, done.get(stage) ?? 0, 1));
        advance(stage);
      },
    showWaiting(isWaiting: boolean) {
      paceFrom = { at: now(), fraction: shown.fraction };
      if (isWaiting) show('It goes on when the class ends.', 'Waiting while the class plays');
      else show(timeLeftText());
    },
  };
}
