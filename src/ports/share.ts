import type { Build } from '../core/share/report';
import type { NearbyDevice } from '../types/share';

export interface NearbySocket {
  write(bytes: Uint8Array): void;
  /** Closes both directions, once `lastBytes` have left. */
  close(lastBytes?: Uint8Array): void;
  onData(listener: (bytes: Uint8Array) => void): void;
  /** Also after a failure. */
  onClose(listener: () => void): void;
}

/** A denied permission fails with a `UserError` that names the setting. */
export interface NearbyNetwork {
  /** Announces this device. `name` is what others see. */
  listen(onCall: (socket: NearbySocket) => void): Promise<{ name: string; stop(): void }>;
  /** Reports the whole list at each change, until the returned function is called. */
  discover(onDevices: (devices: NearbyDevice[]) => void, onFailure: (error: Error) => void): () => void;
  connect(device: NearbyDevice): Promise<NearbySocket>;
}

export interface SharePorts {
  /** The share server, if this build has one. */
  shareUrl?: string;
  isOnline(): Promise<boolean>;
  /** Absent in a browser. */
  nearby?: NearbyNetwork;
  /** Absent in a browser that has none. */
  openShareSheet?(url: string): Promise<void>;
  /** Lets the user put a JSON file somewhere: through the system's sheet, or as a download. */
  handOverFile(name: string, json: string): Promise<void>;
  /** Readies the QR reader, where the system has none of its own. */
  prepareScanner?(): Promise<void>;
  build: Build;
  onUncaughtError(listener: (error: unknown) => void): void;
}
