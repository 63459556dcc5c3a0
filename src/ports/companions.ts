import type {
  ActivityContent,
  ListedPlaylist,
  WatchCommand,
  WatchState,
  WatchStatus,
} from '../types/companions';

export interface LiveActivity {
  /** Starts the activity or updates it. From `staleAt`, the system shows `content.stale`. */
  show(content: ActivityContent, staleAt: number): Promise<void>;
  /** Also ends one that a killed app left behind. */
  end(): Promise<void>;
  /** iOS can drop updates with no error while the app is in the background. This says when that is over. */
  onUpdatesResume(listener: () => void): void;
}

export interface HomeWidget {
  show(favourites: ListedPlaylist[]): Promise<void>;
}

export interface WatchListener {
  onCommand(command: WatchCommand): void;
  onStatus(status: WatchStatus): void;
}

export interface Watch {
  show(state: WatchState): Promise<void>;
  listen(listener: WatchListener): void;
}

/** Each is null where the platform has no such thing. */
export interface CompanionPorts {
  liveActivity: LiveActivity | null;
  homeWidget: HomeWidget | null;
  watch: Watch | null;
}
