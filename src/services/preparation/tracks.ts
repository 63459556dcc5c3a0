import { createBeatFinder, type BeatGrid } from '../../core/analysis/beat';
import { createSoundMaker, joinSounds, type Sound } from '../../core/analysis/sound';
import { SAMPLE_RATE, type SoundRequest } from '../../types/media';
import type { Track } from '../../types/track';
import type { Preparation } from './preparation';
import { withShares } from './progress';

export async function decodeSound(
  preparation: Preparation,
  uri: string,
  request?: SoundRequest,
  onChunk?: (chunk: Float32Array, decodedMs: number) => void | Promise<void>,
): Promise<Sound> {
  const soundOf = createSoundMaker();
  const pieces: Sound[] = [];
  let samples = 0;
  await preparation.pause();
  for await (const chunk of preparation.decoder.samples(uri, request)) {
    await preparation.pause();
    pieces.push(soundOf(chunk));
    samples += chunk.length;
    await onChunk?.(chunk, (samples * 1000) / SAMPLE_RATE);
  }
  return joinSounds(pieces);
}

export const soundOfTrack = (
  preparation: Preparation,
  { fileUri }: Track,
  make = () => decodeSound(preparation, fileUri),
) => preparation.scratch.sound(['sound', fileUri], make);

export const nameOf = ({ title }: { title: string }): string => `“${title}”`;

/** By library track. With `keepSound`, the one decoding also serves the search in the video. */
export async function findBeats(preparation: Preparation, tracks: readonly Track[], keepSound: boolean) {
  const grids = new Map<string, BeatGrid>();
  for (const [track, report] of withShares(
    tracks,
    (each) => each.durationMs,
    preparation.progress.of('beat'),
  )) {
    const grid = await preparation.attempt(track.fileUri, nameOf(track), () =>
      preparation.saved.json(['grid', track.fileUri], async () => {
        const finder = createBeatFinder();
        const sound = await decodeSound(preparation, track.fileUri, {}, (chunk, decodedMs) => {
          report(decodedMs / track.durationMs);
          return preparation.run(finder.push(chunk));
        });
        if (keepSound) await soundOfTrack(preparation, track, async () => sound);
        return preparation.run(finder.finish());
      }),
    );
    report(1);
    if (!grid) continue;
    grids.set(track.id, grid);
    await preparation.db.write((batch, tables) => {
      const stored = tables.tracks.get(track.id);
      if (stored?.fileUri === track.fileUri && stored.bpm !== grid.bpm)
        batch.keep('tracks', { ...stored, bpm: grid.bpm });
    });
  }
  return grids;
}
