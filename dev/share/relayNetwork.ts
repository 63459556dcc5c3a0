import type { NearbyNetwork, NearbySocket } from '../../src/ports/share';
import { hubUrl } from '../hubUrl';

const UNREACHABLE = 'The stand-in network did not answer.';

const open = (path: string) => new WebSocket(`${hubUrl.replace('http', 'ws')}/nearby/${path}`);

/** The relay's first message says that the socket is ready. */
const greeting = (socket: WebSocket) =>
  new Promise<string>((resolve, reject) => {
    socket.addEventListener('message', ({ data }) => resolve(data), { once: true });
    socket.addEventListener('close', () => reject(new Error(UNREACHABLE)));
  });

async function join(path: string): Promise<NearbySocket> {
  const socket = open(path);
  socket.binaryType = 'arraybuffer';
  await greeting(socket);
  const write = (bytes: Uint8Array) => socket.readyState === WebSocket.OPEN && socket.send(bytes);
  return {
    write,
    close(lastBytes) {
      if (lastBytes) write(lastBytes);
      socket.close();
    },
    onData: (listener) => socket.addEventListener('message', ({ data }) => listener(new Uint8Array(data))),
    onClose: (listener) => socket.addEventListener('close', listener),
  };
}

export const relayNetwork: NearbyNetwork = {
  async listen(onCall) {
    const socket = open('listen');
    const name = await greeting(socket);
    socket.onmessage = ({ data }) => join(`answer/${data}`).then(onCall, () => {});
    return { name, stop: () => socket.close() };
  },

  discover(onDevices, onFailure) {
    const socket = open('devices');
    socket.onmessage = ({ data }) => onDevices(JSON.parse(data));
    socket.onclose = () => onFailure(new Error(UNREACHABLE));
    return () => {
      socket.onclose = null;
      socket.close();
    };
  },

  connect: ({ port }) => join(`call/${port}`),
};
