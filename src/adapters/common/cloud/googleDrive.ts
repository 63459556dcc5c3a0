import { z } from 'zod';
import { CloudError, isItemFailure, onFailure } from '../../../core/cloud/errors';
import { joinPath, lastNameOf, pathNames, parentOf } from '../../../core/cloud/paths';
import type { CloudStore } from '../../../ports/cloud';
import type { CloudItem } from '../../../types/cloud';
import { newId } from '../../../utils/ids';
import { replyOf, textOf } from './answers';
import { createApi, type FailureReader, type StoreNeeds } from './api';
import { readingBy, type FileRequest } from './download';
import type { HttpRequest } from './http';

/** Documents of these types live only in Google's editors and have no bytes. */
const GOOGLE_TYPE = 'application/vnd.google-apps.';
const FOLDER = `${GOOGLE_TYPE}folder`;
/** Starts the path of a listed file, whose name need not be unique. No path of names starts with it. */
const BY_ID = '/';
/** Stands for a slash in a folder's name, which Drive allows. */
const SLASH = '\u2215';
/** Ends the name of a shortcut that would otherwise be taken for a folder beside it. */
const SHORTCUT = ' (shortcut)';
const JSON_BODY = { 'Content-Type': 'application/json' };

const FIELDS =
  'id,name,mimeType,size,md5Checksum,resourceKey,shortcutDetails(targetId,targetMimeType,targetResourceKey)';

const created = z.object({ id: z.string() });
/** A shortcut is read as its target, under its own name. */
const driveFile = created
  .extend({
    name: z.string(),
    mimeType: z.string(),
    size: z.coerce.number().default(0),
    md5Checksum: z.string().nullable().default(null),
    resourceKey: z.string().optional(),
    shortcutDetails: z
      .object({ targetId: z.string(), targetMimeType: z.string(), targetResourceKey: z.string() })
      .partial()
      .optional(),
  })
  .transform(({ shortcutDetails: shortcut, ...file }) => ({
    id: shortcut?.targetId ?? file.id,
    name: file.name,
    mimeType: shortcut?.targetMimeType ?? file.mimeType,
    resourceKey: shortcut ? shortcut.targetResourceKey : file.resourceKey,
    isShortcut: !!shortcut,
    size: file.size,
    version: file.md5Checksum,
  }));
const listing = z.object({ files: z.array(driveFile), nextPageToken: z.string().optional() });

type DriveFile = z.infer<typeof driveFile>;

const readFailure: FailureReader = (status, body, { method }) => {
  if (status !== 403) return undefined;
  if (body.includes('"storageQuotaExceeded"')) return 'full';
  if (body.includes('LimitExceeded"')) return 'busy';
  if (/"(insufficientPermissions|domainPolicy|accessNotConfigured)"/.test(body)) return 'refused';
  // The other reasons concern only the file or folder that was asked for.
  return method ? 'read-only' : 'withheld';
};

const quoted = (text: string) => `'${text.replace(/['\\]/g, '\\$&')}'`;

/**
 * The ids of the folders, by name. Two devices can each create a folder of one name, and such twins count
 * as one. A shortcut is nobody's twin, or a colleague's sync files would be read with the user's own.
 */
function foldersAmong(children: DriveFile[]): Map<string, string[]> {
  const folders = new Map<string, string[]>();
  const shortcutsLast = children
    .filter(({ mimeType }) => mimeType === FOLDER)
    .sort((a, b) => Number(a.isShortcut) - Number(b.isShortcut));
  for (let { id, name, isShortcut } of shortcutsLast) {
    while (isShortcut && folders.has(name)) name += SHORTCUT;
    folders.set(name, [...(folders.get(name) ?? []), id]);
  }
  return folders;
}

