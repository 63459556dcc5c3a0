import { gapSoundsOf, renderGap } from '../../core/class/gapAudio';
import type { FileStore } from '../../ports/library';
import type { ClassPlan } from '../../types/class';

export type ClassFiles = Pick<FileStore, 'sizeOf' | 'uriOf' | 'write'>;

/** A plan with the address of every file that it can need, so that nothing is awaited while it plays. */
export interface ReadyPlan {
  plan: ClassPlan;
  uris: ReadonlyMap<string, string>;
}

/** A gap whose sound cannot be written, on a full disk, has no address. The class then waits there for Play. */
export async function readyPlan(
  files: ClassFiles,
  plan: ClassPlan,
  onGapFailure: (error: unknown) => void,
): Promise<ReadyPlan> {
  const uris = new Map<string, string>();
  async function locate(path: string | null): Promise<boolean> {
    if (!path || !(await files.sizeOf(path))) return false;
    uris.set(path, await files.uriOf(path));
    return true;
  }

  const order = await Promise.all(
    plan.order.map(async (track) => {
      const [found] = await Promise.all([locate(track.fileUri), locate(track.coverUri)]);
      return found ? track : { ...track, skipped: 'missing' as const };
    }),
  );
  const failures: unknown[] = [];
  for (const [path, sound] of gapSoundsOf(order)) {
    if (await locate(path)) continue;
    await files.write(path, renderGap(sound)).catch((error) => failures.push(error));
    await locate(path);
  }
  if (failures.length > 0) onGapFailure(failures[0]);
  return { plan: { ...plan, order }, uris };
}
