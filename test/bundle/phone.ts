import assert from 'node:assert/strict';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { createAudioDevice } from '../fakes/audioDevice';
import { createClock } from '../fakes/clock';
import { createExpoFileSystem } from '../fakes/expoFileSystem';
import { openSqlite } from '../fakes/sqlite';
import { scratchFolder } from '../native/project';
import { expoGlobal } from './expo';
import { createHermes } from './hermes';
import { reactNativeGlobals } from './reactNative';
import { createViews } from './views';

const FRAME_MS = 16;
const MOST_FRAMES = 5000;

const bytesAt = (uri) => (existsSync(new URL(uri)) ? new Uint8Array(readFileSync(new URL(uri))) : undefined);

/** Starts a production bundle in virtual time, with fakes for its native code and for nothing else. */
export async function startPhone(platform, bundle) {
  const folder = scratchFolder();
  mkdirSync(join(folder, 'Documents'));
  const clock = createClock();
  const hermes = createHermes();
  const views = createViews(hermes);
  const phone = {
    ...{ platform, clock, hermes, views },
    device: createAudioDevice({ clock, platform, files: { contents: { get: bytesAt } } }),
    fileSystem: createExpoFileSystem(join(folder, 'Documents')),
    database: await openSqlite(),
    picked: [],
    complaints: [],
    vibrations: [],
  };

  Object.assign(hermes.global, reactNativeGlobals(phone), { expo: expoGlobal(phone) });
  hermes.global.Date.now = () => clock.now;
  hermes.run(readFileSync(bundle, 'utf8'), bundle);
  assert.deepEqual(phone.complaints, []);
  hermes.global.RN$AppRegistry.runApplication('main', { rootTag: 1, initialProps: {}, fabric: true });

  async function until(find, what) {
    for (let frame = 0; frame < MOST_FRAMES; frame++) {
      await clock.advance(FRAME_MS);
      views.layOut();
      assert.deepEqual(phone.complaints, []);
      if (find()) return find();
    }
    assert.fail(`“${what}” is not on the screen, which reads: ${views.text()}`);
  }
  const control = (label) => until(() => views.control(label), label);

  return {
    ...phone,
    see: (words) => until(() => views.text().includes(words), words),
    change: async (label, event) => views.send(await control(label), 'topChange', event),
    async press(...labels) {
      for (const label of labels) views.send(await control(label), 'topClick', {});
    },
    putInPicker(files) {
      phone.picked.length = 0;
      for (const [name, bytes] of files) {
        writeFileSync(join(folder, name), bytes);
        phone.picked.push({ name, size: bytes.length, uri: pathToFileURL(join(folder, name)).href });
      }
    },
  };
}
