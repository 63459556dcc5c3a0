import type { ByteSource, IncomingFile } from '../types/files';
import type { AudioFormat, VideoFormat } from '../types/library';
import type { WithLock } from '../utils/locks';

export interface FileWriter {
  /** Appends, or overwrites at `position`. */
  write(bytes: Uint8Array, position?: number): Promise<void>;
  /** The file appears under its path only now. */
  close(): Promise<void>;
  abort(): Promise<void>;
}

export interface Transfer {
  signal?: AbortSignal;
  onProgress?: (bytesDone: number) => void;
}

/** The app's own files, by relative path. A file appears whole or not at all; a full disk is a `DiskFullError`. */
export interface FileStore {
  copyIn(file: IncomingFile, path: string, transfer?: Transfer): Promise<void>;
  create(path: string): Promise<FileWriter>;
  write(path: string, bytes: Uint8Array): Promise<void>;
  open(file: string | IncomingFile): Promise<ByteSource>;
  /** A stored file in the form that imports take. */
  asIncoming(path: string): Promise<IncomingFile>;
  /** Null when the file is gone. */
  sizeOf(path: string): Promise<number | null>;
  /** What a player or an image can load. */
  uriOf(path: string): Promise<string>;
  /** Names directly inside the folder; none if it is absent. */
  list(folder: string): Promise<string[]>;
  /** Moves a file, replacing any that is there. */
  move(from: string, to: string): Promise<void>;
  /** Removes a file, or a folder with all it holds, if it is there. */
  remove(path: string): Promise<void>;
  /** Named locks that hold for everything using this store, other browser tabs included. */
  withLock: WithLock;
}

export interface FilePicker {
  /** None when the user cancels. */
  pickFiles(kind: 'audio' | 'any'): Promise<IncomingFile[]>;
  pickFolder(): Promise<IncomingFile[]>;
}

export interface LibraryPorts {
  files: FileStore;
  picker: FilePicker;
  sha256(bytes: Uint8Array): Promise<Uint8Array>;
  canPlay(format: AudioFormat): boolean;
  canPlayVideo(format: VideoFormat): boolean;
}
