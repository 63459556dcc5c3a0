import { useEffect, useRef, useState } from 'react';
import type { ShareBundle } from '../../core/share/bundle';
import type { ShareService } from '../../services/share';
import type { NearbyDevice } from '../../types/share';
import { useCall } from './useCall';

const PATIENCE_MS = 6000;

export type Nearby = NonNullable<ShareService['nearby']>;

/** Looks for devices for as long as it is mounted. */
export function useNearbySearch(nearby: Nearby) {
  const [devices, setDevices] = useState<NearbyDevice[]>([]);
  const [failure, setFailure] = useState<Error>();
  const [overdue, setOverdue] = useState(false);

  useEffect(() => nearby.discover(setDevices, setFailure), [nearby]);
  useEffect(() => {
    const timer = setTimeout(() => setOverdue(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, []);

  return { devices, failure, overdue };
}

export function useNearbySend(nearby: Nearby, bundle: ShareBundle) {
  const transfer = useRef<AbortController>(null);
  const sending = useCall((device: NearbyDevice) => {
    transfer.current = new AbortController();
    return nearby.send(device, bundle, transfer.current.signal);
  });
  useEffect(() => () => transfer.current?.abort(), []);

  function stopWaiting() {
    sending.reset();
    transfer.current?.abort();
  }
  return { sending, stopWaiting };
}
