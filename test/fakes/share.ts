/** A build with no share server and no nearby network. */
export const quietSharePorts = {
  isOnline: async () => true,
  build: { platform: 'ios', version: '1.0.0' },
  onUncaughtError: () => {},
};
