import Constants from 'expo-constants';
import { getNetworkStateAsync } from 'expo-network';
import { Platform } from 'react-native';
import type { Build } from '../../../core/share/report';

export const commonSharePorts = {
  shareUrl: process.env.EXPO_PUBLIC_SHARE_URL,
  isOnline: async () => (await getNetworkStateAsync()).isConnected !== false,
  build: { platform: Platform.OS, version: Constants.expoConfig?.version } as Build,
};
