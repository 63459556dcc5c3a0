import { createStore } from 'zustand/vanilla';
import { UserError } from '../../utils/errors';
import type { Offer, Receiver } from './nearby';

const WITHDRAWN = 'The sender stopped waiting. Ask them to send the playlist again.';

interface InboxState {
  offer: (Offer & { number: number }) | null;
  /** Why the last nearby transfer brought nothing. */
  transferFailure: Error | null;
}

/** Holds the one playlist that awaits the user's answer, whichever way it came. */
export function createInbox() {
  const store = createStore<InboxState>(() => ({ offer: null, transferFailure: null }));
  let count = 0;

  function show(offer: Offer | null) {
    store.getState().offer?.answer?.('declined');
    store.setState({ offer: offer && { ...offer, number: ++count }, transferFailure: null });
  }

  const receiver: Receiver = {
    onOffer(offer) {
      if (store.getState().offer) return false;
      show(offer);
      return true;
    },
    onWithdrawn: () => store.setState({ offer: null, transferFailure: new UserError(WITHDRAWN) }),
    onFailure: (transferFailure) => store.setState({ transferFailure }),
  };

  /** Its sender has been told no, so it must not be accepted afterwards. */
  function dropNearbyOffer() {
    if (store.getState().offer?.answer) show(null);
  }

  return { store, show, receiver, dropNearbyOffer };
}
