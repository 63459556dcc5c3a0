import type { File as StoredFile, FileHandle } from 'expo-file-system';
import type { FileStore, FileWriter } from '../../../ports/library';
import type { ByteSource, IncomingFile } from '../../../types/files';
import { createLocks } from '../../../utils/locks';
import { createDrafts, discard, isOnlyInCloud, type FileSystem } from './drafts';
import { readerOf } from './reader';

/** The records and the music. Videos and working files would fill the user's iCloud. */
const BACKED_UP = ['SQLite', 'tracks', 'covers'];

export function createPhoneFiles(fileSystem: FileSystem): FileStore {
  const { Directory, File, FileMode, Paths, native } = fileSystem;
  const drafts = createDrafts(fileSystem);
  const fileAt = (path: string) => new File(Paths.document, path);

  function setBackup({ name, uri }: { name: string; uri: string }) {
    if (!BACKED_UP.includes(name)) native.leaveOutOfBackup?.(uri);
  }
  Paths.document.list().forEach(setBackup);

  async function place(file: StoredFile, path: string) {
    const target = fileAt(path);
    target.parentDirectory.create({ intermediates: true, idempotent: true });
    setBackup(new Directory(Paths.document, path.split('/')[0]));
    await file.move(target, { overwrite: true });
  }

  async function create(path: string): Promise<FileWriter> {
    let open: { draft: StoredFile; handle: FileHandle } | null = null;
    let end = 0;

    async function abort() {
      if (!open) return;
      const { draft, handle } = open;
      open = null;
      handle.close();
      discard(draft);
    }
    async function guarded(bytesNeeded: number, step: () => unknown) {
      try {
        await step();
      } catch (error) {
        const failure = drafts.named(error, bytesNeeded);
        await abort();
        throw failure;
      }
    }
    function unfinished() {
      if (!open) throw new Error('The file has been closed.');
      return open;
    }

    await guarded(0, () => {
      const draft = drafts.next();
      draft.create();
      open = { draft, handle: draft.open(FileMode.WriteOnly) };
    });
    return {
      abort,
      write: (bytes, position = end) =>
        guarded(bytes.length, () => {
          const { handle } = unfinished();
          handle.offset = position;
          handle.writeBytes(bytes);
          end = Math.max(end, position + bytes.length);
        }),
      close: () =>
        guarded(0, async () => {
          const { draft, handle } = unfinished();
          handle.close();
          await place(draft, path);
          open = null;
        }),
    };
  }

  const read = (file: StoredFile, onClose?: () => void) =>
    readerOf(() => file.open(FileMode.ReadOnly), onClose);

  async function openCopy(file: IncomingFile): Promise<ByteSource> {
    const copy = await drafts.copyOf(file);
    return read(copy, () => discard(copy));
  }

  async function openIncoming(file: IncomingFile): Promise<ByteSource> {
    const uri = file.content as string;
    if (isOnlyInCloud(native, uri)) return openCopy(file);
    try {
      return read(new File(uri));
    } catch {
      // Some Android apps hand a file over only as a stream, which can be copied but not searched.
      return openCopy(file);
    }
  }

  return {
    create,
    withLock: createLocks(),
    open: async (file) => (typeof file === 'string' ? read(fileAt(file)) : openIncoming(file)),
    uriOf: async (path) => fileAt(path).uri,
    move: (from, to) => place(fileAt(from), to),

    async copyIn(file, path, transfer) {
      const draft = await drafts.copyOf(file, transfer);
      await place(draft, path).catch((error) => {
        const failure = drafts.named(error);
        discard(draft);
        throw failure;
      });
    },

    async write(path, bytes) {
      const writer = await create(path);
      await writer.write(bytes);
      await writer.close();
    },

    async asIncoming(path) {
      const { size, uri } = fileAt(path);
      return { name: path.replace(/.*\//, ''), folder: '', size, content: uri };
    },

    async sizeOf(path) {
      const file = fileAt(path);
      return file.exists ? file.size : null;
    },

    async list(path) {
      const folder = new Directory(Paths.document, path);
      // Unlike list(), this makes no native object for each file.
      return folder.exists ? (folder.info().files ?? []) : [];
    },

    async remove(path) {
      discard(fileAt(path));
      discard(new Directory(Paths.document, path));
    },
  };
}
