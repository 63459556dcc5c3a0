import { useEffect, useState } from 'react';
import type { Receiver } from '../../services/share/nearby';
import { useServices } from '../useServices';
import { useInView } from './useInView';

export interface Listening {
  supported: boolean;
  /** What senders see, once this device is announced. */
  name?: string;
  failure?: Error;
  retry: () => void;
}

/** Listens for nearby senders while the screen is in view. Both arguments must keep their identity. */
export function useListening(receiver: Receiver, onStop: () => void): Listening {
  const { nearby } = useServices().share;
  const inView = useInView();
  const [attempt, setAttempt] = useState(0);
  const [state, setState] = useState<Pick<Listening, 'name' | 'failure'>>({});

  useEffect(() => {
    if (!nearby || !inView) return;
    let wanted = true;
    const starting = nearby.listen(receiver);
    starting.then(
      ({ name }) => wanted && setState({ name }),
      (failure) => wanted && setState({ failure }),
    );
    return () => {
      wanted = false;
      starting.then(
        ({ stop }) => stop(),
        () => {},
      );
      setState({});
      onStop();
    };
  }, [nearby, inView, receiver, onStop, attempt]);

  return { ...state, supported: !!nearby, retry: () => setAttempt(attempt + 1) };
}
