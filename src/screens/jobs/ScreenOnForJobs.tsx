import { useStore } from 'zustand';
import { useScreenOn } from '../../hooks/useScreenOn';
import { useServices } from '../../hooks/useServices';

function ScreenOn() {
  useScreenOn();
  return null;
}

/** A phone that locks suspends the app, and with it the job that the user is waiting for. */
export function ScreenOnForJobs() {
  const awaited = useStore(useServices().jobs.store, (all) => all.some(({ background }) => !background));
  return awaited ? <ScreenOn /> : null;
}
