import { isSounding } from '../../core/class/snapshot';
import type { ClassSnapshot } from '../../types/class';
import type { CueNeeds } from './cueing';
import type { Runner, RunnerNeeds } from './runner';

const momentOf = (snapshot: ClassSnapshot | null) =>
  snapshot && isSounding(snapshot) ? `${snapshot.index} ${snapshot.part} ${snapshot.headsUp}` : null;

const tracksAhead = ({ order, index }: ClassSnapshot) =>
  order.flatMap(({ trackId, skipped }, at) => (trackId && at > index && !skipped ? [{ trackId, at }] : []));

/** Finds a file that has vanished before the player reaches it, so that skipping it costs no silence. */
export function lookAhead({ library, diagnostics }: CueNeeds & RunnerNeeds, runner: Runner) {
  async function check(asked: ClassSnapshot) {
    const gone = await library.checkFiles(tracksAhead(asked).map(({ trackId }) => trackId));
    const indexes = tracksAhead(runner.store.getState() ?? asked)
      .filter(({ trackId }) => gone.includes(trackId))
      .map(({ at }) => at);
    if (indexes.length > 0) runner.dispatchNow({ seen: { type: 'files-gone', indexes } });
  }

  runner.store.subscribe((snapshot, before) => {
    const moment = momentOf(snapshot);
    if (snapshot && moment && moment !== momentOf(before)) check(snapshot).catch(diagnostics.report);
  });
}
