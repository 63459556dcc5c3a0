import type { Input } from 'mediabunny';
import type { FrameRequest, GreyFrame } from '../../../types/media';

/** Keeps a time that is exactly a frame's from rounding down to the frame before. */
const HAIR_SEC = 1e-6;

function greyOf({ data }: ImageData): Uint8Array {
  const pixels = new Uint8Array(data.length / 4);
  for (let index = 0, at = 0; at < data.length; index++, at += 4) {
    pixels[index] = (77 * data[at] + 150 * data[at + 1] + 29 * data[at + 2]) >> 8;
  }
  return pixels;
}

export async function* readPicture(input: Input, request: FrameRequest): AsyncGenerator<GreyFrame | null> {
  const { VideoSampleSink } = await import('mediabunny');
  const { crop, width, height } = request;
  const track = await input.getPrimaryVideoTrack();
  if (!track || !(await track.canDecode())) return yield* request.timesMs.map(() => null);

  const first = await track.getFirstTimestamp();
  const times = request.timesMs.map((timeMs) => Math.max(first, timeMs / 1000 + HAIR_SEC));
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true })!;
  // The default samples a few pixels instead of averaging them, which loses thin strokes.
  context.imageSmoothingQuality = 'high';
  for await (const frame of new VideoSampleSink(track).samplesAtTimestamps(times)) {
    if (!frame) {
      yield null;
      continue;
    }
    const { displayWidth: across, displayHeight: down, timestamp } = frame;
    const part = [crop.left * across, crop.top * down, crop.width * across, crop.height * down] as const;
    frame.draw(context, ...part, 0, 0, width, height);
    frame.close();
    yield {
      timeMs: timestamp * 1000,
      width,
      height,
      pixels: greyOf(context.getImageData(0, 0, width, height)),
    };
  }
}
