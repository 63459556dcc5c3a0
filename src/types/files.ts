import { z } from 'zod';

/** A file that is half made or has been replaced, and so may be deleted. `id` is its path. */
export const leftoverSchema = z.object({ id: z.string() });

export interface ByteSource {
  size: number;
  /** Each read waits for another process, so a few large ones are faster than many small ones. */
  readsAreSlow?: boolean;
  /** Shorter than asked at the end of the file. A caller that will not change the bytes can be spared a copy. */
  read(offset: number, length: number, use?: 'read-only'): Promise<Uint8Array>;
  close(): void;
}

/** A file on its way into the app: picked, unpacked or downloaded. */
export interface IncomingFile {
  name: string;
  /** Its folders inside what was picked, such as "PUMP 12/Music"; empty for a loose file. */
  folder: string;
  size: number;
  /** A URI on a phone, the bytes in a browser. */
  content: string | Blob;
}
