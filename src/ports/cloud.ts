import type { CloudId, CloudItem } from '../types/cloud';
import type { Transfer } from './library';

/** The top folder is "". Whatever the service is to blame for is thrown as a `CloudError`. */
export interface CloudStore {
  /** Nothing if the folder is absent. */
  list(folder: string): Promise<CloudItem[]>;
  /** Streams to `destination` in the file store, where it appears whole or not at all. */
  download(path: string, destination: string, transfer?: Transfer): Promise<void>;
  /** Creates the folders on the way, and replaces the file if it is there. */
  putJson(path: string, data: unknown): Promise<void>;
  /** Undefined if the file is absent. */
  getJson(path: string): Promise<unknown>;
}

export interface CloudAccount {
  store: CloudStore;
  /** Signs in, or asks for the folder. False when the user backs out. */
  connect(): Promise<boolean>;
  disconnect(): Promise<void>;
}

export interface CloudPorts {
  /** Only those that this build and this device can use. */
  cloudAccounts: Partial<Record<CloudId, CloudAccount>>;
  /** Reports when the user leaves the app or comes back, and when the network returns. */
  onChanceToSync(listener: () => void): void;
}
