import type { Sound } from '../../core/analysis/sound';
import type { FileStore } from '../../ports/library';
import { derivedId } from '../../utils/ids';
import { readWhole } from '../wholeFiles';

/** Raise it when the analysis changes, so that older results are not taken for its own. */
const VERSION = 1;

/** A step's name and everything that its result depends on. */
type Inputs = [name: string, ...values: (string | number)[]];

/** Keeps each step's result in a file named after its inputs. A file is whole or absent, and so is a step. */
export function savedSteps(files: FileStore, folder: string, isTrusted = () => true) {
  const pathOf = (inputs: Inputs) => `${folder}/${inputs[0]}-${derivedId(VERSION, ...inputs)}`;

  async function bytes(
    inputs: Inputs,
    make: () => Promise<Uint8Array>,
    keeps = () => true,
  ): Promise<Uint8Array> {
    const path = pathOf(inputs);
    if ((await files.sizeOf(path)) === null) {
      const made = await make();
      if (keeps()) await files.write(path, made);
      return made;
    }
    return readWhole(files, path);
  }

  return {
    async json<Result>(inputs: Inputs, make: () => Promise<Result>): Promise<Result> {
      const saved = await bytes(
        inputs,
        async () => new TextEncoder().encode(JSON.stringify(await make())),
        isTrusted,
      );
      return JSON.parse(new TextDecoder().decode(saved)) as Result;
    },
    async sound(inputs: Inputs, make: () => Promise<Sound>): Promise<Sound> {
      const saved = await bytes(inputs, async () => new Uint8Array((await make()).buffer));
      return new Int16Array(new Uint8Array(saved).buffer);
    },
  };
}
