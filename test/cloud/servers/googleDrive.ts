import { createHash } from 'node:crypto';
import { createGoogleDriveStore } from '../../../src/adapters/common/cloud/googleDrive';
import { PAGE_SIZE } from './service';

const FOLDER = 'application/vnd.google-apps.folder';
const QUERY = /^'(\w+)' in parents and trashed=false(?: and name='((?:[^'\\]|\\['\\])*)')?$/;

const failure = (code, reason) => [
  code,
  { error: { code, message: reason, errors: [{ domain: 'global', reason }] } },
];
const NOT_FOUND = failure(404, 'notFound');

const fileOf = ({ id, name, bytes, mimeType = bytes ? 'application/octet-stream' : FOLDER }) => ({
  id,
  name,
  mimeType,
  ...(bytes && { size: String(bytes.length), md5Checksum: createHash('md5').update(bytes).digest('hex') }),
});

function search(drive, parameters) {
  const [, parentId, name] = QUERY.exec(parameters.get('q')) ?? [];
  if (!parentId) return failure(400, 'invalid');
  const all = drive
    .childrenOf(drive.byId(parentId))
    .filter((node) => name === undefined || node.name === name.replace(/\\(.)/g, '$1'));
  const start = Number(parameters.get('pageToken'));
  const end = start + PAGE_SIZE;
  const page = {
    files: all.slice(start, end).map(fileOf),
    nextPageToken: end < all.length ? String(end) : undefined,
  };
  // Only the fields that were asked for come back.
  return [200, JSON.stringify(page, parameters.get('fields').split(/\W/))];
}

function createWithContent(drive, headers, body) {
  const [, boundary] = /^multipart\/related; boundary=(.+)$/.exec(headers['content-type']) ?? [];
  const parts = `\r\n${body}`.split(`\r\n--${boundary}`);
  if (parts.length !== 4 || parts[3] !== '--') return failure(400, 'badContent');
  const [metadata, content] = parts.slice(1, 3).map((part) => part.slice(part.indexOf('\r\n\r\n') + 4));
  const { name, parents } = JSON.parse(metadata);
  return [200, fileOf(drive.add(drive.byId(parents[0]), name, content))];
}

export const googleDrive = {
  createStore: (parts, url) =>
    createGoogleDriveStore(parts, { api: `${url}/drive`, upload: `${url}/upload` }),
  expired: failure(401, 'authError'),
  missingScope: failure(403, 'insufficientPermissions'),
  rateLimited: failure(403, 'rateLimitExceeded'),

  answer({ method, url, headers, body }, { drive, full }) {
    const [, base, , id] = url.pathname.split('/');
    const node = drive.byId(id);
    if (id && !node) return NOT_FOUND;
    if (base === 'upload' && full) return failure(403, 'storageQuotaExceeded');

    switch (`${method} ${url.searchParams.get('uploadType') ?? base}`) {
      case 'GET drive':
        if (!node) return search(drive, url.searchParams);
        return [200, url.searchParams.get('alt') === 'media' ? node.bytes : fileOf(node)];
      case 'POST drive': {
        const { name, mimeType, parents } = JSON.parse(body);
        return [200, fileOf(drive.add(drive.byId(parents[0]), name, mimeType === FOLDER ? null : ''))];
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
