import { isSounding } from '../../core/class/snapshot';
import type { ClassSnapshot } from '../../types/class';
import { isGone, type ClassFiles } from './media';
import type { Runner, RunnerContext } from './runner';

const momentOf = (snapshot: ClassSnapshot | null) =>
  snapshot && isSounding(snapshot) ? `${snapshot.index} ${snapshot.part} ${snapshot.headsUp}` : null;

/** Finds a file that has vanished before the player reaches it, so that skipping it costs no silence. */
export function lookAhead({ files, diagnostics }: RunnerContext & { files: ClassFiles }, runner: Runner) {
  async function check({ order, index }: ClassSnapshot) {
    const indexes = [];
    for (let at = index + 1; at < order.length; at++) {
      if (order[at].skipped) continue;
      if (!(await isGone(files, order[at].fileUri))) break;
      indexes.push(at);
    }
    // A change to the order meanwhile has started a check of its own.
    if (indexes.length > 0 && runner.store.getState()?.order === order) {
      runner.dispatchNow({ seen: { type: 'files-gone', indexes } });
    }
  }

  runner.store.subscribe((snapshot, before) => {
    const isNew = momentOf(snapshot) !== momentOf(before) || snapshot?.order !== before?.order;
    if (snapshot && isSounding(snapshot) && isNew) check(snapshot).catch(diagnostics.report);
  });
}
