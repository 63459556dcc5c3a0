import { create } from 'zustand';
import type { CompanionPorts, WatchListener } from '../../src/ports/companions';
import type {
  ActivityContent,
  ListedPlaylist,
  WatchAction,
  WatchCommand,
  WatchState,
} from '../../src/types/companions';

interface Told {
  activity: (ActivityContent & { staleAt: number }) | null;
  /** As iOS does to an app that is in the background only for audio. */
  withholding: boolean;
  favourites: ListedPlaylist[];
  watch: WatchState | null;
  inReach: boolean;
  lastCommand: WatchCommand | null;
  vibrated: string[];
}

export const useTold = create<Told>(() => ({
  activity: null,
  withholding: false,
  favourites: [],
  watch: null,
  inReach: true,
  lastCommand: null,
  vibrated: [],
}));

let phone: WatchListener | undefined;
let onUpdatesResume = () => {};
let published: WatchState | null = null;

export function sendFromWatch(command: WatchCommand) {
  useTold.setState({ lastCommand: command });
  phone?.onCommand(command);
}

export const pressOnWatch = (action: WatchAction, details: Partial<WatchCommand> = {}) =>
  sendFromWatch({ action, sentAt: Date.now(), place: useTold.getState().watch?.current?.place, ...details });

export function setWithholding(withholding: boolean) {
  useTold.setState({ withholding });
  if (!withholding) onUpdatesResume();
}

export function setInReach(inReach: boolean) {
  useTold.setState(inReach ? { inReach, watch: published } : { inReach });
  phone?.onStatus(inReach ? 'connected' : 'installed');
}

// The same rule as native/watch/HeadsUpAlarm.swift.
function vibrateIfDue() {
  const { watch, vibrated } = useTold.getState();
  const due = watch?.current?.headsUps.find(
    ({ startsAt, endsAt }) => startsAt <= Date.now() && Date.now() < endsAt,
  );
  if (due && !vibrated.includes(due.id)) useTold.setState({ vibrated: [...vibrated, due.id] });
}

export const companionStandIns = (): CompanionPorts => ({
  liveActivity: {
    async show(content, staleAt) {
      if (!useTold.getState().withholding) useTold.setState({ activity: { ...content, staleAt } });
    },
    end: async () => useTold.setState({ activity: null }),
    onUpdatesResume: (listener) => void (onUpdatesResume = listener),
  },
  homeWidget: { show: async (favourites) => useTold.setState({ favourites }) },
  watch: {
    async show(state) {
      published = state;
      if (useTold.getState().inReach) useTold.setState({ watch: state });
    },
    listen(listener) {
      phone = listener;
      setInReach(true);
      setInterval(vibrateIfDue, 250);
    },
  },
});
