import { UserError } from '../../utils/errors';

const MESSAGES = {
  unreachable: 'The service could not be reached. Check your connection.',
  slow: 'The service took too long to answer.',
  busy: 'The service is busy at the moment.',
  refused: 'EightAhead no longer has access.',
  full: 'The cloud storage is full.',
  'upload-limit': 'The account has used up this month’s uploads.',
  'read-only': 'EightAhead may not write in this folder. Choose one of your own.',
  withheld:
    'The service does not let this be downloaded. It may be an online document, or locked by its owner.',
  changed: 'The file changed while it was being downloaded. Import it again.',
  'not-found': 'The file is no longer there.',
  outdated: 'The folder changed while it was being read.',
  damaged: 'The file is empty or cut short.',
  unexpected: 'The service gave an answer that EightAhead does not understand.',
};

export type CloudFailure = keyof typeof MESSAGES;

export class CloudError extends UserError {
  readonly kind: CloudFailure;
  /** How long the service asked to be left alone. */
  readonly waitMs: number;

  constructor(kind: CloudFailure, { message = MESSAGES[kind], waitMs = 0 } = {}) {
    super(message);
    this.kind = kind;
    this.waitMs = waitMs;
  }
}

export const failedAs = (error: unknown, ...kinds: CloudFailure[]): error is CloudError =>
  error instanceof CloudError && kinds.includes(error.kind);

/** Whether a failure is one file's or folder's own, so that the others can still be fetched. */
export const isItemFailure = (error: unknown): boolean =>
  failedAs(error, 'not-found', 'withheld', 'changed', 'damaged');

/** For `catch`: one kind of failure gives `value`, and the rest are thrown on. */
export const onFailure =
  <T>(kind: CloudFailure, value: T) =>
  (error: unknown): T => {
    if (failedAs(error, kind)) return value;
    throw error;
  };
