import { z } from 'zod';
import { createBeatFinder } from '../../core/analysis/beat';
import { createLoudnessMeter } from '../../core/analysis/loudness';
import { createDropoutFinder } from '../../core/library/dropouts';
import { NOT_ANALYSED } from '../../core/library/songs';
import { SAMPLE_RATE } from '../../types/media';
import type { Findings, Track } from '../../types/track';
import { isSameValue } from '../../utils/json';
import type { Pacer } from '../jobs/pacer';
import { analysisPathOf } from '../library/trackFiles';
import type { CommonNeeds } from '../needs';
import { readJson, writeJson } from '../wholeFiles';

/** Decoders disagree about a whole file's length by much less than this. */
const LOST_MS = 1000;
/** A waveform above this at its end has not faded out. */
const STILL_PLAYING = 0.05;

const analysisSchema = z.object({
  grid: z.object({
    bpm: z.number().nullable(),
    sure: z.boolean(),
    beatsMs: z.array(z.number()),
    downbeatsMs: z.array(z.number()),
  }),
  /** In LUFS. */
  loudness: z.number().nullable(),
  /** Levels from 0 to 1, evenly spread over what was decoded. */
  waveform: z.array(z.number()),
  decodedMs: z.number(),
  dropsOut: z.boolean(),
});

export type Analysis = z.infer<typeof analysisSchema>;

type AnalyseNeeds = Pick<CommonNeeds, 'files' | 'decoder'> & Pacer;
type OnChunk = (chunk: Float32Array, decodedMs: number) => void;

export const savedAnalysis = async ({ files }: Pick<CommonNeeds, 'files'>, { fileUri }: Track) =>
  analysisSchema.safeParse(await readJson(files, analysisPathOf(fileUri))).data;

async function decodeAndMeasure({ decoder, pause, run }: AnalyseNeeds, track: Track, onChunk: OnChunk) {
  const [finder, meter, dropouts] = [createBeatFinder(), createLoudnessMeter(), createDropoutFinder()];
  let decodedMs = 0;
  await pause();
  for await (const chunk of decoder.samples(track.fileUri)) {
    await pause();
    decodedMs += (chunk.length * 1000) / SAMPLE_RATE;
    onChunk(chunk, decodedMs);
    await run(finder.push(chunk));
    await run(meter.push(chunk));
    dropouts.push(chunk);
  }
  return {
    grid: await run(finder.finish()),
    ...(await run(meter.finish())),
    decodedMs,
    dropsOut: dropouts.hasFound(),
  };
}

/** Decodes a file only the first time that anyone asks, in any tab. `onChunk` hears that decoding. */
export function analyse(needs: AnalyseNeeds, track: Track, onChunk: OnChunk): Promise<Analysis> {
  const path = analysisPathOf(track.fileUri);
  return needs.files.withLock(path, 'exclusive', async () => {
    const saved = await savedAnalysis(needs, track);
    if (saved) return saved;
    const analysis = await decodeAndMeasure(needs, track, onChunk);
    await writeJson(needs.files, path, analysis);
    // The track may have been deleted meanwhile.
    if (!(await needs.files.sizeOf(track.fileUri))) await needs.files.remove(path);
    return analysis;
  });
}

const isDamaged = ({ durationMs, fileUri, cutShort }: Track, { decodedMs, dropsOut, waveform }: Analysis) =>
  decodedMs < durationMs - LOST_MS ||
  // Zeros in any other format are not valid sound, so its silence was put there on purpose.
  (dropsOut && fileUri.endsWith('.wav')) ||
  (cutShort && waveform.at(-1)! > STILL_PLAYING);

export const findingsOf = (track: Track, analysis: Analysis): Findings => ({
  bpm: analysis.grid.bpm,
  beatIsSure: analysis.grid.sure,
  ...(analysis.loudness !== null && { loudness: analysis.loudness }),
  ...(isDamaged(track, analysis) && { damaged: true }),
});

/** One write for them all. A track that has been given another file since is left as it is. */
export const storeFindings = ({ db }: Pick<CommonNeeds, 'db'>, found: readonly [Track, Findings][]) =>
  db.write((batch, { tracks }) => {
    for (const [{ id, fileUri }, findings] of found) {
      const stored = tracks.get(id);
      if (stored?.fileUri !== fileUri) continue;
      const track = { ...stored, ...NOT_ANALYSED, ...findings };
      if (!isSameValue(track, stored)) batch.keep('tracks', track);
    }
  });
