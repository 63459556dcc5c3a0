import { cueRecordsOf } from '../core/cues/lines';
import { cueChanges, readCues } from '../core/cues/typed';
import { songOf } from '../core/library/match';
import type { OwnCue } from '../types/cues';
import type { Track } from '../types/track';
import { messageOf, UserError } from '../utils/errors';
import { derivedId } from '../utils/ids';
import { counted } from '../utils/text';
import type { CommonNeeds } from './needs';

export function createCueService({ db, notify }: Pick<CommonNeeds, 'db' | 'notify'>) {
  const write = (track: Track, before: readonly OwnCue[], after: readonly OwnCue[]) =>
    db.write((batch, tables) => {
      const stored = cueRecordsOf(track.id, tables);
      for (const change of cueChanges(before, after)) {
        const fresh = { id: derivedId('cue', track.id, change.startMs), ...songOf(track) };
        batch.author('songCues', { ...(stored.get(change.startMs) ?? fresh), endMs: undefined, ...change });
      }
    });

  return {
    /** Writes only the cues in which `text` differs from `opened`, so that what another device did to the rest holds. */
    async save(track: Track, { opened, text }: { opened: string; text: string }) {
      const { cues, problems } = readCues(text, track.durationMs);
      if (problems.length > 0) throw new UserError(problems[0]);
      const before = readCues(opened, Infinity).cues;
      await write(track, before, cues);
      if (cues.length >= before.length) return;
      const undo = () =>
        write(track, cues, before).catch((error) =>
          notify({ tone: 'error', title: 'The cues were not put back', detail: messageOf(error) }),
        );
      const title = `${counted(before.length - cues.length, 'cue')} removed`;
      notify({ tone: 'info', title, action: { label: 'Undo', run: undo } });
    },
  };
}
