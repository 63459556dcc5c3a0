import { createDropboxStore } from '../../../src/adapters/common/cloud/dropbox';
import { PAGE_SIZE } from './service';

const failure = (status, summary, error) => [status, { error_summary: `${summary}/..`, error }];
const NOT_FOUND = failure(409, 'path/not_found', { '.tag': 'path', path: { '.tag': 'not_found' } });
export const refusedUpload = (reason) =>
  failure(409, `path/${reason}`, { '.tag': 'path', reason: { '.tag': reason } });
const badInput = (why) => [400, `Error in call to API function: ${why}`];

const entryOf = ({ id, name, bytes, revision }) =>
  bytes
    ? {
        '.tag': 'file',
        id: `id:${id}`,
        name,
        size: bytes.length,
        rev: revision.toString(16).padStart(9, '0'),
      }
    : { '.tag': 'folder', id: `id:${id}`, name };

function listFrom(drive, path, start) {
  if (!drive.at(path)) return NOT_FOUND;
  const all = drive.childrenOf(drive.at(path));
  const end = start + PAGE_SIZE;
  return [
    200,
    {
      entries: all.slice(start, end).map(entryOf),
      cursor: JSON.stringify([path, end]),
      has_more: end < all.length,
    },
  ];
}

export const dropbox = {
  createStore: (needs, url) => createDropboxStore(needs, { api: `${url}/api`, content: `${url}/content` }),
  expired: failure(401, 'expired_access_token', { '.tag': 'expired_access_token' }),
  missingScope: failure(401, 'missing_scope', { '.tag': 'missing_scope' }),
  rateLimited: failure(429, 'too_many_requests', { reason: { '.tag': 'too_many_requests' }, retry_after: 1 }),

  answer({ method, url, headers, body }, service) {
    const { drive } = service;
    const isCall = url.pathname.startsWith('/api/');
    if (isCall && (method !== 'POST' || headers['content-type'] !== 'application/json'))
      return badInput('not JSON');
    const { path, cursor, mode } = JSON.parse(isCall ? String(body) : url.searchParams.get('arg'));
    if (path && !/^\/.*[^/]$/.test(path)) return badInput('malformed path');

    switch (url.pathname) {
      case '/api/files/list_folder':
        return listFrom(drive, path, 0);
      case '/api/files/list_folder/continue':
        return service.cursorResets-- > 0
          ? failure(409, 'reset', { '.tag': 'reset' })
          : listFrom(drive, ...JSON.parse(cursor));
      case '/api/files/get_metadata':
        return drive.at(path) ? [200, entryOf(drive.at(path))] : NOT_FOUND;
      case '/content/files/download':
        if (drive.at(path)?.withheld) return failure(409, 'unsupported_file', { '.tag': 'unsupported_file' });
        return drive.at(path) ? [200, drive.at(path).bytes] : NOT_FOUND;
      case '/content/files/upload':
        if (headers['content-type'] !== 'application/octet-stream') return badInput('bad Content-Type');
        if (service.full) return refusedUpload('insufficient_space');
        if (drive.at(path) && mode !== 'overwrite') return refusedUpload('conflict');
        return [200, entryOf(drive.put(path, body))];
      default:
        return badInput('unknown function');
    }
  },
};
