import type { Tables } from '../../types/records';
import type { TaughtClass } from '../../types/taught';
import { createCache } from '../../utils/cache';
import { counted } from '../../utils/text';
import { dayOf } from '../../utils/time';
import { recordsByTrack, type Library } from '../library/match';
import { forwarded } from './forwards';

export type PastClasses = Pick<Tables, 'taughtClasses' | 'forwards'>;
export type Taught = Library & PastClasses & Pick<Tables, 'taughtSongs'>;

interface LastClasses {
  /** Of every playlist that has been started, the latest first. */
  playlistIds: string[];
  /** These two leave out a class that ended before any track was half played. */
  byPlaylist: Map<string, TaughtClass>;
  byTrack: Map<string, TaughtClass>;
}

function findLastClasses({ taughtClasses, forwards }: PastClasses): LastClasses {
  // Renaming a release gives its playlists new ids.
  const playlistIdOf = ({ playlistId }: TaughtClass) => forwarded(playlistId, forwards);
  const classes = [...taughtClasses.values()]
    .filter(({ forgotten }) => !forgotten)
    .sort((a, b) => (a.startedAt < b.startedAt ? -1 : 1));
  const index: LastClasses = {
    playlistIds: [...new Set(classes.map(playlistIdOf).reverse())],
    byPlaylist: new Map(),
    byTrack: new Map(),
  };
  for (const taught of classes) {
    if (taught.trackIds.length > 0) index.byPlaylist.set(playlistIdOf(taught), taught);
    for (const trackId of taught.trackIds) index.byTrack.set(trackId, taught);
  }
  return index;
}

const cached = createCache<LastClasses>();

export const lastClasses = (tables: PastClasses): LastClasses =>
  cached(tables.taughtClasses, [tables.forwards], () => findLastClasses(tables));

/** When this track's song was last taught, from whichever file and device. Zero if it never was. */
export function lastTaughtAt(trackId: string, tables: Taught): number {
  const { byTrack } = lastClasses(tables);
  const songs = recordsByTrack(tables.taughtSongs, tables).get(trackId) ?? [];
  const classes = songs.flatMap(({ id }) => byTrack.get(id) ?? []);
  return Math.max(0, ...classes.map(({ startedAt }) => Date.parse(startedAt)));
}

const YEAR_DAYS = 365.25;

/** Such as "taught 6 days ago", by the calendar. `today` is from `dayOf`. Empty for what was never taught. */
export function taughtText(taughtAt: number, today: number): string {
  if (!taughtAt) return '';
  const days = today - dayOf(taughtAt);
  if (days < 2) return days === 1 ? 'taught yesterday' : 'taught today';
  const months = Math.floor((days * 12) / YEAR_DAYS);
  if (months < 3) return `taught ${counted(days, 'day')} ago`;
  return `taught ${months < 24 ? counted(months, 'month') : counted(Math.floor(months / 12), 'year')} ago`;
}
