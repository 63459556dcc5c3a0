import { Button } from '../../components/Button';
import { mixBySlot } from '../../core/playlist/mixBySlot';
import { freeName, withSuffix } from '../../core/playlist/names';
import { byProgram } from '../../core/release/programs';
import { usePrompts } from '../../hooks/usePrompts';
import { useServices, useTable } from '../../hooks/useServices';
import type { Release } from '../../types/release';
import { dayText } from '../../utils/time';
import type { PlaylistDraft } from './usePlaylistDraft';

/** Fills an empty playlist from one program's releases, and names it unless the user has. */
export function MixButton({ editing: { draft, change } }: { editing: PlaylistDraft }) {
  const { db, notify } = useServices();
  const { menu } = usePrompts();
  const releases = useTable('releases');
  if (releases.size === 0) return null;

  function fill(program: Release[], now: number) {
    const tables = db.tables.getState();
    const { entries, emptySlots } = mixBySlot(program, tables);
    const detail = 'Add it to its release in Learn.';
    if (entries.length === 0)
      return notify({ tone: 'error', title: 'This program has no music here', detail });
    if (emptySlots.length > 0)
      notify({ tone: 'error', title: `No music for ${emptySlots.join(', ')}`, detail });
    const name = withSuffix(program[0].program, ` mix ${dayText(now)}`);
    change({ entries, name: draft.name.trim() || freeName({ ...draft, name }, tables.playlists.values()) });
  }

  const chooseProgram = () =>
    menu(
      'Mix by slot',
      byProgram(releases.values()).map((program) => ({
        label: program[0].program,
        icon: 'shuffle-variant',
        run: () => fill(program, Date.now()),
      })),
      'Choose a program. Each slot gets the track that you taught longest ago.',
    );
  return <Button label="Mix by slot" icon="shuffle-variant" className="grow" onPress={chooseProgram} />;
}
