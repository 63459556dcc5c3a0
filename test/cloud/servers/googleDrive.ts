import { createHash } from 'node:crypto';
import { createGoogleDriveStore } from '../../../src/adapters/common/cloud/googleDrive';
import { PAGE_SIZE } from './service';

const FOLDER = 'application/vnd.google-apps.folder';
const QUERY = /^'(\w+)' in parents and trashed=false(?: and name='((?:[^'\\]|\\['\\])*)')?$/;

export const failure = (code, reason) => [
  code,
  { error: { code, message: reason, errors: [{ domain: 'global', reason }] } },
];
const NOT_FOUND = failure(404, 'notFound');

const typeOf = ({ bytes, target, mimeType }) =>
  mimeType ?? (target ? 'application/vnd.google-apps.shortcut' : bytes ? 'application/octet-stream' : FOLDER);

function fileOf(node) {
  const { id, name, bytes, target, resourceKey } = node;
  return {
    id,
    name,
    resourceKey,
    mimeType: typeOf(node),
    ...(bytes && { size: String(bytes.length), md5Checksum: createHash('md5').update(bytes).digest('hex') }),
    ...(target && {
      shortcutDetails: {
        targetId: target.id,
        targetMimeType: typeOf(target),
        targetResourceKey: target.resourceKey,
      },
    }),
  };
}

/** Only the fields that were asked for come back. */
const withFields = (value, parameters) => [200, JSON.stringify(value, parameters.get('fields').split(/\W/))];

/** An item with a `resourceKey`, or one `inSharedDrive`, is hidden from a request that does not allow for it. */
function visible(node, { url, headers }) {
  if (node?.inSharedDrive && !url.searchParams.has('supportsAllDrives')) return undefined;
  const hasKey =
    !node?.resourceKey || headers['x-goog-drive-resource-keys'] === `${node.id}/${node.resourceKey}`;
  return hasKey ? node : undefined;
}

function search(drive, request) {
  const parameters = request.url.searchParams;
  const [, parentId, name] = QUERY.exec(parameters.get('q')) ?? [];
  if (!parentId) return failure(400, 'invalid');
  const parent = visible(drive.byId(parentId), request);
  if (!parent) return NOT_FOUND;
  const all = drive
    .childrenOf(parent)
    .filter((node) => !node.inSharedDrive || parameters.has('includeItemsFromAllDrives'))
    .filter(
      (node) => name === undefined || node.name.toLowerCase() === name.replace(/\\(.)/g, '$1').toLowerCase(),
    );
  const start = Number(parameters.get('pageToken'));
  const end = start + PAGE_SIZE;
  const page = {
    files: all.slice(start, end).map(fileOf),
    nextPageToken: end < all.length ? String(end) : undefined,
  };
  return withFields(page, parameters);
}

function create(drive, { name, parents }, content) {
  const parent = drive.byId(parents[0]);
  return parent.readOnly
    ? failure(403, 'insufficientParentPermissions')
    : [200, fileOf(drive.add(parent, name, content))];
}

function createWithContent(drive, headers, body) {
  const [, boundary] = /^multipart\/related; boundary=(.+)$/.exec(headers['content-type']) ?? [];
  const parts = `\r\n${body}`.split(`\r\n--${boundary}`);
  if (parts.length !== 4 || parts[3] !== '--') return failure(400, 'badContent');
  const [metadata, content] = parts.slice(1, 3).map((part) => part.slice(part.indexOf('\r\n\r\n') + 4));
  return create(drive, JSON.parse(metadata), content);
}

export const googleDrive = {
  createStore: (needs, url) =>
    createGoogleDriveStore(needs, { api: `${url}/drive`, upload: `${url}/upload` }),
  expired: failure(401, 'authError'),
  missingScope: failure(403, 'insufficientPermissions'),
  rateLimited: failure(403, 'rateLimitExceeded'),

  answer(request, { drive, full }) {
    const { method, url, headers, body } = request;
    const [, base, , id] = url.pathname.split('/');
    const node = visible(drive.byId(id), request);
    if (id && !node) return NOT_FOUND;
    if (base === 'upload' && full) return failure(403, 'storageQuotaExceeded');

    switch (`${method} ${url.searchParams.get('uploadType') ?? base}`) {
      case 'GET drive':
        if (!node) return search(drive, request);
        if (url.searchParams.get('alt') !== 'media') return withFields(fileOf(node), url.searchParams);
        if (node.withheld) return failure(403, 'cannotDownloadFile');
        return node.bytes ? [200, node.bytes] : failure(403, 'fileNotDownloadable');
      case 'POST drive': {
        const metadata = JSON.parse(body);
        return create(drive, metadata, metadata.mimeType === FOLDER ? null : '');
      }
      case 'POST multipart':
        return createWithContent(drive, headers, body);
      case 'PATCH media':
        return [200, fileOf(drive.fill(node, body))];
      default:
        return failure(400, 'badRequest');
    }
  },
};
