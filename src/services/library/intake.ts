import type { Batch } from '../../database/batch';
import type { IncomingFile } from '../../types/files';
import type { Admission, Inspection, Refusal, TrackTags } from '../../types/library';
import type { Track, TrackSource } from '../../types/track';
import { UserError } from '../../utils/errors';
import { searchKey } from '../../utils/text';
import type { CommonNeeds } from '../needs';
import { examine, type Examined } from './examine';
import { fingerprint } from './fingerprint';
import { idOfFile, recordTrack, TRACKS, type TrackFiles, type Stored } from './trackFiles';

export interface AddOptions {
  source: TrackSource;
  signal?: AbortSignal;
  /** Given for a release's music. A new track takes these in place of the file's own. */
  releaseTags?: Partial<TrackTags>;
  onProgress?: (fraction: number) => void;
  /** Runs within the write that records a track whose audio is new to this device. */
  onAdded?: (batch: Batch, track: Track) => void;
}

type Options = Partial<AddOptions> & { storedAt?: string };
type Audio = Stored & Pick<Track, 'durationMs' | 'fileName' | 'cutShort'>;
type Admit = (tracks: ReadonlyMap<string, Track>, audio: Audio, id: string, tags: TrackTags) => Admission;

const withAudio = (track: Track, audio: Audio): Admission => ({
  kind: 'restored',
  track: {
    ...track,
    ...audio,
    coverUri: audio.coverUri ?? track.coverUri,
    bpm: audio.fileUri === track.fileUri ? track.bpm : null,
    missing: false,
  },
});

/** One file's way into the library: examine, fingerprint, store, record. */
export function createIntake(
  needs: Pick<CommonNeeds, 'db' | 'files' | 'sha256' | 'canPlay'>,
  trackFiles: TrackFiles,
) {
  async function bringIn(examined: Examined, options: Options, admit: Admit) {
    const { signal, onProgress, onAdded, storedAt } = options;
    const { source, format, durationMs, cutShort, file, tags } = examined;
    const half = (from: number) => ({
      signal,
      onProgress: (bytes: number) => onProgress?.(from + Math.min(1, bytes / source.size) / 2),
    });
    const path =
      storedAt ?? `${TRACKS}/${await fingerprint(source, needs.sha256, half(0))}.${format.container}`;
    return trackFiles.keep(examined, path, half(0.5), (stored) =>
      needs.db.write((batch, tables) => {
        const { tracks, leftovers } = tables;
        const admission = admit(
          tracks,
          { ...stored, durationMs, cutShort: cutShort || undefined, fileName: file.name },
          idOfFile(path),
          tags,
        );
        const { track } = admission;
        recordTrack(batch, tables, track);
        if (!tracks.has(track.id) && leftovers.has(path)) onAdded?.(batch, track);
        return admission;
      }),
    );
  }

  const take = (file: IncomingFile, options: Options, admit: Admit) =>
    examine(needs, file, options.signal, (examined) => bringIn(examined, options, admit));

  return {
    /** Tags and true length. Stores nothing. */
    inspect: (file: IncomingFile): Promise<Inspection | Refusal> =>
      examine(needs, file, undefined, ({ tags, durationMs }): Inspection => ({
        kind: 'audio',
        ...tags,
        durationMs,
      })),

    /** Shows nothing to the user, and rejects only when cancelled. */
    addFile: (file: IncomingFile, options: AddOptions): Promise<Admission | Refusal> =>
      take(file, options, (tracks, audio, id, tags) => {
        // A relinked track holds audio that its id was not derived from. Under another title, it is another song.
        const isRelinked = ({ fileUri, title }: Track) =>
          fileUri === audio.fileUri &&
          searchKey(title) === searchKey(options.releaseTags?.title ?? tags.title);
        const track = tracks.get(id) ?? [...tracks.values()].find(isRelinked);
        const { source, releaseTags } = options;
        if (!track) {
          const added = { id, ...tags, ...releaseTags, ...audio, source, bpm: null, missing: false };
          return { kind: 'added', track: { ...added, cameWithRelease: !!releaseTags } };
        }
        const kept =
          releaseTags || track.cameWithRelease === false ? track : { ...track, cameWithRelease: false };
        return track.missing || track.fileUri !== audio.fileUri
          ? withAudio(kept, audio)
          : { kind: 'known', track: kept };
      }),

    /** Records a file that is among the tracks' already. Its id is in its name: mending may have changed its bytes. */
    adopt: async (path: string, name: string): Promise<Admission | Refusal> =>
      take({ ...(await needs.files.asIncoming(path)), name }, { storedAt: path }, (_, audio, id, tags) => ({
        kind: 'added',
        track: { id, ...tags, ...audio, source: 'local', bpm: null, missing: false },
      })),

    /** Gives a track this file's audio. It keeps its id and names, so playlists on every device still find it. */
    relink: (trackId: string, file: IncomingFile): Promise<Admission | Refusal> =>
      take(file, {}, (tracks, audio) => {
        const track = tracks.get(trackId);
        if (!track) throw new UserError('The track has been deleted.');
        return withAudio(track, audio);
      }),
  };
}

export type Intake = ReturnType<typeof createIntake>;
