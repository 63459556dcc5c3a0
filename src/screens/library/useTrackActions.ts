import { useMemo } from 'react';
import { SAME_LENGTH_MS } from '../../core/library/match';
import { bpmOf, namesOf } from '../../core/library/songs';
import { usersOf } from '../../core/library/usage';
import { bpmProblem } from '../../core/playlist/validate';
import { useAttempt } from '../../hooks/useAttempt';
import { usePrompts } from '../../hooks/usePrompts';
import { useServices } from '../../hooks/useServices';
import type { Track } from '../../types/track';
import { UserError } from '../../utils/errors';
import { counted, listText, searchKey } from '../../utils/text';
import { lengthText } from '../../utils/time';

const MOST_NAMED = 8;
const OCTAVES = [
  { label: 'Halve BPM', icon: 'division', factor: 0.5 },
  { label: 'Double BPM', icon: 'multiplication', factor: 2 },
] as const;

function listed(noun: string, names: string[]): string[] {
  if (names.length === 0) return [];
  return [`${counted(names.length, noun)}: ${listText(names, MOST_NAMED)}`];
}

function consequences({ playlists, releases }: ReturnType<typeof usersOf>): string {
  const touched = [...listed('playlist', playlists), ...listed('release', releases)];
  return [
    ...touched.map((users) => `The music will be missing from ${users}.`),
    'Only the copy in EightAhead is deleted, not what you imported it from.',
  ].join('\n\n');
}

export function useTrackActions() {
  const { library, db, notify, preview } = useServices();
  const { confirm } = usePrompts();
  const attempt = useAttempt();

  return useMemo(() => {
    const titleOf = (track: Track) => namesOf(track, db.tables.getState()).title;

    async function remove(tracks: Track[], onDeleted?: () => void) {
      const ids = tracks.map(({ id }) => id);
      library.refuseIfInClass(ids);
      const agreed = await confirm({
        title: `Delete ${tracks.length === 1 ? `“${titleOf(tracks[0])}”` : counted(tracks.length, 'track')}?`,
        message: consequences(usersOf(ids, db.tables.getState())),
        action: { label: 'Delete', danger: true },
      });
      if (!agreed) return;
      preview.stop();
      await library.removeTracks(ids);
      onDeleted?.();
    }

    async function relink(track: Track) {
      const chosen = await library.pickMusic();
      if (chosen.length === 0) return;
      if (chosen.length > 1) {
        throw new UserError('Choose one file. To relink many tracks at once, import their files again.');
      }
      const [file] = chosen;
      const found = await library.inspect(file);
      if (found.kind === 'refused') throw new UserError(`${file.name}: ${found.message}`);
      const alike =
        Math.abs(found.durationMs - track.durationMs) <= SAME_LENGTH_MS &&
        (searchKey(found.title) === searchKey(track.title) || file.name === track.fileName);
      const agreed =
        alike ||
        (await confirm({
          title: 'Is this the same song?',
          message: `You chose “${found.title}” (${lengthText(found.durationMs)}). It will play wherever a playlist has “${titleOf(track)}” (${lengthText(track.durationMs)}).`,
          action: { label: 'Use this file' },
        }));
      if (!agreed) return;
      preview.stop();
      const result = await library.relink(track.id, file);
      if (result.kind === 'refused') throw new UserError(`${file.name}: ${result.message}`);
      notify({ tone: 'success', title: 'Track relinked' });
    }

    function bpmChoices(track: Track) {
      const bpm = bpmOf(track, db.tables.getState())?.value ?? 0;
      return OCTAVES.filter(({ factor }) => !bpmProblem(bpm * factor)).map(({ factor, ...choice }) => ({
        ...choice,
        run: () => attempt('The BPM was not saved', () => library.correctBpm(track, bpm * factor)),
      }));
    }

    return {
      bpmChoices,
      remove: (tracks: Track[], onDeleted?: () => void) =>
        attempt('Nothing was deleted', () => remove(tracks, onDeleted)),
      relink: (track: Track) => attempt('The track could not be relinked', () => relink(track)),
    };
  }, [attempt, confirm, db, library, notify, preview]);
}
