import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

/**
 * The calls of expo-file-system and native/device-files that the app makes, on a real folder, refusing what their
 * Swift and Kotlin refuse. `device` holds the switches: `freeBytes`, `streamsOnly` (paths that open no handle),
 * `inCloud` (by path, the bytes that iCloud has not downloaded) and `beforeCopy`.
 */
export function createExpoFileSystem(documents) {
  const device = {
    freeBytes: Infinity,
    streamsOnly: [],
    inCloud: new Map(),
    beforeCopy: async () => {},
    handles: new Set(),
    outOfBackup: new Set(),
  };

  function needRoom(size) {
    if (size > device.freeBytes) throw new Error('Auf dem Volume ist nicht genügend Speicherplatz.');
  }

  class Entry {
    constructor(first, ...rest) {
      this.path = path.join(first.path ?? fileURLToPath(first), ...rest);
    }
    get uri() {
      return pathToFileURL(this.path).href;
    }
    get name() {
      return path.basename(this.path);
    }
    get stats() {
      return fs.statSync(this.path, { throwIfNoEntry: false });
    }
    get parentDirectory() {
      return new Directory(this, '..');
    }
    delete() {
      fs.rmSync(this.path, { recursive: true });
    }
  }

  class Directory extends Entry {
    get exists() {
      return this.stats?.isDirectory() ?? false;
    }
    create({ intermediates, idempotent } = {}) {
      if (this.exists && !idempotent) throw new Error('it already exists');
      fs.mkdirSync(this.path, { recursive: intermediates });
    }
    info() {
      return { files: fs.readdirSync(this.path) };
    }
    list() {
      return fs
        .readdirSync(this.path, { withFileTypes: true })
        .map((entry) => new (entry.isFile() ? File : Directory)(this, entry.name));
    }
  }

  class File extends Entry {
    get exists() {
      return this.stats?.isFile() ?? false;
    }
    get size() {
      return this.stats?.size ?? null;
    }
    create() {
      fs.writeFileSync(this.path, '', { flag: 'wx' });
    }
    async move(destination, { overwrite } = {}) {
      const target = destination instanceof Directory ? new File(destination, this.name) : destination;
      if (target.exists && !overwrite) throw new Error('Destination already exists');
      fs.renameSync(this.path, target.path);
      this.path = target.path;
    }
    open(mode) {
      if (device.streamsOnly.includes(this.path)) throw new Error('File handle is not supported');
      const descriptor = fs.openSync(this.path, mode === 'r' ? 'r' : 'r+');
      const handle = {
        offset: 0,
        size: this.size,
        readBytes(length) {
          if (!device.handles.has(handle)) throw new Error('file handle is closed');
          const bytes = new Uint8Array(length);
          const count = fs.readSync(descriptor, bytes, 0, length, handle.offset);
          handle.offset += count;
          return bytes.slice(0, count);
        },
        writeBytes(bytes) {
          needRoom(bytes.length);
          handle.offset += fs.writeSync(descriptor, bytes, 0, bytes.length, handle.offset);
        },
        close() {
          if (device.handles.delete(handle)) fs.closeSync(descriptor);
        },
      };
      device.handles.add(handle);
      return handle;
    }
  }

  const native = {
    async copy(fromUri, toUri) {
      const [source, target] = [new File(fromUri), new File(toUri)];
      target.create();
      await device.beforeCopy();
      if (device.inCloud.has(source.path)) fs.writeFileSync(source.path, device.inCloud.get(source.path));
      device.inCloud.delete(source.path);
      needRoom(source.size);
      fs.copyFileSync(source.path, target.path);
    },
    freeBytes: () => device.freeBytes,
    sizeInCloud: (uri) => device.inCloud.get(fileURLToPath(uri))?.length ?? null,
    leaveOutOfBackup: (uri) => void device.outOfBackup.add(fs.realpathSync(fileURLToPath(uri))),
  };

  const document = new Directory(pathToFileURL(documents).href);
  const Paths = { document, cache: new Directory(document, '../Caches') };
  return { device, native, Directory, File, Paths, FileMode: { ReadOnly: 'r', WriteOnly: 'w' } };
}
