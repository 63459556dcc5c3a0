import { useState } from 'react';
import { Button } from '../../components/Button';
import { Chips } from '../../components/Chips';
import { RowList } from '../../components/RowList';
import { playedPart } from '../../core/class/songTime';
import { isPlayable } from '../../core/class/timeline';
import { newFormat } from '../../core/playlist/formats';
import { summarise } from '../../core/playlist/summary';
import { useAttempt } from '../../hooks/useAttempt';
import { useServices } from '../../hooks/useServices';
import { useSlotLine } from '../../hooks/useTaught';
import type { ListSelection } from '../../hooks/useSelection';
import type { FormatMinutes } from '../../types/playlist';
import { PickRow } from '../library/PickRow';
import { PickerPage } from './PickerPage';
import { TotalBar } from './TotalBar';
import type { PlaylistDraft } from './usePlaylistDraft';

const LENGTHS = [
  { value: 45, label: '45 minutes' },
  { value: 30, label: '30 minutes' },
] as const;

interface FormatPickerProps {
  editing: PlaylistDraft;
  selection: ListSelection;
  onBack: () => void;
  onDone: () => void;
}

export function FormatPicker({ editing, selection: { ticked, toggle }, onBack, onDone }: FormatPickerProps) {
  const { draft, entries, sources } = editing;
  const { playlists, notify } = useServices();
  const attempt = useAttempt();
  const [minutes, setMinutes] = useState<FormatMinutes>(45);
  const slotLine = useSlotLine();
  const [busy, setBusy] = useState(false);
  const chosen = entries.filter(({ id }) => ticked.has(id));

  async function add() {
    setBusy(true);
    await attempt('Could not add the format', async () => {
      await playlists.addFormat(newFormat(draft, minutes, new Set(ticked.keys())), draft, editing.opened);
      notify({ tone: 'success', title: `Saved with its ${minutes}-minute format` });
      editing.markSaved();
      onDone();
    });
    setBusy(false);
  }

  return (
    <PickerPage
      title="Add format"
      label={draft.name}
      onBack={onBack}
      controls={<Chips label="Length" options={LENGTHS} value={minutes} onChange={setMinutes} />}
      footer={
        <TotalBar summary={summarise({ ...draft, formatMinutes: minutes }, chosen)}>
          <Button label="Add" kind="filled" busy={busy} disabled={chosen.length === 0} onPress={add} />
        </TotalBar>
      }
    >
      <RowList
        data={entries.filter(isPlayable)}
        extraData={ticked}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <PickRow
            track={item.track}
            played={playedPart(item, draft)}
            fact={slotLine(item.track.id, sources[entries.indexOf(item)])}
            // A format keeps its parent's order.
            tick={chosen.indexOf(item) + 1 || undefined}
            onPress={() => toggle([item.id])}
          />
        )}
      />
    </PickerPage>
  );
}
