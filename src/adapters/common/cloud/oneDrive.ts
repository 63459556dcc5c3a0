import { z } from 'zod';
import { CloudError, onFailure } from '../../../core/cloud/errors';
import { joinPath, pathNames } from '../../../core/cloud/paths';
import type { CloudStore } from '../../../ports/cloud';
import type { CloudItem } from '../../../types/cloud';
import { replyOf, textOf } from './answers';
import { createApi, type FailureReader, type StoreNeeds } from './api';
import { readingBy, type FileRequest } from './download';

/** Without this, Microsoft Graph hides what "Add shortcut to My files" has made. */
const WITH_SHORTCUTS = { Prefer: 'Include-Feature=AddToOneDrive' };

/** A download address that needs no token. Microsoft withdraws these from April 2027. */
const SIGNED_URL = /[?&]tempauth=|\.1drv\.com\//;

const facts = z.object({
  size: z.number().default(0),
  cTag: z.string().nullable().default(null),
  file: z.unknown().optional(),
  folder: z.unknown().optional(),
});
const driveItem = facts.extend({
  name: z.string(),
  '@microsoft.graph.downloadUrl': z.string().optional(),
  /** What a shortcut leads to, in someone else's drive. */
  remoteItem: facts
    .extend({ id: z.string(), parentReference: z.object({ driveId: z.string() }) })
    .optional()
    .catch(undefined),
});
const listing = z.object({ value: z.array(driveItem), '@odata.nextLink': z.string().optional() });

type DriveItem = z.infer<typeof driveItem>;

export function createOneDriveStore(needs: StoreNeeds, urls: { api: string }): CloudStore {
  const ownTop = `${urls.api}/me/drive/root`;
  const otherDrives = `${urls.api}/drives/`;

  // A refused download, or a refusal by someone else's drive, does not mean that the sign-in is no longer good.
  const readFailure: FailureReader = (status, _body, { url, method, anonymous }) => {
    const isDownload = anonymous || (!method && url.endsWith('/content'));
    const denials = isDownload ? [401, 403, 423] : url.startsWith(otherDrives) ? [400, 403, 423] : [];
    if (!denials.includes(status)) return undefined;
    return method ? 'read-only' : 'withheld';
  };
  const call = createApi(needs, readFailure);

  const itemAt = async (url: string, signal?: AbortSignal) =>
    replyOf(await call({ url, headers: WITH_SHORTCUTS, signal }), driveItem);

  /** For each path met so far, where it leads if it is a shortcut. */
  const shortcuts = new Map<string, DriveItem['remoteItem']>();

  /** A path cannot pass through a shortcut, so what lies below one is addressed from its target. */
  async function urlOf(path: string, action: '' | '/children' | '/content' = '') {
    let [top, below, walked] = [ownTop, '', ''];
    for (const name of pathNames(path)) {
      below += `/${encodeURIComponent(name)}`;
      walked = joinPath(walked, name);
      if (!shortcuts.has(walked)) {
        const item = await itemAt(`${top}:${below}`).catch(onFailure('not-found', null));
        shortcuts.set(walked, item?.remoteItem);
      }
      const target = shortcuts.get(walked);
      if (!target) continue;
      top =
        otherDrives + [target.parentReference.driveId, 'items', target.id].map(encodeURIComponent).join('/');
      below = '';
    }
    return below ? [top, below, action].filter(Boolean).join(':') : top + action;
  }

  async function listWhole(folder: string) {
    const items: CloudItem[] = [];
    let url: string | undefined = await urlOf(folder, '/children');
    while (url) {
      // The token goes with the next page's link, so the link must not lead elsewhere.
      if (new URL(url).origin !== new URL(urls.api).origin) throw new CloudError('unexpected');
      const page: z.infer<typeof listing> = await replyOf(
        await call({ url, headers: WITH_SHORTCUTS }),
        listing,
      );
      for (const { name, remoteItem, ...own } of page.value) {
        const path = joinPath(folder, name);
        shortcuts.set(path, remoteItem);
        const { size, cTag, ...kinds } = remoteItem ?? own;
        if (kinds.folder) items.push({ name, path, isFolder: true, size: 0, version: null });
        else if (kinds.file) items.push({ name, path, isFolder: false, size, version: cTag });
      }
      url = page['@odata.nextLink'];
    }
    return items;
  }

  async function describe(path: string, { signal }: FileRequest) {
    const item = await itemAt(await urlOf(path), signal);
    return { size: item.size, version: item.cTag, url: item['@microsoft.graph.downloadUrl'] };
  }

  // Where there is a signed address, "/content" only redirects to it, which a browser may not follow.
  // Such an address can expire within minutes, so each range asks for a new one.
  async function open(path: string, request: FileRequest) {
    const { url } = await describe(path, request);
    if (url && SIGNED_URL.test(url)) return call({ ...request, url, anonymous: true });
    return call({ ...request, url: await urlOf(path, '/content') });
  }

  return {
    list: (folder) => listWhole(folder).catch(onFailure('not-found', [])),
    ...readingBy({ describe, open }, needs),
    async putJson(path, data) {
      await call({
        url: await urlOf(path, '/content'),
        method: 'PUT',
        headers: { 'Content-Type': 'application/octet-stream' },
        body: JSON.stringify(data),
      }).then(textOf);
    },
  };
}
