import websocket, { type WebSocket } from '@fastify/websocket';
import type { FastifyPluginAsync } from 'fastify';
import type { NearbyDevice } from '../../src/types/share';

type Numbered = { Params: { number: string } };

const SOCKET = { websocket: true } as const;

const deviceAt = (port: number): NearbyDevice => ({ name: `Browser ${port}`, host: 'relay', port });

function forward(from: WebSocket, to: WebSocket) {
  from.on('message', (bytes) => to.send(bytes));
  from.on('close', () => to.close());
  from.send('connected');
}

/** A stand-in for Wi-Fi. It lists the browsers that listen, joins a caller to one, and passes bytes unread. */
export const nearbyRelay: FastifyPluginAsync = async (hub) => {
  await hub.register(websocket);
  const listeners = new Map<number, WebSocket>();
  const callers = new Map<number, WebSocket>();
  const watchers = new Set<WebSocket>();
  let lastPort = 0;
  let lastCall = 0;

  function announce() {
    for (const watcher of watchers) watcher.send(JSON.stringify([...listeners.keys()].map(deviceAt)));
  }

  hub.get('/devices', SOCKET, (socket) => {
    watchers.add(socket);
    socket.on('close', () => watchers.delete(socket));
    announce();
  });

  hub.get('/listen', SOCKET, (socket) => {
    const port = ++lastPort;
    listeners.set(port, socket);
    socket.on('close', () => {
      listeners.delete(port);
      announce();
    });
    socket.send(deviceAt(port).name);
    announce();
  });

  hub.get<Numbered>('/call/:number', SOCKET, (socket, { params }) => {
    const listener = listeners.get(Number(params.number));
    if (!listener) return socket.close();
    const call = ++lastCall;
    callers.set(call, socket);
    socket.on('close', () => callers.delete(call));
    listener.send(String(call));
  });

  hub.get<Numbered>('/answer/:number', SOCKET, (socket, { params }) => {
    const caller = callers.get(Number(params.number));
    if (!caller) return socket.close();
    forward(socket, caller);
    forward(caller, socket);
  });
};