export function createGoogleDriveStore(needs: StoreNeeds, urls: { api: string; upload: string }): CloudStore {
  const call = createApi(needs, readFailure);
  /** What was shared by a link may open only with the key that came in its listing. */
  const resourceKeys = new Map<string, string>();

  function callAbout(id: string, { url, headers, ...request }: HttpRequest) {
    const key = resourceKeys.get(id);
    return call({
      ...request,
      url: `${url}&supportsAllDrives=true`,
      headers: key ? { ...headers, 'X-Goog-Drive-Resource-Keys': `${id}/${key}` } : headers,
    });
  }

  /**
   * Oldest first, so that every device picks the same one of two with one name.
   * Drive ignores the case of `name`, so callers must compare it again.
   */
  async function childrenOf(parentIds: string[], name?: string) {
    const children: DriveFile[] = [];
    for (const parentId of parentIds) {
      const query = new URLSearchParams({
        q: `${quoted(parentId)} in parents and trashed=false${name ? ` and name=${quoted(name)}` : ''}`,
        fields: `nextPageToken,files(${FIELDS})`,
        orderBy: 'createdTime',
        pageSize: '1000',
        includeItemsFromAllDrives: 'true',
      });
      for (;;) {
        const page = await replyOf(await callAbout(parentId, { url: `${urls.api}/files?${query}` }), listing);
        children.push(...page.files);
        if (!page.nextPageToken) break;
        query.set('pageToken', page.nextPageToken);
      }
    }
    for (const { id, resourceKey } of children) if (resourceKey) resourceKeys.set(id, resourceKey);
    return children;
  }

  async function createFolder(parentId: string, name: string) {
    const body = JSON.stringify({ name, mimeType: FOLDER, parents: [parentId] });
    const url = `${urls.api}/files?fields=id`;
    return (
      await replyOf(await callAbout(parentId, { url, method: 'POST', headers: JSON_BODY, body }), created)
    ).id;
  }

  /** The folder's `ids`, and with them in `trail` those of the folders above it. */
  async function walkTo(folder: string, { create = false } = {}) {
    let ids = ['root'];
    const trail: string[] = [];
    for (const name of pathNames(folder).map((each) => each.replaceAll(SLASH, '/'))) {
      const found = foldersAmong(await childrenOf(ids, name.endsWith(SHORTCUT) ? undefined : name)).get(name);
      ids = found ?? (create ? [await createFolder(ids[0], name)] : []);
      trail.push(...ids);
    }
    return { ids, trail };
  }

  const fileId = async (parentIds: string[], name: string) =>
    (await childrenOf(parentIds, name)).find((file) => file.name === name && file.mimeType !== FOLDER)?.id;

  async function getFile(path: string, query: string, request: FileRequest) {
    const id = path.startsWith(BY_ID)
      ? path.slice(1)
      : await fileId((await walkTo(parentOf(path))).ids, lastNameOf(path));
    if (!id) throw new CloudError('not-found');
    return callAbout(id, { ...request, url: `${urls.api}/files/${encodeURIComponent(id)}?${query}` });
  }

  const open = (path: string, request: FileRequest) => getFile(path, 'alt=media', request);
  const describe = async (path: string, request: FileRequest) =>
    replyOf(await getFile(path, `fields=${FIELDS}`, request), driveFile);

  /** A shortcut that leads nowhere is still listed, so that an import can name it. */
  const targetOf = (shortcut: DriveFile) =>
    describe(BY_ID + shortcut.id, {}).catch((error) =>
      isItemFailure(error) ? shortcut : Promise.reject(error),
    );

  async function list(folder: string) {
    const { ids, trail } = await walkTo(folder);
    const children = await childrenOf(ids);
    const items: CloudItem[] = [];
    for (const [name, [id]] of foldersAmong(children)) {
      // A way back to a folder above would make the tree endless.
      if (trail.includes(id)) continue;
      items.push({
        name,
        path: joinPath(folder, name.replaceAll('/', SLASH)),
        isFolder: true,
        size: 0,
        version: null,
      });
    }
    for (const file of children.filter(({ mimeType }) => !mimeType.startsWith(GOOGLE_TYPE))) {
      const { size, version } = file.isShortcut ? await targetOf(file) : file;
      items.push({ name: file.name, path: BY_ID + file.id, isFolder: false, size, version });
    }
    return [...new Map(items.map((item) => [item.path, item])).values()];
  }

  function createFile(parentId: string, name: string, content: string) {
    const boundary = newId();
    const part = (json: string) =>
      `--${boundary}\r\nContent-Type: application/json; charset=UTF-8\r\n\r\n${json}\r\n`;
    return callAbout(parentId, {
      url: `${urls.upload}/files?uploadType=multipart`,
      method: 'POST',
      headers: { 'Content-Type': `multipart/related; boundary=${boundary}` },
      body: `${part(JSON.stringify({ name, parents: [parentId] }))}${part(content)}--${boundary}--`,
    });
  }

  function replaceFile(id: string, body: string) {
    const url = `${urls.upload}/files/${encodeURIComponent(id)}?uploadType=media`;
    return callAbout(id, { url, method: 'PATCH', headers: JSON_BODY, body });
  }

  return {
    list: (folder) => list(folder).catch(onFailure('not-found', [])),
    ...readingBy({ describe, open }, needs),
    async putJson(path, data) {
      const { ids } = await walkTo(parentOf(path), { create: true });
      const [name, content] = [lastNameOf(path), JSON.stringify(data)];
      const id = await fileId(ids, name);
      await textOf(await (id ? replaceFile(id, content) : createFile(ids[0], name, content)));
    },
  };
}
