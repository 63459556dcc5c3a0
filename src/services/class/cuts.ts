import { cutOf, CUTS_FOLDER } from '../../core/class/songTime';
import { resolveEntries, type Music } from '../../core/playlist/resolve';
import type { ClassTrack, Cut } from '../../types/class';
import { UserError } from '../../utils/errors';
import type { CutFile, FileCutter } from '../cutter';
import { pathsIn } from '../library/trackFiles';
import type { CommonNeeds } from '../needs';
import { readJson, writeJson } from '../wholeFiles';

type Trimmed = Pick<ClassTrack, 'fileUri'> & { cut: Cut };

export type CutsNeeds = Pick<CommonNeeds, 'db' | 'files'> & { cutFile: FileCutter };

/** An archived playlist's cuts are made only if it is played. */
const trimsIn = (music: Music): Trimmed[] =>
  [...music.playlists.values()]
    .filter(({ archived, entries }) => !archived && entries.some(({ trim }) => trim))
    .flatMap((playlist) => resolveEntries(playlist, music))
    .flatMap((entry) => {
      const cut = cutOf(entry);
      return cut && entry.track ? { cut, fileUri: entry.track.fileUri } : [];
    });

/** The files that trimmed entries play. Each is in a folder of its own, beside a record that says it is whole. */
export function createCuts({ db, files, cutFile }: CutsNeeds) {
  const tried = new Set<string>();
  const alone = <T>(work: () => Promise<T>) => files.withLock(CUTS_FOLDER, 'exclusive', work);
  const recordOf = ({ cut }: Trimmed) => `${cut.path}/cut.json`;

  async function find(trimmed: Trimmed): Promise<CutFile | null> {
    const file = (await readJson(files, recordOf(trimmed))) as CutFile | undefined;
    return file && (await files.sizeOf(file.path)) ? file : null;
  }

  async function make(trimmed: Trimmed): Promise<CutFile> {
    const { path, fromMs, toMs } = trimmed.cut;
    const file = await cutFile(trimmed.fileUri, { fromMs, toMs: toMs ?? Infinity }, `${path}/sound`);
    if (file.durationMs <= 0) throw new UserError('Its file has no sound in that part.');
    await writeJson(files, recordOf(trimmed), file);
    return file;
  }

  const fileFor = async (trimmed: Trimmed): Promise<CutFile> =>
    (await find(trimmed)) ?? alone(async () => (await find(trimmed)) ?? make(trimmed));

  return {
    fileFor,

    /** Makes what the playlists will need. A failure is left for cueing to meet again and tell. */
    async makeAhead(mayGoOn: () => boolean) {
      for (const trimmed of trimsIn(db.tables.getState())) {
        if (!mayGoOn()) return;
        if (tried.has(trimmed.cut.path)) continue;
        tried.add(trimmed.cut.path);
        await fileFor(trimmed).catch(() => null);
      }
    },

    /** The cuts that no playlist needs, nor any of `playing`. */
    async findUnused(playing: readonly ClassTrack[]): Promise<string[]> {
      const paths = await pathsIn(files, CUTS_FOLDER);
      const used = new Set([...trimsIn(db.tables.getState()), ...playing].map(({ cut }) => cut?.path));
      return paths.filter((path) => !used.has(path));
    },

    async remove(path: string) {
      tried.delete(path);
      await files.remove(path);
    },
  };
}

export type Cuts = ReturnType<typeof createCuts>;
