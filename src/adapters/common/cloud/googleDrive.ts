import { z } from 'zod';
import { CloudError } from '../../../core/cloud/errors';
import { joinPath, lastNameOf, namesOf, parentOf } from '../../../core/cloud/paths';
import type { CloudStore } from '../../../ports/cloud';
import type { CloudItem } from '../../../types/cloud';
import { newId } from '../../../utils/ids';
import { readingBy, replyOf, textOf } from './answers';
import { createApi, type StoreNeeds } from './api';

/** Documents of these types live only in Google's editors and have no bytes. */
const GOOGLE_TYPE = 'application/vnd.google-apps.';
const FOLDER = `${GOOGLE_TYPE}folder`;
/** Starts the path of a listed file, whose name need not be unique. No path of names starts with it. */
const BY_ID = '/';
/** Stands for a slash in a folder's name, which Drive allows. */
const SLASH = '\u2215';
const JSON_BODY = { 'Content-Type': 'application/json' };

const created = z.object({ id: z.string() });
const listing = z.object({
  files: z.array(
    created.extend({
      name: z.string(),
      mimeType: z.string(),
      size: z.string().default('0'),
      md5Checksum: z.string().optional(),
    }),
  ),
  nextPageToken: z.string().optional(),
});

function readFailure(status: number, body: string) {
  if (status !== 403) return undefined;
  if (body.includes('"storageQuotaExceeded"')) return 'full';
  return /(Limit|Quota)Exceeded"/.test(body) ? 'busy' : undefined;
}

const quoted = (text: string) => `'${text.replace(/['\\]/g, '\\$&')}'`;

export function createGoogleDriveStore(needs: StoreNeeds, urls: { api: string; upload: string }): CloudStore {
  const call = createApi(needs, readFailure);

  /** Oldest first, so that every device picks the same one of two with one name. */
  async function childrenOf(parentIds: string[], name?: string) {
    const children: z.infer<typeof listing>['files'] = [];
    for (const parentId of parentIds) {
      const query = new URLSearchParams({
        q: `${quoted(parentId)} in parents and trashed=false${name ? ` and name=${quoted(name)}` : ''}`,
        fields: 'nextPageToken,files(id,name,mimeType,size,md5Checksum)',
        orderBy: 'createdTime',
        pageSize: '1000',
      });
      for (;;) {
        const page = await replyOf(await call({ url: `${urls.api}/files?${query}` }), listing);
        children.push(...page.files);
        if (!page.nextPageToken) break;
        query.set('pageToken', page.nextPageToken);
      }
    }
    return children;
  }

  async function createFolder(parentId: string, name: string) {
    const body = JSON.stringify({ name, mimeType: FOLDER, parents: [parentId] });
    const answer = await call({ url: `${urls.api}/files`, method: 'POST', headers: JSON_BODY, body });
    return (await replyOf(answer, created)).id;
  }

  /** Two devices can each create a folder of one name. Such twins count as one folder. */
  async function folderIds(folder: string, { create = false } = {}) {
    let ids = ['root'];
    for (const name of namesOf(folder).map((each) => each.replaceAll(SLASH, '/'))) {
      const found = (await childrenOf(ids, name)).filter(({ mimeType }) => mimeType === FOLDER);
      ids = found.length === 0 && create ? [await createFolder(ids[0], name)] : found.map(({ id }) => id);
    }
    return ids;
  }

  const fileId = async (parentIds: string[], path: string) =>
    (await childrenOf(parentIds, lastNameOf(path))).find(({ mimeType }) => mimeType !== FOLDER)?.id;

  async function open(path: string, signal?: AbortSignal) {
    const id = path.startsWith(BY_ID) ? path.slice(1) : await fileId(await folderIds(parentOf(path)), path);
    if (!id) throw new CloudError('not-found');
    return call({ url: `${urls.api}/files/${encodeURIComponent(id)}?alt=media`, signal });
  }

  function createFile(metadata: object, content: string) {
    const boundary = newId();
    const part = (json: string) =>
      `--${boundary}\r\nContent-Type: application/json; charset=UTF-8\r\n\r\n${json}\r\n`;
    return call({
      url: `${urls.upload}/files?uploadType=multipart`,
      method: 'POST',
      headers: { 'Content-Type': `multipart/related; boundary=${boundary}` },
      body: `${part(JSON.stringify(metadata))}${part(content)}--${boundary}--`,
    });
  }

  function replaceFile(id: string, body: string) {
    const url = `${urls.upload}/files/${encodeURIComponent(id)}?uploadType=media`;
    return call({ url, method: 'PATCH', headers: JSON_BODY, body });
  }

  return {
    async list(folder) {
      const items = new Map<string, CloudItem>();
      for (const { id, name, mimeType, size, md5Checksum } of await childrenOf(await folderIds(folder))) {
        const isFolder = mimeType === FOLDER;
        if (!isFolder && mimeType.startsWith(GOOGLE_TYPE)) continue;
        const path = isFolder ? joinPath(folder, name.replaceAll('/', SLASH)) : BY_ID + id;
        items.set(path, { name, path, isFolder, size: Number(size), version: md5Checksum ?? null });
      }
      return [...items.values()];
    },
    ...readingBy(open, needs.files),
    async putJson(path, data) {
      const parentIds = await folderIds(parentOf(path), { create: true });
      const id = await fileId(parentIds, path);
      const content = JSON.stringify(data);
      const metadata = { name: lastNameOf(path), parents: [parentIds[0]] };
      await textOf(await (id ? replaceFile(id, content) : createFile(metadata, content)));
    },
  };
}
