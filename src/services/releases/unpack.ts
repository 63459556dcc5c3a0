import type { StagedFile } from '../../core/release/draft/types';
import { kindOf, pathParts, stemOf } from '../../core/release/files/fileNames';
import { archiveProblem, sizeProblem } from '../../core/release/files/screening';
import type { Job } from '../../types/job';
import { UserError } from '../../utils/errors';
import { newId } from '../../utils/ids';
import { sumOf } from '../../utils/numbers';
import { throwIfAborted } from '../../utils/transfer';
import { isOutsideFailure } from '../library/failures';
import type { Needs } from './needs';

/** A release's archive may hold its music as another, and no deeper. */
const DEEPEST = 2;

/** Unpacks an archive into a new folder under `staging`. If it is refused, nothing of it stays. */
export async function unpack(
  { files, openArchive }: Pick<Needs, 'files' | 'openArchive'>,
  outermost: StagedFile,
  staging: string,
  { signal, report }: Job,
): Promise<StagedFile[]> {
  const folder = `${staging}/${newId()}`;
  const declared: { size: number }[] = [];

  async function unpackOne(zip: StagedFile, depth: number): Promise<StagedFile[]> {
    if (depth > DEEPEST)
      throw new UserError('It holds archives inside archives. Unpack it, then choose the folder.');
    const transfer = (verb: string, done: number, total: number) => {
      const onProgress = (bytes: number) =>
        report({ step: `${verb} ${zip.name}`, fraction: (done + bytes) / (total || 1) });
      onProgress(0);
      return { signal, onProgress };
    };
    const archive = await openArchive(zip, `${folder}/${newId()}`, transfer('Opening', 0, zip.size));
    try {
      const entries = archive.entries.filter((entry) => kindOf(entry.path) !== 'litter');
      const problem = archiveProblem(archive.entries) ?? sizeProblem([...declared, ...entries]);
      if (problem) throw new UserError(problem);
      declared.push(...entries);

      const total = sumOf(entries, (entry) => entry.size);
      const unpacked: StagedFile[] = [];
      let done = 0;
      for (const entry of entries) {
        const path = `${folder}/${newId()}`;
        await archive.unpack(entry, path, transfer('Unpacking', done, total));
        done += entry.size;
        const parts = [...pathParts(zip.folder), stemOf(zip.name), ...pathParts(entry.path)];
        const file = {
          ...(await files.asIncoming(path)),
          name: parts.pop() ?? '',
          folder: parts.join('/'),
          path,
        };
        if (kindOf(entry.path) === 'archive') {
          unpacked.push(...(await unpackOne(file, depth + 1)));
          await files.remove(path);
        } else {
          unpacked.push(file);
        }
      }
      return unpacked;
    } finally {
      await archive.close();
    }
  }

  try {
    return await unpackOne(outermost, 1);
  } catch (error) {
    await files.remove(folder);
    throwIfAborted(signal);
    if (error instanceof UserError || isOutsideFailure(error)) throw error;
    throw new UserError('It is damaged, or is not a ZIP archive. Download it again.', { cause: error });
  }
}
