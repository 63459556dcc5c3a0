import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

/**
 * The calls of expo-file-system that the app makes, on a real folder, refusing what its Swift and Kotlin refuse.
 * `device` holds the switches: `freeBytes`, `streamsOnly` (paths that open no handle) and `beforeCopy`.
 */
export function createExpoFileSystem(documents) {
  const device = { freeBytes: Infinity, streamsOnly: [], beforeCopy: async () => {}, handles: new Set() };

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
    async copy(target) {
      target.create();
      await device.beforeCopy();
      needRoom(this.size);
      fs.copyFileSync(this.path, target.path);
    }
    async move(target, { overwrite } = {}) {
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

  const Paths = {
    document: new Directory(pathToFileURL(documents).href),
    get availableDiskSpace() {
      return device.freeBytes;
    },
  };
  return { device, Directory, File, Paths, FileMode: { ReadOnly: 'r', WriteOnly: 'w' } };
}
