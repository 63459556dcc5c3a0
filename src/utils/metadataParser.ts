import { parseFromTokenizer, type IOptions } from 'music-metadata';
import { AbstractRandomAccessTokenizer, EndOfStreamError, type IRandomAccessFileInfo } from 'strtok3';
import type { ByteSource } from '../types/files';

const WINDOW_BYTES = 64 * 1024;

/** The parsers ask for a few bytes at a time, so this keeps a window of the file at hand. */
class SourceTokenizer extends AbstractRandomAccessTokenizer {
  readonly fileInfo: IRandomAccessFileInfo;
  private readonly source: ByteSource;
  private window: Uint8Array = new Uint8Array();
  private windowStart = 0;

  constructor(source: ByteSource, path: string) {
    super();
    this.source = source;
    this.fileInfo = { size: source.size, path };
  }

  protected async readAt(
    target: Uint8Array,
    wanted: { position: number; length: number; mayBeLess?: boolean },
  ) {
    const { position, mayBeLess } = wanted;
    const length = Math.max(0, Math.min(wanted.length, this.source.size - position));
    if (length < wanted.length && !mayBeLess) throw new EndOfStreamError();
    if (position < this.windowStart || position + length > this.windowStart + this.window.length) {
      this.window = await this.source.read(position, Math.max(length, WINDOW_BYTES));
      this.windowStart = position;
    }
    const from = position - this.windowStart;
    target.set(this.window.subarray(from, from + length));
    return length;
  }
}

export const parseSource = (source: ByteSource, extension: string, options?: IOptions) =>
  parseFromTokenizer(new SourceTokenizer(source, extension), { ...options });
