import { z } from 'zod';
import { failedAs, onFailure } from '../../../core/cloud/errors';
import { joinPath } from '../../../core/cloud/paths';
import type { CloudStore } from '../../../ports/cloud';
import { replyOf, textOf } from './answers';
import { createApi, type FailureReader, type StoreNeeds } from './api';
import { readingBy, type FileRequest } from './download';

const entry = z.object({
  '.tag': z.string(),
  name: z.string(),
  size: z.number().default(0),
  rev: z.string().nullable().default(null),
});
const listing = z.object({ entries: z.array(entry), cursor: z.string(), has_more: z.boolean() });

/** Dropbox gives every failure of a route as 409, with a tag that says which. */
const readFailure: FailureReader = (status, body, { url }) => {
  if (status !== 409) return undefined;
  if (/"not_(found|folder|file)"/.test(body)) return 'not-found';
  if (body.includes('"reset"')) return 'outdated';
  if (body.includes('"too_many_write_operations"')) return 'busy';
  // Team and member folders have tags of their own that end in this.
  if (body.includes('insufficient_space"')) return 'full';
  if (body.includes('"upload_traffic_limit_reached"')) return 'upload-limit';
  return url.includes('/files/upload?') ? 'read-only' : 'withheld';
};

/** The top folder is "", and every other path starts with a slash. */
const pathOf = (path: string) => path && `/${path}`;

export function createDropboxStore(needs: StoreNeeds, urls: { api: string; content: string }): CloudStore {
  const call = createApi(needs, readFailure);

  const post = (route: string, argument: object, signal?: AbortSignal) =>
    call({
      url: `${urls.api}/files/${route}`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(argument),
      signal,
    });

  const listPage = async (route: string, argument: object) => replyOf(await post(route, argument), listing);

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

  async function describe(path: string, { signal }: FileRequest) {
    const { size, rev } = await replyOf(await post('get_metadata', { path: pathOf(path) }, signal), entry);
    return { size, version: rev };
  }

  const open = (path: string, request: FileRequest) =>
    call({ ...request, url: contentUrl('download', { path: pathOf(path) }) });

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
        version: rev,
      }));
    },
    ...readingBy({ describe, open }, needs),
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
