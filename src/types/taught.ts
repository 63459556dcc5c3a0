import { z } from 'zod';
import { id, stamped, time } from './fields';
import { LIMITS } from './limits';
import { namedSongSchema } from './track';

/** One class, from its Play to its end, however often it was resumed. */
export const taughtClassSchema = stamped({
  playlistId: id,
  startedAt: time,
  /** The tracks of which at least half was played. */
  trackIds: z.array(id).max(LIMITS.playlistEntries),
  /** The user said that it was no class, as after a rehearsal. */
  forgotten: z.boolean().optional(),
});

/** Names a taught track's song once, so that years of classes need not repeat it. Its id is the track's. */
export const taughtSongSchema = stamped(namedSongSchema.shape);

export type TaughtClass = z.infer<typeof taughtClassSchema>;
