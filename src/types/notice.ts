export interface Notice {
  tone: 'info' | 'success' | 'error';
  title: string;
  detail?: string;
  action?: { label: string; run: () => void };
}

export type Notifier = (notice: Notice) => void;
