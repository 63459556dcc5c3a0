import { z } from 'zod';
import { CloudError, onFailure } from '../../../core/cloud/errors';
import { joinPath, namesOf } from '../../../core/cloud/paths';
import type { CloudStore } from '../../../ports/cloud';
import type { CloudItem } from '../../../types/cloud';
import { readingBy, replyOf, textOf } from './answers';
import { createApi, type StoreNeeds } from './api';

const listing = z.object({
  value: z.array(
    z.object({
      name: z.string(),
      size: z.number().default(0),
      cTag: z.string().optional(),
      file: z.unknown().optional(),
      folder: z.unknown().optional(),
    }),
  ),
  '@odata.nextLink': z.string().optional(),
});

const downloadable = z.object({ '@microsoft.graph.downloadUrl': z.string() });

export function createOneDriveStore(needs: StoreNeeds, urls: { api: string }): CloudStore {
  const call = createApi(needs);
  const urlOf = (path: string) => `${urls.api}/root:/${namesOf(path).map(encodeURIComponent).join('/')}`;

  async function listWhole(folder: string) {
    const items: CloudItem[] = [];
    let url: string | undefined = folder ? `${urlOf(folder)}:/children` : `${urls.api}/root/children`;
    while (url) {
      // The token goes with the next page's link, so the link must not lead elsewhere.
      if (new URL(url).origin !== new URL(urls.api).origin) throw new CloudError('unexpected');
      const page: z.infer<typeof listing> = await replyOf(await call({ url }), listing);
      for (const { name, size, cTag, ...kinds } of page.value) {
        const path = joinPath(folder, name);
        if (kinds.folder) items.push({ name, path, isFolder: true, size: 0, version: null });
        else if (kinds.file) items.push({ name, path, isFolder: false, size, version: cTag ?? null });
      }
      url = page['@odata.nextLink'];
    }
    return items;
  }

  // "/content" redirects to a host that refuses the token, by a redirect that browsers may not follow.
  async function open(path: string, signal?: AbortSignal) {
    const item = await replyOf(await call({ url: urlOf(path), signal }), downloadable);
    return call({ url: item['@microsoft.graph.downloadUrl'], anonymous: true, signal });
  }

  return {
    list: (folder) => listWhole(folder).catch(onFailure('not-found', [])),
    ...readingBy(open, needs.files),
    async putJson(path, data) {
      await call({
        url: `${urlOf(path)}:/content`,
        method: 'PUT',
        headers: { 'Content-Type': 'application/octet-stream' },
        body: JSON.stringify(data),
      }).then(textOf);
    },
  };
}
