import { createOneDriveStore } from '../../../src/adapters/common/cloud/oneDrive';
import { PAGE_SIZE } from './service';

const ADDRESS = /^\/drive\/root(?:(\/children)|:(\/[^:]+)(?::\/(children|content))?)$/;

const failure = (status, code) => [status, { error: { code, message: code, innerError: {} } }];

const itemOf = ({ id, name, bytes, revision }, url) => ({
  id,
  name,
  size: bytes?.length ?? 0,
  ...(bytes
    ? { file: {}, cTag: `"c:{${id}},${revision}"`, '@microsoft.graph.downloadUrl': `${url}/download/${id}` }
    : { folder: {} }),
});

export const oneDrive = {
  createStore: (parts, url) => createOneDriveStore(parts, { api: `${url}/drive` }),
  rotatesRefreshToken: true,
  expired: failure(401, 'InvalidAuthenticationToken'),
  missingScope: failure(403, 'accessDenied'),
  rateLimited: failure(429, 'activityLimitReached'),

  answerAnonymous({ url, headers }, { drive }) {
    const [, id] = /^\/download\/(.+)/.exec(url.pathname) ?? [];
    if (id) return headers.authorization ? [401, ''] : [200, drive.byId(id).bytes];
  },

  answer({ method, url, body }, { drive, full, url: base }) {
    const [address, ofRoot, encoded = '', action] = ADDRESS.exec(url.pathname) ?? [];
    if (!address) return failure(400, 'invalidRequest');
    const path = decodeURIComponent(encoded);
    if (method === 'PUT' && action === 'content') {
      return full ? failure(507, 'quotaLimitReached') : [201, itemOf(drive.put(path, body), base)];
    }

    const node = drive.at(path);
    if (!node) return failure(404, 'itemNotFound');
    if (action === 'content') return [302, '', { Location: `${base}/download/${node.id}` }];
    if (!action && !ofRoot) return [200, itemOf(node, base)];

    const all = drive.childrenOf(node);
    const start = Number(url.searchParams.get('$skiptoken'));
    const end = start + PAGE_SIZE;
    const next = end < all.length ? `${base}${url.pathname}?$skiptoken=${end}` : undefined;
    return [
      200,
      { value: all.slice(start, end).map((child) => itemOf(child, base)), '@odata.nextLink': next },
    ];
  },
};
