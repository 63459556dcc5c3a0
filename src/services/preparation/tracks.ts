import { createBeatFinder, type BeatGrid } from '../../core/analysis/beat';
import { createSoundMaker, joinSounds, type Sound } from '../../core/analysis/sound';
import { SAMPLE_RATE, type SoundRequest } from '../../types/media';
import type { Track } from '../../types/track';
import type { Preparation } from './job';
import { withShares } from './progress';

export async function decodeSound(
  job: Preparation,
  uri: string,
  request?: SoundRequest,
  onChunk?: (chunk: Float32Array, decodedMs: number) => void | Promise<void>,
): Promise<Sound> {
  const soundOf = createSoundMaker();
  const pieces: Sound[] = [];
  let samples = 0;
  await job.pause();
  for await (const chunk of job.decoder.samples(uri, request)) {
    await job.pause();
    pieces.push(soundOf(chunk));
    samples += chunk.length;
    await onChunk?.(chunk, (samples * 1000) / SAMPLE_RATE);
  }
  return joinSounds(pieces);
}

export const soundOfTrack = (job: Preparation, { fileUri }: Track, make = () => decodeSound(job, fileUri)) =>
  job.scratch.sound(['sound', fileUri], make);

export const nameOf = ({ title }: { title: string }): string => `“${title}”`;

/** By library track. With `keepSound`, the one decoding also serves the search in the video. */
export async function findBeats(job: Preparation, tracks: readonly Track[], keepSound: boolean) {
  const grids = new Map<string, BeatGrid>();
  for (const [track, report] of withShares(tracks, (each) => each.durationMs, job.progress.of('beat'))) {
    const grid = await job.attempt(track.fileUri, nameOf(track), () =>
      job.saved.json(['grid', track.fileUri], async () => {
        const finder = createBeatFinder();
        const sound = await decodeSound(job, track.fileUri, {}, (chunk, decodedMs) => {
          report(decodedMs / track.durationMs);
          return job.run(finder.push(chunk));
        });
        if (keepSound) await soundOfTrack(job, track, async () => sound);
        return job.run(finder.finish());
      }),
    );
    report(1);
    if (!grid) continue;
    grids.set(track.id, grid);
    await job.db.write((batch, tables) => {
      const stored = tables.tracks.get(track.id);
      if (stored?.fileUri === track.fileUri && stored.bpm !== grid.bpm)
        batch.keep('tracks', { ...stored, bpm: grid.bpm });
    });
  }
  return grids;
}
