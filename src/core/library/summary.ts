import type { Admission, ImportReport, Refusal } from '../../types/library';
import type { Notice } from '../../types/notice';
import { counted } from '../../utils/text';

export const NOTHING_IMPORTED: ImportReport = { added: 0, known: 0, restored: 0, refusals: [], cutShort: [] };

export const withResult = (report: ImportReport, result: Admission | Refusal): ImportReport =>
  result.kind === 'refused'
    ? { ...report, refusals: [...report.refusals, result] }
    : {
        ...report,
        [result.kind]: report[result.kind] + 1,
        ...(result.track.cutShort && { cutShort: [...report.cutShort, result.track] }),
      };

export function importSummary(
  { added, restored, known, refusals, cutShort }: ImportReport,
  { cancelled }: { cancelled: boolean },
): Notice {
  const [title, ...rest] = [
    cancelled && 'Import cancelled',
    added > 0 && `${counted(added, 'track')} imported`,
    restored > 0 && `${counted(restored, 'track')} relinked`,
    known > 0 && `${counted(known, 'track')} already in your library`,
    cutShort.length > 0 && `${counted(cutShort.length, 'file')} cut short`,
    refusals.length > 0 && `${counted(refusals.length, 'file')} left out`,
  ].filter((part) => part !== false);
  const tone = added + restored > 0 ? 'success' : refusals.length > 0 ? 'error' : 'info';
  return { tone: cancelled ? 'info' : tone, title, detail: rest.join(' · ') };
}
