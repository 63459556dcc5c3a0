import { jsonOf, textOf } from '../../src/adapters/common/cloud/answers';
import { createApi, type StoreNeeds } from '../../src/adapters/common/cloud/api';
import { readingBy, type FileRequest } from '../../src/adapters/common/cloud/download';
import type { CloudStore } from '../../src/ports/cloud';
import type { CloudItem } from '../../src/types/cloud';

/** A folder on this computer, which the hub serves at `url`. */
export function createFolderStore(needs: Omit<StoreNeeds, 'token'>, url: string): CloudStore {
  const call = createApi({ ...needs, token: async () => '' });
  const urlOf = (route: string, path: string) => `${url}/${route}?${new URLSearchParams({ path })}`;
  const open = (path: string, request: FileRequest) => call({ ...request, url: urlOf('file', path) });
  const describe = (path: string, request: FileRequest) =>
    call({ ...request, url: urlOf('item', path) }).then(jsonOf) as Promise<CloudItem>;

  return {
    list: (folder) => call({ url: urlOf('list', folder) }).then(jsonOf) as Promise<CloudItem[]>,
    ...readingBy({ describe, open }, needs),
    async putJson(path, data) {
      await call({ url: urlOf('file', path), method: 'PUT', body: JSON.stringify(data) }).then(textOf);
    },
  };
}
