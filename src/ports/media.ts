import type { FrameRequest, GreyFrame, SoundRequest } from '../types/media';
import { UserError } from '../utils/errors';

/** The system took the decoder away, which says nothing about the file. It is thrown once another try may work. */
export class DecodingInterrupted extends UserError {
  constructor(cause: unknown) {
    super('The system keeps interrupting the decoding. Keep the app open and try again.', { cause });
  }
}

export const undecodable = (part: 'sound' | 'picture', cause: unknown) =>
  new UserError(`The file’s ${part} is damaged, or in a format that this device cannot decode.`, { cause });

/**
 * Decodes only as fast as it is read, and leaving the loop frees it. Times are a player's.
 * Every failure is a UserError.
 */
export interface MediaDecoder {
  /**
   * Mono at SAMPLE_RATE in chunks of a few seconds, which the reader may keep. The first sample lies at
   * `fromMs`, a gap in the stream reads as silence, and the last chunk ends at `toMs` or with the stream.
   */
  samples(path: string, request?: SoundRequest): AsyncIterable<Float32Array>;
  /** One frame for each time, in order; null where the file has no picture that this device can decode. */
  frames(path: string, request: FrameRequest): AsyncIterable<GreyFrame | null>;
}

export interface MediaPorts {
  decoder: MediaDecoder;
}
