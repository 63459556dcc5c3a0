import type { ImportReport } from '../../types/library';
import type { Notice } from '../../types/notice';
import { counted } from '../../utils/text';

export function importSummary({ added, restored, known, refusals, state }: ImportReport): Notice {
  const [title, ...rest] = [
    state === 'cancelled' && 'Import cancelled',
    added > 0 && `${counted(added, 'track')} imported`,
    restored > 0 && `${counted(restored, 'track')} relinked`,
    known > 0 && `${counted(known, 'track')} already in your library`,
    refusals.length > 0 && `${counted(refusals.length, 'file')} left out`,
  ].filter((part) => part !== false);
  const tone = added + restored > 0 ? 'success' : refusals.length > 0 ? 'error' : 'info';
  return { tone: state === 'cancelled' ? 'info' : tone, title, detail: rest.join(' · ') };
}
