import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Row, SwitchRow } from '../../components/Row';
import { Panel, Section } from '../../components/Section';
import { Txt } from '../../components/Txt';
import { stillToImport } from '../../core/library/toImport';
import { useAttempt } from '../../hooks/useAttempt';
import { useServices } from '../../hooks/useServices';
import { useSelection } from '../../hooks/useSelection';
import type { Navigation } from '../../navigation/routes';
import type { Playlist } from '../../types/playlist';

function DeletedSince({ deleted, onClose }: { deleted: Playlist[]; onClose: () => void }) {
  const { playlists } = useServices();
  const attempt = useAttempt();
  const { ticked: unwanted, toggle } = useSelection();
  const wanted = deleted.map(({ id }) => id).filter((id) => !unwanted.has(id));

  async function bringBack() {
    if (await attempt('They were not brought back', () => playlists.undelete(wanted))) onClose();
  }

  return (
    <Dialog
      title="Bring back deleted playlists?"
      onClose={onClose}
      actions={
        <>
          <Button label="Leave deleted" onPress={onClose} />
          <Button label="Bring back" kind="filled" disabled={wanted.length === 0} onPress={bringBack} />
        </>
      }
    >
      <Txt color="muted">These are in the backup, and have been deleted since.</Txt>
      <Panel>
        {deleted.map(({ id, name }) => (
          <SwitchRow key={id} title={name} value={!unwanted.has(id)} onChange={() => toggle([id])} />
        ))}
      </Panel>
    </Dialog>
  );
}

export function BackupSection() {
  const { backup, db, notify } = useServices();
  const navigation = useNavigation<Navigation>();
  const attempt = useAttempt();
  const [deleted, setDeleted] = useState<Playlist[]>([]);
  const [isRestoring, setRestoring] = useState(false);

  function finish() {
    setDeleted([]);
    const tables = db.tables.getState();
    const { releases, songs } = stillToImport(tables, tables.awaitedReleases);
    const toDo = releases.length + songs.length > 0 && {
      detail: 'The Library lists what is still to be imported.',
      action: { label: 'Show', run: () => navigation.navigate('Library') },
    };
    notify({ tone: 'success', title: 'Backup restored', ...toDo });
  }

  const restore = () =>
    attempt('Nothing was restored', async () => {
      const file = await backup.pick();
      if (!file) return;
      setRestoring(true);
      const offered = await backup.restore(file).finally(() => setRestoring(false));
      if (offered.length > 0) setDeleted(offered);
      else finish();
    });

  return (
    <Section label="Backup">
      <Panel>
        <Row
          icon="content-save-outline"
          title="Save a backup"
          hint="One small file with your playlists, notes, cues and progress. It holds no music or video."
          onPress={() => attempt('The backup was not saved', backup.save)}
        />
        <Row
          icon="backup-restore"
          title="Restore a backup"
          hint={isRestoring ? 'Restoring…' : 'Keeps the newer of each thing, and deletes nothing you made.'}
          onPress={restore}
        />
      </Panel>
      {deleted.length > 0 && <DeletedSince deleted={deleted} onClose={finish} />}
    </Section>
  );
}
