import type { Batch } from '../../database/batch';
import type { Transfer } from '../../ports/library';
import type { IncomingFile } from '../../types/files';
import type { Admission, Inspection, Refusal, TrackTags } from '../../types/library';
import type { Tables } from '../../types/records';
import type { NamedSong, Track, TrackSource } from '../../types/track';
import { UserError } from '../../utils/errors';
import { searchKey } from '../../utils/text';
import type { CommonNeeds } from '../needs';
import { recordRelink } from './corrections';
import { examine } from './examine';
import { fingerprint } from './fingerprint';
import { idOfFile, recordTrack, TRACKS, type TrackFiles, type Stored } from './trackFiles';

interface AddOptions {
  source: TrackSource;
  signal?: AbortSignal;
  /** Given for a release's music. A new track takes these in place of the file's own. */
  releaseTags?: Partial<TrackTags>;
  onProgress?: (fraction: number) => void;
  /** Runs within the write that records a track whose audio is new to this device. */
  onAdded?: (batch: Batch, track: Track) => void;
}

type Options = Partial<AddOptions> & { storedAt?: string };

/** A file that has been stored, and is yet to be recorded. */
interface Arrival {
  id: string;
  tags: TrackTags;
  audio: Stored & Pick<Track, 'durationMs' | 'fileName' | 'cutShort'>;
}

type Admit = (arrival: Arrival, tracks: Tables['tracks']) => Admission;

const isBroken = ({ damaged, cutShort }: Track) => damaged || cutShort;
const hasTitle = (track: Track, title: string) => searchKey(track.title) === searchKey(title);

const asNewTrack = ({ id, tags, audio }: Arrival, more: Partial<Track> = {}): Admission => ({
  kind: 'added',
  track: { id, ...tags, ...audio, source: 'local', bpm: null, missing: false, ...more },
});

const withAudio = (track: Track, { audio }: Arrival): Admission => ({
  kind: 'restored',
  track: {
    ...track,
    ...audio,
    coverUri: audio.coverUri ?? track.coverUri,
    bpm: audio.fileUri === track.fileUri ? track.bpm : null,
    missing: false,
  },
});

/** Undefined for the track's own file, and for another song's. A broken file may have lost its tags. */
function asOtherCopyOf(track: Track, { id, tags, audio }: Arrival): NamedSong | undefined {
  if (id === track.id || !(hasTitle(track, tags.title) || (isBroken(track) && !track.artist)))
    return undefined;
  return { trackId: id, title: tags.title, artist: tags.artist, durationMs: audio.durationMs };
}

function admitImport(
  arrival: Arrival,
  tracks: Tables['tracks'],
  { source, releaseTags }: AddOptions,
): Admission {
  const { id, tags, audio } = arrival;
  // A relinked track holds audio that its id was not derived from. Under another title, it is another song.
  const isRelinked = (track: Track) =>
    track.fileUri === audio.fileUri && hasTitle(track, releaseTags?.title ?? tags.title);
  const known = tracks.get(id) ?? [...tracks.values()].find(isRelinked);
  if (!known) return asNewTrack(arrival, { ...releaseTags, source, cameWithRelease: !!releaseTags });
  const track = releaseTags || known.cameWithRelease === false ? known : { ...known, cameWithRelease: false };
  const undoesRelink = track.fileUri !== audio.fileUri && !track.originalIsBroken;
  return track.missing || undoesRelink ? withAudio(track, arrival) : { kind: 'known', track };
}

function admitRelink(arrival: Arrival, track: Track | undefined): Admission {
  if (!track) throw new UserError('The track has been deleted.');
  if (!track.missing && track.fileUri === arrival.audio.fileUri)
    throw new UserError('This is the file that the track has already. Download or copy it again.');
  const leavesBrokenOriginal = isBroken(track) && idOfFile(track.fileUri) === track.id;
  return withAudio(leavesBrokenOriginal ? { ...track, originalIsBroken: true } : track, arrival);
}

/** One file's way into the library: examine, fingerprint, store, record. */
export function createIntake(
  needs: Pick<CommonNeeds, 'db' | 'files' | 'sha256' | 'canPlay'>,
  trackFiles: TrackFiles,
) {
  const record = (arrival: Arrival, admit: Admit, onAdded: Options['onAdded']) =>
    needs.db.write((batch, tables) => {
      const admission = admit(arrival, tables.tracks);
      const before = tables.tracks.get(admission.track.id);
      recordTrack(batch, tables, admission.track);
      if (!before && tables.leftovers.has(arrival.audio.fileUri)) onAdded?.(batch, admission.track);
      if (before && before.fileUri !== admission.track.fileUri)
        recordRelink(batch, tables, before, asOtherCopyOf(before, arrival));
      return admission;
    });

  const take = (file: IncomingFile, { signal, onProgress, onAdded, storedAt }: Options, admit: Admit) =>
    examine(needs, file, signal, async (examined) => {
      const { source, format, durationMs, cutShort, tags } = examined;
      const half = (from: number) => ({
        signal,
        onProgress: (bytes: number) => onProgress?.(from + Math.min(1, bytes / source.size) / 2),
      });
      const id = storedAt ? idOfFile(storedAt) : await fingerprint(source, needs.sha256, half(0));
      return trackFiles.keep(
        examined,
        storedAt ?? `${TRACKS}/${id}.${format.container}`,
        half(0.5),
        (stored) => {
          const audio = { ...stored, durationMs, cutShort: cutShort || undefined, fileName: file.name };
          return record({ id, tags, audio }, admit, onAdded);
        },
      );
    });

  return {
    /** Tags and true length. Stores nothing. */
    inspect: (file: IncomingFile): Promise<Inspection | Refusal> =>
      examine(needs, file, undefined, ({ tags, durationMs }): Inspection => ({
        kind: 'audio',
        ...tags,
        durationMs,
      })),

    /** Stores a file at `path` in the wrapping that a track of it would have. It makes no track. */
    rewrap: (file: IncomingFile, path: string, transfer: Transfer): Promise<Refusal | void> =>
      examine(needs, file, transfer.signal, (examined) => trackFiles.storeAudio(examined, path, transfer)),

    /** Shows nothing to the user, and rejects only when cancelled. */
    addFile: (file: IncomingFile, options: AddOptions): Promise<Admission | Refusal> =>
      take(file, options, (arrival, tracks) => admitImport(arrival, tracks, options)),

    /** Records a file that is among the tracks' already. Its id is in its name: mending may have changed its bytes. */
    adopt: async (path: string, name: string): Promise<Admission | Refusal> =>
      take({ ...(await needs.files.asIncoming(path)), name }, { storedAt: path }, (arrival) =>
        asNewTrack(arrival),
      ),

    /** Gives a track this file's audio. It keeps its id and names, so playlists on every device still find it. */
    relink: (trackId: string, file: IncomingFile): Promise<Admission | Refusal> =>
      take(file, {}, (arrival, tracks) => admitRelink(arrival, tracks.get(trackId))),
  };
}

export type Intake = ReturnType<typeof createIntake>;
