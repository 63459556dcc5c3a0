import { CloudError, onFailure } from '../../../core/cloud/errors';
import { lastNameOf } from '../../../core/cloud/paths';
import type { CloudStore } from '../../../ports/cloud';
import type { FileStore, Transfer } from '../../../ports/library';
import { readJsonFile } from '../../common/cloud/answers';

export interface DeviceFiles {
  files: Pick<FileStore, 'copyIn'>;
  fileAt(uri: string): { exists: boolean; size: number; text(): Promise<string> };
}

/** The reading half of a store whose files the system puts at a URI. `locate` gives none for an absent file. */
export function readThrough(
  { files, fileAt }: DeviceFiles,
  locate: (path: string, transfer?: Transfer) => Promise<string | null | undefined>,
): Pick<CloudStore, 'download' | 'getJson'> {
  async function uriOf(path: string, transfer?: Transfer) {
    const uri = await locate(path, transfer);
    if (!uri || !fileAt(uri).exists) throw new CloudError('not-found');
    return uri;
  }

  return {
    async download(path, destination, transfer) {
      const content = await uriOf(path, transfer);
      const file = { name: lastNameOf(path), folder: '', size: fileAt(content).size, content };
      await files.copyIn(file, destination, transfer);
    },
    getJson: (path) =>
      uriOf(path).then(
        async (uri) => readJsonFile(await fileAt(uri).text()),
        onFailure('not-found', undefined),
      ),
  };
}
