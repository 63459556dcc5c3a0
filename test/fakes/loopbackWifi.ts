import { EventEmitter } from 'node:events';
import net from 'node:net';
import { createPhoneNearby } from '../../src/adapters/phone/share/nearby';

/** As on a phone, a write before the connection or after its end throws. */
function strict(socket) {
  const write = socket.write.bind(socket);
  socket.write = (bytes) => {
    if (socket.pending || socket.destroyed) throw new Error('Socket is closed.');
    return write(bytes);
  };
  return socket;
}

const tcp = {
  createConnection: (options, onConnect) => strict(net.createConnection(options, onConnect)),
  createServer(onConnection) {
    const server = net.createServer((socket) => onConnection(strict(socket)));
    const listen = server.listen.bind(server);
    server.listen = (options, done) => listen({ ...options, host: '127.0.0.1' }, done);
    return server;
  },
};

/** The phone's nearby adapter over Node's TCP on loopback, with discovery in memory. */
export function createLoopbackWifi() {
  const services = new Map();
  const scanners = new Set();
  const tell = (event, value) => scanners.forEach((scanner) => scanner.emit(event, value));

  class Zeroconf extends EventEmitter {
    checkLocalNetworkAccess = async () => wifi.access;
    removeDeviceListeners() {}
    stop = () => scanners.delete(this);
    scan() {
      scanners.add(this);
      services.forEach((service) => this.emit('resolved', service));
    }
    async publishService({ name: wanted, port, txt }) {
      const name = services.has(wanted) ? `${wanted} (2)` : wanted;
      services.set(name, { name, port, txt, host: 'device.local.', ipv4: ['127.0.0.1'] });
      tell('resolved', services.get(name));
      return services.get(name);
    }
    async unpublishService(name) {
      services.delete(name);
      tell('remove', name);
    }
  }

  const wifi = {
    access: 'granted',
    tell,
    join: (deviceName) =>
      createPhoneNearby({
        tcp,
        createZeroconf: () => new Zeroconf(),
        deviceName,
        settingPath: 'Local Network',
      }),
  };
  return wifi;
}
