import { UserError } from '../../../utils/errors';

/** Every browser with this file system has `move`, which TypeScript's DOM types lack. */
export type FileHandle = FileSystemFileHandle & {
  move(folder: FileSystemDirectoryHandle, name: string): Promise<void>;
};

type FolderHandle = FileSystemDirectoryHandle & { keys(): AsyncIterable<string> };

async function findRoot(): Promise<FileSystemDirectoryHandle> {
  if (!isSecureContext) throw new UserError('A browser stores music only for pages opened over HTTPS.');
  if (!globalThis.FileSystemFileHandle?.prototype.createWritable || !navigator.storage?.getDirectory) {
    throw new UserError(
      'This browser cannot store music. EightAhead needs Safari 26 (iOS or iPadOS 26), or a recent Chrome, Edge or Firefox on a computer or Android.',
    );
  }
  return navigator.storage.getDirectory().catch(() => {
    throw new UserError(
      'This window cannot store music. Open EightAhead in one that is not private, and let it keep site data.',
    );
  });
}

let root: Promise<FileSystemDirectoryHandle> | undefined;

/** Where no file can be stored, it fails with what is needed. */
export const openRoot = () => (root ??= findRoot());

async function folderAt(names: string[], create: boolean): Promise<FolderHandle> {
  let folder = await openRoot();
  for (const name of names) folder = await folder.getDirectoryHandle(name, { create });
  return folder as FolderHandle;
}

const namesIn = (path: string) => path.split('/').filter(Boolean);

export async function folderAndName(
  path: string,
  create = false,
): Promise<[FileSystemDirectoryHandle, string]> {
  const names = namesIn(path);
  return [await folderAt(names.slice(0, -1), create), names[names.length - 1]];
}

export async function fileAt(path: string, create = false): Promise<FileHandle> {
  const [folder, name] = await folderAndName(path, create);
  return (await folder.getFileHandle(name, { create })) as FileHandle;
}

export const ifAbsent =
  <T>(value: T) =>
  (error: unknown): T => {
    if (error instanceof DOMException && error.name === 'NotFoundError') return value;
    throw error;
  };

export async function listFolder(path: string): Promise<string[]> {
  const folder = await folderAt(namesIn(path), false).catch(ifAbsent(null));
  const names: string[] = [];
  for await (const name of folder?.keys() ?? []) names.push(name);
  return names;
}

export const removeEntry = (path: string): Promise<void> =>
  folderAndName(path)
    .then(([folder, name]) => folder.removeEntry(name, { recursive: true }))
    .catch(ifAbsent(undefined));
