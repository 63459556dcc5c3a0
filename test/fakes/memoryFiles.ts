import { createHash } from 'node:crypto';
import { createLocks } from '../../src/utils/locks';
import { DiskFullError, throwIfAborted } from '../../src/utils/transfer';

export const incomingFile = (name, bytes, folder = '') => ({
  name,
  folder,
  size: bytes.length,
  content: new Blob([bytes]),
});

/**
 * A file store in memory. `contents` maps each path to its bytes. Set `full` to make every write fail,
 * or `capacity` to let only that many bytes fit.
 */
export function createMemoryFiles() {
  const contents = new Map();

  function bytesAt(path) {
    if (!contents.has(path)) throw new Error(`No such file: ${path}`);
    return contents.get(path);
  }
  const bytesOf = async (file) =>
    typeof file === 'string' ? bytesAt(file) : new Uint8Array(await file.content.arrayBuffer());
  const pathsUnder = (folder) => [...contents.keys()].filter((path) => path.startsWith(`${folder}/`));

  function needRoom(size) {
    const used = [...contents.values()].reduce((total, bytes) => total + bytes.length, 0);
    if (store.full || used + size > store.capacity) throw new DiskFullError();
  }

  const store = {
    contents,
    full: false,
    capacity: Infinity,
    withLock: createLocks(),

    async write(path, bytes) {
      needRoom(bytes.length);
      contents.set(path, new Uint8Array(bytes));
    },

    async copyIn(file, path, { signal, onProgress } = {}) {
      const bytes = await bytesOf(file);
      onProgress?.(bytes.length);
      throwIfAborted(signal);
      await store.write(path, bytes);
    },

    async create(path) {
      const pieces = [];
      let end = 0;
      return {
        async write(bytes, position = end) {
          end = Math.max(end, position + bytes.length);
          needRoom(end);
          pieces.push([new Uint8Array(bytes), position]);
        },
        async close() {
          const whole = new Uint8Array(end);
          for (const [bytes, position] of pieces) whole.set(bytes, position);
          await store.write(path, whole);
        },
        async abort() {},
      };
    },

    async open(file) {
      const bytes = await bytesOf(file);
      return {
        size: bytes.length,
        read: async (offset, length) => bytes.slice(offset, offset + length),
        close() {},
      };
    },

    asIncoming: async (path) => incomingFile(path.split('/').pop(), bytesAt(path)),
    sizeOf: async (path) => contents.get(path)?.length ?? null,
    uriOf: async (path) => `memory://${path}`,
    list: async (folder) => [
      ...new Set(pathsUnder(folder).map((path) => path.slice(folder.length + 1).split('/')[0])),
    ],

    async move(from, to) {
      const bytes = bytesAt(from);
      contents.delete(from);
      contents.set(to, bytes);
    },

    async remove(path) {
      for (const gone of [path, ...pathsUnder(path)]) contents.delete(gone);
    },
  };
  return store;
}

/** What `createLibraryService` needs beside the database, for a device that plays everything. */
export const createMemoryLibraryPorts = (files = createMemoryFiles()) => ({
  files,
  picker: { pickFiles: async () => [], pickFolder: async () => [] },
  sha256: async (bytes) => new Uint8Array(createHash('sha256').update(bytes).digest()),
  canPlay: () => true,
  canPlayVideo: () => true,
});
