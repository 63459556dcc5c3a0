import { useMemo } from 'react';
import { createTrackSearch } from '../core/library/search';
import type { Track } from '../types/track';
import { useTable } from './useServices';

const search = createTrackSearch();

/** The tracks that hold every word of the query, in album and track order. */
export function useTrackSearch(query: string): Track[] {
  const tracks = useTable('tracks');
  const releases = useTable('releases');
  return useMemo(() => search({ tracks, releases }, query), [tracks, releases, query]);
}
