import type { FileStore } from '../../../ports/library';
import type { ByteSource } from '../../../types/files';
import { throwIfAborted } from '../../../utils/transfer';
import { createDrafts } from './drafts';
import { fileAt, ifAbsent, listFolder, folderAndName, removeEntry } from './opfs';

const PIECE_BYTES = 16 * 1024 ** 2;

const storedFile = async (path: string) => (await fileAt(path)).getFile();

/** Each `slice` holds the page until the browser's main process answers, so a song is read in one piece. */
function sourceOf(blob: Blob): ByteSource {
  let whole: Promise<ArrayBuffer> | undefined;
  return {
    size: blob.size,
    readsAreSlow: true,
    async read(offset, length, use) {
      const end = offset + length;
      if (blob.size > PIECE_BYTES) return new Uint8Array(await blob.slice(offset, end).arrayBuffer());
      const bytes = new Uint8Array(await (whole ??= blob.arrayBuffer()));
      return use === 'read-only' ? bytes.subarray(offset, end) : bytes.slice(offset, end);
    },
    close: () => (whole = undefined),
  };
}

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
      for (let at = 0; at < blob.size && !signal?.aborted; at += PIECE_BYTES) {
        await draft.write(blob.size > PIECE_BYTES ? blob.slice(at, at + PIECE_BYTES) : blob);
        onProgress?.(Math.min(blob.size, at + PIECE_BYTES));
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

    open: async (file) =>
      sourceOf(typeof file === 'string' ? await storedFile(file) : (file.content as Blob)),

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

    move: async (from, to) => (await fileAt(from)).move(...(await folderAndName(to, true))),
    // A page with no locks can store no files either, so its work fails with the reason.
    withLock: async (name, mode, work) =>
      navigator.locks?.request(`eightahead.${name}`, { mode }, () => work()) ?? work(),
  };
}
