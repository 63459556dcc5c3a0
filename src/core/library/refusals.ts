import type { RefusalReason } from '../../types/library';
import { UserError } from '../../utils/errors';
import { LIMITS } from '../../types/limits';

const MESSAGES = {
  empty: 'The file is empty. If it is in a cloud folder, download it first.',
  damaged: 'The file is damaged or incomplete. Download or copy it again.',
  protected: 'The file is copy-protected, and plays only in the app it came from.',
  'not-audio': 'This is not an audio file.',
  video: 'This is a video, not an audio file. Import it with its release, in Learn.',
  unplayable: 'This device cannot play this format. Convert it to MP3 or AAC.',
  'too-large': `The file is larger than the limit of ${LIMITS.audioBytes / 1024 ** 3} GB.`,
  'too-long': `The track is longer than the limit of ${LIMITS.audioMs / 3_600_000} hours.`,
} satisfies Partial<Record<RefusalReason, string>>;

/** What a stage of the import has found wrong with a file. */
export class Unfit extends UserError {
  readonly reason: RefusalReason;

  constructor(reason: keyof typeof MESSAGES) {
    super(MESSAGES[reason]);
    this.reason = reason;
  }
}
