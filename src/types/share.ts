export interface NearbyDevice {
  /** Unique on the network. */
  name: string;
  host: string;
  port: number;
}

export const NEARBY_ANSWERS = ['accepted', 'declined', 'busy', 'unreadable'] as const;

/** What a receiving device tells the sender. */
export type NearbyAnswer = (typeof NEARBY_ANSWERS)[number];
