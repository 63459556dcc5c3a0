import { newId } from '../../../utils/ids';
import { DiskFullError } from '../../../utils/transfer';
import { fileAt, listFolder, openRoot, folderAndName, removeEntry } from './opfs';

const FOLDER = 'drafts';
const lockOf = (tab: string) => `eightahead.drafts.${tab}`;

/** A draft is named after its tab, which holds a lock for as long as it lives. */
async function removeAbandoned() {
  for (const name of await listFolder(FOLDER)) {
    await navigator.locks.request(
      lockOf(name.split('.')[0]),
      { ifAvailable: true },
      (free) => free && removeEntry(`${FOLDER}/${name}`),
    );
  }
}

/** When a write runs out of room, Chromium sometimes reports instead that its source could not be read. */
const isBlamedWrongly = (data: Uint8Array | Blob, error: unknown) =>
  data instanceof Blob &&
  (error as Error | null)?.name === 'NotReadableError' &&
  data.arrayBuffer().then(Boolean, () => false);

/** WebKit writes the whole buffer behind a view (its bug 302733). */
const withOwnBuffer = (bytes: Uint8Array) =>
  (bytes.length === bytes.buffer.byteLength ? bytes : new Uint8Array(bytes)) as BufferSource;

/** Writes each file as a draft, and moves it to its path once it is whole. */
export function createDrafts() {
  const tab = newId();
  let count = 0;
  let claimed: Promise<void> | undefined;
  // What cannot be removed now is tried again at the next start.
  removeAbandoned().catch(() => undefined);

  function claim() {
    // Without this a browser may empty the library when its disk runs low.
    void navigator.storage.persist();
    return new Promise<void>((held) => {
      void navigator.locks.request(lockOf(tab), () => new Promise(() => held()));
    });
  }

  return async function startDraft(path: string) {
    const draftPath = `${FOLDER}/${tab}.${count++}`;
    let stream: FileSystemWritableFileStream | undefined;
    let end = 0;
    let cursor = 0;

    async function abort() {
      await stream?.abort().catch(() => undefined);
      await removeEntry(draftPath).catch(() => undefined);
    }
    async function fail(error: unknown): Promise<never> {
      await abort();
      throw error instanceof DOMException && error.name === 'QuotaExceededError'
        ? new DiskFullError()
        : error;
    }

    await openRoot();
    await (claimed ??= claim());
    const draft = await fileAt(draftPath, true).catch(fail);
    const open = (stream = await draft.createWritable().catch(fail));
    return {
      abort,
      write(data: Uint8Array | Blob, position = end) {
        const [content, size] = data instanceof Blob ? [data, data.size] : [withOwnBuffer(data), data.length];
        // WebKit counts a write that names its position against the quota many times over (its bug 320355).
        const written = open.write(
          position === cursor ? content : { type: 'write', position, data: content },
        );
        cursor = position + size;
        end = Math.max(end, cursor);
        return written.catch(async (error) =>
          fail((await isBlamedWrongly(data, error)) ? new DiskFullError() : error),
        );
      },
      close: () =>
        open
          .close()
          .then(async () => draft.move(...(await folderAndName(path, true))))
          .catch(fail),
    };
  };
}
