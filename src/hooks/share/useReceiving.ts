import { useCallback, useState } from 'react';
import { useStore } from 'zustand';
import { createInbox } from '../../services/share/inbox';
import { PassingError } from '../../services/share/linkClient';
import type { Offer } from '../../services/share/nearby';
import { useServices } from '../useServices';
import { useCall } from './useCall';
import { useListening } from './useListening';

function useOpening(show: (offer: Offer) => void) {
  const { mutate, variables, error, isPending, reset } = useCall(useServices().share.open);
  const open = useCallback(
    (text: string) => mutate(text, { onSuccess: (bundle) => show({ bundle }) }),
    [mutate, show],
  );
  const retry = error instanceof PassingError && variables ? () => open(variables) : undefined;
  return { open, busy: isPending, error, retry, reset };
}

export type Opening = ReturnType<typeof useOpening>;

export function useReceiving() {
  const [inbox] = useState(createInbox);
  return {
    ...useStore(inbox.store),
    byCode: useOpening(inbox.show),
    byLink: useOpening(inbox.show),
    listening: useListening(inbox.receiver, inbox.dropNearbyOffer),
    decline: () => inbox.show(null),
  };
}
