import { z } from 'zod';
import { jsonIn } from '../utils/json';
import type { Diagnostics } from './diagnostics';
import type { CommonNeeds } from './needs';

export type DeletionNeeds = Pick<CommonNeeds, 'files' | 'preferences'> & {
  diagnostics: Pick<Diagnostics, 'report'>;
};

interface DeletionKind<Request> {
  name: string;
  schema: z.ZodType<Request>;
  /** Removes the files first, since changing a record needs room. Gives whether the records were stored. */
  carryOut(request: Request): Promise<boolean>;
  /** False when what it names has been imported again since. */
  stillStands(request: Request): boolean | Promise<boolean>;
}

/**
 * Gives a function that deletes, and finishes the deletions that a kill or a full disk cut short. Requests wait in
 * the preferences, which a browser still stores when its files and database are over quota.
 */
export function createDeletion<Request>(
  { files, preferences, diagnostics }: DeletionNeeds,
  { name, schema, carryOut, stillStands }: DeletionKind<Request>,
) {
  const key = `eightahead.deleting.${name}`;
  const waiting = async () =>
    z.array(schema).safeParse(jsonIn((await preferences.getItem(key)) ?? '')).data ?? [];
  // A phone can be too full even for this. A kill then leaves records without files, which can be deleted again.
  const note = (requests: Request[]) =>
    (requests.length > 0
      ? preferences.setItem(key, JSON.stringify(requests))
      : preferences.removeItem(key)
    ).catch(() => undefined);

  async function finishEarlier() {
    const earlier = await waiting();
    const unstored: Request[] = [];
    for (const request of earlier) {
      if ((await stillStands(request)) && !(await carryOut(request))) unstored.push(request);
    }
    if (unstored.length < earlier.length) await note(unstored);
  }
  files.withLock(key, 'exclusive', finishEarlier).catch(diagnostics.report);

  return (request: Request): Promise<void> =>
    files.withLock(key, 'exclusive', async () => {
      const earlier = await waiting();
      await note([...earlier, request]);
      if (await carryOut(request)) await note(earlier);
    });
}
