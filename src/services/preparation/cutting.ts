import type { Input } from 'mediabunny';
import type { Stretch } from '../../core/analysis/sound';
import type { TrackTags } from '../../types/library';
import type { Track } from '../../types/track';
import { UserError } from '../../utils/errors';
import { derivedId } from '../../utils/ids';
import { mediaTarget } from '../../utils/media';
import { DiskFullError } from '../../utils/transfer';
import type { Preparation } from './job';

const SECONDS_AT_ONCE = 1;

interface Cut extends Stretch {
  uri: string;
  /** Shared by a file's cuts, since indexing an hour of packets cannot be done in slices. */
  input: Input;
  stream: number;
}

/** Copies the packets as they are, with those before the cut that a decoder needs in order to start cleanly. */
async function writeCut(job: Preparation, { input, stream, fromMs, toMs }: Cut, path: string) {
  const media = await import('mediabunny');
  const writer = await job.files.create(path);
  try {
    const wanted = (await input.getAudioTracks())[stream];
    const codec = await wanted.getCodec();
    const formats = [
      media.Mp3OutputFormat,
      media.FlacOutputFormat,
      media.WavOutputFormat,
      media.OggOutputFormat,
    ];
    const format = formats
      .map((Format) => new Format())
      .find((each) => codec && each.getSupportedCodecs().includes(codec));
    const conversion = await media.Conversion.init({
      input,
      output: new media.Output({
        format: format ?? new media.Mp4OutputFormat(),
        target: await mediaTarget(writer),
      }),
      tracks: 'all',
      video: { discard: true },
      audio: (track) => ({ discard: track !== wanted }),
      // mediabunny's check of an MP3's start this early fails on rounding, and its run-up reaches almost as far back.
      trim: { start: codec === 'mp3' && fromMs < 1000 ? 0 : fromMs / 1000, end: toMs / 1000 },
      copy: { mode: 'forced', shiftTolerance: Infinity },
      // With no date in it, every device makes the same file, and so the same track.
      tags: { creationTime: null },
      showWarnings: false,
    });
    if (!conversion.isValid) throw new UserError('Its sound is of a kind that cannot be cut.');
    for (let until = SECONDS_AT_ONCE; conversion.state !== 'done'; until += SECONDS_AT_ONCE) {
      await job.pause();
      await conversion.execute({ until });
    }
    await writer.close();
  } catch (error) {
    await writer.abort();
    throw error;
  }
}

/** Makes a library track of part of a long file, unless it has been made before. */
export async function cutTrack(job: Preparation, cut: Cut, tags: TrackTags): Promise<Track> {
  const { uri, stream, fromMs, toMs } = cut;
  async function add(): Promise<Track> {
    const path = `${job.scratchFolder}/cut-${derivedId(uri, stream, fromMs, toMs)}`;
    if ((await job.files.sizeOf(path)) === null) await writeCut(job, cut, path);
    const file = { ...(await job.files.asIncoming(path)), name: tags.title };
    const result = await job.library.addFile(file, {
      source: 'local',
      signal: job.signal,
      releaseTags: tags,
    });
    if (result.kind !== 'refused') return result.track;
    throw result.reason === 'disk-full' ? new DiskFullError() : new UserError(result.message);
  }
  const trackId = await job.savedWith(uri).json(['cut', stream, fromMs, toMs], async () => (await add()).id);
  const track = job.db.tables.getState().tracks.get(trackId);
  if (!track || track.missing) return add();
  // Notes that came later name it, unless the user has.
  if (track.title !== tags.title && track.title === track.fileName) {
    await job.db.write((batch, { tracks }) => {
      if (tracks.get(trackId) === track) batch.keep('tracks', { ...track, ...tags, fileName: tags.title });
    });
  }
  return track;
}
