import { create } from 'zustand';
import type { NowPlaying } from '../../src/core/class/wording';
import type { Ports } from '../../src/ports';
import type { SessionListener } from '../../src/ports/class';
import type { ClassCommand } from '../../src/types/class';

interface Phone {
  card: (NowPlaying & { shownAt: number }) | null;
  inCall: boolean;
  speakerConnected: boolean;
}

export const usePhone = create<Phone>(() => ({ card: null, inCall: false, speakerConnected: true }));

let listener: SessionListener | undefined;

export function setInCall(inCall: boolean) {
  usePhone.setState({ inCall });
  if (inCall) listener?.onInterruption('call');
}

export function setSpeakerConnected(speakerConnected: boolean) {
  usePhone.setState({ speakerConnected });
  if (!speakerConnected) listener?.onInterruption('output-lost');
}

export const pressRemote = (command: ClassCommand) => listener?.onCommand(command);

/** Adds to the browser's audio session what only a phone has: calls, a speaker to lose and a lock screen. */
export const classStandIns = ({ audioSession }: Ports): Partial<Ports> => ({
  audioSession: {
    ...audioSession,
    claim: async () => (usePhone.getState().inCall ? 'call' : audioSession.claim()),
    show(card) {
      usePhone.setState({ card: { ...card, shownAt: Date.now() } });
      audioSession.show(card);
    },
    end() {
      usePhone.setState({ card: null });
      audioSession.end();
    },
    listen(next) {
      listener = next;
      audioSession.listen(next);
    },
  },
});
