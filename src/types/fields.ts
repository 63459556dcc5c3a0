import { z } from 'zod';
import { LIMITS } from './limits';

/** Limits are in characters, and one character can take several UTF-16 units. */
export const textOfUpTo = (characters: number) => z.string().max(characters * 4);

export const text = textOfUpTo(LIMITS.noteLength);
export const reference = z.string().max(200);
export const id = reference.min(1);

/** One fixed form, so that times compare as text, and early enough that a later edit can beat it. */
export const time = z.iso.datetime({ precision: 3 }).regex(/^[12]/);

/** A record that syncs and goes into a backup. */
export const stamped = <Shape extends z.ZodRawShape>(shape: Shape) =>
  z.object({ id, ...shape, updatedAt: time });
