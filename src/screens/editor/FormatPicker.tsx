import { useState } from 'react';
import { Button } from '../../components/Button';
import { Chips } from '../../components/Chips';
import { Page } from '../../components/Page';
import { RowList } from '../../components/RowList';
import { isPlayable } from '../../core/class/timeline';
import { newFormat } from '../../core/playlist/formats';
import { summarise } from '../../core/playlist/summary';
import { useAttempt } from '../../hooks/useAttempt';
import { useServices } from '../../hooks/useServices';
import type { FormatMinutes } from '../../types/playlist';
import { PickRow } from '../library/PickRow';
import { TotalBar } from './TotalBar';
import type { PlaylistDraft } from './usePlaylistDraft';
import { useTicks } from './useTicks';

const LENGTHS = [
  { value: 45, label: '45 minutes' },
  { value: 30, label: '30 minutes' },
] as const;

export function FormatPicker({ editing, onBack }: { editing: PlaylistDraft; onBack: () => void }) {
  const { draft, entries } = editing;
  const { playlists, notify } = useServices();
  const attempt = useAttempt();
  const [minutes, setMinutes] = useState<FormatMinutes>(45);
  const [ticked, toggle] = useTicks();
  const [busy, setBusy] = useState(false);
  const chosen = entries.filter(({ id }) => ticked.has(id));

  async function add() {
    setBusy(true);
    await attempt('Could not add the format', async () => {
      await playlists.addFormat(newFormat(draft, minutes, ticked), draft, editing.opened);
      notify({ tone: 'success', title: `Saved with its ${minutes}-minute format` });
      editing.markSaved();
      onBack();
    });
    setBusy(false);
  }

  return (
    <Page
      title="Add format"
      label={draft.name}
      onBack={onBack}
      fixed
      footer={
        <TotalBar summary={summarise({ ...draft, formatMinutes: minutes }, chosen)}>
          <Button label="Add" kind="filled" busy={busy} disabled={chosen.length === 0} onPress={add} />
        </TotalBar>
      }
    >
      <Chips label="Length" options={LENGTHS} value={minutes} onChange={setMinutes} />
      <RowList
        data={entries.filter(isPlayable)}
        extraData={ticked}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <PickRow track={item.track} ticked={ticked.has(item.id)} onPress={() => toggle([item.id])} />
        )}
      />
    </Page>
  );
}
