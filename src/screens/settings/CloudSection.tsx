import { Platform, View } from 'react-native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Row, SwitchRow } from '../../components/Row';
import { Panel, Section } from '../../components/Section';
import { Txt } from '../../components/Txt';
import { useCloudConnection } from '../../hooks/cloud/useCloudConnection';
import { useAttempt } from '../../hooks/useAttempt';
import { usePrompts } from '../../hooks/usePrompts';
import { useServices, useSetting } from '../../hooks/useServices';
import type { CloudId } from '../../types/cloud';
import { SyncRows } from './cloud/SyncRows';

const PLATFORM_HINT = Platform.select({
  android: 'Pick a folder that another app keeps in sync.',
  default: 'Between your iPhone and iPad, with no sign-in.',
});

function PlatformCard() {
  const { cloud } = useServices();
  const attempt = useAttempt();
  const { name, icon, available, connection } = useCloudConnection('platformDrive');
  const on = useSetting('syncPlatformDrive') && !!connection;
  return (
    <Panel>
      {available ? (
        <SwitchRow
          icon={icon}
          title={name}
          hint={PLATFORM_HINT}
          value={on}
          onChange={(next) => attempt('Sync could not be switched', () => cloud.switchPlatformSync(next))}
        />
      ) : (
        <Row icon={icon} title={name} hint="Only in the phone and tablet app." />
      )}
      {on && <SyncRows id="platformDrive" />}
    </Panel>
  );
}

function ServiceCard({ id }: { id: CloudId }) {
  const { cloud } = useServices();
  const attempt = useAttempt();
  const prompts = usePrompts();
  const { name, icon, available, connection, connect } = useCloudConnection(id);

  async function disconnect() {
    const agreed = await prompts.confirm({
      title: `Disconnect ${name}?`,
      message: `Sync stops and this device forgets the sign-in. Nothing is deleted, here or in ${name}.`,
      action: { label: 'Disconnect', danger: true },
    });
    if (agreed) await attempt(`${name} could not be disconnected`, () => cloud.disconnect(id));
  }

  if (!available) {
    return (
      <Panel>
        <Row icon={icon} title={name} hint="Not set up in this build." />
      </Panel>
    );
  }
  const action = connection ? 'Disconnect' : 'Connect';
  return (
    <Panel>
      <View className="flex-row flex-wrap items-center justify-end gap-3 px-4 py-2.5">
        <Icon name={icon} color="muted" />
        <Txt look="row" className="grow">
          {name}
        </Txt>
        <Button
          key={action}
          label={action}
          name={`${action} ${name}`}
          onPress={connection ? disconnect : connect}
        />
      </View>
      {connection && <SyncRows id={id} />}
    </Panel>
  );
}

export function CloudSection() {
  return (
    <Section label="Cloud and sync">
      <PlatformCard />
      <ServiceCard id="dropbox" />
      <ServiceCard id="googleDrive" />
      <ServiceCard id="oneDrive" />
      <Txt look="detail" className="px-1">
        Playlists, learning progress and your own notes, cues and corrections sync. Music and release files
        are never uploaded.
      </Txt>
    </Section>
  );
}
