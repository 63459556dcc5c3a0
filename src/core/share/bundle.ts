import { z } from 'zod';
import { LIMITS } from '../../types/limits';
import { formatMinutes, intervalsSchema, playlistSchema } from '../../types/playlist';
import { UserError } from '../../utils/errors';
import { jsonIn } from '../../utils/json';
import { nameProblem } from '../playlist/names';
import { trimProblems } from '../playlist/trim';

export const BUNDLE_VERSION = 1;

export const TOO_BIG = `This playlist is too big to share. The limit is ${LIMITS.bundleBytes / 1024} KB.`;
export const DAMAGED = 'This shared playlist is damaged and cannot be read.';
const NEWER = 'This playlist comes from a newer version of EightAhead. Update the app to open it.';

const words = z.string().max(LIMITS.noteLength, `more than ${LIMITS.noteLength} characters`);
const mode = playlistSchema.shape.betweenMode;
const breakSec = z.int().min(LIMITS.breakSec.min).max(LIMITS.breakSec.max);
const songMs = z.int().min(0).max(LIMITS.audioMs);

const entrySchema = z
  .object({
    title: words,
    artist: words,
    durationMs: songMs,
    equipment: words.optional(),
    transition: mode.optional(),
    breakOverrideSec: breakSec.optional(),
    trim: z.object({ startMs: songMs, endMs: songMs.nullable() }).optional(),
    tempoPercent: z.number().min(-LIMITS.tempoPercent).max(LIMITS.tempoPercent).optional(),
    intervals: intervalsSchema.optional(),
  })
  .refine((entry) => !Object.values(trimProblems(entry)).some(Boolean), 'a trim that does not fit the song');

const bundleSchema = z.object({
  version: z.literal(BUNDLE_VERSION),
  playlist: z.object({
    name: z
      .string()
      .refine(
        (name) => nameProblem({ id: '', name, archived: false }, []) === null,
        `not 1 to ${LIMITS.playlistNameLength} characters`,
      ),
    // Counted first, so that a flood of bad entries is not examined one by one.
    entries: z
      .array(z.unknown())
      .max(LIMITS.playlistEntries, `more than ${LIMITS.playlistEntries} tracks`)
      .pipe(z.array(entrySchema)),
    betweenMode: mode.optional(),
    breakSec: breakSec.optional(),
    beeps: z.boolean().optional(),
    singlePlay: z.boolean().optional(),
    singlePlayContinue: z.boolean().optional(),
    formatMinutes: formatMinutes.optional(),
    classBpm: z.number().min(LIMITS.bpm.min).max(LIMITS.bpm.max).optional(),
  }),
  createdAt: z.iso.datetime({ offset: true }),
});

export type ShareBundle = z.infer<typeof bundleSchema>;

export function refuseNewer(version: unknown): void {
  if (typeof version === 'number' && version > BUNDLE_VERSION) throw new UserError(NEWER);
}

/** Checks every bundle, in the app and the server. It drops every field that it does not know. */
export function readBundle(json: string): ShareBundle {
  if (new TextEncoder().encode(json).length > LIMITS.bundleBytes) {
    throw new UserError(TOO_BIG);
  }
  const value = jsonIn(json) as { version?: unknown } | null | undefined;
  if (value === undefined) throw new UserError(DAMAGED);
  refuseNewer(value?.version);
  const { data, error } = bundleSchema.safeParse(value);
  if (data) return data;
  const [{ path, message }] = error.issues;
  throw new UserError(`This playlist cannot be used (${path.join('.') || 'bundle'}: ${message}).`);
}
