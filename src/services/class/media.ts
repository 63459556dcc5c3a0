import { gapSoundsOf, renderGap } from '../../core/class/gapAudio';
import type { ClassPlan, ClassTrack } from '../../types/class';
import { messageOf } from '../../utils/errors';
import type { CommonNeeds } from '../needs';
import type { Cuts } from './cuts';

type Needs = Pick<CommonNeeds, 'files' | 'notify'> & { cuts: Cuts };

/** A plan with the address of every file that it can need, so that nothing is awaited while it plays. */
export interface ReadyPlan {
  plan: ClassPlan;
  uris: ReadonlyMap<string, string>;
}

/**
 * On a full disk the class still plays, and the user is told how: a track that cannot be cut plays whole, and at a
 * gap whose sound cannot be written the class waits for Play. `present` holds the files that were checked just now.
 */
export async function readyPlan(
  { files, cuts, notify }: Needs,
  plan: ClassPlan,
  present: readonly string[] = [],
): Promise<ReadyPlan> {
  const uris = new Map<string, string>();
  async function locate(path: string | null): Promise<boolean> {
    if (!path || !(present.includes(path) || (await files.sizeOf(path)))) return false;
    uris.set(path, await files.uriOf(path));
    return true;
  }

  const cutFailures: unknown[] = [];
  async function withCut(track: ClassTrack): Promise<ClassTrack> {
    const { cut, fileUri, rate } = track;
    if (!cut) return track;
    try {
      const { path, zeroMs, durationMs } = await cuts.fileFor({ cut, fileUri });
      uris.set(cut.path, await files.uriOf(path));
      return { ...track, fromMs: zeroMs, durationMs: Math.round(durationMs / rate) };
    } catch (error) {
      cutFailures.push(error);
      return { ...track, cut: null, isUncut: true, fromMs: 0, durationMs: Math.round(cut.songMs / rate) };
    }
  }

  const order = await Promise.all(
    plan.order.map(async (track) =>
      (await locate(track.fileUri)) ? withCut(track) : { ...track, skipped: 'missing' as const },
    ),
  );
  await Promise.all([...new Set(order.map(({ coverUri }) => coverUri))].map(locate));
  const gapFailures: unknown[] = [];
  for (const [path, sound] of gapSoundsOf(order)) {
    if (await locate(path)) continue;
    await files.write(path, renderGap(sound)).catch((error) => gapFailures.push(error));
    await locate(path);
  }

  const tell = (title: string, [error]: unknown[]) =>
    error && notify({ tone: 'error', title, detail: messageOf(error) });
  tell('A trim could not be made', cutFailures);
  tell('Breaks will wait for Play', gapFailures);
  return { plan: { ...plan, order }, uris };
}
