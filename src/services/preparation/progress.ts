import { STAGE_LABELS } from '../../core/analysis/stages';
import type { Job } from '../../types/job';
import type { PreparationProgress, PreparationStage } from '../../types/preparation';
import { clamp, sumOf } from '../../utils/numbers';
import { counted } from '../../utils/text';

const SHOW_EVERY_MS = 250;
/** Saved steps fly past at the start, and a decoder is slow to load: they say nothing of the pace. */
const SETTLING_MS = 1000;
const ENOUGH_TO_TELL = { ms: 1500, fraction: 0.04 };

const STARTING: PreparationProgress = {
  stage: 'opening',
  fraction: 0,
  secondsLeft: null,
  waitingForClass: false,
};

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

function timeLeft({ secondsLeft, waitingForClass }: PreparationProgress): string {
  if (waitingForClass) return 'Waiting while the class plays';
  if (secondsLeft === null) return 'Working out the time left';
  const seconds = 5 * Math.max(1, Math.ceil(secondsLeft / 5));
  return `About ${seconds < 60 ? counted(seconds, 'second') : counted(Math.round(seconds / 60), 'minute')} left`;
}

export function createProgress(job: Job, now: () => number) {
  const show = (progress: PreparationProgress) =>
    job.report({
      step: STAGE_LABELS[progress.stage],
      fraction: progress.fraction,
      detail: timeLeft(progress),
    });
  show(STARTING);

  let state = STARTING;
  let shownAt = 0;
  let paceFrom = { at: 0, fraction: 0 };
  let stages: { stage: PreparationStage; cost: number; done: number }[] = [];

  function advance(stage: PreparationStage) {
    const at = now();
    const share = sumOf(stages, ({ cost, done }) => cost * done) / (sumOf(stages, ({ cost }) => cost) || 1);
    const fraction = Math.max(state.fraction, share);
    // Decoding pictures goes at a pace of its own.
    if (stage === 'counter' && state.stage === 'placing') paceFrom = { at, fraction };
    if (at <= paceFrom.at) paceFrom.fraction = fraction;
    if (stage === state.stage && at - shownAt < SHOW_EVERY_MS) return;

    const pace = (fraction - paceFrom.fraction) / (at - paceFrom.at);
    const canTell =
      at - paceFrom.at >= ENOUGH_TO_TELL.ms && fraction - paceFrom.fraction >= ENOUGH_TO_TELL.fraction;
    shownAt = at;
    show(
      (state = {
        ...state,
        stage,
        fraction,
        secondsLeft: canTell ? Math.ceil((1 - fraction) / pace / 1000) : null,
      }),
    );
  }

  return {
    /** Sets what each stage is expected to cost, in any one unit. What an earlier round has done stays done. */
    plan(costs: Partial<Record<PreparationStage, number>>) {
      paceFrom.at = now() + SETTLING_MS;
      stages = Object.entries(costs).map(([stage, cost]) => ({
        stage: stage as PreparationStage,
        cost,
        done: stages.find((each) => each.stage === stage)?.done ?? 0,
      }));
    },
    of:
      (stage: PreparationStage): Report =>
      (fraction) => {
        const planned = stages.find((each) => each.stage === stage);
        if (planned) planned.done = Math.max(planned.done, clamp(fraction, 0, 1));
        advance(stage);
      },
    showWaiting(waitingForClass: boolean) {
      paceFrom = { at: now(), fraction: state.fraction };
      show((state = { ...state, waitingForClass, secondsLeft: null }));
    },
  };
}
