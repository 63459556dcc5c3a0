import { LIMITS } from '../../types/limits';
import { groupsOf } from '../../utils/collections';
import { homeOf } from '../../core/release/draft/grouping';
import type { FileProblem, Found, StagedFile } from '../../core/release/draft/types';
import { kindOf, pathParts } from '../../core/release/files/fileNames';
import { sizeProblem } from '../../core/release/files/screening';
import type { Job } from '../../types/job';
import { UserError } from '../../utils/errors';
import { counted } from '../../utils/text';
import { throwIfAborted } from '../../utils/transfer';
import { refusalFor } from '../library/failures';
import type { Needs } from './needs';
import { readFile } from './readFile';
import { sampleOf } from './sample';
import { unpack } from './unpack';

/** The folder that the user picked is never litter, whatever its name. */
const isLitter = ({ folder, name }: StagedFile) =>
  kindOf([...pathParts(folder).slice(1), name].join('/')) === 'litter';

/** Unpacks and reads what was handed in. A bad file is a problem in the result, and spoils no other. */
export async function gather(needs: Needs, incoming: readonly StagedFile[], staging: string, job: Job) {
  const found: Found[] = [];
  const problems: FileProblem[] = [];
  async function attempt(file: StagedFile, step: () => Promise<unknown>) {
    throwIfAborted(job.signal);
    try {
      await step();
    } catch (error) {
      throwIfAborted(job.signal);
      if (!(error instanceof UserError)) needs.diagnostics.report(error);
      problems.push({ fileName: file.name, message: refusalFor(file.name, error).message });
    }
  }

  const wanted = incoming.filter((file) => !isLitter(file));
  if (wanted.length > LIMITS.filesPerImport) {
    throw new UserError(`One import takes at most ${counted(LIMITS.filesPerImport, 'file')}. Choose fewer.`);
  }
  const archives = wanted.filter((file) => kindOf(file.name) === 'archive');
  const loose = wanted.filter((file) => !archives.includes(file));
  const files = groupsOf(loose, (file) => homeOf(file.folder)).flatMap((group) => {
    const message = sizeProblem(group);
    if (message) problems.push({ fileName: homeOf(group[0].folder) || 'The selection', message });
    return message ? [] : group;
  });

  for (const archive of archives) {
    await attempt(archive, async () => files.push(...(await unpack(needs, archive, staging, job))));
    if (archive.path) await needs.files.remove(archive.path);
  }
  for (const [index, file] of files.entries()) {
    job.report({ step: `Reading ${file.name}`, fraction: index / files.length });
    await attempt(file, async () =>
      found.push(await readFile(needs, { ...file, sample: await sampleOf(needs, file) }, job.signal)),
    );
  }
  throwIfAborted(job.signal);
  return { found, problems };
}
