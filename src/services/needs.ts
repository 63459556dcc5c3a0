import type { Database } from '../database';
import type { Ports } from '../ports';
import type { Notifier } from '../types/notice';
import type { SettingsService } from './settings';

/** What every service can draw on. Each picks the parts it uses. */
export interface CommonNeeds extends Ports {
  db: Database;
  settings: SettingsService;
  notify: Notifier;
  now: () => number;
}
