import type TcpSockets from 'react-native-tcp-socket';
import type Zeroconf from 'react-native-zeroconf';
import type { ZeroconfError } from 'react-native-zeroconf';
import type { NearbyNetwork, NearbySocket } from '../../../ports/share';
import type { NearbyDevice } from '../../../types/share';
import { UserError } from '../../../utils/errors';

const SERVICE = { type: 'eightahead', protocol: 'tcp' };
// The library's permission check announces a passing service of our type, which lacks this.
const TXT = { role: 'receiver' };
const CONNECT_MS = 5000;
const DENIED_CODES: Record<string, number> = { DNSSD: -65570, NsdManager: 7 };

type Tcp = Pick<typeof TcpSockets, 'createServer' | 'createConnection'>;

interface NearbyNeeds {
  tcp: Tcp;
  createZeroconf: () => Zeroconf;
  deviceName: string;
  /** Where this system keeps the local network switch. */
  settingPath: string;
}

function wrap(socket: ReturnType<Tcp['createConnection']>): NearbySocket {
  // The library throws on a write to a closed socket.
  let open = true;
  const onClose = (listener: () => void) => void socket.on('close', listener).on('error', listener);
  onClose(() => (open = false));
  return {
    write: (bytes) => void (open && socket.write(bytes)),
    close(lastBytes) {
      if (!open) return;
      open = false;
      if (lastBytes) socket.end(lastBytes);
      else socket.destroy();
    },
    onData: (listener) => void socket.on('data', (bytes) => listener(bytes as Uint8Array)),
    onClose,
  };
}

export function createPhoneNearby({
  tcp,
  createZeroconf,
  deviceName,
  settingPath,
}: NearbyNeeds): NearbyNetwork {
  const denied = () =>
    new UserError(
      `EightAhead is not allowed on the local network. Turn it on in ${settingPath}, then retry.`,
    );

  const explained = (error: ZeroconfError) =>
    error.domain in DENIED_CODES && DENIED_CODES[error.domain] === error.code ? denied() : error;

  async function askForAccess(zeroconf: Zeroconf) {
    if ((await zeroconf.checkLocalNetworkAccess(SERVICE)) === 'denied') throw denied();
  }

  return {
    async listen(onCall) {
      const zeroconf = createZeroconf();
      const server = tcp.createServer((socket) => onCall(wrap(socket)));
      function release() {
        server.close();
        zeroconf.removeDeviceListeners();
      }
      try {
        await askForAccess(zeroconf);
        await new Promise<void>((resolve, reject) => {
          server.on('error', reject).listen({ port: 0, host: '0.0.0.0' }, resolve);
        });
        const { port } = server.address()!;
        const { name } = await zeroconf.publishService({ ...SERVICE, name: deviceName, port, txt: TXT });
        return {
          name,
          stop() {
            void zeroconf.unpublishService(name);
            release();
          },
        };
      } catch (error) {
        release();
        throw explained(error as ZeroconfError);
      }
    },

    discover(onDevices, onFailure) {
      const zeroconf = createZeroconf();
      const devices = new Map<string, NearbyDevice>();
      let stopped = false;
      const fail = (error: ZeroconfError) => stopped || onFailure(explained(error));
      zeroconf.on('error', fail);
      zeroconf.on('resolved', ({ name, ipv4: [host], port, txt }) => {
        if (!host || txt.role !== TXT.role) return;
        onDevices([...devices.set(name, { name, host, port }).values()]);
      });
      zeroconf.on('remove', (name) => {
        if (devices.delete(name)) onDevices([...devices.values()]);
      });
      askForAccess(zeroconf).then(() => stopped || zeroconf.scan(SERVICE), fail);
      return () => {
        stopped = true;
        zeroconf.stop();
        zeroconf.removeDeviceListeners();
      };
    },

    connect: ({ host, port }) =>
      new Promise((resolve, reject) => {
        const socket = tcp.createConnection({ host, port, connectTimeout: CONNECT_MS }, () =>
          resolve(wrap(socket)),
        );
        socket.on('error', reject);
      }),
  };
}
