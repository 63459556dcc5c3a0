import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useCloudConnection } from '../../hooks/cloud/useCloudConnection';
import type { CloudId } from '../../types/cloud';

export function NotConnected({ id }: { id: CloudId }) {
  const { name, icon, connect } = useCloudConnection(id);
  const alsoSyncs = id === 'platformDrive' ? '' : ', and to sync playlists and notes';
  return (
    <EmptyState
      icon={icon}
      title={`${name} is not connected`}
      text={`Connect it to copy files to this device${alsoSyncs}.`}
    >
      <Button label="Connect" name={`Connect ${name}`} kind="filled" onPress={connect} />
    </EmptyState>
  );
}
