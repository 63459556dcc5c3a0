import type { ClassSetUp, ClassSnapshot } from '../../types/class';
import type { Session } from './session';
import { leaveOut, putBack } from './skipping';
import { withRates } from './tempo';

export const setUpOf = ({ order, volume, finishBy }: ClassSnapshot): ClassSetUp => ({
  leftOut: order.filter(({ skipped }) => skipped === 'left-out').map(({ entryId }) => entryId),
  rates: Object.fromEntries(
    order.filter(({ rate, plannedRate }) => rate !== plannedRate).map(({ entryId, rate }) => [entryId, rate]),
  ),
  volume,
  finishBy,
});

/** Repeats the instructor's choices on a newly cued class, as far as its playlist still allows them. */
export const withSetUp = (
  cued: Session,
  { leftOut, rates, volume, finishBy }: ClassSetUp,
  now: number,
): Session =>
  cued.order.reduce(
    (session, { entryId }, index) => (leftOut.includes(entryId) ? leaveOut : putBack)(session, index, now),
    withRates({ ...cued, volume, finishBy }, rates, now),
  );
