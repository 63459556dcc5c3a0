import type { FastifyPluginAsync } from 'fastify';
import { randomUUID } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { cp, mkdir, readdir, rename, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { joinPath, lastNameOf } from '../../src/core/cloud/paths';
import { SYNC_FILE_MB } from '../../src/core/sync/file';
import type { CloudItem } from '../../src/types/cloud';
import { demoTracks } from '../library/demoTracks';

interface AtPath {
  Querystring: { path: string };
}

async function addDemoContent(root: string) {
  await mkdir(join(root, 'Music'), { recursive: true });
  for (const { name, bytes } of demoTracks()) await writeFile(join(root, 'Music', name), bytes);

  await cp('dev/release/demo', join(root, 'Releases'), { recursive: true });
}

/** Serves `<dataFolder>/cloud`, which starts out with the demo music and release. */
export const cloudFolder: FastifyPluginAsync<{ dataFolder: string }> = async (hub, { dataFolder }) => {
  const root = join(dataFolder, 'cloud');
  // Joined to "/" first, so that ".." cannot lead out of the folder.
  const onDisk = (path: string) => join(root, join('/', path));
  if (!existsSync(root)) await addDemoContent(root);

  async function itemAt(path: string): Promise<CloudItem> {
    const facts = await stat(onDisk(path));
    const version = `${facts.mtimeMs}/${facts.ino}`;
    return { name: lastNameOf(path), path, isFolder: facts.isDirectory(), size: facts.size, version };
  }

  hub.get<AtPath>('/list', async ({ query }) => {
    const names = existsSync(onDisk(query.path)) ? await readdir(onDisk(query.path)) : [];
    return Promise.all(names.map((name) => itemAt(joinPath(query.path, name))));
  });

  hub.get<AtPath>('/item', ({ query }, reply) =>
    existsSync(onDisk(query.path)) ? itemAt(query.path) : reply.code(404).send(),
  );

  hub.get<AtPath>('/file', ({ query }, reply) => {
    const file = onDisk(query.path);
    return existsSync(file) ? reply.send(createReadStream(file)) : reply.code(404).send();
  });

  hub.put<AtPath & { Body: string }>(
    '/file',
    { bodyLimit: SYNC_FILE_MB * 1024 ** 2 },
    async ({ query, body }) => {
      const draft = join(dataFolder, randomUUID());
      await writeFile(draft, body);
      await mkdir(dirname(onDisk(query.path)), { recursive: true });
      await rename(draft, onDisk(query.path));
      return {};
    },
  );
};
