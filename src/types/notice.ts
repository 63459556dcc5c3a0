export interface Notice {
  tone: 'info' | 'success' | 'error';
  title: string;
  detail?: string;
  action?: { label: string; run: () => void };
  /** Resolves when the notice is no longer true, which takes it away early. */
  until?: Promise<unknown>;
}

export type Notifier = (notice: Notice) => void;
