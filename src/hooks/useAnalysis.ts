import { useEffect, useState } from 'react';
import type { Analysis } from '../services/analysis';
import type { Track } from '../types/track';
import { useServices } from './useServices';

export type { Analysis };

/** A track's beats, bars and waveform. Undefined while they are worked out, and null if they cannot be. */
export function useAnalysis(track: Track | null): Analysis | null | undefined {
  const { analysis } = useServices();
  const { id, fileUri } = track ?? {};
  const [read, setRead] = useState<{ fileUri: string; found: Analysis | null }>();
  useEffect(() => {
    if (!id || !fileUri) return;
    const controller = new AbortController();
    const settle = (found: Analysis | null = null) =>
      controller.signal.aborted || setRead({ fileUri, found });
    analysis.read(id, controller.signal).then(settle, () => settle());
    return () => controller.abort();
  }, [analysis, id, fileUri]);
  return read?.fileUri === fileUri ? read?.found : undefined;
}
