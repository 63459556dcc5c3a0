/** Every decoder hands over mono at this rate, the lowest that AVAssetReader converts to. */
export const SAMPLE_RATE = 8000;

export interface SoundRequest {
  /** Index among the file's audio streams; the first if absent. */
  stream?: number;
  fromMs?: number;
  toMs?: number;
}

/** Part of the picture as it is shown, in shares of its width and height. */
export interface Crop {
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface FrameRequest {
  /** Ascending. */
  timesMs: number[];
  crop: Crop;
  /** The crop is stretched to this many pixels. */
  width: number;
  height: number;
}

export interface GreyFrame {
  /** When this frame comes on screen, so at or before the time asked for. */
  timeMs: number;
  width: number;
  height: number;
  /** Row by row from the top left; 0 is black. */
  pixels: Uint8Array;
}
