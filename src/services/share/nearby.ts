import { readBundle, type ShareBundle } from '../../core/share/bundle';
import { createFrameReader, toFrame } from '../../core/share/frames';
import type { NearbyNetwork, NearbySocket } from '../../ports/share';
import { NEARBY_ANSWERS, type NearbyAnswer, type NearbyDevice } from '../../types/share';
import { UserError } from '../../utils/errors';

const TRANSFER_MS = 15_000;
const DECISION_MS = 5 * 60_000;
const MOST_CALLS = 8;

export interface Offer {
  bundle: ShareBundle;
  /** Tells a nearby sender. Only the first answer counts. */
  answer?(answer: NearbyAnswer): void;
}

export interface Receiver {
  /** Returns false while the user is busy with another playlist. */
  onOffer(offer: Offer): boolean;
  /** The sender of the offer that was taken has stopped waiting for its answer. */
  onWithdrawn(): void;
  onFailure(error: Error): void;
}

function nextFrame(socket: NearbySocket, withinMs: number, reader = createFrameReader()): Promise<string> {
  return new Promise((resolve, reject) => {
    let waiting = true;
    function finish(settle: () => void) {
      waiting = false;
      clearTimeout(timer);
      settle();
    }
    const cutShort = () =>
      finish(() => reject(new UserError('The transfer was cut short. Ask the sender to try again.')));
    const timer = setTimeout(cutShort, withinMs);
    socket.onClose(cutShort);
    socket.onData((bytes) => {
      try {
        const text = waiting ? reader.push(bytes) : null;
        if (text !== null) finish(() => resolve(text));
      } catch (error) {
        finish(() => reject(error));
      }
    });
  });
}

export function createNearby(network: NearbyNetwork) {
  return {
    discover: network.discover,

    async send(device: NearbyDevice, bundle: ShareBundle, signal: AbortSignal): Promise<NearbyAnswer> {
      const socket = await network.connect(device).catch(() => {
        throw new UserError(`${device.name} could not be reached. Check that Receive is still open there.`);
      });
      const hangUp = () => socket.close();
      const reply = nextFrame(socket, DECISION_MS).catch(() => null);
      signal.addEventListener('abort', hangUp);
      if (signal.aborted) hangUp();
      else socket.write(toFrame(JSON.stringify(bundle)));

      const text = await reply;
      hangUp();
      const answer = NEARBY_ANSWERS.find((known) => known === text);
      if (!answer) throw new UserError(`The connection ended before ${device.name} answered.`);
      return answer;
    },

    async listen({ onOffer, onWithdrawn, onFailure }: Receiver) {
      const unanswered = new Set<NearbySocket>();
      let deadline: ReturnType<typeof setTimeout> | undefined;

      function answer(socket: NearbySocket, word: NearbyAnswer) {
        if (unanswered.delete(socket)) socket.close(toFrame(word));
      }

      function watchSender(socket: NearbySocket) {
        function withdraw() {
          if (!unanswered.delete(socket)) return;
          socket.close();
          onWithdrawn();
        }
        socket.onClose(withdraw);
        // A sender that has left the Wi-Fi gives up unheard.
        clearTimeout(deadline);
        deadline = setTimeout(withdraw, DECISION_MS);
      }

      async function takeCall(socket: NearbySocket) {
        unanswered.add(socket);
        if (unanswered.size > MOST_CALLS) return answer(socket, 'busy');
        const reader = createFrameReader();
        try {
          const bundle = readBundle(await nextFrame(socket, TRANSFER_MS, reader));
          const taken = unanswered.has(socket) && onOffer({ bundle, answer: (word) => answer(socket, word) });
          if (taken) watchSender(socket);
          else answer(socket, 'busy');
        } catch (error) {
          // Other software probes open ports, and that is no news to the user.
          if (reader.isMarked() && unanswered.has(socket)) onFailure(error as Error);
          answer(socket, 'unreadable');
        }
      }

      const listener = await network.listen((socket) => void takeCall(socket));
      return {
        name: listener.name,
        stop() {
          clearTimeout(deadline);
          for (const socket of unanswered) answer(socket, 'declined');
          listener.stop();
        },
      };
    },
  };
}
