import type { BeatGrid } from '../../core/analysis/beat';
import { createSoundMaker, joinSounds, type Sound } from '../../core/analysis/sound';
import { SAMPLE_RATE, type SoundRequest } from '../../types/media';
import type { Track } from '../../types/track';
import { analyse, findingsOf, storeFindings } from '../analysis/analyse';
import type { Preparation } from './preparation';
import { withShares } from './progress';

export async function decodeSound(
  preparation: Preparation,
  uri: string,
  request?: SoundRequest,
  onProgress?: (decodedMs: number) => void,
): Promise<Sound> {
  const soundOf = createSoundMaker();
  const pieces: Sound[] = [];
  let samples = 0;
  await preparation.pause();
  for await (const chunk of preparation.decoder.samples(uri, request)) {
    await preparation.pause();
    pieces.push(soundOf(chunk));
    samples += chunk.length;
    onProgress?.((samples * 1000) / SAMPLE_RATE);
  }
  return joinSounds(pieces);
}

export const soundOfTrack = (
  preparation: Preparation,
  { fileUri }: Track,
  make = () => decodeSound(preparation, fileUri),
) => preparation.scratch.sound(['sound', fileUri], make);

export const quotedTitle = ({ title }: { title: string }): string => `“${title}”`;

/** By library track. With `keepSound`, the one decoding also serves the search in the video. */
export async function findBeats(preparation: Preparation, tracks: readonly Track[], keepSound: boolean) {
  const grids = new Map<string, BeatGrid>();
  for (const [track, report] of withShares(
    tracks,
    (each) => each.durationMs,
    preparation.progress.of('beat'),
  )) {
    const analysis = await preparation.attempt(track.fileUri, quotedTitle(track), async () => {
      const soundOf = createSoundMaker();
      const pieces: Sound[] = [];
      const found = await analyse(preparation, track, (chunk, decodedMs) => {
        report(decodedMs / track.durationMs);
        if (keepSound) pieces.push(soundOf(chunk));
      });
      if (pieces.length > 0) await soundOfTrack(preparation, track, async () => joinSounds(pieces));
      return found;
    });
    report(1);
    if (!analysis) continue;
    grids.set(track.id, analysis.grid);
    await storeFindings(preparation, [[track, findingsOf(track, analysis)]]);
  }
  return grids;
}
