import { createHash, randomFillSync, randomUUID } from 'node:crypto';
import { createActivityKit } from '../fakes/activityKit';
import { nativeModules, orNothing } from './nativeModules';

class EventEmitter {
  addListener() {
    return { remove() {} };
  }
}

/** A constructor that gives what `create` makes. */
const classOf = (create) =>
  function (...parts) {
    return create(...parts);
  };

function fileSystemModule({ fileSystem: { Directory, File, Paths }, hermes }) {
  return {
    documentDirectory: Paths.document.uri,
    cacheDirectory: Paths.cache.uri,
    FileSystemFile: class extends File {
      validatePath() {}
      open(mode) {
        const handle = super.open(mode);
        const { readBytes } = handle;
        return Object.assign(handle, { readBytes: (length) => hermes.ownBytes(readBytes(length)) });
      }
    },
    FileSystemDirectory: class extends Directory {
      validatePath() {}
      listAsRecords() {
        return super.list().map((entry) => ({ uri: entry.uri, isDirectory: entry instanceof Directory }));
      }
    },
  };
}

function sqliteModule({ database }) {
  function createStatement() {
    let row;
    return orNothing({
      async runAsync(_database, values) {
        row = (await database.getFirstAsync(this.sql, ...Object.values(values))) ?? {};
        return { firstRowValues: Object.values(row) };
      },
      getColumnNamesAsync: async () => Object.keys(row),
    });
  }
  const prepareAsync = async (statement, sql) => void (statement.sql = sql);
  return {
    defaultDatabaseDirectory: '/SQLite',
    NativeDatabase: classOf(() => orNothing({ execAsync: database.execAsync, prepareAsync })),
    NativeStatement: classOf(createStatement),
  };
}

/** Decodes every file as a minute of a drum at 120 BPM. */
function decoderModule({ hermes }) {
  function createSoundReader(_uri, _stream, _fromMs, sampleRate) {
    const beat = Float32Array.from({ length: sampleRate / 2 }, (_, at) => Math.sin(at / 8) * 0.997 ** at);
    let beatsLeft = 120;
    return {
      read: async () => hermes.ownBytes(new Uint8Array(beatsLeft-- > 0 ? beat.buffer : 0)),
      close: async () => {},
    };
  }
  return { SoundReader: classOf(createSoundReader) };
}

/** The `expo` global, through which each Expo library reaches its native module. */
export function expoGlobal(phone) {
  const { device, fileSystem, picked, platform } = phone;
  const modules = {
    ClassSession: device.session,
    DeviceFiles: fileSystem.native,
    MediaDecoder: decoderModule(phone),
    FileSystem: fileSystemModule(phone),
    ExpoSQLite: sqliteModule(phone),
    ExpoAudio: {
      setAudioModeAsync: device.audio.setAudioModeAsync,
      AudioPlaylist: classOf((sources, updateInterval) =>
        device.audio.createAudioPlaylist({ sources: sources.map(({ uri }) => uri), updateInterval }),
      ),
    },
    ExpoCrypto: {
      randomUUID,
      getRandomValues: randomFillSync,
      digestAsync: undefined,
      digest: (_algorithm, output, bytes) => output.set(createHash('sha256').update(bytes).digest()),
    },
    ExpoDocumentPicker: { getDocumentAsync: async () => ({ assets: picked }) },
    ExpoFontLoader: { getLoadedFonts: () => ['material-community'] },
    ExpoHaptics: { notificationAsync: async () => void phone.vibrations.push(phone.clock.now) },
    ExpoWidgets: { Widget: classOf(() => orNothing({})), LiveActivityFactory: classOf(createActivityKit) },
    ExponentConstants: { manifest: JSON.stringify(require('../../app.json').expo) },
  };
  return {
    EventEmitter,
    NativeModule: EventEmitter,
    SharedObject: EventEmitter,
    SharedRef: EventEmitter,
    uuidv4: randomUUID,
    getViewConfig: () => ({ validAttributes: {}, directEventTypes: {} }),
    modules: nativeModules(platform, (name) => Object.assign(new EventEmitter(), modules[name])),
  };
}
