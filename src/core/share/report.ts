import { z } from 'zod';

const MOST_FRAMES = 12;

const KINDS = [
  'Error',
  'TypeError',
  'RangeError',
  'SyntaxError',
  'ReferenceError',
  'AbortError',
  'EncodingError',
  'InvalidStateError',
  'NotAllowedError',
  'NotFoundError',
  'NotReadableError',
  'NotSupportedError',
  'QuotaExceededError',
  'TimeoutError',
  'other',
] as const;

const position = z.int().min(0).max(999_999_999);

/** Every field is a number or one of a fixed list, so that none can hold a title, path or identifier. */
export const reportSchema = z.object({
  kind: z.enum(KINDS),
  /** Line and column in the app's code, innermost call first. */
  frames: z.array(z.tuple([position, position])).max(MOST_FRAMES),
  platform: z.enum(['ios', 'android', 'web']),
  version: z.string().regex(/^\d{1,4}(\.\d{1,4}){2}$/),
});

export type ErrorReport = z.infer<typeof reportSchema>;
export type Build = Pick<ErrorReport, 'platform' | 'version'>;

function framesOf({ stack = '', message }: Error): ErrorReport['frames'] {
  // A stack repeats the message, where a title such as "Live 20:15:30" would pass for a position.
  return [...stack.replace(message, '').matchAll(/:(\d{1,9}):(\d{1,9})\)?$/gm)]
    .slice(0, MOST_FRAMES)
    .map(([, line, column]) => [Number(line), Number(column)]);
}

export function toReport(error: unknown, build: Build): ErrorReport {
  if (!(error instanceof Error)) return { kind: 'other', frames: [], ...build };
  return { kind: KINDS.find((kind) => kind === error.name) ?? 'other', frames: framesOf(error), ...build };
}
