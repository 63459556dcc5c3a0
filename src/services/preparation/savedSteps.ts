import type { Sound } from '../../core/analysis/sound';
import type { FileStore } from '../../ports/library';
import { derivedId } from '../../utils/ids';
import { readJson, readWhole, writeJson } from '../wholeFiles';

/** Part of every file's name. Raising it would lose the ids of cut parts, so rename a step whose method changes. */
const VERSION = 1;

/** A step's name and everything that its result depends on. */
type Inputs = [name: string, ...values: (string | number)[]];

/** Keeps each step's result in a file named after its inputs. A file is whole or absent, and so is a step. */
export function savedSteps(files: FileStore, folder: string, isTrusted = () => true) {
  const pathOf = (inputs: Inputs) => `${folder}/${inputs[0]}-${derivedId(VERSION, ...inputs)}`;

  return {
    async json<Result>(inputs: Inputs, make: () => Promise<Result>): Promise<Result> {
      const saved = await readJson(files, pathOf(inputs));
      if (saved !== undefined) return saved as Result;
      const made = await make();
      if (isTrusted()) await writeJson(files, pathOf(inputs), made);
      return made;
    },
    async sound(inputs: Inputs, make: () => Promise<Sound>): Promise<Sound> {
      const path = pathOf(inputs);
      if ((await files.sizeOf(path)) !== null)
        return new Int16Array(new Uint8Array(await readWhole(files, path)).buffer);
      const made = await make();
      await files.write(path, new Uint8Array(made.buffer));
      return made;
    },
  };
}
