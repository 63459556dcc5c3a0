import type { ClassSetUp, ClassSnapshot } from '../../types/class';
import type { Session } from './session';
import { leaveOut, putBack } from './skipping';

export const setUpOf = ({ order, volume, finishBy }: ClassSnapshot): ClassSetUp => ({
  leftOut: order.filter(({ skipped }) => skipped === 'left-out').map(({ entryId }) => entryId),
  volume,
  finishBy,
});

/** Repeats the instructor's choices on a newly cued class, as far as its playlist still allows them. */
export const withSetUp = (cued: Session, { leftOut, volume, finishBy }: ClassSetUp, now: number): Session =>
  cued.order.reduce(
    (session, { entryId }, index) => (leftOut.includes(entryId) ? leaveOut : putBack)(session, index, now),
    { ...cued, volume, finishBy },
  );
