import { useState } from 'react';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { Row } from '../../../components/Row';
import { Panel } from '../../../components/Section';
import { Txt } from '../../../components/Txt';
import { useCloudFolder } from '../../../hooks/cloud/useCloudFolder';
import { useAttempt } from '../../../hooks/useAttempt';
import { useServices } from '../../../hooks/useServices';
import type { CloudConnection } from '../../../types/cloud';
import { ListingState } from '../../cloudBrowser/ListingState';
import { PathBar } from '../../cloudBrowser/PathBar';

export function FolderDialog({ connection, onClose }: { connection: CloudConnection; onClose: () => void }) {
  const { id, folderPath } = connection;
  const { cloud } = useServices();
  const attempt = useAttempt();
  const [folder, setFolder] = useState(folderPath ?? '');
  const listing = useCloudFolder(id, folder);
  const folders = listing.data?.filter(({ isFolder }) => isFolder);

  function choose() {
    onClose();
    void attempt('The folder could not be saved', () => cloud.chooseFolder(id, folder));
  }

  return (
    <Dialog
      title="Choose a folder"
      onClose={onClose}
      actions={
        <>
          <Button label="Cancel" onPress={onClose} />
          <Button label="Use this folder" kind="filled" onPress={choose} />
        </>
      }
    >
      <Txt color="muted">
        All devices that use one folder share their playlists and notes. If others use this account, choose a
        folder of your own.
      </Txt>
      <PathBar id={id} folder={folder} onOpen={setFolder} />
      {!folders && <ListingState id={id} listing={listing} />}
      {folders?.length === 0 && <Txt look="detail">There are no folders inside this one.</Txt>}
      {!!folders?.length && (
        <Panel>
          {folders.map(({ name, path }) => (
            <Row key={path} icon="folder" title={name} onPress={() => setFolder(path)} />
          ))}
        </Panel>
      )}
    </Dialog>
  );
}
