import { Platform } from 'react-native';
import { createDeck } from '../../../src/adapters/common/deck';
import { createPhonePlayback } from '../../../src/adapters/phone/class/playback';
import { createAudioDevice } from '../../fakes/audioDevice';
import { createClock } from '../../fakes/clock';
import { createMemoryLibraryPorts } from '../../fakes/memoryFiles';
import { createMemoryPreferences, createMemoryRecords } from '../../fakes/memoryRecords';
import { quietSharePorts } from '../../fakes/share';
import { createFakeVideoPlayer } from '../../fakes/videoPlayer';

const nearby = {
  listen: async () => ({ name: 'Phone #101', stop() {} }),
  discover(onDevices) {
    onDevices([{ name: 'Tablet #202' }]);
    return () => {};
  },
};

const dropbox = {
  connect: async () => true,
  store: {
    list: async (folder) =>
      folder ? [] : [{ name: 'Run.mp3', path: 'Run.mp3', isFolder: false, size: 4e6 }],
    getJson: async () => undefined,
    putJson: async () => {},
  },
};

/** A phone in memory. Its picker gives `picked`, and its decoder waits for `finishDecoding`. */
export function createPhone() {
  const clock = createClock();
  const library = createMemoryLibraryPorts();
  const device = createAudioDevice({ clock, files: library.files, platform: Platform.OS });
  const phone = { clock, device, picked: [] };
  const decoding = new Promise((resolve) => (phone.finishDecoding = resolve));
  phone.ports = {
    ...library,
    ...createPhonePlayback(device.audio, device.session, Platform.OS, () => clock.now),
    ...quietSharePorts,
    records: createMemoryRecords(),
    preferences: createMemoryPreferences(),
    picker: { pickFiles: async () => phone.picked },
    decoder: {
      async *samples() {
        await decoding;
        yield new Float32Array(1024);
      },
    },
    openDeck: (_source, listener) => createDeck(createFakeVideoPlayer(), listener, Platform.OS),
    nearby,
    cloudAccounts: { dropbox },
    onChanceToSync() {},
    canSetVolume: true,
    vibrate() {},
  };
  return phone;
}
