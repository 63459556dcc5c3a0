import type { InputAudioTrack } from 'mediabunny';
import { lengthOf, type Stretch } from '../../core/analysis/sound';
import { contentKeyOf } from '../../core/release/largeFiles';
import type { Track } from '../../types/track';
import { UserError } from '../../utils/errors';
import { derivedId } from '../../utils/ids';
import { openMedia } from '../../utils/media';
import { cutAudio } from '../cutter';
import { TRACKS } from '../library/trackFiles';
import type { LongFile } from './longFile';
import type { Preparation } from './preparation';
import { withShares, type Report } from './progress';

/** The audio of one part of a long file. */
export interface PartFile extends Required<Pick<Track, 'id' | 'fileUri' | 'durationMs' | 'part'>> {
  /** Where a new file waits until it goes into the library. */
  waitsAt?: string;
}

const streamOf = ({ musicOnlyStream }: LongFile) => musicOnlyStream ?? 0;

/** Not from the part's own bytes, since each Ogg file that is written gets a random serial number. */
const idOfStretch = (file: LongFile, { fromMs, toMs }: Stretch) =>
  derivedId('part', contentKeyOf(file.uri), streamOf(file), fromMs, toMs);

/** Saved, since a part that was cut by version 1 has another id, and keeps it. */
export const trackIdOf = (preparation: Preparation, file: LongFile, part: Stretch): Promise<string> =>
  preparation
    .savedWith(file.uri)
    .json(['cut', streamOf(file), part.fromMs, part.toMs], async () => idOfStretch(file, part));

/** A part that was cut by version 1 ends after the next one begins. One that the user has relinked is theirs. */
export const isOldPart = ({ id, fileUri, part }: Track): boolean => !part && fileUri.includes(id);

/** Except in AAC, the decoder's run-up is heard at the start of an old part. */
async function startOfOldPart(audio: InputAudioTrack, fromMs: number): Promise<number> {
  const { EncodedPacketSink } = await import('mediabunny');
  const first = await new EncodedPacketSink(audio).getPacket(fromMs / 1000);
  const runUpSec = (await audio.getCodec()) === 'aac' ? 0 : await audio.getPreRollDuration();
  return Math.max(0, Math.round(((first?.timestamp ?? 0) - (runUpSec ?? 0)) * 1000));
}

async function cutAnew(preparation: Preparation, file: LongFile, audio: InputAudioTrack, stretch: Stretch) {
  const { files, library, scratch, scratchFolder } = preparation;
  const name = idOfStretch(file, stretch);
  async function cut() {
    const { path, zeroMs } = await cutAudio(
      preparation,
      { path: file.uri, audio },
      stretch,
      `${scratchFolder}/${name}`,
    );
    const inspected = await library.inspect(await files.asIncoming(path));
    if (inspected.kind === 'refused') throw new UserError(inspected.message);
    const fileUri = path.replace(scratchFolder, TRACKS);
    return { waitsAt: path, fileUri, durationMs: inspected.durationMs, part: { ...stretch, zeroMs } };
  }
  const saved = await scratch.json(['part', name], cut);
  return (await files.sizeOf(saved.waitsAt)) ? saved : cut();
}

/**
 * The audio for each of `parts`, cut only where the library does not have it. A part that it has keeps its 0:00,
 * from which its lines and the user's corrections count, and the part before ends there.
 */
export async function cutParts(
  preparation: Preparation,
  file: LongFile,
  parts: readonly Stretch[],
  report: Report,
): Promise<PartFile[]> {
  const input = await openMedia(await preparation.files.open(file.uri));
  try {
    const audio = (await input.getAudioTracks())[streamOf(file)];
    const plans: { id: string; stored?: Track; asked: Stretch; fromMs: number }[] = [];
    for (const asked of parts) {
      const id = await trackIdOf(preparation, file, asked);
      const stored = preparation.db.tables.getState().tracks.get(id);
      const fromMs =
        stored && isOldPart(stored)
          ? await startOfOldPart(audio, asked.fromMs)
          : (stored?.part ?? asked).fromMs;
      plans.push({ id, stored, asked, fromMs });
      await preparation.pause();
    }

    const cuts: PartFile[] = [];
    for (const [plan, reportPart] of withShares(plans, ({ asked }) => lengthOf(asked), report)) {
      reportPart(0);
      const { id, stored, asked, fromMs } = plan;
      const toMs = plans.find((next) => next.asked.fromMs === asked.toMs)?.fromMs ?? asked.toMs;
      const part = stored?.part ?? { fromMs, toMs, zeroMs: fromMs };
      if (stored && !stored.missing && !isOldPart(stored) && part.toMs === toMs) {
        cuts.push({ id, fileUri: stored.fileUri, durationMs: stored.durationMs, part });
      } else {
        cuts.push({ id, ...(await cutAnew(preparation, file, audio, { fromMs, toMs })) });
      }
    }
    report(1);
    return cuts;
  } finally {
    input.dispose();
  }
}
