import type { FrameRequest, GreyFrame, SoundRequest } from '../types/media';

/**
 * Decodes only as fast as it is read, and leaving the loop frees it. Times are a player's.
 * A file that cannot be decoded throws a UserError.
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
