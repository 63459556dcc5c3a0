import { createOneDriveStore } from '../../../src/adapters/common/cloud/oneDrive';
import { PAGE_SIZE } from './service';

const ADDRESS =
  /^\/(?:me\/drive\/root|drives\/other\/items\/(\w+))(?:\/(children|content)|:(\/[^:]+)(?::\/(children|content))?)?$/;

const failure = (status, code) => [status, { error: { code, message: code, innerError: {} } }];

const downloadUrlOf = (id, { url, signsNoUrls }) =>
  `${url}/download/${id}${signsNoUrls ? '' : '?tempauth=key'}`;

function itemOf({ id, name, bytes, revision, target, withheld }, service) {
  if (target) {
    const { size, file, folder } = itemOf(target, service);
    return {
      id,
      name,
      remoteItem: { id: target.id, size, file, folder, parentReference: { driveId: 'other' } },
    };
  }
  if (!bytes) return { id, name, size: 0, folder: {} };
  const downloadUrl = withheld ? undefined : downloadUrlOf(id, service);
  return {
    id,
    name,
    size: bytes.length,
    file: {},
    cTag: `"c:{${id}},${revision}"`,
    '@microsoft.graph.downloadUrl': downloadUrl,
  };
}

export const oneDrive = {
  createStore: (needs, url) => createOneDriveStore(needs, { api: url }),
  rotatesRefreshToken: true,
  expired: failure(401, 'InvalidAuthenticationToken'),
  missingScope: failure(403, 'accessDenied'),
  rateLimited: failure(429, 'activityLimitReached'),

  answerAnonymous({ url, headers }, { drive }) {
    const [, id] = /^\/download\/(.+)/.exec(url.pathname) ?? [];
    const isAllowed = url.searchParams.has('tempauth') && !headers.authorization;
    if (id) return isAllowed ? [200, drive.byId(id).bytes] : [401, ''];
  },

  answer({ method, url, headers, body }, service) {
    const { drive, full, signsNoUrls } = service;
    const [address, topId = 'root', ofTop, encoded = '', action = ofTop] = ADDRESS.exec(url.pathname) ?? [];
    if (!address) return failure(400, 'invalidRequest');
    const path = decodeURIComponent(encoded);
    const top = drive.byId(topId);
    if (top.withheld) return failure(403, 'accessDenied');
    if (method === 'PUT' && action === 'content') {
      if (top.readOnly) return failure(403, 'accessDenied');
      return full ? failure(507, 'quotaLimitReached') : [201, itemOf(drive.put(path, body, top), service)];
    }

    const node = drive.at(path, top);
    if (!node) return failure(404, 'itemNotFound');
    if (action === 'content' && node.withheld) return failure(403, 'accessDenied');
    if (action === 'content')
      return signsNoUrls ? [200, node.bytes] : [302, '', { Location: downloadUrlOf(node.id, service) }];
    if (!action) return [200, itemOf(node, service)];

    const all = drive
      .childrenOf(node)
      .filter(({ target }) => !target || headers.prefer === 'Include-Feature=AddToOneDrive');
    const start = Number(url.searchParams.get('$skiptoken'));
    const end = start + PAGE_SIZE;
    const next = end < all.length ? `${service.url}${url.pathname}?$skiptoken=${end}` : undefined;
    return [
      200,
      { value: all.slice(start, end).map((child) => itemOf(child, service)), '@odata.nextLink': next },
    ];
  },
};
