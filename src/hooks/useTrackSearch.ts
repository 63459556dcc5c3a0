import { useMemo } from 'react';
import { createTrackSearch, type TrackOrder } from '../core/library/search';
import type { Track } from '../types/track';
import { useMusic } from './useEntries';
import { useTable } from './useServices';

const search = createTrackSearch();

/**
 * The tracks that hold every word of the query, where a number or a range may also be their BPM.
 * A null query finds nothing, and spares a large library its indexing.
 */
export function useTrackSearch(query: string | null, order?: TrackOrder): Track[] {
  const music = useMusic();
  const releases = useTable('releases');
  return useMemo(
    () => (query === null ? [] : search({ ...music, releases }, query, order)),
    [music, releases, query, order],
  );
}
