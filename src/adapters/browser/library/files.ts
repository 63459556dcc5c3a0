import type { FileStore } from '../../../ports/library';
import { throwIfAborted } from '../../../utils/transfer';
import { createDrafts } from './drafts';
import { fileAt, ifAbsent, listFolder, placeOf, removeEntry } from './opfs';

const COPY_BYTES = 16 * 1024 ** 2;

const storedFile = async (path: string) => (await fileAt(path)).getFile();

export function createBrowserFiles(): FileStore {
  const startDraft = createDrafts();
  const urls = new Map<string, { version: string; url: string }>();

  return {
    create: startDraft,
    list: listFolder,
    remove: removeEntry,

    async copyIn(file, path, { signal, onProgress } = {}) {
      const blob = file.content as Blob;
      throwIfAborted(signal);
      const draft = await startDraft(path);
      for (let at = 0; at < blob.size && !signal?.aborted; at += COPY_BYTES) {
        await draft.write(blob.slice(at, at + COPY_BYTES));
        onProgress?.(Math.min(blob.size, at + COPY_BYTES));
      }
      if (signal?.aborted) await draft.abort();
      throwIfAborted(signal);
      await draft.close();
    },

    async write(path, bytes) {
      const draft = await startDraft(path);
      await draft.write(bytes);
      await draft.close();
    },

    async open(file) {
      const blob = typeof file === 'string' ? await storedFile(file) : (file.content as Blob);
      return {
        size: blob.size,
        read: async (offset, length) =>
          new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
        close() {},
      };
    },

    async asIncoming(path) {
      const content = await storedFile(path);
      return { name: content.name, folder: '', size: content.size, content };
    },

    sizeOf: (path) => storedFile(path).then((file) => file.size, ifAbsent(null)),

    async uriOf(path) {
      const file = await storedFile(path);
      // An address stops working once its file has been written again.
      const version = `${file.size}/${file.lastModified}`;
      const known = urls.get(path);
      if (known?.version === version) return known.url;
      if (known) URL.revokeObjectURL(known.url);
      const url = URL.createObjectURL(file);
      urls.set(path, { version, url });
      return url;
    },

    move: async (from, to) => (await fileAt(from)).move(...(await placeOf(to, true))),
    withLock: async (name, mode, job) => navigator.locks.request(`eightahead.${name}`, { mode }, () => job()),
  };
}
