import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import tcp from 'react-native-tcp-socket';
import Zeroconf from 'react-native-zeroconf';
import type { SharePorts } from '../../../ports/share';
import { commonSharePorts } from '../../common/share';
import { createPhoneNearby } from './nearby';

/** The model and a number: a device's own name would tell the whole gym its owner's. */
function deviceName(): string {
  const appleModel = Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone';
  const model = Platform.OS === 'android' ? Platform.constants.Model : appleModel;
  return `${model} #${100 + Math.floor(Math.random() * 900)}`;
}

export const createSharePorts = (): SharePorts => ({
  ...commonSharePorts,
  nearby: createPhoneNearby({
    tcp,
    createZeroconf: () => new Zeroconf(),
    deviceName: deviceName(),
    settingPath:
      Platform.OS === 'ios'
        ? 'Settings › Privacy & Security › Local Network'
        : 'Settings › Apps › EightAhead › Permissions › Nearby devices',
  }),
  // On a phone, expo-sharing takes only files.
  openShareSheet: async (url) => void (await Share.share({ message: url })),
  async handOverFile(name, json) {
    // Left for the system to clear, since Android's sheet closes before the chosen app has read the file.
    const file = new File(Paths.cache, name);
    file.write(json);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },
  onUncaughtError(listener) {
    const handle = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) => {
      listener(error);
      handle(error, isFatal);
    });
  },
});
