import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { Row } from '../../../components/Row';
import { pathNames } from '../../../core/cloud/paths';
import { useCloudConnection } from '../../../hooks/cloud/useCloudConnection';
import { useClassRunning } from '../../../hooks/useClass';
import { useServices } from '../../../hooks/useServices';
import type { CloudId } from '../../../types/cloud';
import { dayText, timeOfDayText } from '../../../utils/time';
import { FolderDialog } from './FolderDialog';

const dateText = (epochMs: number) => `${dayText(epochMs)}, ${timeOfDayText(epochMs)}`;

export function SyncRows({ id }: { id: CloudId }) {
  const { cloud } = useServices();
  const { name, connection, activity, connect } = useCloudConnection(id);
  const classRunning = useClassRunning();
  const [choosing, setChoosing] = useState(connection?.folderPath === null);
  if (!connection) return null;

  const { folderPath, lastSync, error } = connection;
  const dialog = choosing && <FolderDialog connection={connection} onClose={() => setChoosing(false)} />;
  if (folderPath === null) {
    return (
      <Row title="Folder" hint="Nothing syncs until you choose one.">
        <Button
          label="Choose"
          name={`Choose ${name} folder`}
          kind="filled"
          onPress={() => setChoosing(true)}
        />
        {dialog}
      </Row>
    );
  }

  const refused = activity === 'refused';
  const last = lastSync ? dateText(Date.parse(lastSync)) : 'Not yet';
  return (
    <>
      <Row title="Folder" hint={pathNames(folderPath).join(' / ') || 'Top folder'}>
        <Button label="Change" name={`Change ${name} folder`} onPress={() => setChoosing(true)} />
      </Row>
      <Row title="Last sync" hint={classRunning ? `${last} · Waits until the class ends` : last}>
        {!refused && !classRunning && (
          <Button
            label="Sync now"
            name={`Sync now with ${name}`}
            busy={activity === 'syncing'}
            onPress={() => cloud.syncNow(id)}
          />
        )}
      </Row>
      {(error !== null || refused) && (
        <View className="px-3 pb-3">
          <Callout
            tone="trouble"
            text={`${error ?? 'You are signed out.'} Your changes are safe on this device.`}
          >
            {refused && (
              <Button label="Reconnect" name={`Reconnect ${name}`} kind="filled" onPress={connect} />
            )}
          </Callout>
        </View>
      )}
      {dialog}
    </>
  );
}
