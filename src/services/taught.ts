import type { TaughtClass } from '../types/taught';
import type { CommonNeeds } from './needs';

/** Past classes. `services/class/teaching` records them. */
export const createTaughtService = ({ db }: Pick<CommonNeeds, 'db'>) => ({
  setForgotten: (taught: TaughtClass, forgotten: boolean) =>
    db.write((batch, { taughtClasses }) =>
      batch.author('taughtClasses', { ...(taughtClasses.get(taught.id) ?? taught), forgotten }),
    ),
});
