import { z } from 'zod';
import { failedAs, onFailure } from '../../../core/cloud/errors';
import { joinPath } from '../../../core/cloud/paths';
import type { CloudStore } from '../../../ports/cloud';
import { readingBy, replyOf, textOf } from './answers';
import { createApi, type StoreNeeds } from './api';

const listing = z.object({
  entries: z.array(
    z.object({
      '.tag': z.string(),
      name: z.string(),
      size: z.number().default(0),
      rev: z.string().optional(),
    }),
  ),
  cursor: z.string(),
  has_more: z.boolean(),
});

function readFailure(status: number, body: string) {
  if (status !== 409) return undefined;
  if (/"(not_found|not_folder)"/.test(body)) return 'not-found';
  if (body.includes('"insufficient_space"')) return 'full';
  return body.includes('"reset"') ? 'outdated' : undefined;
}

/** The top folder is "", and every other path starts with a slash. */
const pathOf = (path: string) => path && `/${path}`;

export function createDropboxStore(needs: StoreNeeds, urls: { api: string; content: string }): CloudStore {
  const call = createApi(needs, readFailure);

  async function listPage(route: string, argument: object) {
    const answer = await call({
      url: `${urls.api}/files/${route}`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(argument),
    });
    return replyOf(answer, listing);
  }

  async function listWhole(folder: string) {
    let page = await listPage('list_folder', { path: pathOf(folder), limit: 2000 });
    const { entries } = page;
    while (page.has_more) {
      page = await listPage('list_folder/continue', { cursor: page.cursor });
      entries.push(...page.entries);
    }
    return entries;
  }

  // In the query, since the header that could carry the argument takes only ASCII.
  const contentUrl = (route: string, argument: object) =>
    `${urls.content}/files/${route}?arg=${encodeURIComponent(JSON.stringify(argument))}`;

  const open = (path: string, signal?: AbortSignal) =>
    call({ url: contentUrl('download', { path: pathOf(path) }), signal });

  return {
    async list(folder) {
      const entries = await listWhole(folder)
        .catch((error) => (failedAs(error, 'outdated') ? listWhole(folder) : Promise.reject(error)))
        .catch(onFailure('not-found', []));
      return entries.map(({ '.tag': tag, name, size, rev }) => ({
        name,
        path: joinPath(folder, name),
        isFolder: tag === 'folder',
        size,
        version: rev ?? null,
      }));
    },
    ...readingBy(open, needs.files),
    async putJson(path, data) {
      await call({
        url: contentUrl('upload', { path: pathOf(path), mode: 'overwrite', mute: true }),
        method: 'POST',
        headers: { 'Content-Type': 'application/octet-stream' },
        body: JSON.stringify(data),
      }).then(textOf);
    },
  };
}
